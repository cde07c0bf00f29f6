import type { Feature, FeatureCollection, Position } from 'geojson';
import type { GeoJSONSource, Map as MapLibreMap } from 'maplibre-gl';
import { movePosition } from '../../../src/domain/geometry/sphere.ts';
import type { LatLng } from '../../../src/domain/location.ts';
import type { MapScene } from './map-scene.ts';

const SOURCE_ID = 'journey';
const CIRCLE_VERTEX_COUNT = 48;
const COLORS = { route: '#1B9BD7', travelled: '#94A3B8', alert: '#DC2626' };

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

function createCircleRing(center: LatLng, radiusM: number): Position[] {
  return convertToPositions(
    Array.from({ length: CIRCLE_VERTEX_COUNT + 1 }, (_, index) =>
      movePosition(center, (360 * index) / CIRCLE_VERTEX_COUNT, radiusM),
    ),
  );
}

function createFeatures({
  position,
  isAlerting,
  remainingRoute = [],
  travelledRoute = [],
}: MapScene): FeatureCollection {
  const features = [
    createLine(travelledRoute, COLORS.travelled),
    createLine(remainingRoute, COLORS.route),
  ];
  if (position?.accuracyM) {
    features.push({
      type: 'Feature',
      properties: { color: isAlerting ? COLORS.alert : COLORS.route },
      geometry: {
        type: 'Polygon',
        coordinates: [createCircleRing(position, position.accuracyM)],
      },
    });
  }
  return { type: 'FeatureCollection', features };
}

/** Adds the route and the accuracy circle to a style that has just loaded. */
export function addJourneyLayers(map: MapLibreMap, scene: MapScene): void {
  map.addSource(SOURCE_ID, { type: 'geojson', data: createFeatures(scene) });
  const firstLabelLayerId = map
    .getStyle()
    .layers.find(({ type }) => type === 'symbol')?.id;
  map.addLayer({
    id: 'journey-accuracy',
    type: 'fill',
    source: SOURCE_ID,
    filter: ['==', ['geometry-type'], 'Polygon'],
    paint: { 'fill-color': ['get', 'color'], 'fill-opacity': 0.16 },
  });
  map.addLayer(
    {
      id: 'journey-route',
      type: 'line',
      source: SOURCE_ID,
      filter: ['==', ['geometry-type'], 'LineString'],
      layout: { 'line-cap': 'round', 'line-join': 'round' },
      paint: { 'line-color': ['get', 'color'], 'line-width': 5 },
    },
    firstLabelLayerId,
  );
}

export function updateJourneyLayers(map: MapLibreMap, scene: MapScene): void {
  void map.getSource<GeoJSONSource>(SOURCE_ID)?.setData(createFeatures(scene));
}
