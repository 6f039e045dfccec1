import { object, type ObjectSchema, string } from "yup";

import { unlessBlank } from "@/utils/text";

import { birthdayInWords, birthdayRule, readBirthday } from "../clients/birthdays";
import type { Formats } from "../formats";
import { optionalText, requiredText, TEXT_LIMITS, textRule } from "../inputRules";
import type { Person, Saved, Shoot } from "../records";
import { type Day, dayMonthsAfter, isDay } from "../time";
import { ageInWords } from "./ages";
import { isChild, staysWithClient } from "./roles";

type Owner = "shoot" | "client";

export interface PersonForm {
  name: string;
  role: string;
  phone: string;
  birthday: string;
  /** Empty until the user chooses. Read it with `ownerIn`. */
  owner: Owner | "";
}

/** What a person's sheet is opened for. It has no shoot on a client's page. */
export interface PersonTask {
  clientId: string;
  shoot?: Shoot;
  opened?: Person;
}

export function personFormSchema(today: Day): ObjectSchema<PersonForm> {
  return object({
    name: requiredText(TEXT_LIMITS.name, "Enter the person's name."),
    role: optionalText(TEXT_LIMITS.name),
    phone: optionalText(TEXT_LIMITS.name),
    birthday: birthdayRule.concat(
      textRule(
        (text) =>
          (readBirthday(text) ?? "") > dayMonthsAfter(today, 10) &&
          "That is too far ahead for a due date. Check the year.",
      ),
    ),
    owner: string<Owner | "">().defined(),
  });
}

export function personToForm(person: Person | undefined, formats: Formats): PersonForm {
  return {
    name: person?.name ?? "",
    role: person?.role ?? "",
    phone: person?.phone ?? "",
    birthday: birthdayInWords(person?.birthday, formats),
    owner: !person ? "" : person.clientId ? "client" : "shoot",
  };
}

export function personFromForm(form: PersonForm): Saved<Person, PersonForm, "owner"> {
  return {
    name: form.name.trim(),
    role: unlessBlank(form.role),
    phone: unlessBlank(form.phone),
    birthday: readBirthday(form.birthday),
  };
}

export const ownerIn = ({ owner, role }: PersonForm): Owner =>
  owner || (staysWithClient(role) ? "client" : "shoot");

/** The age that the typed birthday comes to, or for a child without one, how to get it. */
export function birthdayHint(
  form: PersonForm,
  shoot: Shoot | undefined,
  today: Day,
): string | undefined {
  const birthday = readBirthday(form.birthday);
  const age = ageInWords(birthday, shoot?.date ?? today);
  if (age) return `${shoot ? "At this shoot" : "Today"}: ${age}`;
  return isChild(form.role) && !isDay(birthday)
    ? "Add the year to see their age. A due date works too."
    : undefined;
}
