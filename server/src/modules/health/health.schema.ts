import { type Static, Type } from 'typebox';

export const healthSchema = Type.Object(
  {
    database: Type.Boolean(),
    monitor: Type.Boolean(),
    dispatcher: Type.Boolean(),
  },
  { title: 'Health' },
);

export type Health = Static<typeof healthSchema>;
