import type { LatLng } from '../../../domain/index.ts';

const DECIMAL = String.raw`(-?\d+(?:\.\d+)?)`;

/** A link can hold both a marker and the centre of the view, so the marker patterns come first. */
const LINK_PATTERNS = [
  `!3d${DECIMAL}!4d${DECIMAL}`,
  `[?&]mlat=${DECIMAL}&mlon=${DECIMAL}`,
  `[?&](?:q|query|ll|coordinate|daddr|destination)=(?:loc:)?${DECIMAL}(?:,|%2C)(?:[+ ]|%20)?${DECIMAL}`,
  `(?:geo:|/place/|/search/|/@)${DECIMAL},[+]?${DECIMAL}`,
  `#map=[0-9.]+/${DECIMAL}/${DECIMAL}`,
].map(pattern => new RegExp(pattern, 'i'));

const NUMBER = String.raw`\d{1,3}(?:[.,]\d+)?`;
const SIGNED_DECIMAL = String.raw`([-+]?\d{1,3}[.,]\d+)°?`;
/** Degrees, then optional minutes and seconds. */
const ANGLE = String.raw`${NUMBER}(?:[°'" ]+${NUMBER}){0,2}[°'" ]*`;
const SEPARATOR = '[,;/ ]';

const SIGNED_PAIR = new RegExp(
  `^${SIGNED_DECIMAL}${SEPARATOR}+${SIGNED_DECIMAL}$`,
);
const HEMISPHERE_PAIRS = [
  new RegExp(`^(${ANGLE}[NSEW])${SEPARATOR}*(${ANGLE}[NSEW])$`),
  new RegExp(`^([NSEW] ?${ANGLE})${SEPARATOR}*([NSEW] ?${ANGLE})$`),
];

function parseDecimal(text: string): number {
  return Number(text.replace(',', '.'));
}

function parseAngle(text: string): number {
  const [degrees = NaN, minutes = 0, seconds = 0] =
    text.match(new RegExp(NUMBER, 'g'))?.map(parseDecimal) ?? [];
  const sign = /[SW]/.test(text) ? -1 : 1;
  return minutes < 60 && seconds < 60
    ? sign * (degrees + minutes / 60 + seconds / 3600)
    : NaN;
}

/** Removes labels and brackets, and unifies the symbols that keyboards and web pages substitute. */
function normalizeNotation(text: string): string {
  return text
    .toUpperCase()
    .replace(
      /\b(LAT|LATITUDE|LNG|LON|LONG|LONGITUDE)\b[:=]?|[()[\]\p{Format}]/gu,
      ' ',
    )
    .replace(/[−–]/g, '-')
    .replace(/[º˚]/g, '°')
    .replace(/[′’‘″”“]/g, "'")
    .replace(/\s+/g, ' ')
    .trim();
}

function matchPair(
  text: string,
  patterns: RegExp[],
): [string, string] | undefined {
  const [, first, second] =
    patterns.map(pattern => pattern.exec(text)).find(Boolean) ?? [];
  return first && second ? [first, second] : undefined;
}

function readCoordinates(text: string): LatLng | undefined {
  const notation = normalizeNotation(text);
  const decimals =
    matchPair(text, LINK_PATTERNS) ?? matchPair(notation, [SIGNED_PAIR]);
  if (decimals) {
    return { lat: parseDecimal(decimals[0]), lng: parseDecimal(decimals[1]) };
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
  const location = readCoordinates(text);
  return location &&
    Math.abs(location.lat) <= 90 &&
    Math.abs(location.lng) <= 180
    ? location
    : undefined;
}
