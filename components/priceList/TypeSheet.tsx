import type { ReactElement } from "react";
import { useController } from "react-hook-form";

import type { ShootType } from "@/domain/records";
import {
  isRemovable,
  removeType,
  saveType,
  typeFormSchema,
  typeToForm,
} from "@/domain/shoots/typeEdits";
import { useEditor } from "@/hooks/useEditor";
import { useStudio } from "@/hooks/usePlanner";
import { commit, perform } from "@/store/perform";

import { RowCard } from "../FlatCard";
import { TermsFields } from "../followUp/TermsFields";
import { FormSheet } from "../form/FormSheet";
import { TextField } from "../form/TextField";
import { PillButton } from "../PillButton";
import { TickRow } from "../TickRow";
import { UsualChecklistsField } from "./UsualChecklistsField";

export function TypeSheet({ type, onClose }: { type?: ShootType; onClose(): void }): ReactElement {
  const studio = useStudio();
  const editor = useEditor({
    schema: typeFormSchema(studio, type),
    initial: typeToForm(type),
    store: (form) => commit(saveType(type, form)),
    onStored: onClose,
  });
  const { control } = editor.form;
  const hidden = useController({ control, name: "hidden" }).field;
  return (
    <FormSheet
      title={type?.name ?? "New type"}
      editor={editor}
      onClose={onClose}
      footer={
        type &&
        isRemovable(studio, type) && (
          <PillButton
            destroys
            label="Remove type"
            onPress={async () => (await perform(removeType(type), "Type removed")) && onClose()}
          />
        )
      }
    >
      {!type?.builtIn && (
        <TextField
          control={control}
          name="name"
          label="Type name"
          autoFocus={!type}
          onSubmitEditing={editor.save}
        />
      )}
      <TermsFields control={control} />
      <UsualChecklistsField control={control} />
      {type && (
        <RowCard>
          <TickRow
            title="Hide when booking"
            detail="Its shoots and packages are kept"
            ticked={hidden.value}
            onChange={hidden.onChange}
          />
        </RowCard>
      )}
    </FormSheet>
  );
}
