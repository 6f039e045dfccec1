import type { ReactElement } from "react";

import type { DayPlan } from "@/domain/shoots/schedule";

import { Stack } from "../Stack";
import { SlotCard } from "./SlotCard";

interface AgendaProps {
  plan: DayPlan;
  onOpen(shootId: string): void;
}

/** A day's slots in time order. */
export function Agenda({ plan, onOpen }: AgendaProps): ReactElement {
  return (
    <Stack gap="sm">
      {plan.appointments.map((appointment) => (
        <SlotCard
          key={appointment.shoot.id + appointment.slot.id}
          {...appointment}
          highlighted={false}
          onOpen={onOpen}
        />
      ))}
    </Stack>
  );
}
