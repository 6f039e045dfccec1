import { useSyncExternalStore } from "react";

import {
  clockAt,
  type ClockTime,
  type Day,
  dayAt,
  MINUTE_IN_MS,
  type Now,
  nowAt,
} from "@/domain/time";
import { currentZone, watchClock } from "@/services/clock";

export function useToday(): Day {
  return useSyncExternalStore(watchClock, () => dayAt(new Date()));
}

let latest: { zone: string | undefined; now: Now } | undefined;

/** The same object until the minute or the zone changes. */
function thisMinute(): Now {
  const instant = Math.floor(Date.now() / MINUTE_IN_MS) * MINUTE_IN_MS;
  const zone = currentZone.getState();
  if (latest?.now.instant !== instant || latest.zone !== zone)
    latest = { zone, now: nowAt(new Date(instant)) };
  return latest.now;
}

/** Changes every minute, so a long list asks for it once, and not in each row. */
export function useNow(): Now {
  return useSyncExternalStore(watchClock, thisMinute);
}

export function useTimeOfDay(): ClockTime {
  return useSyncExternalStore(watchClock, () => clockAt(new Date()));
}
