import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { User } from '../../../core/api/api.types';

export interface SessionState {
  /** The owner of the phone's data. It stays while the session is expired. */
  user: User | null;
  isExpired: boolean;
}

const initialState: SessionState = { user: null, isExpired: false };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    signedIn: (_state, { payload: user }: PayloadAction<User>) => ({
      user,
      isExpired: false,
    }),
    signedOut: () => initialState,
    userReceived(state, { payload: user }: PayloadAction<User>) {
      if (state.user?.id === user.id) {
        state.user = user;
      }
    },
    sessionExpired(state) {
      state.isExpired = state.user !== null;
    },
  },
});

export const { signedIn, signedOut, userReceived, sessionExpired } =
  sessionSlice.actions;
