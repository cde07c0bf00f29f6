import {
  getDetectedCommand,
  HOUR_MS,
  MAX_POINT_AHEAD_MS,
  POSITION_RETENTION_MS,
} from '../../../core/domain';
import { selectRingingCheckIn } from '../../check-in/store/check-in.selector';
import { testRingStopped } from '../../check-in/store/test-ring.slice';
import type { JourneyRecord } from '../store/journey-record.model';
import {
  selectJourneyRecord,
  selectSafety,
  selectUnsentCommands,
} from '../store/journey.selector';
import { commandDelayed, journeyErased } from '../store/journey.slice';
import { selectDetection, selectPlan } from '../store/progress.selector';
import { clockMovedBack } from '../store/tracking.slice';
import { queueCommand } from './command-queue.service';
import type { JourneyContext } from './journey-context.interface';

const COMMAND_DELAY_MS = 5000;
/** How long a confirmed arrival stays on screen when the traveller never dismisses it. */
const ARRIVAL_DISPLAY_MS = HOUR_MS;

/** After a clock change, a sample dated in the future would block every newer point. */
function discardFutureSample({ store }: JourneyContext, nowMs: number): void {
  const { lastSampledPoint } = store.getState().tracking;
  if (
    lastSampledPoint &&
    Date.parse(lastSampledPoint.recordedAt) > nowMs + MAX_POINT_AHEAD_MS
  ) {
    store.dispatch(clockMovedBack());
  }
}

function queueDetectedCommand(context: JourneyContext, nowMs: number): void {
  const state = context.store.getState();
  const record = selectJourneyRecord(state);
  const safety = selectSafety(state);
  const plan = selectPlan(state);
  if (!record || record.isTrackedElsewhere || !safety || !plan) {
    return;
  }
  const lastSequenceNumber = Math.max(
    safety.lastSequenceNumber,
    record.closedSequenceNumber,
  );
  const command = getDetectedCommand(
    { ...safety, lastSequenceNumber },
    selectDetection(state),
    plan,
    nowMs,
  );
  if (command?.type === 'arrive') {
    queueCommand(context, {
      ...command,
      awaitSelfie: state.session.user?.selfieDefault ?? false,
    });
  } else if (command) {
    queueCommand(context, command);
  }
}

function queueMissedCheckIn(context: JourneyContext, nowMs: number): void {
  const checkIn = selectRingingCheckIn(context.store.getState());
  if (checkIn && nowMs >= checkIn.deadlineAtMs) {
    const { sequenceNumber, reason } = checkIn;
    queueCommand(context, {
      type: 'checkIn',
      outcome: 'missed',
      sequenceNumber,
      reason,
    });
  }
}

function markDelayedCommands({ store }: JourneyContext, nowMs: number): void {
  const commands = selectUnsentCommands(store.getState());
  for (const { id, occurredAt, isDelayed } of commands) {
    // The difference is negative after the device clock was set back.
    const ageMs = Math.abs(nowMs - Date.parse(occurredAt));
    if (!isDelayed && ageMs >= COMMAND_DELAY_MS) {
      store.dispatch(commandDelayed(id));
    }
  }
}

function isFinished(
  { confirmed, commands, rejectedAlert, isDismissed }: JourneyRecord,
  nowMs: number,
): boolean {
  if (commands.length > 0 || rejectedAlert) {
    return false;
  }
  const { safety, arrival } = confirmed;
  return (
    safety.state === 'cancelled' ||
    (arrival !== null &&
      (isDismissed ||
        nowMs >= Date.parse(arrival.occurredAt) + ARRIVAL_DISPLAY_MS))
  );
}

function eraseFinishedJourney({ store }: JourneyContext, nowMs: number): void {
  const record = selectJourneyRecord(store.getState());
  if (
    record &&
    (isFinished(record, nowMs) ||
      nowMs >= record.storedAtMs + POSITION_RETENTION_MS)
  ) {
    store.dispatch(journeyErased());
  }
}

function stopExpiredTestRing({ store }: JourneyContext, nowMs: number): void {
  const { deadlineAtMs } = store.getState().testRing;
  if (deadlineAtMs !== null && nowMs >= deadlineAtMs) {
    store.dispatch(testRingStopped());
  }
}

/** Applies everything that is due by now. It runs on each fix, tick, command and reply. */
export function applyDeadlines(context: JourneyContext): void {
  const nowMs = context.serverClock.getTimeMs();
  eraseFinishedJourney(context, nowMs);
  discardFutureSample(context, nowMs);
  queueDetectedCommand(context, nowMs);
  queueMissedCheckIn(context, nowMs);
  markDelayedCommands(context, nowMs);
  stopExpiredTestRing(context, nowMs);
}
