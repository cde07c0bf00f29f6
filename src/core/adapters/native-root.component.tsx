import type { PropsWithChildren, ReactElement } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { Dimensions } from 'react-native';
import {
  initialWindowMetrics,
  type Metrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { useTheme } from '../../shared/theme';
import { redactError } from './crash-reporting/redact-error.util';

/** React passes an uncaught render error to the native crash report without the global error handler. */
function throwRedactedError({ error }: FallbackProps): never {
  throw redactError(error);
}

/**
 * A process that starts in the background has no window to measure. Without
 * metrics the provider renders no children, and tracking would not resume on iOS.
 */
function estimateMetrics(): Metrics {
  const { width, height } = Dimensions.get('window');
  return {
    frame: { x: 0, y: 0, width, height },
    insets: { top: 0, right: 0, bottom: 0, left: 0 },
  };
}

export function NativeRoot({ children }: PropsWithChildren): ReactElement {
  // The native splash screen stays behind the app, and must not show during a transition.
  const backgroundColor = useTheme().colors.background;
  return (
    <ErrorBoundary fallbackRender={throwRedactedError}>
      <SafeAreaProvider
        initialMetrics={initialWindowMetrics ?? estimateMetrics()}
        style={{ backgroundColor }}
      >
        {children}
      </SafeAreaProvider>
    </ErrorBoundary>
  );
}
