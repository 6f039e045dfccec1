import type { ReactElement } from "react";

import { deliveryFormSchema, markDelivered, markUndelivered } from "@/domain/followUp/delivery";
import type { Shoot } from "@/domain/records";
import { useEditor } from "@/hooks/useEditor";
import { useInitialValue } from "@/hooks/useInitialValue";
import { useSurroundings } from "@/hooks/useSurroundings";
import { commit } from "@/store/perform";

import { DayField } from "../form/DayField";
import { FormSheet } from "../form/FormSheet";
import { TextField } from "../form/TextField";
import { PillButton } from "../PillButton";

export function DeliverySheet({ shoot, onClose }: { shoot: Shoot; onClose(): void }): ReactElement {
  const { formats, today } = useSurroundings();
  const opened = useInitialValue(() => shoot);
  const editor = useEditor({
    schema: deliveryFormSchema(shoot, today, formats),
    initial: { deliveredOn: opened.deliveredOn ?? today, galleryUrl: opened.galleryUrl ?? "" },
    store: (form) => commit(markDelivered(opened, form), "Marked delivered"),
    onStored: onClose,
  });
  const { control } = editor.form;
  return (
    <FormSheet
      title="Delivered"
      editor={editor}
      footer={
        shoot.deliveredOn ? (
          <PillButton
            label="Not delivered yet"
            onPress={() => editor.finishWith(() => commit(markUndelivered(shoot)))}
          />
        ) : null
      }
      onClose={onClose}
    >
      <DayField control={control} name="deliveredOn" label="Date" />
      <TextField
        control={control}
        name="galleryUrl"
        label="Gallery link"
        placeholder="Optional"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
    </FormSheet>
  );
}
