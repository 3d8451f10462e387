export function groupBy<Item, Key>(
  items: Iterable<Item>,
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

export function indexById<Item extends { id: string }>(items: readonly Item[]): Map<string, Item> {
  const itemsById = new Map<string, Item>();
  for (const item of items) itemsById.set(item.id, item);
  return itemsById;
}

/** Returns a copy of `items` sorted by `order`, then by id. */
export function sortByOrder<Item extends { id: string; order: number }>(
  items: readonly Item[],
): Item[] {
  return [...items].sort((left, right) => left.order - right.order || compareIds(left, right));
}

export function compareIds(left: { id: string }, right: { id: string }): number {
  return compareText(left.id, right.id);
}

/** Compares by code unit, which sorts ids, ISO dates and timestamps. */
export function compareText(left: string, right: string): number {
  if (left === right) return 0;
  return left < right ? -1 : 1;
}
