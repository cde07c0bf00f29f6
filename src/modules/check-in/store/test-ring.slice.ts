import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface TestRingState {
  /** In server time. Null while no test ring sounds. */
  deadlineAtMs: number | null;
}

const initialState: TestRingState = { deadlineAtMs: null };

export const testRingSlice = createSlice({
  name: 'testRing',
  initialState,
  reducers: {
    testRingStarted: (
      _state,
      { payload: deadlineAtMs }: PayloadAction<number>,
    ) => ({ deadlineAtMs }),
    testRingStopped: () => initialState,
  },
});

export const { testRingStarted, testRingStopped } = testRingSlice.actions;
