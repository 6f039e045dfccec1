import ICAL from "ical.js";

import { sortedBy } from "@/utils/collections";
import { inSlices } from "@/utils/slices";

import { hoursOf, timeOffTitle } from "../daysOff";
import { ownTitle } from "../phoneCalendar/events";
import { clockOf, periodOf } from "../places/clocks";
import { deviceZone } from "../places/zones";
import type {
  Booking,
  DayOff,
  Envelope,
  MiniDay,
  SettingRecord,
  Shoot,
  ShootStatus,
  Slot,
} from "../records";
import { settingId } from "../settings";
import { shootsIn } from "../shoots/shootList";
import { shootTitle, typeOf } from "../shoots/shootTypes";
import type { Span } from "../shoots/slots";
import { startMinute, wholeSpan } from "../shoots/slots";
import type { Studio } from "../studio";
import { timeOf } from "../sync/history";
import { daysAfter } from "../time";
import { BOOKED_ZONE, eventUid, NO_SHOOT } from "./eventIds";

const STATUSES: Record<ShootStatus, string> = {
  planned: "TENTATIVE",
  confirmed: "CONFIRMED",
  completed: "CONFIRMED",
  cancelled: "CANCELLED",
};

/** A calendar takes a changed event only if its sequence number has grown. */
const SEQUENCE_EPOCH = Date.parse("2020-01-01T00:00:00Z");
/** Raise it when the same record comes to be written as a different event. */
const EVENT_EDITION = 1;

type Property = [name: string, parameters: object, type: string, value: string | number];

const text = (name: string, value: string | undefined): Property[] =>
  value ? [[name, {}, "text", value.replace(/\r\n?/g, "\n")]] : [];

const inUtc = (instant: number): string => `${new Date(instant).toISOString().slice(0, 19)}Z`;

const homeSetting = (studio: Studio): SettingRecord | undefined =>
  studio.settings.get(settingId("home"));

/** `named` are the other records that the event's text comes from. */
function eventFor(
  studio: Studio,
  record: Envelope,
  part: string,
  properties: Property[],
  named: Envelope[] = [],
): string {
  const changed = Math.max(...[record, homeSetting(studio) ?? record, ...named].map(timeOf));
  const seconds = Math.max(Math.floor((changed - SEQUENCE_EPOCH) / 1000), 0);
  const identity: Property[] = [
    ...text("uid", eventUid(record.id, part)),
    ["dtstamp", {}, "date-time", inUtc(changed)],
    ["sequence", {}, "integer", seconds + EVENT_EDITION],
  ];
  return ICAL.stringify(["vevent", [...identity, ...properties], []]);
}

/**
 * In UTC, since calendars disagree on what a time without a zone means. With no place it goes by the
 * clock at home, so that a file sent from a trip gives the same hour.
 */
function timesOf(
  studio: Studio,
  { date, coordinates }: Pick<Booking, "date" | "coordinates">,
  span: Span,
): Property[] {
  const clock = clockOf(coordinates ?? homeSetting(studio)?.home, date);
  const { from, to } = periodOf(span, clock);
  const times: Property[] = [
    ["dtstart", {}, "date-time", inUtc(from)],
    ["dtend", {}, "date-time", inUtc(to)],
  ];
  const zone = clock.zone ?? deviceZone();
  return zone ? [[BOOKED_ZONE, {}, "unknown", zone], ...times] : times;
}

/** The client and the type, also once they are deleted, which changes the title too. */
function namedBy(studio: Studio, shoot: Shoot): Envelope[] {
  const deleted = [shoot.clientId, shoot.typeId].map(
    (id) => studio.trash.get(id) ?? studio.purgedOwners.get(id),
  );
  return [studio.client.get(shoot.clientId), typeOf(studio, shoot), ...deleted].flatMap(
    (record) => record ?? [],
  );
}

function timetableOf(slots: (Span & Pick<Slot, "label">)[]): string | undefined {
  if (slots.length === 1) return slots[0]?.label;
  return sortedBy(slots, startMinute)
    .map(({ start, end, label = "" }) => `${start}–${end} ${label}`.trim())
    .join("\n");
}

/** It has the first slot's id, so that it replaces that slot's event in a calendar that has one. */
function shootEvent(studio: Studio, shoot: Shoot, title: string, description?: string): string {
  const properties = [
    ...timesOf(studio, shoot, wholeSpan(shoot.slots)),
    ...text("summary", title),
    ...text("location", shoot.location),
    ...text("description", description),
    ...text("status", STATUSES[shoot.status]),
  ];
  return eventFor(studio, shoot, shoot.slots[0]?.id ?? "", properties, namedBy(studio, shoot));
}

/** Without the shoot's notes: they are private, and calendars get shared. */
function ownEvent(studio: Studio, shoot: Shoot): string {
  return shootEvent(studio, shoot, ownTitle(studio, shoot), timetableOf(shoot.slots));
}

function miniDayEvent(studio: Studio, day: MiniDay): string {
  const times = timesOf(studio, day, wholeSpan(day.slots));
  return eventFor(studio, day, NO_SHOOT, [
    ...times,
    ...text("summary", day.title),
    ...text("location", day.location),
  ]);
}

function dayOffEvent(studio: Studio, dayOff: DayOff): string {
  const hours = hoursOf(dayOff);
  const wholeDays: Property[] = [
    ["dtstart", {}, "date", dayOff.from],
    ["dtend", {}, "date", daysAfter(dayOff.to, 1)],
  ];
  return eventFor(studio, dayOff, NO_SHOOT, [
    ...(hours ? timesOf(studio, { date: dayOff.from }, hours) : wholeDays),
    ...text("summary", timeOffTitle(dayOff)),
  ]);
}

const OPENING = "BEGIN:VCALENDAR\r\nVERSION:2.0\r\nPRODID:-//Shutterday//EN\r\n";
const CLOSING = "END:VCALENDAR\r\n";

export const ownCalendar = (studio: Studio, shoot: Shoot): string =>
  OPENING + ownEvent(studio, shoot) + CLOSING;

/** The file's text, in pieces. Each run is joined at once, which frees its many small strings. */
export async function wholeCalendar(studio: Studio): Promise<string[]> {
  return [
    OPENING,
    ...(await inSlices(shootsIn(studio), (run) =>
      run.map((shoot) => ownEvent(studio, shoot)).join(""),
    )),
    ...(await inSlices(studio.miniDay.rows(), (run) =>
      run.map((day) => miniDayEvent(studio, day)).join(""),
    )),
    ...(await inSlices(studio.dayOff.rows(), (run) =>
      run.map((off) => dayOffEvent(studio, off)).join(""),
    )),
    CLOSING,
  ];
}

/** Without slot labels either, which can name other people. */
export function clientCalendar(studio: Studio, shoot: Shoot): string {
  const times = timetableOf(shoot.slots.map(({ start, end }) => ({ start, end })));
  return OPENING + shootEvent(studio, shoot, shootTitle(studio, shoot), times) + CLOSING;
}
