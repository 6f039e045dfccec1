import { groupBy } from "@/utils/collections";
import { mapInSlices } from "@/utils/slices";

import { clientNameOf, nameKey } from "../clients/clientList";
import { normalizePhone } from "../clients/phones";
import type { Client, MiniDay, Shoot } from "../records";
import { firstStart, startKey } from "../shoots/shootList";
import type { Studio } from "../studio";
import { shootIdInUid } from "../transfer/eventIds";
import { bookingKeyOf, clientWithKey, idInKey } from "../transfer/rowKeys";
import { clientsLike, haveSameDetails, mayBe } from "./clientMatcher";
import type { LeftOut, ParsedEntry, ParsedShoot } from "./parsedFile";

export type Readable = Exclude<ParsedEntry, LeftOut>;
export type Importable = Client | Shoot | MiniDay;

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

/** What tells apart two of one name and time, so that neither is filled in from the other's row. */
function particulars(item: Readable | Importable): string {
  if (item.kind === "client") {
    const { social, notes } = "client" in item ? item.client : item;
    return [social, notes].join("|");
  }
  const {
    price = 0,
    location,
    notes,
  }: ParsedShoot["fields"] = "fields" in item ? item.fields : item;
  return [price, location, notes].join("|");
}

/** The record that each entry surely is, as it is now or as it was imported. Each record counts once. */
export async function alreadyHere(
  entries: Readable[],
  studio: Studio,
): Promise<Map<Readable, Importable>> {
  const records: Importable[] = entries.some(({ kind }) => kind === "client")
    ? studio.client.rows()
    : [...studio.shoot.rows(), ...studio.miniDay.rows()];
  const found = new Map<Readable, Importable>();
  if (records.length === 0) return found;
  // Candidates are taken from the end, and so in the order in which they came.
  const lastFirst = [...records].reverse();
  const keys = await mapInSlices(lastFirst, (record) => {
    if (record.kind === "client") return personKey(record);
    return timeKey(record.kind === "shoot" ? clientNameOf(studio, record) : record.title, record);
  });
  const asImported = groupBy(lastFirst, ({ importKey }) => importKey);
  const asTheyAre = groupBy(lastFirst, (_record, at) => keys[at]);
  const inFull = groupBy(lastFirst, (record, at) => keys[at] + particulars(record));
  const byClient = groupBy(lastFirst, (record) =>
    record.kind === "shoot" ? record.clientId + startKey(record) : undefined,
  );
  const byKey = groupBy(lastFirst, (record) =>
    record.kind === "client" ? undefined : bookingKeyOf(record),
  );
  const claimed = new Set<Importable>();

  function free(
    { kind }: Readable,
    candidates: Importable[] = [],
    fits: (record: Importable) => boolean = () => true,
  ): Importable | undefined {
    while (claimed.has(candidates.at(-1) as Importable)) candidates.pop();
    return candidates.findLast(
      (record) => record.kind === kind && !claimed.has(record) && fits(record),
    );
  }

  const ofSamePerson = (entry: Readable) => (record: Importable) => {
    const client = studio.client.get(record.kind === "shoot" ? record.clientId : record.id);
    return !client || entry.kind === "miniDay" || mayBe(client, entry.identity, studio);
  };

  function byId(entry: Readable): Importable | undefined {
    if (entry.kind === "client") return entry.identity && clientWithKey(studio, entry.identity.key);
    if (entry.kind === "shoot" && entry.uid)
      return studio.shoot.get(shootIdInUid(entry.uid)) ?? free(entry, asImported.get(entry.uid));
    return free(
      entry,
      byKey.get(entry.key ?? ""),
      (record) => "date" in record && timeKey("", record) === timeKey("", entry),
    );
  }

  const inEveryDetail = (entry: Readable): Importable | undefined =>
    free(entry, inFull.get(contentKey(entry) + particulars(entry)), ofSamePerson(entry));

  /** A client's key finds their shoot even if they have been renamed or deleted since. */
  function byClientKey(entry: Readable): Importable | undefined {
    if (entry.kind !== "shoot" || !entry.identity) return undefined;
    const { key } = entry.identity;
    const clientId = clientWithKey(studio, key)?.id ?? idInKey(key);
    return free(entry, byClient.get(clientId + entry.date + firstStart(entry)));
  }

  function byNameAndTime(entry: Readable): Importable | undefined {
    const hasBookingKey = entry.kind !== "client" && entry.key;
    return (
      free(entry, hasBookingKey ? [] : asImported.get(importKeyOf(entry))) ??
      byClientKey(entry) ??
      free(entry, asTheyAre.get(contentKey(entry)), ofSamePerson(entry))
    );
  }

  /** A booking that was moved, or a person whose details are written otherwise or only in part. */
  function inAnotherForm(entry: Readable): Importable | undefined {
    if (entry.kind !== "client") return free(entry, byKey.get(entry.key ?? ""));
    const { client } = entry;
    const alike = clientsLike(studio, client).filter((other) => haveSameDetails(other, client));
    return free(entry, alike, ofSamePerson(entry));
  }

  // The surest matches claim their records first, so that a copy of a row can't take its original's.
  for (const find of [byId, inEveryDetail, byNameAndTime, inAnotherForm]) {
    await mapInSlices(entries, (entry) => {
      const record = found.has(entry) ? undefined : find(entry);
      if (!record) return;
      found.set(entry, record);
      claimed.add(record);
    });
  }
  return found;
}
