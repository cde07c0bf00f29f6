import type {
  ArriveCommand,
  LocationPoint,
  TravellerCommand,
} from '../../../core/domain';

type PhoneCommand =
  | Exclude<TravellerCommand, ArriveCommand>
  | (ArriveCommand & { awaitSelfie: boolean });

/** A command that the server has not confirmed. */
export type QueuedCommand = PhoneCommand & {
  id: string;
  /** Unconfirmed for long enough that the app offers the phone's own SMS. */
  isDelayed: boolean;
  /**
   * The position at "I'm OK" or "I'm safe", from which the server reroutes. A
   * later position would make a detour after the answer the planned route.
   */
  answerPoint?: LocationPoint | null;
};

/** The conditional type applies `Omit` to each member of the union separately. */
export type CommandInput<Command = PhoneCommand> = Command extends unknown
  ? Omit<Command, 'id' | 'occurredAt'>
  : never;

/** "Alert my people" or "I need help". */
export function isHelpCommand(command: QueuedCommand): boolean {
  return (
    command.type === 'alert' ||
    (command.type === 'checkIn' && command.outcome === 'help')
  );
}

export function isAlertCommand(command: QueuedCommand): boolean {
  return (
    isHelpCommand(command) ||
    (command.type === 'checkIn' && command.outcome === 'missed')
  );
}

/** "I'm OK" or "I'm safe", after which the server may plan a new route. */
export function isResumingCommand(command: CommandInput): boolean {
  return (
    command.type === 'resolve' ||
    (command.type === 'checkIn' && command.outcome === 'ok')
  );
}

export function isEndingCommand(command: QueuedCommand): boolean {
  return command.type === 'arrive' || command.type === 'cancel';
}

export function isPendingCheckInCommand(command: QueuedCommand): boolean {
  return command.type === 'checkIn' && command.outcome === 'pending';
}
