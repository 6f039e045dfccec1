import { sortedBy } from "@/utils/collections";
import { grouping } from "@/utils/indexes";

import { heirOf } from "../kinds/heirs";
import type { Client, MiniDay, Shoot } from "../records";
import type { Studio } from "../studio";

// A key names a client or a booking in spreadsheets. What is imported gets an id of its own and
// inherits the key, since under the same id it would overwrite the original at the next sync.
const PREFIX = "SD-";

/** Another program's row numbers are no keys: they mean someone else in each file. */
export const isOwnKey = (text: string): boolean => text.startsWith(PREFIX);

export const inheritedKey = ({ importKey = "" }: Client | Shoot | MiniDay): string | undefined =>
  isOwnKey(importKey) ? importKey : undefined;

export const idInKey = (key: string): string => key.slice(PREFIX.length);

export const bookingKeyOf = (booking: Shoot | MiniDay): string =>
  inheritedKey(booking) ?? PREFIX + booking.id;

const heirsOf = grouping<Client>(inheritedKey);

export function clientWithKey(studio: Studio, key: string): Client | undefined {
  const merged = studio.trash.get(idInKey(key));
  return (
    studio.client.get(merged ? heirOf(studio, merged)?.id : idInKey(key)) ??
    sortedBy(heirsOf(studio.client, key), ({ id }) => id)[0]
  );
}

/** No two clients share one, even if two synced devices each imported the same file. */
export function clientKeyOf(studio: Studio, client: Client): string {
  const key = inheritedKey(client);
  return key && clientWithKey(studio, key) === client ? key : PREFIX + client.id;
}
