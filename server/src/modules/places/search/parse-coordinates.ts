import type { LatLng } from '../../../domain/index.ts';
import { parseMapLink } from './parse-map-link.ts';

const NUMBER = String.raw`\d{1,3}(?:[.,]\d+)?`;
const SIGNED_DECIMAL = String.raw`([-+]?\d{1,3}[.,]\d+)°?`;
/** With four or more decimals, a number cannot be a price, a time or a house number. */
const PRECISE_DECIMAL = String.raw`(-?\d+\.\d{4,})`;
/** Degrees, then optional minutes and seconds. */
const ANGLE = String.raw`-?${NUMBER}(?:[°' ]+${NUMBER}){0,2}[°' ]*`;
const SEPARATOR = '[,;/|& ]';
const LAT_LABEL = String.raw`\b(?:lat|latitude?)\b`;
const LNG_LABEL = String.raw`\b(?:lng|lon|long|longitude?)\b`;

const DECIMAL_PAIRS = [
  new RegExp(`^${SIGNED_DECIMAL}${SEPARATOR}+${SIGNED_DECIMAL}$`),
  // Inside other text, unless a hemisphere follows that would change a sign.
  new RegExp(
    String.raw`(?:^|[ (])${PRECISE_DECIMAL}, ?${PRECISE_DECIMAL}(?!\d|[° ]*[SW]\b)`,
  ),
];
const HEMISPHERE_PAIRS = [
  new RegExp(`^(${ANGLE}[NSEW])${SEPARATOR}*(${ANGLE}[NSEW])$`),
  new RegExp(`^([NSEW] ?${ANGLE})${SEPARATOR}*([NSEW] ?${ANGLE})$`),
];
/** A street address in a numbered grid, such as "50 N 100 W". */
const GRID_ADDRESS = /^\d+ ?[NSEW] \d+ ?[NSEW]$/;
const AXIS_LABEL = new RegExp(`(?:${LAT_LABEL}|${LNG_LABEL})[.:= ]*`, 'gi');
const LONGITUDE_FIRST = new RegExp(`${LNG_LABEL}.*${LAT_LABEL}`, 'is');

function parseDecimal(text: string): number {
  return Number(text.replace(',', '.'));
}

function parseAngle(text: string): number {
  const [degrees = NaN, minutes = 0, seconds = 0] =
    text.match(new RegExp(NUMBER, 'g'))?.map(parseDecimal) ?? [];
  const sign = /[-SW]/.test(text) ? -1 : 1;
  return minutes < 60 && seconds < 60
    ? sign * (degrees + minutes / 60 + seconds / 3600)
    : NaN;
}

/** Unifies the symbols that keyboards and web pages substitute, and removes labels and enclosing punctuation. */
function normalizeNotation(text: string): string {
  return text
    .replace(/[º˚]/g, '°')
    .replace(/[′’‘´`]/g, "'")
    .replace(/["″”“\p{Format}]/gu, ' ')
    .normalize('NFKC')
    .replace(/\p{Dash}/gu, '-')
    .replace(AXIS_LABEL, ' ')
    .replace(/\s+/g, ' ')
    .replace(/, ?- /, ', -')
    .replace(/^[^\p{Letter}\d+-]+|[^\p{Letter}\d]+$/gu, '')
    .toUpperCase();
}

function matchPair(
  text: string,
  patterns: RegExp[],
): [string, string] | undefined {
  const [, first, second] =
    patterns.map(pattern => pattern.exec(text)).find(Boolean) ?? [];
  return first && second ? [first, second] : undefined;
}

function parseDecimalPair(text: string): LatLng | undefined {
  const pair = matchPair(normalizeNotation(text), DECIMAL_PAIRS);
  if (!pair) {
    return undefined;
  }
  const [first, second] = [parseDecimal(pair[0]), parseDecimal(pair[1])];
  return LONGITUDE_FIRST.test(text)
    ? { lat: second, lng: first }
    : { lat: first, lng: second };
}

function parseHemispherePair(text: string): LatLng | undefined {
  const notation = normalizeNotation(text);
  if (GRID_ADDRESS.test(notation)) {
    return undefined;
  }
  const angles = matchPair(notation, HEMISPHERE_PAIRS);
  const latitude = angles?.find(angle => /[NS]/.test(angle));
  const longitude = angles?.find(angle => /[EW]/.test(angle));
  return latitude && longitude
    ? { lat: parseAngle(latitude), lng: parseAngle(longitude) }
    : undefined;
}

/** Reads decimal degrees, degrees with minutes and seconds, a `geo:` URI or a map link. */
export function parseCoordinates(text: string): LatLng | undefined {
  const location =
    parseMapLink(text) ?? parseHemispherePair(text) ?? parseDecimalPair(text);
  return location &&
    Math.abs(location.lat) <= 90 &&
    Math.abs(location.lng) <= 180
    ? location
    : undefined;
}
