import type { ReactElement } from "react";
import { useController } from "react-hook-form";

import { counted } from "@/utils/text";

import { AttachButton } from "../checklists/AttachButton";
import { RowCard } from "../FlatCard";
import { Labelled } from "../form/Labelled";
import { IconRow } from "../IconRow";
import { RoundButton } from "../RoundButton";
import type { ShootFormPart } from "./formParts";

export function ChecklistField({ form: { control } }: ShootFormPart): ReactElement {
  const { value: lists, onChange } = useController({ control, name: "checklists" }).field;
  return (
    <Labelled label="Checklists">
      <RowCard>
        {lists.map(({ id, title, items }) => (
          <IconRow
            key={id}
            icon="checkbox"
            title={title}
            detail={counted(items.length, "item")}
            control={
              <RoundButton
                label={`Remove ${title}`}
                icon="close"
                color="quiet"
                onPress={() => onChange(lists.filter((list) => list.id !== id))}
              />
            }
          />
        ))}
      </RowCard>
      <AttachButton attached={lists} onAttach={(copies) => onChange([...lists, ...copies])} />
    </Labelled>
  );
}
