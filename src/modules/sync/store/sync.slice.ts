import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { signedOut } from '../../auth/store/session.slice';

export interface SyncState {
  /** The store and the point queue have been read from storage. */
  isRestored: boolean;
  isOffline: boolean;
  /** The last request of the queue failed and will be retried. */
  isRetrying: boolean;
  queuedPointCount: number;
  /** The message of the last 4xx reply to a queued request. */
  rejectionMessage: string | null;
}

const initialState: SyncState = {
  isRestored: false,
  isOffline: false,
  isRetrying: false,
  queuedPointCount: 0,
  rejectionMessage: null,
};

export const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    syncStateChanged(
      state,
      { payload: changes }: PayloadAction<Partial<SyncState>>,
    ) {
      Object.assign(state, changes);
    },
  },
  extraReducers: builder =>
    builder.addCase(signedOut, state => {
      state.rejectionMessage = null;
    }),
});

export const { syncStateChanged } = syncSlice.actions;
