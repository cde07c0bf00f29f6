import { expect, it } from 'vitest';
import { buildContent } from '../../../../../test/support/message-content.factory.ts';
import {
  ALERT_CAUSES,
  JOURNEY_MODES,
  REPLY_TEXTS,
  renderMessage,
  renderSignInCode,
} from '../../../../domain/index.ts';
import { MESSAGE_WORDINGS } from '../../../../domain/messages/wording.ts';
import { isGsm7Text } from '../gsm-alphabet.ts';

it.each(['José', 'Søren Müller', '^{}\\[]~|€', 'two\nlines'])(
  'accepts %j',
  text => {
    expect(isGsm7Text(text)).toBe(true);
  },
);

it.each(['’', 'á', 'ç', '±', '°', '–', '`', '\u00a0', '🦊', '李'])(
  'rejects %j',
  text => {
    expect(isGsm7Text(`Maya ${text}`)).toBe(false);
  },
);

it('accepts all fixed message text', () => {
  const contents = [
    ...ALERT_CAUSES.map(cause => buildContent('alert', { cause })),
    ...JOURNEY_MODES.map(mode => buildContent('start', { mode })),
  ];
  const texts = [
    ...Object.values(MESSAGE_WORDINGS),
    ...Object.values(REPLY_TEXTS),
    renderSignInCode('482913'),
    ...contents.map(content => renderMessage(content).text),
  ];

  expect(texts.filter(text => !isGsm7Text(text))).toEqual([]);
});
