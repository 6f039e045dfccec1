import { type ReactElement, useState } from "react";
import { useWatch } from "react-hook-form";

import type { Edit } from "@/domain/edits";
import { isPostponed } from "@/domain/enquiries/postponed";
import { membershipAfter } from "@/domain/miniDays/miniDays";
import type { ShootStatus } from "@/domain/records";
import { startingTypeId } from "@/domain/shoots/proposals";
import { type ShootForm, shootFormSchema } from "@/domain/shoots/shootForm";
import { sameTimes } from "@/domain/shoots/slots";
import { isActive } from "@/domain/shoots/status";
import { useToday } from "@/hooks/useClock";
import { AS_EDIT } from "@/hooks/useEditor";
import { useFormats } from "@/hooks/useFormats";
import { usePageEditor } from "@/hooks/usePageEditor";
import { useSetting, useStudio } from "@/hooks/usePlanner";

import { BelowTheFold } from "../BelowTheFold";
import { ChoiceField } from "../form/ChoiceField";
import { DayField } from "../form/DayField";
import { MoneyField } from "../form/MoneyField";
import { TextField } from "../form/TextField";
import { FormPage } from "../page/FormPage";
import { PriceFields } from "../priceList/PriceFields";
import { Caption } from "../Txt";
import { ChecklistField } from "./ChecklistField";
import { ClientField } from "./ClientField";
import { bookingPartOf, clientPartOf } from "./formParts";
import { PaidOnField } from "./PaidOnField";
import { PlaceFields } from "./PlaceFields";
import { SlotFields } from "./SlotFields";
import { BookingLight, ClashWarning } from "./TimeAdvice";
import { TypeField } from "./TypeField";

interface ShootEditorProps {
  isNew: boolean;
  title?: string;
  /** Whether the type follows the client, until the user chooses one. */
  proposesType?: boolean;
  shootId: string;
  initial: ShootForm;
  statuses: ShootStatus[];
  toEdit(form: ShootForm, currency: string): Edit | Promise<Edit>;
  /** Shown with Undo after Save, whatever was changed. */
  confirmation?: string;
  onStored(): void;
}

export function ShootEditor({
  isNew,
  title,
  proposesType = false,
  shootId,
  initial,
  statuses,
  toEdit,
  confirmation,
  onStored,
}: ShootEditorProps): ReactElement {
  const { currency } = useFormats();
  const today = useToday();
  const studio = useStudio();
  const stored = studio.shoot.get(shootId);
  const editor = usePageEditor({
    thing: "shoot",
    isNew,
    schema: shootFormSchema(currency, today, stored),
    initial,
    toEdit: (values) => toEdit(values, currency),
    confirmation({ status, clientId, date, slots }) {
      if (isNew || confirmation) return confirmation;
      if (status !== initial.status) return `Shoot saved as ${status}`;
      if (clientId !== initial.clientId) return "Client changed";
      const moved = date !== initial.date || !sameTimes(slots, initial.slots);
      return moved && initial.miniDayId ? "Shoot moved" : undefined;
    },
    onStored,
  });
  const { form } = editor;
  const { control } = form;
  const booking = bookingPartOf(form);
  const miniDayId = useWatch({
    control,
    compute: (typed) => ({ ...typed, ...membershipAfter(studio, stored, typed) }).miniDayId ?? "",
  });
  const [date, status, chosenClientId] = useWatch({
    control,
    name: ["date", "status", "clientId"],
  });
  const miniDay = studio.miniDay.get(miniDayId);
  const studioTax = useSetting("tax");
  const tax = isNew ? studioTax : stored?.tax;
  const [typeFollows, setTypeFollows] = useState(proposesType);

  function proposeType(clientId: string): void {
    const before = form.getValues();
    // A draft that is continued may hold a type or a package that was chosen last time.
    if (
      typeFollows &&
      !before.package.name &&
      before.typeId === startingTypeId(studio, before.clientId)
    )
      form.setValue("typeId", startingTypeId(studio, clientId), AS_EDIT);
  }

  return (
    <FormPage title={title ?? (isNew ? "New shoot" : "Edit shoot")} editor={editor}>
      <ClientField form={clientPartOf(form)} onPick={proposeType} />
      <TypeField form={booking} onChoose={() => setTypeFollows(false)} />
      <DayField control={control} name="date" label="Date" />
      {isActive({ status }) && (
        <ClashWarning form={booking} id={shootId} miniDayId={miniDayId} clientId={chosenClientId} />
      )}
      <SlotFields form={booking} withParticipants />
      <BookingLight form={booking} />
      {miniDay?.date === date && stored?.status !== "completed" ? (
        <Caption>{`The place and the travel are those of ${miniDay.title}.`}</Caption>
      ) : (
        <PlaceFields form={booking} />
      )}
      <PriceFields control={control} tax={tax}>
        <MoneyField control={control} name="paidAmount" label="Amount paid" />
      </PriceFields>
      <PaidOnField form={form} isNew={isNew} paidBefore={initial.paidAmount} />
      <ChoiceField
        control={control}
        name="status"
        label="Shoot status"
        choices={statuses}
        labels={stored && isPostponed(studio, stored) ? { cancelled: "Postponed" } : undefined}
      />
      <BelowTheFold>
        <TextField control={control} name="notes" label="Notes" multiline />
        <ChecklistField form={form} isNew={isNew} />
      </BelowTheFold>
    </FormPage>
  );
}
