import type { LatLng } from '../../domain/index.ts';
import type { Bounds } from '../regions/region.types.ts';
import type { PlaceCategory } from './place-category.ts';
import type { PlaceResult } from './place.schema.ts';

type Line = [lng: number, lat: number][];

export type PlaceShape =
  | { type: 'MultiLineString'; coordinates: Line[] }
  | { type: 'MultiPolygon'; coordinates: Line[][] };

/** A place as an importer provides it. */
export interface NewPlace extends LatLng {
  label: string;
  formatted: string;
  category: PlaceCategory;
  /** From 0 to 1. */
  importance: number;
  alternativeNames: string[];
  /** Searchable text besides the names and `formatted`, such as the postcode. */
  keywords: string[];
  shape?: PlaceShape;
  /** Reverse lookup and nearby suggestions find only places that have bounds. */
  bounds?: Bounds;
}

/** A stored place that may match a query. */
export interface PlaceCandidate extends PlaceResult {
  /** The normalized label, then the normalized alternative names. */
  searchNames: string[];
  searchContext: string;
  /** How well the text matches: 0 for no match, about 1 for an equal name. */
  matchScore: number;
  /** The part of the rank that does not depend on the query text. */
  priorScore: number;
}
