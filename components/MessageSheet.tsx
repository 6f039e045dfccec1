import type { ReactElement } from "react";
import { object } from "yup";

import { requiredText, TEXT_LIMITS } from "@/domain/inputRules";
import { useEditor } from "@/hooks/useEditor";
import { shareMessage } from "@/store/handOver";

import { FormSheet } from "./form/FormSheet";
import { TextField } from "./form/TextField";

const schema = object({ message: requiredText(TEXT_LIMITS.notes, "Write a message first.") });

interface MessageSheetProps {
  title: string;
  message: string;
  onClose(): void;
}

/** A ready message, which the user can reword before sharing it. */
export function MessageSheet({ title, message, onClose }: MessageSheetProps): ReactElement {
  const editor = useEditor({
    schema,
    initial: { message },
    store: (form) => shareMessage(form.message),
    onStored: onClose,
  });
  return (
    <FormSheet title={title} saveLabel="Share" editor={editor} onClose={onClose}>
      <TextField control={editor.form.control} name="message" label="Message" multiline />
    </FormSheet>
  );
}
