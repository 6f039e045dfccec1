import type { ReactElement } from "react";
import { type Control, useController } from "react-hook-form";

import { listTemplates } from "@/domain/checklists/templates";
import type { TypeForm } from "@/domain/shoots/typeEdits";
import { useStudio } from "@/hooks/usePlanner";
import { listed } from "@/utils/text";

import { TemplateChoices } from "../checklists/TemplateChoices";
import { PickerButton } from "../form/PickerButton";
import { PillButton } from "../PillButton";
import { Sheet } from "../Sheet";

export function UsualChecklistsField({ control }: { control: Control<TypeForm> }): ReactElement {
  const { value, onChange } = useController({ control, name: "checklistIds" }).field;
  const chosen = listTemplates(useStudio()).filter(({ id }) => value.includes(id));
  return (
    <PickerButton
      label="Checklists for new bookings"
      shown={listed(chosen.map(({ title }) => title)) || undefined}
      placeholder="None"
      icon="checkbox"
      renderSheet={(close) => (
        <Sheet title="Checklists" subtitle="Each new booking gets its own copy." onClose={close}>
          <TemplateChoices chosenIds={value} onChange={onChange}>
            <PillButton main label="Done" onPress={close} />
          </TemplateChoices>
        </Sheet>
      )}
    />
  );
}
