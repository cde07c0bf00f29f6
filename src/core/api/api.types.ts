import type { components, operations } from './schema.generated';

type Schemas = components['schemas'];

export type ReplyBody<OperationId extends keyof operations> =
  operations[OperationId]['responses'] extends {
    200: { content: { 'application/json': infer Body } };
  }
    ? Body
    : never;

export type ErrorReply = Schemas['ErrorReply'];
export type Journey = Schemas['Journey'];
export type JourneyDetail = Schemas['JourneyDetail'];
export type JourneyEvent = Schemas['JourneyEvent'];
export type JourneyRecipient = Schemas['JourneyRecipient'];
export type JourneyStatus = Schemas['JourneyStatus'];
export type JourneySummary = Schemas['JourneySummary'];
export type LatLng = Schemas['LatLng'];
export type Place = Schemas['Place'];
export type PlaceResult = Schemas['PlaceResult'];
export type PlaceSearch = Schemas['PlaceSearch'];
export type PlannedRoute = Schemas['PlannedRoute'];
export type RouteRequest = Schemas['RouteRequest'];
export type Session = Schemas['Session'];
export type StartJourneyRequest = Schemas['StartJourneyRequest'];
export type TrustedPerson = Schemas['TrustedPerson'];
export type TrustedPersonInput = Schemas['TrustedPersonInput'];
export type UploadRequest = Schemas['UploadRequest'];
export type User = Schemas['User'];
export type UserUpdate = Schemas['UserUpdate'];
export type Vehicle = Schemas['Vehicle'];
