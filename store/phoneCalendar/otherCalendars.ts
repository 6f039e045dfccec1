import { type BusyTime, busyTimesAmong } from "@/domain/phoneCalendar/busyTimes";
import { othersAmong, type PhoneCalendar } from "@/domain/phoneCalendar/calendars";
import { type Day, daysAfter, earlierDay, laterDay } from "@/domain/time";
import { deviceCalendars } from "@/services/phoneCalendar/deviceCalendars";

import { errorLog } from "../errors";
import { planner } from "../planner";

async function otherCalendars(): Promise<PhoneCalendar[]> {
  const all = (await deviceCalendars?.list()) ?? [];
  return othersAmong(all, planner.flags.state.getState().keptCalendar?.key);
}

/** It also lets go of picked calendars that have left the device, since nobody can untick those. */
export async function calendarsToPick(): Promise<PhoneCalendar[]> {
  const calendars = await otherCalendars();
  const { busyCalendars } = planner.flags.state.getState();
  const left = busyCalendars.filter((picked) => calendars.some(({ key }) => key === picked));
  await planner.flags.set({ busyCalendars: left });
  return calendars;
}

/** From the calendars that the user has picked. None if they can't be read: no booking waits on that. */
export async function busyTimesAround(days: Day[]): Promise<BusyTime[]> {
  const { busyCalendars } = planner.flags.state.getState();
  if (!deviceCalendars || busyCalendars.length === 0 || days.length === 0) return [];
  try {
    if (!(await deviceCalendars.hasAccess())) return [];
    const picked = (await otherCalendars()).filter(({ key }) => busyCalendars.includes(key));
    const firstDay = daysAfter(days.reduce(earlierDay), -1);
    const lastDay = daysAfter(days.reduce(laterDay), 1);
    return busyTimesAmong(await deviceCalendars.eventsIn(picked, { firstDay, lastDay }));
  } catch (error) {
    void errorLog.record("calendar", error);
    return [];
  }
}
