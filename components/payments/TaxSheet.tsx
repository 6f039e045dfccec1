import type { ReactElement } from "react";

import { taxInWords } from "@/domain/describe";
import { changeTax, taxFormSchema, taxFromForm, taxToForm } from "@/domain/payments/taxForm";
import type { Shoot, Tax } from "@/domain/records";
import { useEditor } from "@/hooks/useEditor";
import { useInitialValue } from "@/hooks/useInitialValue";
import { useSetting } from "@/hooks/usePlanner";
import { commit } from "@/store/perform";
import { sameJson } from "@/utils/json";

import { FormSheet } from "../form/FormSheet";
import { PillButton } from "../PillButton";
import { TaxFields } from "./TaxFields";

export function TaxSheet({ shoot, onClose }: { shoot: Shoot; onClose(): void }): ReactElement {
  const opened = useInitialValue(() => shoot);
  const usual = useSetting("tax");
  const save = (tax: Tax | undefined): Promise<void> =>
    commit(changeTax(opened, tax), tax ? "Tax saved" : "Tax removed");
  const editor = useEditor({
    schema: taxFormSchema,
    initial: taxToForm(opened.tax),
    store: (form) => save(taxFromForm(form)),
    onStored: onClose,
  });
  const other = usual && !sameJson(usual, opened.tax) ? usual : undefined;
  return (
    <FormSheet
      title="Tax on this shoot"
      subtitle={other && `The studio's is ${taxInWords(other)}`}
      editor={editor}
      footer={
        <>
          {other && (
            <PillButton
              label="Use the studio's tax"
              onPress={() => editor.finishWith(() => save(other))}
            />
          )}
          {opened.tax && (
            <PillButton
              destroys
              label="Remove tax"
              onPress={() => editor.finishWith(() => save(undefined))}
            />
          )}
        </>
      }
      onClose={onClose}
    >
      <TaxFields control={editor.form.control} />
    </FormSheet>
  );
}
