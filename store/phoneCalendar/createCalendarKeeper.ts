import { createStore, type StoreApi } from "zustand/vanilla";

import { Refusal } from "@/domain/edits";
import {
  type CalendarAccount,
  hasOwnName,
  type PhoneCalendar,
} from "@/domain/phoneCalendar/calendars";
import {
  type Correction,
  correctionsFor,
  daysEverWritten,
  daysToRead,
  ownAmong,
  type OwnEvents,
  strangersIn,
} from "@/domain/phoneCalendar/comparison";
import { setSetting } from "@/domain/settings";
import type { Studio } from "@/domain/studio";
import { type Day, dayAt } from "@/domain/time";
import type { Calendars } from "@/services/phoneCalendar/createCalendars";
import { coalesced, createQueue } from "@/utils/queue";

import type { Planner } from "../createPlanner";
import type { Flags, KeptCalendar } from "../deviceFlags";
import { type CalendarTrouble, TROUBLES } from "./troubles";

interface KeeperServices {
  calendars: Calendars;
  now(): number;
  newId(): string;
  /** Called as a trouble begins, and not again while it lasts. */
  tell(trouble: CalendarTrouble): void;
  log(error: unknown): void;
}

export interface CalendarKeeper {
  /** How many records have an event, and are unknown here. */
  state: StoreApi<{ strangers: number }>;
  /** Brings the calendar up to the studio, trusting what it last saw there. */
  follow(): Promise<void>;
  /** Makes the next `follow` read the calendar, which others can change too. */
  forget(): void;
  /** Takes over from any other device. The events come with the next `follow`. */
  turnOn(account: CalendarAccount): Promise<void>;
  turnOff(events: "remove" | "leave"): Promise<void>;
  removeStrangers(): Promise<void>;
}

/** The calendar as it was read on a day, with what has been written to it since. */
interface Sight {
  calendar: PhoneCalendar;
  own: OwnEvents;
  day: Day;
  agreesWith?: Studio;
}

