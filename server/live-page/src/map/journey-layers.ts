import type { Feature, FeatureCollection } from 'geojson';
import type { GeoJSONSource, Map as MapLibreMap } from 'maplibre-gl';
import type { LatLng } from '../../../src/domain/location.ts';
import type { MapScene } from './map-scene.ts';

const SOURCE_ID = 'journey';
const ROUTE_LAYER_ID = 'journey-route';
const MARKER_PX = 34;
const COLORS = { route: '#1B9BD7', travelled: '#94A3B8' };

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

function createPoint({ lat, lng }: LatLng): Feature {
  return {
    type: 'Feature',
    properties: {},
    geometry: { type: 'Point', coordinates: [lng, lat] },
  };
}

function createFeatures({
  position,
  isAlerting,
  destination,
  remainingRoute = [],
  travelledRoute = [],
}: MapScene): FeatureCollection {
  const features = [
    createLine(travelledRoute, COLORS.travelled),
    createLine(remainingRoute, COLORS.route),
  ];
  if (destination) {
    features.push(createPoint(destination));
  }
  if (position && !isAlerting) {
    features.push(createPoint(position));
  }
  return { type: 'FeatureCollection', features };
}

/** A transparent symbol hides the labels that a marker would cover in part. */
function addLabelCollisionLayer(map: MapLibreMap): void {
  const id = 'journey-markers';
  map.addImage(id, new ImageData(MARKER_PX, MARKER_PX));
  map.addLayer({
    id,
    type: 'symbol',
    source: SOURCE_ID,
    filter: ['==', ['geometry-type'], 'Point'],
    layout: { 'icon-image': id, 'icon-allow-overlap': true },
  });
}

/** The route covers the labels, except in an alert, when the viewer needs the name of the street. */
function orderRouteLayer(map: MapLibreMap, { isAlerting }: MapScene): void {
  const firstLabelLayerId = map
    .getLayersOrder()
    .find(id => map.getLayer(id)?.type === 'symbol');
  map.moveLayer(ROUTE_LAYER_ID, isAlerting ? firstLabelLayerId : undefined);
}

/** Adds the route to a style that has just loaded. */
export function addJourneyLayers(map: MapLibreMap, scene: MapScene): void {
  map.addSource(SOURCE_ID, { type: 'geojson', data: createFeatures(scene) });
  map.addLayer({
    id: ROUTE_LAYER_ID,
    type: 'line',
    source: SOURCE_ID,
    filter: ['==', ['geometry-type'], 'LineString'],
    layout: { 'line-cap': 'round', 'line-join': 'round' },
    paint: { 'line-color': ['get', 'color'], 'line-width': 6 },
  });
  addLabelCollisionLayer(map);
  orderRouteLayer(map, scene);
}

export function updateJourneyLayers(map: MapLibreMap, scene: MapScene): void {
  const source = map.getSource<GeoJSONSource>(SOURCE_ID);
  if (source) {
    void source.setData(createFeatures(scene));
    orderRouteLayer(map, scene);
  }
}
