import type { VNode } from 'preact';
import { useEffect, useRef, useState } from 'preact/hooks';
import type { MapConfig, OpenShareState } from '../api/api.types.ts';
import { useColorScheme } from '../hooks/use-color-scheme.hook.ts';
import { useMapInsets } from '../hooks/use-map-insets.hook.ts';
import type { MapFailure } from '../hooks/use-map.hook.ts';
import { useRoute } from '../hooks/use-route.hook.ts';
import { createJourneyMap, type JourneyMap } from '../map/journey-map.ts';
import { buildJourneyScene } from '../map/journey-scene.ts';
import { isPositionStale } from '../status/notices.ts';
import { Icon } from './icon.component.tsx';

interface LiveMapProps {
  sharePath: string;
  journey: OpenShareState;
  styleUrls: MapConfig['styleUrls'];
  hasPollFailed: boolean;
  onFailure(failure: MapFailure): void;
}

export function LiveMap({
  sharePath,
  journey,
  styleUrls,
  hasPollFailed,
  onFailure,
}: LiveMapProps): VNode {
  const containerRef = useRef<HTMLDivElement>(null);
  const viewportRef = useRef<HTMLDivElement>(null);
  const mapRef = useRef<JourneyMap>(null);
  const [isFollowing, setIsFollowing] = useState(true);
  const styleUrl = styleUrls[useColorScheme()];
  const insets = useMapInsets(viewportRef);
  const { route, isLoading: isRouteLoading } = useRoute(sharePath, journey);

  // A change of state resets a camera that the viewer has panned.
  useEffect(() => setIsFollowing(true), [journey.state]);

  useEffect(() => {
    if (!insets) {
      return;
    }
    const journeyScene = buildJourneyScene(journey, route);
    const scene = {
      ...journeyScene,
      visibleCoordinates: isFollowing ? journeyScene.visibleCoordinates : null,
      isPositionStale: hasPollFailed || isPositionStale(journey),
      styleUrl,
      insets,
    };
    try {
      mapRef.current ??= createJourneyMap(containerRef.current!, scene, {
        isInteractive: true,
        hasZoomButtons: true,
        onPanStart: () => setIsFollowing(false),
        onStyleError: () => onFailure('styleRequestFailed'),
      });
    } catch {
      onFailure('noWebGl');
    }
    mapRef.current?.showScene(scene);
  });

  useEffect(() => () => mapRef.current?.remove(), []);

  return (
    <>
      <div ref={containerRef} class="map-canvas" aria-busy="true" />
      <div ref={viewportRef} class="map-viewport" aria-busy={isRouteLoading}>
        {!isFollowing && (
          <button
            type="button"
            class="map-button recenter-button"
            onClick={() => setIsFollowing(true)}
          >
            <Icon name="locate" />
            Recentre
          </button>
        )}
      </div>
    </>
  );
}
