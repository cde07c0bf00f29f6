import { createSelector } from '@reduxjs/toolkit';
import {
  createDetectionState,
  type DetectionState,
  getFinding,
  getProgress,
  type JourneyPlan,
  type LatLng,
  type LocationPoint,
  prepareJourneyPlan,
  restartDetection,
  splitRoute,
} from '../../../core/domain';
import type { RootState } from '../../../store';
import { createStableSelector } from '../../../store/stable-selector.util';
import {
  selectJourney,
  selectJourneyState,
  selectSafety,
} from './journey.selector';
import type { JourneyRoute } from './route.slice';

interface ProgressView {
  travelledM: number;
  remainingDistanceM: number;
  /** The ETA is the current time plus this. */
  remainingDurationMs: number;
  /** From 0 to 1. */
  fraction: number;
}

/** Null once the server has confirmed the journey's end. */
export function selectRoute({ route }: RootState): JourneyRoute | null {
  return route.current;
}

export function selectIsRouteOutdated({ journey, route }: RootState): boolean {
  return journey.record?.confirmed.routeVersion !== route.current?.routeVersion;
}

/** Null while waiting for the first fix. */
export function selectPosition({
  position,
  tracking,
}: RootState): LocationPoint | null {
  return position.latestPoint ?? tracking.detection?.latestPoint ?? null;
}

export const selectPlan = createSelector(
  [selectJourney, selectRoute],
  (journey, route): JourneyPlan | null =>
    journey &&
    route &&
    prepareJourneyPlan({
      ...route,
      mode: journey.mode,
      startedAtMs: Date.parse(journey.startedAt),
    }),
);

/** The stored detection state, restarted at the latest "I'm OK" or "I'm safe". */
export const selectDetection = createSelector(
  [
    ({ tracking }: RootState) => tracking.detection,
    ({ journey }: RootState) => journey.record?.confirmed.overdueAt,
    (state: RootState) => selectSafety(state)?.answeredAt,
  ],
  (storedDetection, overdueAt, answeredAt): DetectionState => {
    const detection =
      storedDetection ??
      createDetectionState(overdueAt ? Date.parse(overdueAt) : null);
    return answeredAt
      ? restartDetection(detection, Date.parse(answeredAt))
      : detection;
  },
);

export const selectProgress = createStableSelector(
  [selectPlan, selectDetection],
  (plan, detection): ProgressView | null => {
    if (!plan) {
      return null;
    }
    // With nowMs 0, etaAtMs is a duration, and the selector needs no clock.
    const { etaAtMs: remainingDurationMs, ...progress } = getProgress(
      detection,
      plan,
      0,
    );
    return { ...progress, remainingDurationMs };
  },
);

/** Null for a journey without a route. */
export const selectRouteSections = createStableSelector(
  [selectPlan, (state: RootState) => selectProgress(state)?.travelledM ?? 0],
  (plan, travelledM): { travelled: LatLng[]; remaining: LatLng[] } | null =>
    plan?.route ? splitRoute(plan.route, travelledM) : null,
);

/** Reaching the destination never resolves an alert, so the app asks the traveller. */
export function selectIsAtDestinationDuringAlert(state: RootState): boolean {
  const plan = selectPlan(state);
  // nowMs is 0, because only the overdue rule reads it.
  return (
    selectJourneyState(state) === 'escalated' &&
    plan !== null &&
    getFinding(selectDetection(state), plan, 0) === 'arrival'
  );
}
