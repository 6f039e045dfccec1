import { type ObjectSchema, string } from "yup";

import { unlessBlank } from "@/utils/text";

import { create, type Edit, saveFields } from "../edits";
import type { Formats } from "../formats";
import { optionalText, requiredText, TEXT_LIMITS, textRule } from "../inputRules";
import type { Content, Package, Saved } from "../records";
import { pinCurrency } from "../settings";
import { type PriceForm, priceFormSchema, priceFromForm, priceToForm } from "../shoots/priceForm";
import { typeOf } from "../shoots/shootTypes";
import type { Studio } from "../studio";
import { MINUTES_IN_DAY } from "../time";
import { packageNamed } from "./packages";

export interface PackageForm extends PriceForm {
  typeId: string;
  name: string;
  hours: string;
  minutes: string;
  includes: string;
}

const wholeRule = (unit: string): ReturnType<typeof textRule> =>
  textRule((text) => !/^\d*$/.test(text) && `Enter whole ${unit}, 0 or more.`);

const lengthIn = ({ hours, minutes }: PackageForm): number => Number(hours) * 60 + Number(minutes);

/** Two devices can each add one name, and neither package is then kept from being edited. */
function isNameFree(studio: Studio, form: PackageForm, opened: Package | undefined): boolean {
  if (form.name === opened?.name && form.typeId === opened.typeId) return true;
  const holder = packageNamed(studio, typeOf(studio, form), form.name.trim());
  return !holder || holder.id === opened?.id;
}

export function packageFormSchema(
  studio: Studio,
  currency: string,
  opened?: Package,
): ObjectSchema<PackageForm> {
  return priceFormSchema(currency).shape({
    typeId: string().defined(),
    name: requiredText(TEXT_LIMITS.name, "Give the package a name.").test(
      "free",
      "This type already has a package of that name.",
      (_name, { parent }) => isNameFree(studio, parent, opened),
    ),
    hours: wholeRule("hours").test(
      "within-day",
      "A package can last at most 24 hours.",
      (_hours, { parent }) => !(lengthIn(parent) > MINUTES_IN_DAY),
    ),
    minutes: wholeRule("minutes"),
    includes: optionalText(TEXT_LIMITS.paragraph),
  });
}

export function packageToForm(
  listed: Partial<Package> & Pick<Package, "typeId">,
  formats: Formats,
): PackageForm {
  const minutes = Math.round(listed.minutes ?? 0);
  return {
    typeId: listed.typeId,
    name: listed.name ?? "",
    ...priceToForm(listed, formats),
    hours: String(Math.floor(minutes / 60) || ""),
    minutes: String(minutes % 60 || ""),
    includes: listed.includes ?? "",
  };
}

function packageFromForm(
  form: PackageForm,
  currency: string,
): Saved<Content<Package>, PackageForm, "hours"> {
  return {
    typeId: form.typeId,
    name: form.name.trim(),
    ...priceFromForm(form, currency),
    minutes: lengthIn(form) || undefined,
    includes: unlessBlank(form.includes),
  };
}

export function savePackage(
  opened: Package | undefined,
  form: PackageForm,
  formats: Formats,
): Edit {
  const { currency } = formats;
  const fields = packageFromForm(form, currency);
  return (studio, { newId }) => [
    ...(fields.price > 0 ? pinCurrency(studio, currency) : []),
    opened
      ? saveFields<Package>(
          opened,
          packageFromForm(packageToForm(opened, formats), currency),
          fields,
        )
      : create("package", newId(), fields),
  ];
}
