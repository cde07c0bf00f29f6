import type { ReactElement } from 'react';
import {
  Avatar,
  Banner,
  Card,
  EmergencyDisclaimer,
  IconCircle,
  ListCard,
  ListRow,
  Screen,
  ScreenHeading,
  Section,
} from '../../../../shared/components';
import { HomePlaceRow } from '../../components/home-place-row.component';
import { PermissionList } from '../../components/permission-list.component';
import { SelfieDefaultRow } from '../../components/selfie-default-row.component';
import { SessionExitRow } from '../../components/session-exit-row.component';
import { TestRingRow } from '../../components/test-ring-row.component';
import { useSettingsViewModel } from './settings.view-model';

export function SettingsScreen(): ReactElement {
  const {
    displayName,
    phoneNumber,
    isOffline,
    hasCameraPermission,
    editName,
    openPrivacy,
  } = useSettingsViewModel();
  return (
    <Screen>
      <ScreenHeading title="Settings" />
      {isOffline && (
        <Banner
          tone="warning"
          icon="cloud-offline"
          title="You're offline"
          message="Changes to your profile need a connection."
        />
      )}
      <Card>
        <ListRow
          aria-label={`Edit your name: ${displayName}, ${phoneNumber}`}
          title={displayName}
          subtitle={phoneNumber}
          leading={<Avatar name={displayName} index={0} />}
          hasChevron
          onPress={editName}
        />
      </Card>
      <Section label="Journeys">
        <ListCard>
          <HomePlaceRow />
          {hasCameraPermission && <SelfieDefaultRow />}
          <TestRingRow />
        </ListCard>
      </Section>
      <Section label="Permissions">
        <PermissionList />
      </Section>
      <Section label="Account">
        <ListCard>
          <ListRow
            title="Privacy and map credits"
            leading={<IconCircle icon="shield-checkmark" />}
            hasChevron
            onPress={openPrivacy}
          />
          <SessionExitRow exit="signOut" />
          <SessionExitRow exit="deleteAccount" />
        </ListCard>
      </Section>
      <EmergencyDisclaimer />
    </Screen>
  );
}
