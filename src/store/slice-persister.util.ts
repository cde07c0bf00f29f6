import type { Reducer } from '@reduxjs/toolkit';
import { persistReducer } from 'redux-persist';
import type { Adapters } from '../core/interfaces/adapters.interface';
import { readWithRetries } from '../core/utils/read-with-retries.util';
import { createSerialExecutor } from '../core/utils/serial-executor.util';

const STORAGE_VERSION = 1;

type SlicePersister = <State>(slice: {
  name: string;
  reducer: Reducer<State>;
}) => ReturnType<typeof persistReducer<State>>;

/** Each slice has its own storage key, so that a new point does not rewrite the route. */
export function createSlicePersister({
  keyValueStorage,
  clock,
  crashReporter,
}: Adapters): SlicePersister {
  const runSerially = createSerialExecutor();
  const storage = {
    getItem: (key: string) =>
      readWithRetries(clock, () => keyValueStorage.getItem(key)).catch(error =>
        crashReporter.reportError(error),
      ),
    setItem: (key: string, value: string) =>
      runSerially(() => keyValueStorage.setItem(key, value)),
    removeItem: (key: string) =>
      runSerially(() => keyValueStorage.removeItem(key)),
  };

  return ({ name, reducer }) =>
    persistReducer(
      {
        key: name,
        version: STORAGE_VERSION,
        storage,
        // With a timeout, a slow read would replace the stored journey with an empty state.
        timeout: 0,
        writeFailHandler: error => crashReporter.reportError(error),
      },
      reducer,
    );
}
