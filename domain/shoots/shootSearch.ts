import { oncePer } from "@/utils/collections";
import { matches, passageFound, type Searchable, searchable, termsOf } from "@/utils/search";

import { DELETED_CLIENT } from "../clients/clientList";
import type { Shoot } from "../records";
import type { Studio } from "../studio";
import { typeOf } from "./shootTypes";

const NO_TEXT = searchable([]);
const NO_CLIENT = { name: DELETED_CLIENT };

const nameText = oncePer(({ name }: { name: string }) => searchable([name]));
export const locationText = oncePer(({ location }: Shoot) => searchable([location]));
const notesText = oncePer(({ notes }: Shoot) => searchable([], notes));

const textsOnShow = (studio: Studio, shoot: Shoot): Searchable[] => [
  nameText(studio.client.get(shoot.clientId) ?? NO_CLIENT),
  nameText(typeOf(studio, shoot)),
  locationText(shoot),
];

/** Those with every typed word in their client's name, type, location or notes. */
export function shootsMatching(studio: Studio, shoots: Shoot[], query: string): Shoot[] {
  const terms = termsOf(query);
  if (terms.length === 0) return shoots;
  return shoots.filter((shoot) => matches(terms, ...textsOnShow(studio, shoot), notesText(shoot)));
}

export function foundInShootNotes(studio: Studio, shoot: Shoot, query: string): string | undefined {
  return passageFound(termsOf(query), shoot.notes, ...textsOnShow(studio, shoot));
}

/** The name of a linked shoot's client. */
export function linkedClientText(studio: Studio, { shootId }: { shootId?: string }): Searchable {
  const client = studio.client.get(studio.shoot.get(shootId)?.clientId);
  return client ? nameText(client) : NO_TEXT;
}