export function createCalendarKeeper(
  planner: Planner,
  { calendars, now, newId, tell, log }: KeeperServices,
): CalendarKeeper {
  const state = createStore(() => ({ strangers: 0 }));
  const inTurn = createQueue();
  const today = (): Day => dayAt(new Date(now()));
  const flags = (): Flags => planner.flags.state.getState();
  let sight: Sight | undefined;

  /** Only a whole studio that names this device. One that was erased or replaced names none. */
  function studioToFollow(): Studio | undefined {
    const { phase, studio, settings } = planner.state.getState();
    const isKeeper = settings.calendarKeeper === flags().keptCalendar?.keeper;
    return phase === "open" && isKeeper ? studio : undefined;
  }

  async function find({ key }: KeptCalendar): Promise<PhoneCalendar | CalendarTrouble> {
    if (!(await calendars.hasAccess())) return "noAccess";
    const calendar = (await calendars.list()).find((each) => each.key === key);
    return calendar?.isHidden ? "hidden" : (calendar ?? "gone");
  }

  async function read(calendar: PhoneCalendar, studio: Studio): Promise<Sight> {
    const day = today();
    const own = ownAmong(await calendars.eventsIn([calendar], daysToRead(studio, day)));
    state.setState({ strangers: strangersIn(studio, own).length });
    return (sight = { calendar, own, day });
  }

  async function carryOut({ calendar, own }: Sight, correction: Correction): Promise<void> {
    const { recordId, remove, keep, write } = correction;
    for (const event of remove) await calendars.remove(event);
    const left = write ? { ...write, id: await calendars.write(calendar, write, keep?.id) } : keep;
    if (left) own.set(recordId, [left]);
    else own.delete(recordId);
  }

  async function correct(seen: Sight, studio: Studio): Promise<void> {
    const failures: unknown[] = [];
    const corrections = await correctionsFor(studio, seen.own, seen.day, seen.agreesWith);
    seen.agreesWith = undefined;
    for (const correction of corrections) {
      if (!studioToFollow()) return;
      // One event that the calendar won't take must not hold up the rest.
      await carryOut(seen, correction).catch((error: unknown) => failures.push(error));
    }
    if (failures.length > 0) throw failures[0];
    seen.agreesWith = studio;
    if (state.getState().strangers > 0)
      state.setState({ strangers: strangersIn(studio, seen.own).length });
  }

  async function bringUpToDate(): Promise<CalendarTrouble | null> {
    const [{ keptCalendar, busyCalendars }, studio] = [flags(), studioToFollow()];
    if (!keptCalendar || !studio) {
      sight = undefined;
      if (busyCalendars.length > 0 && !(await calendars.hasAccess())) return "noAccess";
      return keptCalendar && "handedOver";
    }
    const remembered = sight?.day === today() ? sight : undefined;
    const calendar = remembered?.calendar ?? (await find(keptCalendar));
    if (typeof calendar === "string") return calendar;
    try {
      await correct(remembered ?? (await read(calendar, studio)), studio);
      return null;
    } catch (error) {
      sight = undefined;
      // What was remembered may have been out of date.
      if (remembered) return bringUpToDate();
      throw error;
    }
  }

  async function follow(): Promise<void> {
    if (planner.state.getState().phase !== "open") return;
    const trouble = await bringUpToDate().catch((error: unknown): CalendarTrouble => {
      if (flags().calendarTrouble !== "failed") log(error);
      return "failed";
    });
    if (trouble === flags().calendarTrouble) return;
    await planner.flags.set({ calendarTrouble: trouble });
    if (trouble) tell(trouble);
  }

  /** A partner's calendar that is shared into the account has the same name, and other shoots. */
  async function ownCalendarIn(account: CalendarAccount): Promise<PhoneCalendar | undefined> {
    const named = (await calendars.list()).filter(
      (each) => each.account.id === account.id && each.isWritable && hasOwnName(each),
    );
    if (named.length < 2) return named[0];
    const { studio } = planner.state.getState();
    const weighed = await Promise.all(
      named.map(async (calendar) => {
        const own = ownAmong(await calendars.eventsIn([calendar], daysToRead(studio, today())));
        const strangers = strangersIn(studio, own).length;
        return { calendar, known: own.size - strangers, strangers };
      }),
    );
    return weighed.sort((a, b) => b.known - a.known || a.strangers - b.strangers)[0]?.calendar;
  }

  async function turnOn(account: CalendarAccount): Promise<void> {
    if (!(await ownCalendarIn(account))) await calendars.createOwnIn(account);
    const calendar = await ownCalendarIn(account);
    if (!calendar || calendar.isHidden) throw new Refusal(TROUBLES[calendar ? "hidden" : "gone"]);
    await read(calendar, planner.state.getState().studio);
    const keptCalendar = { keeper: newId(), key: calendar.key, account };
    await planner.flags.set({ keptCalendar, calendarTrouble: null });
    await planner.apply(() => [setSetting("calendarKeeper", keptCalendar.keeper)]);
  }

  async function insistOn(kept: KeptCalendar): Promise<PhoneCalendar> {
    const calendar = await find(kept);
    if (typeof calendar === "string") throw new Refusal(TROUBLES[calendar]);
    return calendar;
  }

  async function removeAll(kept: KeptCalendar): Promise<void> {
    sight = undefined;
    const events = await calendars.eventsIn([await insistOn(kept)], daysEverWritten(today()));
    for (const event of [...ownAmong(events).values()].flat()) await calendars.remove(event);
  }

  async function turnOff(events: "remove" | "leave"): Promise<void> {
    const { keptCalendar, calendarTrouble } = flags();
    if (!keptCalendar) return;
    // Not in turn, so that it stops a long run of writes.
    await planner.flags.set({ keptCalendar: null, calendarTrouble: null });
    try {
      if (events === "remove") await inTurn(() => removeAll(keptCalendar));
    } catch (error) {
      await planner.flags.set({ keptCalendar, calendarTrouble });
      throw error;
    }
    // It is off already. This only keeps other devices from saying that it is on.
    if (planner.state.getState().settings.calendarKeeper === keptCalendar.keeper)
      await planner.apply(() => [setSetting("calendarKeeper", "")]).catch(log);
  }

  async function removeStrangers(): Promise<void> {
    const [{ keptCalendar }, studio] = [flags(), studioToFollow()];
    if (!keptCalendar || !studio) return;
    const seen = await read(await insistOn(keptCalendar), studio);
    for (const recordId of strangersIn(studio, seen.own))
      await carryOut(seen, { recordId, remove: seen.own.get(recordId) ?? [] });
    state.setState({ strangers: 0 });
  }

  return {
    state,
    follow: coalesced(() => inTurn(follow)),
    forget: () => void inTurn(async () => (sight = undefined)),
    turnOn: (account) => inTurn(() => turnOn(account)),
    turnOff,
    removeStrangers: () => inTurn(removeStrangers),
  };
}
