import type { ReactElement } from "react";

import { isBusy, planOf } from "@/domain/shoots/schedule";
import type { Day } from "@/domain/time";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useFormats } from "@/hooks/useFormats";
import { useStudio } from "@/hooks/usePlanner";
import type { ShootSelection } from "@/hooks/useShootSelection";
import { counted, dotted } from "@/utils/text";

import { NothingHere } from "../NothingHere";
import { AddButton } from "../RoundButton";
import { Section } from "../Section";
import { Sheet } from "../Sheet";
import { Agenda } from "../shoots/Agenda";
import { DayActions } from "./DayActions";
import { DayNotices } from "./DayNotices";

interface DayViewProps {
  day: Day;
  inPage: boolean;
  selection: ShootSelection;
  onClose(): void;
}

/** A day's slots: in a sheet, or under the month on a tablet. */
export function DayView({ day, inPage, selection, onClose }: DayViewProps): ReactElement {
  const navigation = useAppNavigation();
  const title = useFormats().weekdayAndDay(day);
  const plan = planOf(useStudio(), day);
  const { activeSlots } = plan;
  const load =
    activeSlots > 0
      ? dotted(counted(activeSlots, "slot"), isBusy(activeSlots) && "Busy")
      : "No slots";

  const content = (
    <>
      <DayNotices day={day} />
      {plan.appointments.length > 0 ? (
        <Agenda
          plan={plan}
          isHighlighted={({ shoot }) => shoot.id === selection.selectedId}
          onOpen={selection.open}
        />
      ) : (
        <NothingHere
          compact
          icon="calendar"
          title="Nothing booked"
          sentence="Tap + to book a shoot on this day."
        />
      )}
      <DayActions day={day} />
    </>
  );

  if (inPage) return <Section title={dotted(title, load)}>{content}</Section>;
  return (
    <Sheet
      title={title}
      subtitle={load}
      accessory={
        <AddButton
          label="Add shoot"
          onPress={() => navigation.navigate("NewShoot", { date: day })}
        />
      }
      onClose={onClose}
    >
      {content}
    </Sheet>
  );
}
