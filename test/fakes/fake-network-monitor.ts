import type { NetworkMonitor } from '../../src/core/interfaces/network-monitor.interface';
import { createListenerSet } from '../../src/core/utils/listener-set.util';

export interface FakeNetworkMonitor extends NetworkMonitor {
  isConnected: boolean;
  /** Reports the change and waits for the listeners. */
  setConnected(isConnected: boolean): Promise<void>;
}

export function createFakeNetworkMonitor(): FakeNetworkMonitor {
  const changeListeners = createListenerSet<boolean>();
  const monitor: FakeNetworkMonitor = {
    isConnected: true,
    onChange(listener) {
      listener(monitor.isConnected);
      return changeListeners.subscribe(listener);
    },
    async setConnected(isConnected) {
      monitor.isConnected = isConnected;
      await changeListeners.emitEvent(isConnected);
    },
  };
  return monitor;
}
