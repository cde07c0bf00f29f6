import type { ServerContext } from '../../context.ts';
import { requireName, requirePlace } from '../../schemas/user-input.ts';
import { deleteSignInCode } from '../auth/sign-in-code.repository.ts';
import { prepareAccountDeletion } from '../journeys/history/deletion.service.ts';
import { deleteUseCounts } from '../rate-limits/rate-limit.repository.ts';
import { deleteUser, lockUser, saveUser } from './user.repository.ts';
import type { User, UserUpdate } from './user.schema.ts';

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

export function updateProfile(
  { database, clock }: ServerContext,
  userId: string,
  update: UserUpdate,
): Promise<User> {
  return database.transaction().execute(async transaction => {
    const storedUser = await lockUser(transaction, userId);
    const user = applyUpdate(storedUser, update, clock.getCurrentTime());
    await saveUser(transaction, user);
    return user;
  });
}

export function deleteAccount(
  context: ServerContext,
  userId: string,
): Promise<void> {
  return context.database.transaction().execute(async transaction => {
    const { phoneE164 } = await lockUser(transaction, userId);
    await prepareAccountDeletion(context, transaction, userId);
    await deleteUseCounts(transaction, [userId, phoneE164]);
    await deleteSignInCode(transaction, phoneE164);
    await deleteUser(transaction, userId);
  });
}
