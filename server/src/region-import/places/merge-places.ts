import { expandBounds, hasOverlap } from '../../modules/regions/bounds.ts';
import type { PlaceCategory } from '../../modules/places/place-category.ts';
import { toSearchText } from '../../modules/places/search/search-text.ts';
import type { SourcePlace } from './source-place.ts';

/** The largest gap between two features of the same name that are still one place. */
const DEFAULT_MERGE_GAP_M = 100;
const MERGE_GAPS_M: Partial<Record<PlaceCategory, number>> = {
  street: 500,
  nature: 500,
  locality: 500,
  busStop: 300,
};

/** A building or a site is often mapped apart from its occupant, under the same name. */
function hasCompatibleCategory(
  primary: SourcePlace,
  other: SourcePlace,
): boolean {
  return (
    other.category === primary.category ||
    (other.category === 'other' && !(primary.category in MERGE_GAPS_M))
  );
}

function clusterByDistance(sameNamePlaces: SourcePlace[]): SourcePlace[][] {
  const unassigned = new Set(
    sameNamePlaces.sort(
      (first, second) => second.importance - first.importance,
    ),
  );
  const clusters: SourcePlace[][] = [];
  for (const primary of unassigned) {
    unassigned.delete(primary);
    const cluster = [primary];
    // Breadth-first search: the loop also visits the members that it appends.
    for (const member of cluster) {
      const searchBounds = expandBounds(
        member.bounds,
        MERGE_GAPS_M[primary.category] ?? DEFAULT_MERGE_GAP_M,
      );
      for (const other of unassigned) {
        if (
          hasCompatibleCategory(primary, other) &&
          hasOverlap(searchBounds, other.bounds)
        ) {
          unassigned.delete(other);
          cluster.push(other);
        }
      }
    }
    clusters.push(cluster);
  }
  return clusters;
}

/** Groups the features that describe one place, with the most important feature first. */
export function groupSourcePlaces(places: SourcePlace[]): SourcePlace[][] {
  const placesByName = new Map<string, SourcePlace[]>();
  for (const place of places) {
    const name = toSearchText(place.label);
    const sameNamePlaces = placesByName.get(name) ?? [];
    sameNamePlaces.push(place);
    placesByName.set(name, sameNamePlaces);
  }
  return [...placesByName.values()].flatMap(clusterByDistance);
}
