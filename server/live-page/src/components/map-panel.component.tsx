import type { VNode } from 'preact';
import type { OpenShareState } from '../api/api.types.ts';
import type { MapState } from '../hooks/use-map.hook.ts';
import { getMapLinks } from '../status/map-links.ts';
import { Icon } from './icon.component.tsx';

const PLACEHOLDER_TEXTS = {
  loading: 'Loading the map…',
  outsideRegion: 'No map of this area',
  unavailable: "Can't show the map",
};

interface MapPanelProps {
  sharePath: string;
  journey: OpenShareState | null;
  map: MapState;
  hasPollFailed: boolean;
}

export function MapPanel({
  sharePath,
  journey,
  map,
  hasPollFailed,
}: MapPanelProps): VNode {
  return (
    <aside class="map-panel" aria-label="Location">
      {journey && map.status === 'ready' && (
        <map.LiveMap
          sharePath={sharePath}
          journey={journey}
          styleUrls={map.styleUrls}
          hasPollFailed={hasPollFailed}
          onFailure={map.onFailure}
        />
      )}
      {journey && map.status !== 'ready' && (
        <div
          class="map-viewport map-placeholder"
          aria-busy={map.status === 'loading'}
        >
          <span class="icon-circle tone-neutral">
            <Icon name="map" />
          </span>
          <p>{PLACEHOLDER_TEXTS[map.status]}</p>
          {journey.position && (
            <a
              class="map-button"
              href={
                getMapLinks(journey.position, navigator.userAgent).locationUrl
              }
              target="_blank"
              rel="noreferrer"
            >
              <Icon name="location" />
              Open in Maps
            </a>
          )}
        </div>
      )}
    </aside>
  );
}
