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

/** Side by side, in the order of the keys, and of the ids where keys are equal. */
interface Sorted<Row> {
  keys: string[];
  rows: Row[];
}

const byId = (a: Identified, b: Identified): number => (a.id < b.id ? -1 : 1);

function firstAtOrAfter({ keys, rows }: Sorted<Identified>, key: string, id = ""): number {
  let [low, high] = [0, keys.length];
  while (low < high) {
    const middle = (low + high) >>> 1;
    const other = keys[middle] as string;
    if (other === key ? (rows[middle] as Identified).id < id : other < key) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** Lists rows in the order of a key, as an array that the caller may change. */
export function ordering<Row extends Identified>(
  keyOf: (row: Row) => string,
): (table: Table<Row>, range?: KeyRange) => Row[] {
  const index: Index<Row, Sorted<Row>> = {
    build(unsorted) {
      const groups = groupBy(unsorted, keyOf);
      const { keys, rows }: Sorted<Row> = { keys: [], rows: [] };
      // With no comparator the sort stays inside the engine, which matters without a JIT.
      for (const key of Array.from(groups.keys()).sort()) {
        for (const row of (groups.get(key) as Row[]).sort(byId)) {
          keys.push(key);
          rows.push(row);
        }
      }
      return { keys, rows };
    },
    patch(shape, gone, come) {
      const [keys, rows] = [shape.keys.slice(), shape.rows.slice()];
      for (const row of gone) {
        const position = firstAtOrAfter({ keys, rows }, keyOf(row), row.id);
        keys.splice(position, 1);
        rows.splice(position, 1);
      }
      for (const row of come) {
        const position = firstAtOrAfter({ keys, rows }, keyOf(row), row.id);
        keys.splice(position, 0, keyOf(row));
        rows.splice(position, 0, row);
      }
      return { keys, rows };
    },
  };
  return (table, { from = "", to } = {}) => {
    const sorted = table.through(index);
    const end = to === undefined ? undefined : firstAtOrAfter(sorted, `${to}\uffff`);
    return sorted.rows.slice(firstAtOrAfter(sorted, from), end);
  };
}
