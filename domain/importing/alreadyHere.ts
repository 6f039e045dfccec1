import { groupBy } from "@/utils/collections";
import { filterInSlices, mapInSlices } from "@/utils/slices";

import { clientNameOf, nameKey } from "../clients/clientList";
import { normalizePhone } from "../clients/phones";
import type { Client, MiniDay, Shoot } from "../records";
import { firstStart, startKey } from "../shoots/shootList";
import type { Studio } from "../studio";
import { clientWithKey, idInKey } from "../transfer/clientKeys";
import { shootIdInUid } from "../transfer/eventIds";
import { mayBe } from "./clientMatcher";
import type { Found, FoundShoot, LeftOut } from "./reading";

type Readable = Exclude<Found, LeftOut>;
type Importable = Client | Shoot | MiniDay;

/** All three must agree, so two people who share only a name or a phone stay two. */
const personKey = ({ name, phone, email }: Pick<Client, "name" | "phone" | "email">): string =>
  [nameKey(name), normalizePhone(phone ?? ""), email?.toLowerCase()].join("|");

const bookingKey = (name: string, booking: Pick<FoundShoot, "date" | "slots">): string =>
  [nameKey(name), booking.date, firstStart(booking)].join("|");

function contentKey(entry: Readable): string {
  if (entry.found === "client") return personKey(entry.client);
  return bookingKey(entry.found === "shoot" ? entry.client.name : entry.title, entry);
}

export function importKeyOf(entry: Readable): string {
  if (entry.found === "client") return entry.identity?.key ?? contentKey(entry);
  if (entry.found === "miniDay") return contentKey(entry);
  return entry.uid || bookingKey(entry.identity?.key ?? entry.client.name, entry);
}

/** The entries that the studio has, as they are now or as they were imported. Each record counts once. */
export async function alreadyHere(entries: Found[], studio: Studio): Promise<Set<Found>> {
  const records: Importable[] = entries.some(({ found }) => found === "client")
    ? studio.client.rows()
    : [...studio.shoot.rows(), ...studio.miniDay.rows()];
  const asImported = groupBy(records, ({ importKey }) => importKey);
  const keys = await mapInSlices(records, (record) => {
    if (record.kind === "client") return personKey(record);
    return bookingKey(
      record.kind === "shoot" ? clientNameOf(studio, record) : record.title,
      record,
    );
  });
  const asTheyAre = groupBy(records, (_record, position) => keys[position]);
  const byClient = groupBy(records, (record) =>
    record.kind === "shoot" ? record.clientId + startKey(record) : undefined,
  );
  const claimed = new Set<Importable>();

  function claim(candidates: Importable[] = [], fits: (record: Importable) => boolean): boolean {
    while (claimed.has(candidates.at(-1) as Importable)) candidates.pop();
    const position = candidates.findLastIndex((record) => !claimed.has(record) && fits(record));
    if (position >= 0) claimed.add(candidates.splice(position, 1)[0] as Importable);
    return position >= 0;
  }

  function isHere(entry: Found): boolean {
    if (entry.found === "nothing") return false;
    if (entry.found === "shoot" && studio.shoot.get(shootIdInUid(entry.uid))) return true;
    const identity = entry.found === "miniDay" ? undefined : entry.identity;
    const holder = identity && clientWithKey(studio, identity.key);
    if (holder && entry.found === "client") return true;

    const isSameKind = ({ kind }: Importable): boolean => kind === entry.found;
    function isSamePerson(record: Importable): boolean {
      const client = studio.client.get(record.kind === "shoot" ? record.clientId : record.id);
      return isSameKind(record) && (!client || mayBe(client, identity, studio));
    }
    // A key finds a shoot even if its client has been renamed or deleted since.
    const theirs =
      identity && entry.found === "shoot"
        ? byClient.get((holder?.id ?? idInKey(identity.key)) + entry.date + firstStart(entry))
        : undefined;
    return (
      claim(asImported.get(importKeyOf(entry)), isSameKind) ||
      claim(theirs, isSameKind) ||
      claim(asTheyAre.get(contentKey(entry)), isSamePerson)
    );
  }

  return new Set(await filterInSlices(entries, isHere));
}
