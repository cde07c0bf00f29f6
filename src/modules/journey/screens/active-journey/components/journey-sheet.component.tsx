import { useState, type ReactElement } from 'react';
import { isVehicleMode } from '../../../../../core/domain';
import { Banner, Button } from '../../../../../shared/components';
import { useIsNarrow } from '../../../../../shared/hooks/use-is-narrow.hook';
import { useAppSelector } from '../../../../../store/hooks';
import { RejectionBanner } from '../../../../sync/components/rejection-banner.component';
import { SyncBanner } from '../../../../sync/components/sync-banner.component';
import { JourneyEta } from '../../../components/journey-eta.component';
import { NoRouteBanner } from '../../../components/no-route-banner.component';
import { OtherPhoneBanner } from '../../../components/other-phone-banner.component';
import { PermissionBanners } from '../../../components/permission-banners.component';
import { RecipientRows } from '../../../components/recipient-rows.component';
import { JOURNEY_UPDATES } from '../../../constants/notifications.constant';
import type { AlertStatus } from '../../../hooks/use-alert-status.hook';
import type { JourneyDetails } from '../../../store/journey-record.model';
import {
  selectHasEveryRecipientFailed,
  selectRecipients,
} from '../../../store/journey.selector';
import { selectRoute } from '../../../store/progress.selector';
import { AlertSummary } from './alert-summary.component';
import { ExpandableSheet } from './expandable-sheet.component';
import { RecipientSummary } from './recipient-summary.component';
import { VehicleRow } from './vehicle-row.component';

/** More delivery rows than this would leave no room for the map. */
const MAX_SUMMARY_ROW_COUNT = 3;

interface JourneySheetProps {
  journey: JourneyDetails;
  alert: AlertStatus | null;
  onCollapsedHeightChange(height: number): void;
  onShareLink(): void;
}

function ProgressSummary({
  journey,
  onShareLink,
}: Pick<JourneySheetProps, 'journey' | 'onShareLink'>): ReactElement {
  const hasEveryRecipientFailed = useAppSelector(selectHasEveryRecipientFailed);

  return (
    <>
      <JourneyEta journey={journey} />
      {hasEveryRecipientFailed && (
        <Banner
          tone="warning"
          icon="warning"
          title={JOURNEY_UPDATES.recipientsFailed.title}
          message={JOURNEY_UPDATES.recipientsFailed.body}
          action={{ label: 'Send the link yourself', onPress: onShareLink }}
        />
      )}
      <SyncBanner excludedTypes={['points', 'alert']} />
    </>
  );
}

function JourneyNotes({ journey }: { journey: JourneyDetails }): ReactElement {
  const hasNoRoute = useAppSelector(
    state => selectRoute(state)?.routeGeometry.length === 0,
  );

  return (
    <>
      {hasNoRoute && <NoRouteBanner />}
      {isVehicleMode(journey.mode) && <VehicleRow journey={journey} />}
    </>
  );
}

export function JourneySheet({
  journey,
  alert,
  onCollapsedHeightChange,
  onShareLink,
}: JourneySheetProps): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const isNarrow = useIsNarrow();
  const recipients = useAppSelector(selectRecipients);
  const hasNotesInSummary = !alert && !isNarrow;
  // While an alert is unsent, the statuses are those of an earlier message.
  const hasStatuses = !alert || alert.phase === 'sent';
  const hasRowsInSummary =
    alert?.phase === 'sent' &&
    !isNarrow &&
    recipients.length <= MAX_SUMMARY_ROW_COUNT;
  const hasToggle = hasStatuses && !hasRowsInSummary;

  return (
    <ExpandableSheet
      onCollapsedHeightChange={onCollapsedHeightChange}
      isExpanded={isExpanded}
      onExpandedChange={setIsExpanded}
      summary={
        <>
          {alert ? (
            <AlertSummary alert={alert} />
          ) : (
            <ProgressSummary journey={journey} onShareLink={onShareLink} />
          )}
          <OtherPhoneBanner />
          <RejectionBanner />
          <PermissionBanners
            names={
              alert
                ? ['location']
                : ['location', 'preciseLocation', 'notifications']
            }
          />
          {hasNotesInSummary && <JourneyNotes journey={journey} />}
          {hasRowsInSummary && <RecipientRows recipients={recipients} />}
          {hasToggle && (
            <RecipientSummary
              isExpanded={isExpanded}
              onToggle={() => setIsExpanded(!isExpanded)}
            />
          )}
        </>
      }
    >
      {!hasNotesInSummary && <JourneyNotes journey={journey} />}
      {hasToggle && <RecipientRows recipients={recipients} />}
      <PermissionBanners names={['backgroundLocation']} />
      <Button
        label="Share live link"
        variant="secondary"
        size="small"
        icon="share-outline"
        onPress={onShareLink}
      />
    </ExpandableSheet>
  );
}
