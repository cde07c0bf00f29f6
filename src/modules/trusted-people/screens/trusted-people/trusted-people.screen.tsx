import type { ReactElement } from 'react';
import { getErrorMessage } from '../../../../core/api/api-error';
import { MAX_TRUSTED_PEOPLE } from '../../../../core/domain';
import {
  AppText,
  Banner,
  Button,
  EmptyState,
  ErrorState,
  ListCard,
  ListSkeleton,
  Screen,
  ScreenHeading,
} from '../../../../shared/components';
import { formatNameList } from '../../../../shared/utils/name.util';
import { FirstJourneyBanner } from '../../components/first-journey-banner.component';
import { TrustedPersonRow } from '../../components/trusted-person-row.component';
import { styles } from './trusted-people.style';
import {
  useTrustedPeopleViewModel,
  type TrustedPeopleViewModel,
} from './trusted-people.view-model';

function TrustedPeopleContent({
  viewModel,
}: {
  viewModel: TrustedPeopleViewModel;
}): ReactElement {
  const { trustedPeople, optedOutNames, error, reloadPeople } = viewModel;
  if (!trustedPeople) {
    return error ? (
      <ErrorState
        title="Couldn't load your people"
        error={error}
        onRetry={reloadPeople}
      />
    ) : (
      <ListSkeleton label="Loading your people" />
    );
  }
  if (trustedPeople.length === 0) {
    return (
      <EmptyState
        illustration="people"
        title="Add someone you trust"
        message="A friend, a partner, a parent. All they need is WhatsApp or SMS."
      />
    );
  }
  return (
    <>
      {error && (
        <Banner
          tone="warning"
          icon="cloud-offline"
          title="This list may be out of date"
          message={getErrorMessage(error)}
          action={{ label: 'Retry', onPress: reloadPeople }}
        />
      )}
      <ListCard>
        {trustedPeople.map((trustedPerson, index) => (
          <TrustedPersonRow
            key={trustedPerson.id}
            trustedPerson={trustedPerson}
            index={index}
            onPress={() => viewModel.editPerson(trustedPerson)}
          />
        ))}
      </ListCard>
      {optedOutNames.length > 0 && (
        <AppText variant="caption" color="textMuted" style={styles.note}>
          {formatNameList(optedOutNames)} replied STOP. They can send START to
          get your messages again.
        </AppText>
      )}
      {!error && optedOutNames.length < trustedPeople.length && (
        <FirstJourneyBanner />
      )}
      <AppText
        variant="caption"
        color="textMuted"
        align="center"
        style={styles.count}
      >
        {trustedPeople.length} of {MAX_TRUSTED_PEOPLE} people
      </AppText>
    </>
  );
}

export function TrustedPeopleScreen(): ReactElement {
  const viewModel = useTrustedPeopleViewModel();
  const { trustedPeople, error, isFull, addPerson } = viewModel;
  const hasLoadFailed = !trustedPeople && error !== null;
  return (
    <Screen
      footer={
        !hasLoadFailed && (
          <Button
            label={isFull ? 'Your list is full' : 'Add a person'}
            icon={isFull ? 'people' : 'person-add'}
            isDisabled={isFull}
            onPress={addPerson}
          />
        )
      }
    >
      <ScreenHeading
        title="Trusted people"
        message={
          isFull
            ? `You can have up to ${MAX_TRUSTED_PEOPLE}. Remove someone to add another.`
            : 'They get a live link when you start a journey.'
        }
      />
      <TrustedPeopleContent viewModel={viewModel} />
    </Screen>
  );
}
