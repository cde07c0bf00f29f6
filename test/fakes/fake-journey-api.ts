import type {
  Journey,
  UploadRequest,
  Vehicle,
} from '../../src/core/api/api.types';
import {
  applyCommand,
  isOpenState,
  type JourneyCommand,
  SELFIE_WAIT_MS,
  toTimestamp,
} from '../../src/core/domain';
import type { Clock } from '../../src/core/interfaces/clock.interface';
import type { FakeServer } from './fake-server';

const COMMAND_PATHS = {
  checkIn: 'checkin',
  alert: 'alert',
  resolve: 'alert/resolve',
  arrive: 'arrive',
  cancel: 'cancel',
};

export interface FakeJourneyApi {
  /** The server's copy. A test may change it; the next reply carries the change. */
  journey: Journey;
  receivedPoints: UploadRequest['points'];
  /** Applies a command as the server's monitor or another device would. */
  applyCommand(command: JourneyCommand & { awaitSelfie?: boolean }): void;
}

/** Serves one journey through the real state machine. It runs no detection rule and no deadline. */
export function serveJourney(
  server: FakeServer,
  clock: Clock,
  initialJourney: Journey,
): FakeJourneyApi {
  const path = `/journeys/${initialJourney.id}`;
  const api: FakeJourneyApi = {
    journey: { ...initialJourney },
    receivedPoints: [],
    applyCommand(command) {
      const { journey } = api;
      const wasOpen = isOpenState(journey.state);
      Object.assign(
        journey,
        applyCommand(journey, command, clock.getTimeMs()).safety,
      );
      if (wasOpen && !isOpenState(journey.state)) {
        journey.endedAt = 'occurredAt' in command ? command.occurredAt : null;
        journey.isArrivalAutomatic =
          command.type === 'arrive' && command.isAutomatic;
        journey.selfieDeadlineAt = command.awaitSelfie
          ? toTimestamp(clock.getTimeMs() + SELFIE_WAIT_MS)
          : null;
      } else if (command.awaitSelfie === false) {
        journey.selfieDeadlineAt = null;
      }
    },
  };

  function getReply(): object {
    return {
      ...api.journey,
      events: [],
      serverTime: toTimestamp(clock.getTimeMs()),
    };
  }

  function addRoute<Body>(
    route: string,
    handleBody: (body: Body) => void,
  ): void {
    server.setReply(route, ({ body }) => {
      handleBody(body as Body);
      return getReply();
    });
  }

  for (const [type, commandPath] of Object.entries(COMMAND_PATHS)) {
    addRoute<object>(`POST ${path}/${commandPath}`, body =>
      api.applyCommand({ ...body, type } as JourneyCommand),
    );
  }
  addRoute<UploadRequest>(`POST ${path}/points`, ({ points }) =>
    api.receivedPoints.push(...points),
  );
  addRoute<Vehicle>(
    `PUT ${path}/vehicle`,
    vehicle => (api.journey.vehicle = vehicle),
  );
  addRoute(`PUT ${path}/selfie`, () => (api.journey.selfieDeadlineAt = null));
  server.setReply('POST /journeys', getReply);
  server.setReply(`GET ${path}`, getReply);
  return api;
}
