import { useState, type ReactElement } from 'react';
import {
  Card,
  Icon,
  IconCircle,
  ListRow,
  Section,
} from '../../../../../shared/components';
import { VehicleFields } from '../../../components/vehicle-fields.component';
import { MODE_APPEARANCES } from '../../../utils/journey-mode.util';
import { hasVehicleDetails } from '../../../utils/vehicle.util';
import type { NewJourneyViewModel } from '../new-journey.view-model';

/** Collapsed until pressed, so that the optional fields do not push the recipients off the screen. */
export function VehicleSection({
  mode,
  vehicleForm,
}: Pick<NewJourneyViewModel, 'mode' | 'vehicleForm'>): ReactElement {
  const [isExpanded, setIsExpanded] = useState(() =>
    hasVehicleDetails(vehicleForm.getValues()),
  );

  return isExpanded ? (
    <Section label="Vehicle (optional)">
      <Card isPadded>
        <VehicleFields form={vehicleForm} />
      </Card>
    </Section>
  ) : (
    <Card>
      <ListRow
        title="Add the vehicle"
        subtitle="Now, or once it arrives"
        leading={<IconCircle icon={MODE_APPEARANCES[mode].icon} />}
        trailing={<Icon name="add" size={24} color="primaryText" />}
        onPress={() => setIsExpanded(true)}
      />
    </Card>
  );
}
