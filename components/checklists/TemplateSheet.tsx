import { type ReactElement, useState } from "react";

import { type Attachment, copyOf } from "@/domain/checklists/attachments";
import { listTemplates } from "@/domain/checklists/templates";
import { useStudio } from "@/hooks/usePlanner";
import { newId } from "@/services/ids";

import { PillButton } from "../PillButton";
import { Sheet } from "../Sheet";
import { TemplateChoices } from "./TemplateChoices";

interface TemplateSheetProps {
  attached: { templateId?: string }[];
  onAttach(copies: Attachment[]): void;
  onClose(): void;
}

export function TemplateSheet({ attached, onAttach, onClose }: TemplateSheetProps): ReactElement {
  const [chosenIds, setChosenIds] = useState<string[]>([]);
  const chosen = listTemplates(useStudio()).filter(({ id }) => chosenIds.includes(id));

  function attach(): void {
    onClose();
    onAttach(chosen.map((template) => copyOf(template, newId())));
  }

  return (
    <Sheet title="Attach checklists" subtitle="The shoot gets its own copy." onClose={onClose}>
      <TemplateChoices chosenIds={chosenIds} attached={attached} onChange={setChosenIds}>
        <PillButton main label="Attach" disabled={chosen.length === 0} onPress={attach} />
      </TemplateChoices>
    </Sheet>
  );
}
