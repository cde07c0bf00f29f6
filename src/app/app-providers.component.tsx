import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { Provider as StoreProvider } from 'react-redux';
import { AdaptersContext } from '../shared/context/adapters.context';
import type { Services } from './create-services';
import { ServicesContext } from './services.context';

interface AppProvidersProps {
  services: Services;
  children: ReactNode;
}

export function AppProviders({
  services,
  children,
}: AppProvidersProps): ReactElement {
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <ServicesContext value={services}>
          <AdaptersContext value={services.adapters}>
            <StoreProvider store={services.store}>
              <QueryClientProvider client={services.queryClient}>
                {children}
              </QueryClientProvider>
            </StoreProvider>
          </AdaptersContext>
        </ServicesContext>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
