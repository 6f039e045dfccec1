import { sortedBy } from "@/utils/collections";
import { sortKey } from "@/utils/text";

import { pointingBy } from "../kinds/pointers";
import type { Person, Shoot } from "../records";
import type { Studio } from "../studio";

const withClient = pointingBy("person", "clientId");
const withShoot = pointingBy("person", "shootId");

const byName = (people: readonly Person[]): Person[] =>
  sortedBy(people, ({ name, id }) => `${sortKey(name)} ${id}`);

/** None while the client is deleted. */
export const peopleOfClient = (studio: Studio, clientId: string): Person[] =>
  studio.client.get(clientId) ? byName(withClient(studio, clientId)) : [];

export const ownPeopleOf = (studio: Studio, shootId: string): Person[] =>
  byName(withShoot(studio, shootId));

/** Everyone at a shoot but its client: the client's people, then its own. */
export const peopleOf = (studio: Studio, { id, clientId }: Shoot): Person[] => [
  ...peopleOfClient(studio, clientId),
  ...ownPeopleOf(studio, id),
];
