import type { ReactElement } from 'react';
import {
  getErrorMessage,
  hasErrorCode,
} from '../../../../../core/api/api-error';
import { AppText, Banner, Button } from '../../../../../shared/components';
import { formatPeopleCount } from '../../../../../shared/utils/name.util';
import { getSoleName } from '../../../utils/recipient.util';
import type { NewJourneyViewModel } from '../new-journey.view-model';

type StartFooterProps = Pick<
  NewJourneyViewModel,
  'selection' | 'startHint' | 'startError' | 'isStarting' | 'startJourney'
>;

function StartError({ error }: { error: Error }): ReactElement {
  return hasErrorCode(error, 'offline') ? (
    <Banner
      tone="warning"
      icon="cloud-offline"
      title="Can't start offline"
      message="Connect to the internet and try again."
    />
  ) : (
    <Banner
      tone="warning"
      icon="warning"
      title="Couldn't start"
      message={getErrorMessage(error)}
    />
  );
}

export function StartFooter({
  selection,
  startHint,
  startError,
  isStarting,
  startJourney,
}: StartFooterProps): ReactElement {
  const { peopleQuery, selectedIds } = selection;
  const recipients =
    peopleQuery.data?.filter(({ id }) => selectedIds.includes(id)) ?? [];
  const label =
    recipients.length > 0
      ? `Start and tell ${getSoleName(recipients) ?? formatPeopleCount(recipients.length)}`
      : 'Start';

  return (
    <>
      {startError && <StartError error={startError} />}
      {startHint && (
        <AppText variant="caption" color="textSecondary" align="center">
          {startHint}
        </AppText>
      )}
      <Button
        label={isStarting ? 'Starting…' : label}
        isDisabled={startHint !== null}
        isLoading={isStarting}
        onPress={startJourney}
      />
    </>
  );
}
