import type { TrustedPerson, User } from '../../src/core/api/api.types';

const CREATED_AT = '2027-01-01T12:00:00.000Z';

export function buildUser(overrides: Partial<User> = {}): User {
  return {
    id: 'user-1',
    phoneE164: '+447700900123',
    displayName: 'Maya',
    homePlace: null,
    selfieDefault: false,
    disclaimerAcceptedAt: CREATED_AT,
    createdAt: CREATED_AT,
    ...overrides,
  };
}

export function buildTrustedPerson(
  overrides: Partial<TrustedPerson> = {},
): TrustedPerson {
  const name = overrides.name ?? 'Mum';
  return {
    id: `person-${name}`,
    userId: 'user-1',
    name,
    phoneE164: '+447700900201',
    channel: 'whatsapp',
    optedOut: false,
    optedOutAt: null,
    createdAt: CREATED_AT,
    ...overrides,
  };
}
