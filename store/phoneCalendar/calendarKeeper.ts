import { appNavigator } from "@/navigation/routes";
import { deviceCalendars } from "@/services/phoneCalendar/deviceCalendars";
import { presence } from "@/services/sync/presence";
import { createPostponer } from "@/utils/postponer";

import { errorLog, inBackground } from "../errors";
import { planner, services, sync } from "../planner";
import { showToast } from "../toasts";
import { createCalendarKeeper } from "./createCalendarKeeper";
import { TROUBLES } from "./troubles";

const inAMoment = createPostponer(1000);

/** Undefined in a browser. */
export const calendarKeeper =
  deviceCalendars &&
  createCalendarKeeper(planner, {
    ...services,
    calendars: deviceCalendars,
    tell: (trouble) =>
      showToast(TROUBLES[trouble], {
        label: "Show",
        run: () => appNavigator.navigate("Settings"),
      }),
    log: (error) => void errorLog.record("calendar", error),
  });

/** Called once, at launch. From then on the phone's calendar follows the studio, a moment behind. */
export function keepPhoneCalendar(): void {
  if (!calendarKeeper) return;
  const { follow, forget } = calendarKeeper;
  // A sync may be bringing the news that another device has taken over.
  function followUnlessSyncing(): void {
    if (!sync.state.getState().progress) inBackground(follow());
  }
  const soon = (): void => inAMoment(followUnlessSyncing);
  planner.state.subscribe(({ studio }, before) => studio !== before.studio && soon());
  planner.flags.state.subscribe(soon);
  sync.state.subscribe(({ progress }, before) => before.progress && !progress && soon());
  presence.subscribe(({ inFront }, before) => {
    if (inFront === before.inFront) return;
    // A phone's timers stop in the background.
    if (!inFront) return inBackground(follow());
    forget();
    soon();
  });
}
