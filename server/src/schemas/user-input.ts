import {
  normalizeText,
  parseName,
  parsePhoneNumber,
  type Place,
} from '../domain/index.ts';
import { ApiError } from '../errors.ts';

export function requirePhoneE164(phoneNumber: string): string {
  const result = parsePhoneNumber(phoneNumber);
  if (!result.isValid) {
    throw new ApiError('invalidPhoneNumber', result.message);
  }
  return result.phoneE164;
}

export function requireName(name: string): string {
  const result = parseName(name);
  if (!result.isValid) {
    throw new ApiError('invalidName', result.message);
  }
  return result.name;
}

/** Keeps only the declared fields: validation ignores the others, and a place is stored whole. */
export function requirePlace({ label, formatted, lat, lng }: Place): Place {
  const place = {
    label: normalizeText(label),
    formatted: normalizeText(formatted),
    lat,
    lng,
  };
  if (!place.label) {
    throw new ApiError('invalidRequest', 'That place needs a name.');
  }
  return place;
}
