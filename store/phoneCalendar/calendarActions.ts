import { Linking } from "react-native";

import type { CalendarAccount } from "@/domain/phoneCalendar/calendars";
import { eventFor } from "@/domain/phoneCalendar/events";
import type { Shoot } from "@/domain/records";
import type { Calendars } from "@/services/phoneCalendar/createCalendars";
import { deviceCalendars } from "@/services/phoneCalendar/deviceCalendars";
import { createQueue } from "@/utils/queue";
import { counted } from "@/utils/text";

import { inBackground, logAndExplain, orToast } from "../errors";
import { currentStudio, planner } from "../planner";
import { ask, askToConfirm } from "../questions";
import { showToast } from "../toasts";
import { calendarKeeper } from "./calendarKeeper";
import { TROUBLES } from "./troubles";

const inTurn = createQueue();

const explain = (error: unknown): undefined => void showToast(logAndExplain("calendar", error));

export const openDeviceSettings = (): Promise<void> =>
  orToast("openLink", async () => Linking.openSettings());

async function explainRefusal(): Promise<void> {
  const agreed = await askToConfirm({
    title: "No access to your calendars",
    message: TROUBLES.noAccess,
    label: "Open settings",
    decline: "Not now",
  });
  if (agreed) await openDeviceSettings();
}

/** Asks for access first. Undefined, once that has been explained, if it is refused or the read fails. */
export async function withAccess<Value>(
  read: (calendars: Calendars) => Promise<Value>,
): Promise<Value | undefined> {
  try {
    if (deviceCalendars && (await deviceCalendars.askForAccess()))
      return await read(deviceCalendars);
    await explainRefusal();
    return undefined;
  } catch (error) {
    return explain(error);
  }
}

export async function askAboutStrangers(): Promise<void> {
  const strangers = calendarKeeper?.state.getState().strangers;
  if (!calendarKeeper || !strangers) return;
  const agreed = await askToConfirm({
    title: `Remove ${counted(strangers, "unknown event")}?`,
    message:
      "The Shutterday calendar has events for bookings that are not on this device. If you are about to sign in or restore a backup, leave them, and they will be matched up. Leave them too if someone else keeps their shoots in that calendar.",
    label: "Remove them",
    destroys: true,
    decline: "Leave them",
  });
  if (agreed) await orToast("calendar", calendarKeeper.removeStrangers);
}

/** Throws if it fails, for the sheet of accounts to show. */
export async function startKeeping(account: CalendarAccount): Promise<void> {
  if (!calendarKeeper) return;
  await calendarKeeper.turnOn(account);
  inBackground(calendarKeeper.follow());
}

/** Resolves with false if the user backs out, or the events could not be removed. */
export async function askAndStopKeeping(): Promise<boolean> {
  const { keptCalendar, calendarTrouble } = planner.flags.state.getState();
  if (!calendarKeeper || !keptCalendar) return true;
  const isKeeper = planner.state.getState().settings.calendarKeeper === keptCalendar.keeper;
  // In an account, the events may by now be those of the device that took over.
  const hasEvents = calendarTrouble !== "gone" && (isKeeper || keptCalendar.account.isLocal);
  const events = hasEvents
    ? await ask({
        title: "Remove your shoots from the calendar?",
        message:
          "Only events that Shutterday added are removed. If you leave them, they are no longer updated.",
        answers: [
          { value: "remove", label: "Remove them", destroys: true },
          { value: "leave", label: "Leave them" },
        ],
      })
    : "leave";
  return Boolean(events && (await calendarKeeper.turnOff(events).then(() => true, explain)));
}

export function pickBusyCalendar(key: string, isPicked: boolean): Promise<void> {
  return orToast("save", () =>
    inTurn(() => {
      const rest = planner.flags.state.getState().busyCalendars.filter((other) => other !== key);
      return planner.flags.set({ busyCalendars: isPicked ? [...rest, key] : rest });
    }),
  );
}

/** For someone who has withdrawn access, and means it. */
export function doWithoutCalendars(): Promise<void> {
  return orToast("save", async () => {
    await calendarKeeper?.turnOff("leave");
    await planner.flags.set({ busyCalendars: [], calendarTrouble: null });
  });
}

export function addToCalendar(shoot: Shoot): Promise<void> {
  return orToast("calendar", async () => {
    const outcome = await deviceCalendars?.offer(eventFor(currentStudio(), shoot));
    if (outcome === "saved") showToast("Added to your calendar");
    if (outcome === "noAccess") await explainRefusal();
  });
}
