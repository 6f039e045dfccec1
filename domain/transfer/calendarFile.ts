import ICAL from "ical.js";

import { clientNameOf } from "../clients/clientList";
import type { Shoot, ShootStatus, Slot } from "../records";
import { shootTitle, typeOf } from "../shoots/shootTypes";
import type { Studio } from "../studio";
import { daysAfter } from "../time";
import { eventUid } from "./eventIds";

const STATUSES: Record<ShootStatus, string> = {
  planned: "TENTATIVE",
  confirmed: "CONFIRMED",
  completed: "CONFIRMED",
  cancelled: "CANCELLED",
};

/** A calendar takes a changed event only if its sequence number has grown. */
const SEQUENCE_EPOCH = Date.parse("2020-01-01T00:00:00Z");

type Property = [name: string, parameters: object, type: string, value: string | number];

export interface EventWords {
  title: string;
  description?: string;
}

const text = (name: string, value: string | undefined): Property[] =>
  value ? [[name, {}, "text", value.replace(/\r\n?/g, "\n")]] : [];

// Times carry no zone: like the shoot's own, they stay the same on any clock.
function eventFor(shoot: Shoot, slot: Slot, { title, description }: EventWords): unknown[] {
  const changed = new Date(shoot.updatedAt);
  const properties: Property[] = [
    ...text("uid", eventUid(shoot.id, slot.id)),
    ["dtstamp", {}, "date-time", `${changed.toISOString().slice(0, 19)}Z`],
    [
      "sequence",
      {},
      "integer",
      Math.max(Math.floor((changed.getTime() - SEQUENCE_EPOCH) / 1000), 0),
    ],
    ["dtstart", {}, "date-time", `${shoot.date}T${slot.start}:00`],
    [
      "dtend",
      {},
      "date-time",
      `${slot.endsNextDay ? daysAfter(shoot.date, 1) : shoot.date}T${slot.end}:00`,
    ],
    ...text("summary", title),
    ...text("location", shoot.location),
    ...text("description", description),
    ...text("status", STATUSES[shoot.status]),
  ];
  return ["vevent", properties, []];
}

/** An event for each slot. */
export function writeCalendar(
  shoots: readonly Shoot[],
  wordsFor: (shoot: Shoot, slot: Slot) => EventWords,
): string {
  const events = shoots.flatMap((shoot) =>
    shoot.slots.map((slot) => eventFor(shoot, slot, wordsFor(shoot, slot))),
  );
  return ICAL.stringify([
    "vcalendar",
    [...text("version", "2.0"), ...text("prodid", "-//Shutterday//EN")],
    events,
  ]);
}

/** Without the shoots' notes: they are private, and calendars get shared. */
export function ownCalendar(studio: Studio, shoots: readonly Shoot[]): string {
  return writeCalendar(shoots, (shoot, slot) => ({
    title: `${typeOf(studio, shoot).name}: ${clientNameOf(studio, shoot)}`,
    description: slot.label,
  }));
}

/** Without slot labels either, which can name other people. */
export function clientCalendar(studio: Studio, shoot: Shoot): string {
  return writeCalendar([shoot], () => ({ title: shootTitle(studio, shoot) }));
}
