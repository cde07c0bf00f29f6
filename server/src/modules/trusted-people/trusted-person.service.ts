import type { ServerContext } from '../../context.ts';
import type { Database } from '../../database/connection.ts';
import {
  getPhoneNumberSpellings,
  MAX_TRUSTED_PEOPLE,
} from '../../domain/index.ts';
import { ApiError } from '../../errors.ts';
import { requireName, requirePhoneE164 } from '../../schemas/user-input.ts';
import { revokeRecipients } from '../journeys/recipients/recipient.service.ts';
import { lockUser } from '../users/user.repository.ts';
import type { User } from '../users/user.schema.ts';
import {
  deleteTrustedPerson,
  insertTrustedPerson,
  listTrustedPeople,
  type TrustedPersonFields,
  updateTrustedPerson,
} from './trusted-person.repository.ts';
import type {
  TrustedPerson,
  TrustedPersonInput,
} from './trusted-person.schema.ts';

function parseFields(
  input: TrustedPersonInput,
  user: User,
  otherTrustedPeople: TrustedPerson[],
): TrustedPersonFields {
  const name = requireName(input.name);
  const phoneE164 = requirePhoneE164(input.phoneNumber);
  const spellings = getPhoneNumberSpellings(phoneE164);
  if (spellings.includes(user.phoneE164)) {
    throw new ApiError('ownPhoneNumber');
  }
  if (otherTrustedPeople.some(person => spellings.includes(person.phoneE164))) {
    throw new ApiError('duplicatePhoneNumber');
  }
  return { name, phoneE164, channel: input.channel };
}

async function requireTrustedPerson(
  database: Database,
  userId: string,
  trustedPersonId: string,
): Promise<TrustedPerson> {
  const trustedPeople = await listTrustedPeople(database, userId);
  const trustedPerson = trustedPeople.find(
    ({ id }) => id === trustedPersonId.toLowerCase(),
  );
  if (!trustedPerson) {
    throw new ApiError('notFound');
  }
  return trustedPerson;
}

export function addTrustedPerson(
  { database, clock }: ServerContext,
  userId: string,
  input: TrustedPersonInput,
): Promise<TrustedPerson> {
  return database.transaction().execute(async transaction => {
    const user = await lockUser(transaction, userId);
    const trustedPeople = await listTrustedPeople(transaction, userId);
    const fields = parseFields(input, user, trustedPeople);
    if (trustedPeople.length >= MAX_TRUSTED_PEOPLE) {
      throw new ApiError('trustedPeopleLimit');
    }
    const now = clock.getCurrentTime();
    const id = await insertTrustedPerson(transaction, userId, fields, now);
    return requireTrustedPerson(transaction, userId, id);
  });
}

/** A new phone number revokes the links that were sent to the old one. */
export function editTrustedPerson(
  { database, clock }: ServerContext,
  userId: string,
  trustedPersonId: string,
  input: TrustedPersonInput,
): Promise<TrustedPerson> {
  return database.transaction().execute(async transaction => {
    const user = await lockUser(transaction, userId);
    const { id, phoneE164 } = await requireTrustedPerson(
      transaction,
      userId,
      trustedPersonId,
    );
    const trustedPeople = await listTrustedPeople(transaction, userId);
    const otherTrustedPeople = trustedPeople.filter(person => person.id !== id);
    const fields = parseFields(input, user, otherTrustedPeople);
    if (fields.phoneE164 !== phoneE164) {
      await revokeRecipients(transaction, id, clock.getCurrentTime());
    }
    await updateTrustedPerson(transaction, id, fields);
    return requireTrustedPerson(transaction, userId, id);
  });
}

/** Also revokes the person's links. */
export function removeTrustedPerson(
  { database, clock }: ServerContext,
  userId: string,
  trustedPersonId: string,
): Promise<void> {
  return database.transaction().execute(async transaction => {
    await lockUser(transaction, userId);
    const { id } = await requireTrustedPerson(
      transaction,
      userId,
      trustedPersonId,
    );
    await revokeRecipients(transaction, id, clock.getCurrentTime());
    await deleteTrustedPerson(transaction, id);
  });
}
