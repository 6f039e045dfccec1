import zoneAt from "@photostructure/tz-lookup";
import { getTimezoneOffset } from "date-fns-tz/getTimezoneOffset";
import { getPosition, getTimes } from "suncalc";

import { dotted } from "@/utils/text";

import type { Formats } from "../formats";
import type { Booking, Coordinates, Settings } from "../records";
import { clockAtMinute, type Day, MINUTES_IN_DAY, noonOf } from "../time";

/** The sun is in its golden hour below this many degrees. */
const GOLDEN_BELOW = 6;

/** Hermes on iOS may know a zone only by its older name. */
const OLDER_NAMES: Record<string, string> = {
  "America/Argentina/Buenos_Aires": "America/Buenos_Aires",
  "America/Nuuk": "America/Godthab",
  "Asia/Ho_Chi_Minh": "Asia/Saigon",
  "Asia/Kathmandu": "Asia/Katmandu",
  "Asia/Kolkata": "Asia/Calcutta",
  "Asia/Yangon": "Asia/Rangoon",
  "Europe/Kyiv": "Europe/Kiev",
};

export interface Place extends Coordinates {
  /** Says whose place it is. */
  label: string;
}

/** In minutes on the place's own clock. In the far north an end can lie outside the day. */
export interface Stretch {
  from: number;
  to: number;
}

export interface Light {
  polar?: "Midnight sun" | "Polar night";
  sunUp?: Stretch;
  /** Between the two golden hours. Unset if the sun stays low. */
  sunHigh?: Stretch;
  /** The city that names the place's zone, if its clock differs from the device's. */
  abroad?: string;
}

const ALL_DAY: Stretch = { from: 0, to: MINUTES_IN_DAY };

/** The first of these bookings that has coordinates, or else home. */
export function placeOf(
  bookings: readonly Pick<Booking, "coordinates" | "location">[],
  home: Settings["home"],
): Place | undefined {
  const located = bookings.find(({ coordinates }) => coordinates);
  if (located?.coordinates)
    return { ...located.coordinates, label: located.location?.trim() || "the shoot's place" };
  return home && { ...home, label: home.name ? `home, ${home.name}` : "home" };
}

/** Undefined if the device does not know the place's zone: no times are better than wrong ones. */
export function lightAt({ latitude, longitude }: Coordinates, day: Day): Light | undefined {
  const zone = zoneAt(latitude, longitude);
  const offsets = [zone, OLDER_NAMES[zone] ?? zone].map(
    (name) => getTimezoneOffset(name, new Date(`${day}T12:00:00Z`)) / 60_000,
  );
  const offset = offsets.find(Number.isFinite);
  if (offset === undefined) return undefined;

  const midnight = Date.parse(`${day}T00:00:00Z`) - offset * 60_000;
  const times = getTimes(new Date(midnight + (MINUTES_IN_DAY / 2) * 60_000), latitude, longitude);
  const minute = (instant: Date): number => Math.round((instant.getTime() - midnight) / 60_000);
  const stretch = (from: Date | null, to: Date | null, otherwise: boolean): Stretch | undefined =>
    from || to
      ? { from: from ? minute(from) : 0, to: to ? minute(to) : MINUTES_IN_DAY }
      : otherwise
        ? ALL_DAY
        : undefined;

  const noonHeight = getPosition(times.solarNoon, latitude, longitude).altitude;
  const sunUp = stretch(times.sunrise, times.sunset, !times.alwaysDown);
  return {
    polar: !sunUp ? "Polar night" : times.sunset ? undefined : "Midnight sun",
    sunUp,
    sunHigh: stretch(times.goldenHourEnd, times.goldenHour, noonHeight > GOLDEN_BELOW),
    abroad:
      offset === -noonOf(day).getTimezoneOffset()
        ? undefined
        : zone
            .replace(/^Etc.*/, "local")
            .replace(/.*\//, "")
            .replaceAll("_", " "),
  };
}

export function sunInWords({ polar, sunUp }: Light, formats: Formats): string {
  if (polar || !sunUp) return `${polar}: the sun does not ${sunUp ? "set" : "rise"}`;
  return dotted(
    sunUp.from !== 0 && `Sunrise ${formats.time(clockAtMinute(sunUp.from))}`,
    `Sunset ${formats.time(clockAtMinute(sunUp.to))}`,
  );
}

export function sunInBrief({ polar, sunUp = ALL_DAY }: Light, formats: Formats): string {
  return (
    polar ??
    `Daylight ${formats.timeSpan({ start: clockAtMinute(sunUp.from), end: clockAtMinute(sunUp.to) })}`
  );
}

export function goldenHourInWords({ polar, sunUp, sunHigh }: Light, formats: Formats): string {
  const span = (from: number, to: number): string =>
    formats.timeSpan({ start: clockAtMinute(from), end: clockAtMinute(to) });
  if (!sunUp || sunHigh === ALL_DAY) return "";
  if (!sunHigh) return "Golden light all day";
  return `Golden hour ${polar ? span(sunHigh.to, sunHigh.from) : `${span(sunUp.from, sunHigh.from)}, ${span(sunHigh.to, sunUp.to)}`}`;
}

export function placeInWords({ label }: Place, { abroad }: Light): string {
  return `At ${label}${abroad ? `, in ${abroad} time` : ""}`;
}
