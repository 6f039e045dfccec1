import { type ReactElement, useState } from "react";

import { familiesToCome, lineUpOf } from "@/domain/miniDays/lineUp";
import type { MiniDay, Slot } from "@/domain/records";
import { clashWarningsOf } from "@/domain/shoots/clashes";
import { type Appointment, appointmentsOf, nextAppointment } from "@/domain/shoots/schedule";
import { useNow } from "@/hooks/useClock";
import { useBusyTimes } from "@/hooks/usePhoneCalendar";
import { useSurroundings } from "@/hooks/useSurroundings";
import { groupBy } from "@/utils/collections";

import { Warnings } from "../Callout";
import { RowSection } from "../Section";
import { BookSlotSheet } from "./BookSlotSheet";
import { FamilyRow, UnbookedRow } from "./MiniSlotRows";

export function MiniSlots({ day }: { day: MiniDay }): ReactElement {
  const { studio, formats, today } = useSurroundings();
  const now = useNow();
  const busyTimes = useBusyTimes(day.date);
  const [booking, setBooking] = useState<Slot>();
  const { rows, leftBehind, doneOnOtherDates, cancelled } = lineUpOf(studio, day);
  const waiting = familiesToCome(studio, day);
  const next = day.date <= today ? nextAppointment(appointmentsOf(waiting), now) : undefined;
  const familyRow = ({ shoot, slot }: Appointment): ReactElement => (
    <FamilyRow
      key={shoot.id + slot.id}
      day={day}
      shoot={shoot}
      slot={slot}
      isNext={slot === next?.slot}
    />
  );

  return (
    <>
      {day.date >= today && (
        <Warnings sentences={clashWarningsOf(studio, [day, ...waiting], formats, busyTimes)} />
      )}
      <RowSection title="Not moved with the day">
        {appointmentsOf(leftBehind).map(familyRow)}
      </RowSection>
      <RowSection title="Slots">
        {rows.map((row) =>
          "shoot" in row ? (
            familyRow(row)
          ) : (
            <UnbookedRow key={row.slot.id} {...row} onBook={() => setBooking(row.slot)} />
          ),
        )}
      </RowSection>
      {Array.from(
        groupBy(doneOnOtherDates, ({ date }) => date),
        ([date, shoots]) => (
          <RowSection key={date} title={`Done on ${formats.shortDay(date)}`}>
            {appointmentsOf(shoots).map(familyRow)}
          </RowSection>
        ),
      )}
      <RowSection title="Cancelled">{appointmentsOf(cancelled).map(familyRow)}</RowSection>
      {booking && <BookSlotSheet day={day} slot={booking} onClose={() => setBooking(undefined)} />}
    </>
  );
}
