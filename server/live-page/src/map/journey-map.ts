import { LngLatBounds, Map as MapLibreMap, setWorkerUrl } from 'maplibre-gl';
import 'maplibre-gl/dist/maplibre-gl.css';
import workerUrl from 'maplibre-gl/dist/maplibre-gl-worker.mjs?worker&url';
import type { LatLng } from '../../../src/domain/location.ts';
import { createGlidingMarker } from './gliding-marker.ts';
import {
  addJourneyLayers,
  convertToPositions,
  updateJourneyLayers,
} from './journey-layers.ts';
import type { MapScene } from './map-scene.ts';
import './journey-map.css';

const STREET_ZOOM = 15.5;
const EDGE_PADDING_PX = 32;
const CAMERA_DURATION_MS = 700;

setWorkerUrl(workerUrl);

export interface JourneyMapOptions {
  isInteractive: boolean;
  onPanStart?(): void;
  onPanEnd?(center: LatLng): void;
}

export interface JourneyMap {
  showScene(scene: MapScene): void;
  remove(): void;
}

function fitCamera(
  map: MapLibreMap,
  { visibleCoordinates, insets }: MapScene,
  durationMs: number,
): void {
  if (!visibleCoordinates?.length) {
    return;
  }
  const bounds = new LngLatBounds();
  convertToPositions(visibleCoordinates).forEach(position =>
    bounds.extend(position),
  );
  map.fitBounds(bounds, {
    maxZoom: STREET_ZOOM,
    linear: true,
    duration: durationMs,
    padding: {
      top: EDGE_PADDING_PX + (insets?.top ?? 0),
      bottom: EDGE_PADDING_PX + (insets?.bottom ?? 0),
      left: EDGE_PADDING_PX + (insets?.left ?? 0),
      right: EDGE_PADDING_PX,
    },
  });
}

function getCameraKey({ visibleCoordinates, insets }: MapScene): string {
  return JSON.stringify([visibleCoordinates, insets]);
}

/** Throws when the browser has no WebGL2. `container` is `aria-busy` while the map draws. */
export function createJourneyMap(
  container: HTMLElement,
  initialScene: MapScene,
  options: JourneyMapOptions,
): JourneyMap {
  let scene = initialScene;
  const map = new MapLibreMap({
    container,
    style: scene.styleUrl,
    interactive: options.isInteractive,
    attributionControl: { compact: false },
    dragRotate: false,
    touchPitch: false,
  });
  map.touchZoomRotate.disableRotation();
  const updateDestinationMarker = createGlidingMarker(map);
  const updatePositionMarker = createGlidingMarker(map);

  function drawScene(): void {
    container.style.setProperty(
      '--map-bottom-inset',
      `${scene.insets?.bottom ?? 0}px`,
    );
    updateJourneyLayers(map, scene);
    updateDestinationMarker(
      scene.destination,
      `destination-marker is-${scene.destinationIcon ?? 'flag'}`,
    );
    updatePositionMarker(
      scene.position,
      scene.isAlerting ? 'position-marker is-alerting' : 'position-marker',
    );
  }

  container.ariaBusy = 'true';
  map.on('dataloading', () => (container.ariaBusy = 'true'));
  map.on('idle', () => (container.ariaBusy = 'false'));
  map.on('style.load', () => addJourneyLayers(map, scene));
  map.on('resize', () => fitCamera(map, scene, 0));
  map.on(
    'movestart',
    ({ originalEvent }) => originalEvent && options.onPanStart?.(),
  );
  map.on('moveend', ({ originalEvent }) => {
    if (originalEvent) {
      const { lat, lng } = map.getCenter().wrap();
      options.onPanEnd?.({ lat, lng });
    }
  });
  fitCamera(map, scene, 0);
  drawScene();

  return {
    showScene(nextScene) {
      const previousScene = scene;
      scene = nextScene;
      if (scene.styleUrl !== previousScene.styleUrl) {
        map.setStyle(scene.styleUrl, { diff: false });
      }
      drawScene();
      if (getCameraKey(scene) !== getCameraKey(previousScene)) {
        fitCamera(map, scene, CAMERA_DURATION_MS);
      }
    },
    remove: () => map.remove(),
  };
}
