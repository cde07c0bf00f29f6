import { parseName, parsePhoneNumber } from '../domain/index.ts';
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
