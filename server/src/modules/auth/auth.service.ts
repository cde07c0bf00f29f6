import { randomInt, scrypt } from 'node:crypto';
import { promisify } from 'node:util';
import { parseDigits } from 'libphonenumber-js';
import PQueue from 'p-queue';
import { addMilliseconds } from '../../clock.ts';
import type { ServerContext } from '../../context.ts';
import type { Database } from '../../database/connection.ts';
import {
  MAX_SIGN_IN_ATTEMPTS,
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_LIFETIME_MS,
} from '../../domain/index.ts';
import { ApiError } from '../../errors.ts';
import { requirePhoneE164 } from '../../schemas/user-input.ts';
import { generateToken, hashToken } from '../../tokens.ts';
import { hasOpenJourney } from '../journeys/journey.repository.ts';
import type { Messaging } from '../messaging/messaging.service.ts';
import { consumeRateLimit } from '../rate-limits/rate-limit.service.ts';
import { findOrCreateUser } from '../users/user.repository.ts';
import type { User } from '../users/user.schema.ts';
import { deleteSession, insertSession } from './session.repository.ts';
import {
  deleteSignInCode,
  incrementTryCount,
  replaceSignInCode,
  type SignInCode,
} from './sign-in-code.repository.ts';

const CODE_HASH_BYTES = 32;

const deriveKey = promisify<string, string, number, Buffer>(scrypt);
// scrypt runs in libuv's thread pool, where a backlog would delay the DNS lookup for an alert.
const hashQueue = new PQueue({ concurrency: 1 });

/** A code has only a million values, so a fast hash would not protect it. */
async function hashCode(code: string, salt: string): Promise<string> {
  const key = await hashQueue.add(() => deriveKey(code, salt, CODE_HASH_BYTES));
  return key.toString('base64url');
}

function generateCode(): string {
  return String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(
    SIGN_IN_CODE_LENGTH,
    '0',
  );
}

async function assertCodeMatches(
  code: string,
  storedCode: SignInCode | undefined,
  now: Date,
): Promise<void> {
  if (!storedCode || storedCode.expiresAt <= now) {
    throw new ApiError('codeExpired');
  }
  const remainingTryCount = MAX_SIGN_IN_ATTEMPTS - storedCode.tryCount;
  if (remainingTryCount < 0) {
    throw new ApiError('tooManyTries');
  }
  if ((await hashCode(code, storedCode.salt)) === storedCode.codeHash) {
    return;
  }
  if (remainingTryCount === 0) {
    throw new ApiError('tooManyTries');
  }
  const tries =
    remainingTryCount === 1 ? '1 try' : `${remainingTryCount} tries`;
  throw new ApiError('wrongCode', `That code isn't right. ${tries} left.`);
}

/** A refusal by one limit rolls back the counts of the others. */
function consumeCodeLimits(
  database: Database,
  phoneE164: string,
  ipAddress: string,
  now: Date,
): Promise<void> {
  const limits = [
    ['signInCodesPerAddress', ipAddress],
    ['dailySignInCodesPerNumber', phoneE164],
    ['signInCodesPerNumber', phoneE164],
  ] as const;
  return database.transaction().execute(async transaction => {
    for (const [name, subject] of limits) {
      await consumeRateLimit(transaction, name, subject, now);
    }
  });
}

export async function requestSignInCode(
  { database, clock }: ServerContext,
  messaging: Messaging,
  phoneNumber: string,
  ipAddress: string,
): Promise<void> {
  const phoneE164 = requirePhoneE164(phoneNumber);
  const now = clock.getCurrentTime();
  await consumeCodeLimits(database, phoneE164, ipAddress, now);

  const code = generateCode();
  const salt = generateToken();
  await replaceSignInCode(database, {
    phoneE164,
    salt,
    codeHash: await hashCode(code, salt),
    tryCount: 0,
    expiresAt: addMilliseconds(now, SIGN_IN_CODE_LIFETIME_MS),
  });
  messaging.sendSignInCode(phoneE164, code);
}

export async function verifySignInCode(
  { database, clock }: ServerContext,
  phoneNumber: string,
  code: string,
): Promise<{ token: string; user: User }> {
  const phoneE164 = requirePhoneE164(phoneNumber);
  const now = clock.getCurrentTime();
  const storedCode = await incrementTryCount(database, phoneE164);
  await assertCodeMatches(parseDigits(code), storedCode, now);

  return database.transaction().execute(async transaction => {
    // Of parallel requests with the right code, only one deletes it.
    if (!(await deleteSignInCode(transaction, phoneE164))) {
      throw new ApiError('codeExpired');
    }
    const user = await findOrCreateUser(transaction, phoneE164, now);
    const token = generateToken();
    await insertSession(transaction, {
      tokenHash: hashToken(token),
      userId: user.id,
      createdAt: now,
    });
    return { token, user };
  });
}

export async function signOut(
  { database }: ServerContext,
  userId: string,
  tokenHash: string,
): Promise<void> {
  if (await hasOpenJourney(database, userId)) {
    throw new ApiError('journeyOpen');
  }
  await deleteSession(database, tokenHash);
}
