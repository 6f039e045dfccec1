import type { ReactElement } from "react";

import { ItemFields } from "@/components/checklists/ItemFields";
import { StarterFields } from "@/components/checklists/StarterFields";
import { RecordFooter } from "@/components/form/RecordFooter";
import { TextField } from "@/components/form/TextField";
import { FormPage } from "@/components/page/FormPage";
import { GonePage } from "@/components/page/GonePage";
import {
  type ChecklistForm,
  checklistFormSchema,
  checklistToForm,
  saveChecklist,
} from "@/domain/checklists/checklistForm";
import { saveStarter, starterOf } from "@/domain/checklists/starters";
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
  const starter = useInitialValue(() => starterOf(studio, opened?.id));
  const initial = useInitialValue((): ChecklistForm => {
    const { title, items } = opened ? checklistToForm(opened) : { title: "", items: [] };
    return {
      title,
      items: items.length > 0 ? items : [{ id: newId(), text: "" }],
      ...(starter && { isUsual: starter.isUsual }),
    };
  });
  const editor = usePageEditor({
    thing: "checklist",
    isNew: !opened,
    schema: checklistFormSchema,
    initial,
    toEdit: (form) => (starter ? saveStarter(starter, form) : saveChecklist(opened, form)),
    onStored: navigation.goBack,
  });
  if (route.name === "EditTemplate" && !opened) return <GonePage thing="checklist" />;

  return (
    <FormPage title={opened ? "Edit checklist" : "New checklist"} editor={editor}>
      <TextField control={editor.form.control} name="title" label="Title" autoFocus={!opened} />
      {starter && <StarterFields form={editor.form} starter={starter} />}
      <ItemFields form={editor.form} />
      <RecordFooter record={opened} thing="checklist" editor={editor} />
    </FormPage>
  );
}
