import { test as baseTest, expect } from '@playwright/test';
import { createDevApi, type DevApi } from '../../dev/dev-api';
import { type Account, createAccount } from './account';
import { startDevServer } from './dev-server';
import { createInbox, type Inbox } from './inbox';
import { createPhone, type Phone } from './phone';

interface TestFixtures {
  account: Account;
  devApi: DevApi;
  inbox: Inbox;
  phone: Phone;
}

export const test = baseTest.extend<TestFixtures, { serverUrl: string }>({
  serverUrl: [
    // Playwright requires a destructuring pattern.
    async ({}, provide) => {
      // SERVER_URL reuses a running development server.
      const server = process.env.SERVER_URL ? null : await startDevServer();
      await provide(server?.url ?? process.env.SERVER_URL!);
      await server?.stop();
    },
    { scope: 'worker', timeout: 300_000 },
  ],
  devApi: ({ serverUrl }, provide) => provide(createDevApi(serverUrl)),
  inbox: ({ devApi }, provide) => provide(createInbox(devApi)),
  account: async ({ serverUrl, devApi }, provide) =>
    provide(await createAccount(serverUrl, devApi)),
  phone: async ({ page, serverUrl }, provide) => {
    await provide(createPhone(page, serverUrl));
    expect(await page.pageErrors(), 'uncaught errors in the app').toEqual([]);
  },
});

export { expect };
