import type { ReactElement } from "react";

import type { Edit } from "@/domain/edits";
import type { ShootStatus } from "@/domain/records";
import { type ShootForm, shootFormSchema } from "@/domain/shoots/shootForm";
import { useEditor } from "@/hooks/useEditor";
import { useFormats } from "@/hooks/useFormats";
import { commit } from "@/store/perform";

import { ChoiceField } from "../form/ChoiceField";
import { DayField } from "../form/DayField";
import { FieldRow } from "../form/Labelled";
import { MoneyField } from "../form/MoneyField";
import { TextField } from "../form/TextField";
import { FormPage } from "../page/FormPage";
import { ChecklistField } from "./ChecklistField";
import { ClashWarnings } from "./ClashWarnings";
import { ClientField } from "./ClientField";
import { SlotFields } from "./SlotFields";
import { TypeField } from "./TypeField";

interface ShootEditorProps {
  title: string;
  shootId: string;
  initial: ShootForm;
  statuses: ShootStatus[];
  toEdit(form: ShootForm, currency: string): Edit;
  onStored(): void;
}

export function ShootEditor({
  title,
  shootId,
  initial,
  statuses,
  toEdit,
  onStored,
}: ShootEditorProps): ReactElement {
  const { currency } = useFormats();
  const editor = useEditor({
    schema: shootFormSchema(currency),
    initial,
    store: (values) => commit(toEdit(values, currency)),
    onStored,
  });
  const { form } = editor;
  const { control } = form;

  return (
    <FormPage title={title} editor={editor}>
      <ClientField form={form} />
      <TypeField form={form} />
      <DayField control={control} name="date" label="Date" />
      <SlotFields form={form} />
      <ClashWarnings form={form} shootId={shootId} />
      <FieldRow control={control} names={["location", "travelMinutes"]}>
        <TextField
          control={control}
          name="location"
          label="Location"
          width={200}
          autoCapitalize="words"
        />
        <TextField
          control={control}
          name="travelMinutes"
          label="Travel minutes"
          width={120}
          inputMode="numeric"
          placeholder="0"
        />
      </FieldRow>
      <FieldRow control={control} names={["price", "deposit", "paid"]}>
        <MoneyField control={control} name="price" label="Price" />
        <MoneyField control={control} name="deposit" label="Deposit" />
        <MoneyField control={control} name="paid" label="Amount paid" />
      </FieldRow>
      <ChoiceField control={control} name="status" label="Shoot status" choices={statuses} />
      <TextField control={control} name="notes" label="Notes" multiline />
      <ChecklistField form={form} />
    </FormPage>
  );
}
