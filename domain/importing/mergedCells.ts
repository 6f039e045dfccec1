/** Stands in a workbook's cell that is one with the cell above it. */
export const MERGED = "merged with the cell above";

/** Counted from 1. */
export interface CellAddress {
  row: number;
  column: number;
}

export function markMerged(rows: string[][], ranges: [CellAddress, CellAddress][]): void {
  for (const [{ row: top, column }, { row: bottom }] of ranges) {
    if (!rows[top - 1]?.[column - 1]) continue;
    for (let at = top; at < bottom; at++) {
      const cells = rows[at];
      if (!cells || cells[column - 1]) break;
      cells[column - 1] = MERGED;
    }
  }
}
