import type { QueryClient } from '@tanstack/react-query';
import { hasErrorCode } from '../../../core/api/api-error';
import type { User, UserUpdate } from '../../../core/api/api.types';
import type { SecureStorage } from '../../../core/interfaces/storage.interface';
import type { AppStore } from '../../../store';
import { runWithoutJourney } from '../../journey/services/journey-guard.service';
import type { JourneyRuntime } from '../../journey/services/journey-runtime.service';
import type { AccountRepository } from '../repositories/account.repository';
import { signedIn, signedOut, userReceived } from '../store/session.slice';

export interface SessionService {
  /** Erases the phone's data if it belongs to another user. */
  signIn(phoneNumber: string, code: string): Promise<User>;
  refreshUser(): Promise<User>;
  updateUser(update: UserUpdate): Promise<User>;
  /** Rejects with `journeyOpen` during a journey, and with `offline` until its end is synced. */
  signOut(): Promise<void>;
  /** Rejects like `signOut`, and also needs a connection. */
  deleteAccount(): Promise<void>;
}

interface SessionDependencies {
  store: AppStore;
  queryClient: QueryClient;
  tokenStorage: SecureStorage;
  accountRepository: AccountRepository;
  runtime: JourneyRuntime;
}

export function createSessionService({
  store,
  queryClient,
  tokenStorage,
  accountRepository,
  runtime,
}: SessionDependencies): SessionService {
  async function eraseLocalData(): Promise<void> {
    store.dispatch(signedOut());
    await tokenStorage.removeToken();
    queryClient.clear();
    await runtime.runCycle();
  }

  async function revokeToken(): Promise<void> {
    // Signing out works offline: the phone erases the only copy of the token.
    await accountRepository.revokeToken().catch((error: unknown) => {
      if (hasErrorCode(error, 'journeyOpen')) {
        throw error;
      }
    });
  }

  return {
    async signIn(phoneNumber, code) {
      const { token, user } = await accountRepository.verifyCode(
        phoneNumber,
        code,
      );
      const previousUser = store.getState().session.user;
      if (previousUser && previousUser.id !== user.id) {
        await eraseLocalData();
      }
      await tokenStorage.setToken(token);
      store.dispatch(signedIn(user));
      void runtime.reconcileJourney();
      return user;
    },
    async refreshUser() {
      const user = await accountRepository.getUser();
      store.dispatch(userReceived(user));
      return user;
    },
    async updateUser(update) {
      const user = await accountRepository.updateUser(update);
      store.dispatch(userReceived(user));
      return user;
    },
    async signOut() {
      await runWithoutJourney(store, runtime, revokeToken);
      await eraseLocalData();
    },
    async deleteAccount() {
      await runWithoutJourney(store, runtime, accountRepository.deleteUser);
      await eraseLocalData();
    },
  };
}
