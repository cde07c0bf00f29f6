/** MapLibre scales the tiles of this zoom level for closer views. */
export const MAX_TILE_ZOOM = 15;

export interface TileAddress {
  zoom: number;
  x: number;
  y: number;
}

export interface Tile extends TileAddress {
  /** A gzip-compressed Mapbox Vector Tile. */
  gzipData: Buffer;
}

/** The values of the `kind` property in each layer: the contract between the importer and the styles. */
export interface KindsByLayer {
  areas:
    | 'sea'
    | 'water'
    | 'sand'
    | 'park'
    | 'wood'
    | 'field'
    | 'pitch'
    | 'urban'
    | 'campus'
    | 'hospital'
    | 'plaza'
    | 'pier'
    | 'building';
  lines:
    | 'river'
    | 'stream'
    | 'pier'
    | 'runway'
    | 'rail'
    | 'motorway'
    | 'primary'
    | 'ramp'
    | 'secondary'
    | 'street'
    | 'service'
    | 'path';
  labels:
    | 'town'
    | 'district'
    | 'neighbourhood'
    | 'station'
    | 'landmark'
    | 'venue'
    | 'park'
    | 'water';
}

export type TileLayer = keyof KindsByLayer;
