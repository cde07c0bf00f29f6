import fc from 'fast-check';
import { type DevServer, startDevServer } from '../../e2e/support/dev-server';
import type { JourneyEventType } from '../../src/core/domain';
import { scenarioArbitrary } from './scenario';
import { runScenario, type ScenarioResult } from './scenario-runner';

const SEED = Number(process.env.SCENARIO_SEED ?? 1);
const SCENARIO_COUNT = Number(process.env.SCENARIO_COUNT ?? 15);

let server: DevServer;

beforeAll(async () => {
  server = await startDevServer({ isClockFrozen: true, hasMapData: false });
});

afterAll(() => server.stop());

function countEvents({ journey }: ScenarioResult, types: JourneyEventType[]) {
  return journey.events.filter(event => types.includes(event.type)).length;
}

function countCommands({ commands }: ScenarioResult, names: string[]) {
  return commands.filter(command => names.includes(command)).length;
}

describe.each(
  fc.sample(scenarioArbitrary, {
    seed: SEED,
    numRuns: SCENARIO_COUNT,
    unbiased: true,
  }),
)('random scenario %#', scenario => {
  let result: ScenarioResult;

  beforeAll(async () => {
    result = await runScenario(server.url, scenario);
  });

  it('stores every point', () => {
    expect(result.storedPointTimes).toEqual(result.fixTimes);
  });

  it('uploads the points in order', () => {
    const uploadedTimes = result.exchanges
      .flatMap(({ body }) => body.points ?? [])
      .map(point => point.recordedAt);

    expect([...new Set(uploadedTimes)]).toEqual(result.fixTimes);
  });

  it('delivers every command in order', () => {
    const namesByKey = new Map(
      result.exchanges.map(({ endpoint, body }) => [
        [endpoint, body.id, body.outcome, body.sequenceNumber].join(),
        body.outcome ?? endpoint,
      ]),
    );
    const travellerCommands = [...namesByKey.values()].filter(
      name => !['points', 'pending', 'missed'].includes(name),
    );

    expect(travellerCommands).toEqual(result.commands);
  });

  it('applies each alert, answer and ending exactly once', () => {
    expect(countEvents(result, ['manualAlert'])).toBe(
      countCommands(result, ['alert', 'help']),
    );
    expect(countEvents(result, ['checkInOk'])).toBe(
      countCommands(result, ['ok']),
    );
    expect(
      countEvents(result, [
        scenario.ending === 'arrive' ? 'arrived' : 'cancelled',
      ]),
    ).toBe(1);
  });

  it('rings no check-in twice', () => {
    expect(result.ringNumbers).toEqual([...new Set(result.ringNumbers)]);
  });

  it('ends every unanswered check-in in an alert, unless the journey ended first', () => {
    const { ringNumbers, answeredNumbers, lastRingNumber, exchanges } = result;
    const statuses = exchanges.map(exchange => exchange.status);
    const openedNumbers = [
      ...ringNumbers,
      ...statuses.flatMap(
        status => status.pendingCheckIn?.sequenceNumber ?? [],
      ),
    ];
    const alertedNumbers = statuses
      .filter(status => status.alert)
      .map(status => status.lastSequenceNumber);
    const lastPendingNumber = statuses.filter(status => !status.endedAt).at(-1)
      ?.pendingCheckIn?.sequenceNumber;
    const closedNumbers = [
      ...answeredNumbers,
      ...alertedNumbers,
      lastRingNumber,
      lastPendingNumber,
    ];

    expect(
      openedNumbers.filter(
        sequenceNumber => !closedNumbers.includes(sequenceNumber),
      ),
    ).toEqual([]);
  });

  it('sends the recipient one message for each alert', () => {
    const alertCount = countEvents(result, [
      'manualAlert',
      'checkInMissed',
      'signalLost',
    ]);

    expect(result.messageKinds.filter(kind => kind === 'alert')).toHaveLength(
      alertCount,
    );
  });
});
