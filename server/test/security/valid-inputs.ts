import { randomUUID } from 'node:crypto';
import { requestSignInCode } from '../../src/modules/auth/auth.service.ts';
import { REGULAR_FONT } from '../../src/modules/tiles/style/fonts.ts';
import {
  buildStartRequest,
  createJourney,
  DESTINATION,
  ORIGIN,
  type TestJourney,
} from '../support/journey.factory.ts';
import { PROVIDER_CREDENTIALS } from '../support/provider-credentials.ts';
import { buildSelfieForm } from '../support/selfie.factory.ts';
import type { TestApp } from '../support/test-app.ts';
import { createTrustedPerson, createUser } from '../support/user.factory.ts';
import type { RequestInputs } from './operations.ts';

type InputFactory = (
  testApp: TestApp,
) => RequestInputs | Promise<RequestInputs>;

const {
  KANNEL_WEBHOOK_SECRET,
  WHATSAPP_VERIFY_TOKEN,
  WHATSAPP_PHONE_NUMBER_ID,
} = PROVIDER_CREDENTIALS;
const PHONE_NUMBER = '+15550200123';
const UNIX_TIME = '1799359200';
const PERSON = { name: 'Jo', phoneNumber: PHONE_NUMBER, channel: 'sms' };
const VEHICLE = {
  plate: 'WL71 XYZ',
  description: 'Grey Prius',
  driverName: 'Ali',
};

function createUserFactory(body?: object): InputFactory {
  return async testApp => ({
    header: (await createUser(testApp)).headers,
    body,
  });
}

/** `prepareInputs` may change the journey's state. Its inputs replace the default ones. */
function createJourneyFactory(
  prepareInputs: (
    journey: TestJourney,
  ) => RequestInputs | Promise<RequestInputs | void> = () => ({}),
): InputFactory {
  return async testApp => {
    const journey = await createJourney(testApp);
    return {
      header: journey.user.headers,
      path: { id: journey.id, token: journey.shareToken, routeVersion: 1 },
      ...(await prepareInputs(journey)),
    };
  };
}

function buildCommand(journey: TestJourney, fields: object = {}) {
  const point = journey.buildPoint();
  return {
    body: { occurredAt: point.recordedAt, point, batteryLevel: 0.5, ...fields },
  };
}

async function createSentMessageId(testApp: TestApp) {
  const journey = await createJourney(testApp);
  const message = await testApp.database
    .updateTable('outboundMessages')
    .set({ status: 'sent' })
    .where('journeyId', '=', journey.id)
    .returning('id')
    .executeTakeFirstOrThrow();
  return message.id;
}

const ACCOUNT_FACTORIES: Record<string, InputFactory> = {
  requestSignInCode: () => ({ body: { phoneNumber: PHONE_NUMBER } }),
  async verifySignInCode({ services, messageSender }) {
    await requestSignInCode(
      services.context,
      services.messaging,
      PHONE_NUMBER,
      '127.0.0.1',
    );
    await services.messaging.drain();
    const code = messageSender.messages.at(-1).text.slice(0, 6);
    return { body: { phoneNumber: PHONE_NUMBER, code } };
  },
  signOut: createUserFactory(),
  getUser: createUserFactory(),
  updateUser: createUserFactory({
    displayName: 'Maya O',
    homePlace: DESTINATION,
    selfieDefault: true,
    disclaimerAccepted: true,
  }),
  deleteUser: createUserFactory(),
  listTrustedPeople: createUserFactory(),
  addTrustedPerson: createUserFactory(PERSON),
  updateTrustedPerson: createJourneyFactory(({ trustedPeople: [{ id }] }) => ({
    path: { id },
    body: PERSON,
  })),
  deleteTrustedPerson: createJourneyFactory(({ trustedPeople: [{ id }] }) => ({
    path: { id },
  })),
};

