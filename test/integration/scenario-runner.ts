import { createDevApi, type DevApi } from '../../dev/dev-api';
import type { JourneyDetail } from '../../src/core/api/api.types';
import { SECOND_MS, toTimestamp } from '../../src/core/domain';
import { selectJourneyState } from '../../src/modules/journey/store/journey.selector';
import { getPosition } from '../factories/location.factory';
import { emitFix, restartProcess, selectState } from '../factories/simulation';
import {
  createFaultyNetwork,
  type Exchange,
  type FaultyNetwork,
} from './faulty-network';
import type { Action, Scenario, Step } from './scenario';
import { type ServerJourney, startServerJourney } from './server-journey';

const FIX_INTERVAL_MS = 45_000;
const FIX_DISTANCE_M = 60;

/** What the traveller did and heard. Times are server time. */
interface TravellerLog {
  fixTimes: string[];
  commands: string[];
  /** A ring that continues across a restart is listed once. */
  ringNumbers: number[];
  answeredNumbers: number[];
  /** The check-in that was still ringing when the journey ended. */
  lastRingNumber: number | undefined;
}

export interface ScenarioResult extends TravellerLog {
  exchanges: Exchange[];
  journey: JourneyDetail;
  storedPointTimes: string[];
  messageKinds: string[];
}

interface Run {
  devApi: DevApi;
  network: FaultyNetwork;
  app: ServerJourney;
  travelledM: number;
  log: TravellerLog;
}

function recordRings({ app, log }: Run, isLaunch: boolean): void {
  const { startedRings, activeRing } = app.adapters.checkInNotifier;
  const numbers = startedRings.splice(0).map(ring => ring.sequenceNumber);
  const isResumed = isLaunch && numbers[0] === log.lastRingNumber;
  log.ringNumbers.push(...numbers.slice(isResumed ? 1 : 0));
  log.lastRingNumber = activeRing?.sequenceNumber;
}

/** Waits for the app to handle an event, and relaunches it if it is killed meanwhile. */
async function runEvent(
  run: Run,
  emitEvent: (app: ServerJourney) => Promise<void>,
  isLaunch = false,
): Promise<void> {
  const processKill = new Promise<'killed'>(
    resolve => (run.network.onProcessKill = () => resolve('killed')),
  );
  const outcome = await Promise.race([emitEvent(run.app), processKill]);
  recordRings(run, isLaunch);
  if (outcome === 'killed') {
    await restartApp(run);
  }
}

function restartApp(run: Run): Promise<void> {
  run.app = restartProcess(run.app);
  return runEvent(run, ({ services }) => services.launch(), true);
}

function setOnline(run: Run, isOnline: boolean): Promise<void> {
  run.network.isOnline = isOnline;
  return runEvent(run, ({ adapters }) =>
    adapters.networkMonitor.setConnected(isOnline),
  );
}

async function runAction(
  run: Run,
  action: Action | Scenario['ending'],
): Promise<void> {
  const { log } = run;
  const { journey, checkIn } = run.app.services;
  const { lastRingNumber } = log;

  function runCommand(submitCommand: () => Promise<void>): Promise<void> {
    log.commands.push(action);
    return runEvent(run, submitCommand);
  }

  if ((action === 'ok' || action === 'help') && lastRingNumber) {
    log.answeredNumbers.push(lastRingNumber);
    await runCommand(() => checkIn.answerCheckIn(lastRingNumber, action));
  } else if (
    action === 'resolve' &&
    selectState(run.app, selectJourneyState) === 'escalated'
  ) {
    await runCommand(journey.resolveAlert);
  } else if (action === 'alert') {
    await runCommand(journey.sendAlert);
  } else if (action === 'arrive') {
    await runCommand(() => journey.confirmArrival({ awaitSelfie: false }));
  } else if (action === 'cancel') {
    await runCommand(journey.cancelJourney);
  } else if (action === 'restart') {
    await restartApp(run);
  }
}

async function runStep(
  run: Run,
  { isOnline, faults, isMoving, fixCount, actions }: Step,
): Promise<void> {
  const { devApi, network, log } = run;
  const ringCount = log.ringNumbers.length;
  network.pendingFaults = [...faults];
  await setOnline(run, isOnline);
  for (
    let index = 0;
    index < fixCount && log.ringNumbers.length === ringCount;
    index++
  ) {
    log.fixTimes.push(
      toTimestamp(await devApi.advanceClock(FIX_INTERVAL_MS / SECOND_MS)),
    );
    run.travelledM += isMoving ? FIX_DISTANCE_M : 0;
    // The walk leads away from the destination, so only the scenario's ending ends the journey.
    await runEvent(run, app =>
      emitFix(app, FIX_INTERVAL_MS, {
        ...getPosition(-run.travelledM),
        speedMps: isMoving ? 1.3 : 0,
      }),
    );
  }
  for (const action of actions) {
    await runAction(run, action);
  }
}

export async function runScenario(
  apiUrl: string,
  { clockErrorMs, steps, ending }: Scenario,
): Promise<ScenarioResult> {
  const devApi = createDevApi(apiUrl);
  const network = createFaultyNetwork();
  const run: Run = {
    devApi,
    network,
    app: await startServerJourney(apiUrl, {
      httpAdapter: network.httpAdapter,
      mode: 'walk',
      clockErrorMs,
    }),
    travelledM: 0,
    log: {
      fixTimes: [],
      commands: [],
      ringNumbers: [],
      answeredNumbers: [],
      lastRingNumber: undefined,
    },
  };
  for (const step of steps) {
    await runStep(run, step);
  }
  const { lastRingNumber } = run.log;
  await runAction(run, ending);
  network.pendingFaults = [];
  network.isOnline = true;
  await runEvent(run, ({ services }) => services.journey.retrySync());
  await devApi.advanceClock(0);

  const { services, journeyId, recipientPhoneE164 } = run.app;
  return {
    ...run.log,
    lastRingNumber,
    exchanges: network.exchanges,
    journey: await services.repositories.journeys.getJourney(journeyId),
    storedPointTimes: await devApi.listPointTimes(journeyId),
    messageKinds: (await devApi.listMessages())
      .filter(message => message.to === recipientPhoneE164)
      .map(message => message.kind),
  };
}
