import type { ReactElement } from "react";

import { DayField } from "@/components/form/DayField";
import { FieldRow } from "@/components/form/Labelled";
import { MoneyField } from "@/components/form/MoneyField";
import { TextField } from "@/components/form/TextField";
import { FormPage } from "@/components/page/FormPage";
import { GonePage } from "@/components/page/GonePage";
import { bookingPartOf } from "@/components/shootEditor/formParts";
import { PlaceFields } from "@/components/shootEditor/PlaceFields";
import { SlotFields } from "@/components/shootEditor/SlotFields";
import { BookingLight, ClashWarning } from "@/components/shootEditor/TimeAdvice";
import { TypeField } from "@/components/shootEditor/TypeField";
import { Caption } from "@/components/Txt";
import { together } from "@/domain/edits";
import { miniDayFormSchema, miniDayToForm, saveMiniDay } from "@/domain/miniDays/miniDayEdits";
import { shootsOfMiniDay } from "@/domain/miniDays/miniDays";
import { proposedBooking } from "@/domain/shoots/proposals";
import { daysBetween, isDay } from "@/domain/time";
import { useInitialValue } from "@/hooks/useInitialValue";
import { usePageEditor } from "@/hooks/usePageEditor";
import { useSurroundings } from "@/hooks/useSurroundings";
import type { RouteProps } from "@/navigation/routes";
import { newId } from "@/services/ids";
import { askAboutReminders, insistOnRightDay } from "@/store/shootQuestions";

export function MiniDayEditorScreen({
  navigation,
  route,
}: RouteProps<"NewMiniDay" | "EditMiniDay">): ReactElement {
  const params: { id?: string; date?: string } = route.params ?? {};
  const { studio, formats, today } = useSurroundings();
  const id = useInitialValue(() => params.id ?? newId());
  const opened = useInitialValue(() => studio.miniDay.get(id));
  const initial = useInitialValue(() => {
    const date = isDay(params.date) ? params.date : today;
    return miniDayToForm(
      opened ?? {
        title: "",
        ...proposedBooking({ studio, formats, now: new Date() }, { date, slotId: newId() }),
      },
      formats,
    );
  });
  const editor = usePageEditor({
    thing: "mini-session day",
    isNew: !opened,
    schema: miniDayFormSchema(formats.currency),
    initial,
    async toEdit(form) {
      await insistOnRightDay(form);
      const reminders = await askAboutReminders(
        opened ? shootsOfMiniDay(studio, opened) : [],
        daysBetween(initial.date, form.date),
      );
      return together(saveMiniDay(id, opened, form, formats), reminders);
    },
    onStored: () => (opened ? navigation.goBack() : navigation.replace("MiniDay", { id })),
  });
  const { control } = editor.form;
  const booking = bookingPartOf(editor.form);
  if (params.id && !opened) return <GonePage thing="mini-session day" />;

  return (
    <FormPage title="Mini-session day" editor={editor}>
      {opened && (
        <Caption>
          Booked shoots follow a new date, place or slot time, and keep their price.
        </Caption>
      )}
      <TextField
        control={control}
        name="title"
        label="Title"
        placeholder="Autumn minis"
        autoFocus={!opened}
      />
      <TypeField form={booking} />
      <DayField control={control} name="date" label="Date" />
      <ClashWarning form={booking} id={id} miniDayId={id} />
      <PlaceFields form={booking} />
      <FieldRow>
        <MoneyField control={control} name="price" label="Price a slot" />
        <MoneyField control={control} name="deposit" label="Deposit" />
      </FieldRow>
      <SlotFields form={booking} />
      <BookingLight form={booking} />
    </FormPage>
  );
}
