import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { CHECK_IN_OUTCOMES } from '../../enums.ts';
import {
  applyCommands,
  createCheckIn,
  createCommand,
} from './command.factory.ts';

const OPTIONS = { seed: 1, numRuns: 300 };
/** Later than every generated command. */
const END_S = 10_000;

const historyArbitrary = fc
  .array(
    fc.record({
      type: fc.oneof(
        { weight: 15, arbitrary: fc.constant('checkIn') },
        { weight: 15, arbitrary: fc.constantFrom('resolve', 'checkInTimeout') },
        { weight: 4, arbitrary: fc.constantFrom('alert', 'noSignal') },
        { weight: 1, arbitrary: fc.constantFrom('arrive', 'cancel') },
      ),
      outcome: fc.constantFrom(...CHECK_IN_OUTCOMES),
      sequenceNumber: fc.integer({ min: 1, max: 5 }),
      isAutomatic: fc.boolean(),
      delayS: fc.constantFrom(0, 0, 5, 200),
    }),
    { maxLength: 25, size: 'max' },
  )
  .map(items =>
    items.map(({ type, delayS, ...fields }, index) =>
      createCommand(type, index * 40 - delayS, {
        ...fields,
        id: String(index),
        receivedS: index * 40,
      }),
    ),
  );

const activeHistoryArbitrary = historyArbitrary.filter(
  history => applyCommands(history).state === 'active',
);

describe('applyCommand after any history', () => {
  it('has a check-in exactly while pending and an alert exactly while escalated', () => {
    fc.assert(
      fc.property(historyArbitrary, history => {
        const { state, pendingCheckIn, alert } = applyCommands(history);

        expect(pendingCheckIn !== null).toBe(state === 'checkInPending');
        expect(alert !== null).toBe(state === 'escalated');
      }),
      OPTIONS,
    );
  });

  it('leaves recipients with a last message that matches the state', () => {
    const expectedKinds = {
      active: [undefined, 'resolved'],
      checkInPending: [undefined, 'resolved'],
      escalated: ['alert'],
      arrived: ['arrived'],
      cancelled: ['ended'],
    };
    fc.assert(
      fc.property(historyArbitrary, history => {
        const { state, messageKinds } = applyCommands(history);

        expect(expectedKinds[state]).toContain(messageKinds.at(-1));
      }),
      OPTIONS,
    );
  });

  it('ignores an immediate retry of any command', () => {
    fc.assert(
      fc.property(historyArbitrary, history => {
        expect(
          applyCommands(history.flatMap(command => [command, command])),
        ).toEqual(applyCommands(history));
      }),
      OPTIONS,
    );
  });

  it('ignores a delayed retry of any traveller command that took effect', () => {
    fc.assert(
      fc.property(historyArbitrary, history => {
        const countEvents = commandCount =>
          applyCommands(history.slice(0, commandCount)).events.length;
        const retries = history
          .filter(
            ({ type }, index) =>
              type !== 'noSignal' &&
              type !== 'checkInTimeout' &&
              countEvents(index + 1) > countEvents(index),
          )
          .map(command => ({ ...command, receivedS: END_S }));

        expect(applyCommands([...history, ...retries])).toEqual(
          applyCommands(history),
        );
      }),
      OPTIONS,
    );
  });

  it('alerts when the next check-in goes unanswered', () => {
    fc.assert(
      fc.property(activeHistoryArbitrary, history => {
        const sequenceNumber = applyCommands(history).lastSequenceNumber + 1;
        const checkIn = [
          createCheckIn('pending', END_S, { sequenceNumber }),
          createCommand('checkInTimeout', END_S + 60),
        ];

        expect(applyCommands([...history, ...checkIn]).state).toBe('escalated');
      }),
      OPTIONS,
    );
  });

  it('sends at most one alert, and resolves it, when "I\'m OK" races the deadline', () => {
    const orderArbitrary = fc.shuffledSubarray(
      ['ok', 'ok', 'missed', 'pending', 'timeout', 'timeout'],
      { minLength: 5 },
    );
    fc.assert(
      fc.property(activeHistoryArbitrary, orderArbitrary, (history, order) => {
        const before = applyCommands(history);
        const sequenceNumber = before.lastSequenceNumber + 1;
        const race = order.map(name =>
          name === 'timeout'
            ? createCommand('checkInTimeout', END_S + 60)
            : createCheckIn(name, END_S + 59, {
                sequenceNumber,
                receivedS: END_S + 60,
              }),
        );
        const after = applyCommands([
          ...history,
          createCheckIn('pending', END_S, { sequenceNumber }),
          ...race,
        ]);

        expect(after.state).toBe('active');
        expect([[], ['alert', 'resolved']]).toContainEqual(
          after.messageKinds.slice(before.messages.length),
        );
      }),
      OPTIONS,
    );
  });
});
