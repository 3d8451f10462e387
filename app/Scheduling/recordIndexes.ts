type Records = readonly { id: string }[];

const indexesByRecords = new WeakMap<Records, ReadonlyMap<string, number>>();

/** Returns the array index of each record by its id. Memoized by the identity of `records`. */
export function getIndexesById(records: Records): ReadonlyMap<string, number> {
  const cachedIndexes = indexesByRecords.get(records);
  if (cachedIndexes) return cachedIndexes;
  const indexesById = new Map<string, number>();
  for (let index = 0; index < records.length; index++) indexesById.set(records[index].id, index);
  indexesByRecords.set(records, indexesById);
  return indexesById;
}

/** Lets `copy`, which has the ids of `records` in the same order, reuse their indexes. */
export function shareIndexes(records: Records, copy: Records): void {
  indexesByRecords.set(copy, getIndexesById(records));
}

export function findRecord<Item extends { id: string }>(
  records: readonly Item[],
  id: string | null,
): Item | undefined {
  const index = id === null ? undefined : getIndexesById(records).get(id);
  return index === undefined ? undefined : records[index];
}
