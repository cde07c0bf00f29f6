import { normalizeText } from '../../domain/index.ts';
import type { OsmTags } from '../osm/osm.types.ts';

const ALTERNATIVE_NAME_KEY =
  /^(((alt|short|official|old|loc|int)_)?name(:[a-z]{2,3}(-\w+)?)?|brand|iata)$/;

const UMLAUT_SPELLINGS: Record<string, string> = { ä: 'ae', ö: 'oe', ü: 'ue' };

/** The tag's value as one line that PostgreSQL can store. Empty when the tag is absent. */
export function readTagText(tags: OsmTags, key: string): string {
  return normalizeText(tags[key] ?? '');
}

/** German is also typed with "ue" for "ü", and with "Straße" both joined and separate. */
function listSpellings(name: string): string[] {
  const lowercase = name.toLowerCase();
  const withSeparatorToggled = lowercase.replace(
    /([ -]?)(straße|strasse|gasse|platz|weg|allee|bahnhof|kirche)$/,
    (_, separator, suffix) => (separator ? suffix : ` ${suffix}`),
  );
  return [lowercase, withSeparatorToggled].flatMap(spelling => [
    spelling,
    spelling.replace(/[äöü]/g, umlaut => UMLAUT_SPELLINGS[umlaut]!),
  ]);
}

/** Every name of a feature: translations, former and colloquial names, and other spellings. */
export function listNames(tags: OsmTags): string[] {
  const names = Object.entries(tags)
    .filter(([key]) => ALTERNATIVE_NAME_KEY.test(key))
    .flatMap(([, value = '']) => normalizeText(value).split(/;| \/ /));
  return [...new Set(names.flatMap(listSpellings))];
}
