import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import type { ServerContext } from '../../context.ts';
import { findActiveRegion } from '../regions/region.repository.ts';
import { FONT_FILES, type FontName } from './style/fonts.ts';
import { createMapStyle, WORLD_BOUNDS } from './style/map-style.ts';
import type { MapTheme } from './style/palettes.ts';
import type { MapConfig } from './tiles.schema.ts';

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

export async function getMapStyle(
  { config, database }: ServerContext,
  theme: MapTheme,
): Promise<object> {
  return createMapStyle(
    theme,
    config.PUBLIC_URL,
    await findActiveRegion(database),
  );
}

export function readFont(name: FontName): Promise<Buffer> {
  return readFile(createRequire(import.meta.url).resolve(FONT_FILES[name]));
}
