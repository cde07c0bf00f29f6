import { Type } from 'typebox';
import { JOURNEY_MODES } from '../../domain/index.ts';
import { latLngSchema } from '../../schemas/common.schema.ts';

export const routeRequestSchema = Type.Object(
  {
    mode: Type.Enum(JOURNEY_MODES),
    origin: latLngSchema,
    destination: latLngSchema,
  },
  { title: 'RouteRequest' },
);

export const plannedRouteSchema = Type.Object(
  {
    routeGeometry: Type.Array(latLngSchema, {
      description:
        'Empty when there is no route; distanceM and durationS are then estimates',
    }),
    distanceM: Type.Number(),
    durationS: Type.Number(),
  },
  { title: 'PlannedRoute' },
);
