import { expect, it } from 'vitest';
import { buildTestApp } from '../../../../test/support/test-app.ts';
import {
  createTrustedPerson,
  createUser,
} from '../../../../test/support/user.factory.ts';

it('keeps an opt-out when the person is deleted and added again', async () => {
  const testApp = await buildTestApp();
  const user = await createUser(testApp);
  const { id, phoneE164 } = await createTrustedPerson(user);
  await testApp.services.messaging.receiveMessage({
    channel: 'sms',
    from: phoneE164,
    text: 'STOP',
  });
  await user.sendRequest('DELETE', `/trusted-people/${id}`);

  const person = await createTrustedPerson(user, { phoneNumber: phoneE164 });

  expect(person.optedOut).toBe(true);
});
