import ICAL from "ical.js";

import { inSlices } from "@/utils/slices";

import { clientNameOf } from "../clients/clientList";
import { hoursOf } from "../daysOff";
import { clockOf, periodOf } from "../places/clocks";
import type { Booking, DayOff, Envelope, MiniDay, Shoot, ShootStatus, Slot } from "../records";
import { shootsIn } from "../shoots/shootList";
import { shootTitle, typeOf } from "../shoots/shootTypes";
import type { Span } from "../shoots/slots";
import { wholeSpan } from "../shoots/slots";
import type { Studio } from "../studio";
import { daysAfter } from "../time";
import { eventUid, NO_SHOOT } from "./eventIds";

const STATUSES: Record<ShootStatus, string> = {
  planned: "TENTATIVE",
  confirmed: "CONFIRMED",
  completed: "CONFIRMED",
  cancelled: "CANCELLED",
};

/** A calendar takes a changed event only if its sequence number has grown. */
const SEQUENCE_EPOCH = Date.parse("2020-01-01T00:00:00Z");

type Property = [name: string, parameters: object, type: string, value: string | number];

const text = (name: string, value: string | undefined): Property[] =>
  value ? [[name, {}, "text", value.replace(/\r\n?/g, "\n")]] : [];

const inUtc = (instant: number): string => `${new Date(instant).toISOString().slice(0, 19)}Z`;

function eventFor(record: Envelope, part: string, properties: Property[]): string {
  const changed = Date.parse(record.updatedAt) || 0;
  const identity: Property[] = [
    ...text("uid", eventUid(record.id, part)),
    ["dtstamp", {}, "date-time", inUtc(changed)],
    ["sequence", {}, "integer", Math.max(Math.floor((changed - SEQUENCE_EPOCH) / 1000), 0)],
  ];
  return ICAL.stringify(["vevent", [...identity, ...properties], []]);
}

/** With no coordinates the zone is unknown, so the times stay the same on any clock. */
function timesOf(
  { date, coordinates }: Pick<Booking, "date" | "coordinates">,
  span: Span,
): Property[] {
  const clock = coordinates && clockOf(coordinates, date);
  const period = clock?.zone && periodOf(span, clock);
  const [start, end] = period
    ? [inUtc(period.from), inUtc(period.to)]
    : [
        `${date}T${span.start}:00`,
        `${span.endsNextDay ? daysAfter(date, 1) : date}T${span.end}:00`,
      ];
  return [
    ["dtstart", {}, "date-time", start],
    ["dtend", {}, "date-time", end],
  ];
}

function slotEvent(shoot: Shoot, slot: Slot, title: string, description?: string): string {
  return eventFor(shoot, slot.id, [
    ...timesOf(shoot, slot),
    ...text("summary", title),
    ...text("location", shoot.location),
    ...text("description", description),
    ...text("status", STATUSES[shoot.status]),
  ]);
}

/** Without the shoot's notes: they are private, and calendars get shared. */
function ownEvents(studio: Studio, shoot: Shoot): string[] {
  const title = `${typeOf(studio, shoot).name}: ${clientNameOf(studio, shoot)}`;
  return shoot.slots.map((slot) => slotEvent(shoot, slot, title, slot.label));
}

function miniDayEvent(day: MiniDay): string {
  const times = timesOf(day, wholeSpan(day.slots));
  return eventFor(day, NO_SHOOT, [
    ...times,
    ...text("summary", day.title),
    ...text("location", day.location),
  ]);
}

function dayOffEvent(dayOff: DayOff): string {
  const hours = hoursOf(dayOff);
  const wholeDays: Property[] = [
    ["dtstart", {}, "date", dayOff.from],
    ["dtend", {}, "date", daysAfter(dayOff.to, 1)],
  ];
  return eventFor(dayOff, NO_SHOOT, [
    ...(hours ? timesOf({ date: dayOff.from }, hours) : wholeDays),
    ...text("summary", dayOff.reason ? `Time off: ${dayOff.reason}` : "Time off"),
  ]);
}

const OPENING = "BEGIN:VCALENDAR\r\nVERSION:2.0\r\nPRODID:-//Shutterday//EN\r\n";
const CLOSING = "END:VCALENDAR\r\n";

const writeCalendar = (events: string[]): string => OPENING + events.join("") + CLOSING;

export const ownCalendar = (studio: Studio, shoot: Shoot): string =>
  writeCalendar(ownEvents(studio, shoot));

/** The file's text, in pieces. Each run is joined at once, which frees its many small strings. */
export async function wholeCalendar(studio: Studio): Promise<string[]> {
  return [
    OPENING,
    ...(await inSlices(shootsIn(studio), (run) =>
      run.flatMap((shoot) => ownEvents(studio, shoot)).join(""),
    )),
    ...(await inSlices(studio.miniDay.rows(), (run) => run.map(miniDayEvent).join(""))),
    ...(await inSlices(studio.dayOff.rows(), (run) => run.map(dayOffEvent).join(""))),
    CLOSING,
  ];
}

/** Without slot labels either, which can name other people. */
export function clientCalendar(studio: Studio, shoot: Shoot): string {
  return writeCalendar(
    shoot.slots.map((slot) => slotEvent(shoot, slot, shootTitle(studio, shoot))),
  );
}
