import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { brotliCompressSync } from 'node:zlib';
import { expect, it } from 'vitest';
import { createJourney } from '../../../../test/support/journey.factory.ts';
import { createTemporaryDirectory } from '../../../../test/support/temporary-directory.ts';
import { buildTestApp } from '../../../../test/support/test-app.ts';

const SCRIPT = 'document.title = "Waylight";';
const BUILD_FILES = {
  'index.html': '<meta property="og:image" content="/assets/preview.png" />',
  'assets/index.js': SCRIPT,
  'assets/index.js.br': brotliCompressSync(SCRIPT),
};

async function buildAppWithFiles(files: object = BUILD_FILES) {
  const directory = await createTemporaryDirectory();
  await mkdir(path.join(directory, 'assets'));
  for (const [fileName, content] of Object.entries(files)) {
    await writeFile(path.join(directory, fileName), content);
  }
  return buildTestApp({ settings: { LIVE_PAGE_DIRECTORY: directory } });
}

it("serves the same HTML for a journey's token and an unknown one", async () => {
  const testApp = await buildAppWithFiles();
  const { shareUrl } = await createJourney(testApp);

  const known = await testApp.app.inject(new URL(shareUrl).pathname);
  const unknown = await testApp.app.inject('/t/unknown');

  expect([known.statusCode, unknown.statusCode]).toEqual([200, 200]);
  expect(known.body).toBe(unknown.body);
});

it('keeps the page out of caches, referrers and search engines', async () => {
  const { app } = await buildAppWithFiles();

  const response = await app.inject('/t/token');

  expect(response.headers).toMatchObject({
    'content-type': 'text/html; charset=utf-8',
    'cache-control': 'no-store',
    'referrer-policy': 'no-referrer',
    'x-robots-tag': 'noindex',
  });
});

it("preloads the state of the request's token, encoded", async () => {
  const { app } = await buildAppWithFiles();

  const response = await app.inject('/t/a%3E%0Ab');

  expect(response.headers.link).toBe(
    '</t/a%3E%0Ab/state>; rel=preload; as=fetch; crossorigin',
  );
});

it('gives link previews an absolute image URL', async () => {
  const { app } = await buildAppWithFiles();

  const response = await app.inject('/t/token');

  expect(response.body).toContain(
    'content="https://waylight.test/assets/preview.png"',
  );
});

it('lets browsers cache an asset for a year', async () => {
  const { app } = await buildAppWithFiles();

  const response = await app.inject('/assets/index.js');

  expect(response.body).toBe(SCRIPT);
  expect(response.headers['cache-control']).toBe(
    'public, max-age=31536000, immutable',
  );
});

it('serves the precompressed asset to a browser that accepts it', async () => {
  const { app } = await buildAppWithFiles();

  const response = await app.inject({
    url: '/assets/index.js',
    headers: { 'accept-encoding': 'gzip, br' },
  });

  expect(response.headers['content-encoding']).toBe('br');
  expect(response.rawPayload).toEqual(BUILD_FILES['assets/index.js.br']);
});

it('does not let a missing asset be cached', async () => {
  const { app } = await buildAppWithFiles();

  const response = await app.inject('/assets/missing.js');

  expect(response.statusCode).toBe(404);
  expect(response.headers['cache-control']).toBe('no-store');
});

it('names the build command when the page has not been built', async () => {
  const { app } = await buildAppWithFiles({});

  const response = await app.inject('/t/token');

  expect(response.statusCode).toBe(404);
  expect(response.json().message).toContain('npm run build:live-page');
});
