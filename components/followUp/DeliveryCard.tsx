import type { ReactElement } from "react";

import { webLink } from "@/domain/clients/contactLinks";
import {
  deadlineInWords,
  deadlineOf,
  deliveryFormSchema,
  markDelivered,
  markUndelivered,
} from "@/domain/followUp/delivery";
import type { Shoot } from "@/domain/records";
import { useEditor } from "@/hooks/useEditor";
import { useInitialValue } from "@/hooks/useInitialValue";
import { useSurroundings } from "@/hooks/useSurroundings";
import { opener } from "@/store/handOver";
import { commit } from "@/store/perform";
import { excerpt } from "@/utils/text";

import { RowCard } from "../FlatCard";
import { DayField } from "../form/DayField";
import { FormSheet } from "../form/FormSheet";
import { TextField } from "../form/TextField";
import { IconRow } from "../IconRow";
import { PillButton } from "../PillButton";
import { SheetRow } from "../SheetRow";

function DeliverySheet({ shoot, onClose }: { shoot: Shoot; onClose(): void }): ReactElement {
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

export function DeliveryCard({ shoot }: { shoot: Shoot }): ReactElement | null {
  const { studio, formats, today } = useSurroundings();
  if (shoot.status !== "completed") return null;
  const { deliveredOn, galleryUrl } = shoot;
  const deadline = deadlineOf(studio, shoot);
  return (
    <RowCard>
      <SheetRow
        icon={deliveredOn ? "checkmark-done" : "images"}
        title={deliveredOn ? "Delivered" : "Mark delivered"}
        detail={
          deliveredOn
            ? formats.shortDay(deliveredOn)
            : deadline && deadlineInWords(deadline, today, formats)
        }
        renderSheet={(close) => <DeliverySheet shoot={shoot} onClose={close} />}
      />
      {galleryUrl ? (
        <IconRow
          icon="link"
          title="Gallery"
          detail={excerpt(galleryUrl)}
          onPress={opener(webLink(galleryUrl))}
        />
      ) : null}
    </RowCard>
  );
}
