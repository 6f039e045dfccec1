import { groupBy, oncePer, sortedBy } from "@/utils/collections";
import { grouping } from "@/utils/indexes";
import type { Table } from "@/utils/table";

import { spokenNameKey } from "../../clients/clientList";
import { phoneKey } from "../../clients/phones";
import type { Client, Shoot } from "../../records";
import { firstStart } from "../../shoots/shootList";
import type { Studio } from "../../studio";
import { inheritedKey } from "../../transfer/rowKeys";
import { lookOf, type Twin, type TwinPair } from "./differences";
import { madeAt } from "./handEdits";

/** Each comes before those that point to it. */
export const TWIN_KINDS = ["client", "miniDay", "shoot"] as const;

/** No edit changes it, so two devices can never merge a pair in opposite directions. */
const rankOf = (record: Twin): string =>
  `${("createdAt" in record && record.createdAt) || ""} ${record.id}`;

const nameOf = oncePer(({ name }: Client) => spokenNameKey(name));

type Timed = Parameters<typeof firstStart>[0] & Pick<Shoot, "date">;

const bookingOf = (nameKey: string, when: Timed): string => nameKey + when.date + firstStart(when);

const alikeBefore = (record: Twin): number => (record.kind === "shoot" && record.alikeBefore) || 0;

/** Gives each shoot that an import adds its `alikeBefore`. */
export function alikeCounter(studio: Studio): (clientName: string, when: Timed) => number {
  const counts = new Map<string, number>();
  function count(booking: string): number {
    const before = counts.get(booking) ?? 0;
    counts.set(booking, before + 1);
    return before;
  }
  for (const shoot of studio.shoot.rows()) {
    const client = studio.client.get(shoot.clientId);
    if (client && shoot.importKey) count(bookingOf(nameOf(client), shoot));
  }
  return (clientName, when) => count(bookingOf(spokenNameKey(clientName), when));
}

function pairsAmong<T extends Twin>(copies: T[]): TwinPair<T>[] {
  const [kept, ...others] = sortedBy(copies, rankOf);
  if (!kept) return [];
  // The app's own keys say for certain that two are not the same.
  const mayBeSame = (other: T): boolean =>
    !inheritedKey(kept) || !inheritedKey(other) || kept.importKey === other.importKey;
  return others.filter(mayBeSame).map((other) => ({ kept, other }));
}

/** What one import brought twice was in its file twice, so only separate imports are paired off. */
function pairsBy<T extends Twin>(
  studio: Studio,
  records: T[],
  keyOf: (record: T) => string | undefined,
): TwinPair<T>[] {
  return [...groupBy(records, keyOf).values()].flatMap((alike) => {
    if (alike.length === 1) return [];
    const placed = [...groupBy(alike, madeAt).values()].flatMap((ofImport) => {
      const first = ofImport.reduce((least, each) => Math.min(least, alikeBefore(each)), Infinity);
      const inOrder =
        ofImport.length > 1
          ? sortedBy(ofImport, (each) => lookOf(studio, each) + alikeBefore(each) + each.id)
          : ofImport;
      return inOrder.map((record, at) => [first + at, record] as const);
    });
    return [...groupBy(placed, ([place]) => place).values()].flatMap((copies) =>
      pairsAmong(copies.map(([, record]) => record)),
    );
  });
}

/** The same files in another order give other keys, so the rest are paired by what they are. */
function importedPairs<T extends Twin>(
  studio: Studio,
  table: Table<T>,
  identityOf: (record: T) => string | undefined,
): TwinPair<T>[] {
  const imported = table.rows().filter(({ importKey, keptApart }) => importKey && !keptApart);
  const byKey = pairsBy(studio, imported, ({ importKey }) => importKey);
  const paired = new Set(byKey.map(({ other }) => other));
  return [
    ...byKey,
    ...pairsBy(
      studio,
      imported.filter((record) => !paired.has(record)),
      identityOf,
    ),
  ];
}

/** A client who came with a shoot has no key, and is known by that shoot. */
function clientsOf(studio: Studio, { kept, other }: TwinPair<Shoot>): TwinPair<Client>[] {
  const [a, b] = [studio.client.get(kept.clientId), studio.client.get(other.clientId)];
  if (!a || !b || a === b || a.keptApart || b.keptApart) return [];
  return nameOf(a) === nameOf(b) && madeAt(a) !== madeAt(b) ? pairsAmong([a, b]) : [];
}

export function twinPairsIn(studio: Studio): Record<Twin["kind"], TwinPair[]> {
  const shoot = importedPairs(studio, studio.shoot, (each) => {
    const client = studio.client.get(each.clientId);
    return client && bookingOf(nameOf(client), each);
  });
  const contacts = importedPairs(studio, studio.client, (each) =>
    phoneKey(each.phone) ? nameOf(each) + phoneKey(each.phone) : undefined,
  );
  return {
    client: [...shoot.flatMap((pair) => clientsOf(studio, pair)), ...contacts],
    miniDay: importedPairs(studio, studio.miniDay, (day) => day.title + day.date + firstStart(day)),
    shoot,
  };
}

/** Set while the user has to say what becomes of this record and its twin. */
export function waitingPairOf(studio: Studio, other: Twin): TwinPair | undefined {
  const kept = studio[other.kind].get(other.twinOf);
  return kept && rankOf(kept) < rankOf(other) ? { kept, other } : undefined;
}

const marked = grouping<Twin>(({ twinOf }) => twinOf && "marked");

/** The twins that sync could not make one by itself. */
export function waitingPairs(studio: Studio): TwinPair[] {
  return TWIN_KINDS.flatMap((kind) =>
    sortedBy(marked(studio[kind] as Table<Twin>, "marked"), rankOf).flatMap(
      (record) => waitingPairOf(studio, record) ?? [],
    ),
  );
}
