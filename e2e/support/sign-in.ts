import { expect, type Page } from '@playwright/test';
import type { DevApi } from '../../dev/dev-api';
import type { PermissionStatuses } from '../../src/core/interfaces/permissions.interface';
import { pressButton } from './controls';

export const NEW_PHONE_PERMISSIONS: PermissionStatuses = {
  location: 'denied',
  preciseLocation: 'denied',
  backgroundLocation: 'denied',
  notifications: 'denied',
  fullScreenAlerts: 'granted',
  camera: 'denied',
};

/** Resolves with the code that the server sent. */
export async function requestCode(
  page: Page,
  devApi: DevApi,
  phoneE164: string,
) {
  await page.getByLabel('Your phone number').fill(phoneE164);
  await pressButton(page, 'Send code');
  await expect(page.getByText('Enter your code')).toBeVisible();
  return devApi.getSignInCode(phoneE164);
}

export function enterCode(page: Page, code: string) {
  return page.getByLabel('6-digit code').fill(code);
}

export async function enterWrongCode(page: Page, correctCode: string) {
  await enterCode(page, correctCode === '000000' ? '111111' : '000000');
  await expect(page.getByLabel('6-digit code')).toBeEmpty();
}

export async function signIn(page: Page, devApi: DevApi, phoneE164: string) {
  await enterCode(page, await requestCode(page, devApi, phoneE164));
}
