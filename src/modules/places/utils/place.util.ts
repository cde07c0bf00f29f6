import { getDistanceM, type LatLng } from '../../../core/domain';

const SAME_PLACE_RADIUS_M = 15;

/** Drops every other field, so that none reaches a request or a query key. */
export function pickCoordinates({ lat, lng }: LatLng): LatLng {
  return { lat, lng };
}

export function isSamePlace(place: LatLng, otherPlace: LatLng): boolean {
  return getDistanceM(place, otherPlace) <= SAME_PLACE_RADIUS_M;
}
