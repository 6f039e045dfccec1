import { capitalised } from "@/utils/text";

import { MINUTE_IN_MS } from "../time";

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
  return shown / MINUTE_IN_MS - Math.floor(instant / MINUTE_IN_MS);
}

export const deviceOffsetAt = (instant: number): number => -new Date(instant).getTimezoneOffset();

export function agreesWithDevice(zone: string, instant: number): boolean {
  return offsetAt(zone, instant) === deviceOffsetAt(instant);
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
