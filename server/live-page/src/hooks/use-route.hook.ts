import polylineCodec from '@mapbox/polyline';
import {
  type PreparedRoute,
  prepareRoute,
} from '../../../src/domain/geometry/route.ts';
import { POLYLINE_PRECISION } from '../../../src/domain/location.ts';
import type { OpenShareState, SharedRoute } from '../api/api.types.ts';
import { fetchJson } from '../api/fetch-json.ts';
import { useResource } from './use-resource.hook.ts';

async function fetchRoute(url: string): Promise<PreparedRoute | null> {
  const { polyline } = await fetchJson<SharedRoute>(url);
  return prepareRoute(
    polylineCodec
      .decode(polyline, POLYLINE_PRECISION)
      .map(([lat, lng]) => ({ lat, lng })),
  );
}

/** `route` is null until it has loaded, and for a journey without one. */
export function useRoute(
  sharePath: string,
  journey: OpenShareState,
): { route: PreparedRoute | null; isLoading: boolean } {
  const url = `${sharePath}/routes/${journey.routeVersion}`;
  const { value, hasFailed } = useResource(url, fetchRoute, journey);
  return { route: value ?? null, isLoading: value === undefined && !hasFailed };
}
