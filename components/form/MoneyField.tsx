import type { ReactElement } from "react";
import type { FieldValues } from "react-hook-form";

import { useFormats } from "@/hooks/useFormats";

import { Txt } from "../Txt";
import { TextField, type TextFieldProps } from "./TextField";

export function MoneyField<Form extends FieldValues>(props: TextFieldProps<Form>): ReactElement {
  const { currency, currencyLeads } = useFormats();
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
    />
  );
}
