import { oncePer } from "@/utils/collections";
import { matches, passageFound, type Searchable, searchable, termsOf } from "@/utils/search";

import { DELETED_CLIENT } from "../clients/clientList";
import { phoneSearch } from "../clients/phones";
import { peopleOf } from "../people/people";
import { nameAndRole } from "../people/peopleInWords";
import { FEWEST_DIGITS, likelyOwners, personFinder } from "../people/personSearch";
import type { Shoot } from "../records";
import { derivedFrom, type Studio } from "../studio";
import { typeOf } from "./shootTypes";

const NO_TEXT = searchable([]);
const NO_CLIENT = { name: DELETED_CLIENT };

export const nameText = oncePer(({ name }: { name: string }) => searchable([name]));
export const locationText = oncePer(({ location }: Shoot) => searchable([location]));
const notesText = oncePer(({ notes }: Shoot) => searchable([], notes));

const textsOnShow = (studio: Studio, shoot: Shoot): Searchable[] => [
  nameText(studio.client.get(shoot.clientId) ?? NO_CLIENT),
  nameText(typeOf(studio, shoot)),
  locationText(shoot),
];

const textsIn = derivedFrom(["client", "shootType"], (studio) =>
  oncePer((shoot: Shoot) => textsOnShow(studio, shoot).concat(notesText(shoot))),
);

/** By words of their client's name, type, location, notes or a person's name, or by anyone's number. */
export function shootsMatching(studio: Studio, shoots: Shoot[], query: string): Shoot[] {
  const terms = termsOf(query);
  if (terms.length === 0) return shoots;
  const [findPerson, isTypedNumber] = [personFinder(query), phoneSearch(query, FEWEST_DIGITS)];
  const [owners, textsOf] = [likelyOwners(studio, query), textsIn(studio)];
  return shoots.filter((shoot) => {
    const texts = textsOf(shoot);
    return (
      matches(terms, ...texts) ||
      isTypedNumber(studio.client.get(shoot.clientId)?.phone) ||
      ((owners.has(shoot.id) || owners.has(shoot.clientId)) &&
        findPerson(peopleOf(studio, shoot), texts))
    );
  });
}

/** The person or the words of its notes that a search found a shoot by. */
export function foundInShoot(studio: Studio, shoot: Shoot, query: string): string | undefined {
  const terms = termsOf(query);
  if (terms.length === 0) return undefined;
  const texts = textsIn(studio)(shoot);
  if (matches(terms, ...texts))
    return passageFound(terms, shoot.notes, ...textsOnShow(studio, shoot));
  const person = personFinder(query)(peopleOf(studio, shoot), texts);
  return person && nameAndRole(person);
}

export function linkedClientText(studio: Studio, { shootId }: { shootId?: string }): Searchable {
  const client = studio.client.get(studio.shoot.get(shootId)?.clientId);
  return client ? nameText(client) : NO_TEXT;
}
