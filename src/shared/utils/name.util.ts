const MAX_LISTED_NAMES = 3;
const RIGHT_TO_LEFT_LETTER = /[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC]/;

/** The first code point of `name`, in upper case. */
export function getInitial(name: string): string {
  const [initial = ''] = name.trim().toUpperCase();
  return initial;
}

/** Wraps a right-to-left `name` in Unicode isolates, so that it cannot reorder the sentence around it. */
export function isolateName(name: string): string {
  return RIGHT_TO_LEFT_LETTER.test(name) ? `\u200E\u2068${name}\u2069` : name;
}

/** "Mum, Jo and Sam", or "Mum, Jo and 8 others" for more than three names. */
export function formatNameList(names: string[]): string {
  const items = names.map(isolateName);
  if (items.length > MAX_LISTED_NAMES) {
    const omittedNames = items.splice(MAX_LISTED_NAMES - 1);
    items.push(`${omittedNames.length} others`);
  }
  const lastItem = items.pop() ?? '';
  return items.length > 0 ? `${items.join(', ')} and ${lastItem}` : lastItem;
}

export function formatPeopleCount(count: number): string {
  return count === 1 ? '1 person' : `${count} people`;
}
