import type { ReactElement } from "react";

import { ItemFields } from "@/components/checklists/ItemFields";
import { RecordFooter } from "@/components/form/RecordFooter";
import { TextField } from "@/components/form/TextField";
import { FormPage } from "@/components/page/FormPage";
import { GonePage } from "@/components/page/GonePage";
import {
  checklistFormSchema,
  checklistToForm,
  saveChecklist,
} from "@/domain/checklists/checklistForm";
import { useInitialValue } from "@/hooks/useInitialValue";
import { usePageEditor } from "@/hooks/usePageEditor";
import { useStudio } from "@/hooks/usePlanner";
import type { RouteProps } from "@/navigation/routes";
import { newId } from "@/services/ids";

export function TemplateEditorScreen({
  navigation,
  route,
}: RouteProps<"NewTemplate" | "EditTemplate">): ReactElement {
  const studio = useStudio();
  const opened = useInitialValue(() => studio.checklistTemplate.get(route.params?.id));
  const initial = useInitialValue(() => {
    const { title, items } = opened ? checklistToForm(opened) : { title: "", items: [] };
    return { title, items: items.length > 0 ? items : [{ id: newId(), text: "" }] };
  });
  const editor = usePageEditor({
    thing: "checklist",
    isNew: !opened,
    schema: checklistFormSchema,
    initial,
    toEdit: (form) => saveChecklist(opened, form),
    onStored: navigation.goBack,
  });
  if (route.name === "EditTemplate" && !opened) return <GonePage thing="checklist" />;

  return (
    <FormPage title={opened ? "Edit checklist" : "New checklist"} editor={editor}>
      <TextField control={editor.form.control} name="title" label="Title" autoFocus={!opened} />
      <ItemFields form={editor.form} />
      <RecordFooter record={opened} thing="checklist" editor={editor} />
    </FormPage>
  );
}
