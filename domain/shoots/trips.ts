import { groupBy, sortedBy } from "@/utils/collections";

import { clientNameOf } from "../clients/clientList";
import { belongsTo, type Member, miniDaysOn } from "../miniDays/miniDays";
import type { Coordinates } from "../records";
import type { Studio } from "../studio";
import type { Day } from "../time";
import { shootsOn } from "./shootList";
import { typeOf } from "./shootTypes";
import { overlap, type Span } from "./slots";
import { isActive } from "./status";

/** A shoot or a mini-session day, stored or being typed. A day's `miniDayId` is its own id. */
export interface TimedBooking {
  id: string;
  date: Day;
  slots: readonly Span[];
  travelMinutes: number;
  coordinates?: Coordinates;
  miniDayId?: string;
  clientId?: string;
}

export interface TripSlot {
  /** Of the shoot, or of the mini-session day whose open slot this is. */
  id: string;
  name: string;
  what: string;
  span: Span;
  booked: boolean;
}

/** One journey, and what it is made for: a shoot, or a whole mini-session day. */
export interface Trip {
  travelMinutes: number;
  coordinates?: Coordinates;
  /** In time order. */
  tripSlots: TripSlot[];
}

type Named = TimedBooking & Pick<TripSlot, "name" | "what">;

function tripOf(members: Named[]): Trip {
  const all = members.flatMap(({ id, name, what, slots, miniDayId }) =>
    slots.map((span) => ({ id, name, what, span, booked: id !== miniDayId })),
  );
  const tripSlots = all.filter(
    ({ booked, span }) => booked || !all.some((other) => other.booked && overlap(other.span, span)),
  );
  const leader = members.find(({ id, miniDayId }) => id === miniDayId) ?? members[0];
  return {
    travelMinutes: leader?.travelMinutes ?? 0,
    coordinates: leader?.coordinates,
    tripSlots: sortedBy(tripSlots, ({ span }) => span.start),
  };
}

/** The families of a mini-session day share one journey, even once the day is deleted. */
export function tripIdOf(studio: Studio, booking: Member & { id: string }): string {
  const { id, miniDayId = id } = booking;
  const day = studio.miniDay.get(miniDayId) ?? studio.trash.get(miniDayId);
  return !miniDayId || (day?.kind === "miniDay" && !belongsTo(day, booking)) ? id : miniDayId;
}

/** A draft takes the place of the stored record with its id. */
export function tripsOn(studio: Studio, day: Day, draft?: TimedBooking): Trip[] {
  const stored: Named[] = [
    ...miniDaysOn(studio, day).map((miniDay) => ({
      ...miniDay,
      miniDayId: miniDay.id,
      name: miniDay.title,
      what: "open slot",
    })),
    ...shootsOn(studio, day)
      .filter(isActive)
      .map((shoot) => ({
        ...shoot,
        name: clientNameOf(studio, shoot),
        what: typeOf(studio, shoot).name,
      })),
  ];
  // The shoots of a day that is being edited will follow its slots, which stand in for them.
  const bookings = stored.filter(
    (booking) => !draft || (booking.id !== draft.id && tripIdOf(studio, booking) !== draft.id),
  );
  if (draft?.date === day)
    bookings.push({ ...studio.shoot.get(draft.id), ...draft, name: "this booking", what: "" });
  return Array.from(groupBy(bookings, (booking) => tripIdOf(studio, booking)).values(), tripOf);
}
