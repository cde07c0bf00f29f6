import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface ServerClockState {
  /** Server time minus device time. */
  offsetMs: number;
}

const initialState: ServerClockState = { offsetMs: 0 };

export const serverClockSlice = createSlice({
  name: 'serverClock',
  initialState,
  reducers: {
    clockOffsetMeasured(state, { payload: offsetMs }: PayloadAction<number>) {
      state.offsetMs = offsetMs;
    },
  },
});

export const { clockOffsetMeasured } = serverClockSlice.actions;
