import type { ReactElement } from 'react';
import { View } from 'react-native';
import {
  AppBar,
  Button,
  EmptyState,
  FieldMessage,
  FormExitGuard,
  Screen,
} from '../../../../shared/components';
import { VehicleFields } from '../../components/vehicle-fields.component';
import { useVehicleFormViewModel } from './vehicle-form.view-model';

export function VehicleFormScreen(): ReactElement {
  const { form, isSaving, isFinished, saveError, saveVehicle, closeScreen } =
    useVehicleFormViewModel();

  return (
    <Screen
      header={<AppBar title="Vehicle details" onClose={closeScreen} />}
      footer={
        <>
          <FieldMessage error={saveError} />
          <Button label="Save" isLoading={isSaving} onPress={saveVehicle} />
        </>
      }
    >
      <View>
        <EmptyState
          isCompact
          illustration="vehicle"
          title="Which car are you in?"
          message="Your people see it beside your live location. Fill in what you can."
        />
      </View>
      <VehicleFields form={form} />
      <FormExitGuard isDirty={form.formState.isDirty} isSaved={isFinished} />
    </Screen>
  );
}
