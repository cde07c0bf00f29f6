import { MAX_NAME_LENGTH } from './limits.ts';
import { countCharacters, normalizeText } from './text.ts';

type NameResult =
  { isValid: true; name: string } | { isValid: false; message: string };

/** Parses the name of a traveller or a trusted person. */
export function parseName(input: string): NameResult {
  const name = normalizeText(input);
  if (name === '') {
    return { isValid: false, message: 'Enter a name.' };
  }
  if (countCharacters(name) > MAX_NAME_LENGTH) {
    return {
      isValid: false,
      message: `Use ${MAX_NAME_LENGTH} characters or fewer.`,
    };
  }
  return { isValid: true, name };
}
