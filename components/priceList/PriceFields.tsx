import type { ReactElement, ReactNode } from "react";
import { type Control, useWatch } from "react-hook-form";

import { typedMoney } from "@/domain/inputRules";
import { taxLabel, withTax } from "@/domain/payments/bill";
import type { Tax } from "@/domain/records";
import type { PriceForm } from "@/domain/shoots/priceForm";
import { useFormats } from "@/hooks/useFormats";

import { FieldRow } from "../form/Labelled";
import { MoneyField } from "../form/MoneyField";

interface PriceFieldsProps<Form extends PriceForm> {
  control: Control<Form>;
  label?: string;
  tax: Tax | undefined;
  /** A further field in the row. */
  children?: ReactNode;
}

export function PriceFields<Form extends PriceForm>(props: PriceFieldsProps<Form>): ReactElement {
  const { label = "Price", tax, children } = props;
  const control = props.control as unknown as Control<PriceForm>;
  const formats = useFormats();
  const price = typedMoney(useWatch({ control, name: "price" }), formats.currency);
  const hint =
    tax?.added && price > 0
      ? `With ${taxLabel(tax, formats)}, the price comes to ${formats.money(withTax(price, tax))}.`
      : undefined;
  return (
    <FieldRow hint={hint}>
      <MoneyField control={control} name="price" label={label} />
      <MoneyField control={control} name="deposit" label="Deposit" percentOf={price} />
      {children}
    </FieldRow>
  );
}
