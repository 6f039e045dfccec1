import { type ReactElement, useState } from "react";

import type { Now } from "@/domain/time";
import { dueTodos } from "@/domain/workspace/todos";
import { useStudio } from "@/hooks/usePlanner";
import { counted, withCommas } from "@/utils/text";

import { LinkButton } from "../LinkButton";
import { RowSection } from "../Section";
import { RowsSheet } from "../workspace/RowsSheet";
import { useTodoRows } from "../workspace/useTodoRows";

/** One row, however many reminders and steps are due, so that the schedule keeps its place. */
export function ReminderStrip({ now }: { now: Now }): ReactElement {
  const [open, setOpen] = useState(false);
  const due = dueTodos(useStudio(), now);
  const { rowOf, sheets } = useTodoRows(due, now);
  const [first] = due;
  if (!first && open) setOpen(false);
  const control = due.length > 1 && (
    <LinkButton
      tight
      label={`+${withCommas(due.length - 1)}`}
      spokenAs={counted(due.length - 1, "more reminder")}
      onPress={() => setOpen(true)}
    />
  );

  return (
    <>
      {first && (
        <RowSection title="Reminders">{rowOf(first, { oneLine: true, control })}</RowSection>
      )}
      {open && (
        <RowsSheet
          title="Reminders"
          items={due}
          keyOf={({ id }) => id}
          renderRow={rowOf}
          onClose={() => setOpen(false)}
        />
      )}
      {sheets}
    </>
  );
}
