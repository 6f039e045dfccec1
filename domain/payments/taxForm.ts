import { object, type ObjectSchema, string } from "yup";

import { type Edit, saveFields } from "../edits";
import type { Formats } from "../formats";
import { optionalText, readPercent, TEXT_LIMITS, textRule } from "../inputRules";
import type { Shoot, Tax } from "../records";
import { keepTotalInBounds } from "./bill";

export const TAX_BASES = ["included", "added"] as const;

/** With neither a name nor a rate, there is no tax. */
export interface TaxForm {
  taxName: string;
  taxRate: string;
  taxBasis: (typeof TAX_BASES)[number];
}

export const taxFormSchema: ObjectSchema<TaxForm> = object({
  taxName: optionalText(TEXT_LIMITS.name).test(
    "with-rate",
    "Name the tax, or clear its rate to charge none.",
    (name, { parent }) => Boolean(name.trim()) || !parent.taxRate.trim(),
  ),
  taxRate: textRule(
    (rate) => rate !== "" && readPercent(rate) === null && "Enter a rate from 0 to 100.",
  ).test(
    "with-name",
    "Enter the rate, or clear the name to charge no tax.",
    (rate, { parent }) => Boolean(rate.trim()) || !parent.taxName.trim(),
  ),
  taxBasis: string().oneOf(TAX_BASES).defined(),
});

export function taxToForm(tax: Tax | undefined, { decimal }: Formats): TaxForm {
  return {
    taxName: tax?.name ?? "",
    taxRate: tax ? decimal(tax.rate) : "",
    taxBasis: tax?.added ? "added" : "included",
  };
}

export function taxFromForm({ taxName, taxRate, taxBasis }: TaxForm): Tax | undefined {
  const [name, rate] = [taxName.trim(), readPercent(taxRate)];
  return name && rate !== null ? { name, rate, added: taxBasis === "added" } : undefined;
}

export function changeTax(opened: Shoot, tax: Tax | undefined): Edit {
  return (studio) => {
    keepTotalInBounds(studio, { ...opened, tax });
    return [saveFields(opened, { tax: opened.tax }, { tax })];
  };
}
