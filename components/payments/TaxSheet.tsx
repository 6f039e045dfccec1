import type { ReactElement } from "react";

import { taxInWords } from "@/domain/describe";
import { taxFormSchema, taxFromForm, taxToForm } from "@/domain/payments/taxForm";
import type { Shoot, Tax } from "@/domain/records";
import { useEditor } from "@/hooks/useEditor";
import { useFormats } from "@/hooks/useFormats";
import { useInitialValue } from "@/hooks/useInitialValue";
import { useSetting } from "@/hooks/usePlanner";
import { askAndChangeTax } from "@/store/billActions";
import { sameJson } from "@/utils/json";

import { FormSheet } from "../form/FormSheet";
import { PillButton } from "../PillButton";
import { TaxFields } from "./TaxFields";

export function TaxSheet({ shoot, onClose }: { shoot: Shoot; onClose(): void }): ReactElement {
  const opened = useInitialValue(() => shoot);
  const formats = useFormats();
  const usual = useSetting("tax");
  const save = (tax: Tax | undefined): Promise<void> => askAndChangeTax(opened, tax);
  const editor = useEditor({
    schema: taxFormSchema,
    initial: taxToForm(opened.tax, formats),
    store: (form) => save(taxFromForm(form)),
    onStored: onClose,
  });
  const other = usual && !sameJson(usual, opened.tax) ? usual : undefined;
  return (
    <FormSheet
      title="Tax on this shoot"
      subtitle={other && `The studio's is ${taxInWords(other, formats)}`}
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
