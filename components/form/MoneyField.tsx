import { type ReactElement, useState } from "react";
import { type FieldValues, useController } from "react-hook-form";

import { readShare } from "@/domain/inputRules";
import type { Hundredths } from "@/domain/money";
import { useFormats } from "@/hooks/useFormats";

import { Txt } from "../Txt";
import { NARROWEST_FIELD } from "./Labelled";
import { PercentKey } from "./PercentKey";
import { TextField, type TextFieldProps } from "./TextField";

const FRAME = 30;
const CHARACTER = 10.5;

interface MoneyFieldProps<Form extends FieldValues> extends TextFieldProps<Form> {
  /** Takes a percentage of this too. It turns into an amount at once, which is all that the form sees. */
  percentOf?: Hundredths;
}

export function MoneyField<Form extends FieldValues>({
  percentOf,
  ...props
}: MoneyFieldProps<Form>): ReactElement {
  const { currency, currencyLeads, editableMoney, money } = useFormats();
  const { field } = useController({ control: props.control, name: props.name });
  const text: string = field.value;
  // Only what was just typed may be meant as a percentage.
  const [typed, setTyped] = useState<string>();
  const offered = percentOf && text === typed ? readShare(`${text}%`, percentOf) : null;

  function take(share: Hundredths): void {
    setTyped(undefined);
    field.onChange(editableMoney(share));
  }

  function noteTyping(next: string): void {
    const share = percentOf ? readShare(next, percentOf) : null;
    if (share === null) setTyped(next);
    else take(share);
    props.onChangeText?.(next);
  }

  // A clipped amount reads as another amount, so the field takes the room that its text needs.
  const width = Math.max(
    props.width ?? NARROWEST_FIELD,
    FRAME + CHARACTER * (currency.length + text.length),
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
      button={
        offered ? (
          <PercentKey label={`Use ${text}%: ${money(offered)}`} onPress={() => take(offered)} />
        ) : null
      }
      {...props}
      onChangeText={noteTyping}
      width={width}
    />
  );
}
