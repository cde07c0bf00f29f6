import PQueue from 'p-queue';
import { expect, it } from 'vitest';
import { getStatusCode } from '../support/http-client.ts';
import { type Cluster, startCluster, waitForEmptyOutbox } from './cluster.ts';
import { type Fault, FAULTS } from './faults.ts';
import { startTravellers, type Traveller } from './traveller.ts';

const JOURNEY_COUNT = 100;
const ROUND_COUNT = 10;
const CONCURRENT_UPLOAD_COUNT = 10;

function listAlerts(
  { stubs }: Cluster,
  log: 'attempts' | 'messages',
  travellers: Traveller[],
) {
  const phoneNumbers = travellers.flatMap(
    traveller => traveller.recipientNumbers,
  );
  return stubs
    .flatMap(stub => stub[log])
    .filter(
      ({ to, text }) =>
        phoneNumbers.includes(to) && text.includes('may need help'),
    );
}

async function uploadPointsDuring(
  injection: Promise<unknown>,
  travellers: Traveller[],
) {
  const queue = new PQueue({ concurrency: CONCURRENT_UPLOAD_COUNT });
  let isInjected = false;
  Promise.allSettled([injection]).then(() => (isInjected = true));
  while (!isInjected) {
    await queue.addAll(travellers.map(traveller => traveller.uploadPoint));
  }
}

/** Every traveller uploads points while a tenth of them need an alert and the fault is injected. */
async function runRound(
  cluster: Cluster,
  travellers: Traveller[],
  fault: Fault,
  roundIndex: number,
) {
  const alertingTravellers = travellers.filter(
    (_traveller, index) => index % ROUND_COUNT === roundIndex,
  );
  const commands = alertingTravellers.map((traveller, index) =>
    index % 2 === 0 ? traveller.sendAlert() : traveller.missCheckIn(),
  );
  const injection = fault.injectFault({
    ...cluster,
    roundIndex,
    waitForFirstCommand: () => Promise.race(commands),
    async waitForAlertAttempt() {
      await expect
        .poll(() => listAlerts(cluster, 'attempts', alertingTravellers), {
          interval: 5,
        })
        .not.toEqual([]);
    },
  });
  const [repeatableIds] = await Promise.all([
    injection,
    uploadPointsDuring(injection, travellers),
    ...commands,
  ]);
  await cluster.replaceStoppedServers();
  return repeatableIds;
}

async function listLostPoints({ testApp }: Cluster, travellers: Traveller[]) {
  const formatKey = (journeyId, recordedAt) =>
    `${journeyId} ${recordedAt.toISOString()}`;
  const points = await testApp.database
    .selectFrom('locationPoints')
    .selectAll()
    .execute();
  const storedKeys = new Set(
    points.map(point => formatKey(point.journeyId, point.recordedAt)),
  );
  return travellers
    .flatMap(({ journeyId, acknowledgedPointTimes }) =>
      acknowledgedPointTimes.map(time => formatKey(journeyId, time)),
    )
    .filter(key => !storedKeys.has(key));
}

/** Lists an id once for each extra time that one provider received it. An SMS fallback is no repeat. */
function listRepeatedIds({ stubs }: Cluster, { refusesMessages }: Fault) {
  return stubs.flatMap(stub => {
    const ids = (refusesMessages ? stub.messages : stub.attempts).map(
      ({ id }) => id,
    );
    return ids.filter((id, index) => ids.indexOf(id) !== index);
  });
}

it.each(FAULTS)('loses no point and no alert to $name', async fault => {
  const cluster = await startCluster(2, {
    MESSAGE_TIMEOUT_MS: 1000,
    ...fault.settings,
  });
  const travellers = await startTravellers(cluster, JOURNEY_COUNT);

  const repeatableIds = [];
  for (let roundIndex = 0; roundIndex < ROUND_COUNT; roundIndex++) {
    repeatableIds.push(
      ...(await runRound(cluster, travellers, fault, roundIndex)),
    );
  }

  const recipientCount = travellers.flatMap(
    traveller => traveller.recipientNumbers,
  ).length;
  const countDistinctAlerts = key =>
    new Set(
      listAlerts(cluster, 'messages', travellers).map(alert => alert[key]),
    ).size;
  await expect.poll(() => countDistinctAlerts('to')).toBe(recipientCount);
  await waitForEmptyOutbox(cluster);
  expect(countDistinctAlerts('id')).toBe(recipientCount);
  expect(await listLostPoints(cluster, travellers)).toEqual([]);
  repeatableIds.push(...cluster.listTimedOutMessageIds());
  const repeatedIds = listRepeatedIds(cluster, fault);
  expect(repeatedIds.filter(id => !repeatableIds.includes(id))).toEqual([]);
  for (const { origin } of cluster.servers) {
    await expect.poll(() => getStatusCode(`${origin}/health`)).toBe(200);
  }
  console.log(
    `${fault.name}: ${recipientCount} alerts sent, ${repeatedIds.length} repeated messages`,
  );
});
