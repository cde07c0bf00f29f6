import type { LatLng } from '../../../src/domain/location.ts';
import { formatCoordinates } from '../../../src/domain/messages/render-message.ts';

/** Links to the maps app that the viewer's device comes with. */
export function getMapLinks(
  location: LatLng,
  userAgent: string,
): { locationUrl: string; directionsUrl: string } {
  const coordinates = formatCoordinates(location, ',');
  return /iPhone|iPad|Macintosh/.test(userAgent)
    ? {
        locationUrl: `https://maps.apple.com/?ll=${coordinates}&q=${coordinates}`,
        directionsUrl: `https://maps.apple.com/?daddr=${coordinates}`,
      }
    : {
        locationUrl: `https://www.google.com/maps/search/?api=1&query=${coordinates}`,
        directionsUrl: `https://www.google.com/maps/dir/?api=1&destination=${coordinates}`,
      };
}
