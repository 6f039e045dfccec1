import type { ReactElement, ReactNode } from "react";

import type { Appointment } from "@/domain/shoots/schedule";
import type { Now } from "@/domain/time";
import { briefingOf } from "@/domain/today/briefing";
import type { TodayPlan } from "@/domain/today/todayPlan";
import { useFormats } from "@/hooks/useFormats";
import { useStudio } from "@/hooks/usePlanner";
import type { ShootSelection } from "@/hooks/useShootSelection";

import { Section } from "../Section";
import { SlotCard } from "../shoots/SlotCard";
import { EarlierSlots } from "./EarlierSlots";
import { NextUp } from "./NextUp";

interface ScheduleProps {
  plan: TodayPlan;
  now: Now;
  selection: ShootSelection;
  /** Come straight after the current slot: as high as they can without pushing it out of sight. */
  notices: ReactNode;
}

const keyOf = ({ shoot, slot }: Appointment): string => shoot.id + slot.id;

export function Schedule({ plan, now, selection, notices }: ScheduleProps): ReactElement {
  const { earlier, foldsEarlier, current, rest } = plan;
  const { selectedId, open } = selection;
  const briefing = briefingOf(useStudio(), plan, now, useFormats());

  function cardOf(appointment: Appointment): ReactElement {
    const { shoot, slot } = appointment;
    return (
      <SlotCard
        key={keyOf(appointment)}
        shoot={shoot}
        // After midnight, its next day has come.
        slot={shoot.date < now.today ? { ...slot, endsNextDay: false } : slot}
        highlighted={selectedId ? shoot.id === selectedId : appointment === current}
        brief={earlier.includes(appointment)}
        onOpen={open}
      >
        {appointment === current && briefing && <NextUp shoot={shoot} briefing={briefing} />}
      </SlotCard>
    );
  }

  return (
    <Section title="Schedule">
      {foldsEarlier ? (
        // The key folds them again as the day moves on.
        <EarlierSlots key={earlier.length}>{earlier.map(cardOf)}</EarlierSlots>
      ) : (
        earlier.map(cardOf)
      )}
      {current && cardOf(current)}
      {notices}
      {rest.map(cardOf)}
    </Section>
  );
}
