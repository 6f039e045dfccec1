import { capitalised, dotted } from "@/utils/text";

import type { Person } from "../records";
import type { Day } from "../time";
import { ageInWords } from "./ages";

/** `Nora Quist · Planner`. */
export const nameAndRole = ({ name, role }: Person): string => dotted(name, role);

/** `Child · 10 days old`. */
export const roleAndAge = ({ role, birthday }: Person, day: Day): string =>
  capitalised(dotted(role, ageInWords(birthday, day)));

/** "DJ" and "Tom's mother" keep their capitals. */
const inSentence = (role: string): string =>
  /^[A-Z][a-z -]*$/.test(role) ? role.toLowerCase() : role;

/** `Planner, best man, Alma (3 years old)`. */
export function peopleInWords(people: Person[], day: Day): string {
  const parts = people.map(({ name, role, birthday }) => {
    const age = ageInWords(birthday, day);
    if (age) return `${name} (${age})`;
    return role ? inSentence(role) : name;
  });
  return capitalised([...new Set(parts)].join(", "));
}
