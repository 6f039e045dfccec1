import { type ReactElement, useState } from "react";

import { clientNameOf } from "@/domain/clients/clientList";
import { miniSlotsOf, shootsOfMiniDay } from "@/domain/miniDays/miniDays";
import type { MiniDay, Slot } from "@/domain/records";
import { appointmentsOf, nextAppointment } from "@/domain/shoots/schedule";
import { isActive } from "@/domain/shoots/status";
import { useNow } from "@/hooks/useClock";
import { useSurroundings } from "@/hooks/useSurroundings";

import { Warnings } from "../Callout";
import { RowSection } from "../Section";
import { BookSlotSheet } from "./BookSlotSheet";
import { BookedSlotRow, OpenSlotRow } from "./MiniSlotRows";

export function MiniSlots({ day }: { day: MiniDay }): ReactElement {
  const { studio, formats, today } = useSurroundings();
  const now = useNow();
  const [booking, setBooking] = useState<Slot>();
  const miniSlots = miniSlotsOf(studio, day);
  const appointments = appointmentsOf(shootsOfMiniDay(studio, day));
  const next = day.date <= today ? nextAppointment(appointments, now)?.shoot : undefined;
  const elsewhere = appointments.filter(
    ({ shoot }) => !miniSlots.some(({ shoots }) => shoots.includes(shoot)),
  );

  return (
    <>
      <Warnings
        sentences={elsewhere
          .filter(({ shoot }) => isActive(shoot))
          .map(
            ({ shoot, slot }) =>
              `${clientNameOf(studio, shoot)} is booked at ${formats.time(slot.start)}, outside the slots.`,
          )}
      />
      <RowSection title="Slots">
        {miniSlots.flatMap(({ slot, shoots }) =>
          shoots.length === 0 ? (
            <OpenSlotRow key={slot.id} slot={slot} onBook={() => setBooking(slot)} />
          ) : (
            shoots.map((shoot) => (
              <BookedSlotRow
                key={slot.id + shoot.id}
                slot={slot}
                shoot={shoot}
                isNext={shoot === next}
                clashes={shoots.length > 1}
              />
            ))
          ),
        )}
      </RowSection>
      <RowSection title="Cancelled or at other times">
        {elsewhere.map(({ shoot, slot }) => (
          <BookedSlotRow
            key={slot.id + shoot.id}
            slot={slot}
            shoot={shoot}
            isNext={shoot === next}
            clashes={false}
          />
        ))}
      </RowSection>
      {booking && <BookSlotSheet day={day} slot={booking} onClose={() => setBooking(undefined)} />}
    </>
  );
}
