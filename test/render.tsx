import { act, fireEvent, render, screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { Dimensions } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { AppProviders } from '../src/app/app-providers.component';
import { App } from '../src/app/app.component';
import type { TestApp } from './factories/services.factory';

const PHONE_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

export async function renderOnPhone(
  element: ReactElement,
  { services }: TestApp,
) {
  // React Native's Jest preset reports fontScale 2, which selects the narrow layouts.
  Dimensions.set({ window: { ...Dimensions.get('window'), fontScale: 1 } });
  // Timers then advance only while a findBy query waits.
  jest.useFakeTimers({
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
  });
  const { queries, mutations } = services.queryClient.getDefaultOptions();
  services.queryClient.setDefaultOptions({
    queries: { ...queries, retry: false },
    mutations,
  });
  render(
    <SafeAreaProvider initialMetrics={PHONE_METRICS}>
      {element}
    </SafeAreaProvider>,
  );
  await act(async () => {});
}

/** Renders the whole app, with its real navigation. */
export function renderApp(app: TestApp) {
  return renderOnPhone(<App services={app.services} />, app);
}

/** Renders `element` inside the app's providers, without navigation. */
export function renderComponent(element: ReactElement, app: TestApp) {
  return renderOnPhone(
    <AppProviders services={app.services}>{element}</AppProviders>,
    app,
  );
}

export async function pressControl(role: string, name: string | RegExp) {
  const control = await screen.findByRole(role, { name, disabled: false });
  await act(async () => fireEvent.press(control));
}

export function pressButton(name: string | RegExp) {
  return pressControl('button', name);
}

export async function enterText(label: string, text: string) {
  const input = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(input, text));
}
