import { type Static, Type } from 'typebox';
import { allowNull } from '../../schemas/common.schema.ts';
import { BOLD_FONT, REGULAR_FONT } from './style/fonts.ts';
import { MAX_TILE_ZOOM } from './tile.types.ts';

const boundsSchema = Type.Object(
  {
    west: Type.Number(),
    south: Type.Number(),
    east: Type.Number(),
    north: Type.Number(),
  },
  { title: 'Bounds' },
);

export const mapConfigSchema = Type.Object(
  {
    styleUrls: Type.Object({ light: Type.String(), dark: Type.String() }),
    bounds: allowNull(boundsSchema),
  },
  {
    title: 'MapConfig',
    description:
      '`bounds` is the area that the styles cover, or null without map data',
  },
);

export type MapConfig = Static<typeof mapConfigSchema>;

export const styleParamsSchema = Type.Object({
  theme: Type.Enum(['light', 'dark']),
});

export const styleSchema = Type.Unsafe<object>({
  type: 'object',
  additionalProperties: true,
  description: 'A MapLibre style',
});

export const fontParamsSchema = Type.Object({
  name: Type.Enum([REGULAR_FONT, BOLD_FONT]),
});

const tileIndexSchema = Type.Integer({
  minimum: 0,
  maximum: 2 ** MAX_TILE_ZOOM - 1,
});

export const tileParamsSchema = Type.Object({
  zoom: Type.Integer({ minimum: 0, maximum: MAX_TILE_ZOOM }),
  x: tileIndexSchema,
  y: tileIndexSchema,
});

export const TILE_MEDIA_TYPE = 'application/vnd.mapbox-vector-tile';
export const FONT_MEDIA_TYPE = 'font/ttf';

const binaryContent = {
  schema: Type.Unsafe<Buffer>({ type: 'string', format: 'binary' }),
};

export const tileResponse = {
  description: 'A vector tile',
  content: { [TILE_MEDIA_TYPE]: binaryContent },
};

export const fontResponse = {
  description: 'A TrueType font',
  content: { [FONT_MEDIA_TYPE]: binaryContent },
};
