import type { JourneyStatus } from '../../../core/api/api.types';
import { type AlertCause, isBefore, isOpenState } from '../../../core/domain';
import { extractConfirmedStatus, type JourneyRecord } from './journey-record';
import {
  isAlertCommand,
  isPendingCheckInCommand,
  isResumingCommand,
  type QueuedCommand,
} from './queued-command';

function getAlertCause(alertCommand: QueuedCommand): AlertCause {
  if (alertCommand.type !== 'checkIn') {
    return 'manual';
  }
  return alertCommand.outcome === 'help'
    ? 'help'
    : (alertCommand.reason ?? 'stop');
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
    record.commands = record.commands.filter(
      queued =>
        !(
          queued.type === 'checkIn' &&
          queued.outcome === 'pending' &&
          queued.sequenceNumber === sequenceNumber
        ),
    );
  }
  if (isAlertCommand(command)) {
    // Sent first, an automatic arrival would end the journey and void the alert.
    record.commands = record.commands.filter(
      queued => !(queued.type === 'arrive' && queued.isAutomatic),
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
  record.commands = record.commands.filter(({ id }) => id !== command.id);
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
  record.commands = record.commands.filter(({ id }) => id !== command.id);
  if (isResumingCommand(command) && status.state === 'active') {
    record.lastSignalAtMs = Date.parse(status.serverTime);
  }
  const isHelpRequest =
    command.type === 'alert' ||
    (command.type === 'checkIn' && command.outcome === 'help');
  // A later alert time means that the server also escalated while the command was unsent.
  if (
    isHelpRequest &&
    status.alert &&
    !isBefore(command.occurredAt, status.alert.occurredAt)
  ) {
    record.ownAlertAt = status.alert.occurredAt;
  }
}
