import { millisecondsInDay, millisecondsInMinute, millisecondsInWeek } from "date-fns/constants";

import { capitalised } from "@/utils/text";

/** Hermes takes its zones from the system, and an old Android has not heard of these renamings. */
const OLDER_NAMES: Record<string, string> = {
  "America/Nuuk": "America/Godthab",
  "Asia/Yangon": "Asia/Rangoon",
  "Europe/Kyiv": "Europe/Kiev",
  "Pacific/Kanton": "Pacific/Enderbury",
};

/** Kept, since they are slow to make on phones. */
const formatters = new Map<string, Intl.DateTimeFormat | undefined>();

function createFormatter(timeZone: string): Intl.DateTimeFormat | undefined {
  try {
    return new Intl.DateTimeFormat("en-US", {
      timeZone,
      year: "numeric",
      month: "numeric",
      day: "numeric",
      hour: "2-digit",
      minute: "2-digit",
      hour12: false,
    });
  } catch {
    const olderName = OLDER_NAMES[timeZone];
    return olderName ? createFormatter(olderName) : undefined;
  }
}

function formatterFor(zone: string): Intl.DateTimeFormat | undefined {
  if (!formatters.has(zone)) formatters.set(zone, createFormatter(zone));
  return formatters.get(zone);
}

export const isKnownZone = (zone: string): boolean => formatterFor(zone) !== undefined;

/**
 * Minutes ahead of UTC, or NaN in a zone that the device does not know. Not from date-fns-tz, which
 * goes by way of the device's own clock and is an hour out around a clock change.
 */
export function offsetAt(zone: string, instant: number): number {
  const [month = NaN, day, year = NaN, hour = NaN, minute] =
    formatterFor(zone)?.format(instant).match(/\d+/g)?.map(Number) ?? [];
  // Hermes writes the hour after midnight as 24.
  const shown = Date.UTC(year, month - 1, day, hour % 24, minute);
  return shown / millisecondsInMinute - Math.floor(instant / millisecondsInMinute);
}

type Offsets = (instant: number) => number;

const LAST_INSTANT = Date.UTC(9999, 0);

const isOrdinary = (instant: number): boolean => instant >= 0 && instant < LAST_INSTANT;

/** `Intl` is too slow on phones to ask for every record, and in most weeks no clock changes. */
function rememberedOffsets(zone: string): Offsets {
  const known = new Map<number, number>();
  function atStartOf(unit: number, instant: number): number {
    const start = instant - (instant % unit);
    let offset = known.get(start);
    if (offset === undefined) known.set(start, (offset = offsetAt(zone, start)));
    return offset;
  }
  return (instant) => {
    if (!isOrdinary(instant)) return offsetAt(zone, instant);
    const offset = atStartOf(millisecondsInWeek, instant);
    const holds = offset === atStartOf(millisecondsInWeek, instant + millisecondsInWeek);
    return holds ? offset : atStartOf(millisecondsInMinute, instant);
  };
}

const offsetsByZone = new Map<string, Offsets>();

function offsetsOf(zone: string): Offsets {
  let offsets = offsetsByZone.get(zone);
  if (!offsets) offsetsByZone.set(zone, (offsets = rememberedOffsets(zone)));
  return offsets;
}

let device: string | undefined;

export const deviceZone = (): string | undefined => device;

/**
 * Hermes's `Date` keeps the offset that it first read, after a flight too, and applies it to every
 * year. So the device's clock goes by its zone's name, and by `Date` only while it has none.
 */
export function setDeviceZone(zone: string | undefined): void {
  device = zone && isKnownZone(zone) ? zone : undefined;
}

const deviceOffsetAt: Offsets = (instant) =>
  // `Intl` throws for a damaged stamp, where `Date` gives NaN.
  device && isOrdinary(instant)
    ? offsetsOf(device)(instant)
    : -new Date(instant).getTimezoneOffset();

/** Milliseconds ahead of UTC, in a zone or else on the device. */
export const leadAt = (instant: number, zone?: string): number =>
  (zone ? offsetsOf(zone)(instant) : deviceOffsetAt(instant)) * millisecondsInMinute;

/**
 * Turns minutes on the clock face into instants, for the day that starts at `midnight` in UTC and the
 * next. A time that is skipped or repeated is read as before the change.
 */
export function instantsFrom(midnight: number, zone?: string): (minute: number) => number {
  const before = leadAt(midnight - millisecondsInDay, zone);
  const after = leadAt(midnight + 3 * millisecondsInDay, zone);
  return (minute) => {
    const shown = midnight + minute * millisecondsInMinute;
    const hasChanged = before !== after && leadAt(shown - Math.max(before, after), zone) === after;
    return shown - (hasChanged ? after : before);
  };
}

export function agreesWithDevice(zone: string, instant: number): boolean {
  return leadAt(instant, zone) === leadAt(instant);
}

export const isAtSea = (zone: string): boolean => zone.startsWith("Etc/");

/** `New York time`. */
export function zoneInWords(zone: string): string {
  const city = capitalised(zone.replace(/.*\//, "").replaceAll("_", " "));
  // The zones of the open sea have their signs the wrong way round.
  return isAtSea(zone)
    ? city.replace(/[+-]/, (sign) => (sign === "+" ? "−" : "+"))
    : `${city} time`;
}
