import type { ReactElement } from 'react';
import { LOW_BATTERY_LEVEL } from '../../../../../core/domain';
import { Banner, type Warning } from '../../../../../shared/components';
import { PermissionBanners } from '../../../components/permission-banners.component';
import { usePermissionWarnings } from '../../../hooks/use-permission-warnings.hook';
import type { NewJourneyViewModel } from '../new-journey.view-model';
import { WarningSummary } from './warning-summary.component';

function buildBatteryWarning(batteryLevel: number): Warning {
  return {
    icon: 'battery-dead',
    title: `Your battery is at ${Math.round(batteryLevel * 100)}%`,
    message:
      "If your phone switches off, we'll alert your people with your last location.",
  };
}

/** A problem that prevents the start has its own banner. The others share one. */
export function DeviceWarnings({
  fixQuery,
}: Pick<NewJourneyViewModel, 'fixQuery'>): ReactElement {
  const batteryLevel = fixQuery.data?.batteryLevel ?? 1;
  const permissionWarnings = usePermissionWarnings([
    'preciseLocation',
    'backgroundLocation',
    'notifications',
  ]);
  const warnings =
    batteryLevel < LOW_BATTERY_LEVEL
      ? [...permissionWarnings, buildBatteryWarning(batteryLevel)]
      : permissionWarnings;
  const [firstWarning] = warnings;

  return (
    <>
      <PermissionBanners names={['location']} />
      {fixQuery.isLoadingError && fixQuery.isEnabled && (
        <Banner
          tone="warning"
          icon="locate"
          title="We can't find your location"
          message="Check that location is switched on, or step outside."
          action={{ label: 'Try again', onPress: fixQuery.refetch }}
        />
      )}
      {warnings.length > 1 ? (
        <WarningSummary warnings={warnings} />
      ) : (
        firstWarning && <Banner tone="warning" {...firstWarning} />
      )}
    </>
  );
}
