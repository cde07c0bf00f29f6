import { isolateName } from '../../core/domain';

const MAX_LISTED_NAMES = 3;

/** The first code point of `name`, in upper case. */
export function getInitial(name: string): string {
  const [initial = ''] = name.trim().toUpperCase();
  return initial;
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
