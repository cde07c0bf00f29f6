import { expect, test } from '../support/fixtures';
import { startJourney } from '../support/journey-actions';

interface PointList {
  points: { recordedAt: string }[];
}

function listTimes({ points }: PointList) {
  return points.map(point => Date.parse(point.recordedAt));
}

test('Offline queueing', async ({ page, phone, account }) => {
  await account.addTrustedPerson();
  await phone.launch(account, { movement: 'followRoute', hasMap: false });
  await startJourney(page);
  const { data: journey } = await account.api.get('/journeys/current');

  await phone.update({ isOnline: false });
  await phone.skipTime(3 * 60);
  await expect(
    page.getByRole('alert').getByText('Offline · your route is being saved'),
  ).toBeVisible();
  const upload = page.waitForRequest('**/points');
  await phone.update({ isOnline: true });

  const uploadedTimes = listTimes((await upload).postDataJSON());
  expect(uploadedTimes.length).toBeGreaterThanOrEqual(12);
  expect(uploadedTimes).toEqual(
    [...uploadedTimes].sort((first, second) => first - second),
  );
  await expect
    .poll(async () =>
      listTimes(
        (await account.api.get(`/dev/journeys/${journey.id}/points`)).data,
      ),
    )
    .toEqual(expect.arrayContaining(uploadedTimes));
});
