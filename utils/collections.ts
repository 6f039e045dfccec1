/** Items without a key are left out. Hermes has no `Map.groupBy`. */
export function groupBy<Item, Key>(
  items: Iterable<Item>,
  keyOf: (item: Item, position: number) => Key | undefined,
): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  let position = 0;
  for (const item of items) {
    const key = keyOf(item, position++);
    if (key === undefined) continue;
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

/** A sorted copy. Items with equal keys keep their order. */
export function sortedBy<Item>(
  items: Iterable<Item>,
  keyOf: (item: Item) => string | number,
): Item[] {
  return Array.from(items, (item) => ({ item, key: keyOf(item) }))
    .sort((a, b) => (a.key < b.key ? -1 : a.key > b.key ? 1 : 0))
    .map(({ item }) => item);
}

export function mapValues<Key extends string, Value, Result>(
  source: Record<Key, Value>,
  convert: (value: Value) => Result,
): Record<Key, Result> {
  const entries = Object.entries<Value>(source).map(([key, value]) => [key, convert(value)]);
  return Object.fromEntries(entries);
}

export function inRuns<Item>(items: readonly Item[], length: number): Item[][] {
  return Array.from({ length: Math.ceil(items.length / length) }, (_, run) =>
    items.slice(run * length, (run + 1) * length),
  );
}

/** Splits items, in order, into runs within both limits. An item over the size goes alone. */
export function inBatches<Item>(
  items: Iterable<Item>,
  limits: { count: number; size: number },
  sizeOf: (item: Item) => number,
): Item[][] {
  const batches: Item[][] = [];
  let room = 0;
  for (const item of items) {
    const [last, size] = [batches.at(-1), sizeOf(item)];
    if (last && last.length < limits.count && size <= room) last.push(item);
    else {
      batches.push([item]);
      room = limits.size;
    }
    room -= size;
  }
  return batches;
}

/** Remembers a result for as long as the immutable object that it came from lives. */
export function oncePer<Source extends object, Result>(
  work: (source: Source) => Result,
): (source: Source) => Result {
  const results = new WeakMap<Source, Result>();
  return (source) => {
    let result = results.get(source);
    if (result === undefined) results.set(source, (result = work(source)));
    return result;
  };
}
