import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { JourneyRecipient } from '../../../core/api/api.types';
import { Avatar, Badge, ListRow } from '../../../shared/components';
import { spacing } from '../../../shared/theme';
import { describeChannel, STATUS_BADGES } from '../utils/recipient.util';

export function RecipientRows({
  recipients,
}: {
  recipients: JourneyRecipient[];
}): ReactElement {
  return (
    <View role="list" aria-label="Message delivery">
      {recipients.map((recipient, index) => (
        <ListRow
          key={recipient.id}
          role="listitem"
          title={recipient.name}
          subtitle={describeChannel(recipient)}
          leading={
            <Avatar
              name={recipient.name}
              index={index}
              isMuted={recipient.lastMessageStatus === 'optedOut'}
            />
          }
          badge={<Badge {...STATUS_BADGES[recipient.lastMessageStatus]} />}
          style={styles.row}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: 0, paddingVertical: spacing.xs + spacing.xxs },
});
