import type { ReactElement } from "react";
import { type FieldValues, useWatch } from "react-hook-form";

import { useFormats } from "@/hooks/useFormats";

import { Txt } from "../Txt";
import { NARROWEST_FIELD } from "./Labelled";
import { TextField, type TextFieldProps } from "./TextField";

const FRAME = 30;
const CHARACTER = 10.5;

export function MoneyField<Form extends FieldValues>(props: TextFieldProps<Form>): ReactElement {
  const { currency, currencyLeads } = useFormats();
  const typed: string = useWatch({ control: props.control, name: props.name });
  // A clipped amount reads as another amount, so the field takes the room that its text needs.
  const width = Math.max(
    props.width ?? NARROWEST_FIELD,
    FRAME + CHARACTER * (currency.length + typed.length),
  );
  const symbol = (
    <Txt aria-hidden color="quiet">
      {currency}
    </Txt>
  );
  return (
    <TextField
      inputMode="decimal"
      placeholder="0"
      before={currencyLeads && symbol}
      after={!currencyLeads && symbol}
      {...props}
      width={width}
    />
  );
}
