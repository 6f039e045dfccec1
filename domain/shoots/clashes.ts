import { sortedBy } from "@/utils/collections";
import { capitalised, counted, excerpt } from "@/utils/text";

import { daysOffMetBy, whenOff } from "../daysOff";
import { openEnquiriesOn } from "../enquiries/enquiries";
import { whoHasAsked } from "../enquiries/enquiriesInWords";
import type { Formats } from "../formats";
import { type BusyTime, busyWarnings } from "../phoneCalendar/busyTimes";
import { type Clock, clockOf, type Period, periodOf } from "../places/clocks";
import { zoneInWords } from "../places/zones";
import type { Studio } from "../studio";
import { clockAtMinute, type Day, daysAfter, MINUTE_IN_MS } from "../time";
import { type TimedBooking, type Trip, type TripSlot, tripsOn } from "./trips";

const MOST_WARNINGS = 4;
/** The editor keeps its warnings over the form, so they have to be short. */
const LONGEST_NAME = 30;

interface Placed extends TripSlot, Period {
  date: Day;
  clock: Clock;
  trip: Trip;
}

interface Clash {
  earlier: Placed;
  later: Placed;
  /** Set where they do not overlap, but leave too little time to travel. */
  minutesShort?: number;
}

/** Takes in the days on both sides, since a slot or a journey can cross midnight. */
function clashesAround(studio: Studio, day: Day, draft?: TimedBooking): Clash[] {
  const placed = [day, daysAfter(day, -1), daysAfter(day, 1)].flatMap((date) =>
    tripsOn(studio, date, draft).flatMap((trip) => {
      const clock = clockOf(trip.coordinates, date);
      return trip.tripSlots.map((tripSlot): Placed => ({
        ...tripSlot,
        name: excerpt(tripSlot.name, LONGEST_NAME),
        ...periodOf(tripSlot.span, clock),
        date,
        clock,
        trip,
      }));
    }),
  );
  const inOrder = sortedBy(
    placed.filter(({ from, to }) => to > from),
    ({ from }) => from,
  );

  return inOrder.flatMap((later, position): Clash[] => {
    const before = inOrder.slice(0, position);
    const overlapping = before.filter(({ id, to }) => id !== later.id && to > later.from);
    if (overlapping.length > 0) return overlapping.map((earlier) => ({ earlier, later }));
    const earlier = sortedBy(before, ({ to }) => to).at(-1);
    if (!earlier || earlier.trip === later.trip) return [];
    const minutesShort = later.trip.travelMinutes - (later.from - earlier.to) / MINUTE_IN_MS;
    return minutesShort > 0 ? [{ earlier, later, minutesShort }] : [];
  });
}

function inWords(
  { earlier, later, minutesShort }: Clash,
  formats: Formats,
  ownId?: string,
): string {
  // Without a word on the clocks, the times would seem not to add up.
  const [first, second] = [earlier, later].map(({ clock }) =>
    clockAtMinute(clock.minuteAt(later.from)),
  );
  const zone = ({ clock }: Placed): string =>
    clock.zone && first !== second ? ` ${zoneInWords(clock.zone)}` : "";
  if (minutesShort) {
    const { minuteAt } = later.clock;
    const onTheFace = minuteAt(later.from) - minuteAt(earlier.to);
    const clocksChange = onTheFace * MINUTE_IN_MS !== later.from - earlier.to;
    const ends = `${earlier.name} ends at ${formats.time(earlier.span.end)}${zone(earlier)}`;
    const starts = `${later.name} starts at ${formats.time(later.span.start)}${zone(later)}`;
    const travel = `${later.trip.travelMinutes} min of travel${clocksChange ? " and a clock change" : ""}`;
    return `${counted(minutesShort, "minute")} short: ${ends}, and ${starts} after ${travel}.`;
  }
  const other = earlier.id === ownId ? later : earlier;
  return capitalised(
    `${ownId ? "" : `${later.name} `}clashes with ${other.name} (${other.what}), ${formats.timeSpan(other.span)}${zone(other)}.`,
  );
}

function theFirstFew(sentences: string[]): string[] {
  const distinct = [...new Set(sentences)];
  const further = distinct.splice(MOST_WARNINGS).length;
  return further > 0 ? [...distinct, `And ${further} more.`] : distinct;
}

function timeOffWarnings(studio: Studio, booking: TimedBooking, formats: Formats): string[] {
  return daysOffMetBy(studio, booking).map(
    (dayOff) =>
      `You have time off${dayOff.reason ? ` (${dayOff.reason})` : ""}, ${whenOff(dayOff, formats)}.`,
  );
}

/** Others who have asked for the day. A mini-session day's own waiting list is no news to it. */
function enquiryWarnings(studio: Studio, booking: TimedBooking): string[] {
  const others = openEnquiriesOn(studio, booking.date).filter(
    ({ clientId, miniDayId }) =>
      clientId !== booking.clientId && !(miniDayId && miniDayId === booking.miniDayId),
  );
  const who = whoHasAsked(studio, others);
  return who ? [`Open enquiry: ${who} about this day.`] : [];
}

/** What stands in the way of a booking that is being typed. Never a block. */
export function clashWarnings(
  studio: Studio,
  draft: TimedBooking,
  formats: Formats,
  busyTimes: BusyTime[] = [],
): string[] {
  const own = clashesAround(studio, draft.date, draft).filter(({ earlier, later }) =>
    [earlier.id, later.id].includes(draft.id),
  );
  return theFirstFew([
    ...timeOffWarnings(studio, draft, formats),
    ...own.map((clash) => inWords(clash, formats, draft.id)),
    ...busyWarnings(busyTimes, draft, formats),
    ...enquiryWarnings(studio, draft),
  ]);
}

/** The same for several bookings of one date that are in the studio already. */
export function clashWarningsOf(
  studio: Studio,
  bookings: TimedBooking[],
  formats: Formats,
  busyTimes: BusyTime[] = [],
): string[] {
  if (!bookings[0]) return [];
  const own = clashesAround(studio, bookings[0].date).filter(({ earlier, later }) =>
    bookings.some(({ id }) => id === earlier.id || id === later.id),
  );
  return theFirstFew([
    ...bookings.flatMap((booking) => timeOffWarnings(studio, booking, formats)),
    ...own.map((clash) => inWords(clash, formats)),
    ...bookings.flatMap((booking) => busyWarnings(busyTimes, booking, formats)),
  ]);
}

/** Given an instant, it leaves out those that are over by then. */
export function clashesOn(studio: Studio, day: Day, formats: Formats, after = -Infinity): string[] {
  const clashes = clashesAround(studio, day).filter(
    ({ earlier, later }) => [earlier.date, later.date].includes(day) && later.to > after,
  );
  return theFirstFew(clashes.map((clash) => inWords(clash, formats)));
}
