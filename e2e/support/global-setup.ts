import { execFileSync } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

/** Builds the live page and the preview, and serves the preview at `PREVIEW_URL`. */
export default async function servePreview() {
  if (!process.env.SERVER_URL) {
    execFileSync('npm', ['run', 'build:live-page'], { cwd: 'server' });
  }
  const { build, preview } = await import('vite');
  const outputDirectory = await mkdtemp(
    path.join(tmpdir(), 'waylight-preview-'),
  );
  const config = {
    configFile: 'dev/vite.config.mts',
    logLevel: 'error',
    build: { outDir: outputDirectory, minify: false },
  } as const;
  await build(config);
  const server = await preview({
    ...config,
    preview: { host: '127.0.0.1', port: 0 },
  });
  process.env.PREVIEW_URL = server.resolvedUrls?.local[0];

  return async () => {
    await server.close();
    await rm(outputDirectory, { recursive: true });
  };
}
