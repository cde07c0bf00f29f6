import { addMilliseconds } from '../../clock.ts';
import type { ServerContext } from '../../context.ts';
import { SELFIE_RETENTION_MS } from '../../domain/index.ts';
import { ApiError } from '../../errors.ts';
import { generateToken, isToken } from '../../tokens.ts';
import { changeJourney } from '../journeys/changes/change.service.ts';
import {
  createChange,
  releaseArrivalMessage,
} from '../journeys/changes/journey-change.ts';
import { getJourneyStatus } from '../journeys/history/history.service.ts';
import type { JourneyContext } from '../journeys/journey-context.ts';
import type { JourneyKey } from '../journeys/journey-key.ts';
import {
  filterByKey,
  hasMatchingJourney,
} from '../journeys/journey.repository.ts';
import type { JourneyStatus } from '../journeys/journey.schema.ts';
import { getSelfieUrl } from '../journeys/public-links.ts';
import { reencodeSelfie } from './selfie-image.ts';
import {
  findSelfieImage,
  findSelfieToken,
  insertSelfie,
} from './selfie.repository.ts';

/** Stores the selfie and releases the arrival message. After a refusal the message keeps waiting. */
export async function attachSelfie(
  context: JourneyContext,
  key: JourneyKey,
  upload: Buffer,
): Promise<JourneyStatus> {
  if (!(await hasMatchingJourney(context.database, filterByKey(key)))) {
    throw new ApiError('notFound');
  }
  const image = await reencodeSelfie(upload);
  await changeJourney(context, key, async (journey, { transaction, now }) => {
    const isRetry =
      (await findSelfieToken(transaction, journey.id, now)) !== undefined;
    if (isRetry) {
      return createChange(journey);
    }
    if (!journey.endedAt) {
      throw new ApiError(
        'selfieNotExpected',
        'You can add a selfie once you have arrived.',
      );
    }
    if (!journey.selfieDeadlineAt) {
      throw new ApiError('selfieNotExpected');
    }
    const token = generateToken();
    const expiresAt = addMilliseconds(now, SELFIE_RETENTION_MS);
    await insertSelfie(transaction, {
      journeyId: journey.id,
      token,
      image,
      expiresAt,
    });
    return releaseArrivalMessage(
      createChange(journey),
      getSelfieUrl(context.config, token),
    );
  });
  return getJourneyStatus(context, key);
}

export async function findSharedSelfie(
  { database, clock }: ServerContext,
  token: string,
): Promise<Buffer | undefined> {
  return isToken(token)
    ? findSelfieImage(database, token, clock.getCurrentTime())
    : undefined;
}
