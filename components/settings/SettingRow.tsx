import type { ReactElement } from "react";
import { object, type StringSchema } from "yup";

import type { Change } from "@/domain/edits";
import { useEditor } from "@/hooks/useEditor";
import { commit } from "@/store/perform";

import { FormSheet } from "../form/FormSheet";
import type { PlainInputProps } from "../form/PlainInput";
import { TextField } from "../form/TextField";
import type { IconName } from "../Icon";
import { SheetRow } from "../SheetRow";

interface SettingRowProps {
  icon: IconName;
  title: string;
  explanation: string;
  /** The setting as the row shows it, and as its field starts. */
  shown: string;
  text: string;
  rule: StringSchema<string>;
  input?: Omit<PlainInputProps, "label">;
  toChange(text: string): Change;
}

function SettingSheet({
  title,
  explanation,
  text,
  rule,
  input,
  toChange,
  onClose,
}: SettingRowProps & { onClose(): void }): ReactElement {
  const editor = useEditor({
    schema: object({ text: rule }),
    initial: { text },
    store: (form) => commit(() => [toChange(form.text.trim())]),
    onStored: onClose,
  });
  return (
    <FormSheet title={title} subtitle={explanation} editor={editor} onClose={onClose}>
      <TextField
        control={editor.form.control}
        name="text"
        label={title}
        autoFocus
        onSubmitEditing={editor.save}
        {...input}
      />
    </FormSheet>
  );
}

/** A setting that is typed in a sheet. */
export function SettingRow(props: SettingRowProps): ReactElement {
  return (
    <SheetRow
      icon={props.icon}
      title={props.title}
      value={props.shown}
      renderSheet={(close) => <SettingSheet {...props} onClose={close} />}
    />
  );
}
