import type * as Expo from "expo-calendar/legacy";

import { palettes } from "@/constants/theme";
import { Refusal } from "@/domain/edits";
import {
  type CalendarAccount,
  type CalendarEvent,
  type FoundEvent,
  OWN_CALENDAR,
  type PhoneCalendar,
  type WholeDays,
} from "@/domain/phoneCalendar/calendars";
import { sortedBy } from "@/utils/collections";
import { createQueue } from "@/utils/queue";

import { detailsOf, foundIn, queriesFor } from "./eventDetails";

const LOCAL_ACCOUNT: CalendarAccount = { id: "local", name: "This device only", isLocal: true };
const FIRST_IOS_WITH_FREE_FORM = 17;

export interface Calendars {
  hasAccess(): Promise<boolean>;
  /** Once it has been refused, the system may say no without asking. */
  askForAccess(): Promise<boolean>;
  list(): Promise<PhoneCalendar[]>;
  accounts(): Promise<CalendarAccount[]>;
  createOwnIn(account: CalendarAccount): Promise<void>;
  /** Those on these days, and some beside them. */
  eventsIn(calendars: PhoneCalendar[], days: WholeDays): Promise<FoundEvent[]>;
  /** Resolves with the event's id. Without one it makes a new event. */
  write(calendar: PhoneCalendar, event: CalendarEvent, id?: string): Promise<string>;
  remove(event: FoundEvent): Promise<void>;
  /** Opens the system's own form. Android never says what became of it. */
  offer(event: CalendarEvent): Promise<"saved" | "closed" | "noAccess">;
}

function accountOf({ id, type, name, isLocalAccount }: Expo.Source): CalendarAccount {
  if (isLocalAccount || type === "local") return { ...LOCAL_ACCOUNT, id: id ?? LOCAL_ACCOUNT.id };
  return { id: id ?? `${type} ${name}`, name, isLocal: false };
}

function calendarOf(calendar: Expo.Calendar): PhoneCalendar {
  const account = accountOf(calendar.source);
  return {
    id: calendar.id,
    key: [calendar.id, account.id, calendar.name].join(" "),
    title: calendar.title ?? "",
    account,
    isWritable: calendar.allowsModifications,
    isHidden: calendar.isVisible === false || calendar.isSynced === false,
  };
}

const takesNoCalendar = ({ name }: CalendarAccount): Refusal =>
  new Refusal(
    `A calendar can't be added to ${name} from here. Make one named ${OWN_CALENDAR} on that account's website, wait until this device shows it, and pick the account again.`,
  );

export function createCalendars(
  expo: typeof Expo,
  platform: { OS: string; Version?: string | number },
): Calendars {
  const isAndroid = platform.OS === "android";
  // On Android all calls share one date parser, which is not safe on two threads.
  const inTurn = createQueue();

  const askForAccess = async (): Promise<boolean> =>
    (await expo.requestCalendarPermissionsAsync()).granted;

  // Without the type, iOS wants access to Reminders too.
  const list = async (): Promise<PhoneCalendar[]> =>
    (await expo.getCalendarsAsync(expo.EntityTypes.EVENT)).map(calendarOf);

  return {
    hasAccess: async () => (await expo.getCalendarPermissionsAsync()).granted,
    askForAccess,
    list,
    async accounts() {
      // Not from iOS's list of sources, which has those for Reminders and a hidden local one.
      const all = (await list()).flatMap(({ isWritable, account }) => (isWritable ? account : []));
      if (isAndroid) all.push(LOCAL_ACCOUNT);
      else if (all.length === 0)
        all.push(...(await expo.getSourcesAsync()).map(accountOf).filter(({ isLocal }) => isLocal));
      const distinct = new Map(all.map((account) => [account.id, account]));
      return sortedBy(distinct.values(), ({ isLocal }) => Number(isLocal));
    },
    async createOwnIn(account) {
      const look = { title: OWN_CALENDAR, color: palettes.light.gold };
      if (!isAndroid) {
        await expo
          .createCalendarAsync({
            ...look,
            entityType: expo.EntityTypes.EVENT,
            sourceId: account.id,
          })
          .catch((error: unknown) =>
            Promise.reject(account.isLocal ? error : takesNoCalendar(account)),
          );
        return;
      }
      // Android would store it as if the account's server had sent it, so it would never get there.
      if (!account.isLocal) throw takesNoCalendar(account);
      await expo.createCalendarAsync({
        ...look,
        name: OWN_CALENDAR,
        source: { name: OWN_CALENDAR, type: "LOCAL", isLocalAccount: true },
        ownerAccount: OWN_CALENDAR,
        accessLevel: expo.CalendarAccessLevel.OWNER,
        isVisible: true,
        isSynced: true,
      });
    },
    async eventsIn(calendars, days) {
      const ids = calendars.map(({ id }) => id);
      if (ids.length === 0) return [];
      const answers = await Promise.all(
        queriesFor(days, isAndroid).map((query) =>
          inTurn(() => expo.getEventsAsync(ids, ...query)),
        ),
      );
      // iOS drops the ids that it does not know, and with none left it searches every calendar.
      return answers
        .flat()
        .filter(({ calendarId }) => ids.includes(calendarId))
        .map((event) => foundIn(event, isAndroid));
    },
    write(calendar, event, id) {
      const details = { ...detailsOf(event, isAndroid), availability: expo.Availability.BUSY };
      return inTurn(() =>
        id ? expo.updateEventAsync(id, details) : expo.createEventAsync(calendar.id, details),
      );
    },
    remove: ({ id, repeats }) => inTurn(() => expo.deleteEventAsync(id, { futureEvents: repeats })),
    async offer(event) {
      const needsAccess =
        !isAndroid && parseInt(String(platform.Version), 10) < FIRST_IOS_WITH_FREE_FORM;
      if (needsAccess && !(await askForAccess())) return "noAccess";
      const { action } = await expo.createEventInCalendarAsync(detailsOf(event, isAndroid));
      return action === "saved" ? "saved" : "closed";
    },
  };
}
