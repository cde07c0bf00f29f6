import type { Map as MapLibreMap } from 'maplibre-gl';
import { createAnimatedMarker } from './animated-marker.ts';
import type { MapScene } from './map-scene.ts';

/** At the equator, with MapLibre's 512 px tiles. */
const METERS_PER_PIXEL_AT_ZOOM_0 = 78_271.5;

function getAccuracyDiameterPx(
  position: MapScene['position'],
  zoom: number,
): number {
  if (!position?.accuracyM) {
    return 0;
  }
  const metersPerPixel =
    (METERS_PER_PIXEL_AT_ZOOM_0 * Math.cos((position.lat * Math.PI) / 180)) /
    2 ** zoom;
  return (2 * position.accuracyM) / metersPerPixel;
}

function getPositionClassName({
  isAlerting,
  isPositionStale,
}: MapScene): string {
  if (isAlerting) {
    return 'position-marker is-alerting';
  }
  return isPositionStale ? 'position-marker is-stale' : 'position-marker';
}

/** Returns a function that moves the destination, the position and its accuracy circle. */
export function createJourneyMarkers(
  map: MapLibreMap,
): (scene: MapScene) => void {
  const updateDestinationMarker = createAnimatedMarker(map);
  const updatePositionMarker = createAnimatedMarker(map);
  let position: MapScene['position'];

  function scaleAccuracyCircle(): void {
    const diameterPx = getAccuracyDiameterPx(position, map.getZoom());
    map
      .getContainer()
      .style.setProperty('--accuracy-diameter', `${diameterPx}px`);
  }

  map.on('zoom', scaleAccuracyCircle);

  return scene => {
    position = scene.position;
    updateDestinationMarker(
      scene.destination,
      `destination-marker is-${scene.destinationIcon ?? 'flag'}`,
    );
    updatePositionMarker(position, getPositionClassName(scene));
    scaleAccuracyCircle();
  };
}
