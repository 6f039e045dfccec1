import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";

import type { Edit } from "@/domain/edits";
import { miniDayOf } from "@/domain/miniDays/miniDays";
import type { ShootStatus } from "@/domain/records";
import { type ShootForm, shootFormSchema } from "@/domain/shoots/shootForm";
import { useFormats } from "@/hooks/useFormats";
import { usePageEditor } from "@/hooks/usePageEditor";
import { useStudio } from "@/hooks/usePlanner";

import { ChoiceField } from "../form/ChoiceField";
import { DayField } from "../form/DayField";
import { FieldRow } from "../form/Labelled";
import { MoneyField } from "../form/MoneyField";
import { TextField } from "../form/TextField";
import { FormPage } from "../page/FormPage";
import { Caption } from "../Txt";
import { ChecklistField } from "./ChecklistField";
import { ClientField } from "./ClientField";
import { bookingPartOf } from "./formParts";
import { PlaceFields } from "./PlaceFields";
import { SlotFields } from "./SlotFields";
import { TimeAdvice } from "./TimeAdvice";
import { TypeField } from "./TypeField";

interface ShootEditorProps {
  isNew: boolean;
  shootId: string;
  initial: ShootForm;
  statuses: ShootStatus[];
  toEdit(form: ShootForm, currency: string): Edit | Promise<Edit>;
  onStored(): void;
}

export function ShootEditor({
  isNew,
  shootId,
  initial,
  statuses,
  toEdit,
  onStored,
}: ShootEditorProps): ReactElement {
  const { currency } = useFormats();
  const editor = usePageEditor({
    thing: "shoot",
    isNew,
    schema: shootFormSchema(currency),
    initial,
    toEdit: (values) => toEdit(values, currency),
    onStored,
  });
  const { form } = editor;
  const { control } = form;
  const booking = bookingPartOf(form);
  const { miniDayId } = initial;
  const miniDay = miniDayOf(useStudio(), { miniDayId, date: useWatch({ control, name: "date" }) });

  return (
    <FormPage title={isNew ? "New shoot" : "Edit shoot"} editor={editor}>
      <ClientField form={form} />
      <TypeField form={booking} />
      <DayField control={control} name="date" label="Date" />
      <SlotFields form={booking} withParticipants />
      <TimeAdvice form={booking} id={shootId} miniDayId={miniDayId} />
      {miniDay ? (
        <Caption>{`The place and the travel are those of ${miniDay.title}.`}</Caption>
      ) : (
        <PlaceFields form={booking} />
      )}
      <FieldRow control={control} names={["price", "deposit", "paidAmount"]}>
        <MoneyField control={control} name="price" label="Price" />
        <MoneyField control={control} name="deposit" label="Deposit" />
        <MoneyField control={control} name="paidAmount" label="Amount paid" />
      </FieldRow>
      <ChoiceField control={control} name="status" label="Shoot status" choices={statuses} />
      <TextField control={control} name="notes" label="Notes" multiline />
      <ChecklistField form={form} />
    </FormPage>
  );
}
