import type { ViteDevServer } from 'vite';
import { getHeading, pressButton } from '../support/controls';
import { expect, test } from '../support/fixtures';
import { startJourney } from '../support/journey-actions';

// The other tests use a build of the preview. `npm run dev` serves it unbundled.
const builtPreviewUrl = process.env.PREVIEW_URL;
let viteServer: ViteDevServer;

test.use({ viewport: { width: 1280, height: 892 } });

test.beforeAll(async () => {
  // The global setup's build left it at production.
  process.env.NODE_ENV = 'development';
  const { createServer } = await import('vite');
  viteServer = await createServer({
    configFile: 'dev/vite.config.mts',
    logLevel: 'error',
    server: { port: 0, watch: null },
  });
  await viteServer.listen();
  process.env.PREVIEW_URL = viteServer.resolvedUrls?.local[0];
});

test.afterAll(async () => {
  process.env.PREVIEW_URL = builtPreviewUrl;
  await viteServer.close();
});

test("the simulator's controls produce a check-in", async ({
  page,
  phone,
  account,
}) => {
  await account.addTrustedPerson();
  await phone.launch(account, { movement: 'followRoute' });
  await startJourney(page);

  await pressButton(page, 'Stand still');
  await pressButton(page, '300×');

  await expect(getHeading(page, 'Are you OK?')).toBeVisible({
    timeout: 90_000,
  });
});
