import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { isolateName } from '../../../../../core/domain';
import {
  AppText,
  Card,
  IconCircle,
  ListRow,
} from '../../../../../shared/components';
import { spacing } from '../../../../../shared/theme';
import type { JourneyDetails } from '../../../store/journey-record.model';
import { MODE_APPEARANCES } from '../../../utils/journey-mode.util';
import { EMPTY_VEHICLE } from '../../../utils/vehicle.util';

export function VehicleRow({
  journey,
}: {
  journey: JourneyDetails;
}): ReactElement {
  const navigation = useNavigation();
  const { plate, description, driverName } = journey.vehicle ?? EMPTY_VEHICLE;
  const mode = MODE_APPEARANCES[journey.mode];
  const [title, ...details] = [plate, description, driverName]
    .filter(Boolean)
    .map(isolateName);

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
