import { type Selectable, sql } from 'kysely';
import type { Database } from '../../../database/connection.ts';
import type { Journeys } from '../../../database/schema.generated.ts';
import { JOURNEY_HISTORY_SIZE } from '../../../domain/index.ts';
import { ALERT_EVENT_TYPES } from '../changes/journey-change.ts';
import type { JourneyFilter } from '../journey.repository.ts';
import type { JourneyRecipient, JourneySummary } from '../journey.schema.ts';
import { RECIPIENTS_SQL } from '../recipients/recipient.repository.ts';

export type JourneyWithRecipients = Selectable<Journeys> & {
  recipients: JourneyRecipient[];
};

export function findJourney(
  database: Database,
  filter: JourneyFilter,
): Promise<JourneyWithRecipients | undefined> {
  return database
    .selectFrom('journeys')
    .selectAll()
    .select(sql.raw<JourneyRecipient[]>(RECIPIENTS_SQL).as('recipients'))
    .where(filter)
    .executeTakeFirst();
}

export function listRecentJourneys(
  database: Database,
  userId: string,
): Promise<JourneySummary[]> {
  return database
    .selectFrom('journeys')
    .select([
      'id',
      'mode',
      'state',
      'destinationLabel',
      'destination',
      'startedAt',
      'endedAt',
    ])
    .select(({ exists, selectFrom }) =>
      exists(
        selectFrom('journeyEvents')
          .select('journeyEvents.id')
          .whereRef('journeyId', '=', 'journeys.id')
          .where('type', 'in', ALERT_EVENT_TYPES),
      )
        .$castTo<boolean>()
        .as('hadAlert'),
    )
    .where('userId', '=', userId)
    .orderBy('startedAt', 'desc')
    .orderBy('sortOrder', 'desc')
    .limit(JOURNEY_HISTORY_SIZE)
    .execute();
}
