import BackgroundGeolocation, {
  type CurrentPositionRequest,
  type Location,
} from 'react-native-background-geolocation';
import { SECOND_MS } from '../../domain';
import type { LocationFix } from '../../interfaces/location-tracker.interface';

const REQUEST_TIMEOUT_S = 10;

/** The library reports an unknown speed or battery level as -1. */
function getKnownValue(value = -1): number | null {
  return value >= 0 ? value : null;
}

export function convertToFix(location: Location): LocationFix {
  const { latitude, longitude, accuracy, speed } = location.coords;
  // `age` ends at `recorded_at`, when the library received the location.
  const deliveryDelayMs = Date.now() - new Date(location.recorded_at).getTime();
  return {
    lat: latitude,
    lng: longitude,
    accuracyM: accuracy,
    speedMps: getKnownValue(speed),
    ageMs:
      location.age * SECOND_MS + (deliveryDelayMs > 0 ? deliveryDelayMs : 0),
    batteryLevel: getKnownValue(location.battery.level),
  };
}

/** At the timeout this resolves with the last known location, however old. */
export async function requestFix(
  request: CurrentPositionRequest,
): Promise<LocationFix> {
  return convertToFix(
    await BackgroundGeolocation.getCurrentPosition({
      ...request,
      timeout: REQUEST_TIMEOUT_S,
      persist: false,
    }),
  );
}
