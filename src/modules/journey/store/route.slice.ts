import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import type { Journey, Place, PlannedRoute } from '../../../core/api/api.types';
import { signedOut } from '../../auth/store/session.slice';
import { journeyOpened } from './journey.slice';
import { coordinatesErased } from './tracking.slice';

export interface JourneyRoute extends PlannedRoute {
  destination: Place;
  routeVersion: number;
}

export interface RouteState {
  current: JourneyRoute | null;
}

const initialState: RouteState = { current: null };

function storeRoute(
  _state: RouteState,
  { payload: journey }: PayloadAction<Journey>,
): RouteState {
  const { destination, routeGeometry, distanceM, durationS, routeVersion } =
    journey;
  return {
    current: destination && {
      destination,
      routeGeometry,
      distanceM,
      durationS,
      routeVersion,
    },
  };
}

export const routeSlice = createSlice({
  name: 'route',
  initialState,
  reducers: { routeReceived: storeRoute },
  extraReducers: builder =>
    builder
      .addCase(journeyOpened, storeRoute)
      .addMatcher(isAnyOf(coordinatesErased, signedOut), () => initialState),
});

export const { routeReceived } = routeSlice.actions;
