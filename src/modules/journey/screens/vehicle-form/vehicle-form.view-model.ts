import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useServices } from '../../../../app/services.context';
import { getErrorMessage } from '../../../../core/api/api-error';
import type { Vehicle } from '../../../../core/api/api.types';
import { useAppSelector } from '../../../../store/hooks';
import {
  selectIsJourneyOpen,
  selectJourney,
} from '../../store/journey.selector';
import { EMPTY_VEHICLE, normalizeVehicle } from '../../utils/vehicle.util';

interface VehicleFormViewModel {
  form: UseFormReturn<Vehicle>;
  isSaving: boolean;
  /** The vehicle is saved, or the journey has ended. */
  isFinished: boolean;
  saveError: string | undefined;
  saveVehicle(): void;
  closeScreen(): void;
}

export function useVehicleFormViewModel(): VehicleFormViewModel {
  const navigation = useNavigation();
  const { journey } = useServices();
  const isJourneyOpen = useAppSelector(selectIsJourneyOpen);
  const savedVehicle = useAppSelector(selectJourney)?.vehicle;
  const form = useForm({
    defaultValues: savedVehicle ?? EMPTY_VEHICLE,
    mode: 'onChange',
  });
  const save = useMutation({
    mutationFn: (vehicle: Vehicle) =>
      journey.updateVehicle(normalizeVehicle(vehicle)),
  });

  return {
    form,
    isSaving: save.isPending,
    isFinished: save.isSuccess || !isJourneyOpen,
    saveError: save.isError ? getErrorMessage(save.error) : undefined,
    saveVehicle: form.handleSubmit(vehicle => save.mutate(vehicle)),
    closeScreen: navigation.goBack,
  };
}
