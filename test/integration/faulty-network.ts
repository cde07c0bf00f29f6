import axios, { type AxiosAdapter } from 'axios';
import type {
  JourneyStatus,
  UploadRequest,
} from '../../src/core/api/api.types';
import { LOST_REPLY, settleRequest, StatusReply } from '../fakes/fake-server';

/** Every fault but `serverError` occurs after the server has processed the request. */
export const FAULTS = [
  'none',
  'serverError',
  'gatewayTimeout',
  'lostResponse',
  'processKill',
] as const;
export type Fault = (typeof FAULTS)[number];

export interface Exchange {
  /** The last segment of the path, such as "points". */
  endpoint: string;
  body: Partial<UploadRequest> & {
    id?: string;
    outcome?: string;
    sequenceNumber?: number;
  };
  status: JourneyStatus;
}

export interface FaultyNetwork {
  httpAdapter: AxiosAdapter;
  isOnline: boolean;
  /** One is consumed by each request that is made online. */
  pendingFaults: Fault[];
  /** The uploads and commands that the server processed, whether or not the app got the reply. */
  exchanges: Exchange[];
  onProcessKill?(): void;
}

export function createFaultyNetwork(): FaultyNetwork {
  const sendToServer = axios.getAdapter('http');
  const network: FaultyNetwork = {
    isOnline: true,
    pendingFaults: [],
    exchanges: [],
    async httpAdapter(config) {
      if (!network.isOnline) {
        return settleRequest(config, LOST_REPLY);
      }
      const fault = network.pendingFaults.shift();
      if (fault === 'serverError') {
        return settleRequest(config, new StatusReply(503));
      }
      const response = await sendToServer(config);
      if (config.method === 'post' && config.url?.startsWith('/journeys/')) {
        network.exchanges.push({
          endpoint: config.url.replace(/.*\//, ''),
          body: JSON.parse(config.data),
          status: JSON.parse(response.data),
        });
      }
      switch (fault) {
        case 'gatewayTimeout':
          return settleRequest(config, new StatusReply(504));
        case 'lostResponse':
          return settleRequest(config, LOST_REPLY);
        case 'processKill':
          network.onProcessKill?.();
          return new Promise(() => {});
        default:
          return response;
      }
    },
  };
  return network;
}
