import { groupBy } from "./collections";
import { LayeredMap } from "./layeredMap";
import type { Identified, Index, Table } from "./table";

const NO_ROWS: readonly never[] = [];

/** Finds the rows that share a key, in no particular order. */
export function grouping<Row extends Identified>(
  keyOf: (row: Row) => string | undefined,
): (table: Table<Row>, key: string) => readonly Row[] {
  const index: Index<Row, LayeredMap<readonly Row[]>> = {
    build: (rows) => new LayeredMap<readonly Row[]>(groupBy(rows, keyOf)),
    patch(groups, gone, come) {
      const changed = new Map<string, readonly Row[]>();
      const [leaving, arriving] = [groupBy(gone, keyOf), groupBy(come, keyOf)];
      for (const key of new Set([...leaving.keys(), ...arriving.keys()])) {
        const staying = (groups.get(key) ?? []).filter((row) => !leaving.get(key)?.includes(row));
        changed.set(key, [...staying, ...(arriving.get(key) ?? [])]);
      }
      return groups.with(changed);
    },
  };
  return (table, key) => table.through(index).get(key) ?? NO_ROWS;
}

/** Both ends are included, and each may be just the start of a key. */
export interface KeyRange {
  from?: string;
  to?: string;
}

function firstAtOrAfter(keys: string[], key: string): number {
  let [low, high] = [0, keys.length];
  while (low < high) {
    const middle = (low + high) >>> 1;
    if ((keys[middle] as string) < key) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** Lists rows in the order of a key, as an array that the caller may change. */
export function ordering<Row extends Identified>(
  keyOf: (row: Row) => string,
): (table: Table<Row>, range?: KeyRange) => Row[] {
  const uniqueKey = (row: Row): string => `${keyOf(row)}\0${row.id}`;
  const index: Index<Row, { keys: string[]; rows: Row[] }> = {
    build(rows) {
      const byKey = new Map<string, Row>();
      for (const row of rows) byKey.set(uniqueKey(row), row);
      // With no comparator the sort stays inside the engine, which matters without a JIT.
      const keys = Array.from(byKey.keys()).sort();
      return { keys, rows: keys.map((key) => byKey.get(key) as Row) };
    },
    patch(shape, gone, come) {
      const [keys, rows] = [shape.keys.slice(), shape.rows.slice()];
      for (const row of gone) {
        const position = firstAtOrAfter(keys, uniqueKey(row));
        keys.splice(position, 1);
        rows.splice(position, 1);
      }
      for (const row of come) {
        const position = firstAtOrAfter(keys, uniqueKey(row));
        keys.splice(position, 0, uniqueKey(row));
        rows.splice(position, 0, row);
      }
      return { keys, rows };
    },
  };
  return (table, { from = "", to } = {}) => {
    const { keys, rows } = table.through(index);
    const end = to === undefined ? keys.length : firstAtOrAfter(keys, `${to}\uffff`);
    return rows.slice(firstAtOrAfter(keys, from), end);
  };
}
