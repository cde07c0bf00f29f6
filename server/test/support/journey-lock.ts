import type { Database } from '../../src/database/connection.ts';

/** Runs `operation` while another transaction holds the row lock of the journey. */
export function withLockedJourney<Result>(
  database: Database,
  journeyId: string,
  operation: () => Promise<Result>,
) {
  return database.transaction().execute(async transaction => {
    await transaction
      .selectFrom('journeys')
      .select('id')
      .where('id', '=', journeyId)
      .forUpdate()
      .executeTakeFirstOrThrow();
    return operation();
  });
}
