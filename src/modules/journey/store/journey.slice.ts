import {
  type CaseReducer,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';
import type { Journey, JourneyStatus } from '../../../core/api/api.types';
import { INITIAL_SAFETY_STATE } from '../../../core/domain';
import { signedOut } from '../../auth/store/session.slice';
import {
  confirmCommand,
  enqueueCommand,
  rejectCommand,
} from './command.reducer';
import {
  createJourneyRecord,
  extractConfirmedStatus,
  type JourneyRecord,
} from './journey-record.model';

export interface JourneySliceState {
  record: JourneyRecord | null;
}

const initialState: JourneySliceState = { record: null };

/** Creates a reducer that does nothing without a journey. */
function createRecordReducer<Payload>(
  updateRecord: (record: JourneyRecord, payload: Payload) => void,
): CaseReducer<JourneySliceState, PayloadAction<Payload>> {
  return ({ record }, { payload }) => {
    if (record) {
      updateRecord(record, payload);
    }
  };
}

export const journeySlice = createSlice({
  name: 'journey',
  initialState,
  reducers: {
    journeyOpened: (_state, { payload: journey }: PayloadAction<Journey>) => ({
      record: createJourneyRecord(journey),
    }),
    journeyErased: () => initialState,
    commandQueued: createRecordReducer(enqueueCommand),
    commandConfirmed: createRecordReducer(confirmCommand),
    commandRejected: createRecordReducer(rejectCommand),
    commandDelayed: createRecordReducer((record, commandId: string) => {
      const command = record.commands.find(({ id }) => id === commandId);
      if (command) {
        command.isDelayed = true;
      }
    }),
    statusReceived: createRecordReducer((record, status: JourneyStatus) => {
      // A status poll that overlapped the selfie upload can arrive after its reply.
      const isOutdated =
        record.confirmed.arrival?.isAwaitingSelfie === false &&
        status.selfieDeadlineAt !== null;
      if (!isOutdated) {
        record.confirmed = extractConfirmedStatus(status, record.confirmed);
      }
    }),
    pointsAcknowledged: createRecordReducer((record, serverTime: string) => {
      record.lastSignalAtMs = Date.parse(serverTime);
    }),
    journeyNotFound: createRecordReducer<void>(record => {
      record.confirmed.safety = { ...INITIAL_SAFETY_STATE, state: 'cancelled' };
    }),
    trackingClaimed: createRecordReducer<void>(record => {
      record.isTrackedElsewhere = false;
    }),
    vehicleUpdated: createRecordReducer(
      (record, vehicle: Journey['vehicle']) => {
        record.details.vehicle = vehicle;
      },
    ),
    /** Mirrors the server's revocation, in case the phone goes offline before the next status. */
    trustedPersonChanged: createRecordReducer(
      (record, person: { id: string; phoneE164: string | null }) => {
        const recipient = record.confirmed.recipients.find(
          ({ trustedPersonId }) => trustedPersonId === person.id,
        );
        if (recipient && recipient.phoneE164 !== person.phoneE164) {
          record.revokedRecipientIds.push(recipient.id);
        }
      },
    ),
    updateShown: createRecordReducer((record, key: string) => {
      record.shownUpdateKeys.push(key);
    }),
    missedCheckInDismissed: createRecordReducer<void>(record => {
      record.dismissedSequenceNumber = Math.max(
        record.closedSequenceNumber,
        record.confirmed.safety.alert?.missedSequenceNumber ?? 0,
      );
    }),
    journeyDismissed: createRecordReducer<void>(record => {
      record.isDismissed = true;
      record.rejectedAlert = null;
    }),
  },
  extraReducers: builder => builder.addCase(signedOut, () => initialState),
});

export const {
  journeyOpened,
  journeyErased,
  commandQueued,
  commandConfirmed,
  commandRejected,
  commandDelayed,
  statusReceived,
  pointsAcknowledged,
  journeyNotFound,
  trackingClaimed,
  vehicleUpdated,
  trustedPersonChanged,
  updateShown,
  missedCheckInDismissed,
  journeyDismissed,
} = journeySlice.actions;
