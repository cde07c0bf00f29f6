const RIGHT_TO_LEFT_LETTER = /[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC]/;

/** Wraps a right-to-left `name` in Unicode isolates, so that it cannot reorder the sentence around it. */
export function isolateName(name: string): string {
  return RIGHT_TO_LEFT_LETTER.test(name) ? `\u200E\u2068${name}\u2069` : name;
}
