import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText, Logo, Screen, Section } from '../../../../shared/components';
import { OtherPhoneBanner } from '../../../journey/components/other-phone-banner.component';
import { RejectionBanner } from '../../../sync/components/rejection-banner.component';
import { SyncBanner } from '../../../sync/components/sync-banner.component';
import { JourneyHistory } from '../../components/journey-history.component';
import { OpenJourneyCard } from '../../components/open-journey-card.component';
import { StartCard } from '../../components/start-card.component';
import { styles } from './home.style';
import { useHomeViewModel } from './home.view-model';

export function HomeScreen(): ReactElement {
  const { openJourney, ...viewModel } = useHomeViewModel();

  return (
    <Screen>
      <View style={styles.header}>
        <View style={styles.greeting}>
          <AppText variant="caption" color="textMuted">
            {viewModel.greeting}
          </AppText>
          <AppText role="heading" variant="title">
            {viewModel.displayName}
          </AppText>
        </View>
        <Logo size={40} />
      </View>
      <SyncBanner excludedTypes={openJourney ? ['alert'] : []} />
      <RejectionBanner />
      <OtherPhoneBanner />
      {openJourney ? (
        <OpenJourneyCard
          journey={openJourney}
          onOpen={viewModel.showCurrentJourney}
        />
      ) : (
        <StartCard
          homePlace={viewModel.homePlace}
          people={viewModel.activePeople}
          onStart={viewModel.planJourney}
          onSetHome={viewModel.editHomePlace}
        />
      )}
      <Section label="Recent journeys">
        <JourneyHistory
          nowMs={viewModel.nowMs}
          onSelect={viewModel.showJourneyDetail}
        />
      </Section>
    </Screen>
  );
}
