import type { QueryClient } from '@tanstack/react-query';
import { createQueryClient } from '../config/query-client';
import { createHttpClient } from '../core/api/http-client';
import type { Adapters } from '../core/interfaces/adapters.interface';
import type { SecureStorage } from '../core/interfaces/storage.interface';
import {
  type AccountRepository,
  createAccountRepository,
} from '../modules/auth/repositories/account.repository';
import {
  createSessionService,
  type SessionService,
} from '../modules/auth/services/session.service';
import { createTokenCache } from '../modules/auth/services/token-cache.service';
import { sessionExpired } from '../modules/auth/store/session.slice';
import {
  type CheckInService,
  createCheckInService,
} from '../modules/check-in/services/check-in.service';
import {
  createJourneyRepository,
  type JourneyRepository,
} from '../modules/journey/repositories/journey.repository';
import type { JourneyContext } from '../modules/journey/services/journey-context.interface';
import { createJourneyRuntime } from '../modules/journey/services/journey-runtime.service';
import {
  createJourneyService,
  type JourneyService,
} from '../modules/journey/services/journey.service';
import { createNotificationActionHandler } from '../modules/journey/services/notification-action.service';
import { trustedPersonChanged } from '../modules/journey/store/journey.slice';
import {
  createPlaceRepository,
  type PlaceRepository,
} from '../modules/places/repositories/place.repository';
import { createPointQueue } from '../modules/sync/services/point-queue.service';
import {
  createServerClock,
  type ServerClock,
} from '../modules/sync/services/server-clock.service';
import { syncStateChanged } from '../modules/sync/store/sync.slice';
import {
  createTrustedPersonRepository,
  type TrustedPersonRepository,
} from '../modules/trusted-people/repositories/trusted-person.repository';
import { type AppStore, createPersistentStore } from '../store';

interface Repositories {
  account: AccountRepository;
  journeys: JourneyRepository;
  places: PlaceRepository;
  trustedPeople: TrustedPersonRepository;
}

export interface Services {
  adapters: Adapters;
  store: AppStore;
  queryClient: QueryClient;
  repositories: Repositories;
  serverClock: ServerClock;
  session: SessionService;
  journey: JourneyService;
  checkIn: CheckInService;
  /** Called on each mount of the root component. The interface waits only for `selectIsRestored`. */
  launch(): Promise<void>;
}

function createRepositories(
  { serverConnection }: Adapters,
  store: AppStore,
  { getToken }: SecureStorage,
): Repositories {
  const httpClient = createHttpClient({
    serverConnection,
    getToken,
    onUnauthorized: () => store.dispatch(sessionExpired()),
    onReachability: isReachable =>
      store.dispatch(syncStateChanged({ isOffline: !isReachable })),
  });
  return {
    account: createAccountRepository(httpClient),
    journeys: createJourneyRepository(httpClient),
    places: createPlaceRepository(httpClient),
    trustedPeople: createTrustedPersonRepository(httpClient, (id, phoneE164) =>
      store.dispatch(trustedPersonChanged({ id, phoneE164 })),
    ),
  };
}

/** Also subscribes to the device's events, so a headless task needs no mounted component. */
export function createServices(adapters: Adapters): Services {
  const { store, rehydration, saveState } = createPersistentStore(adapters);
  const tokenStorage = createTokenCache(adapters.secureStorage);
  const repositories = createRepositories(adapters, store, tokenStorage);
  const queryClient = createQueryClient();
  const serverClock = createServerClock(store, adapters.clock);
  const context: JourneyContext = {
    adapters,
    store,
    rehydration,
    saveState,
    getToken: tokenStorage.getToken,
    queryClient,
    serverClock,
    pointQueue: createPointQueue(adapters),
    journeyRepository: repositories.journeys,
  };
  const runtime = createJourneyRuntime(context);
  const journey = createJourneyService(context, runtime);
  const checkIn = createCheckInService(context, runtime);
  const session = createSessionService({
    store,
    queryClient,
    tokenStorage,
    accountRepository: repositories.account,
    runtime,
  });

  adapters.locationTracker.onFix(runtime.handleFix);
  adapters.clock.onTick(runtime.runCycle);
  adapters.networkMonitor.onChange(runtime.handleConnectivity);
  adapters.checkInNotifier.onAction(
    createNotificationActionHandler(context, runtime, checkIn),
  );

  return {
    adapters,
    store,
    queryClient,
    repositories,
    serverClock,
    session,
    journey,
    checkIn,
    launch: runtime.launch,
  };
}
