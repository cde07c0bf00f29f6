import { expect, test } from '../support/fixtures';

test('a selfie link that has expired says so', async ({ page, serverUrl }) => {
  await page.goto(`${serverUrl}/s/${'a'.repeat(32)}`);

  await expect(
    page.getByRole('heading', { name: 'This photo is gone' }),
  ).toBeVisible();
});
