import type { ServerContext } from '../../../context.ts';
import { ApiError } from '../../../errors.ts';
import { findSelfieToken } from '../../selfies/selfie.repository.ts';
import { listEvents } from '../changes/event.repository.ts';
import type { JourneyKey } from '../journey-key.ts';
import { buildJourneyStatus } from '../journey-status.ts';
import { filterByKey, filterOpenJourney } from '../journey.repository.ts';
import type {
  Journey,
  JourneyDetail,
  JourneyStatus,
} from '../journey.schema.ts';
import { getRouteGeometry } from '../plans/route.repository.ts';
import { getSelfieUrl, getShareUrl } from '../public-links.ts';
import {
  findJourney,
  type JourneyWithRecipients,
} from './history.repository.ts';

async function requireJourney(
  { database }: ServerContext,
  key: JourneyKey,
): Promise<JourneyWithRecipients> {
  const journey = await findJourney(database, filterByKey(key));
  if (!journey) {
    throw new ApiError('notFound');
  }
  return journey;
}

async function loadJourneyReply(
  { database, config, clock }: ServerContext,
  journey: JourneyWithRecipients,
): Promise<Journey> {
  const routeGeometry = await getRouteGeometry(database, journey);
  const now = clock.getCurrentTime();
  const selfieToken =
    journey.state === 'arrived'
      ? await findSelfieToken(database, journey.id, now)
      : undefined;
  // The reply schema drops the row's internal columns.
  return {
    ...journey,
    ...buildJourneyStatus(journey, now),
    routeGeometry,
    totalDistanceM: journey.priorDistanceM + journey.distanceM,
    shareUrl: getShareUrl(config, journey.shareToken),
    selfieUrl: selfieToken ? getSelfieUrl(config, selfieToken) : null,
    hasPosition: journey.detection.latestPoint !== null,
    isPositionDataExpired: journey.destination === null,
  };
}

export async function getJourneyStatus(
  context: ServerContext,
  key: JourneyKey,
): Promise<JourneyStatus> {
  return buildJourneyStatus(
    await requireJourney(context, key),
    context.clock.getCurrentTime(),
  );
}

export async function getJourney(
  context: ServerContext,
  key: JourneyKey,
): Promise<Journey> {
  return loadJourneyReply(context, await requireJourney(context, key));
}

export async function getJourneyDetail(
  context: ServerContext,
  key: JourneyKey,
): Promise<JourneyDetail> {
  const journey = await getJourney(context, key);
  return { ...journey, events: await listEvents(context.database, journey.id) };
}

export async function findCurrentJourney(
  context: ServerContext,
  userId: string,
): Promise<Journey | undefined> {
  const journey = await findJourney(
    context.database,
    filterOpenJourney(userId),
  );
  return journey && loadJourneyReply(context, journey);
}
