import { hasElapsed } from '../../../core/utils/clock.util';
import type { JourneyContext } from '../../journey/services/journey-context.interface';
import type { JourneyRecord } from '../../journey/store/journey-record.model';
import {
  selectIsOpenOnServer,
  selectJourneyRecord,
} from '../../journey/store/journey.selector';
import { selectIsRouteOutdated } from '../../journey/store/progress.selector';
import { isEndingCommand } from '../../journey/store/queued-command.model';
import type { SyncRequest } from './sync-queue.service';
import {
  createCommandRequest,
  createDiscoveryRequest,
  createRouteRequest,
  createUploadRequest,
} from './sync-requests.service';

const MIN_UPLOAD_INTERVAL_MS = 5000;
const MAX_UPLOAD_INTERVAL_MS = 15_000;

/** Decides which request the sync queue sends next. */
interface RequestScheduler {
  getNextRequest(): SyncRequest | null;
  /** Makes the next upload due at once; its reply carries the journey's status. */
  requestUpload(): void;
  /** Asks for the user's open journey as soon as the phone has none. */
  requestDiscovery(): void;
}

export function createRequestScheduler(
  context: JourneyContext,
): RequestScheduler {
  const { store, pointQueue, adapters } = context;
  // A request in flight completes only the object that it captured, so it
  // cannot cancel a later requestUpload or requestDiscovery.
  let upload: { sentAtMs: number | null } = { sentAtMs: null };
  let discovery = { isDue: false };

  function isUploadDue({ confirmed }: JourneyRecord): boolean {
    if (confirmed.safety.state === 'cancelled') {
      return false;
    }
    const isChangeExpected =
      pointQueue.getPointCount() > 0 ||
      confirmed.recipients.some(
        ({ lastMessageStatus }) => lastMessageStatus === 'queued',
      );
    const intervalMs = isChangeExpected
      ? MIN_UPLOAD_INTERVAL_MS
      : MAX_UPLOAD_INTERVAL_MS;
    return (
      upload.sentAtMs === null ||
      hasElapsed(adapters.clock, upload.sentAtMs, intervalMs)
    );
  }

  function getUploadRequest(journeyId: string): SyncRequest {
    const capturedUpload = upload;
    const sentAtMs = adapters.clock.getTimeMs();
    return createUploadRequest(
      context,
      journeyId,
      () => (capturedUpload.sentAtMs = sentAtMs),
    );
  }

  function getJourneyRequest(record: JourneyRecord): SyncRequest | null {
    const { details, commands } = record;
    const [command] = commands;
    if (command) {
      // The server accepts no point after the end, so arrival and cancellation go last.
      const isBehindPoints =
        commands.every(isEndingCommand) && pointQueue.getPointCount() > 0;
      return isBehindPoints
        ? getUploadRequest(details.id)
        : createCommandRequest(context, details.id, command);
    }
    if (isUploadDue(record)) {
      return getUploadRequest(details.id);
    }
    const state = store.getState();
    return selectIsOpenOnServer(state) && selectIsRouteOutdated(state)
      ? createRouteRequest(context, details.id)
      : null;
  }

  function getDiscoveryRequest(): SyncRequest | null {
    const capturedDiscovery = discovery;
    return discovery.isDue && !selectIsOpenOnServer(store.getState())
      ? createDiscoveryRequest(context, () => (capturedDiscovery.isDue = false))
      : null;
  }

  return {
    getNextRequest() {
      const record = selectJourneyRecord(store.getState());
      return (record && getJourneyRequest(record)) ?? getDiscoveryRequest();
    },
    requestUpload() {
      upload = { sentAtMs: null };
    },
    requestDiscovery() {
      discovery = { isDue: true };
    },
  };
}
