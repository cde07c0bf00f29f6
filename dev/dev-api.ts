import axios from 'axios';
import type { Channel, LatLng, MessageStatus } from '../src/core/domain';

export interface RecordedMessage {
  to: string;
  channel: Channel;
  kind: string;
  text: string;
}

export interface DevEnvironment {
  apiUrl: string;
  styleUrls: { light: string; dark: string };
  testPhoneNumber: string;
  startLocation: LatLng;
}

/** The routes that only the development server registers. */
export interface DevApi {
  getEnvironment(): Promise<DevEnvironment>;
  listMessages(): Promise<RecordedMessage[]>;
  /** The `recordedAt` of each stored point, oldest first. */
  listPointTimes(journeyId: string): Promise<string[]>;
  getSignInCode(phoneE164: string): Promise<string>;
  sendReply(from: string, channel: Channel, text: string): Promise<void>;
  setDeliveryStatus(
    to: string,
    channel: Channel,
    status: MessageStatus,
  ): Promise<void>;
  /** Resolves with the server time, after due deadlines and messages. */
  advanceClock(seconds: number): Promise<number>;
}

export function createDevApi(apiUrl: string): DevApi {
  const client = axios.create({ baseURL: `${apiUrl}/dev` });

  async function listMessages(): Promise<RecordedMessage[]> {
    const { data } = await client.get<{ messages: RecordedMessage[] }>(
      '/messages',
    );
    return data.messages;
  }

  return {
    listMessages,
    async getEnvironment() {
      const [account, map] = await Promise.all([
        client.get<Pick<DevEnvironment, 'testPhoneNumber' | 'startLocation'>>(
          '/test-account',
        ),
        axios.get<Pick<DevEnvironment, 'styleUrls'>>(`${apiUrl}/map/config`),
      ]);
      return { apiUrl, ...account.data, styleUrls: map.data.styleUrls };
    },
    async listPointTimes(journeyId) {
      const { data } = await client.get<{ points: { recordedAt: string }[] }>(
        `/journeys/${journeyId}/points`,
      );
      return data.points.map(({ recordedAt }) => recordedAt);
    },
    async getSignInCode(phoneE164) {
      const messages = await listMessages();
      const message = messages.findLast(
        ({ to, kind }) => to === phoneE164 && kind === 'signInCode',
      );
      const code = message?.text.match(/\d{6}/)?.[0];
      if (!code) {
        throw new Error(`No sign-in code was sent to ${phoneE164}`);
      }
      return code;
    },
    async sendReply(from, channel, text) {
      await client.post('/inbound', { from, channel, text });
    },
    async setDeliveryStatus(to, channel, status) {
      await client.post('/delivery', { to, channel, status });
    },
    async advanceClock(seconds) {
      const { data } = await client.post<{ now: string }>('/clock/advance', {
        seconds,
      });
      return Date.parse(data.now);
    },
  };
}
