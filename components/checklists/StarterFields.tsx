import type { ReactElement } from "react";
import { useController, type UseFormReturn, useWatch } from "react-hook-form";

import type { ChecklistForm } from "@/domain/checklists/checklistForm";
import { type Starter, suggestedLines } from "@/domain/checklists/starters";
import { AS_EDIT } from "@/hooks/useEditor";

import { RowCard } from "../FlatCard";
import { IconRow } from "../IconRow";
import { TickRow } from "../TickRow";

interface StarterFieldsProps {
  form: UseFormReturn<ChecklistForm>;
  starter: Starter;
}

/** Offers items while a starter has none, and then to give it to its type's bookings. */
export function StarterFields({
  form: { control, setValue },
  starter,
}: StarterFieldsProps): ReactElement {
  const usual = useController({ control, name: "isUsual" }).field;
  const isEmpty = useWatch({
    control,
    name: "items",
    compute: (items) => items.every(({ text }) => !text.trim()),
  });
  return (
    <RowCard>
      {isEmpty ? (
        <IconRow
          icon="sparkles"
          title="Use suggested items"
          detail="What to pack, and what to do when"
          onPress={() => setValue("items", suggestedLines(starter), AS_EDIT)}
        />
      ) : (
        <TickRow
          title="Add to new bookings"
          detail={`Every ${starter.type.name} shoot gets a copy`}
          ticked={usual.value === true}
          onChange={usual.onChange}
        />
      )}
    </RowCard>
  );
}
