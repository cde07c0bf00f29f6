import type { RootState } from '../../../store';
import { createStableSelector } from '../../../store/stable-selector.util';
import { selectUnsentCommands } from '../../journey/store/journey.selector';
import {
  isAlertCommand,
  type QueuedCommand,
} from '../../journey/store/queued-command.model';

interface UnsentWork {
  pointCount: number;
  /** Oldest first. "I need help" and a missed check-in count as `alert`. */
  commandTypes: QueuedCommand['type'][];
}

export function selectIsRestored({ sync }: RootState): boolean {
  return sync.isRestored;
}

export function selectIsOffline({ sync }: RootState): boolean {
  return sync.isOffline;
}

export function selectRejectionMessage({ sync }: RootState): string | null {
  return sync.rejectionMessage;
}

/** Null unless queued work has failed or is delayed, so a normal upload never shows. */
export const selectUnsentWork = createStableSelector(
  [selectUnsentCommands, ({ sync }: RootState) => sync],
  (commands, { isRetrying, queuedPointCount }): UnsentWork | null => {
    const isWaiting = isRetrying || commands.some(command => command.isDelayed);
    if (!isWaiting || commands.length + queuedPointCount === 0) {
      return null;
    }
    return {
      pointCount: queuedPointCount,
      commandTypes: commands.map(command =>
        isAlertCommand(command) ? 'alert' : command.type,
      ),
    };
  },
);
