import type { VNode } from 'preact';
import { useBrowserTab } from '../hooks/use-browser-tab.hook.ts';
import { useMap } from '../hooks/use-map.hook.ts';
import { ClockOffsetContext } from '../hooks/use-server-time.hook.ts';
import { useShareState } from '../hooks/use-share-state.hook.ts';
import logoUrl from '../images/logo.svg';
import { listNotices } from '../status/notices.ts';
import {
  describeStatus,
  describeTab,
  getOpenJourney,
} from '../status/status.ts';
import { JourneyDetails } from './journey-details.component.tsx';
import { MapPanel } from './map-panel.component.tsx';
import { RetryButton } from './retry-button.component.tsx';
import { StatusIllustration } from './status-illustration.component.tsx';
import { StatusSummary } from './status-summary.component.tsx';

/** `sharePath` is `/t/TOKEN`. */
export function LivePage({ sharePath }: { sharePath: string }): VNode {
  const poll = useShareState(sharePath);
  const status = describeStatus(poll);
  const journey = getOpenJourney(poll);
  const map = useMap(journey);
  const hasMapPanel = journey !== null || status.kind === 'loading';
  const isMapMissing =
    map.status === 'outsideRegion' || map.status === 'unavailable';
  useBrowserTab(describeTab(status, poll.hasPollFailed));

  return (
    <ClockOffsetContext.Provider value={poll.clockOffsetMs}>
      <div
        class={`page ${hasMapPanel ? 'has-map-panel' : 'is-centered'}`}
        data-status={status.kind}
        data-map-missing={isMapMissing}
      >
        <header class="brand">
          <img src={logoUrl} alt="Waylight" />
          {status.kind !== 'ended' && <span aria-hidden="true">Waylight</span>}
        </header>
        <main class="sheet">
          <StatusIllustration status={status} />
          <StatusSummary
            status={status}
            notices={journey ? listNotices(journey, poll.hasPollFailed) : []}
          />
          {journey && (
            <JourneyDetails
              journey={journey}
              isMapMissing={isMapMissing}
              hasPollFailed={poll.hasPollFailed}
            />
          )}
          {status.kind === 'loading' && (
            <div class="skeleton">
              <div />
              <div />
              <div />
              <div />
              <div />
            </div>
          )}
          {status.kind === 'unreachable' && (
            <RetryButton onRetry={poll.refreshState} />
          )}
        </main>
        {hasMapPanel && (
          <MapPanel
            sharePath={sharePath}
            journey={journey}
            map={map}
            hasPollFailed={poll.hasPollFailed}
          />
        )}
      </div>
    </ClockOffsetContext.Provider>
  );
}
