import { mapInSlices } from "@/utils/slices";

import { nameKey } from "../clients/clientList";
import { isOwnKey } from "../transfer/rowKeys";
import type { Identity } from "./parsedFile";
import type { SheetRow } from "./sheetRow";

/** None for a row that was copied and given another name. */
export function bookingKeyIn(row: SheetRow, identity: Identity | undefined): string | undefined {
  const key = row.one("shootKey");
  return isOwnKey(key) && (identity || !row.one("clientKey")) ? key : undefined;
}

/**
 * Who each row with a client key is about. A row that was copied and given another name is about
 * someone else, so a key holds only for the name that most of its rows have.
 */
export async function identitiesIn(rows: SheetRow[]): Promise<Map<SheetRow, Identity>> {
  const byKeyAndName = new Map<string, SheetRow[]>();
  const holders = new Map<string, { name: string; theirRows: SheetRow[] }>();
  await mapInSlices(rows, (row) => {
    const key = row.one("clientKey");
    if (!isOwnKey(key)) return;
    const name = nameKey(row.one("name"));
    const theirRows = byKeyAndName.get(`${key}\n${name}`) ?? [];
    byKeyAndName.set(`${key}\n${name}`, theirRows);
    theirRows.push(row);
    if (theirRows.length > (holders.get(key)?.theirRows.length ?? 0))
      holders.set(key, { name, theirRows });
  });

  const identities = new Map<SheetRow, Identity>();
  const byName = new Map<string, string[]>();
  await mapInSlices([...holders], ([key, { name, theirRows }]) => {
    const keysOfName = byName.get(name) ?? [];
    byName.set(name, keysOfName);
    keysOfName.push(key);
    const identity = { key, keysOfName, firstPlace: theirRows[0]?.place ?? "" };
    for (const row of theirRows) identities.set(row, identity);
  });
  return identities;
}
