import type { ReactElement } from "react";

import { deadlineOf } from "@/domain/followUp/delivery";
import { changeTerms, termsFormSchema, termsToForm } from "@/domain/followUp/terms";
import type { Shoot } from "@/domain/records";
import { typeOf } from "@/domain/shoots/shootTypes";
import { useEditor } from "@/hooks/useEditor";
import { useInitialValue } from "@/hooks/useInitialValue";
import { useStudio } from "@/hooks/usePlanner";
import { commit } from "@/store/perform";

import { FormSheet } from "../form/FormSheet";
import { TermsFields } from "./TermsFields";

export function TermsSheet({ shoot, onClose }: { shoot: Shoot; onClose(): void }): ReactElement {
  const studio = useStudio();
  const opened = useInitialValue(() => shoot);
  const type = typeOf(studio, shoot);
  const editor = useEditor({
    schema: termsFormSchema,
    initial: termsToForm(opened),
    store: (form) => commit(changeTerms(opened, form)),
    onStored: onClose,
  });
  return (
    <FormSheet
      title="Due dates"
      subtitle="For this shoot. They move when it does."
      editor={editor}
      onClose={onClose}
    >
      <TermsFields
        control={editor.form.control}
        usualTurnaround={
          deadlineOf(studio, { ...shoot, turnaroundDays: undefined }) &&
          `${type.turnaroundDays}, as for ${type.name}`
        }
      />
    </FormSheet>
  );
}
