import { describe, expect, it } from 'vitest';
import { getTimestamp, START_MS } from '../../__tests__/detection.factory.ts';
import { applyCommand, INITIAL_SAFETY_STATE } from '../../index.ts';
import {
  applyCommands,
  createCheckIn,
  createCommand,
} from './command.factory.ts';

const ALERT = createCommand('alert', 10);
const COMMANDS_BY_STATE = {
  active: [],
  checkInPending: [createCheckIn('pending', 10)],
  escalated: [ALERT],
};

const applyInState = (state, command) =>
  applyCommands([...COMMANDS_BY_STATE[state], command]);

describe.each(Object.keys(COMMANDS_BY_STATE))('in the %s state', state => {
  it.each([
    ['alert', 'escalated', 'alert'],
    ['arrive', 'arrived', 'arrived'],
    ['cancel', 'cancelled', 'ended'],
  ])('%s leads to %s with an %s message', (type, expectedState, kind) => {
    const result = applyInState(state, createCommand(type, 20));

    expect(result.state).toBe(expectedState);
    expect(result.messages.at(-1)).toMatchObject({
      kind,
      occurredAt: getTimestamp(20),
    });
  });
});

describe('no signal', () => {
  it('escalates an active journey', () => {
    expect(applyCommands([createCommand('noSignal', 600)])).toMatchObject({
      state: 'escalated',
      eventTypes: ['signalLost'],
      messages: [{ kind: 'alert', cause: 'noSignal' }],
    });
  });

  it.each(['checkInPending', 'escalated'])(
    'changes nothing in the %s state',
    state => {
      expect(applyInState(state, createCommand('noSignal', 600))).toEqual(
        applyCommands(COMMANDS_BY_STATE[state]),
      );
    },
  );
});

describe('"I\'m safe"', () => {
  it('resolves an alert of the same time', () => {
    expect(applyCommands([ALERT, createCommand('resolve', 10)])).toMatchObject({
      state: 'active',
      answeredAt: getTimestamp(10),
      eventTypes: ['manualAlert', 'alertResolved'],
      messageKinds: ['alert', 'resolved'],
    });
  });

  it('changes nothing when it precedes the alert by 1 ms', () => {
    expect(
      applyCommands([
        ALERT,
        createCommand('resolve', 9.999, { receivedS: 20 }),
      ]),
    ).toEqual(applyCommands([ALERT]));
  });

  it('leaves a newer no-signal alert when it syncs behind its own alert', () => {
    const commands = [
      createCommand('noSignal', 600),
      createCommand('alert', 100, { receivedS: 700 }),
      createCommand('resolve', 110, { receivedS: 700 }),
    ];

    expect(applyCommands(commands).state).toBe('escalated');
  });

  it('resolves an alert that was dated in the future', () => {
    const commands = [
      createCommand('alert', 9000, { receivedS: 10 }),
      createCommand('resolve', 20),
    ];

    expect(applyCommands(commands).state).toBe('active');
  });
});

describe('the end of a journey', () => {
  const automaticArrival = createCommand('arrive', 20, { isAutomatic: true });

  it('marks the message of an automatic arrival', () => {
    expect(applyCommands([automaticArrival]).messages).toMatchObject([
      { kind: 'arrived', isAutomatic: true },
    ]);
  });

  it.each(['checkInPending', 'escalated'])(
    'ignores an automatic arrival in the %s state',
    state => {
      expect(applyInState(state, automaticArrival)).toEqual(
        applyCommands(COMMANDS_BY_STATE[state]),
      );
    },
  );

  it('resolves an alert before a manual arrival', () => {
    expect(
      applyCommands([ALERT, automaticArrival, createCommand('arrive', 30)])
        .messageKinds,
    ).toEqual(['alert', 'resolved', 'arrived']);
  });

  it.each([
    ['active', false],
    ['escalated', true],
  ])('cancels from %s with hasUnresolvedAlert %s', (state, expected) => {
    expect(
      applyInState(state, createCommand('cancel', 20)).messages.at(-1)
        .hasUnresolvedAlert,
    ).toBe(expected);
  });

  it.each(['arrive', 'cancel'])('ignores an alert after %s', type => {
    const end = createCommand(type, 5);

    expect(applyCommands([end, ALERT])).toEqual(applyCommands([end]));
  });
});

describe('applyCommand', () => {
  it('returns the same state object when nothing changes', () => {
    expect(
      applyCommand(INITIAL_SAFETY_STATE, createCommand('resolve', 0), START_MS)
        .safety,
    ).toBe(INITIAL_SAFETY_STATE);
  });

  it('recognizes a retry by its id alone', () => {
    const commands = [
      ALERT,
      createCommand('resolve', 20),
      createCommand('alert', 30, { id: ALERT.id }),
    ];

    expect(applyCommands(commands).state).toBe('active');
  });

  it('keeps at most 32 idempotency keys', () => {
    const alerts = Array.from({ length: 50 }, (_, index) =>
      createCommand('alert', index),
    );

    expect(applyCommands(alerts).commandKeys).toHaveLength(32);
  });
});
