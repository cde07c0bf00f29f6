import { describe, expect, it } from 'vitest';
import { parseName } from '../name.ts';

describe('parseName', () => {
  it('normalizes the name', () => {
    expect(parseName(' Ana\nMaría ')).toEqual({
      isValid: true,
      name: 'Ana María',
    });
  });

  it('refuses a blank name', () => {
    expect(parseName(' \n')).toEqual({
      isValid: false,
      message: 'Enter a name.',
    });
  });

  it('accepts 40 code points', () => {
    expect(parseName('😀'.repeat(40)).isValid).toBe(true);
  });

  it('refuses 41 code points', () => {
    expect(parseName('a'.repeat(41))).toEqual({
      isValid: false,
      message: 'Use 40 characters or fewer.',
    });
  });
});
