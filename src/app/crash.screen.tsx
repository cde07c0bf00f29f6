import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import {
  Button,
  EmergencyDisclaimer,
  EmptyState,
  Screen,
} from '../shared/components';

export function CrashScreen({
  resetErrorBoundary,
}: FallbackProps): ReactElement {
  return (
    <Screen
      footer={
        <Button label="Restart" icon="refresh" onPress={resetErrorBoundary} />
      }
    >
      <EmptyState
        illustration="error"
        title="Something went wrong"
        message="If you're on a journey, it hasn't ended. Restart to pick up where you left off."
      />
      <EmergencyDisclaimer />
    </Screen>
  );
}
