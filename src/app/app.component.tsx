import { NavigationContainer } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StatusBar } from 'react-native';
import { useUserRefresh } from '../modules/auth/hooks/use-user-refresh.hook';
import { CheckInGate } from '../modules/check-in/components/check-in-gate.component';
import { selectIsRestored } from '../modules/sync/store/sync.selector';
import { navigationThemes } from '../navigation/navigation.theme';
import { RootNavigator } from '../navigation/root.navigator';
import { SheetHost, ToastHost } from '../shared/components';
import { useAdapters } from '../shared/context/adapters.context';
import { useTheme } from '../shared/theme';
import { useAppSelector } from '../store/hooks';
import { AppProviders } from './app-providers.component';
import { CrashScreen } from './crash.screen';
import type { Services } from './create-services';
import { SplashScreen } from './splash.screen';
import { useQueryFocus } from './use-query-focus.hook';

function AppContent(): ReactElement {
  const { crashReporter } = useAdapters();
  const { colorScheme } = useTheme();
  const isRestored = useAppSelector(selectIsRestored);
  const boundaryProps = {
    FallbackComponent: CrashScreen,
    onError: crashReporter.reportError,
  };
  useUserRefresh();
  if (!isRestored) {
    return <SplashScreen />;
  }
  // The inner boundary lets a check-in show over the crash screen.
  return (
    <ErrorBoundary {...boundaryProps}>
      <CheckInGate>
        <ErrorBoundary {...boundaryProps}>
          <NavigationContainer
            theme={navigationThemes[colorScheme]}
            documentTitle={{ enabled: false }}
          >
            <SheetHost>
              <RootNavigator />
            </SheetHost>
          </NavigationContainer>
          <ToastHost />
        </ErrorBoundary>
      </CheckInGate>
    </ErrorBoundary>
  );
}

export function App({ services }: { services: Services }): ReactElement {
  const { colorScheme } = useTheme();
  useQueryFocus();
  useEffect(() => {
    services.launch().catch(services.adapters.crashReporter.reportError);
  }, [services]);

  return (
    <AppProviders services={services}>
      <StatusBar
        barStyle={colorScheme === 'dark' ? 'light-content' : 'dark-content'}
      />
      <AppContent />
    </AppProviders>
  );
}
