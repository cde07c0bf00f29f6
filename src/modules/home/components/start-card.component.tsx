import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { TrustedPerson } from '../../../core/api/api.types';
import type { Place } from '../../../core/domain';
import { AppText, AvatarStack, Button, Card } from '../../../shared/components';
import { useIsNarrow } from '../../../shared/hooks/use-is-narrow.hook';
import { spacing } from '../../../shared/theme';
import { formatRecipientNames } from '../../journey/utils/recipient.util';
import { MapPreview } from '../../places/components/map-preview.component';

interface StartCardProps {
  homePlace: Place | null;
  people: TrustedPerson[] | undefined;
  onStart(destination?: Place): void;
  onSetHome(): void;
}

export function StartCard({
  homePlace,
  people = [],
  onStart,
  onSetHome,
}: StartCardProps): ReactElement {
  const isNarrow = useIsNarrow();

  return (
    <Card>
      <MapPreview height={132} destination={homePlace} isHome />
      <View style={styles.content}>
        <View style={styles.heading}>
          <View style={styles.text}>
            <AppText variant="subtitle">Heading somewhere?</AppText>
            <AppText variant="caption" color="textMuted">
              {people.length > 0
                ? `${formatRecipientNames(people)} can follow along`
                : 'Share the way with people you trust'}
            </AppText>
          </View>
          {!isNarrow && <AvatarStack names={people.map(({ name }) => name)} />}
        </View>
        <View style={styles.actions}>
          <Button
            label="Start journey"
            icon="navigate"
            style={styles.startButton}
            onPress={onStart}
          />
          <Button
            label={homePlace ? 'Go home' : 'Set home'}
            variant="secondary"
            icon="home-outline"
            style={styles.homeButton}
            onPress={homePlace ? () => onStart(homePlace) : onSetHome}
          />
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, padding: spacing.lg },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  text: { flex: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  startButton: { flexGrow: 3, flexShrink: 1 },
  homeButton: { flexGrow: 1, flexShrink: 1 },
});
