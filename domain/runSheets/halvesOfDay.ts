import { sortedBy } from "@/utils/collections";

import { endMinute, type Span, startMinute } from "../shoots/slots";
import type { ClockTime } from "../time";
import { minuteOnSheet } from "./rows";

/** A timeline seldom steps back, and often begins before the photographer does. */
const WEIGHTS = { forwards: 1, backwards: 6, beforeHours: 0.5, afterHours: 1 };

export interface TimelineSetting {
  hours: Span;
  /** A whole timeline starts near the shoot's start. Rows that are added later can be anywhere. */
  isWhole: boolean;
}

/** One way to read the times so far, with how far-fetched it is. */
interface Reading {
  times: ClockTime[];
  last?: number;
  strain: number;
}

function strainOf(
  minute: number,
  last: number | undefined,
  { hours, isWhole }: TimelineSetting,
): number {
  const outside =
    Math.max(startMinute(hours) - minute, 0) * WEIGHTS.beforeHours +
    Math.max(minute - endMinute(hours), 0) * WEIGHTS.afterHours;
  if (last === undefined) return outside + (isWhole ? Math.abs(minute - startMinute(hours)) : 0);
  return outside + Math.abs(minute - last) * (minute < last ? WEIGHTS.backwards : WEIGHTS.forwards);
}

const likeliest = (readings: Reading[]): Reading =>
  readings.reduce((best, reading) => (reading.strain < best.strain ? reading : best));

/** Picks a reading of each time, so that together they best keep their order and the shoot's hours. */
export function settleTimes(choices: ClockTime[][], setting: TimelineSetting): ClockTime[] {
  let readings: Reading[] = [{ times: [], strain: 0 }];
  for (const choice of choices) {
    const soFar = readings;
    readings = sortedBy(choice, (time) => minuteOnSheet(time, setting.hours)).map((time) => {
      const minute = minuteOnSheet(time, setting.hours);
      const { times, strain } = likeliest(
        soFar.map((each) => ({
          ...each,
          strain: each.strain + strainOf(minute, each.last, setting),
        })),
      );
      return { times: [...times, time], last: minute, strain };
    });
  }
  return likeliest(readings).times;
}
