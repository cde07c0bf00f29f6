import uuid from 'react-native-uuid';
import { getLaterTimestamp, toTimestamp } from '../../../core/domain';
import { selectSafety } from '../store/journey.selector';
import { commandQueued } from '../store/journey.slice';
import { selectPosition } from '../store/progress.selector';
import {
  type CommandInput,
  isResumingCommand,
} from '../store/queued-command.model';
import type { JourneyContext } from './journey-context.interface';

/** Stamps `input` with an id and the server time, which make its retries safe. */
export function queueCommand(
  { store, serverClock }: JourneyContext,
  input: CommandInput,
): void {
  // The server ignores an "I'm safe" that precedes the alert. An imprecise clock
  // offset must not cause that for an alert that the traveller has seen.
  const occurredAt = getLaterTimestamp(
    toTimestamp(serverClock.getTimeMs()),
    selectSafety(store.getState())?.alert?.occurredAt,
  );
  const answerPoint = isResumingCommand(input)
    ? selectPosition(store.getState())
    : undefined;
  store.dispatch(
    commandQueued({
      ...input,
      id: uuid.v4(),
      occurredAt,
      isDelayed: false,
      answerPoint,
    }),
  );
}
