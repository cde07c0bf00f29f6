import { type Map as MapLibreMap, Marker } from 'maplibre-gl';
import type { LatLng } from '../../../src/domain/location.ts';

const ANIMATION_DURATION_MS = 900;

type UpdateMarker = (location: LatLng | undefined, className: string) => void;

export function createAnimatedMarker(map: MapLibreMap): UpdateMarker {
  const element = document.createElement('div');
  const icon = element.appendChild(document.createElement('div'));
  const marker = new Marker({ element, subpixelPositioning: true });
  element.ariaHidden = 'true';
  let previousLocation: LatLng | undefined;

  function animateFrom(start: LatLng, end: LatLng): void {
    const { x, y } = map.project(start).sub(map.project(end));
    if (
      (x !== 0 || y !== 0) &&
      !matchMedia('(prefers-reduced-motion)').matches
    ) {
      icon.animate(
        { translate: [`${x}px ${y}px`, '0 0'] },
        {
          duration: ANIMATION_DURATION_MS,
          easing: 'ease-in-out',
          composite: 'add',
        },
      );
    }
  }

  return (location, className) => {
    icon.className = className;
    if (!location) {
      marker.remove();
    } else if (previousLocation) {
      marker.setLngLat(location);
      animateFrom(previousLocation, location);
    } else {
      marker.setLngLat(location).addTo(map);
    }
    previousLocation = location;
  };
}
