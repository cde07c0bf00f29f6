import type { ServerContext } from '../../context.ts';
import { ApiError } from '../../errors.ts';
import { isToken } from '../../tokens.ts';
import { getRoutePolyline } from '../journeys/plans/route.repository.ts';
import {
  createSharedJourneyStatement,
  type SharedJourney,
} from './share-link.repository.ts';
import type { SharedRoute } from './share-link.schema.ts';
import { ENDED_SHARE_STATE } from './share-state.ts';

export interface ShareLinkService {
  /** Returns a serialized `ShareState`. */
  getStateJson(token: string): Promise<string>;
  getRoute(token: string, routeVersion: number): Promise<SharedRoute>;
}

function addServerTime(objectJson: string, now: Date): string {
  return `{"serverTime":"${now.toISOString()}",${objectJson.slice(1)}`;
}

export function createShareLinkService({
  pool,
  database,
  clock,
}: ServerContext): ShareLinkService {
  const readSharedJourney = createSharedJourneyStatement(pool);

  // A malformed token stays out of the batch: one with a NUL would fail every poll in it.
  function findSharedJourney(
    token: string,
  ): Promise<SharedJourney | undefined> | undefined {
    return isToken(token) ? readSharedJourney({ token }) : undefined;
  }

  return {
    async getStateJson(token) {
      const journey = await findSharedJourney(token);
      if (!journey) {
        return JSON.stringify(ENDED_SHARE_STATE);
      }
      return journey.isOpen
        ? addServerTime(journey.shareState, clock.getCurrentTime())
        : journey.shareState;
    },
    async getRoute(token, routeVersion) {
      const journey = await findSharedJourney(token);
      if (!journey?.isOpen || journey.routeVersion !== routeVersion) {
        throw new ApiError('notFound');
      }
      return { polyline: await getRoutePolyline(database, journey) };
    },
  };
}
