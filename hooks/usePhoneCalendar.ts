import { useEffect, useState } from "react";
import { useStore } from "zustand";

import type { BusyTime } from "@/domain/phoneCalendar/busyTimes";
import type { Day } from "@/domain/time";
import { presence } from "@/services/sync/presence";
import { busyTimesAround } from "@/store/phoneCalendar/otherCalendars";

import { useSetting } from "./usePlanner";
import { useFlag } from "./useSync";

const NONE: BusyTime[] = [];

/** Whether this is the device that keeps the shoots in its calendar. */
export function useKeepsCalendar(): boolean {
  const [keeper, kept] = [useSetting("calendarKeeper"), useFlag("keptCalendar")];
  return useFlag("calendarTrouble") !== "gone" && keeper === kept?.keeper;
}

/** On a day and beside it, read anew on each return to the app. Undefined until they are known. */
export function useBusyTimes(day: Day | undefined): BusyTime[] | undefined {
  const picked = useFlag("busyCalendars").join();
  const isWanted = useStore(presence, ({ inFront }) => inFront && picked !== "");
  const [read, setRead] = useState<{ day: Day; busyTimes: BusyTime[] }>();
  useEffect(() => {
    let isCurrent = true;
    if (day && isWanted)
      void busyTimesAround([day]).then((busyTimes) => isCurrent && setRead({ day, busyTimes }));
    return () => void (isCurrent = false);
  }, [day, isWanted, picked]);
  if (!day || !picked) return NONE;
  return read?.day === day ? read.busyTimes : undefined;
}
