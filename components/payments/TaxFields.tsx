import type { ReactElement } from "react";
import { type Control, useWatch } from "react-hook-form";

import { TAX_BASES, type TaxForm } from "@/domain/payments/taxForm";

import { ChoiceField } from "../form/ChoiceField";
import { FieldRow } from "../form/Labelled";
import { TextField } from "../form/TextField";
import { Txt } from "../Txt";

const BASIS_LABELS = { included: "Included in prices", added: "Added on top" };

export function TaxFields<Form extends TaxForm>(props: { control: Control<Form> }): ReactElement {
  const control = props.control as unknown as Control<TaxForm>;
  const begun = useWatch({ control, name: ["taxName", "taxRate"] }).some((text) => text.trim());
  return (
    <>
      <FieldRow>
        <TextField
          control={control}
          name="taxName"
          label="Tax name"
          placeholder="VAT, GST, Sales tax…"
          autoCorrect={false}
          width={190}
        />
        <TextField
          control={control}
          name="taxRate"
          label="Tax rate"
          inputMode="decimal"
          after={
            <Txt aria-hidden color="quiet">
              %
            </Txt>
          }
        />
      </FieldRow>
      {begun && (
        <ChoiceField
          control={control}
          name="taxBasis"
          label="The tax is"
          choices={TAX_BASES}
          labels={BASIS_LABELS}
        />
      )}
    </>
  );
}
