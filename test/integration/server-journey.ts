import type { AxiosAdapter } from 'axios';
import { createDevApi } from '../../dev/dev-api';
import { createServices, type Services } from '../../src/app/create-services';
import type { JourneyMode } from '../../src/core/domain';
import { selectJourney } from '../../src/modules/journey/store/journey.selector';
import { buildPlace, ORIGIN } from '../factories/location.factory';
import { createFakeAdapters, type FakeAdapters } from '../fakes/fake-adapters';

export interface ServerJourney {
  services: Services;
  adapters: FakeAdapters;
  journeyId: string;
  recipientPhoneE164: string;
}

interface ServerJourneyOptions {
  httpAdapter: AxiosAdapter;
  mode: JourneyMode;
  /** Device time minus server time. */
  clockErrorMs?: number;
}

let phoneNumberCount = 0;

function generatePhoneNumber(): string {
  return `+${447700901000 + phoneNumberCount++}`;
}

/** Signs a new user in on the real server, adds one trusted person and starts a journey. */
export async function startServerJourney(
  apiUrl: string,
  { httpAdapter, mode, clockErrorMs = 0 }: ServerJourneyOptions,
): Promise<ServerJourney> {
  const devApi = createDevApi(apiUrl);
  const adapters = createFakeAdapters();
  adapters.serverConnection = {
    ...adapters.serverConnection,
    apiUrl,
    httpAdapter,
  };
  adapters.clock.setTimeMs((await devApi.advanceClock(0)) + clockErrorMs);
  const services = createServices(adapters);
  await services.launch();

  const phoneNumber = generatePhoneNumber();
  await services.repositories.account.requestCode(phoneNumber);
  await devApi.advanceClock(0);
  await services.session.signIn(
    phoneNumber,
    await devApi.getSignInCode(phoneNumber),
  );

  const person = await services.repositories.trustedPeople.addPerson({
    name: 'Mum',
    phoneNumber: generatePhoneNumber(),
    channel: 'sms',
  });
  await services.journey.startJourney({
    mode,
    origin: ORIGIN,
    destination: buildPlace(),
    trustedPersonIds: [person.id],
  });
  await services.journey.retrySync();
  return {
    services,
    adapters,
    journeyId: selectJourney(services.store.getState())!.id,
    recipientPhoneE164: person.phoneE164,
  };
}
