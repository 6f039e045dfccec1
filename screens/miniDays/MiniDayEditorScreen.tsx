import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";

import { BelowTheFold } from "@/components/BelowTheFold";
import { DayField } from "@/components/form/DayField";
import { TextField } from "@/components/form/TextField";
import { FormPage } from "@/components/page/FormPage";
import { GonePage } from "@/components/page/GonePage";
import { PriceFields } from "@/components/priceList/PriceFields";
import { bookingPartOf } from "@/components/shootEditor/formParts";
import { PlaceFields } from "@/components/shootEditor/PlaceFields";
import { SlotFields } from "@/components/shootEditor/SlotFields";
import { BookingLight, ClashWarning } from "@/components/shootEditor/TimeAdvice";
import { TypeField } from "@/components/shootEditor/TypeField";
import { miniDayFormSchema, miniDayToForm, saveMiniDay } from "@/domain/miniDays/miniDayEdits";
import { packageNamed } from "@/domain/priceList/packages";
import { proposedBooking } from "@/domain/shoots/proposals";
import { typeOf } from "@/domain/shoots/shootTypes";
import { isDay } from "@/domain/time";
import { useInitialValue } from "@/hooks/useInitialValue";
import { usePageEditor } from "@/hooks/usePageEditor";
import { useSetting } from "@/hooks/usePlanner";
import { useSurroundings } from "@/hooks/useSurroundings";
import type { RouteProps } from "@/navigation/routes";
import { newId } from "@/services/ids";
import { insistOnMoves } from "@/store/miniDayActions";
import { insistOnRightDay } from "@/store/shootQuestions";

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
      return insistOnMoves(saveMiniDay(id, opened, form, formats));
    },
    confirmation: opened && "Mini-session day saved",
    onStored: () => (opened ? navigation.goBack() : navigation.replace("MiniDay", { id })),
  });
  const { control } = editor.form;
  const booking = bookingPartOf(editor.form);
  const tax = useSetting("tax");
  const [typeId, { name }] = useWatch({ control, name: ["typeId", "package"] });
  const listed = packageNamed(studio, typeOf(studio, { typeId }), name);
  if (params.id && !opened) return <GonePage thing="mini-session day" />;

  return (
    <FormPage title="Mini-session day" editor={editor}>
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
      <PriceFields control={control} label="Price a slot" tax={tax} />
      <BelowTheFold>
        <SlotFields form={booking} seriesMinutes={listed?.minutes} />
        <BookingLight form={booking} />
      </BelowTheFold>
    </FormPage>
  );
}
