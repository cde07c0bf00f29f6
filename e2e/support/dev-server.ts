import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { type AddressInfo, createServer } from 'node:net';
import path from 'node:path';

export interface DevServerOptions {
  /** The clock then moves only on `POST /dev/clock/advance`. */
  isClockFrozen?: boolean;
  /** Without map data the server starts faster, and journeys have no route. */
  hasMapData?: boolean;
}

export interface DevServer {
  url: string;
  stop(): Promise<void>;
}

async function findFreePort(): Promise<number> {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

/** Starts the development server on a free port and a temporary database. */
export async function startDevServer({
  isClockFrozen = false,
  hasMapData = true,
}: DevServerOptions = {}): Promise<DevServer> {
  const port = await findFreePort();
  const url = `http://127.0.0.1:${port}`;
  const child = spawn(process.execPath, ['--import', 'tsx', 'dev/main.ts'], {
    cwd: path.join(__dirname, '../../server'),
    stdio: ['ignore', 'pipe', 'inherit'],
    env: {
      ...process.env,
      HOST: '127.0.0.1',
      PORT: String(port),
      PUBLIC_URL: url,
      REQUESTS_PER_MINUTE: '1000000',
      DEV_TEMPORARY_DATA: 'true',
      DEV_FROZEN_CLOCK: String(isClockFrozen),
      DEV_MAP_DATA: String(hasMapData),
    },
  });
  const exit = once(child, 'exit');

  await new Promise<void>((resolve, reject) => {
    child.stdout.on('data', (output: Buffer) => {
      if (output.includes('"level":50')) {
        process.stderr.write(output);
      }
      if (output.includes(`Server: ${url}`)) {
        resolve();
      }
    });
    child.on('exit', code =>
      reject(new Error(`The development server exited with code ${code}`)),
    );
  });

  return {
    url,
    async stop() {
      child.kill();
      await exit;
    },
  };
}
