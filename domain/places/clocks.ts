import type { Coordinates } from "../records";
import { endMinute, lengthOf, type Span, startMinute } from "../shoots/slots";
import { type Day, MINUTE_IN_MS } from "../time";
import { zoneOf } from "./borders";
import { instantsFrom, isKnownZone, leadAt } from "./zones";

/** Turns minutes on the clock face, counted from a day's 00:00, into instants and back. */
export interface Clock {
  /** Unset for the device's own clock. */
  zone?: string;
  /** For the day and the next. A time that is skipped or repeated is read as before the change. */
  instantOf(minute: number): number;
  minuteAt(instant: number): number;
}

/** In milliseconds. */
export interface Period {
  from: number;
  to: number;
}

export function clockIn(zone: string | undefined, day: Day): Clock {
  const midnight = Date.parse(`${day}T00:00:00Z`);
  return {
    zone,
    instantOf: instantsFrom(midnight, zone),
    minuteAt(instant) {
      const whole = Math.round(instant / MINUTE_IN_MS) * MINUTE_IN_MS;
      return (whole + leadAt(whole, zone) - midnight) / MINUTE_IN_MS;
    },
  };
}

/** The place's clock, or the device's if there is no place or the device does not know its zone. */
export function clockOf(place: Coordinates | undefined, day: Day): Clock {
  const zone = place && zoneOf(place, day);
  return clockIn(zone && isKnownZone(zone) ? zone : undefined, day);
}

export function periodOf(span: Span, clock: Clock): Period {
  const [from, to] = [clock.instantOf(startMinute(span)), clock.instantOf(endMinute(span))];
  // A span that starts in the hour that spring skips could otherwise end before it starts.
  return { from, to: to > from ? to : from + lengthOf(span) * MINUTE_IN_MS };
}
