import type { ReactElement } from 'react';
import { useServices } from '../../../app/services.context';
import { Banner } from '../../../shared/components';
import { useAppSelector } from '../../../store/hooks';
import { selectIsTrackedElsewhere } from '../store/journey.selector';

export function OtherPhoneBanner(): ReactElement | null {
  const { journey } = useServices();
  if (!useAppSelector(selectIsTrackedElsewhere)) {
    return null;
  }
  return (
    <Banner
      tone="warning"
      icon="locate"
      title="This phone isn't sharing its location"
      message="The journey began on another phone, or before a reinstall."
      action={{
        label: 'Share from this phone',
        onPress: journey.claimTracking,
      }}
    />
  );
}
