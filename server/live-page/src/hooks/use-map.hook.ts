import { useEffect, useState } from 'preact/hooks';
import type { LatLng } from '../../../src/domain/location.ts';
import type { MapConfig, OpenShareState } from '../api/api.types.ts';
import { fetchJson } from '../api/fetch-json.ts';
import type * as LiveMapModule from '../components/live-map.component.tsx';
import { useResource } from './use-resource.hook.ts';

export type MapFailure = 'noWebGl' | 'styleRequestFailed';

export type MapState =
  | { status: 'loading' | 'outsideRegion' | 'unavailable' }
  | {
      status: 'ready';
      LiveMap: typeof LiveMapModule.LiveMap;
      styleUrls: MapConfig['styleUrls'];
      onFailure(failure: MapFailure): void;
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
  const [failure, setFailure] = useState<MapFailure | null>(null);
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

  // Each successful poll retries the style.
  useEffect(
    () => setFailure(current => (current === 'noWebGl' ? current : null)),
    [journey],
  );

  if (failure || config.hasFailed || module.hasFailed) {
    return { status: 'unavailable' };
  }
  if (config.value && module.value) {
    return {
      status: 'ready',
      LiveMap: module.value.LiveMap,
      styleUrls: config.value.styleUrls,
      onFailure: setFailure,
    };
  }
  return { status: isCovered === false ? 'outsideRegion' : 'loading' };
}
