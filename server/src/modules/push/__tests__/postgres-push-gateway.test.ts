import { EventEmitter, once } from 'node:events';
import { describe, expect, it, onTestFinished } from 'vitest';
import { createTestContext } from '../../../../test/support/test-database.ts';
import { createPostgresPushGateway } from '../postgres-push-gateway.ts';

/** A sender and, on another pool, a listening gateway to which user `maya` is subscribed. */
async function startGateways() {
  const context = await createTestContext();
  const receiver = createPostgresPushGateway(
    await createTestContext({ settings: context.config }),
  );
  const emitter = new EventEmitter();
  const readPayload = async () => (await once(emitter, 'payload'))[0];
  receiver.subscribe('maya', payload => emitter.emit('payload', payload));
  receiver.start();
  onTestFinished(() => receiver.stop());
  await readPayload();

  const cutConnection = () =>
    context.pool.query(`
      select pg_terminate_backend(pid) from pg_stat_activity
      where datname = current_database() and application_name = 'waylight_push'
    `);
  return {
    sender: createPostgresPushGateway(context),
    readPayload,
    cutConnection,
  };
}

describe('the PostgreSQL push gateway', () => {
  it("delivers a user's payload, and no other, to another process", async () => {
    const { sender, readPayload } = await startGateways();
    const payload = readPayload();

    await Promise.all([
      sender.send('jo', { type: 'journeyChanged' }),
      sender.send('maya', { type: 'checkInOpened' }),
    ]);

    expect(await payload).toEqual({ type: 'checkInOpened' });
  });

  it('sends subscribers journeyChanged after a cut connection', async () => {
    const { readPayload, cutConnection } = await startGateways();

    const [payload] = await Promise.all([readPayload(), cutConnection()]);

    expect(payload).toEqual({ type: 'journeyChanged' });
  });

  it('listens again after a cut connection', async () => {
    const { sender, readPayload, cutConnection } = await startGateways();
    await Promise.all([readPayload(), cutConnection()]);

    const [payload] = await Promise.all([
      readPayload(),
      sender.send('maya', { type: 'checkInOpened' }),
    ]);

    expect(payload).toEqual({ type: 'checkInOpened' });
  });
});
