import type { REPLY_TEXTS } from '../../../domain/index.ts';

export type Keyword = keyof typeof REPLY_TEXTS;

// YES is no opt-in here: it is a likely answer to an alert.
const KEYWORDS_BY_SPELLING: Record<string, Keyword> = {
  STOP: 'stop',
  STOPALL: 'stop',
  UNSUBSCRIBE: 'stop',
  CANCEL: 'stop',
  END: 'stop',
  QUIT: 'stop',
  OPTOUT: 'stop',
  REMOVE: 'stop',
  REVOKE: 'stop',
  ARRET: 'stop',
  START: 'start',
  UNSTOP: 'start',
  HELP: 'help',
  INFO: 'help',
};

/** One or two words within punctuation. A question, such as "Cancel?", is no command. */
const KEYWORD_PATTERN =
  /^[^\p{L}\p{N}]*([A-Z]+)(?:[ -]([A-Z]+))?[^\p{L}\p{N}?]*$/u;

/** Matches the whole of `text`, in any case and with or without accents. */
export function parseKeyword(text: string): Keyword {
  const foldedText = text
    .normalize('NFKD')
    .replace(/\p{M}/gu, '')
    .toUpperCase();
  const spelling = KEYWORD_PATTERN.exec(foldedText)?.slice(1).join('') ?? '';
  return KEYWORDS_BY_SPELLING[spelling] ?? 'other';
}
