import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { RecordFooter } from "@/components/form/RecordFooter";
import { TextField } from "@/components/form/TextField";
import { FormPage } from "@/components/page/FormPage";
import { GonePage } from "@/components/page/GonePage";
import { ShootLinkField } from "@/components/shoots/ShootLinkField";
import { noteFormSchema, noteToForm, saveNote } from "@/domain/workspace/notes";
import { useInitialValue } from "@/hooks/useInitialValue";
import { usePageEditor } from "@/hooks/usePageEditor";
import { useStudio } from "@/hooks/usePlanner";
import type { RouteProps } from "@/navigation/routes";

export function NoteEditorScreen({
  navigation,
  route,
}: RouteProps<"NewNote" | "EditNote">): ReactElement {
  const { id, shootId }: { id?: string; shootId?: string } = route.params ?? {};
  const studio = useStudio();
  const opened = useInitialValue(() => studio.note.get(id));
  const editor = usePageEditor({
    thing: "note",
    isNew: !opened,
    schema: noteFormSchema,
    initial: noteToForm(opened ?? { shootId }),
    toEdit: (form) => saveNote(opened, form),
    onStored: navigation.goBack,
  });
  const { control } = editor.form;
  if (id && !opened) return <GonePage thing="note" />;

  return (
    <FormPage title={opened ? "Edit note" : "New note"} editor={editor}>
      <TextField control={control} name="title" label="Title" autoFocus={!opened} />
      <TextField control={control} name="body" label="Body" multiline style={styles.body} />
      <ShootLinkField control={control} name="shootId" label="Linked shoot" />
      <RecordFooter record={opened} thing="note" editor={editor} />
    </FormPage>
  );
}

const styles = StyleSheet.create({ body: { minHeight: 220 } });
