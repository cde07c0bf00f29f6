import { type Static, Type } from 'typebox';
import { MAX_SEARCH_QUERY_LENGTH } from '../../domain/index.ts';
import {
  allowNull,
  latLngSchema,
  placeSchema,
} from '../../schemas/common.schema.ts';
import { PLACE_CATEGORIES } from './place-category.ts';

export const placeSearchSchema = Type.Object(
  {
    query: Type.String({
      maxLength: MAX_SEARCH_QUERY_LENGTH,
      description:
        'A name, an address, coordinates or a map link. Empty lists the places near referenceLocation',
    }),
    referenceLocation: Type.Optional(latLngSchema),
  },
  { title: 'PlaceSearch' },
);

export type PlaceSearch = Static<typeof placeSearchSchema>;

export const placeResultSchema = Type.Object(
  {
    ...placeSchema.properties,
    category: Type.Enum(PLACE_CATEGORIES, { title: 'PlaceCategory' }),
    distanceM: allowNull(
      Type.Number({
        description: 'The straight-line distance from referenceLocation',
      }),
    ),
  },
  { title: 'PlaceResult' },
);

export type PlaceResult = Static<typeof placeResultSchema>;
