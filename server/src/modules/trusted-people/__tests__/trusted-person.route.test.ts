import { beforeEach, describe, expect, it } from 'vitest';
import { buildTestApp } from '../../../../test/support/test-app.ts';
import {
  createTrustedPerson,
  createUser,
  type TestUser,
} from '../../../../test/support/user.factory.ts';

const INPUT = { name: 'Jo', phoneNumber: '+447700900456', channel: 'whatsapp' };

let user: TestUser;

beforeEach(async () => {
  user = await createUser(await buildTestApp());
});

function addTrustedPerson(fields = {}) {
  return user.sendRequest('POST', '/trusted-people', { ...INPUT, ...fields });
}

async function listTrustedPeople() {
  return (await user.sendRequest('GET', '/trusted-people')).json()
    .trustedPeople;
}

describe('POST /trusted-people', () => {
  it('adds an active person', async () => {
    await addTrustedPerson();

    expect(await listTrustedPeople()).toMatchObject([
      {
        name: 'Jo',
        phoneE164: '+447700900456',
        channel: 'whatsapp',
        optedOut: false,
        optedOutAt: null,
      },
    ]);
  });

  it('normalizes a pasted number', async () => {
    const response = await addTrustedPerson({
      phoneNumber: '\u202A+44 (0)7700 900-456\u202C',
    });

    expect(response.json().phoneE164).toBe('+447700900456');
  });

  it('refuses an invalid number', async () => {
    expect((await addTrustedPerson({ phoneNumber: '12ab' })).json().code).toBe(
      'invalidPhoneNumber',
    );
  });

  it("refuses the user's own number", async () => {
    expect(
      (await addTrustedPerson({ phoneNumber: user.phoneE164 })).json().code,
    ).toBe('ownPhoneNumber');
  });

  it('refuses another spelling of a listed number', async () => {
    await addTrustedPerson({ phoneNumber: '+52 55 1234 5678' });

    expect(
      (await addTrustedPerson({ phoneNumber: '+52 1 55 1234 5678' })).json()
        .code,
    ).toBe('duplicatePhoneNumber');
  });

  it.each([
    [40, 201],
    [41, 400],
  ])(
    'answers a name of %i characters with %i',
    async (characterCount, statusCode) => {
      expect(
        (await addTrustedPerson({ name: '🙂'.repeat(characterCount) }))
          .statusCode,
      ).toBe(statusCode);
    },
  );
});

describe('PUT /trusted-people/:id', () => {
  it('changes a person without reordering the list', async () => {
    const person = await createTrustedPerson(user);
    await createTrustedPerson(user, { name: 'Sam' });

    await user.sendRequest('PUT', `/trusted-people/${person.id}`, {
      name: 'Zoe',
      phoneNumber: person.phoneE164,
      channel: 'sms',
    });

    expect(await listTrustedPeople()).toMatchObject([
      { name: 'Zoe', channel: 'sms' },
      { name: 'Sam' },
    ]);
  });

  it("refuses another person's number", async () => {
    await addTrustedPerson();
    const person = await createTrustedPerson(user);

    const response = await user.sendRequest(
      'PUT',
      `/trusted-people/${person.id}`,
      INPUT,
    );

    expect(response.json().code).toBe('duplicatePhoneNumber');
  });
});

describe('DELETE /trusted-people/:id', () => {
  it('removes the person', async () => {
    const person = await createTrustedPerson(user);

    await user.sendRequest('DELETE', `/trusted-people/${person.id}`);

    expect(await listTrustedPeople()).toEqual([]);
  });
});
