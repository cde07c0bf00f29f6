import fc from 'fast-check';
import { ORIGIN } from '../../../../../test/factories/location.factory';
import { createFakeAdapters } from '../../../../../test/fakes/fake-adapters';
import { type LocationPoint, toTimestamp } from '../../../../core/domain';
import { createPointQueue } from '../point-queue.service';

function buildPoints(count: number, firstIndex = 0): LocationPoint[] {
  return Array.from({ length: count }, (_, index) => ({
    ...ORIGIN,
    accuracyM: 10,
    speedMps: 1,
    recordedAt: toTimestamp(firstIndex + index),
  }));
}

it('behaves as a list across any enqueues, removals and restarts', async () => {
  const step = fc.record({
    enqueueCount: fc.nat(150),
    removeCount: fc.nat(100),
    shouldRestart: fc.boolean(),
  });

  await fc.assert(
    fc.asyncProperty(fc.array(step), async steps => {
      const adapters = createFakeAdapters();
      const expectedPoints: LocationPoint[] = [];
      let queue = createPointQueue(adapters);
      for (const [
        index,
        { enqueueCount, removeCount, shouldRestart },
      ] of steps.entries()) {
        const points = buildPoints(enqueueCount, index * 1000);
        expectedPoints.push(...points);
        expectedPoints.splice(0, removeCount);
        await Promise.all([
          ...points.map(queue.enqueuePoint),
          queue.removeOldestPoints(removeCount),
        ]);
        if (shouldRestart) {
          queue = createPointQueue(adapters);
          await queue.restorePoints();
        }
        expect(queue.getPointCount()).toBe(expectedPoints.length);
        expect(queue.getOldestPoints(60)).toEqual(expectedPoints.slice(0, 60));
      }
    }),
    { seed: 1, numRuns: 30 },
  );
});

it('writes as much for an enqueue on a long queue as on an empty one', async () => {
  const adapters = createFakeAdapters();
  const queue = createPointQueue(adapters);
  const setItem = jest.spyOn(adapters.keyValueStorage, 'setItem');

  await Promise.all(buildPoints(2100).map(queue.enqueuePoint));

  const writtenLengths = setItem.mock.calls.map(([, value]) => value.length);
  expect(writtenLengths.slice(2000)).toEqual(writtenLengths.slice(0, 100));
});

it('leaves no key in storage when emptied', async () => {
  const adapters = createFakeAdapters();
  const queue = createPointQueue(adapters);
  await Promise.all(buildPoints(60).map(queue.enqueuePoint));

  await queue.removeOldestPoints(Infinity);

  expect(adapters.keyValueStorage.entries.size).toBe(0);
});

it('keeps a point in memory when storage fails', async () => {
  const adapters = createFakeAdapters();
  const queue = createPointQueue(adapters);
  jest
    .spyOn(adapters.keyValueStorage, 'setItem')
    .mockRejectedValue(new Error('Disk full'));

  await Promise.all(buildPoints(1).map(queue.enqueuePoint));

  expect(queue.getOldestPoints(1)).toEqual(buildPoints(1));
});
