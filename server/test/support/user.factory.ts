import type { InjectOptions } from 'fastify';
import { insertSession } from '../../src/modules/auth/session.repository.ts';
import type {
  TrustedPerson,
  TrustedPersonInput,
} from '../../src/modules/trusted-people/trusted-person.schema.ts';
import {
  findOrCreateUser,
  saveUser,
} from '../../src/modules/users/user.repository.ts';
import type { User } from '../../src/modules/users/user.schema.ts';
import { generateToken, hashToken } from '../../src/tokens.ts';
import type { TestApp } from './test-app.ts';

let phoneNumberCount = 0;

export function generatePhoneNumber() {
  phoneNumberCount += 1;
  return `+4477009${String(phoneNumberCount).padStart(5, '0')}`;
}

export type TestUser = Awaited<ReturnType<typeof createUser>>;

/** A signed-in user. `sendRequest` calls the API with their bearer token. */
export async function createUser(
  { app, database, clock }: TestApp,
  fields: Partial<User> = {},
) {
  const now = clock.getCurrentTime();
  const user = {
    ...(await findOrCreateUser(
      database,
      fields.phoneE164 ?? generatePhoneNumber(),
      now,
    )),
    displayName: 'Maya',
    disclaimerAcceptedAt: now,
    ...fields,
  };
  await saveUser(database, user);
  const token = generateToken();
  await insertSession(database, {
    tokenHash: hashToken(token),
    userId: user.id,
    createdAt: now,
  });
  const headers = { authorization: `Bearer ${token}` };

  function sendRequest(
    method: InjectOptions['method'],
    url: string,
    payload?: InjectOptions['payload'],
  ) {
    return app.inject({ method, url, payload, headers });
  }

  return { ...user, token, headers, sendRequest };
}

export async function createTrustedPerson(
  user: TestUser,
  fields: Partial<TrustedPersonInput> = {},
) {
  const response = await user.sendRequest('POST', '/trusted-people', {
    name: 'Jo',
    phoneNumber: generatePhoneNumber(),
    channel: 'whatsapp',
    ...fields,
  });
  if (response.statusCode !== 201) {
    throw new Error(
      `POST /trusted-people answered ${response.statusCode}: ${response.body}`,
    );
  }
  return response.json<TrustedPerson>();
}
