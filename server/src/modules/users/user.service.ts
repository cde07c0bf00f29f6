import type { ServerContext } from '../../context.ts';
import { requireName, requirePlace } from '../../schemas/user-input.ts';
import { deleteSignInCode } from '../auth/sign-in-code.repository.ts';
import { prepareAccountDeletion } from '../journeys/history/deletion.service.ts';
import { deleteUseCounts } from '../rate-limits/rate-limit.repository.ts';
import { deleteUser, getUser, lockUser, saveUser } from './user.repository.ts';
import type { User, UserUpdate } from './user.schema.ts';

export interface UserService {
  getProfile(userId: string): Promise<User>;
  updateProfile(userId: string, update: UserUpdate): Promise<User>;
  deleteAccount(userId: string): Promise<void>;
}

function applyUpdate(user: User, update: UserUpdate, now: Date): User {
  const { homePlace = user.homePlace, selfieDefault = user.selfieDefault } =
    update;
  return {
    ...user,
    homePlace: homePlace && requirePlace(homePlace),
    selfieDefault,
    displayName:
      update.displayName === undefined
        ? user.displayName
        : requireName(update.displayName),
    disclaimerAcceptedAt:
      user.disclaimerAcceptedAt ?? (update.disclaimerAccepted ? now : null),
  };
}

export function createUserService(context: ServerContext): UserService {
  const { database, clock } = context;
  return {
    getProfile: userId => getUser(database, userId),

    updateProfile: (userId, update) =>
      database.transaction().execute(async transaction => {
        const user = applyUpdate(
          await lockUser(transaction, userId),
          update,
          clock.getCurrentTime(),
        );
        await saveUser(transaction, user);
        return user;
      }),

    deleteAccount: userId =>
      database.transaction().execute(async transaction => {
        const { phoneE164 } = await lockUser(transaction, userId);
        await prepareAccountDeletion(context, transaction, userId);
        await deleteUseCounts(transaction, [userId, phoneE164]);
        await deleteSignInCode(transaction, phoneE164);
        await deleteUser(transaction, userId);
      }),
  };
}
