import { once } from 'node:events';
import { type AddressInfo, connect, createServer, type Socket } from 'node:net';
import pg from 'pg';
import { onTestFinished } from 'vitest';

function connectToDatabase(databaseUrl: string) {
  const { host, port } = new pg.Client(databaseUrl);
  return host.startsWith('/')
    ? connect(`${host}/.s.PGSQL.${port}`)
    : connect({ host, port, noDelay: true });
}

/** A loopback TCP proxy to `databaseUrl`, until the current test ends. A fault affects only the open connections. */
export async function startDatabaseProxy(databaseUrl: string) {
  const sockets = new Set<Socket>();
  const frozenSockets = new Set<Socket>();

  function forwardData(source: Socket, destination: Socket) {
    sockets.add(source);
    source.pipe(destination);
    source.on('error', () => {});
    source.on('close', () => sockets.delete(source) && destination.destroy());
  }

  const server = createServer({ noDelay: true }, clientSocket => {
    const databaseSocket = connectToDatabase(databaseUrl);
    forwardData(clientSocket, databaseSocket);
    forwardData(databaseSocket, clientSocket);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => {
    server.close();
    [...sockets, ...frozenSockets].forEach(socket => socket.destroy());
  });

  const url = new URL(databaseUrl);
  url.searchParams.set('host', '127.0.0.1');
  url.searchParams.set('port', String((server.address() as AddressInfo).port));
  return {
    url: url.href,
    cutConnections: () => sockets.forEach(socket => socket.destroy()),
    /** As in a network partition, neither side receives more data or learns of a close. */
    freezeConnections() {
      sockets.forEach(socket => frozenSockets.add(socket.unpipe()));
      sockets.clear();
    },
    closeFrozenConnections: () =>
      frozenSockets.forEach(socket => socket.destroy()),
  };
}
