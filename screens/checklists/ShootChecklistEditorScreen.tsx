import type { ReactElement } from "react";

import { ItemFields } from "@/components/checklists/ItemFields";
import { TextField } from "@/components/form/TextField";
import { FormPage } from "@/components/page/FormPage";
import { GonePage } from "@/components/page/GonePage";
import { checklistFormSchema, saveChecklist } from "@/domain/checklists/checklistForm";
import { sheetToForm } from "@/domain/runSheets/pasteForm";
import { inTimeOrder, isRunSheet } from "@/domain/runSheets/rows";
import { useInitialValue } from "@/hooks/useInitialValue";
import { usePageEditor } from "@/hooks/usePageEditor";
import { useStudio } from "@/hooks/usePlanner";
import type { RouteProps } from "@/navigation/routes";
import { sameJson } from "@/utils/json";

export function ShootChecklistEditorScreen({
  navigation,
  route,
}: RouteProps<"EditShootChecklist">): ReactElement {
  const studio = useStudio();
  const opened = useInitialValue(() => studio.shootChecklist.get(route.params.id));
  const shoot = useInitialValue(() => studio.shoot.get(opened?.shootId));
  const thing = opened && isRunSheet(opened) ? "run sheet" : "checklist";
  const editor = usePageEditor({
    thing,
    isNew: false,
    schema: checklistFormSchema,
    initial: opened && shoot ? sheetToForm(opened, shoot) : { title: "", items: [] },
    toEdit: (form) => saveChecklist(opened, form),
    confirmation: ({ items }) =>
      shoot && !sameJson(items, inTimeOrder(items, shoot))
        ? "Saved, and sorted by time"
        : undefined,
    onStored: navigation.goBack,
  });
  if (!shoot) return <GonePage thing={thing} />;

  return (
    <FormPage title={`Edit ${thing}`} editor={editor}>
      <TextField control={editor.form.control} name="title" label="Title" />
      <ItemFields form={editor.form} />
    </FormPage>
  );
}
