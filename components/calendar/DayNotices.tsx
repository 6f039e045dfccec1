import { type ReactElement, useState } from "react";

import { daysOffOn } from "@/domain/daysOff";
import { miniDaysOn } from "@/domain/miniDays/miniDays";
import type { DayOff } from "@/domain/records";
import { clashesOn } from "@/domain/shoots/clashes";
import { shootsOn } from "@/domain/shoots/shootList";
import { isActive } from "@/domain/shoots/status";
import type { Day } from "@/domain/time";
import { useFormats } from "@/hooks/useFormats";
import { useStudio } from "@/hooks/usePlanner";

import { Warnings } from "../Callout";
import { RowCard } from "../Card";
import { IconRow } from "../IconRow";
import { MiniDayRow } from "../miniDays/MiniDayRow";
import { LightLine } from "../places/LightLine";
import { DayOffSheet } from "./DayOffSheet";

/** What holds for a day as a whole: its light, its clashes, time off and mini-sessions. */
export function DayNotices({ day }: { day: Day }): ReactElement {
  const studio = useStudio();
  const formats = useFormats();
  const [editing, setEditing] = useState<DayOff>();
  const miniDays = miniDaysOn(studio, day);
  return (
    <>
      <LightLine day={day} bookings={[...shootsOn(studio, day).filter(isActive), ...miniDays]} />
      <Warnings sentences={clashesOn(studio, day, formats)} />
      <RowCard>
        {daysOffOn(studio, day).map((dayOff) => (
          <IconRow
            key={dayOff.id}
            icon="cafe"
            title={dayOff.reason ? `Time off: ${dayOff.reason}` : "Time off"}
            detail={formats.dayRange(dayOff)}
            onPress={() => setEditing(dayOff)}
          />
        ))}
        {miniDays.map((miniDay) => (
          <MiniDayRow key={miniDay.id} day={miniDay} />
        ))}
      </RowCard>
      {editing && <DayOffSheet day={day} opened={editing} onClose={() => setEditing(undefined)} />}
    </>
  );
}
