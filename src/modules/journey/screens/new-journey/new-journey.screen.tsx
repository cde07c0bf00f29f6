import type { ReactElement } from 'react';
import { isVehicleMode, JOURNEY_MODES } from '../../../../core/domain';
import {
  AppBar,
  Button,
  Card,
  ChoiceGroup,
  EmptyState,
  FormExitGuard,
  Screen,
  Section,
} from '../../../../shared/components';
import { MODE_APPEARANCES } from '../../utils/journey-mode.util';
import { DestinationPicker } from './components/destination-picker.component';
import { DeviceWarnings } from './components/device-warnings.component';
import { RecipientPicker } from './components/recipient-picker.component';
import { RouteCard } from './components/route-card.component';
import { RouteWarnings } from './components/route-warnings.component';
import { StartFooter } from './components/start-footer.component';
import { VehicleSection } from './components/vehicle-section.component';
import { useNewJourneyViewModel } from './new-journey.view-model';

const MODE_CHOICES = JOURNEY_MODES.map(mode => ({
  value: mode,
  label: MODE_APPEARANCES[mode].label,
  icon: MODE_APPEARANCES[mode].outlineIcon,
}));

export function NewJourneyScreen(): ReactElement {
  const viewModel = useNewJourneyViewModel();
  const { mode, selection } = viewModel;
  const hasNoPeople = selection.peopleQuery.data?.length === 0;

  if (viewModel.isSearching) {
    return (
      <DestinationPicker
        onSelect={viewModel.selectDestination}
        onClose={viewModel.closeSearch}
      />
    );
  }

  return (
    <Screen
      header={<AppBar title="New journey" onClose={viewModel.closeScreen} />}
      footer={<StartFooter {...viewModel} />}
    >
      {selection.hasNoActivePeople && (
        <Card isPadded>
          <EmptyState
            isCompact
            illustration="people"
            title="Add someone you trust"
            message={
              hasNoPeople
                ? "They get a live link by WhatsApp or SMS, and don't need the app."
                : 'Everyone on your list has opted out of messages.'
            }
          />
          <Button
            label="Add a person"
            icon="person-add"
            onPress={viewModel.addPerson}
          />
        </Card>
      )}
      <DeviceWarnings {...viewModel} />
      <RouteCard {...viewModel} />
      <Section label="How are you travelling?">
        <ChoiceGroup
          label="Travel mode"
          choices={MODE_CHOICES}
          value={mode}
          onChange={viewModel.setMode}
        />
      </Section>
      <RouteWarnings {...viewModel} />
      {isVehicleMode(mode) && <VehicleSection {...viewModel} />}
      {!hasNoPeople && (
        <Section label="Who can follow you?">
          <RecipientPicker {...selection} />
        </Section>
      )}
      <FormExitGuard isDirty={viewModel.hasUnsavedVehicle} isSaved={false} />
    </Screen>
  );
}
