import { type ReactElement, useState } from "react";

import { type Day, daysAfter } from "@/domain/time";
import { useToday } from "@/hooks/useClock";
import { useFormats } from "@/hooks/useFormats";
import { spoken } from "@/utils/text";

import { RowCard } from "../FlatCard";
import { IconRow } from "../IconRow";
import { LinkButton } from "../LinkButton";
import { RoundButton } from "../RoundButton";
import { Sheet } from "../Sheet";

const CHOICES = [
  { icon: "sunny", title: "Until tomorrow", days: 1 },
  { icon: "today", title: "For a week", days: 7 },
  { icon: "calendar", title: "For a month", days: 30 },
] as const;

interface PutOffButtonProps {
  subject: string;
  /** A word in place of the icon. */
  label?: string;
  onChoose(until: Day, confirmation: string): void;
}

export function PutOffButton({ subject, label, onChoose }: PutOffButtonProps): ReactElement {
  const formats = useFormats();
  const today = useToday();
  const [open, setOpen] = useState(false);

  function choose(until: Day): void {
    setOpen(false);
    onChoose(until, `Put off until ${formats.weekdayAndDay(until)}`);
  }

  return (
    <>
      {label ? (
        <LinkButton label={label} spokenAs={spoken(label, subject)} onPress={() => setOpen(true)} />
      ) : (
        <RoundButton
          label={spoken("Put off", subject)}
          icon="time"
          color="quiet"
          onPress={() => setOpen(true)}
        />
      )}
      {open && (
        <Sheet title="Put off" subtitle={subject} onClose={() => setOpen(false)}>
          <RowCard>
            {CHOICES.map(({ days, ...row }) => (
              <IconRow
                key={days}
                {...row}
                detail={formats.weekdayAndDay(daysAfter(today, days))}
                onPress={() => choose(daysAfter(today, days))}
              />
            ))}
          </RowCard>
        </Sheet>
      )}
    </>
  );
}
