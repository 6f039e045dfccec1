import type { ReactElement } from "react";

import { DayField } from "@/components/form/DayField";
import { FieldRow } from "@/components/form/Labelled";
import { RecordFooter } from "@/components/form/RecordFooter";
import { TextField } from "@/components/form/TextField";
import { TimeField } from "@/components/form/TimeField";
import { FormPage } from "@/components/page/FormPage";
import { GonePage } from "@/components/page/GonePage";
import { ShootLinkField } from "@/components/shoots/ShootLinkField";
import { Caption } from "@/components/Txt";
import {
  nextWholeHour,
  reminderFormSchema,
  reminderToForm,
  saveReminder,
} from "@/domain/workspace/reminders";
import { useInitialValue } from "@/hooks/useInitialValue";
import { usePageEditor } from "@/hooks/usePageEditor";
import { useStudio } from "@/hooks/usePlanner";
import type { RouteProps } from "@/navigation/routes";

export function ReminderEditorScreen({
  navigation,
  route,
}: RouteProps<"NewReminder" | "EditReminder">): ReactElement {
  const { id, shootId }: { id?: string; shootId?: string } = route.params ?? {};
  const studio = useStudio();
  const opened = useInitialValue(() => studio.reminder.get(id));
  const editor = usePageEditor({
    thing: "reminder",
    isNew: !opened,
    schema: reminderFormSchema,
    initial: useInitialValue(() =>
      reminderToForm(opened ?? { shootId, dueAt: nextWholeHour(new Date()) }),
    ),
    toEdit: (form) => saveReminder(opened, form),
    onStored: navigation.goBack,
  });
  const { control } = editor.form;
  if (id && !opened) return <GonePage thing="reminder" />;

  return (
    <FormPage title={opened ? "Edit reminder" : "New reminder"} editor={editor}>
      <TextField control={control} name="title" label="Title" autoFocus={!opened} />
      <FieldRow>
        <DayField control={control} name="date" label="Due date" width={150} />
        <TimeField control={control} name="time" label="Time" width={120} />
      </FieldRow>
      <ShootLinkField control={control} name="shootId" label="Linked shoot" />
      <Caption>A reminder shows on Today from the day it is due. It sends no notification.</Caption>
      <RecordFooter record={opened} thing="reminder" editor={editor} />
    </FormPage>
  );
}
