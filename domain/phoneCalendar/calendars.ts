// The phone's calendars, as the app sees them on either platform.
import type { Period } from "../places/clocks";
import type { Day } from "../time";

export const OWN_CALENDAR = "Shutterday";

export interface CalendarAccount {
  id: string;
  name: string;
  /** Its calendars never leave the device. */
  isLocal: boolean;
}

export interface PhoneCalendar {
  id: string;
  /** What to remember it by. On a restored phone, its id may be another calendar's. */
  key: string;
  title: string;
  account: CalendarAccount;
  isWritable: boolean;
  /** Unticked, or with its sync off. Android then answers as if it had no events. */
  isHidden: boolean;
}

/** Both ends are included. */
export interface WholeDays {
  firstDay: Day;
  lastDay: Day;
}

export interface CalendarEvent {
  title: string;
  location: string;
  notes: string;
  when: Period | WholeDays;
  /** Unset for the device's. It is only written: iOS gives back an abbreviation. */
  zone?: string;
  link?: string;
}

export interface FoundEvent extends CalendarEvent {
  /** The same for each time that an event repeats. */
  id: string;
  repeats?: boolean;
  /** Marked as free, or called off. */
  leavesFree?: boolean;
}

export const isWholeDays = (when: CalendarEvent["when"]): when is WholeDays => "firstDay" in when;

export const hasOwnName = ({ title }: PhoneCalendar): boolean =>
  title.trim().toLowerCase() === OWN_CALENDAR.toLowerCase();

/** All but the app's own, be that this device's or one that another device keeps. */
export const othersAmong = (calendars: PhoneCalendar[], ownKey?: string): PhoneCalendar[] =>
  calendars.filter((calendar) => calendar.key !== ownKey && !hasOwnName(calendar));
