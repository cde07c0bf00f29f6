import type { REPLY_TEXTS } from '../../../domain/index.ts';

export type Keyword = keyof typeof REPLY_TEXTS;

// YES is no opt-in here: it is a likely answer to an alert.
const KEYWORD_SPELLINGS: [Keyword, string[]][] = [
  [
    'stop',
    [
      'STOP',
      'STOPALL',
      'UNSUBSCRIBE',
      'CANCEL',
      'END',
      'QUIT',
      'OPTOUT',
      'REMOVE',
      'REVOKE',
      'ARRET',
    ],
  ],
  ['start', ['START', 'UNSTOP']],
  ['help', ['HELP', 'INFO']],
];

/** One or two words within punctuation. A question, such as "Cancel?", is no command. */
const KEYWORD_PATTERN =
  /^[^\p{L}\p{N}]*([A-Z]+)(?:[ -]([A-Z]+))?[^\p{L}\p{N}?]*$/u;

/** Matches the whole of `text`, in any case and with or without accents. */
export function parseKeyword(text: string): Keyword {
  const foldedText = text
    .normalize('NFKD')
    .replace(/\p{M}/gu, '')
    .toUpperCase();
  const word = KEYWORD_PATTERN.exec(foldedText)?.slice(1).join('') ?? '';
  return (
    KEYWORD_SPELLINGS.find(([, spellings]) => spellings.includes(word))?.[0] ??
    'other'
  );
}
