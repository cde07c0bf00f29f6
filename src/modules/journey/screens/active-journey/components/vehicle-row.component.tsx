import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import {
  AppText,
  Card,
  IconCircle,
  ListRow,
} from '../../../../../shared/components';
import { spacing } from '../../../../../shared/theme';
import type { JourneyDetails } from '../../../store/journey-record.model';
import { MODE_APPEARANCES } from '../../../utils/journey-mode.util';
import { EMPTY_VEHICLE, listVehicleDetails } from '../../../utils/vehicle.util';

export function VehicleRow({
  journey,
}: {
  journey: JourneyDetails;
}): ReactElement {
  const navigation = useNavigation();
  const mode = MODE_APPEARANCES[journey.mode];
  const [title, ...details] = listVehicleDetails(
    journey.vehicle ?? EMPTY_VEHICLE,
  );

  return (
    <Card>
      <ListRow
        title={title ?? 'Which car?'}
        subtitle={title ? details.join(' · ') || mode.label : 'Add its plate'}
        leading={<IconCircle icon={mode.icon} size={36} />}
        badge={
          <AppText variant="label" color="primaryText">
            Edit vehicle
          </AppText>
        }
        style={styles.row}
        onPress={() => navigation.navigate('VehicleForm')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
});
