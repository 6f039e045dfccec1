import { type ReactElement, useState } from "react";

import type { Reminder } from "@/domain/records";
import { dueReminders } from "@/domain/workspace/reminders";
import { useSurroundings } from "@/hooks/useSurroundings";
import { counted, withCommas } from "@/utils/text";

import { CardList } from "../CardList";
import { RowCard } from "../FlatCard";
import { LinkButton } from "../LinkButton";
import { RowSection } from "../Section";
import { Sheet } from "../Sheet";
import { ReminderRow } from "../workspace/ReminderRow";

const MOST_IN_SHORT_SHEET = 8;

const rowOf = (reminder: Reminder): ReactElement => (
  <ReminderRow key={reminder.id} reminder={reminder} />
);

/** One line, however many are due, so that the schedule keeps its place. */
export function ReminderStrip(): ReactElement | null {
  const { studio, today } = useSurroundings();
  const [open, setOpen] = useState(false);
  const due = dueReminders(studio, today);
  const [first] = due;
  if (!first && open) setOpen(false);
  if (!first) return null;
  const tall = due.length > MOST_IN_SHORT_SHEET;

  return (
    <>
      <RowSection title="Reminders">
        <ReminderRow
          oneLine
          reminder={first}
          control={
            due.length > 1 && (
              <LinkButton
                tight
                label={`+${withCommas(due.length - 1)}`}
                spokenAs={counted(due.length - 1, "more reminder")}
                onPress={() => setOpen(true)}
              />
            )
          }
        />
      </RowSection>
      {open && (
        <Sheet title="Reminders" tall={tall} onClose={() => setOpen(false)}>
          {tall ? <CardList items={due} renderRow={rowOf} /> : <RowCard>{due.map(rowOf)}</RowCard>}
        </Sheet>
      )}
    </>
  );
}
