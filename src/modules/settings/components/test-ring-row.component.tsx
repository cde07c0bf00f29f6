import type { ReactElement } from 'react';
import { useServices } from '../../../app/services.context';
import { IconCircle, ListRow } from '../../../shared/components';
import { usePermissions } from '../../../shared/hooks/use-permissions.hook';
import { showToast } from '../../../shared/utils/toast.util';
import { useAppSelector } from '../../../store/hooks';
import { selectIsTestRinging } from '../../check-in/store/check-in.selector';

export function TestRingRow(): ReactElement {
  const { checkIn } = useServices();
  const canRing = usePermissions().statuses?.notifications === 'granted';
  if (useAppSelector(selectIsTestRinging)) {
    return (
      <ListRow
        title="Stop the test ring"
        subtitle="No sound? Check your volume and silent mode."
        leading={<IconCircle icon="stop" tone="warning" />}
        onPress={checkIn.stopTestRing}
      />
    );
  }
  return (
    <ListRow
      title="Test the check-in ring"
      subtitle="Nobody is alerted"
      leading={<IconCircle icon="volume-high" tone="success" />}
      onPress={
        canRing
          ? checkIn.startTestRing
          : () =>
              showToast(
                'error',
                "A check-in can't ring until you allow notifications.",
              )
      }
    />
  );
}
