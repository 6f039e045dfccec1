import type { ReactElement, ReactNode } from "react";

import { liveItems } from "@/domain/checklists/items";
import { listTemplates } from "@/domain/checklists/templates";
import { useStudio } from "@/hooks/usePlanner";
import { counted, dotted } from "@/utils/text";

import { RowCard } from "../FlatCard";
import { NothingHere } from "../NothingHere";
import { TickRow } from "../TickRow";

interface TemplateChoicesProps {
  chosenIds: string[];
  attached?: { templateId?: string }[];
  onChange(ids: string[]): void;
  /** A button under the choices. */
  children: ReactNode;
}

export function TemplateChoices({
  chosenIds,
  attached,
  onChange,
  children,
}: TemplateChoicesProps): ReactElement {
  const templates = listTemplates(useStudio());
  if (templates.length === 0) {
    return (
      <NothingHere
        compact
        icon="checkbox"
        title="No checklists yet"
        sentence="Make one under More, in Checklists."
      />
    );
  }
  return (
    <>
      <RowCard>
        {templates.map(({ id, title, items }) => (
          <TickRow
            key={id}
            title={title}
            detail={dotted(
              counted(liveItems({ items }).length, "item"),
              attached?.some(({ templateId }) => templateId === id) && "already attached",
            )}
            ticked={chosenIds.includes(id)}
            onChange={(wanted) =>
              onChange(wanted ? [...chosenIds, id] : chosenIds.filter((other) => other !== id))
            }
          />
        ))}
      </RowCard>
      {children}
    </>
  );
}
