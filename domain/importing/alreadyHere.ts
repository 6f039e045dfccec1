import { groupBy } from "@/utils/collections";
import { filterInSlices, mapInSlices } from "@/utils/slices";

import { clientNameOf, nameKey } from "../clients/clientList";
import { normalizePhone } from "../clients/phones";
import type { Client, Shoot } from "../records";
import { firstStart } from "../shoots/shootList";
import type { Studio } from "../studio";
import { shootIdInUid } from "../transfer/eventIds";
import type { Found, FoundClient, FoundShoot } from "./reading";

/** All three must agree, so two people who share only a name or a phone stay two. */
const personKey = ({ name, phone, email }: Pick<Client, "name" | "phone" | "email">): string =>
  [nameKey(name), normalizePhone(phone ?? ""), email?.toLowerCase()].join("|");

const bookingKey = (clientName: string, shoot: Pick<FoundShoot, "date" | "slots">): string =>
  [nameKey(clientName), shoot.date, firstStart(shoot)].join("|");

const contentKey = (entry: FoundClient | FoundShoot): string =>
  entry.found === "client" ? personKey(entry.client) : bookingKey(entry.client.name, entry);

export const importKeyOf = (entry: FoundClient | FoundShoot): string =>
  (entry.found === "shoot" && entry.uid) || contentKey(entry);

/** The entries that the studio has, as they are now or as they were imported. Each record counts once. */
export async function alreadyHere(entries: Found[], studio: Studio): Promise<Set<Found>> {
  const records: (Client | Shoot)[] = entries.some(({ found }) => found === "shoot")
    ? studio.shoot.rows()
    : studio.client.rows();
  const asImported = groupBy(records, ({ importKey }) => importKey);
  const keys = await mapInSlices(records, (record) =>
    record.kind === "client" ? personKey(record) : bookingKey(clientNameOf(studio, record), record),
  );
  const asTheyAre = groupBy(records, (_record, position) => keys[position]);
  const claimed = new Set<Client | Shoot>();

  function claim(candidates: (Client | Shoot)[] = []): boolean {
    let record = candidates.pop();
    while (record && claimed.has(record)) record = candidates.pop();
    return record !== undefined && Boolean(claimed.add(record));
  }

  return new Set(
    await filterInSlices(entries, (entry) => {
      if (entry.found === "nothing") return false;
      if (entry.found === "shoot" && studio.shoot.get(shootIdInUid(entry.uid))) return true;
      return claim(asImported.get(importKeyOf(entry))) || claim(asTheyAre.get(contentKey(entry)));
    }),
  );
}
