import { createSelector } from '@reduxjs/toolkit';
import type { JourneyRecipient } from '../../../core/api/api.types';
import {
  applyCommand,
  isOpenState,
  type JourneyState,
  type SafetyState,
} from '../../../core/domain';
import type { RootState } from '../../../store';
import { createStableSelector } from '../../../store/stable-selector.util';
import type { JourneyDetails, JourneyRecord } from './journey-record.model';
import type { QueuedCommand } from './queued-command.model';

const NO_COMMANDS: QueuedCommand[] = [];

export function selectJourneyRecord({
  journey,
}: RootState): JourneyRecord | null {
  return journey.record;
}

/** Also set for an ended journey, until its end is synced and dismissed. */
export function selectJourney({ journey }: RootState): JourneyDetails | null {
  return journey.record?.details ?? null;
}

/** False if the journey was erased or replaced, such as during a request. */
export function selectIsCurrentJourney(
  state: RootState,
  journeyId: string,
): boolean {
  return selectJourney(state)?.id === journeyId;
}

/** Oldest first. */
export function selectUnsentCommands({ journey }: RootState): QueuedCommand[] {
  return journey.record?.commands ?? NO_COMMANDS;
}

/** The confirmed state with the unsent commands applied to it. */
export const selectSafety = createSelector(
  [selectJourneyRecord],
  (record): SafetyState | null => {
    if (!record) {
      return null;
    }
    const { confirmed, commands, rejectedCheckIn } = record;
    // rejectedCheckIn is set only while commands is empty.
    const localCommands = rejectedCheckIn ? [rejectedCheckIn] : commands;
    return localCommands.reduce(
      (safety, command) =>
        applyCommand(safety, command, Date.parse(command.occurredAt)).safety,
      confirmed.safety,
    );
  },
);

/** Includes the unsent commands, so it can differ from the server's state. */
export function selectJourneyState(state: RootState): JourneyState | null {
  return selectSafety(state)?.state ?? null;
}

export function selectIsJourneyOpen(state: RootState): boolean {
  const journeyState = selectJourneyState(state);
  return journeyState !== null && isOpenState(journeyState);
}

export function selectIsTrackedElsewhere(state: RootState): boolean {
  return (
    selectIsJourneyOpen(state) &&
    selectJourneyRecord(state)?.isTrackedElsewhere === true
  );
}

export function selectIsTracking(state: RootState): boolean {
  return selectIsJourneyOpen(state) && !selectIsTrackedElsewhere(state);
}

export function selectIsOpenOnServer({ journey }: RootState): boolean {
  return (
    journey.record !== null &&
    isOpenState(journey.record.confirmed.safety.state)
  );
}

/** Without people who were removed. */
export const selectRecipients = createStableSelector(
  [selectJourneyRecord],
  (record): JourneyRecipient[] =>
    record?.confirmed.recipients.filter(
      ({ id }) => !record.revokedRecipientIds.includes(id),
    ) ?? [],
);

/** The recipients who have not opted out: those to count, text or call. */
export const selectActiveRecipients = createSelector(
  [selectRecipients],
  recipients => recipients.filter(recipient => !recipient.optedOut),
);

/** Also true when no active recipient is left. */
export function selectHasEveryRecipientFailed(state: RootState): boolean {
  return (
    selectJourney(state) !== null &&
    selectActiveRecipients(state).every(
      ({ lastMessageStatus }) => lastMessageStatus === 'failed',
    )
  );
}
