import { type RefObject, useEffect, useEffectEvent } from 'react';
import type MapView from 'react-native-maps';
import type { Region } from 'react-native-maps';

const CAMERA_DURATION_MS = 600;
/** Lets a new `mapPadding` apply first: on Android it cancels a camera animation. */
const DEBOUNCE_DELAY_MS = 80;
/** Google Maps throws when the padding leaves no room for the region. */
const MIN_VISIBLE_HEIGHT = 40;

interface CameraFitOptions {
  region: Region | undefined;
  /** The map's height less its padding. */
  visibleHeight: number;
  isEnabled: boolean;
  onCameraMove(): void;
}

/** Animates the camera to `region` when its values or `visibleHeight` change. */
export function useCameraFit(
  mapRef: RefObject<MapView | null>,
  { region, visibleHeight, isEnabled, onCameraMove }: CameraFitOptions,
): void {
  const regionKey = JSON.stringify(region);
  const moveCamera = useEffectEvent(() => {
    if (region) {
      onCameraMove();
      mapRef.current?.animateToRegion(region, CAMERA_DURATION_MS);
    }
  });

  useEffect(() => {
    if (!isEnabled || visibleHeight < MIN_VISIBLE_HEIGHT) {
      return undefined;
    }
    const timeoutId = setTimeout(() => moveCamera(), DEBOUNCE_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [regionKey, visibleHeight, isEnabled]);
}
