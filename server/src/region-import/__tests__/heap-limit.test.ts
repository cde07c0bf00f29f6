import { describe, expect, it } from 'vitest';
import { validateHeapLimit } from '../heap-limit.ts';

describe('validateHeapLimit', () => {
  it('names the option that raises a heap limit that is too low', () => {
    expect(() => validateHeapLimit(100_000)).toThrow(
      /NODE_OPTIONS=--max-old-space-size=\d+/,
    );
  });
});
