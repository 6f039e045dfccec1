import type { ReactElement } from "react";

import { isBusy, planOf } from "@/domain/shoots/schedule";
import type { Day } from "@/domain/time";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useFormats } from "@/hooks/useFormats";
import { useStudio } from "@/hooks/usePlanner";
import { counted, dotted } from "@/utils/text";

import { NothingHere } from "../NothingHere";
import { AddButton } from "../RoundButton";
import { Sheet } from "../Sheet";
import { Agenda } from "../shoots/Agenda";

export function DaySheet({ day, onClose }: { day: Day; onClose(): void }): ReactElement {
  const navigation = useAppNavigation();
  const formats = useFormats();
  const plan = planOf(useStudio(), day);
  const { activeSlots } = plan;
  return (
    <Sheet
      title={formats.weekdayAndDay(day)}
      subtitle={
        activeSlots > 0
          ? dotted(counted(activeSlots, "slot"), isBusy(activeSlots) && "Busy")
          : "Free"
      }
      accessory={
        <AddButton
          label="Add shoot"
          onPress={() => navigation.navigate("NewShoot", { date: day })}
        />
      }
      onClose={onClose}
    >
      {plan.appointments.length > 0 ? (
        <Agenda plan={plan} onOpen={(id) => navigation.navigate("Shoot", { id })} />
      ) : (
        <NothingHere
          compact
          icon="calendar"
          title="Nothing booked"
          sentence="Tap + to book a shoot on this day."
        />
      )}
    </Sheet>
  );
}
