import { describe, expect, it } from 'vitest';
import { getTimestamp } from '../../__tests__/detection.factory.ts';
import {
  applyCommands,
  createCheckIn,
  createCommand,
} from './command.factory.ts';

const PENDING = createCheckIn('pending', 0, { reason: 'offRoute' });
const TIMEOUT = createCommand('checkInTimeout', 60);

describe('opening a check-in', () => {
  it('sets the deadline 60 s after receipt', () => {
    expect(applyCommands([{ ...PENDING, receivedS: 20 }])).toMatchObject({
      state: 'checkInPending',
      pendingCheckIn: {
        sequenceNumber: 1,
        reason: 'offRoute',
        openedAt: getTimestamp(0),
        deadlineAt: getTimestamp(80),
      },
      messages: [],
    });
  });

  it.each([
    ['stop', 'stopDetected'],
    ['offRoute', 'offRoute'],
    ['overdue', 'overdueDetected'],
  ])('records the reason %s as %s', (reason, eventType) => {
    expect(applyCommands([{ ...PENDING, reason }]).eventTypes).toEqual([
      eventType,
      'checkInSent',
    ]);
  });

  it('opens once when both sides report the same number', () => {
    expect(applyCommands([PENDING, createCheckIn('pending', 10)])).toEqual(
      applyCommands([PENDING]),
    );
  });

  it('never opens an answered number', () => {
    expect(
      applyCommands([createCheckIn('ok', 10), createCheckIn('pending', 500)])
        .state,
    ).toBe('active');
  });

  it('leaves an escalated journey escalated', () => {
    expect(applyCommands([createCommand('alert', 0), PENDING]).state).toBe(
      'escalated',
    );
  });
});

describe('a missed check-in', () => {
  it('stays pending 1 ms before the deadline', () => {
    expect(
      applyCommands([PENDING, createCommand('checkInTimeout', 59.999)]).state,
    ).toBe('checkInPending');
  });

  it('escalates at the deadline with its reason as the cause', () => {
    expect(applyCommands([PENDING, TIMEOUT])).toMatchObject({
      state: 'escalated',
      messages: [
        { kind: 'alert', cause: 'offRoute', occurredAt: getTimestamp(60) },
      ],
    });
  });

  it('escalates before the deadline when the phone reports it', () => {
    expect(
      applyCommands([PENDING, createCheckIn('missed', 45)]).messageKinds,
    ).toEqual(['alert']);
  });

  it('alerts once when both sides time out', () => {
    expect(
      applyCommands([PENDING, TIMEOUT, createCheckIn('missed', 61)])
        .messageKinds,
    ).toEqual(['alert']);
  });

  it('escalates with a whole timeline when it ran offline', () => {
    expect(
      applyCommands([createCheckIn('missed', 360, { receivedS: 500 })]),
    ).toMatchObject({
      state: 'escalated',
      events: [
        { type: 'stopDetected', at: getTimestamp(300) },
        { type: 'checkInSent', at: getTimestamp(300) },
        { type: 'checkInMissed', at: getTimestamp(360) },
      ],
    });
  });

  it('is ignored after an answer to that number', () => {
    expect(
      applyCommands([
        PENDING,
        createCheckIn('ok', 10),
        createCheckIn('missed', 200),
      ]).messages,
    ).toEqual([]);
  });

  it('is ignored after its alert was resolved', () => {
    const commands = [
      PENDING,
      TIMEOUT,
      createCommand('resolve', 70),
      createCheckIn('missed', 75),
    ];

    expect(applyCommands(commands).state).toBe('active');
  });

  it('escalates when an offline phone reused the number after "I\'m safe"', () => {
    const commands = [
      PENDING,
      TIMEOUT,
      createCommand('resolve', 70),
      createCheckIn('missed', 430),
    ];

    expect(applyCommands(commands).messageKinds).toEqual([
      'alert',
      'resolved',
      'alert',
    ]);
  });
});

describe('"I\'m OK"', () => {
  it('resumes the journey without a message', () => {
    expect(
      applyCommands([PENDING, createCheckIn('ok', 59), TIMEOUT]),
    ).toMatchObject({
      state: 'active',
      answeredAt: getTimestamp(59),
      messages: [],
    });
  });

  it('resolves the alert of its own timeout when it arrives late', () => {
    expect(
      applyCommands([
        PENDING,
        TIMEOUT,
        createCheckIn('ok', 59, { receivedS: 61 }),
      ]),
    ).toMatchObject({
      state: 'active',
      messageKinds: ['alert', 'resolved'],
    });
  });

  it('does not date the resolution before the alert', () => {
    const { messages } = applyCommands([
      PENDING,
      TIMEOUT,
      createCheckIn('ok', 5, { receivedS: 300 }),
    ]);

    expect(messages[1].occurredAt).toBe(getTimestamp(60));
  });

  it.each([
    [
      'a manual alert after the timeout',
      [PENDING, TIMEOUT, createCommand('alert', 65)],
    ],
    [
      'a manual alert that synced after the timeout',
      [PENDING, TIMEOUT, createCommand('alert', 30, { receivedS: 65 })],
    ],
    ['"I need help"', [PENDING, createCheckIn('help', 10)]],
    ['a no-signal alert', [createCommand('noSignal', 60)]],
    [
      'the timeout of another check-in',
      [{ ...PENDING, sequenceNumber: 2 }, TIMEOUT],
    ],
  ])('does not resolve %s', (_name, commands) => {
    expect(applyCommands([...commands, createCheckIn('ok', 70)]).state).toBe(
      'escalated',
    );
  });

  it('does not answer a later check-in', () => {
    expect(
      applyCommands([
        { ...PENDING, sequenceNumber: 2 },
        createCheckIn('ok', 10),
      ]).state,
    ).toBe('checkInPending');
  });
});

describe('"I need help"', () => {
  it.each([
    ['pending', [PENDING]],
    ['unknown to the server', []],
    ['already answered', [PENDING, createCheckIn('ok', 10)]],
    ['already missed', [PENDING, TIMEOUT]],
  ])('sends an alert for a check-in that is %s', (_name, commands) => {
    const { messages } = applyCommands([
      ...commands,
      createCheckIn('help', 61),
    ]);

    expect(messages.at(-1)).toMatchObject({ kind: 'alert', cause: 'help' });
  });
});
