import type { Bounds } from '../../modules/regions/region.types.ts';

/** GeoJSON axis order. */
export type Position = [lng: number, lat: number];

/** A closed ring: the last position equals the first. */
export type Ring = Position[];

export type OsmTags = Readonly<Partial<Record<string, string>>>;

export type OsmGeometry =
  | { type: 'Point'; coordinates: Position }
  | { type: 'LineString'; coordinates: Position[] }
  | { type: 'MultiPolygon'; coordinates: Ring[][] };

/**
 * A tagged way or multipolygon, or a node with a name or a house number. A way with missing nodes
 * becomes one feature for each run of present nodes.
 */
export interface OsmFeature {
  tags: OsmTags;
  geometry: OsmGeometry;
}

export interface OsmExtract {
  /** The area that the extract covers. Features can extend beyond it. */
  bounds: Bounds;
  features: OsmFeature[];
}

export interface OsmNode {
  type: 'node';
  id: number;
  lat: number;
  lon: number;
  tags?: OsmTags;
}

export interface OsmWay {
  type: 'way';
  id: number;
  refs: number[];
  tags?: OsmTags;
}

export interface OsmRelation {
  type: 'relation';
  id: number;
  members: { type: OsmElement['type']; ref: number; role: string }[];
  tags?: OsmTags;
}

export type OsmElement = OsmNode | OsmWay | OsmRelation;
