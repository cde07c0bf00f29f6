import { parseName, parsePhoneNumber } from '../../core/domain';

type Parser = (
  text: string,
) => { isValid: true } | { isValid: false; message: string };

/** Converts a parser that the server also runs into react-hook-form rules. */
function createRules(parseText: Parser): {
  validate(text: string): true | string;
} {
  return {
    validate(text) {
      const result = parseText(text);
      return result.isValid || result.message;
    },
  };
}

export const nameRules = createRules(parseName);
export const phoneNumberRules = createRules(parsePhoneNumber);
