import type { ReactElement } from 'react';
import type { UseFormReturn, Validate } from 'react-hook-form';
import type { Vehicle } from '../../../core/api/api.types';
import {
  countCharacters,
  MAX_DRIVER_NAME_LENGTH,
  MAX_PLATE_LENGTH,
  MAX_VEHICLE_DESCRIPTION_LENGTH,
} from '../../../core/domain';
import { FormField } from '../../../shared/components';
import { normalizeVehicle } from '../utils/vehicle.util';

function createLengthRule(
  name: keyof Vehicle,
  maxLength: number,
): { validate: Validate<string, Vehicle> } {
  return {
    validate: (_, vehicle) =>
      countCharacters(normalizeVehicle(vehicle)[name]) <= maxLength ||
      `Use ${maxLength} characters or fewer.`,
  };
}

export function VehicleFields({
  form,
}: {
  form: UseFormReturn<Vehicle>;
}): ReactElement {
  return (
    <>
      <FormField
        control={form.control}
        name="plate"
        rules={createLengthRule('plate', MAX_PLATE_LENGTH)}
        label="Plate"
        icon="car-outline"
        placeholder="As on the car"
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('description')}
      />
      <FormField
        control={form.control}
        name="description"
        rules={createLengthRule('description', MAX_VEHICLE_DESCRIPTION_LENGTH)}
        label="Make and colour"
        icon="color-palette-outline"
        placeholder="Like white Toyota"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('driverName')}
      />
      <FormField
        control={form.control}
        name="driverName"
        rules={createLengthRule('driverName', MAX_DRIVER_NAME_LENGTH)}
        label="Driver's first name"
        icon="person-outline"
        placeholder="If you know it"
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
      />
    </>
  );
}
