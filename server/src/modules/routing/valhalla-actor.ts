import { existsSync } from 'node:fs';
import polyline from '@mapbox/polyline';
import { Actor, type Query } from '@valhallajs/valhallajs';
import PQueue from 'p-queue';
import type { PlannedRoute } from '../../domain/index.ts';
import type { RouteRequest } from './route-planner.ts';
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

export function hasGraph(regionDirectory: string): boolean {
  return existsSync(getGraphDirectory(regionDirectory));
}

export function getActor(regionDirectory: string): Actor {
  const actor =
    actorsByRegionDirectory.get(regionDirectory) ??
    new Actor(createValhallaConfig(regionDirectory));
  actorsByRegionDirectory.set(regionDirectory, actor);
  return actor;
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

/** Resolves with undefined when `regionDirectory` has no graph, or its graph has no route. */
export async function findRoute(
  regionDirectory: string | undefined,
  request: RouteRequest,
): Promise<PlannedRoute | undefined> {
  if (!regionDirectory || !hasGraph(regionDirectory)) {
    return undefined;
  }
  try {
    const reply = await routeQueue.add(() =>
      getActor(regionDirectory).route(buildValhallaQuery(request)),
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
