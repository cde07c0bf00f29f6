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

export interface TrustedPersonService {
  listPeople(userId: string): Promise<TrustedPerson[]>;
  addPerson(userId: string, input: TrustedPersonInput): Promise<TrustedPerson>;
  updatePerson(
    userId: string,
    personId: string,
    input: TrustedPersonInput,
  ): Promise<TrustedPerson>;
  deletePerson(userId: string, personId: string): Promise<void>;
}

function parseFields(
  input: TrustedPersonInput,
  user: User,
  otherPeople: TrustedPerson[],
): TrustedPersonFields {
  const name = requireName(input.name);
  const phoneE164 = requirePhoneE164(input.phoneNumber);
  const spellings = getPhoneNumberSpellings(phoneE164);
  if (spellings.includes(user.phoneE164)) {
    throw new ApiError('ownPhoneNumber');
  }
  if (otherPeople.some(person => spellings.includes(person.phoneE164))) {
    throw new ApiError('duplicatePhoneNumber');
  }
  return { name, phoneE164, channel: input.channel };
}

async function getPerson(
  database: Database,
  userId: string,
  personId: string,
): Promise<TrustedPerson> {
  const trustedPeople = await listTrustedPeople(database, userId);
  const person = trustedPeople.find(({ id }) => id === personId.toLowerCase());
  if (!person) {
    throw new ApiError('notFound');
  }
  return person;
}

export function createTrustedPersonService({
  database,
  clock,
}: ServerContext): TrustedPersonService {
  return {
    listPeople: userId => listTrustedPeople(database, userId),

    addPerson: (userId, input) =>
      database.transaction().execute(async transaction => {
        const user = await lockUser(transaction, userId);
        const trustedPeople = await listTrustedPeople(transaction, userId);
        const fields = parseFields(input, user, trustedPeople);
        if (trustedPeople.length >= MAX_TRUSTED_PEOPLE) {
          throw new ApiError('trustedPeopleLimit');
        }
        const personId = await insertTrustedPerson(
          transaction,
          userId,
          fields,
          clock.getCurrentTime(),
        );
        return getPerson(transaction, userId, personId);
      }),

    updatePerson: (userId, personId, input) =>
      database.transaction().execute(async transaction => {
        const user = await lockUser(transaction, userId);
        const person = await getPerson(transaction, userId, personId);
        const trustedPeople = await listTrustedPeople(transaction, userId);
        const fields = parseFields(
          input,
          user,
          trustedPeople.filter(({ id }) => id !== person.id),
        );
        if (fields.phoneE164 !== person.phoneE164) {
          await revokeRecipients(
            transaction,
            person.id,
            clock.getCurrentTime(),
          );
        }
        await updateTrustedPerson(transaction, person.id, fields);
        return getPerson(transaction, userId, person.id);
      }),

    deletePerson: (userId, personId) =>
      database.transaction().execute(async transaction => {
        await lockUser(transaction, userId);
        const person = await getPerson(transaction, userId, personId);
        await revokeRecipients(transaction, person.id, clock.getCurrentTime());
        await deleteTrustedPerson(transaction, person.id);
      }),
  };
}
