import { groupBy } from "@/utils/collections";
import { filterInSlices, mapInSlices } from "@/utils/slices";

import { clientNameOf, clientsNamed, nameKey } from "../clients/clientList";
import { normalizePhone } from "../clients/phones";
import type { Client, MiniDay, Shoot } from "../records";
import { firstStart, startKey } from "../shoots/shootList";
import type { Studio } from "../studio";
import { shootIdInUid } from "../transfer/eventIds";
import { bookingKeyOf, clientWithKey, idInKey } from "../transfer/rowKeys";
import { haveSameDetails, mayBe } from "./clientMatcher";
import type { LeftOut, ParsedEntry, ParsedShoot } from "./parsedFile";

type Readable = Exclude<ParsedEntry, LeftOut>;
type Importable = Client | Shoot | MiniDay;

/** Two people who share only a name or a phone stay two. */
const personKey = ({ name, phone, email }: Pick<Client, "name" | "phone" | "email">): string =>
  [nameKey(name), normalizePhone(phone ?? ""), email?.toLowerCase()].join("|");

const timeKey = (name: string, booking: Pick<ParsedShoot, "date" | "slots">): string =>
  [nameKey(name), booking.date, firstStart(booking)].join("|");

function contentKey(entry: Readable): string {
  if (entry.kind === "client") return personKey(entry.client);
  return timeKey(entry.kind === "shoot" ? entry.client.name : entry.title, entry);
}

export function importKeyOf(entry: Readable): string {
  if (entry.kind === "client") return entry.identity?.key ?? contentKey(entry);
  if (entry.key) return entry.key;
  if (entry.kind === "miniDay") return contentKey(entry);
  return entry.uid || timeKey(entry.identity?.key ?? entry.client.name, entry);
}

/** The entries that the studio has, as they are now or as they were imported. Each record counts once. */
export async function alreadyHere(
  entries: ParsedEntry[],
  studio: Studio,
): Promise<Set<ParsedEntry>> {
  const records: Importable[] = entries.some(({ kind }) => kind === "client")
    ? studio.client.rows()
    : [...studio.shoot.rows(), ...studio.miniDay.rows()];
  const asImported = groupBy(records, ({ importKey }) => importKey);
  const keys = await mapInSlices(records, (record) => {
    if (record.kind === "client") return personKey(record);
    return timeKey(record.kind === "shoot" ? clientNameOf(studio, record) : record.title, record);
  });
  const asTheyAre = groupBy(records, (_record, position) => keys[position]);
  const byClient = groupBy(records, (record) =>
    record.kind === "shoot" ? record.clientId + startKey(record) : undefined,
  );
  const byKey = groupBy(records, (record) =>
    record.kind === "client" ? undefined : bookingKeyOf(record),
  );
  const claimed = new Set<Importable>();

  function claim(candidates: Importable[] = [], fits: (record: Importable) => boolean): boolean {
    while (claimed.has(candidates.at(-1) as Importable)) candidates.pop();
    const position = candidates.findLastIndex((record) => !claimed.has(record) && fits(record));
    if (position >= 0) claimed.add(candidates.splice(position, 1)[0] as Importable);
    return position >= 0;
  }

  function isHere(entry: ParsedEntry): boolean {
    if (entry.kind === "nothing") return false;
    if (entry.kind === "shoot" && studio.shoot.get(shootIdInUid(entry.uid))) return true;
    const identity = entry.kind === "miniDay" ? undefined : entry.identity;
    const holder = identity && clientWithKey(studio, identity.key);
    if (holder && entry.kind === "client") return true;

    const isSameKind = ({ kind }: Importable): boolean => kind === entry.kind;
    function isSamePerson(record: Importable): boolean {
      const client = studio.client.get(record.kind === "shoot" ? record.clientId : record.id);
      return isSameKind(record) && (!client || mayBe(client, identity, studio));
    }
    // A key finds a shoot even if its client has been renamed or deleted since.
    const theirs =
      identity && entry.kind === "shoot"
        ? byClient.get((holder?.id ?? idInKey(identity.key)) + entry.date + firstStart(entry))
        : undefined;
    const hasBookingKey = entry.kind !== "client" && entry.key;
    return (
      (!hasBookingKey && claim(asImported.get(importKeyOf(entry)), isSameKind)) ||
      claim(theirs, isSameKind) ||
      claim(asTheyAre.get(contentKey(entry)), isSamePerson)
    );
  }

  /** A booking that was moved, or a person whose details are written otherwise or only in part. */
  function isHereInAnotherForm(entry: ParsedEntry): boolean {
    if (entry.kind === "nothing") return false;
    if (entry.kind !== "client")
      return claim(byKey.get(entry.key ?? ""), ({ kind }) => kind === entry.kind);
    const { client, identity } = entry;
    return claim(
      [...clientsNamed(studio, client.name)],
      (other) =>
        other.kind === "client" && haveSameDetails(other, client) && mayBe(other, identity, studio),
    );
  }

  // Exact matches claim their records first, so that a copy of a row can't take its original's.
  const exact = new Set(await filterInSlices(entries, isHere));
  return new Set(
    await filterInSlices(entries, (entry) => exact.has(entry) || isHereInAnotherForm(entry)),
  );
}
