import {
  useNavigation,
  useRoute,
  type RouteProp,
} from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import type { Vehicle } from '../../../../core/api/api.types';
import {
  isVehicleMode,
  type JourneyMode,
  type Place,
  type PlannedRoute,
} from '../../../../core/domain';
import type { LocationFix } from '../../../../core/interfaces/location-tracker.interface';
import type {
  RootNavigation,
  RootStackParamList,
} from '../../../../navigation/navigation.types';
import { useHardwareBack } from '../../../../shared/hooks/use-hardware-back.hook';
import { useAppSelector } from '../../../../store/hooks';
import { useCurrentFix } from '../../../places/hooks/use-current-fix.hook';
import { selectIsJourneyOpen } from '../../store/journey.selector';
import {
  EMPTY_VEHICLE,
  hasVehicleDetails,
  normalizeVehicle,
} from '../../utils/vehicle.util';
import { useJourneyStart } from './use-journey-start.hook';
import {
  useRecipientSelection,
  type RecipientSelection,
} from './use-recipient-selection.hook';
import { useRoutePreview } from './use-route-preview.hook';

export interface NewJourneyViewModel {
  destination: Place | undefined;
  mode: JourneyMode;
  fixQuery: UseQueryResult<LocationFix>;
  routeQuery: UseQueryResult<PlannedRoute>;
  selection: RecipientSelection;
  vehicleForm: UseFormReturn<Vehicle>;
  hasUnsavedVehicle: boolean;
  isSearching: boolean;
  /** Why Start is disabled, in the traveller's words. Null when it is enabled. */
  startHint: string | null;
  isStarting: boolean;
  startError: Error | null;
  setMode(mode: JourneyMode): void;
  openSearch(): void;
  closeSearch(): void;
  selectDestination(place: Place): void;
  addPerson(): void;
  startJourney(): void;
  closeScreen(): void;
}

function getStartHint(
  selection: RecipientSelection,
  destination: Place | undefined,
  fixQuery: UseQueryResult<LocationFix>,
): string | null {
  if (selection.selectedIds.length === 0) {
    return selection.hasNoActivePeople
      ? 'A journey needs at least one person'
      : 'Choose at least one person';
  }
  if (!destination) {
    return "Choose where you're going";
  }
  if (!fixQuery.isEnabled || fixQuery.isLoadingError) {
    return 'A journey needs your location';
  }
  return fixQuery.data ? null : 'Finding your location…';
}

export function useNewJourneyViewModel(): NewJourneyViewModel {
  const navigation = useNavigation<RootNavigation>();
  const { params } = useRoute<RouteProp<RootStackParamList, 'NewJourney'>>();
  const isJourneyOpen = useAppSelector(selectIsJourneyOpen);
  const [destination, setDestination] = useState(params?.destination);
  const [isSearchOpen, setIsSearchOpen] = useState(false);
  const [mode, setMode] = useState<JourneyMode>('walk');
  const selection = useRecipientSelection();
  const fixQuery = useCurrentFix();
  const routeQuery = useRoutePreview(mode, fixQuery.data, destination);
  const vehicleForm = useForm({
    defaultValues: EMPTY_VEHICLE,
    mode: 'onChange',
  });

  const start = useJourneyStart(fixQuery);

  // Also true when the reply to Start was lost and the app finds the journey afterwards.
  useEffect(() => {
    if (isJourneyOpen) {
      navigation.replace('CurrentJourney');
    }
  }, [isJourneyOpen, navigation]);
  useHardwareBack(isSearchOpen, () => setIsSearchOpen(false));

  return {
    destination,
    mode,
    fixQuery,
    routeQuery,
    selection,
    vehicleForm,
    hasUnsavedVehicle:
      vehicleForm.formState.isDirty && isVehicleMode(mode) && !isJourneyOpen,
    isSearching: isSearchOpen || (!destination && !selection.hasNoActivePeople),
    startHint: getStartHint(selection, destination, fixQuery),
    isStarting: start.isPending,
    startError: start.error,
    setMode,
    openSearch: () => setIsSearchOpen(true),
    closeSearch: isSearchOpen
      ? () => setIsSearchOpen(false)
      : navigation.goBack,
    selectDestination(place) {
      setDestination(place);
      setIsSearchOpen(false);
    },
    addPerson: () => navigation.navigate('TrustedPersonForm'),
    startJourney: vehicleForm.handleSubmit(values => {
      const vehicle = normalizeVehicle(values);
      if (destination) {
        start.mutate({
          mode,
          destination,
          trustedPersonIds: selection.selectedIds,
          vehicle:
            isVehicleMode(mode) && hasVehicleDetails(vehicle)
              ? vehicle
              : undefined,
        });
      }
    }),
    closeScreen: navigation.goBack,
  };
}
