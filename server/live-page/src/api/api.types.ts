export type {
  OpenShareState,
  SharedRoute,
  ShareState,
} from '../../../src/modules/share-links/share-link.schema.ts';
export type { MapConfig } from '../../../src/modules/tiles/tiles.schema.ts';
