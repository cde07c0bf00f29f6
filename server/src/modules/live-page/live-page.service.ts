import { readFile } from 'node:fs/promises';
import path from 'node:path';
import type { Config } from '../../config.ts';
import { ApiError } from '../../errors.ts';

export async function readLivePageHtml(config: Config): Promise<string> {
  const filePath = path.join(config.LIVE_PAGE_DIRECTORY, 'index.html');
  const html = await readFile(filePath, 'utf8').catch(
    (error: NodeJS.ErrnoException) => {
      throw error.code === 'ENOENT'
        ? new ApiError(
            'notFound',
            'LIVE_PAGE_DIRECTORY has no index.html. Run npm run build:live-page.',
          )
        : error;
    },
  );
  // Link previews need an absolute og:image, and the build does not know PUBLIC_URL.
  return html.replace(
    'content="/assets/',
    `content="${config.PUBLIC_URL}/assets/`,
  );
}
