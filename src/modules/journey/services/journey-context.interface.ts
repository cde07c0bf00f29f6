import type { QueryClient } from '@tanstack/react-query';
import type { Adapters } from '../../../core/interfaces/adapters.interface';
import type { AppStore } from '../../../store';
import type { PointQueue } from '../../sync/services/point-queue.service';
import type { ServerClock } from '../../sync/services/server-clock.service';
import type { JourneyRepository } from '../repositories/journey.repository';

/** The dependencies that the journey and sync services share. */
export interface JourneyContext {
  adapters: Adapters;
  store: AppStore;
  /** Resolves when the store has been read from storage. */
  rehydration: Promise<void>;
  saveState(): Promise<void>;
  getToken(): Promise<string | null>;
  queryClient: QueryClient;
  serverClock: ServerClock;
  pointQueue: PointQueue;
  journeyRepository: JourneyRepository;
}
