import axios, { AxiosError, type InternalAxiosRequestConfig } from 'axios';
import type { ServerConnection } from '../../src/core/interfaces/adapters.interface';
import type { NetworkMonitor } from '../../src/core/interfaces/network-monitor.interface';
import type { SimulatorStore } from '../simulator/simulator.store';

export function createFakeNetworkMonitor(
  store: SimulatorStore,
): NetworkMonitor {
  return {
    onChange(listener) {
      let { isOnline } = store.getState();
      listener(isOnline);
      return store.subscribe(() => {
        if (store.getState().isOnline !== isOnline) {
          isOnline = !isOnline;
          listener(isOnline);
        }
      });
    },
  };
}

/** Reaches the real server, except in the simulator's airplane mode. */
export function createFakeServerConnection(
  store: SimulatorStore,
  apiUrl: string,
): ServerConnection {
  return {
    apiUrl,
    async httpAdapter(request: InternalAxiosRequestConfig) {
      if (!store.getState().isOnline) {
        throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, request);
      }
      return axios.getAdapter('xhr')(request);
    },
    openSocket(url) {
      const socket = new WebSocket(url);
      const unsubscribe = createFakeNetworkMonitor(store).onChange(isOnline => {
        if (!isOnline) {
          socket.close();
        }
      });
      socket.addEventListener('close', unsubscribe);
      return socket;
    },
  };
}
