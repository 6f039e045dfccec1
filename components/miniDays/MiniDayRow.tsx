import type { ReactElement } from "react";

import { bookedInWords } from "@/domain/miniDays/miniDays";
import type { MiniDay } from "@/domain/records";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useFormats } from "@/hooks/useFormats";
import { useStudio } from "@/hooks/usePlanner";
import { dotted } from "@/utils/text";

import { IconRow } from "../IconRow";

export function MiniDayRow({ day, withDate }: { day: MiniDay; withDate?: boolean }): ReactElement {
  const navigation = useAppNavigation();
  const formats = useFormats();
  return (
    <IconRow
      icon="people"
      title={day.title}
      detail={dotted(
        withDate ? formats.shortDay(day.date) : "Mini-sessions",
        `${bookedInWords(useStudio(), day)} booked`,
      )}
      onPress={() => navigation.navigate("MiniDay", { id: day.id })}
    />
  );
}
