import path from 'node:path';
import type { ValhallaConfig } from '@valhallajs/valhallajs';

/** An endpoint with no usable road within this distance has no route. */
const ROAD_SEARCH_RADIUS_M = 250;

/** Straight-line limits. They bound the time for which one request occupies a libuv thread. */
const MAX_WALK_DISTANCE_M = 50_000;
const MAX_DRIVE_DISTANCE_M = 1_000_000;

export function getGraphDirectory(regionDirectory: string): string {
  return path.join(regionDirectory, 'routing');
}

function createCostingLimits(maxDistanceM: number): ValhallaConfig {
  return {
    max_distance: maxDistanceM,
    max_locations: 2,
    max_matrix_distance: 0,
    max_matrix_location_pairs: 0,
  };
}

/** Valhalla requires every key here, including those of services that Waylight does not call. */
export function createValhallaConfig(regionDirectory: string): ValhallaConfig {
  return {
    // Valhalla's own log lines can hold coordinates.
    logging: { type: '' },
    mjolnir: {
      tile_dir: getGraphDirectory(regionDirectory),
      max_cache_size: 128 * 1024 * 1024,
    },
    loki: {
      actions: ['route'],
      service_defaults: {
        radius: 0,
        minimum_reachability: 50,
        search_cutoff: ROAD_SEARCH_RADIUS_M,
        node_snap_tolerance: 5,
        street_side_tolerance: 5,
        street_side_max_distance: 1000,
        heading_tolerance: 60,
        mvt_min_zoom_road_class: [7, 7, 8, 11, 11, 12, 13, 14],
        mvt_cache_min_zoom: 11,
      },
    },
    thor: {},
    meili: { default: { breakage_distance: 2000 } },
    service_limits: {
      // A request for a costing that is missing here crashes the process.
      pedestrian: {
        ...createCostingLimits(MAX_WALK_DISTANCE_M),
        min_multimodal_walking_distance: 0,
        max_multimodal_walking_distance: 0,
      },
      auto: createCostingLimits(MAX_DRIVE_DISTANCE_M),
      taxi: createCostingLimits(MAX_DRIVE_DISTANCE_M),
      bus: createCostingLimits(MAX_DRIVE_DISTANCE_M),
      isochrone: {
        ...createCostingLimits(0),
        max_contours: 0,
        max_time_contour: 0,
        max_distance_contour: 0,
      },
      trace: {
        ...createCostingLimits(0),
        max_gps_accuracy: 0,
        max_search_radius: 0,
        max_shape: 0,
        max_alternates: 0,
        max_alternates_shape: 0,
      },
      skadi: { max_shape: 0, min_resample: 0 },
      max_exclude_locations: 0,
      max_exclude_polygons_length: 0,
      max_reachability: 100,
      max_radius: 200,
      max_timedep_distance: 0,
      max_alternates: 0,
    },
  };
}
