import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import type { LocationPoint } from '../../../core/domain';
import { signedOut } from '../../auth/store/session.slice';
import { journeyErased, journeyOpened } from './journey.slice';
import { clockMovedBack } from './tracking.slice';

/** Changes on every fix, sampled or not, and is never stored. */
export interface PositionState {
  latestPoint: LocationPoint | null;
}

const initialState: PositionState = { latestPoint: null };

export const positionSlice = createSlice({
  name: 'position',
  initialState,
  reducers: {
    positionChanged: (
      _state,
      { payload: latestPoint }: PayloadAction<LocationPoint>,
    ) => ({ latestPoint }),
  },
  extraReducers: builder =>
    builder.addMatcher(
      isAnyOf(journeyOpened, journeyErased, clockMovedBack, signedOut),
      () => initialState,
    ),
});

export const { positionChanged } = positionSlice.actions;
