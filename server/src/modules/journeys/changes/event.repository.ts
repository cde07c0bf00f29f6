import type { Database } from '../../../database/connection.ts';
import type { JourneyEvent } from '../journey.schema.ts';
import type { JourneyChange } from './journey-change.ts';

export async function insertEvents(
  transaction: Database,
  changes: JourneyChange[],
): Promise<void> {
  const rows = changes.flatMap(({ journey, events }) =>
    events.map(({ position, ...event }) => ({
      ...event,
      journeyId: journey.id,
      lat: position?.lat ?? null,
      lng: position?.lng ?? null,
    })),
  );
  if (rows.length > 0) {
    await transaction.insertInto('journeyEvents').values(rows).execute();
  }
}

export function listEvents(
  database: Database,
  journeyId: string,
): Promise<JourneyEvent[]> {
  return database
    .selectFrom('journeyEvents')
    .select(['id', 'type', 'at', 'lat', 'lng', 'details'])
    .where('journeyId', '=', journeyId)
    .orderBy('at')
    .orderBy('sortOrder')
    .execute();
}
