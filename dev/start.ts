import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { createServer } from 'node:net';
import { concurrently } from 'concurrently';

function exitWithMessage(message: string): never {
  console.error(message);
  process.exit(1);
}

/** Returns the port that the environment variable `name` selects, if it is free. */
async function requireFreePort(
  name: string,
  defaultPort: number,
): Promise<number> {
  const port = Number(process.env[name] ?? defaultPort);
  const server = createServer().listen(port, '127.0.0.1');
  await once(server, 'listening').catch(() =>
    exitWithMessage(
      `Port ${port} is taken. Stop the program that uses it, or set ${name} to a free port.`,
    ),
  );
  await once(server.close(), 'close');
  return port;
}

async function startDevelopment(): Promise<void> {
  if (!existsSync('server/node_modules')) {
    exitWithMessage(
      "The server's packages are missing. Run: npm ci --prefix server",
    );
  }
  if (existsSync('server/.env')) {
    process.loadEnvFile('server/.env');
  }
  const serverPort = await requireFreePort('PORT', 3000);
  const metroPort = await requireFreePort('RCT_METRO_PORT', 8081);
  const previewPort = await requireFreePort('PREVIEW_PORT', 5173);
  process.env.VITE_API_URL = `http://localhost:${serverPort}`;

  // In this order, a failure of the server is the only output, and the preview's address comes last.
  const { result } = concurrently(
    [
      'npm run --silent dev --prefix server',
      `wait-on tcp:127.0.0.1:${serverPort} && react-native start --port ${metroPort} --no-interactive`,
      `wait-on tcp:127.0.0.1:${metroPort} && echo Preview: http://localhost:${previewPort} && vite dev dev --port ${previewPort} --logLevel warn`,
    ],
    { raw: true, killOthersOn: ['failure', 'success'] },
  );
  await result.catch(() => process.exit(1));
}

void startDevelopment();
