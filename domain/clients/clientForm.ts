import { object, type ObjectSchema } from "yup";

import { unlessBlank } from "@/utils/text";

import { lengthProblem, optionalText, requiredText, TEXT_LIMITS, textRule } from "../inputRules";
import type { Client, Saved } from "../records";
import { birthdayRule, readBirthday } from "./birthdays";
import { normalizePhone } from "./phones";

export interface ClientForm {
  name: string;
  phone: string;
  email: string;
  social: string;
  birthday: string;
  notes: string;
  address?: string;
  taxNumber?: string;
}

export const isRoughlyAnAddress = (text: string): boolean => /^[^\s@]+@[^\s@]+$/.test(text);

export const emailRule = textRule((text) =>
  text && !isRoughlyAnAddress(text)
    ? "Enter an address such as name@example.com."
    : lengthProblem(text, TEXT_LIMITS.line),
);

export const clientFormSchema: ObjectSchema<Required<ClientForm>> = object({
  name: requiredText(TEXT_LIMITS.name, "Enter the client's name."),
  phone: optionalText(TEXT_LIMITS.name),
  email: emailRule,
  social: optionalText(TEXT_LIMITS.line),
  birthday: birthdayRule,
  notes: optionalText(TEXT_LIMITS.notes),
  address: optionalText(TEXT_LIMITS.line),
  taxNumber: optionalText(TEXT_LIMITS.name),
});

export function clientToForm(client: Partial<Client> = {}): Required<ClientForm> {
  return {
    name: client.name ?? "",
    phone: client.phone ?? "",
    email: client.email ?? "",
    social: client.social ?? "",
    birthday: client.birthday ?? "",
    notes: client.notes ?? "",
    address: client.address ?? "",
    taxNumber: client.taxNumber ?? "",
  };
}

export function clientFromForm(form: ClientForm): Saved<Client, ClientForm> {
  return {
    name: form.name.trim(),
    phone: unlessBlank(form.phone),
    phoneNormalized: unlessBlank(normalizePhone(form.phone)),
    email: unlessBlank(form.email),
    social: unlessBlank(form.social),
    birthday: readBirthday(form.birthday),
    notes: unlessBlank(form.notes),
    address: unlessBlank(form.address ?? ""),
    taxNumber: unlessBlank(form.taxNumber ?? ""),
  };
}
