import { groupBy } from "@/utils/collections";
import { fold } from "@/utils/text";

import type { Shoot } from "../records";
import { derivedFrom, type Studio } from "../studio";

const MOST_OFFERED = 6;

const FOR_CLIENT = ["Partner", "Child", "Parent", "Contact"];
const CHILDREN = ["Child", "Baby", "Son", "Daughter"];
const RELATIVES = [...CHILDREN, "Wife", "Husband", "Mother", "Father", "Pet"];
const WEDDING_PARTY = ["Best man", "Maid of honour", "Bridesmaid", "Groomsman"];
const FOR_ANY_SHOOT = [...FOR_CLIENT, "Assistant", "Make-up artist"];
const BY_TYPE = new Map([
  ["type-wedding", ["Planner", "Second shooter", "Venue", "Partner", "Best man", "Maid of honour"]],
  ["type-corporate-event", ["Contact", "Planner", "Venue", "Second shooter", "Assistant"]],
]);
const USUAL = [
  FOR_ANY_SHOOT,
  ...BY_TYPE.values(),
  RELATIVES,
  WEDDING_PARTY,
  "Videographer",
  "Florist",
  "DJ",
].flat();

const isAmong =
  (roles: string[]) =>
  (role: string): boolean =>
    roles.map(fold).includes(fold(role.trim()));

export const isChild = isAmong(CHILDREN);
export const isGuest = isAmong([...FOR_CLIENT, ...RELATIVES, ...WEDDING_PARTY]);

/** Whether someone in this role is the client's, and not there for one shoot. */
export const staysWithClient = isAmong([...FOR_CLIENT, ...RELATIVES]);

const knownRoles = derivedFrom(["person"], (studio) =>
  groupBy([...USUAL, ...studio.person.rows().flatMap(({ role }) => role ?? [])], fold),
);

/** The likeliest for a shoot or, without one, for a client. Typing finds the rest, and the user's own. */
export function rolesOffered(studio: Studio, shoot: Shoot | undefined, typed: string): string[] {
  const likeliest = shoot ? (BY_TYPE.get(shoot.typeId) ?? FOR_ANY_SHOOT) : FOR_CLIENT;
  const wanted = fold(typed.trim());
  if (!wanted || likeliest.includes(typed)) return likeliest;
  return [...knownRoles(studio)]
    .flatMap(([key, spellings]) => (` ${key}`.includes(` ${wanted}`) ? spellings.slice(0, 1) : []))
    .slice(0, MOST_OFFERED);
}
