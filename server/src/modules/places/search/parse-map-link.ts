import type { LatLng } from '../../../domain/index.ts';

const LAT = String.raw`(?<lat>-?\d+(?:\.\d+)?)`;
const LNG = String.raw`(?<lng>-?\d+(?:\.\d+)?)`;
const COMMA = '(?:,|%2C)(?:[+ ]|%20)?';
const LAT_LNG = LAT + COMMA + LNG;

/** A link can hold several positions. The first matching pattern applies. */
const LINK_PATTERNS = [
  // The last waypoint of Google Maps directions.
  String.raw`/dir/\S*/${LAT_LNG}/?(?:[@?\s]|$)`,
  String.raw`/dir/\S*!1d${LNG}!2d${LAT}`,
  // Yandex Maps puts the longitude first.
  String.raw`yandex\.\S*[?&](?:ll|pt)=${LNG}${COMMA}${LAT}`,
  // A marker or a destination.
  `!3d${LAT}!4d${LNG}`,
  `[?&]mlat=${LAT}&mlon=${LNG}`,
  `[?&](?:q|query|pin|coordinate|daddr|destination)=(?:loc:)?${LAT_LNG}`,
  `(?:/place/|/search/)${LAT_LNG}`,
  // The center of the view. "geo:0,0" is a placeholder before a text query.
  String.raw`(?:[?&]ll=|/@|geo:(?!0,0\?))${LAT_LNG}`,
  `#map=[0-9.]+/${LAT}/${LNG}`,
].map(pattern => new RegExp(pattern, 'i'));

/** Reads the position of a `geo:` URI or a map link anywhere in `text`. */
export function parseMapLink(text: string): LatLng | undefined {
  const groups = LINK_PATTERNS.map(pattern => pattern.exec(text)).find(
    Boolean,
  )?.groups;
  return groups && { lat: Number(groups.lat), lng: Number(groups.lng) };
}
