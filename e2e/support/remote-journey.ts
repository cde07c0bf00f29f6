import type { Page } from '@playwright/test';
import type { Account } from './account';

/** Starts a journey through the API and syncs the app, which stays on its screen. Resolves with its recipient. */
export async function startRemoteJourney(page: Page, account: Account) {
  const recipient = await account.addTrustedPerson();
  await account.api.post('/journeys', {
    mode: 'walk',
    origin: { lat: 51.5, lng: -0.12 },
    destination: {
      lat: 51.51,
      lng: -0.12,
      label: 'Covent Garden',
      formatted: 'London',
    },
    trustedPersonIds: [recipient.id],
    timeZone: 'Europe/London',
  });
  await page.evaluate(() => window.preview.services.journey.retrySync());
  return recipient;
}
