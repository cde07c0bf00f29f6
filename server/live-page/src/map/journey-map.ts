import {
  LngLatBounds,
  Map as MapLibreMap,
  NavigationControl,
  type PaddingOptions,
  setWorkerUrl,
} from 'maplibre-gl';
import 'maplibre-gl/dist/maplibre-gl.css';
import workerUrl from 'maplibre-gl/dist/maplibre-gl-worker.mjs?worker&url';
import type { LatLng } from '../../../src/domain/location.ts';
import {
  addJourneyLayers,
  convertToPositions,
  updateJourneyLayers,
} from './journey-layers.ts';
import { createJourneyMarkers } from './journey-markers.ts';
import type { MapScene } from './map-scene.ts';
import './journey-map.css';

const STREET_ZOOM = 15.5;
const MAX_ZOOM = 19;
const MIN_EDGE_PADDING_PX = 28;
const EDGE_PADDING_FRACTION = 0.16;
const CAMERA_DURATION_MS = 700;

setWorkerUrl(workerUrl);

interface JourneyMapOptions {
  isInteractive: boolean;
  hasZoomButtons?: boolean;
  onPanStart?(): void;
  onPanEnd?(center: LatLng): void;
  onStyleError?(): void;
}

export interface JourneyMap {
  showScene(scene: MapScene): void;
  remove(): void;
}

function getPadding(
  { clientWidth, clientHeight }: HTMLElement,
  { top = 0, bottom = 0, left = 0 }: MapScene['insets'] = {},
): PaddingOptions {
  const shorterSidePx = Math.min(
    clientWidth - left,
    clientHeight - top - bottom,
  );
  const edgePx = Math.max(
    MIN_EDGE_PADDING_PX,
    EDGE_PADDING_FRACTION * shorterSidePx,
  );
  return {
    top: top + edgePx,
    bottom: bottom + edgePx,
    left: left + edgePx,
    right: edgePx,
  };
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
    padding: getPadding(map.getContainer(), insets),
  });
}

function getCameraKey({ visibleCoordinates, insets }: MapScene): string {
  return JSON.stringify([visibleCoordinates, insets]);
}

function createBaseMap(
  container: HTMLElement,
  styleUrl: string,
  options: JourneyMapOptions,
): MapLibreMap {
  const map = new MapLibreMap({
    container,
    style: styleUrl,
    interactive: options.isInteractive,
    attributionControl: { compact: false },
    maxZoom: MAX_ZOOM,
    dragRotate: false,
    touchPitch: false,
  });
  map.touchZoomRotate.disableRotation();
  map.keyboard.disableRotation();
  if (options.hasZoomButtons) {
    map.addControl(new NavigationControl({ showCompass: false }));
  }

  container.ariaBusy = 'true';
  map.on('dataloading', () => (container.ariaBusy = 'true'));
  map.on('idle', () => (container.ariaBusy = 'false'));
  map.on('error', ({ error }) => {
    console.error(error);
    if (!map.getStyle()) {
      options.onStyleError?.();
    }
  });
  // Only a move that the viewer made has an originalEvent.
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
  return map;
}

/** Throws when the browser has no WebGL2. `container` is `aria-busy` while the map draws. */
export function createJourneyMap(
  container: HTMLElement,
  initialScene: MapScene,
  options: JourneyMapOptions,
): JourneyMap {
  let scene = initialScene;
  const map = createBaseMap(container, scene.styleUrl, options);
  const updateMarkers = createJourneyMarkers(map);

  function drawScene(): void {
    container.style.setProperty(
      '--map-bottom-inset',
      `${scene.insets?.bottom ?? 0}px`,
    );
    updateJourneyLayers(map, scene);
    updateMarkers(scene);
  }

  map.on('style.load', () => addJourneyLayers(map, scene));
  map.on('resize', () => fitCamera(map, scene, 0));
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
