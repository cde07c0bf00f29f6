import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import type { DetectionState, LocationPoint } from '../../../core/domain';
import { signedOut } from '../../auth/store/session.slice';
import { commandRejected, journeyOpened } from './journey.slice';

export interface TrackingState {
  lastSampledPoint: LocationPoint | null;
  /** Null before the first point. */
  detection: DetectionState | null;
  batteryLevel: number | null;
}

const initialState: TrackingState = {
  lastSampledPoint: null,
  detection: null,
  batteryLevel: null,
};

export const trackingSlice = createSlice({
  name: 'tracking',
  initialState,
  reducers: {
    pointSampled: (_state, { payload }: PayloadAction<TrackingState>) =>
      payload,
    clockMovedBack: () => initialState,
    coordinatesErased: () => initialState,
  },
  extraReducers: builder =>
    builder
      .addCase(commandRejected, ({ detection }, { payload: command }) => {
        // Otherwise the rule would queue the refused arrival again at once.
        if (detection && command.type === 'arrive') {
          detection.arrival = null;
        }
      })
      .addMatcher(isAnyOf(journeyOpened, signedOut), () => initialState),
});

export const { pointSampled, clockMovedBack, coordinatesErased } =
  trackingSlice.actions;
