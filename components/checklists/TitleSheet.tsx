import type { ReactElement } from "react";
import { object } from "yup";

import { checklistTitleRule } from "@/domain/checklists/checklistForm";
import { useEditor } from "@/hooks/useEditor";

import { FormSheet } from "../form/FormSheet";
import { TextField } from "../form/TextField";

const schema = object({ title: checklistTitleRule });

interface TitleSheetProps {
  heading: string;
  title?: string;
  store(title: string): Promise<void>;
  onClose(): void;
}

export function TitleSheet({ heading, title = "", store, onClose }: TitleSheetProps): ReactElement {
  const editor = useEditor({
    schema,
    initial: { title },
    store: (form) => store(form.title),
    onStored: onClose,
  });
  return (
    <FormSheet title={heading} editor={editor} onClose={onClose}>
      <TextField
        autoFocus
        control={editor.form.control}
        name="title"
        label="Title"
        onSubmitEditing={editor.save}
      />
    </FormSheet>
  );
}
