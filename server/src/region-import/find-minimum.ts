/** The first item with the smallest value. `items` must not be empty. */
export function findMinimum<Item>(
  items: Item[],
  getValue: (item: Item) => number,
): Item {
  return items.reduce((minimum, item) =>
    getValue(item) < getValue(minimum) ? item : minimum,
  );
}
