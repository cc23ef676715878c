/** Returns `items[index]`, counting a negative `index` from the end. Throws when out of bounds. */
export function getItem<Item>(items: readonly Item[], index: number): Item {
  const item = items[index < 0 ? items.length + index : index];
  if (item === undefined) {
    throw new RangeError(`index ${index} is out of bounds for length ${items.length}`);
  }
  return item;
}

/** Returns the integers from `first` to `last`, both inclusive. */
export function createRange(first: number, last: number): number[] {
  return Array.from({ length: Math.max(0, last - first + 1) }, (_, index) => first + index);
}

/** Returns a copy of `items` in ascending order of `getKey`, keeping the order of equal keys. */
export function sortBy<Item>(items: readonly Item[], getKey: (item: Item) => number): Item[] {
  return items
    .map((item, index) => ({ item, index, key: getKey(item) }))
    .sort((left, right) => left.key - right.key || left.index - right.index)
    .map(({ item }) => item);
}

/** Returns the first item with the smallest `getKey`. Throws when `items` is empty. */
export function findMinimum<Item>(items: readonly Item[], getKey: (item: Item) => number): Item {
  return getItem(sortBy(items, getKey), 0);
}

/** Equivalent of `Map.groupBy`, which Hermes lacks. */
export function groupBy<Item, Key>(
  items: readonly Item[],
  getKey: (item: Item) => Key,
): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

export function sumBy<Item>(items: readonly Item[], getValue: (item: Item) => number): number {
  return items.reduce((total, item) => total + getValue(item), 0);
}
