import { describe, expect, it } from 'vitest';
import { redactSensitiveText } from '../redaction.ts';

describe('redactSensitiveText', () => {
  it.each([
    [
      'a share link',
      'GET https://waylight.example/t/abc failed',
      'GET [url] failed',
    ],
    [
      'a database address',
      'postgres://user:secret@localhost/waylight',
      '[url]',
    ],
    ['a token', `Bearer ${'aB3_-xyz'.repeat(4)}`, 'Bearer [token]'],
    [
      'coordinates',
      'at (28.13702, -15.43311)',
      'at ([coordinate], [coordinate])',
    ],
    [
      'coordinates with decimal commas',
      '28,13702 -15,43311',
      '[coordinate] [coordinate]',
    ],
    [
      'an E.164 number',
      'Key (phone)=(+447700900123)',
      'Key (phone)=([number])',
    ],
    ['a formatted number', 'to +1 (202) 555-0142', 'to [number]'],
    ['a sign-in code', 'code 123456', 'code [number]'],
  ])('replaces %s', (_name, text, expected) => {
    expect(redactSensitiveText(text)).toBe(expected);
  });

  it('keeps status codes and stack positions', () => {
    const text = 'status 503 after 8000 ms at send (sender.ts:120:15)';

    expect(redactSensitiveText(text)).toBe(text);
  });
});
