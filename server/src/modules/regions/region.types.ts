/** A bounding box in degrees. */
export interface Bounds {
  west: number;
  south: number;
  east: number;
  north: number;
}

export interface Region {
  id: string;
  fileName: string;
  fileSha256: string;
  /** The importer's `REGION_FORMAT_VERSION` at the time of the import. */
  formatVersion: number;
  bounds: Bounds;
  importedAt: Date;
}
