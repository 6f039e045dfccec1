import { passageFound, termsOf } from "@/utils/search";

import { ownPeopleOf, peopleOfClient } from "../people/people";
import { nameAndRole } from "../people/peopleInWords";
import { likelyOwners, personFinder } from "../people/personSearch";
import type { Client, Person } from "../records";
import { shootsOfClient } from "../shoots/shootList";
import type { Studio } from "../studio";
import { clientsMatching, detailsText, findClients, notesText } from "./clientList";

/** Who a query means among a client's people and those of their shoots. */
function personSearch(studio: Studio, query: string): (client: Client) => Person | undefined {
  const findPerson = personFinder(query);
  return (client) =>
    findPerson(
      peopleOfClient(studio, client.id).concat(
        shootsOfClient(studio, client.id).flatMap(({ id }) => ownPeopleOf(studio, id)),
      ),
      [detailsText(client), notesText(client)],
    );
}

/** Like `findClients`, and through their people as well. */
export function searchClients(studio: Studio, query: string): Client[] {
  const all = findClients(studio, "");
  if (termsOf(query).length === 0) return all;
  const [direct, personOf] = [new Set(clientsMatching(all, query)), personSearch(studio, query)];
  const likely = new Set(
    Array.from(likelyOwners(studio, query), (id) => studio.shoot.get(id)?.clientId ?? id),
  );
  return all.filter((client) => direct.has(client) || (likely.has(client.id) && personOf(client)));
}

/** The person or the words of their notes that a search found a client by. */
export function foundInClient(studio: Studio, client: Client, query: string): string | undefined {
  if (clientsMatching([client], query).length > 0)
    return passageFound(termsOf(query), client.notes, detailsText(client));
  const person = personSearch(studio, query)(client);
  return person && nameAndRole(person);
}
