import { useSyncExternalStore } from "react";
import { AppState } from "react-native";

import {
  clockAt,
  type ClockTime,
  type Day,
  dayAt,
  MINUTE_IN_MS,
  type Now,
  nowAt,
} from "@/domain/time";

/** Calls back as each minute turns, and on return to the foreground, where timers were frozen. */
function watchClock(onTick: () => void): () => void {
  let timer: ReturnType<typeof setTimeout>;
  function tick(): void {
    clearTimeout(timer);
    timer = setTimeout(tick, MINUTE_IN_MS - (Date.now() % MINUTE_IN_MS));
    onTick();
  }
  tick();
  const foreground = AppState.addEventListener("change", tick);
  return () => {
    clearTimeout(timer);
    foreground.remove();
  };
}

export function useToday(): Day {
  return useSyncExternalStore(watchClock, () => dayAt(new Date()));
}

const thisMinute = (): number => Math.floor(Date.now() / MINUTE_IN_MS) * MINUTE_IN_MS;

/** Changes every minute, so a long list asks for it once, and not in each row. */
export function useNow(): Now {
  return nowAt(new Date(useSyncExternalStore(watchClock, thisMinute)));
}

export function useTimeOfDay(): ClockTime {
  return useSyncExternalStore(watchClock, () => clockAt(new Date()));
}
