import { estimateWithoutRoute, getDistanceM } from '../../src/domain/index.ts';
import type {
  RoutePlanner,
  RouteRequest,
} from '../../src/modules/routing/route-planner.ts';

type RouteOutcome = 'route' | 'noRoute' | 'failure';

interface FakeRoutePlanner extends RoutePlanner {
  requests: RouteRequest[];
  setOutcome(outcome: RouteOutcome): void;
}

/** Plans a straight route until `setOutcome` selects another outcome. */
export function createFakeRoutePlanner(): FakeRoutePlanner {
  const requests: RouteRequest[] = [];
  let currentOutcome: RouteOutcome = 'route';
  return {
    requests,
    setOutcome(outcome) {
      currentOutcome = outcome;
    },
    async planRoute(request) {
      requests.push(request);
      if (currentOutcome === 'failure') {
        throw new Error('The fake route planner was set to fail');
      }
      const { mode, origin, destination } = request;
      const estimate = estimateWithoutRoute(mode, origin, destination);
      if (currentOutcome === 'noRoute') {
        return estimate;
      }
      return {
        routeGeometry: [origin, destination].map(({ lat, lng }) => ({
          lat,
          lng,
        })),
        distanceM: Math.round(getDistanceM(origin, destination)),
        durationS: estimate.durationS,
      };
    },
  };
}
