import { groupBy, oncePer, sortedBy } from "@/utils/collections";
import { matches, type Searchable, searchable, termsOf } from "@/utils/search";
import { searchWords } from "@/utils/text";

import { phoneKey, phoneSearch } from "../clients/phones";
import type { Content, Person } from "../records";
import { derivedFrom, type Studio } from "../studio";
import { ownerIdOf } from "../sync/deletes";
import { peopleOf, peopleOfClient } from "./people";
import type { PersonTask } from "./personForm";
import { isGuest } from "./roles";

const MOST_OFFERED = 3;
/** Fewer, as in "Pier 4", are in nearly everyone's number. */
export const FEWEST_DIGITS = 4;

const nameText = oncePer(({ name }: Person) => searchable([name]));

/** Finds whose number was typed, or whose name has the words that a record's own texts lack. */
export function personFinder(
  query: string,
): (people: Person[], texts: Searchable[]) => Person | undefined {
  const [terms, isTypedNumber] = [termsOf(query), phoneSearch(query, FEWEST_DIGITS)];
  return (people, texts) =>
    people.find(
      (person) => isTypedNumber(person.phone) || matches(terms, nameText(person), ...texts),
    );
}

const lastAsked = derivedFrom(["person"], () => ({ query: "", owners: new Set<string>() }));

/** The ids of the clients and shoots where `personFinder` may find someone, so that a list can skip the rest. */
export function likelyOwners(studio: Studio, query: string): ReadonlySet<string> {
  const last = lastAsked(studio);
  if (last.query === query) return last.owners;
  const [terms, isTypedNumber] = [termsOf(query), phoneSearch(query, FEWEST_DIGITS)];
  const isLikely = (person: Person): boolean =>
    isTypedNumber(person.phone) || terms.some((term) => matches([term], nameText(person)));
  const likely = studio.person.rows().filter(isLikely);
  last.query = query;
  last.owners = new Set(likely.flatMap((person) => ownerIdOf(person) ?? []));
  return last.owners;
}

const identityOf = oncePer(({ name, phone, birthday }: Content<Person>) =>
  [...searchWords(name), phoneKey(phone ?? ""), birthday].join(" "),
);

/** Each person's entries, newest first. Those who were entered most often lead. */
const entriesOfEach = derivedFrom(["person"], (studio) => {
  const newestFirst = sortedBy(studio.person.rows(), ({ updatedAt }) => updatedAt).reverse();
  return sortedBy(groupBy(newestFirst, identityOf).values(), ({ length }) => -length);
});

/** Who could be meant by what is typed. Before any name is, those who worked at other shoots of this type. */
export function earlierPeople(
  studio: Studio,
  { shoot, clientId }: PersonTask,
  typed: Content<Person>,
): Person[] {
  const terms = termsOf(typed.name);
  if (terms.length === 0 && !shoot) return [];
  const present = shoot ? peopleOf(studio, shoot) : peopleOfClient(studio, clientId);
  const taken = new Set([typed, ...present].map(identityOf));
  const isOffered = (person: Person): boolean =>
    terms.length === 0
      ? studio.shoot.get(person.shootId)?.typeId === shoot?.typeId && !isGuest(person.role ?? "")
      : matches(terms, nameText(person)) &&
        Boolean(studio.shoot.get(person.shootId) ?? studio.client.get(person.clientId));
  return entriesOfEach(studio)
    .flatMap((entries) => entries.find(isOffered) ?? [])
    .filter((person) => !taken.has(identityOf(person)))
    .slice(0, MOST_OFFERED);
}
