import { existsSync } from 'node:fs';
import polyline from '@mapbox/polyline';
import { Actor, type Query } from '@valhallajs/valhallajs';
import PQueue from 'p-queue';
import type { ServerContext } from '../../context.ts';
import { estimateWithoutRoute, type PlannedRoute } from '../../domain/index.ts';
import { getRegionDirectory } from '../regions/region-directory.ts';
import { findActiveRegion } from '../regions/region.repository.ts';
import type { RoutePlanner, RouteRequest } from './route-planner.ts';
import { getExpectedDurationS, TRAVEL_PROFILES } from './travel-profile.ts';
import { createValhallaConfig, getGraphDirectory } from './valhalla-config.ts';

const SHAPE_PRECISION = 6;

/** Too far apart, in unconnected regions, no road nearby, an unreachable location, and no path. */
const NO_ROUTE_ERROR_CODES = new Set<unknown>([154, 170, 171, 441, 442]);

interface ValhallaTrip {
  legs: [{ shape: string }];
  /** `length` is in kilometres and `time` in seconds. */
  summary: { length: number; time: number };
}

// Valhalla shares libuv's four threads with the DNS lookups that an outgoing alert waits for.
const routeQueue = new PQueue({ concurrency: 2 });

// Entries are never removed. The binding identifies an Actor by its memory address, so one that is
// allocated where a collected Actor was would keep routing on the replaced graph.
const actorsByRegionDirectory = new Map<string, Actor>();

export function findActor(regionDirectory: string): Actor | undefined {
  if (
    !actorsByRegionDirectory.has(regionDirectory) &&
    existsSync(getGraphDirectory(regionDirectory))
  ) {
    actorsByRegionDirectory.set(
      regionDirectory,
      new Actor(createValhallaConfig(regionDirectory)),
    );
  }
  return actorsByRegionDirectory.get(regionDirectory);
}

export function buildValhallaQuery({
  mode,
  origin,
  destination,
}: RouteRequest): Query {
  return {
    costing: TRAVEL_PROFILES[mode].costing,
    locations: [origin, destination].map(({ lat, lng }) => ({ lat, lon: lng })),
    directions_type: 'none',
  };
}

async function findRoute(
  actor: Actor,
  request: RouteRequest,
): Promise<PlannedRoute | undefined> {
  try {
    const reply = await routeQueue.add(() =>
      actor.route(buildValhallaQuery(request)),
    );
    const trip: ValhallaTrip = reply.trip;
    return {
      routeGeometry: polyline
        .decode(trip.legs[0].shape, SHAPE_PRECISION)
        .map(([lat, lng]) => ({ lat, lng })),
      distanceM: Math.round(trip.summary.length * 1000),
      durationS: getExpectedDurationS(request.mode, trip.summary.time),
    };
  } catch (error) {
    if (NO_ROUTE_ERROR_CODES.has((error as { code?: unknown }).code)) {
      return undefined;
    }
    throw error;
  }
}

/** Reads the active region for each request, so a new import takes effect without a restart. */
export function createValhallaRoutePlanner({
  config,
  database,
  logger,
}: ServerContext): RoutePlanner {
  async function findRouteInRegion(
    request: RouteRequest,
  ): Promise<PlannedRoute | undefined> {
    const region = await findActiveRegion(database);
    if (!region) {
      return undefined;
    }
    const actor = findActor(
      getRegionDirectory(config.DATA_DIRECTORY, region.id),
    );
    if (!actor) {
      logger.error(
        { regionId: region.id },
        'DATA_DIRECTORY has no routing graph for the active region',
      );
      return undefined;
    }
    return findRoute(actor, request);
  }

  return {
    async planRoute(request) {
      return (
        (await findRouteInRegion(request)) ??
        estimateWithoutRoute(request.mode, request.origin, request.destination)
      );
    },
  };
}
