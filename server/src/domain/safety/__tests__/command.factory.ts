import { getTimeMs, getTimestamp } from '../../__tests__/detection.factory.ts';
import { applyCommand, INITIAL_SAFETY_STATE } from '../../index.ts';

/** `fields.receivedS` is the time at which `applyCommands` applies it; `occurredS` by default. */
export const createCommand = (type, occurredS, fields = {}) => ({
  type,
  id: `command-${occurredS}`,
  isAutomatic: false,
  occurredAt: getTimestamp(occurredS),
  receivedS: occurredS,
  ...fields,
});

export const createCheckIn = (outcome, occurredS, fields = {}) =>
  createCommand('checkIn', occurredS, {
    outcome,
    sequenceNumber: 1,
    ...fields,
  });

/** Returns the final state, with the effects of all commands. */
export function applyCommands(commands) {
  let safety = INITIAL_SAFETY_STATE;
  const events = [];
  const messages = [];
  for (const command of commands) {
    const decision = applyCommand(
      safety,
      command,
      getTimeMs(command.receivedS),
    );
    safety = decision.safety;
    events.push(...decision.events);
    messages.push(...decision.messages);
  }
  return {
    ...safety,
    events,
    messages,
    eventTypes: events.map(event => event.type),
    messageKinds: messages.map(message => message.kind),
  };
}
