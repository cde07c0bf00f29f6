import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { formatCoordinates, formatDistance } from '../../../../../core/domain';
import { EmptyState } from '../../../../../shared/components';
import { useAppSelector } from '../../../../../store/hooks';
import { selectPosition } from '../../../store/progress.selector';

/** Replaces the map in a build that has none. */
export function PositionPanel({
  insets,
}: {
  insets: { top: number; bottom: number };
}): ReactElement {
  const position = useAppSelector(selectPosition);

  return (
    <ScrollView
      style={[StyleSheet.absoluteFill, insets]}
      contentContainerStyle={styles.content}
    >
      <EmptyState
        isCompact
        illustration="journey"
        title="No map on this phone"
        message={
          position
            ? `Sharing works without it.\n${formatCoordinates(position)} · within ${formatDistance(position.accuracyM)}`
            : 'Sharing works without it.'
        }
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
