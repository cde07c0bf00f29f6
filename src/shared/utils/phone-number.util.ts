import countryNames from 'countries-list/minimal/countries.en.min.json';
import { hasUsualLength, parsePhoneNumber } from '../../core/domain';

const COUNTRY_NAMES: Record<string, string> = countryNames;

export const PHONE_NUMBER_PLACEHOLDER = '+44 7700 …';

/** "+34 612 34 56 78 · Spain", or undefined while `text` is not a valid number. */
export function describePhoneNumber(text: string): string | undefined {
  const result = parsePhoneNumber(text);
  if (!result.isValid) {
    return undefined;
  }
  if (!hasUsualLength(result.phoneE164)) {
    return `${result.formatted} · Check the number of digits`;
  }
  const countryName = result.country && COUNTRY_NAMES[result.country];
  return countryName
    ? `${result.formatted} · ${countryName}`
    : result.formatted;
}
