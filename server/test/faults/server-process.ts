import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { expect, onTestFinished } from 'vitest';
import { findFreePort } from '../support/free-port.ts';

export const PUBLIC_URL = 'https://waylight.test';

/** Runs the production build, with only `settings` as its environment, until the current test ends. */
export async function spawnServer(settings: Record<string, unknown>) {
  const port = await findFreePort();
  const child = spawn(process.execPath, ['src/main.js'], {
    // No `.env` file is in this directory, so a developer's own settings stay out.
    cwd: 'dist',
    env: {
      PUBLIC_URL,
      PORT: port,
      LIVE_PAGE_DIRECTORY: 'live-page',
      ...settings,
    },
  });
  const outputLines: string[] = [];
  for (const input of [child.stdout, child.stderr]) {
    createInterface({ input }).on('line', line => outputLines.push(line));
  }
  const exitCode = once(child, 'close').then(([code]) => code);

  function stopProcess(signal: NodeJS.Signals) {
    child.kill(signal);
    return exitCode;
  }

  async function waitForOutput(text: string) {
    const getOutput = () => outputLines.join('\n');
    await expect
      .poll(() => child.exitCode !== null || getOutput().includes(text))
      .toBe(true);
    expect(getOutput()).toContain(text);
  }

  onTestFinished(() => stopProcess('SIGKILL'));
  return {
    origin: `http://127.0.0.1:${port}`,
    outputLines,
    exitCode,
    stopProcess,
    waitForOutput,
    closeOutput: () => child.stdout.destroy(),
    wasSignalled: () => child.killed,
  };
}

export async function startServer(settings: Record<string, unknown>) {
  const server = await spawnServer(settings);
  await server.waitForOutput('Listening on port');
  return server;
}
