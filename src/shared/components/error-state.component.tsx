import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { getErrorMessage, hasErrorCode } from '../../core/api/api-error';
import { spacing } from '../theme';
import { Button } from './button.component';
import { EmptyState } from './empty-state.component';

interface ErrorStateProps {
  /** What failed, such as "Couldn't load your journeys". Not shown when offline. */
  title: string;
  error: unknown;
  onRetry(): void;
  isCompact?: boolean;
}

export function ErrorState({
  title,
  error,
  onRetry,
  isCompact,
}: ErrorStateProps): ReactElement {
  const isOffline = hasErrorCode(error, 'offline');
  return (
    <EmptyState
      illustration={isOffline ? 'offline' : 'error'}
      title={isOffline ? "You're offline" : title}
      message={getErrorMessage(error)}
      isCompact={isCompact}
    >
      <Button
        label="Retry"
        icon="refresh"
        variant="secondary"
        size="small"
        onPress={onRetry}
        style={styles.button}
      />
    </EmptyState>
  );
}

const styles = StyleSheet.create({ button: { paddingHorizontal: spacing.xl } });
