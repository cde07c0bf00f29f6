import type { ServerContext } from '../../context.ts';
import { estimateWithoutRoute, type PlannedRoute } from '../../domain/index.ts';
import { getRegionDirectory } from '../regions/region-directory.ts';
import { findActiveRegion } from '../regions/region.repository.ts';
import type { RoutePlanner, RouteRequest } from './route-planner.ts';
import { findRoute, hasGraph } from './valhalla-actor.ts';

async function findActiveDirectory({
  config,
  database,
  logger,
}: ServerContext): Promise<string | undefined> {
  const region = await findActiveRegion(database);
  if (!region) {
    return undefined;
  }
  const directory = getRegionDirectory(config.DATA_DIRECTORY, region.id);
  if (!hasGraph(directory)) {
    logger.error(
      { regionId: region.id },
      'DATA_DIRECTORY has no routing graph for the active region',
    );
  }
  return directory;
}

export function createValhallaRoutePlanner(
  context: ServerContext,
): RoutePlanner {
  let lastActiveDirectory: string | undefined;

  /** Routes on the last known region while it reads the active one, and again if they differ. */
  async function findRouteInActiveRegion(
    request: RouteRequest,
  ): Promise<PlannedRoute | undefined> {
    const assumedDirectory = lastActiveDirectory;
    const [route, activeDirectory] = await Promise.all([
      findRoute(assumedDirectory, request),
      findActiveDirectory(context),
    ]);
    lastActiveDirectory = activeDirectory;
    return activeDirectory === assumedDirectory
      ? route
      : findRoute(activeDirectory, request);
  }

  return {
    async planRoute(request) {
      return (
        (await findRouteInActiveRegion(request)) ??
        estimateWithoutRoute(request.mode, request.origin, request.destination)
      );
    },
  };
}
