import type { ReactElement } from 'react';
import {
  Avatar,
  ErrorState,
  Icon,
  ListCard,
  ListRow,
  ListSkeleton,
} from '../../../../../shared/components';
import { CHANNEL_DESCRIPTIONS } from '../../../../../shared/constants/channels.constant';
import type { RecipientSelection } from '../use-recipient-selection.hook';

export function RecipientPicker({
  peopleQuery,
  selectedIds,
  togglePerson,
}: RecipientSelection): ReactElement {
  if (!peopleQuery.data) {
    return peopleQuery.isError ? (
      <ErrorState
        isCompact
        title="Couldn't load your people"
        error={peopleQuery.error}
        onRetry={peopleQuery.refetch}
      />
    ) : (
      <ListSkeleton label="Loading your people" />
    );
  }

  return (
    <ListCard>
      {peopleQuery.data.map(({ id, name, channel, optedOut }, index) => {
        const isSelected = selectedIds.includes(id);
        return (
          <ListRow
            key={id}
            role="checkbox"
            aria-checked={isSelected}
            disabled={optedOut}
            title={name}
            titleColor={optedOut ? 'textMuted' : undefined}
            subtitle={
              optedOut ? 'Opted out' : CHANNEL_DESCRIPTIONS[channel].label
            }
            leading={<Avatar name={name} index={index} isMuted={optedOut} />}
            trailing={
              !optedOut && (
                <Icon
                  name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
                  size={26}
                  color={isSelected ? 'primaryText' : 'textMuted'}
                />
              )
            }
            onPress={() => togglePerson(id)}
          />
        );
      })}
    </ListCard>
  );
}
