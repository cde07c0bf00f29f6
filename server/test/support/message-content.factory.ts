import type { MessageContent } from '../../src/domain/index.ts';

const BASE = {
  travellerName: 'Maya',
  occurredAt: '2027-01-07T22:41:00Z',
  timeZone: 'Atlantic/Canary',
};
const SHARE_URL = 'https://waylight.test/t/abcdefghijklmnopqrstuvwxyzABCDEF';
const TRAVELLER_PHONE_E164 = '+447700900123';

const CONTENTS: { [Content in MessageContent as Content['kind']]: Content } = {
  start: {
    ...BASE,
    kind: 'start',
    mode: 'walk',
    destinationLabel: 'Parque Santa Catalina',
    shareUrl: SHARE_URL,
  },
  alert: {
    ...BASE,
    kind: 'alert',
    cause: 'stop',
    travellerPhoneE164: TRAVELLER_PHONE_E164,
    composedAt: BASE.occurredAt,
    position: {
      lat: 28.141234,
      lng: -15.430126,
      accuracyM: 11.6,
      recordedAt: '2027-01-07T22:40:52Z',
    },
    batteryLevel: 0.18,
    shareUrl: SHARE_URL,
  },
  resolved: { ...BASE, kind: 'resolved' },
  arrived: {
    ...BASE,
    kind: 'arrived',
    destinationLabel: 'Parque Santa Catalina',
    isAutomatic: false,
    selfieUrl: null,
  },
  ended: {
    ...BASE,
    kind: 'ended',
    hasUnresolvedAlert: false,
    travellerPhoneE164: TRAVELLER_PHONE_E164,
  },
};

export function buildContent<Kind extends MessageContent['kind']>(
  kind: Kind,
  overrides: Partial<(typeof CONTENTS)[Kind]> = {},
) {
  return { ...CONTENTS[kind], ...overrides };
}
