import type { ServerContext } from '../../context.ts';
import { ApiError } from '../../errors.ts';
import { isToken } from '../../tokens.ts';
import { getRoutePolyline } from '../journeys/plans/route.repository.ts';
import {
  createSharedJourneyStatement,
  type SharedJourney,
} from './share-link.repository.ts';
import type { SharedRoute, ShareState } from './share-link.schema.ts';
import { buildShareState } from './share-state.ts';

export interface ShareLinkService {
  getState(token: string): Promise<ShareState>;
  getRoute(token: string, routeVersion: number): Promise<SharedRoute>;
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
    async getState(token) {
      return buildShareState(
        await findSharedJourney(token),
        clock.getCurrentTime(),
      );
    },
    async getRoute(token, routeVersion) {
      const journey = await findSharedJourney(token);
      if (
        !journey ||
        journey.endedAt ||
        journey.routeVersion !== routeVersion
      ) {
        throw new ApiError('notFound');
      }
      return { polyline: await getRoutePolyline(database, journey) };
    },
  };
}
