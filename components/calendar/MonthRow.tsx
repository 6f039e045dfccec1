import type { ReactElement } from "react";

import { bookedInWords } from "@/domain/miniDays/miniDays";
import type { MiniDay, Shoot } from "@/domain/records";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useStudio } from "@/hooks/usePlanner";
import { dotted } from "@/utils/text";

import { DatedRow } from "../shoots/DatedRow";
import { ShootRow } from "../shoots/ShootRow";

export function MonthRow({ booking }: { booking: Shoot | MiniDay }): ReactElement {
  const navigation = useAppNavigation();
  const studio = useStudio();
  const { id } = booking;
  if (booking.kind === "shoot")
    return <ShootRow brief shoot={booking} onOpen={() => navigation.navigate("Shoot", { id })} />;
  return (
    <DatedRow
      day={booking.date}
      title={booking.title}
      about={dotted("Mini-sessions", `${bookedInWords(studio, booking)} booked`)}
      onPress={() => navigation.navigate("MiniDay", { id })}
    />
  );
}
