// What an import makes up is remembered, so that a file which knows better can fill it in.
import type { Assumed, Shoot, ShootStatus } from "../records";
import type { Day } from "../time";
import { WHOLE_DAY } from "./eventTimes";
import { type ParsedShoot, type Timing, TIMINGS } from "./parsedFile";

export const timingIn = ({ timing, slots }: ParsedShoot): Timing =>
  timing ?? (slots[0] === WHOLE_DAY ? "allDay" : "exact");

/** A time that has been changed since it was made up is the user's own. */
export function timingOf({ assumed, slots: [slot, second] }: Shoot): Timing {
  if (!slot || second || slot.end !== assumed?.end) return "exact";
  if (slot.start !== assumed.start) return "start";
  return slot.start === WHOLE_DAY.start ? "allDay" : "none";
}

export const saysMore = (a: Timing, b: Timing): boolean => TIMINGS.indexOf(a) > TIMINGS.indexOf(b);

export const hasStart = (timing: Timing): boolean => saysMore(timing, "allDay");

export const statusByDate = (date: Day, today: Day): ShootStatus =>
  date < today ? "completed" : "planned";

export const assumedTime = (timing: Timing, [slot]: ParsedShoot["slots"]): Assumed => ({
  start: hasStart(timing) ? undefined : slot?.start,
  end: timing === "exact" ? undefined : slot?.end,
});

/** Nothing is stored where nothing is made up. */
export const unlessEmpty = (assumed: Assumed): Assumed | undefined =>
  Object.values(assumed).some(Boolean) ? assumed : undefined;
