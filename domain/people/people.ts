import { oncePer, sortedBy } from "@/utils/collections";
import { sortKey } from "@/utils/text";

import { pointingBy } from "../kinds/pointers";
import type { Person, Shoot } from "../records";
import type { Studio } from "../studio";
import { ownerIdOf } from "../sync/deletes";
import { isDay } from "../time";

const withClient = pointingBy("person", "clientId");
const withShoot = pointingBy("person", "shootId");

/** By name, but those of a known age come last, oldest first, as a family's children do. */
const placeInList = oncePer(
  ({ birthday, name, id }: Person) => `${isDay(birthday) ? birthday : "0"} ${sortKey(name)} ${id}`,
);

function ownedBy(ownerId: string, people: readonly Person[]): Person[] {
  // A search asks for every shoot's, and most have none.
  if (people.length === 0) return [];
  return sortedBy(people, placeInList).filter((person) => ownerIdOf(person) === ownerId);
}

/** None while the client is deleted. */
export const peopleOfClient = (studio: Studio, clientId: string): Person[] =>
  studio.client.get(clientId) ? ownedBy(clientId, withClient(studio, clientId)) : [];

export const ownPeopleOf = (studio: Studio, shootId: string): Person[] =>
  ownedBy(shootId, withShoot(studio, shootId));

/** Everyone at a shoot but its client: the client's people, then its own. */
export const peopleOf = (studio: Studio, { id, clientId }: Shoot): Person[] =>
  peopleOfClient(studio, clientId).concat(ownPeopleOf(studio, id));
