import DataLoader from 'dataloader';
import pg from 'pg';
import type { ServerContext } from '../../context.ts';
import { createWorker } from '../../worker.ts';
import type { PushGateway, PushPayload } from './push-gateway.ts';
import { createPushSubscriptions } from './push-subscriptions.ts';

const CHANNEL_NAME = 'waylight_push';
const LISTEN_INTERVAL_MS = 1_000;
const LISTEN_TIMEOUT_MS = 5_000;

interface PushNotification {
  userId: string;
  payload: PushPayload;
}

interface ChannelHandlers {
  onNotification(notification: PushNotification): void;
  /** Called after each connection, since notifications sent before it are lost. */
  onListening(): void;
}

/** Keeps one connection listening on `CHANNEL_NAME`, and replaces it when it fails. */
function createChannelListener(
  context: ServerContext,
  { onNotification, onListening }: ChannelHandlers,
): Pick<PushGateway, 'start' | 'stop'> {
  let client: pg.Client | undefined;

  async function connectClient(): Promise<void> {
    client = new pg.Client({
      connectionString: context.config.DATABASE_URL,
      application_name: CHANNEL_NAME,
      connectionTimeoutMillis: LISTEN_TIMEOUT_MS,
      query_timeout: LISTEN_TIMEOUT_MS,
    });
    client.on('error', error =>
      context.logger.warn({ err: error }, 'Push connection lost'),
    );
    client.on(
      'notification',
      ({ payload }) => payload && onNotification(JSON.parse(payload)),
    );
    await client.connect();
    await client.query(`listen ${CHANNEL_NAME}`);
    onListening();
  }

  async function disconnectClient(): Promise<void> {
    await client?.end();
    client = undefined;
  }

  const worker = createWorker(context, {
    name: 'pushListener',
    intervalMs: LISTEN_INTERVAL_MS,
    async run() {
      try {
        // Only a query detects a connection that was cut without a TCP reset.
        await (client ? client.query('select') : connectClient());
      } catch (error) {
        await disconnectClient();
        throw error;
      }
    },
  });

  return {
    start: worker.start,
    async stop() {
      await worker.stop();
      await disconnectClient();
    },
  };
}

/** Delivers payloads to the sockets of every server process, through LISTEN and NOTIFY. */
export function createPostgresPushGateway(context: ServerContext): PushGateway {
  const { subscribe, deliverPayload, broadcastPayload } =
    createPushSubscriptions();
  // The monitor sends a payload per escalated journey; they share one statement.
  const notifier = new DataLoader<string, void>(
    async notifications => {
      await context.pool.query('select pg_notify($1, unnest($2::text[]))', [
        CHANNEL_NAME,
        notifications,
      ]);
      return notifications.map(() => undefined);
    },
    { cache: false },
  );

  return {
    ...createChannelListener(context, {
      onNotification: ({ userId, payload }) => deliverPayload(userId, payload),
      onListening: () => broadcastPayload({ type: 'journeyChanged' }),
    }),
    subscribe,
    send: (userId, payload) =>
      notifier.load(JSON.stringify({ userId, payload })),
  };
}
