import type { Feature, FeatureCollection } from 'geojson';
import type { GeoJSONSource, Map as MapLibreMap } from 'maplibre-gl';
import type { LatLng } from '../../../src/domain/location.ts';
import type { MapScene } from './map-scene.ts';

const SOURCE_ID = 'journey';
const COLORS = { route: '#1B9BD7', travelled: '#94A3B8' };
// Street names are drawn over the route. The wide layer keeps it continuous behind them.
const LINE_LAYERS = [
  { id: 'journey-route-halo', widthPx: 17, opacity: 0.18 },
  { id: 'journey-route', widthPx: 5, opacity: 1 },
];

/** Keeps longitudes within 180° of the first, so a line can cross the antimeridian. */
export function convertToPositions(coordinates: LatLng[]): [number, number][] {
  const referenceLng = coordinates[0]?.lng ?? 0;
  return coordinates.map(({ lat, lng }) => [
    lng + 360 * Math.round((referenceLng - lng) / 360),
    lat,
  ]);
}

function createLine(coordinates: LatLng[], color: string): Feature {
  return {
    type: 'Feature',
    properties: { color },
    geometry: {
      type: 'LineString',
      coordinates: convertToPositions(coordinates),
    },
  };
}

function createFeatures({
  remainingRoute = [],
  travelledRoute = [],
}: MapScene): FeatureCollection {
  return {
    type: 'FeatureCollection',
    features: [
      createLine(travelledRoute, COLORS.travelled),
      createLine(remainingRoute, COLORS.route),
    ],
  };
}

/** Adds the route to a style that has just loaded. */
export function addJourneyLayers(map: MapLibreMap, scene: MapScene): void {
  map.addSource(SOURCE_ID, { type: 'geojson', data: createFeatures(scene) });
  const firstLabelLayerId = map
    .getStyle()
    .layers.find(({ type }) => type === 'symbol')?.id;
  for (const { id, widthPx, opacity } of LINE_LAYERS) {
    map.addLayer(
      {
        id,
        type: 'line',
        source: SOURCE_ID,
        layout: { 'line-cap': 'round', 'line-join': 'round' },
        paint: {
          'line-color': ['get', 'color'],
          'line-width': widthPx,
          'line-opacity': opacity,
        },
      },
      firstLabelLayerId,
    );
  }
}

export function updateJourneyLayers(map: MapLibreMap, scene: MapScene): void {
  void map.getSource<GeoJSONSource>(SOURCE_ID)?.setData(createFeatures(scene));
}
