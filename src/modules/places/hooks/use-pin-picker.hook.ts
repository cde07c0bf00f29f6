import { skipToken, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useServices } from '../../../app/services.context';
import { queryKeys } from '../../../config/query-keys';
import {
  formatCoordinates,
  type LatLng,
  type Place,
} from '../../../core/domain';

const WORLD_BOUNDS = [
  { lat: -45, lng: -80 },
  { lat: 60, lng: 80 },
];

interface PinPickerState {
  visibleCoordinates: LatLng[] | null;
  /** Null until the pin has a location, and while it moves. */
  place: Place | null;
  isPanning: boolean;
  isLoading: boolean;
  handlePanStart(): void;
  handlePanEnd(center: LatLng): void;
}

export function usePinPicker(
  initialCenter: LatLng | undefined,
): PinPickerState {
  const { repositories } = useServices();
  const [pannedCenter, setPannedCenter] = useState<LatLng>();
  const [isPanning, setIsPanning] = useState(false);
  const center = pannedCenter ?? initialCenter ?? null;
  const lookup = useQuery({
    queryKey: queryKeys.getReverseLookupKey(center),
    queryFn: center
      ? ({ signal }) => repositories.places.describeLocation(center, signal)
      : skipToken,
  });
  const initialCoordinates = initialCenter ? [initialCenter] : WORLD_BOUNDS;
  const unnamedPlace = center && {
    ...center,
    label: 'Dropped pin',
    formatted: formatCoordinates(center),
  };

  return {
    visibleCoordinates: isPanning || pannedCenter ? null : initialCoordinates,
    place: isPanning ? null : (lookup.data ?? unnamedPlace),
    isPanning,
    isLoading: isPanning || lookup.isLoading,
    handlePanStart: () => setIsPanning(true),
    handlePanEnd(newCenter) {
      setPannedCenter(newCenter);
      setIsPanning(false);
    },
  };
}
