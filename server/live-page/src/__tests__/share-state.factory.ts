import type { OpenShareState } from '../api/api.types.ts';

export const SERVER_TIME = '2027-01-08T23:42:00.000Z';

export function createOpenState(
  overrides: Partial<OpenShareState> = {},
): OpenShareState {
  return {
    state: 'active',
    travellerName: 'Maya',
    mode: 'walk',
    destination: { lat: 51.51, lng: 0, label: 'Home', formatted: 'London' },
    vehicle: null,
    timeZone: 'Europe/London',
    position: { lat: 51.5, lng: 0, accuracyM: 12, recordedAt: SERVER_TIME },
    batteryLevel: 0.64,
    etaAt: '2027-01-08T23:55:00.000Z',
    remainingDistanceM: 1100,
    travelledM: 0,
    progressFraction: 0,
    routeVersion: 1,
    pendingCheckIn: null,
    alert: null,
    alertResolvedAt: null,
    serverTime: SERVER_TIME,
    ...overrides,
  };
}

export function createAlertState(overrides: Partial<OpenShareState> = {}) {
  return createOpenState({
    state: 'escalated',
    alert: {
      cause: 'stop',
      occurredAt: SERVER_TIME,
      travellerPhoneE164: '+447700900123',
    },
    ...overrides,
  });
}
