import { oncePer } from "@/utils/collections";
import { grouping, ordering } from "@/utils/indexes";
import { withoutInvisibleMarks } from "@/utils/invisibleMarks";
import { matches, passageFound, searchable, termsOf } from "@/utils/search";
import { fold, searchWords, sortKey } from "@/utils/text";

import type { Client } from "../records";
import type { Studio } from "../studio";
import { significantDigits } from "./phones";

export const DELETED_CLIENT = "Deleted client";

const PHONE_LIKE = /^[\d\s+().\-/]+$/;
const WHOLE_NUMBER_DIGITS = 7;

/** The heading that a name stands under: its first letter, or "#". */
export function letterOf(name: string): string {
  return /^\p{L}/u.exec(fold(name.trim()))?.[0].toUpperCase() ?? "#";
}

const alphabetically = ordering<Client>(({ name }) => {
  const key = sortKey(name);
  return /^\p{L}/u.test(key) ? `a${key}` : `z${key}`;
});

const detailsText = oncePer(({ name, email, social }: Client) => searchable([name, email, social]));
const notesText = oncePer(({ notes }: Client) => searchable([], notes));

/** Finds `+46 70 111` from `070-111`, and the other way round once the number is whole. */
function phoneMatches(phone: string, typedDigits: string, typedSignificant: string): boolean {
  if (phone.replace(/\D/g, "").includes(typedDigits)) return true;
  const own = significantDigits(phone);
  if (typedSignificant.length >= 2 && own.includes(typedSignificant)) return true;
  return own.length >= WHOLE_NUMBER_DIGITS && typedSignificant.endsWith(own);
}

export function clientsMatching(clients: Client[], query: string): Client[] {
  const terms = termsOf(query);
  if (terms.length === 0) return clients;
  const digits = PHONE_LIKE.test(withoutInvisibleMarks(query)) ? query.replace(/\D/g, "") : "";
  const significant = significantDigits(query);
  return clients.filter(
    (client) =>
      matches(terms, detailsText(client), notesText(client)) ||
      (digits && client.phone && phoneMatches(client.phone, digits, significant)),
  );
}

/** Clients in alphabetical order; all of them for an empty query. */
export function findClients(studio: Studio, query: string): Client[] {
  return clientsMatching(alphabetically(studio.client), query);
}

export function foundInClientNotes(client: Client, query: string): string | undefined {
  return passageFound(termsOf(query), client.notes, detailsText(client));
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
