import { useState } from 'preact/hooks';
import type { LatLng } from '../../../src/domain/location.ts';
import type { MapConfig, OpenShareState } from '../api/api.types.ts';
import { fetchJson } from '../api/fetch-json.ts';
import type * as LiveMapModule from '../components/live-map.component.tsx';
import { useResource } from './use-resource.hook.ts';

export type MapState =
  | { status: 'loading' | 'outsideRegion' | 'unavailable' }
  | {
      status: 'ready';
      LiveMap: typeof LiveMapModule.LiveMap;
      styleUrls: MapConfig['styleUrls'];
      onUnsupported(): void;
    };

function importLiveMap(): Promise<typeof LiveMapModule> {
  return import('../components/live-map.component.tsx');
}

function isInRegion({ lat, lng }: LatLng, { bounds }: MapConfig): boolean {
  return (
    bounds !== null &&
    lat >= bounds.south &&
    lat <= bounds.north &&
    lng >= bounds.west &&
    lng <= bounds.east
  );
}

/** Downloads the map's code only once `journey` is on screen and inside the map data. */
export function useMap(journey: OpenShareState | null): MapState {
  const [isUnsupported, setIsUnsupported] = useState(false);
  const config = useResource(
    journey && '/map/config',
    fetchJson<MapConfig>,
    journey,
  );
  const isCovered =
    journey &&
    config.value &&
    isInRegion(journey.position ?? journey.destination, config.value);
  const module = useResource(
    isCovered ? 'live-map' : null,
    importLiveMap,
    journey,
  );

  if (isUnsupported || config.hasFailed || module.hasFailed) {
    return { status: 'unavailable' };
  }
  if (config.value && module.value) {
    return {
      status: 'ready',
      LiveMap: module.value.LiveMap,
      styleUrls: config.value.styleUrls,
      onUnsupported: () => setIsUnsupported(true),
    };
  }
  return { status: isCovered === false ? 'outsideRegion' : 'loading' };
}
