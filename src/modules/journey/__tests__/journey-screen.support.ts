import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildJourney } from '../../../../test/factories/journey.factory';
import { getPosition } from '../../../../test/factories/location.factory';
import {
  buildTestApp,
  startTestJourney,
  type TestApp,
} from '../../../../test/factories/services.factory';
import { emitFix } from '../../../../test/factories/simulation';
import { renderApp } from '../../../../test/render';
import type { Journey } from '../../../core/api/api.types';

/** Starts a journey and renders the app, which opens on it. */
export async function renderJourney(
  overrides: Partial<Journey> = {},
  givenApp?: TestApp,
) {
  const app = givenApp ?? (await buildTestApp());
  app.server.setReply('GET /journeys', { journeys: [] });
  app.server.setReply('GET /trusted-people', { trustedPeople: [] });
  const api = await startTestJourney(app, buildJourney(overrides));
  await renderApp(app);
  await screen.findByRole('button', { name: 'Cancel journey' });
  return { ...app, api };
}

export function advanceTime({ adapters }: TestApp, durationMs: number) {
  return act(() => adapters.clock.advanceTime(durationMs));
}

/** Reports a fix `northM` along the route, 15 s later. */
export function emitPosition(app: TestApp, northM: number) {
  return act(() =>
    emitFix(app, 15_000, { ...getPosition(northM), speedMps: 1.4 }),
  );
}

export async function activateAlertButton() {
  const button = screen.getByRole('button', { name: 'Alert my people' });
  await act(async () =>
    fireEvent(button, 'accessibilityAction', {
      nativeEvent: { actionName: 'activate' },
    }),
  );
}

/** A request handler whose reply never arrives. */
export function withholdReply() {
  return new Promise<never>(() => {});
}
