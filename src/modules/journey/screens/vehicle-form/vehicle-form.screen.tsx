import type { ReactElement } from 'react';
import {
  AppBar,
  AppText,
  Button,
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
      <AppText color="textSecondary">
        Your people see these beside your live location. Fill in what you can.
      </AppText>
      <VehicleFields form={form} />
      <FormExitGuard isDirty={form.formState.isDirty} isSaved={isFinished} />
    </Screen>
  );
}
