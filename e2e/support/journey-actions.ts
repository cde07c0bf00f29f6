import { expect, type Page } from '@playwright/test';
import { movePosition, type JourneyState } from '../../src/core/domain';
import type { PermissionStatuses } from '../../src/core/interfaces/permissions.interface';
import type { Account } from './account';
import { getHeading, pressButton } from './controls';
import type { Phone } from './phone';

/** A place in the sample town, about 1 km from where the phone starts. */
export const DESTINATION = 'Larkhaven Station';

type ModeLabel = 'Walk' | 'Ride' | 'Taxi' | 'Transit';

export function getAlertButton(page: Page) {
  return page.getByRole('button', { name: 'Alert my people' });
}

export async function addThreePeople(account: Account) {
  return [
    await account.addTrustedPerson('Mum'),
    await account.addTrustedPerson('Jo'),
    await account.addTrustedPerson('Sam', 'sms'),
  ] as const;
}

/** Changes permissions as in the system settings, and returns to the app. */
export async function changePermissions(
  page: Page,
  phone: Phone,
  changes: Partial<PermissionStatuses>,
) {
  await phone.update({
    permissions: { ...(await phone.getState()).permissions, ...changes },
  });
  await page.evaluate(() =>
    document.dispatchEvent(new Event('visibilitychange')),
  );
}

export async function selectDestination(page: Page, name = DESTINATION) {
  await page.getByLabel('Search for a place').fill(name);
  await page.getByRole('button', { name }).first().click();
}

/** Opens New Journey from Home and fills it in. */
export async function planJourney(page: Page, mode: ModeLabel = 'Walk') {
  await pressButton(page, 'Start journey');
  await selectDestination(page);
  await page.getByRole('radio', { name: mode }).click();
}

export async function submitJourney(page: Page) {
  await pressButton(page, /^Start and tell/);
  await expect(getAlertButton(page)).toBeVisible();
}

export async function startJourney(page: Page, mode?: ModeLabel) {
  await planJourney(page, mode);
  await submitJourney(page);
}

export async function cancelJourney(page: Page) {
  await pressButton(page, 'Cancel journey');
  await pressButton(page, 'Yes, cancel it');
  await expect(
    page.getByRole('button', { name: 'Start journey' }),
  ).toBeVisible();
}

export async function fillVehicle(page: Page) {
  await page.getByRole('textbox', { name: 'Plate' }).fill('4821 klm');
  await page.getByLabel('Make and colour').fill('White Toyota');
  await page.getByLabel("Driver's first name").fill('Luis');
}

/** Holds "Alert my people" until the alert replaces the button. */
export async function holdAlertButton(page: Page) {
  await getAlertButton(page).hover();
  await page.mouse.down();
  await expect(getAlertButton(page)).toBeHidden();
  await page.mouse.up();
}

/** Requires `page.clock.install()`. The pause must lie ahead of the page's time. */
export async function pauseTimers(page: Page) {
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 5000);
}

export function waitForJourneyState(
  { api }: Account,
  expectedState: JourneyState,
) {
  return expect
    .poll(async () => (await api.get('/journeys/current')).data.state)
    .toBe(expectedState);
}

export async function dragMap(page: Page) {
  await expect(
    page.locator('.maplibregl-map[aria-busy="false"]:visible'),
  ).toBeVisible();
  await page.mouse.move(100, 200);
  await page.mouse.down();
  await page.mouse.move(300, 400, { steps: 5 });
  await page.mouse.up();
}

/** Advances time in steps shorter than a ring, for at most `maxDurationS`. */
export async function skipToCheckIn(
  page: Page,
  phone: Phone,
  maxDurationS: number,
) {
  for (
    let elapsedS = 0;
    elapsedS < maxDurationS && !(await phone.getState()).ring;
    elapsedS += 15
  ) {
    await phone.skipTime(15);
  }
  await expect(getHeading(page, 'Are you OK?')).toBeVisible();
}

/** Starts a walk of 100 m: too near for the stop rule, and too far for arrival. */
export async function startShortWalk(page: Page, phone: Phone) {
  const { lat, lng } = movePosition((await phone.getState()).position, 0, 100);
  await pressButton(page, 'Start journey');
  await page
    .getByLabel('Search for a place')
    .fill(`${lat.toFixed(6)}, ${lng.toFixed(6)}`);
  await page.getByRole('button', { name: '110 yd' }).click();
  await submitJourney(page);
}
