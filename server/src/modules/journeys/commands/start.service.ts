import { randomUUID } from 'node:crypto';
import type { Database } from '../../../database/connection.ts';
import {
  createDetectionState,
  getOverdueAtMs,
  getProgress,
  INITIAL_SAFETY_STATE,
  type PlannedRoute,
} from '../../../domain/index.ts';
import { ApiError } from '../../../errors.ts';
import { requirePlace } from '../../../schemas/user-input.ts';
import { generateToken } from '../../../tokens.ts';
import { consumeRateLimit } from '../../rate-limits/rate-limit.service.ts';
import { listTrustedPeople } from '../../trusted-people/trusted-person.repository.ts';
import type { TrustedPerson } from '../../trusted-people/trusted-person.schema.ts';
import { lockUser } from '../../users/user.repository.ts';
import { commitChanges } from '../changes/change.service.ts';
import { getJourney } from '../history/history.service.ts';
import type { JourneyContext } from '../journey-context.ts';
import type { JourneyKey } from '../journey-key.ts';
import type { StartJourneyRequest } from '../journey-request.schema.ts';
import {
  filterByKey,
  hasMatchingJourney,
  hasOpenJourney,
  insertJourney,
  lockJourney,
  type NewJourney,
} from '../journey.repository.ts';
import type { Journey } from '../journey.schema.ts';
import { createPlan } from '../plans/plan-cache.ts';
import { planRouteOrEstimate } from '../plans/plan.service.ts';
import { insertRoute } from '../plans/route.repository.ts';
import { insertRecipients } from '../recipients/recipient.repository.ts';
import { normalizeVehicle } from './vehicle.service.ts';

function normalizeTimeZone(timeZone: string): string {
  try {
    return new Intl.DateTimeFormat('en', { timeZone }).resolvedOptions()
      .timeZone;
  } catch {
    throw new ApiError(
      'invalidRequest',
      'timeZone must be an IANA time zone, such as Europe/London.',
    );
  }
}

/** Returns the selected people who have not opted out. */
async function selectRecipients(
  transaction: Database,
  userId: string,
  trustedPersonIds: string[],
): Promise<TrustedPerson[]> {
  const selectedIds = new Set(trustedPersonIds.map(id => id.toLowerCase()));
  const trustedPeople = await listTrustedPeople(transaction, userId);
  const selectedPeople = trustedPeople.filter(({ id }) => selectedIds.has(id));
  if (selectedPeople.length < selectedIds.size) {
    throw new ApiError(
      'notFound',
      'Someone you picked is no longer one of your trusted people.',
    );
  }
  const recipients = selectedPeople.filter(({ optedOut }) => !optedOut);
  if (recipients.length === 0) {
    throw new ApiError('noRecipients');
  }
  return recipients;
}

export function buildJourney(
  key: JourneyKey,
  request: StartJourneyRequest,
  route: PlannedRoute,
  now: Date,
): NewJourney {
  const journey = {
    ...key,
    mode: request.mode,
    shareToken: generateToken(),
    timeZone: request.timeZone,
    destination: request.destination,
    destinationLabel: request.destination.label,
    vehicle: normalizeVehicle(request.vehicle ?? {}),
    routeVersion: 1,
    distanceM: route.distanceM,
    durationS: route.durationS,
    state: INITIAL_SAFETY_STATE.state,
    safety: INITIAL_SAFETY_STATE,
    detection: createDetectionState(
      getOverdueAtMs(request.mode, now.getTime(), route.durationS),
    ),
    lastSignalAt: now,
    startedAt: now,
  };
  const plan = createPlan(journey, route.routeGeometry);
  return {
    ...journey,
    progress: getProgress(journey.detection, plan, now.getTime()),
  };
}

async function createJourney(
  context: JourneyContext,
  key: JourneyKey,
  input: StartJourneyRequest,
): Promise<void> {
  const { userId } = key;
  const request = {
    ...input,
    timeZone: normalizeTimeZone(input.timeZone),
    destination: requirePlace(input.destination),
  };
  const route = await planRouteOrEstimate(context, request);

  await commitChanges(context, async transaction => {
    await lockUser(transaction, userId);
    const isConcurrentRetry = await hasMatchingJourney(
      transaction,
      filterByKey(key),
    );
    if (isConcurrentRetry) {
      return [];
    }
    if (await hasOpenJourney(transaction, userId)) {
      throw new ApiError('journeyOpen');
    }
    const now = context.clock.getCurrentTime();
    const recipients = await selectRecipients(
      transaction,
      userId,
      request.trustedPersonIds,
    );
    await consumeRateLimit(transaction, 'journeysPerUser', userId, now);
    await insertJourney(transaction, buildJourney(key, request, route, now));
    const journey = await lockJourney(transaction, key);
    await insertRoute(transaction, journey, route.routeGeometry);
    await insertRecipients(transaction, journey.id, recipients);
    return [
      {
        journey,
        events: [
          { type: 'started', at: now, position: request.origin, details: {} },
        ],
        messages: [{ kind: 'start', occurredAt: now.toISOString() }],
      },
    ];
  });
}

/** A retry with the same `input.id` returns the stored journey, without routing again. */
export async function startJourney(
  context: JourneyContext,
  userId: string,
  input: StartJourneyRequest,
): Promise<Journey> {
  const key = { id: input.id ?? randomUUID(), userId };
  if (!(await hasMatchingJourney(context.database, filterByKey(key)))) {
    await createJourney(context, key, input);
  }
  return getJourney(context, key);
}
