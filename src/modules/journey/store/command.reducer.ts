import type { JourneyStatus } from '../../../core/api/api.types';
import { type AlertCause, isBefore, isOpenState } from '../../../core/domain';
import {
  extractConfirmedStatus,
  type JourneyRecord,
} from './journey-record.model';
import {
  isAlertCommand,
  isHelpCommand,
  isPendingCheckInCommand,
  isResumingCommand,
  type QueuedCommand,
} from './queued-command.model';

function getAlertCause(alertCommand: QueuedCommand): AlertCause {
  if (alertCommand.type !== 'checkIn') {
    return 'manual';
  }
  return alertCommand.outcome === 'help'
    ? 'help'
    : (alertCommand.reason ?? 'stop');
}

function removeCommands(
  record: JourneyRecord,
  shouldRemove: (command: QueuedCommand) => boolean,
): void {
  record.commands = record.commands.filter(command => !shouldRemove(command));
}

export function enqueueCommand(
  record: JourneyRecord,
  command: QueuedCommand,
): void {
  if (command.type === 'checkIn' && command.outcome !== 'pending') {
    const { sequenceNumber } = command;
    record.closedSequenceNumber = Math.max(
      record.closedSequenceNumber,
      sequenceNumber,
    );
    removeCommands(
      record,
      queued =>
        queued.type === 'checkIn' &&
        queued.outcome === 'pending' &&
        queued.sequenceNumber === sequenceNumber,
    );
  }
  if (isAlertCommand(command)) {
    // Sent first, an automatic arrival would end the journey and void the alert.
    removeCommands(
      record,
      queued => queued.type === 'arrive' && queued.isAutomatic,
    );
  }
  record.commands.push(command);
  record.rejectedCheckIn = null;
  record.isDismissed = false;
  if (!isPendingCheckInCommand(command)) {
    record.rejectedAlert = null;
  }
}

export function rejectCommand(
  record: JourneyRecord,
  command: QueuedCommand,
): void {
  removeCommands(record, ({ id }) => id === command.id);
  if (isAlertCommand(command)) {
    record.rejectedAlert = {
      cause: getAlertCause(command),
      occurredAt: command.occurredAt,
    };
  } else if (isPendingCheckInCommand(command) && record.commands.length === 0) {
    record.rejectedCheckIn = command;
  }
}

export function confirmCommand(
  record: JourneyRecord,
  { command, status }: { command: QueuedCommand; status: JourneyStatus },
): void {
  record.confirmed = extractConfirmedStatus(status, record.confirmed);
  if (isAlertCommand(command) && !isOpenState(status.state)) {
    rejectCommand(record, command);
    return;
  }
  removeCommands(record, ({ id }) => id === command.id);
  if (isResumingCommand(command) && status.state === 'active') {
    record.lastSignalAtMs = Date.parse(status.serverTime);
  }
  // A later alert time means that the server also escalated while the command was unsent.
  if (
    isHelpCommand(command) &&
    status.alert &&
    !isBefore(command.occurredAt, status.alert.occurredAt)
  ) {
    record.ownAlertAt = status.alert.occurredAt;
  }
}
