import { once } from 'node:events';
import { WebSocket } from 'undici';
import { describe, expect, it, vi } from 'vitest';
import {
  buildAppWithJourney,
  createJourney,
} from '../../../../test/support/journey.factory.ts';

async function openSocket({ app }, token) {
  const serverUrl = await app.listen({ host: '127.0.0.1', port: 0 });
  const socket = new WebSocket(`${serverUrl}/push`);
  await once(socket, 'open');
  socket.send(token);
  return socket;
}

async function readPayload(socket) {
  const [message] = await once(socket, 'message');
  return JSON.parse(message.data);
}

async function buildAppWithSocket() {
  const testApp = await buildAppWithJourney();
  const socket = await openSocket(testApp, testApp.journey.user.token);
  await readPayload(socket);
  return { ...testApp, socket };
}

describe('GET /push', () => {
  it('closes with 4401 on an unknown token', async () => {
    const socket = await openSocket(await buildAppWithJourney(), 'unknown');

    expect((await once(socket, 'close'))[0].code).toBe(4401);
  });

  it("reports the user's own check-in and not another user's alert", async () => {
    const testApp = await buildAppWithSocket();
    const payload = readPayload(testApp.socket);

    await (await createJourney(testApp)).sendCommand('alert');
    await testApp.journey.reportCheckIn('pending');

    expect(await payload).toEqual({ type: 'checkInOpened' });
  });

  it("reports the monitor's alert", async () => {
    const { socket, advanceClock } = await buildAppWithSocket();
    const payload = readPayload(socket);

    await advanceClock(600_000);

    expect(await payload).toEqual({ type: 'journeyChanged' });
  });

  it('does not fail a command when the gateway fails', async () => {
    const { journey, pushGateway } = await buildAppWithJourney();
    vi.spyOn(pushGateway, 'send').mockRejectedValue(
      new Error('Connection refused'),
    );

    expect((await journey.sendCommand('alert')).state).toBe('escalated');
  });
});
