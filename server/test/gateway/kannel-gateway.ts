import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, onTestFinished } from 'vitest';
import { findFreePort } from '../support/free-port.ts';
import { getStatusCode } from '../support/http-client.ts';
import { PROVIDER_CREDENTIALS } from '../support/provider-credentials.ts';
import { createTemporaryDirectory } from '../support/temporary-directory.ts';
import { parseReceivedMessages } from './fakesmsc-output.ts';

const EXAMPLE_CONFIG_URL = new URL(
  '../../kannel.example.conf',
  import.meta.url,
);
const STATUS_PASSWORD = 'test-status-password';
const PORT_NAMES = ['admin', 'smsbox', 'sendsms', 'smsc', 'app'] as const;

type Ports = Record<(typeof PORT_NAMES)[number], number>;

export async function findFreePorts() {
  const ports = new Set<number>();
  while (ports.size < PORT_NAMES.length) {
    ports.add(await findFreePort());
  }
  return Object.fromEntries(
    [...ports].map((port, index) => [PORT_NAMES[index], port]),
  ) as Ports;
}

/** The example configuration with its values filled in and fakesmsc as the carrier. */
async function buildConfig(ports: Ports, spoolDirectory: string) {
  const values: Record<string, string> = {
    ...PROVIDER_CREDENTIALS,
    KANNEL_CALLBACK_URL: `http://127.0.0.1:${ports.app}`,
    ADMIN_PASSWORD: 'test-admin-password',
    STATUS_PASSWORD,
  };
  // our-host is the fake SMSC's bind address.
  const fakeCarrier = `smsc = fake\nsmsc-id = fake\nport = ${ports.smsc}\nour-host = 127.0.0.1\nconnect-allow-ip = 127.0.0.1\n\n`;
  return (await readFile(EXAMPLE_CONFIG_URL, 'utf8'))
    .replace(/smsc = smpp.*?\n\n/s, fakeCarrier)
    .replace(
      /(admin|smsbox|sendsms)-port = \d+/g,
      (_line, name: keyof Ports) => `${name}-port = ${ports[name]}`,
    )
    .replaceAll('/var/spool/kannel', spoolDirectory)
    .replace(/<(\w+)>/g, (placeholder, name) => values[name] ?? placeholder);
}

/** Starts a process that lasts until the current test ends. */
async function startProcess(executable: string, commandArguments: string[]) {
  const child = spawn(executable, commandArguments);
  await once(child, 'spawn').catch(cause => {
    throw new Error(
      `${executable} failed to start; it needs the kannel and kannel-extras packages`,
      { cause },
    );
  });
  const exit = once(child, 'exit');
  onTestFinished(async () => {
    child.kill('SIGKILL');
    await exit;
  });
  const logChunks: string[] = [];
  child.stderr.setEncoding('utf8').on('data', chunk => logChunks.push(chunk));
  return { stdin: child.stdin, getLog: () => logChunks.join('') };
}

/** Starts bearerbox, smsbox and fakesmsc for the current test. */
export async function startKannelGateway(ports: Ports) {
  const directory = await createTemporaryDirectory();
  await Promise.all(['store', 'dlr'].map(name => mkdir(join(directory, name))));
  const configPath = join(directory, 'kannel.conf');
  await writeFile(configPath, await buildConfig(ports, directory));

  const fetchStatusPage = async () =>
    (
      await fetch(
        `http://127.0.0.1:${ports.admin}/status.txt?password=${STATUS_PASSWORD}`,
      )
    ).text();
  const bearerbox = await startProcess('/usr/sbin/bearerbox', [
    '-v',
    '2',
    configPath,
  ]);
  await expect.poll(fetchStatusPage).toContain('FAKE');
  const smsbox = await startProcess('/usr/sbin/smsbox', [
    '-v',
    '2',
    configPath,
  ]);
  const fakesmsc = await startProcess('/usr/lib/kannel/test/fakesmsc', [
    '-H',
    '127.0.0.1',
    '-r',
    String(ports.smsc),
  ]);
  await expect.poll(fetchStatusPage).toMatch(/smsbox:.*FAKE:\d+ \(online/s);
  await expect
    .poll(() => getStatusCode(`http://127.0.0.1:${ports.sendsms}/`))
    .toBe(404);

  return {
    /** The complete messages that have reached the carrier. */
    getMessages: () => parseReceivedMessages(fakesmsc.getLog()),
    getLog: () => bearerbox.getLog() + smsbox.getLog(),
    /** `content` is `text …`, or `ucs2 …` with URL-encoded UTF-16BE. */
    sendInboundMessage(from: string, content: string) {
      fakesmsc.stdin.write(
        `${from} ${PROVIDER_CREDENTIALS.KANNEL_SENDER_NUMBER} ${content}\n`,
      );
    },
  };
}
