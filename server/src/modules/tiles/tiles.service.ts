import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { gzipSync } from 'node:zlib';
import type { ServerContext } from '../../context.ts';
import { findActiveRegion } from '../regions/region.repository.ts';
import { FONT_FILES, type FontName } from './style/fonts.ts';
import { createMapStyle, WORLD_BOUNDS } from './style/map-style.ts';
import type { MapTheme } from './style/palettes.ts';
import type { MapConfig } from './tiles.schema.ts';

const gzippedFonts = new Map<FontName, Buffer>();

/** An operator's style replaces the built-in ones, and serves both themes if only one is set. */
export async function getMapConfig({
  config,
  database,
}: ServerContext): Promise<MapConfig> {
  const light = config.MAP_STYLE_URL_LIGHT ?? config.MAP_STYLE_URL_DARK;
  if (light) {
    return {
      styleUrls: { light, dark: config.MAP_STYLE_URL_DARK ?? light },
      bounds: WORLD_BOUNDS,
    };
  }
  const region = await findActiveRegion(database);
  return {
    styleUrls: {
      light: `${config.PUBLIC_URL}/map/styles/light`,
      dark: `${config.PUBLIC_URL}/map/styles/dark`,
    },
    bounds: region?.bounds ?? null,
  };
}

export async function getGzippedStyle(
  { config, database }: ServerContext,
  theme: MapTheme,
): Promise<Buffer> {
  const style = createMapStyle(
    theme,
    config.PUBLIC_URL,
    await findActiveRegion(database),
  );
  return gzipSync(JSON.stringify(style));
}

export async function getGzippedFont(name: FontName): Promise<Buffer> {
  const fontPath = createRequire(import.meta.url).resolve(FONT_FILES[name]);
  const gzipData = gzippedFonts.get(name) ?? gzipSync(await readFile(fontPath));
  gzippedFonts.set(name, gzipData);
  return gzipData;
}
