import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { TrustedPerson } from '../../../core/api/api.types';
import { maskPhoneNumber } from '../../../core/domain';
import {
  AppText,
  Avatar,
  Badge,
  InlineIcon,
  ListRow,
} from '../../../shared/components';
import { CHANNEL_DESCRIPTIONS } from '../../../shared/constants/channels.constant';
import { spacing } from '../../../shared/theme';
import { preventLineBreaks } from '../../../shared/utils/text.util';

interface TrustedPersonRowProps {
  trustedPerson: TrustedPerson;
  index: number;
  onPress(): void;
}

export function TrustedPersonRow({
  trustedPerson,
  index,
  onPress,
}: TrustedPersonRowProps): ReactElement {
  const { name, phoneE164, optedOut } = trustedPerson;
  const channel = CHANNEL_DESCRIPTIONS[trustedPerson.channel];
  const status = optedOut ? 'Opted out' : 'Active';
  return (
    <ListRow
      aria-label={`${name}, ${channel.label}, number ending ${phoneE164.slice(-4)}, ${status}`}
      title={name}
      titleColor={optedOut ? 'textMuted' : 'textPrimary'}
      leading={<Avatar name={name} index={index} isMuted={optedOut} />}
      subtitle={
        <View style={styles.subtitle}>
          <InlineIcon
            name={channel.icon}
            textVariant="caption"
            size={14}
            color="textMuted"
          />
          <AppText
            variant="caption"
            color="textMuted"
            style={styles.subtitleText}
          >
            {channel.label} · {preventLineBreaks(maskPhoneNumber(phoneE164))}
          </AppText>
        </View>
      }
      badge={<Badge label={status} tone={optedOut ? 'neutral' : 'success'} />}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  subtitle: { flexDirection: 'row', gap: spacing.xs },
  subtitleText: { flexShrink: 1, minWidth: 0 },
});
