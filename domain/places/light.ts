import { getPosition, getTimes } from "suncalc";

import type { Booking, Coordinates, Settings } from "../records";
import { type Day, DAY_IN_MS, MINUTES_IN_DAY } from "../time";
import { isInDoubt } from "./borders";
import { clockOf } from "./clocks";
import { agreesWithDevice } from "./zones";

/** The sun is in its golden hour below this many degrees. */
const GOLDEN_BELOW = 6;

export interface Place extends Coordinates {
  /** Says whose place it is. */
  label: string;
}

/** In minutes from the day's 00:00 on the place's own clock. An end can lie outside the day. */
export interface Stretch {
  from: number;
  to: number;
}

/** The sun's round from one lowest point to the next. A stretch that goes on past one lacks that end. */
interface Round {
  noon: number;
  /** Unset in the polar night. */
  sunUp?: Partial<Stretch>;
  /** Between the two golden hours. Unset if the sun stays low. */
  sunHigh?: Partial<Stretch>;
}

export interface Light extends Round {
  /** The round of an earlier or later day, still in minutes from this day's 00:00. */
  roundAfter(days: number): Round;
  /** The zone of the times, if it differs from the device's or might not be the place's. */
  zoneToName?: string;
}

function keepsDeviceClock(place: Coordinates, day: Day): boolean {
  const { zone, instantOf } = clockOf(place, day);
  return zone !== undefined && agreesWithDevice(zone, instantOf(MINUTES_IN_DAY / 2));
}

/**
 * The first of these bookings that has coordinates, or else home. A booking without any keeps the
 * device's clock, so a home on another clock can't stand in for its place.
 */
export function placeOf(
  bookings: readonly Pick<Booking, "coordinates" | "location">[],
  home: Settings["home"],
  day: Day,
): Place | undefined {
  const located = bookings.find(({ coordinates }) => coordinates);
  if (located?.coordinates)
    return { ...located.coordinates, label: located.location?.trim() || "the shoot's place" };
  if (!home || (bookings.length > 0 && !keepsDeviceClock(home, day))) return undefined;
  return { ...home, label: home.name ? `home, ${home.name}` : "home" };
}

/** Undefined if the device does not know the place's zone: no times are better than wrong ones. */
export function lightAt(place: Coordinates, day: Day): Light | undefined {
  const { latitude, longitude } = place;
  const { zone, instantOf, minuteAt } = clockOf(place, day);
  if (!zone) return undefined;

  const midday = instantOf(MINUTES_IN_DAY / 2);
  const minuteOf = (time: Date): number => minuteAt(time.getTime());
  const between = (from: Date | null, to: Date | null): Partial<Stretch> => ({
    from: from ? minuteOf(from) : undefined,
    to: to ? minuteOf(to) : undefined,
  });

  function roundAfter(days: number): Round {
    const times = getTimes(new Date(midday + days * DAY_IN_MS), latitude, longitude);
    const getsHigh =
      times.goldenHourEnd ??
      times.goldenHour ??
      getPosition(times.nadir, latitude, longitude).altitude > GOLDEN_BELOW;
    return {
      noon: minuteOf(times.solarNoon),
      sunUp: times.alwaysDown ? undefined : between(times.sunrise, times.sunset),
      sunHigh: getsHigh ? between(times.goldenHourEnd, times.goldenHour) : undefined,
    };
  }

  const goesWithoutSaying = agreesWithDevice(zone, midday) && !isInDoubt(place, zone, midday);
  return { ...roundAfter(0), roundAfter, zoneToName: goesWithoutSaying ? undefined : zone };
}

/** Those that touch the day. With no sunset, the evening's lasts until the sun has climbed again. */
export function goldenHoursOf({ sunUp, sunHigh, roundAfter }: Light): Partial<Stretch>[] {
  const hours: Partial<Stretch>[] = [];
  const { from: climbs = 0, to: sinks = MINUTES_IN_DAY } = sunHigh ?? {};
  const ifToday = (minute = -1): number | undefined => (minute < 0 ? undefined : minute);
  if (climbs > 0)
    hours.push({ from: ifToday(sunUp?.from ?? roundAfter(-1).sunHigh?.to), to: climbs });
  if (sinks < MINUTES_IN_DAY)
    hours.push({ from: sinks, to: sunUp?.to ?? roundAfter(1).sunHigh?.from });
  return hours;
}

/** When the sun is up, or high, from the day's 00:00 until a minute of this day or the next. */
export function stretchesOf(light: Light, part: "sunUp" | "sunHigh", until: number): Stretch[] {
  return [-1, 0, 1, 2].flatMap((days) => {
    const { noon, [part]: stretch } = light.roundAfter(days);
    if (!stretch) return [];
    // What holds at the sun's lowest point holds on to the noon beyond it.
    const from = Math.max(stretch.from ?? noon - MINUTES_IN_DAY, 0);
    const to = Math.min(stretch.to ?? noon + MINUTES_IN_DAY, until);
    return from < to ? { from, to } : [];
  });
}
