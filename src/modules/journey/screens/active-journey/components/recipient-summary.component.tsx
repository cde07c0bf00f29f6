import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  AppText,
  AvatarStack,
  Icon,
  InlineIcon,
  Touchable,
} from '../../../../../shared/components';
import { useIsNarrow } from '../../../../../shared/hooks/use-is-narrow.hook';
import { spacing } from '../../../../../shared/theme';
import { useAppSelector } from '../../../../../store/hooks';
import { selectActiveRecipients } from '../../../store/journey.selector';
import {
  formatRecipientNames,
  summarizeDelivery,
} from '../../../utils/recipient.util';

interface RecipientSummaryProps {
  isExpanded: boolean;
  onToggle(): void;
}

export function RecipientSummary({
  isExpanded,
  onToggle,
}: RecipientSummaryProps): ReactElement {
  const isNarrow = useIsNarrow();
  const recipients = useAppSelector(selectActiveRecipients);
  const { icon, tone, text } = summarizeDelivery(recipients);
  const title =
    recipients.length > 0 ? formatRecipientNames(recipients) : 'Your people';

  return (
    <Touchable
      aria-label={`Delivery details: ${title}. ${text}`}
      aria-expanded={isExpanded}
      style={styles.row}
      onPress={onToggle}
    >
      {!isNarrow && recipients.length > 0 && (
        <AvatarStack names={recipients.map(({ name }) => name)} />
      )}
      <View style={styles.text}>
        <AppText variant="headline">{title}</AppText>
        <View style={styles.status}>
          <InlineIcon
            name={icon}
            textVariant="caption"
            size={16}
            color={`${tone}Text`}
          />
          <AppText variant="caption" color={`${tone}Text`} style={styles.text}>
            {text}
          </AppText>
        </View>
      </View>
      <Icon
        name={isExpanded ? 'chevron-down' : 'chevron-up'}
        color="textMuted"
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
  status: { flexDirection: 'row', gap: spacing.xs },
});
