import { Gauge } from 'prom-client';
import type { ServerContext } from '../../../context.ts';
import { SECOND_MS } from '../../../domain/index.ts';
import { findOldestUnsentAlertTime } from './outbox.repository.ts';

export function registerUnsentAlertGauge({
  database,
  clock,
  logger,
  metricsRegistry,
}: ServerContext): void {
  new Gauge({
    name: 'waylight_oldest_unsent_alert_age_seconds',
    help: 'Age of the oldest alert that no provider has accepted; NaN without a database',
    registers: [metricsRegistry],
    async collect() {
      try {
        const createdAt = await findOldestUnsentAlertTime(database);
        this.set(
          createdAt
            ? (clock.getCurrentTime().getTime() - createdAt.getTime()) /
                SECOND_MS
            : 0,
        );
      } catch (error) {
        // A rejection would fail the whole scrape.
        logger.warn({ err: error }, 'Reading the oldest unsent alert failed');
        this.set(NaN);
      }
    },
  });
}
