import { type ReactElement, useState } from "react";

import { type Attachment, copyOf } from "@/domain/checklists/attachments";
import { liveItems } from "@/domain/checklists/items";
import { listTemplates } from "@/domain/checklists/templates";
import { useStudio } from "@/hooks/usePlanner";
import { newId } from "@/services/ids";
import { counted, dotted } from "@/utils/text";

import { RowCard } from "../FlatCard";
import { NothingHere } from "../NothingHere";
import { PillButton } from "../PillButton";
import { Sheet } from "../Sheet";
import { TickRow } from "../TickRow";

interface TemplateSheetProps {
  attached: { templateId?: string }[];
  onAttach(copies: Attachment[]): void;
  onClose(): void;
}

export function TemplateSheet({ attached, onAttach, onClose }: TemplateSheetProps): ReactElement {
  const templates = listTemplates(useStudio());
  const [ticked, setTicked] = useState<Record<string, boolean>>({});
  const chosen = templates.filter(({ id }) => ticked[id]);

  function attach(): void {
    onClose();
    onAttach(chosen.map((template) => copyOf(template, newId())));
  }

  return (
    <Sheet title="Attach checklists" subtitle="The shoot gets its own copy." onClose={onClose}>
      {templates.length === 0 ? (
        <NothingHere
          compact
          icon="checkbox"
          title="No checklists yet"
          sentence="Make one under More, in Checklists."
        />
      ) : (
        <>
          <RowCard>
            {templates.map((template) => (
              <TickRow
                key={template.id}
                title={template.title}
                detail={dotted(
                  counted(liveItems(template).length, "item"),
                  attached.some(({ templateId }) => templateId === template.id) &&
                    "already attached",
                )}
                ticked={chosen.includes(template)}
                onChange={(wanted) => setTicked({ ...ticked, [template.id]: wanted })}
              />
            ))}
          </RowCard>
          <PillButton main label="Attach" disabled={chosen.length === 0} onPress={attach} />
        </>
      )}
    </Sheet>
  );
}
