const DOMAIN = '../domain/index.ts';
const JOURNEYS = '../modules/journeys/journey.schema.ts';
const OUTBOX = '../modules/messaging/outbox/outbox.types.ts';

/** The module of each type in `COLUMN_TYPES`, relative to src/database. */
export const TYPE_IMPORTS = {
  Channel: DOMAIN,
  DetectionState: DOMAIN,
  JourneyEventType: DOMAIN,
  JourneyMode: DOMAIN,
  JourneyProgress: DOMAIN,
  JourneyState: DOMAIN,
  LatLng: DOMAIN,
  MessageKind: DOMAIN,
  Place: DOMAIN,
  RecipientStatus: DOMAIN,
  SafetyState: DOMAIN,
  JourneyEventDetails: JOURNEYS,
  Vehicle: JOURNEYS,
  OutboxKind: OUTBOX,
  OutboxTemplate: OUTBOX,
  PlaceCategory: '../modules/places/place-category.ts',
  PlaceShape: '../modules/places/place.types.ts',
};

/** Types that are narrower than their column's SQL type. */
export const COLUMN_TYPES = {
  'users.home_place': 'Place | null',
  'trusted_people.channel': 'Channel',
  'journeys.mode': 'JourneyMode',
  'journeys.state': 'JourneyState',
  'journeys.destination': 'Place | null',
  'journeys.vehicle': 'Vehicle | null',
  'journeys.reroute_origin': 'LatLng | null',
  'journeys.safety': 'SafetyState',
  'journeys.detection': 'DetectionState',
  'journeys.progress': 'JourneyProgress',
  'journey_events.type': 'JourneyEventType',
  'journey_events.details': 'Generated<JourneyEventDetails>',
  'journey_recipients.channel': 'Channel',
  'journey_recipients.last_message_kind': 'Generated<MessageKind>',
  'journey_recipients.last_message_status': 'Generated<RecipientStatus>',
  'outbound_messages.channel': 'Channel',
  'outbound_messages.kind': 'OutboxKind',
  'outbound_messages.status': 'Generated<RecipientStatus>',
  'outbound_messages.template': 'OutboxTemplate | null',
  'places.category': 'PlaceCategory',
  'places.shape': 'PlaceShape | null',
};
