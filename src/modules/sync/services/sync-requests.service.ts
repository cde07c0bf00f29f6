import type { JourneyStatus } from '../../../core/api/api.types';
import { MAX_BATCH_SIZE } from '../../../core/domain';
import { selectUser } from '../../auth/store/session.selector';
import type { JourneyContext } from '../../journey/services/journey-context.interface';
import {
  selectIsCurrentJourney,
  selectIsOpenOnServer,
} from '../../journey/store/journey.selector';
import {
  commandConfirmed,
  commandRejected,
  journeyOpened,
  pointsAcknowledged,
  statusReceived,
} from '../../journey/store/journey.slice';
import { selectPosition } from '../../journey/store/progress.selector';
import type { QueuedCommand } from '../../journey/store/queued-command.model';
import { routeReceived } from '../../journey/store/route.slice';
import type { SyncRequest } from './sync-queue.service';

/** Settles like `sendRequest`, but resolves with null if `journeyId` is no longer the current journey. */
async function requestStatus<Reply extends JourneyStatus>(
  { store, serverClock }: JourneyContext,
  journeyId: string,
  sendRequest: () => Promise<Reply>,
): Promise<Reply | null> {
  const reply = serverClock.measureOffset(sendRequest);
  await Promise.allSettled([reply]);
  return selectIsCurrentJourney(store.getState(), journeyId) ? reply : null;
}

export function createCommandRequest(
  context: JourneyContext,
  journeyId: string,
  command: QueuedCommand,
): SyncRequest {
  const { store, journeyRepository } = context;
  return {
    async send() {
      const state = store.getState();
      const deviceState = {
        point:
          command.answerPoint === undefined
            ? selectPosition(state)
            : command.answerPoint,
        batteryLevel: state.tracking.batteryLevel,
      };
      const status = await requestStatus(context, journeyId, () =>
        journeyRepository.sendCommand(journeyId, command, deviceState),
      );
      if (status) {
        store.dispatch(commandConfirmed({ command, status }));
      }
    },
    discard() {
      store.dispatch(commandRejected(command));
    },
  };
}

/** `onDrained` is called when the batch was the last of the queue. */
export function createUploadRequest(
  context: JourneyContext,
  journeyId: string,
  onDrained: () => void,
): SyncRequest {
  const { store, journeyRepository, pointQueue } = context;
  const points = pointQueue.getOldestPoints(MAX_BATCH_SIZE);
  const isLastBatch = points.length === pointQueue.getPointCount();

  async function removeBatch(): Promise<void> {
    if (isLastBatch) {
      onDrained();
    }
    await pointQueue.removeOldestPoints(points.length);
  }

  return {
    async send(signal) {
      const batch = {
        points,
        batteryLevel: store.getState().tracking.batteryLevel,
      };
      const status = await requestStatus(context, journeyId, () =>
        journeyRepository.uploadPoints(journeyId, batch, signal),
      );
      if (!status) {
        return;
      }
      store.dispatch(statusReceived(status));
      if (points.length > 0) {
        store.dispatch(pointsAcknowledged(status.serverTime));
      }
      await removeBatch();
    },
    discard: removeBatch,
  };
}

export function createRouteRequest(
  context: JourneyContext,
  journeyId: string,
): SyncRequest {
  const { store, journeyRepository } = context;
  return {
    async send(signal) {
      const journey = await requestStatus(context, journeyId, () =>
        journeyRepository.getJourney(journeyId, signal),
      );
      if (journey) {
        store.dispatch(statusReceived(journey));
        store.dispatch(routeReceived(journey));
      }
    },
  };
}

/** Finds an open journey that the phone does not know: after a reinstall, or a start whose reply was lost. */
export function createDiscoveryRequest(
  { store, serverClock, journeyRepository }: JourneyContext,
  onAnswered: () => void,
): SyncRequest {
  return {
    async send(signal) {
      const userId = selectUser(store.getState())?.id;
      const journey = await serverClock.measureOffset(() =>
        journeyRepository.findOpenJourney(signal),
      );
      const state = store.getState();
      if (selectUser(state)?.id !== userId) {
        return;
      }
      if (journey && !selectIsOpenOnServer(state)) {
        store.dispatch(journeyOpened(journey));
      }
      onAnswered();
    },
  };
}
