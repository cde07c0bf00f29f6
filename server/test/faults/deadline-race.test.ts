import PQueue from 'p-queue';
import { expect, it } from 'vitest';
import { type Cluster, startCluster, waitForEmptyOutbox } from './cluster.ts';
import { startTravellers } from './traveller.ts';

const JOURNEY_COUNT = 100;
const CONCURRENT_ANSWER_COUNT = 10;
const KIND_PATTERNS = {
  start: /set off for/,
  alert: /may need help/,
  resolved: /called off the alert/,
};

/** The kinds of the messages that the providers accepted for `phoneE164`, oldest first. */
function getMessageSequence({ stubs }: Cluster, phoneE164: string) {
  const kinds = Object.keys(KIND_PATTERNS);
  return stubs
    .flatMap(stub => stub.messages)
    .filter(({ to }) => to === phoneE164)
    .map(({ text }) => kinds.find(kind => KIND_PATTERNS[kind].test(text)))
    .join();
}

it('leaves no alert repeated or unresolved when "I\'m OK" races the deadline on two processes', async () => {
  const cluster = await startCluster(2);
  const travellers = await startTravellers(cluster, JOURNEY_COUNT);
  await Promise.all(
    travellers.map(traveller => traveller.reportCheckIn('pending')),
  );
  // The first two make both outcomes occur, however the others' races end.
  const [earlyTraveller, lateTraveller, ...racingTravellers] = travellers;
  await earlyTraveller.reportCheckIn('ok');
  await lateTraveller.expireCheckIn();

  await new PQueue({ concurrency: CONCURRENT_ANSWER_COUNT }).addAll(
    racingTravellers.map(traveller => async () => {
      await traveller.expireCheckIn();
      await traveller.reportCheckIn('ok');
    }),
  );
  await expect
    .poll(() => getMessageSequence(cluster, lateTraveller.recipientNumbers[0]))
    .toContain('alert');
  await lateTraveller.reportCheckIn('ok');
  await waitForEmptyOutbox(cluster);

  const sequences = travellers
    .flatMap(traveller => traveller.recipientNumbers)
    .map(phoneE164 => getMessageSequence(cluster, phoneE164));
  expect(new Set(sequences)).toEqual(
    new Set(['start', 'start,alert,resolved']),
  );
  expect(
    await cluster.testApp.database
      .selectFrom('journeys')
      .select('state')
      .distinct()
      .execute(),
  ).toEqual([{ state: 'active' }]);
});
