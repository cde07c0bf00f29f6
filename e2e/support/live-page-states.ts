import { expect, type Page } from '@playwright/test';
import type { DevApi } from '../../dev/dev-api';
import type { Account } from './account';
import { expectLiveStatus, waitForLiveMap } from './live-page';
import { LONG_NAMES } from './long-names';
import {
  type SharedJourney,
  type SharedJourneyOptions,
  startSharedJourney,
} from './shared-journey';

type Step = (context: {
  journey: SharedJourney;
  page: Page;
  devApi: DevApi;
}) => Promise<unknown>;

interface LivePageState {
  options?: SharedJourneyOptions;
  stepsBeforeLoad?: Step[];
  stepsAfterLoad?: Step[];
  expectedStatus: string | RegExp;
}

export const STATE_URL_PATTERN = '**/t/*/state';

const TAXI: SharedJourneyOptions = {
  mode: 'taxi',
  vehicle: {
    plate: '4821 KLM',
    description: 'White Toyota',
    driverName: 'Luis',
  },
};

function createLongTextOptions(name: string): SharedJourneyOptions {
  return {
    travellerName: name,
    mode: 'rideHail',
    vehicle: {
      plate: 'WWWWWWWWWWWW',
      description: name,
      driverName: name.slice(0, 30),
    },
    destination: { label: name, formatted: name },
  };
}

const uploadPosition: Step = ({ journey }) => journey.moveTo(0.45);
const sendAlert: Step = ({ journey }) => journey.sendCommand('alert');
const exceedNoSignalTimeout: Step = ({ devApi }) => devApi.advanceClock(601);

function reportCheckIn(outcome: string, reason: string): Step {
  return ({ journey }) =>
    journey.sendCommand('checkin', { outcome, reason, sequenceNumber: 1 });
}

function reportArrival(isAutomatic: boolean): Step {
  return ({ journey }) =>
    journey.sendCommand('arrive', { awaitSelfie: true, isAutomatic });
}

const disableWebGl: Step = ({ page }) =>
  page.addInitScript(() => {
    HTMLCanvasElement.prototype.getContext = () => null;
  });

