import type { ReactElement } from "react";
import { useController, useWatch } from "react-hook-form";

import type { Attachment } from "@/domain/checklists/attachments";
import { checklistsOfNewBooking } from "@/domain/checklists/usualChecklists";
import { useToday } from "@/hooks/useClock";
import { useStudio } from "@/hooks/usePlanner";
import { counted } from "@/utils/text";

import { AttachButton } from "../checklists/AttachButton";
import { RowCard } from "../FlatCard";
import { Labelled } from "../form/Labelled";
import { IconRow } from "../IconRow";
import { RoundButton } from "../RoundButton";
import type { ShootFormPart } from "./formParts";

export function ChecklistField({
  form: { control },
  isNew,
}: ShootFormPart & { isNew: boolean }): ReactElement {
  const studio = useStudio();
  const today = useToday();
  const { value: checklists, onChange } = useController({ control, name: "checklists" }).field;
  const declined = useController({ control, name: "declinedTemplateIds" }).field;
  const booking = useWatch({
    control,
    compute: ({ typeId, newTypeName, date, status }) => ({ typeId, newTypeName, date, status }),
  });
  const choices = { ...booking, checklists, declinedTemplateIds: declined.value };
  const lists = isNew ? checklistsOfNewBooking(studio, choices, today) : checklists;

  function takeOff({ id, templateId }: Attachment): void {
    onChange(checklists.filter((list) => list.id !== id));
    if (isNew && templateId) declined.onChange([...declined.value, templateId]);
  }

  return (
    <Labelled label="Checklists">
      <RowCard>
        {lists.map((list) => (
          <IconRow
            key={list.id}
            icon="checkbox"
            title={list.title}
            detail={counted(list.items.length, "item")}
            control={
              <RoundButton
                label={`Remove ${list.title}`}
                icon="close"
                color="quiet"
                onPress={() => takeOff(list)}
              />
            }
          />
        ))}
      </RowCard>
      <AttachButton attached={lists} onAttach={(copies) => onChange([...checklists, ...copies])} />
    </Labelled>
  );
}
