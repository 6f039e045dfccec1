import { AppState } from "react-native";
import { createStore } from "zustand";

import { setDeviceZone } from "@/domain/places/zones";
import { MINUTE_IN_MS } from "@/domain/time";

/** The name of the device's zone, for what must be drawn again when it changes. */
export const currentZone = createStore<string | undefined>(() => undefined);

export function readDeviceZone(): void {
  // Not expo-localization: on iOS, Hermes accepts some zones' names only once it has given them out.
  const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
  setDeviceZone(timeZone);
  currentZone.setState(timeZone);
}

const watchers = new Set<() => void>();
let stopTicking: (() => void) | undefined;

function startTicking(): () => void {
  const atNextMinute = (): ReturnType<typeof setTimeout> =>
    setTimeout(tick, MINUTE_IN_MS - (Date.now() % MINUTE_IN_MS));
  let timer = atNextMinute();
  function tick(): void {
    clearTimeout(timer);
    timer = atNextMinute();
    readDeviceZone();
    watchers.forEach((onTick) => onTick());
  }
  const foreground = AppState.addEventListener("change", tick);
  return () => {
    clearTimeout(timer);
    foreground.remove();
  };
}

/** Calls back as each minute turns, and on return to the foreground, where timers were frozen. */
export function watchClock(onTick: () => void): () => void {
  if (watchers.size === 0) stopTicking = startTicking();
  watchers.add(onTick);
  return () => {
    watchers.delete(onTick);
    if (watchers.size === 0) stopTicking?.();
  };
}
