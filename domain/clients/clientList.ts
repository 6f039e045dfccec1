import { oncePer } from "@/utils/collections";
import { grouping, ordering } from "@/utils/indexes";
import { matches, searchable, termsOf } from "@/utils/search";
import { fold, searchWords, sortKey } from "@/utils/text";

import type { Client } from "../records";
import type { Studio } from "../studio";
import { phoneSearch } from "./phones";

export const DELETED_CLIENT = "Deleted client";

/** The heading that a name stands under: its first letter, or "#". */
export function letterOf(name: string): string {
  return /^\p{L}/u.exec(fold(name.trim()))?.[0].toUpperCase() ?? "#";
}

const alphabetically = ordering<Client>(({ name }) => {
  const key = sortKey(name);
  return /^\p{L}/u.test(key) ? `a${key}` : `z${key}`;
});

export const detailsText = oncePer(({ name, email, social }: Client) =>
  searchable([name, email, social]),
);
export const notesText = oncePer(({ notes }: Client) => searchable([], notes));

export function clientsMatching(clients: Client[], query: string): Client[] {
  const terms = termsOf(query);
  if (terms.length === 0) return clients;
  const isTypedNumber = phoneSearch(query);
  return clients.filter(
    (client) =>
      matches(terms, detailsText(client), notesText(client)) || isTypedNumber(client.phone),
  );
}

/** Clients in alphabetical order; all of them for an empty query. */
export function findClients(studio: Studio, query: string): Client[] {
  return clientsMatching(alphabetically(studio.client), query);
}

/** What two spellings of one name have in common. */
export const nameKey = (name: string): string => searchWords(name).join(" ");

/** The same, where "Lind, Mara" is also Mara Lind. Stored import keys are made with `nameKey`. */
export function spokenNameKey(name: string): string {
  const parts = name.split(",");
  return nameKey(parts.length === 2 ? parts.reverse().join(" ") : name);
}

const withName = grouping<Client>(({ name }) => spokenNameKey(name));

export function clientsNamed(studio: Studio, name: string): readonly Client[] {
  return name ? withName(studio.client, spokenNameKey(name)) : [];
}

export function clientNameOf(studio: Studio, { clientId }: { clientId: string }): string {
  return studio.client.get(clientId)?.name ?? DELETED_CLIENT;
}
