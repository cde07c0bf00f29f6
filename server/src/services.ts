import type { ServerContext } from './context.ts';
import {
  createJourneyContext,
  type JourneyContext,
} from './modules/journeys/journey-context.ts';
import type { MessageSender } from './modules/messaging/message-sender.ts';
import {
  createMessaging,
  type Messaging,
} from './modules/messaging/messaging.service.ts';
import {
  createMonitor,
  type Monitor,
} from './modules/monitor/monitor.service.ts';
import type { PushGateway } from './modules/push/push-gateway.ts';
import {
  createRetention,
  type Retention,
} from './modules/retention/retention.service.ts';
import type { RoutePlanner } from './modules/routing/route-planner.ts';
import {
  createShareLinkService,
  type ShareLinkService,
} from './modules/share-links/share-link.service.ts';
import type { Worker } from './worker.ts';

/** What an entry point passes in: real in production, fake in development and tests. */
export interface Gateways {
  messageSender: MessageSender;
  pushGateway: PushGateway;
  routePlanner: RoutePlanner;
}

export interface Services extends Gateways {
  context: ServerContext;
  journeyContext: JourneyContext;
  messaging: Messaging;
  monitor: Monitor;
  retention: Retention;
  shareLinkService: ShareLinkService;
  /** In stop order: each may still hand work to the ones after it. */
  workers: Pick<Worker, 'start' | 'stop'>[];
}

export function createServices(
  context: ServerContext,
  gateways: Gateways,
): Services {
  const { messageSender, pushGateway, routePlanner } = gateways;
  const messaging = createMessaging(context, messageSender);
  const { dispatcher } = messaging;
  const journeyContext = createJourneyContext(context, {
    routePlanner,
    pushGateway,
    dispatcher,
  });
  const monitor = createMonitor(journeyContext);
  const retention = createRetention(journeyContext);

  return {
    ...gateways,
    context,
    journeyContext,
    messaging,
    monitor,
    retention,
    shareLinkService: createShareLinkService(context),
    workers: [retention, monitor, dispatcher, pushGateway],
  };
}

export function startWorkers({ workers }: Services): void {
  workers.forEach(worker => worker.start());
}

export async function stopWorkers({ workers }: Services): Promise<void> {
  for (const worker of workers) {
    await worker.stop();
  }
}
