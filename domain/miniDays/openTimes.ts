import { onLines } from "@/utils/text";

import type { Formats } from "../formats";
import { toHundredths } from "../money";
import { withTax } from "../payments/bill";
import { clockOf, periodOf } from "../places/clocks";
import type { MiniDay, Slot } from "../records";
import { settingsOf } from "../settings";
import type { Studio } from "../studio";
import { openSlotsOf } from "./miniDays";

/** Without those that have begun by `now`. */
export function slotsStillOpen(studio: Studio, day: MiniDay, now: number): Slot[] {
  const clock = clockOf(day.coordinates, day.date);
  return openSlotsOf(studio, day).filter((slot) => periodOf(slot, clock).from >= now);
}

export function openTimesOf(
  studio: Studio,
  day: MiniDay,
  now: number,
  { fullDay, timeSpan, money }: Formats,
): string {
  const open = slotsStillOpen(studio, day, now).map(timeSpan);
  const none = openSlotsOf(studio, day).length > 0 ? "No times are left." : "Fully booked.";
  const about = onLines(
    day.title,
    fullDay(day.date),
    day.location,
    day.price > 0 && `${money(withTax(toHundredths(day.price), settingsOf(studio).tax))} a session`,
  );
  return `${about}\n\n${open.length > 0 ? onLines("Open times:", ...open) : none}`;
}
