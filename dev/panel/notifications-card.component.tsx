import {
  type PropsWithChildren,
  type ReactElement,
  useSyncExternalStore,
} from 'react';
import type { NotificationContent } from '../../src/core/interfaces/check-in-notifier.interface';
import type { Simulator } from '../simulator/simulator';
import { useSimulatorState } from '../simulator/simulator.store';
import { PanelCard } from './controls.component';

function Notification({
  content,
  children,
}: PropsWithChildren<{ content: NotificationContent }>): ReactElement {
  return (
    <article className="bubble">
      <strong>{content.title}</strong>
      <p>{content.body}</p>
      {children && <div className="control-row">{children}</div>}
    </article>
  );
}

export function NotificationsCard({
  simulator: { store, clock, notificationActions },
}: {
  simulator: Simulator;
}): ReactElement {
  const {
    ring,
    sharingNotice,
    journeyUpdate,
    noSignalWarning,
    openedApp,
    isTracking,
  } = useSimulatorState(store);
  const dueWarning = useSyncExternalStore(clock.onTick, () =>
    noSignalWarning && noSignalWarning.dueAtMs <= clock.getTimeMs()
      ? noSignalWarning
      : null,
  );

  function answerRing(
    sequenceNumber: number,
    outcome: 'ok' | 'help',
  ): Promise<void> {
    return notificationActions.emitEvent({
      type: 'checkInAnswer',
      outcome,
      sequenceNumber,
    });
  }

  return (
    <PanelCard
      title="Outside the app"
      hint={`The phone's notifications and share sheet. Tracking is ${isTracking ? 'on' : 'off'}.`}
    >
      {ring && (
        <Notification content={ring}>
          <button onClick={() => answerRing(ring.sequenceNumber, 'ok')}>
            Answer OK
          </button>
          <button onClick={() => answerRing(ring.sequenceNumber, 'help')}>
            Answer help
          </button>
        </Notification>
      )}
      {sharingNotice && (
        <Notification content={sharingNotice}>
          <button
            onClick={() =>
              notificationActions.emitEvent({ type: 'manualAlert' })
            }
          >
            Tap its alert action
          </button>
        </Notification>
      )}
      {dueWarning && <Notification content={dueWarning} />}
      {journeyUpdate && <Notification content={journeyUpdate} />}
      {openedApp && <Notification content={openedApp} />}
      {(journeyUpdate || openedApp) && (
        <button
          onClick={() => store.update({ journeyUpdate: null, openedApp: null })}
        >
          Clear
        </button>
      )}
    </PanelCard>
  );
}
