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
import { parseReply } from './parse-reply.ts';
import type { TestApp } from './test-app.ts';

let phoneNumberCount = 0;

/** Cycles through 1,000 fictional numbers. Test files share the counter, so no test may hard-code one of them. */
export function generatePhoneNumber() {
  return `+${441632960000 + (phoneNumberCount++ % 1000)}`;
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
  return parseReply<TrustedPerson>(response);
}
