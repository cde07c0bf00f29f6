import { expect } from 'vitest';
import type { Cluster } from './cluster.ts';

interface Round extends Cluster {
  roundIndex: number;
  /** Resolves once a provider has received an alert of this round. */
  waitForAlertAttempt(): Promise<void>;
  /** Resolves once the server has accepted the first alert or check-in of this round. */
  waitForFirstCommand(): Promise<void>;
}

export interface Fault {
  name: string;
  /** Starts together with the round's traffic. Returns the ids of the messages that it allows to repeat. */
  injectFault(round: Round): Promise<string[]>;
  settings?: Record<string, unknown>;
  /** The provider answers with an error, so a request counts only if it was accepted. */
  refusesMessages?: boolean;
}

/**
 * Calls `interrupt` among the alerts' transactions or, in every other round, at
 * the worst time: just before a provider accepts an alert.
 */
async function interruptProcessing(round: Round, interrupt: () => unknown) {
  if (round.roundIndex % 2 === 0) {
    round.setProviderBehavior('hang');
    await round.waitForAlertAttempt();
  } else {
    await round.waitForFirstCommand();
  }
  await interrupt();
  round.setProviderBehavior('accept');
  return round.listLeasedMessageIds();
}

export const FAULTS: Fault[] = [
  {
    name: 'SIGKILL',
    injectFault(round) {
      const serverIndex =
        Math.floor(round.roundIndex / 2) % round.servers.length;
      return interruptProcessing(round, () =>
        round.servers[serverIndex].stopProcess('SIGKILL'),
      );
    },
  },
  {
    name: 'cut database connections',
    injectFault: round =>
      interruptProcessing(round, round.databaseProxy.cutConnections),
  },
  {
    name: 'hanging database connections',
    settings: { DATABASE_TIMEOUT_MS: 1000 },
    injectFault(round) {
      // Those of the previous round would count against PostgreSQL's max_connections.
      round.databaseProxy.closeFrozenConnections();
      return interruptProcessing(round, round.databaseProxy.freezeConnections);
    },
  },
  {
    name: 'a hanging provider',
    async injectFault(round) {
      const countTimeouts = () => round.listTimedOutMessageIds().length;
      const previousTimeoutCount = countTimeouts();
      round.setProviderBehavior('hang');
      await round.waitForAlertAttempt();
      await expect.poll(countTimeouts).toBeGreaterThan(previousTimeoutCount);
      round.setProviderBehavior('accept');
      return [];
    },
  },
  {
    name: 'a failing provider',
    refusesMessages: true,
    async injectFault(round) {
      round.setProviderBehavior(
        round.roundIndex % 2 === 0 ? 'fail' : 'disconnect',
      );
      await round.waitForAlertAttempt();
      round.setProviderBehavior('accept');
      return [];
    },
  },
];
