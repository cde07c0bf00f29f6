import { randomUUID } from 'node:crypto';
import { isOpenState, type TravellerCommand } from '../../../domain/index.ts';
import { changeJourney } from '../changes/change.service.ts';
import {
  applyJourneyCommand,
  createChange,
  type JourneyChange,
  releaseArrivalMessage,
} from '../changes/journey-change.ts';
import { getJourneyStatus } from '../history/history.service.ts';
import type { JourneyContext } from '../journey-context.ts';
import type { JourneyKey } from '../journey-key.ts';
import type {
  AlertRequest,
  ArriveRequest,
  CheckInRequest,
} from '../journey-request.schema.ts';
import type { JourneyStatus } from '../journey.schema.ts';
import { requestReroute, rerouteJourney } from '../plans/plan.service.ts';
import { storePoints } from '../uploads/upload.service.ts';

type CommandRequest =
  | ({ type: 'checkIn' } & CheckInRequest)
  | ({ type: 'alert' | 'resolve' | 'cancel' } & AlertRequest)
  | ({ type: 'arrive' } & ArriveRequest);

/** A request without `id` or `occurredAt` is a new command that happens now. */
function createCommand(request: CommandRequest, now: Date): TravellerCommand {
  const occurredAt = request.occurredAt ?? now.toISOString();
  switch (request.type) {
    case 'checkIn':
      return { ...request, occurredAt };
    case 'alert':
    case 'resolve':
      return { type: request.type, id: request.id ?? randomUUID(), occurredAt };
    case 'arrive':
      return {
        type: 'arrive',
        isAutomatic: request.isAutomatic ?? false,
        occurredAt,
      };
    case 'cancel':
      return { type: 'cancel', occurredAt };
  }
}

function commitCommand(
  context: JourneyContext,
  key: JourneyKey,
  request: CommandRequest,
): Promise<JourneyChange> {
  const awaitSelfie =
    request.type === 'arrive' ? request.awaitSelfie : undefined;
  const upload = {
    points: request.point ? [request.point] : [],
    batteryLevel: request.batteryLevel,
  };

  return changeJourney(context, key, async (stored, { transaction, now }) => {
    if (!isOpenState(stored.safety.state)) {
      return awaitSelfie === false
        ? releaseArrivalMessage(createChange(stored))
        : createChange(stored);
    }
    const plan = await context.planCache.getPlan(transaction, stored);
    const { journey, points } = await storePoints(transaction, stored, {
      upload,
      plan,
      now,
    });
    const change = applyJourneyCommand(
      journey,
      createCommand(request, now),
      now,
      awaitSelfie,
    );
    const isNewAnswer =
      change.journey.safety.answeredAt !== stored.safety.answeredAt;
    return isNewAnswer
      ? requestReroute(change, plan, points[0] ?? journey.detection.latestPoint)
      : change;
  });
}

export async function executeCommand(
  context: JourneyContext,
  key: JourneyKey,
  request: CommandRequest,
): Promise<JourneyStatus> {
  const { journey } = await commitCommand(context, key, request);
  // If a process dies before it has rerouted, the phone's retry continues here.
  // An alert leaves the journey escalated, so it never waits for routing.
  if (journey.safety.state === 'active') {
    await rerouteJourney(context, journey);
  }
  return getJourneyStatus(context, key);
}
