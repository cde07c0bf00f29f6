import type { ServerContext } from '../../context.ts';
import type { Worker } from '../../worker.ts';
import type { PushGateway } from '../push/push-gateway.ts';
import type { RoutePlanner } from '../routing/route-planner.ts';
import { createPlanCache, type PlanCache } from './plans/plan-cache.ts';
import {
  createUploadStatements,
  type UploadStatements,
} from './uploads/upload.repository.ts';

interface JourneyDependencies {
  routePlanner: RoutePlanner;
  pushGateway: PushGateway;
  /** The outbox's dispatcher. */
  dispatcher: Pick<Worker, 'wake'>;
}

/** The first parameter of every journey service function. */
export interface JourneyContext extends ServerContext, JourneyDependencies {
  planCache: PlanCache;
  uploadStatements: UploadStatements;
}

export interface JourneyRouteOptions {
  journeyContext: JourneyContext;
}

export function createJourneyContext(
  context: ServerContext,
  dependencies: JourneyDependencies,
): JourneyContext {
  return {
    ...context,
    ...dependencies,
    planCache: createPlanCache(),
    uploadStatements: createUploadStatements(context.pool),
  };
}
