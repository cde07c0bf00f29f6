import { LRUCache } from 'lru-cache';
import type { Database } from '../../../database/connection.ts';
import {
  HOUR_MS,
  type JourneyPlan,
  type LatLng,
  prepareJourneyPlan,
} from '../../../domain/index.ts';
import type { StoredJourney } from '../journey.repository.ts';
import { getRouteGeometry } from './route.repository.ts';

const MAX_CACHE_SIZE_BYTES = 256 * 1024 * 1024;
const PLAN_OVERHEAD_BYTES = 1024;

export type PlannedJourney = Pick<
  StoredJourney,
  | 'id'
  | 'shareToken'
  | 'mode'
  | 'destination'
  | 'startedAt'
  | 'routeVersion'
  | 'distanceM'
  | 'durationS'
>;

export interface PlanCache {
  /** Inside a transaction, pass that transaction: a second connection could exhaust the pool. */
  getPlan(database: Database, journey: PlannedJourney): Promise<JourneyPlan>;
}

export function createPlan(
  journey: PlannedJourney,
  routeGeometry: LatLng[],
): JourneyPlan {
  const { destination, startedAt } = journey;
  if (!destination) {
    throw new Error(
      `Journey ${journey.id} is open, but its destination has expired`,
    );
  }
  return prepareJourneyPlan({
    ...journey,
    destination,
    routeGeometry,
    startedAtMs: startedAt.getTime(),
  });
}

/** Keeps prepared routes in memory, so that an upload's cost does not depend on the route's length. */
export function createPlanCache(): PlanCache {
  const plans = new LRUCache<string, JourneyPlan>({
    maxSize: MAX_CACHE_SIZE_BYTES,
    sizeCalculation: plan =>
      PLAN_OVERHEAD_BYTES + (plan.route?.values.byteLength ?? 0),
    ttl: HOUR_MS,
    ttlAutopurge: true,
  });
  return {
    async getPlan(database, journey) {
      // Not the id: a client chooses that, and can reuse one after deleting its journey.
      const key = `${journey.shareToken}:${journey.routeVersion}`;
      let plan = plans.get(key);
      if (!plan) {
        plan = createPlan(journey, await getRouteGeometry(database, journey));
        plans.set(key, plan);
      }
      return plan;
    },
  };
}
