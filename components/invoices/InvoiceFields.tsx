import type { ReactElement } from "react";
import { type Control, useWatch } from "react-hook-form";

import { type InvoiceForm, TERMS } from "@/domain/invoices/invoiceForm";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useSetting } from "@/hooks/usePlanner";

import { RowCard } from "../FlatCard";
import { AddressField } from "../form/AddressField";
import { ChoiceField } from "../form/ChoiceField";
import { FieldRow } from "../form/Labelled";
import { TextField } from "../form/TextField";
import { IconRow } from "../IconRow";
import { FirstNumberField } from "./FirstNumberField";

const TERM_LABELS = { plan: "By the plan", days: "Days from today" };

export function InvoiceFields({ control }: { control: Control<InvoiceForm> }): ReactElement {
  const navigation = useAppNavigation();
  const studioName = useSetting("studioName");
  const terms = useWatch({ control, name: "terms" });
  return (
    <>
      <RowCard>
        <IconRow
          icon="business"
          title="Studio details"
          detail={studioName || "Your name, address and how to pay"}
          onPress={() => navigation.navigate("StudioDetails")}
        />
      </RowCard>
      <TextField control={control} name="name" label="Bill to" autoCapitalize="words" />
      <AddressField control={control} name="address" label="Address" />
      <FieldRow>
        <TextField
          control={control}
          name="taxNumber"
          label="Their tax number"
          width={140}
          autoCapitalize="characters"
          autoCorrect={false}
        />
        <TextField
          control={control}
          name="reference"
          label="Their reference"
          width={140}
          autoCorrect={false}
        />
      </FieldRow>
      <ChoiceField
        control={control}
        name="terms"
        label="Due"
        choices={TERMS}
        labels={TERM_LABELS}
      />
      {terms === "days" && (
        <TextField control={control} name="days" label="Days to pay" inputMode="numeric" />
      )}
      <TextField control={control} name="note" label="Note to the client" multiline />
      <FirstNumberField control={control} name="firstNumber" />
    </>
  );
}
