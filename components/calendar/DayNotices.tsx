import { type ReactElement, type ReactNode, useState } from "react";

import { clientNameOf } from "@/domain/clients/clientList";
import { daysOffOn, hoursOf, timeOffTitle } from "@/domain/daysOff";
import type { Formats } from "@/domain/formats";
import { miniDaysOn } from "@/domain/miniDays/miniDays";
import type { DayOff } from "@/domain/records";
import { clashesOn } from "@/domain/shoots/clashes";
import { runningInto } from "@/domain/shoots/schedule";
import { shootsOn } from "@/domain/shoots/shootList";
import { isActive } from "@/domain/shoots/status";
import type { Day } from "@/domain/time";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useFormats } from "@/hooks/useFormats";
import { useStudio } from "@/hooks/usePlanner";

import { Warnings } from "../Callout";
import { RowCard } from "../FlatCard";
import { IconRow } from "../IconRow";
import { MiniDayRow } from "../miniDays/MiniDayRow";
import { LightLine } from "../places/LightLine";
import { DayOffSheet } from "./DayOffSheet";

function dayOffDetail(dayOff: DayOff, formats: Formats): string {
  const hours = hoursOf(dayOff);
  return hours ? formats.timeSpan(hours) : formats.dayRange(dayOff);
}

/** What holds for a day as a whole: its light, its clashes, time off and mini-sessions. */
export function DayNotices({ day }: { day: Day }): ReactElement {
  const navigation = useAppNavigation();
  const studio = useStudio();
  const formats = useFormats();
  const miniDays = miniDaysOn(studio, day);
  return (
    <>
      <LightLine day={day} bookings={[...shootsOn(studio, day).filter(isActive), ...miniDays]} />
      <Warnings sentences={clashesOn(studio, day, formats)} />
      <DayRows day={day}>
        {runningInto(studio, day).map(({ shoot, slot }) => (
          <IconRow
            key={shoot.id}
            icon="moon"
            title={clientNameOf(studio, shoot)}
            detail={`From the night before, until ${formats.time(slot.end)}`}
            onPress={() => navigation.navigate("Shoot", { id: shoot.id })}
          />
        ))}
      </DayRows>
    </>
  );
}

/** A card of the day's time off and mini-sessions, after any rows that it is given. */
export function DayRows({ day, children }: { day: Day; children?: ReactNode }): ReactElement {
  const studio = useStudio();
  const formats = useFormats();
  const [editing, setEditing] = useState<DayOff>();
  return (
    <>
      <RowCard>
        {children}
        {daysOffOn(studio, day).map((dayOff) => (
          <IconRow
            key={dayOff.id}
            icon="cafe"
            title={timeOffTitle(dayOff)}
            detail={dayOffDetail(dayOff, formats)}
            onPress={() => setEditing(dayOff)}
          />
        ))}
        {miniDaysOn(studio, day).map((miniDay) => (
          <MiniDayRow key={miniDay.id} day={miniDay} />
        ))}
      </RowCard>
      {editing && <DayOffSheet day={day} opened={editing} onClose={() => setEditing(undefined)} />}
    </>
  );
}
