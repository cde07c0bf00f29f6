import { randomInt } from 'node:crypto';
import axios from 'axios';
import type { DevApi } from '../../dev/dev-api';
import type { TrustedPerson, User } from '../../src/core/api/api.types';

/** Random, so that test runs can share a server. */
export function generatePhoneNumber() {
  return `+4478${randomInt(10_000_000, 100_000_000)}`;
}

export type Account = Awaited<ReturnType<typeof createAccount>>;

/** An onboarded traveller named Maya, with an API client for arranging a test. */
export async function createAccount(serverUrl: string, devApi: DevApi) {
  const api = axios.create({ baseURL: serverUrl });
  const phoneNumber = generatePhoneNumber();

  async function requestSignInCode() {
    await api.post('/auth/code', { phoneNumber });
    return devApi.getSignInCode(phoneNumber);
  }

  const { data: session } = await api.post('/auth/verify', {
    phoneNumber,
    code: await requestSignInCode(),
  });
  api.defaults.headers.common.authorization = `Bearer ${session.token}`;
  await api.patch<User>('/me', {
    displayName: 'Maya',
    disclaimerAccepted: true,
  });

  async function addTrustedPerson(name = 'Jo', channel = 'whatsapp') {
    const { data } = await api.post<TrustedPerson>('/trusted-people', {
      name,
      channel,
      phoneNumber: generatePhoneNumber(),
    });
    return data;
  }

  return { api, phoneNumber, requestSignInCode, addTrustedPerson };
}