const JOURNEY_FACTORIES: Record<string, InputFactory> = {
  async startJourney(testApp) {
    const user = await createUser(testApp);
    const trustedPersonIds = [(await createTrustedPerson(user)).id];
    return {
      header: user.headers,
      body: buildStartRequest({
        id: randomUUID(),
        trustedPersonIds,
        vehicle: VEHICLE,
      }),
    };
  },
  listJourneys: createJourneyFactory(),
  getCurrentJourney: createJourneyFactory(),
  getJourney: createJourneyFactory(),
  deleteJourney: createJourneyFactory(async journey => {
    await journey.sendCommand('cancel');
  }),
  updateVehicle: createJourneyFactory(() => ({ body: VEHICLE })),
  uploadPoints: createJourneyFactory(journey => ({
    body: { points: [journey.buildPoint()], batteryLevel: 0.5 },
  })),
  reportCheckIn: createJourneyFactory(journey =>
    buildCommand(journey, {
      outcome: 'missed',
      sequenceNumber: 1,
      reason: 'stop',
    }),
  ),
  sendAlert: createJourneyFactory(buildCommand),
  resolveAlert: createJourneyFactory(async journey => {
    await journey.sendCommand('alert');
    return buildCommand(journey);
  }),
  reportArrival: createJourneyFactory(buildCommand),
  cancelJourney: createJourneyFactory(buildCommand),
  uploadSelfie: createJourneyFactory(async journey => {
    await journey.sendCommand('arrive', { awaitSelfie: true });
    return { body: buildSelfieForm() };
  }),
  getSelfie: createJourneyFactory(async journey => {
    await journey.sendCommand('arrive', { awaitSelfie: true });
    await journey.user.sendRequest(
      'PUT',
      `${journey.url}/selfie`,
      buildSelfieForm(),
    );
    const { selfieUrl } = await journey.getDetail();
    return { path: { token: selfieUrl.split('/').at(-1) } };
  }),
  getLivePage: createJourneyFactory(),
  getShareState: createJourneyFactory(),
  getSharedRoute: createJourneyFactory(),
};

const MAP_FACTORIES: Record<string, InputFactory> = {
  searchPlaces: createUserFactory({
    query: '1 Quay Street',
    referenceLocation: ORIGIN,
  }),
  describeLocation: createUserFactory(ORIGIN),
  planRoute: createUserFactory({
    mode: 'walk',
    origin: ORIGIN,
    destination: DESTINATION,
  }),
  getMapConfig: () => ({}),
  getMapStyle: () => ({ path: { theme: 'dark' } }),
  getMapTile: () => ({ path: { zoom: 12, x: 1872, y: 1714 } }),
  getMapFont: () => ({ path: { name: REGULAR_FONT } }),
};

const WEBHOOK_FACTORIES: Record<string, InputFactory> = {
  verifyWhatsAppSubscription: () => ({
    query: {
      'hub.mode': 'subscribe',
      'hub.verify_token': WHATSAPP_VERIFY_TOKEN,
      'hub.challenge': '1158201444',
    },
  }),
  async receiveWhatsAppNotification(testApp) {
    const value = {
      metadata: { phone_number_id: WHATSAPP_PHONE_NUMBER_ID },
      statuses: [
        {
          status: 'failed',
          biz_opaque_callback_data: await createSentMessageId(testApp),
          errors: [{ code: 131026 }],
        },
      ],
      messages: [
        {
          id: 'wamid.1',
          timestamp: UNIX_TIME,
          from: PHONE_NUMBER,
          text: { body: 'STOP' },
          button: { text: 'STOP' },
        },
      ],
    };
    return { body: { entry: [{ changes: [{ field: 'messages', value }] }] } };
  },
  receiveSmsStatus: async testApp => ({
    query: {
      secret: KANNEL_WEBHOOK_SECRET,
      id: await createSentMessageId(testApp),
      type: '1',
    },
  }),
  receiveSms: () => ({
    query: { secret: KANNEL_WEBHOOK_SECRET, id: randomUUID(), time: UNIX_TIME },
    header: { 'x-kannel-from': PHONE_NUMBER },
    body: 'STOP',
  }),
};

/** By operation id. Each stores what its operation needs, and returns inputs that the operation accepts. */
export const INPUT_FACTORIES: Record<string, InputFactory> = {
  ...ACCOUNT_FACTORIES,
  ...JOURNEY_FACTORIES,
  ...MAP_FACTORIES,
  ...WEBHOOK_FACTORIES,
  getHealth: () => ({}),
};
