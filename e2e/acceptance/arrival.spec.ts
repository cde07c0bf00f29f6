import type { Page } from '@playwright/test';
import type { TrustedPerson } from '../../src/core/api/api.types';
import { MAX_SELFIE_BYTES } from '../../src/core/domain';
import { getHeading, pressButton } from '../support/controls';
import { expect, test } from '../support/fixtures';
import { startJourney, startShortWalk } from '../support/journey-actions';
import { openLivePage } from '../support/live-page';

/** Makes the camera return `byteCount` zero bytes. */
function corruptCapture(page: Page, byteCount: number) {
  return page.evaluate(length => {
    const file = new Blob([new Uint8Array(length)], { type: 'image/jpeg' });
    window.preview.services.adapters.camera.Preview = ({ ref, onReady }) => {
      Object.assign(ref!, {
        current: {
          captureSelfie: async () => ({ uri: URL.createObjectURL(file), file }),
        },
      });
      queueMicrotask(onReady);
      return null;
    };
  }, byteCount);
}

test.describe('with selfies on by default', () => {
  let person: TrustedPerson;

  test.beforeEach(async ({ page, phone, account }) => {
    person = await account.addTrustedPerson();
    await account.api.patch('/me', { selfieDefault: true });
    await phone.launch(account, { hasMap: false });
    await startJourney(page);
  });

  test('Arrival with selfie', async ({ page, context, phone, inbox }) => {
    const shareLink = await inbox.waitForShareLink(person);
    await expect.poll(phone.getState).toMatchObject({ isTracking: true });

    await pressButton(page, "I've arrived");
    await pressButton(page, 'Take a selfie');
    await pressButton(page, 'Send selfie');

    const [selfieUrl] = (await inbox.waitForText(person, 'arrived')).match(
      /http\S+/,
    )!;
    expect((await page.request.get(selfieUrl)).headers()['content-type']).toBe(
      'image/jpeg',
    );
    expect((await phone.getState()).isTracking).toBe(false);
    await expect(
      getHeading(await openLivePage(context, shareLink), 'Journey ended'),
    ).toBeVisible();
  });

  for (const { problem, byteCount, expectedText } of [
    {
      problem: 'is over 2 MB',
      byteCount: MAX_SELFIE_BYTES + 1,
      expectedText: '2 MB',
    },
    { problem: 'is not a JPEG', byteCount: 1000, expectedText: 'JPEG' },
  ]) {
    test(`A selfie that ${problem} is refused, and the arrival message still goes out`, async ({
      page,
      phone,
      inbox,
    }) => {
      await corruptCapture(page, byteCount);

      await pressButton(page, "I've arrived");
      await pressButton(page, 'Take a selfie');
      await pressButton(page, 'Send selfie');
      await expect(page.getByRole('alert')).toContainText(expectedText);
      await phone.skipTime(120);

      expect(await inbox.waitForText(person, 'arrived')).not.toContain('http');
      await expect(getHeading(page, 'Your people were told')).toBeVisible();
    });
  }
});

test('A minute at the destination ends the journey automatically', async ({
  page,
  phone,
  account,
  inbox,
}) => {
  const person = await account.addTrustedPerson();
  await account.api.patch('/me', { selfieDefault: false });
  await phone.launch(account, { hasMap: false });
  await startShortWalk(page, phone);
  await pressButton(page, 'Back to Home');

  await phone.update({ movement: 'followRoute' });
  await phone.skipTime(5 * 60);

  await expect(getHeading(page, 'You made it')).toBeVisible();
  expect(await inbox.waitForText(person, 'arrived')).toContain('phone reached');
});
