import { beforeEach, describe, expect, it } from 'vitest';
import { createJourney } from '../../../../test/support/journey.factory.ts';
import {
  buildTestApp,
  type TestApp,
} from '../../../../test/support/test-app.ts';
import {
  createUser,
  type TestUser,
} from '../../../../test/support/user.factory.ts';
import { HOUR_MS } from '../../../domain/index.ts';

const HOME_PLACE = {
  label: '12 Mill Lane',
  formatted: 'Larkhaven',
  lat: 54.75,
  lng: 2.25,
};

let testApp: TestApp;
let user: TestUser;

beforeEach(async () => {
  testApp = await buildTestApp();
  user = await createUser(testApp, {
    homePlace: HOME_PLACE,
    disclaimerAcceptedAt: null,
  });
});

async function updateProfile(update) {
  await user.sendRequest('PATCH', '/me', update);
  return (await user.sendRequest('GET', '/me')).json();
}

describe('PATCH /me', () => {
  it('changes only the given fields', async () => {
    expect(await updateProfile({ selfieDefault: true })).toMatchObject({
      selfieDefault: true,
      displayName: 'Maya',
      homePlace: HOME_PLACE,
    });
  });

  it('removes the home place when it is null', async () => {
    expect((await updateProfile({ homePlace: null })).homePlace).toBeNull();
  });

  it('stores the name as one trimmed line', async () => {
    expect(
      (await updateProfile({ displayName: '  Ana\n María ' })).displayName,
    ).toBe('Ana María');
  });

  it('refuses a blank name', async () => {
    const response = await user.sendRequest('PATCH', '/me', {
      displayName: '  ',
    });

    expect(response.json()).toEqual({
      code: 'invalidName',
      message: 'Enter a name.',
    });
  });

  it('keeps the time at which the disclaimer was first accepted', async () => {
    const acceptedAt = testApp.clock.getCurrentTime().toISOString();
    await updateProfile({ disclaimerAccepted: true });
    await testApp.advanceClock(HOUR_MS);

    expect(
      (await updateProfile({ disclaimerAccepted: true })).disclaimerAcceptedAt,
    ).toBe(acceptedAt);
  });
});

describe('DELETE /me', () => {
  it('revokes the token', async () => {
    await user.sendRequest('DELETE', '/me');

    expect((await user.sendRequest('GET', '/me')).statusCode).toBe(401);
  });

  it('is refused during a journey', async () => {
    const journey = await createJourney(testApp);

    const response = await journey.user.sendRequest('DELETE', '/me');

    expect(response.json().code).toBe('journeyOpen');
    expect(await journey.getState()).toBe('active');
  });
});