export const LIVE_PAGE_STATES: Record<string, LivePageState> = {
  loading: {
    stepsBeforeLoad: [
      ({ page }) =>
        page.addInitScript(() => {
          window.fetch = () => new Promise(() => {});
        }),
    ],
    expectedStatus: 'Loading the journey',
  },
  unreachable: {
    stepsBeforeLoad: [
      ({ page }) => page.route(STATE_URL_PATTERN, route => route.abort()),
    ],
    expectedStatus: "We can't load this journey",
  },
  'no-position': {
    expectedStatus: /On the way.*Waiting for the first location/,
  },
  walking: {
    stepsBeforeLoad: [uploadPosition],
    expectedStatus: /On the way.*Maya is heading to/,
  },
  taxi: {
    options: TAXI,
    stepsBeforeLoad: [uploadPosition],
    expectedStatus: 'On the way',
  },
  'stale-position': {
    options: { mode: 'transit' },
    stepsBeforeLoad: [
      ({ journey }) =>
        journey.moveTo(0.45, { accuracyM: 120, batteryLevel: 0.08 }),
      ({ devApi }) => devApi.advanceClock(240),
    ],
    expectedStatus: 'No new location since',
  },
  'check-in': {
    stepsBeforeLoad: [uploadPosition, reportCheckIn('pending', 'stop')],
    expectedStatus: /Check-in pending.*Maya stopped for 5 minutes/,
  },
  'alert-manual': {
    stepsBeforeLoad: [uploadPosition, sendAlert],
    expectedStatus: /Alert.*Maya may need help.*pressed the button/,
  },
  'alert-help': {
    stepsBeforeLoad: [uploadPosition, reportCheckIn('help', 'stop')],
    expectedStatus: /Alert.*I\sneed\shelp/,
  },
  'alert-stop': {
    stepsBeforeLoad: [uploadPosition, reportCheckIn('missed', 'stop')],
    expectedStatus: /Alert.*stopped for 5 minutes and didn't answer/,
  },
  'alert-off-route': {
    options: TAXI,
    stepsBeforeLoad: [uploadPosition, reportCheckIn('missed', 'offRoute')],
    expectedStatus: /Alert.*left the planned route/,
  },
  'alert-overdue': {
    stepsBeforeLoad: [uploadPosition, reportCheckIn('missed', 'overdue')],
    expectedStatus: /Alert.*is running late/,
  },
  'alert-no-signal': {
    stepsBeforeLoad: [uploadPosition, exceedNoSignalTimeout],
    expectedStatus: /Alert.*no location for 10 minutes/,
  },
  'alert-no-position': {
    stepsBeforeLoad: [sendAlert],
    expectedStatus: 'Alert',
  },
  'alert-resolved': {
    stepsBeforeLoad: [
      uploadPosition,
      sendAlert,
      ({ journey }) => journey.sendCommand('alert/resolve'),
    ],
    expectedStatus: /On the way.*Maya says they're safe/,
  },
  arrived: {
    stepsBeforeLoad: [reportArrival(false)],
    expectedStatus: /Arrived.*Maya made it/,
  },
  'arrived-automatic': {
    stepsBeforeLoad: [reportArrival(true)],
    expectedStatus: /Arrived.*Maya's phone reached/,
  },
  ended: {
    stepsBeforeLoad: [({ journey }) => journey.sendCommand('cancel')],
    expectedStatus: /^Journey ended$/,
  },
  'viewer-offline': {
    stepsBeforeLoad: [uploadPosition],
    stepsAfterLoad: [
      ({ page }) => page.route(STATE_URL_PATTERN, route => route.abort()),
    ],
    expectedStatus: /On the way.*This page isn't updating/,
  },
  'outside-region': {
    options: {
      origin: { lat: -41.29, lng: 174.78 },
      destination: { label: 'Home', formatted: 'Wellington, New Zealand' },
      timeZone: 'Pacific/Auckland',
    },
    stepsBeforeLoad: [uploadPosition],
    expectedStatus: 'On the way',
  },
  'no-webgl': {
    stepsBeforeLoad: [uploadPosition, sendAlert, disableWebGl],
    expectedStatus: 'Alert',
  },
  'long-latin-names': {
    options: createLongTextOptions(LONG_NAMES[4]),
    stepsBeforeLoad: [uploadPosition, sendAlert],
    expectedStatus: LONG_NAMES[4],
  },
  'long-arabic-names': {
    options: createLongTextOptions(LONG_NAMES[1]),
    stepsBeforeLoad: [uploadPosition],
    expectedStatus: LONG_NAMES[1],
  },
  'long-chinese-names': {
    options: createLongTextOptions(LONG_NAMES[2]),
    stepsBeforeLoad: [uploadPosition, reportCheckIn('pending', 'offRoute')],
    expectedStatus: LONG_NAMES[2],
  },
};

/** Resolves with the journey once `page` shows the state `stateName`, map included. */
export async function showLivePageState(
  { page, account, devApi }: { page: Page; account: Account; devApi: DevApi },
  stateName: string,
) {
  const {
    options,
    stepsBeforeLoad = [],
    stepsAfterLoad = [],
    expectedStatus,
  } = LIVE_PAGE_STATES[stateName];
  const journey = await startSharedJourney(account, devApi, options);
  for (const runStep of stepsBeforeLoad) {
    await runStep({ journey, page, devApi });
  }
  await page.goto(journey.shareUrl);
  for (const runStep of stepsAfterLoad) {
    await expect(page.getByRole('status')).not.toContainText('Loading');
    await runStep({ journey, page, devApi });
  }
  await expectLiveStatus(page, expectedStatus);
  await waitForLiveMap(page);
  return journey;
}
