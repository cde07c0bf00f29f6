import { setTimeout } from 'node:timers/promises';
import { isDeepStrictEqual } from 'node:util';
import {
  estimateWithoutRoute,
  getProgress,
  isOffRoute,
  isOpenState,
  type JourneyPlan,
  type LocationPoint,
  type PlannedRoute,
} from '../../../domain/index.ts';
import type { RouteRequest } from '../../routing/route-planner.ts';
import { changeJourney } from '../changes/change.service.ts';
import { createChange, type JourneyChange } from '../changes/journey-change.ts';
import type { JourneyContext } from '../journey-context.ts';
import type { StoredJourney } from '../journey.repository.ts';
import { createPlan } from './plan-cache.ts';
import { insertRoute } from './route.repository.ts';

async function rejectAfter(timeoutMs: number): Promise<never> {
  await setTimeout(timeoutMs, undefined, { ref: false });
  throw new Error(`Routing exceeded ROUTING_TIMEOUT_MS (${timeoutMs})`);
}

/**
 * After a routing fault or timeout the journey goes on without a route. The
 * phone sends commands in order, so an alert would wait behind a stalled answer.
 */
export async function planRouteOrEstimate(
  { routePlanner, config, logger }: JourneyContext,
  { mode, origin, destination }: RouteRequest,
): Promise<PlannedRoute> {
  try {
    return await Promise.race([
      routePlanner.planRoute({ mode, origin, destination }),
      rejectAfter(config.ROUTING_TIMEOUT_MS),
    ]);
  } catch (error) {
    logger.error(
      { err: error },
      'Routing failed; the journey continues without a route',
    );
    return estimateWithoutRoute(mode, origin, destination);
  }
}

/** Marks the journey for `rerouteJourney` if the traveller answered off the route. */
export function requestReroute(
  change: JourneyChange,
  plan: JourneyPlan,
  answerPoint: LocationPoint | null,
): JourneyChange {
  const needsRoute =
    answerPoint &&
    isOpenState(change.journey.safety.state) &&
    isOffRoute(plan, answerPoint);
  const rerouteOrigin = needsRoute
    ? { lat: answerPoint.lat, lng: answerPoint.lng }
    : null;
  return { ...change, journey: { ...change.journey, rerouteOrigin } };
}

function replaceRoute(
  stored: StoredJourney,
  route: PlannedRoute,
  now: Date,
): StoredJourney {
  const journey = {
    ...stored,
    routeVersion: stored.routeVersion + 1,
    distanceM: route.distanceM,
    durationS: route.durationS,
    priorDistanceM: stored.priorDistanceM + stored.progress.travelledM,
    rerouteOrigin: null,
  };
  const plan = createPlan(journey, route.routeGeometry);
  return {
    ...journey,
    progress: getProgress(journey.detection, plan, now.getTime()),
  };
}

/** Plans the requested route, if any. The journey is not locked during routing. */
export async function rerouteJourney(
  context: JourneyContext,
  answered: StoredJourney,
): Promise<void> {
  const { mode, rerouteOrigin: origin, destination } = answered;
  if (!origin || !destination) {
    return;
  }
  const route = await planRouteOrEstimate(context, {
    mode,
    origin,
    destination,
  });
  await changeJourney(
    context,
    answered,
    async (stored, { transaction, now }) => {
      // A concurrent retry has rerouted, a later answer replaced this one, or the journey has ended.
      if (!isDeepStrictEqual(stored.rerouteOrigin, origin)) {
        return createChange(stored);
      }
      const journey = replaceRoute(stored, route, now);
      await insertRoute(transaction, journey, route.routeGeometry);
      return createChange(journey);
    },
  );
}
