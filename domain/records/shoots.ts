import type { Amount } from "../money";
import type { ClockTime, Day } from "../time";
import type { BookedPackage, Instalment, Tax } from "./billing";
import type { Envelope, Stamp, TwinMarks } from "./envelope";

/** In days from the shoot. A type has the defaults, and a shoot its own. */
export interface Terms {
  /** Negative for a balance that is due before the shoot. A type's is copied at booking. */
  dueDays?: number;
  turnaroundDays?: number;
}

/** A type's turnaround, with the days on which it held. */
export interface Turnaround {
  days: number;
  from?: Day;
  to?: Day;
}

export interface ShootType extends Envelope, Terms {
  kind: "shootType";
  name: string;
  builtIn?: boolean;
  /** The editors don't offer it. Its shoots keep it. */
  hidden?: boolean;
  /** A deadline before this day had passed when the turnaround was set, and does not count. */
  turnaroundSince?: Day;
  /** Work that came into the editing queue under one of these stays there. */
  earlierTurnarounds?: Turnaround[];
  /** The templates that each new booking gets a copy of. */
  checklistIds?: string[];
}

export interface Slot {
  id: string;
  start: ClockTime;
  end: ClockTime;
  endsNextDay?: boolean;
  label?: string;
  order: number;
}

export const SHOOT_STATUSES = ["planned", "confirmed", "completed", "cancelled"] as const;
export type ShootStatus = (typeof SHOOT_STATUSES)[number];

export interface Coordinates {
  latitude: number;
  longitude: number;
  /** `Europe/Helsinki`. Chosen near a border; otherwise the zone is looked up. */
  zone?: string;
}

/** What a shoot and a mini-session day both have. */
export interface Booking {
  typeId: string;
  date: Day;
  slots: Slot[];
  location?: string;
  coordinates?: Coordinates;
  travelMinutes: number;
  package?: BookedPackage;
  price: Amount;
  deposit: Amount;
}

/** Its price and deposit are for one slot. Each booking is an ordinary shoot that points to it. */
export interface MiniDay extends Envelope, Booking, TwinMarks {
  kind: "miniDay";
  title: string;
  importKey?: string;
}

/** Both ends are included. */
export interface DayOff extends Envelope {
  kind: "dayOff";
  from: Day;
  to: Day;
  /** For part of one day. Read it with `hoursOf`. */
  hours?: { start: ClockTime; end: ClockTime };
  reason?: string;
}

/** What an imported row had a cell for that could not be read, such as "TBC". The cell is in the notes. */
export type Unread = "price" | "paid" | "time";

/** What an import made up where its file said nothing. While a value stands, a later file may fill it in. */
export interface Assumed {
  start?: ClockTime;
  end?: ClockTime;
  status?: ShootStatus;
}

export interface Shoot extends Envelope, Booking, Terms, TwinMarks {
  kind: "shoot";
  clientId: string;
  /** Read it with `miniDayOf`. */
  miniDayId?: string;
  /** The date that its mini-session day gave it. While it keeps that, it belongs to the day. */
  miniDate?: Day;
  /** The location that its day gave it. Any other is its own, and no sign that it was left behind. */
  miniPlace?: string;
  /** The shoots that it overlapped when the user gave it its time. Unset if 1.0 or an import did. */
  knownOverlaps?: string[];
  status: ShootStatus;
  /** Set if it was confirmed after it was booked. */
  confirmedOn?: Day;
  tax?: Tax;
  instalments?: Instalment[];
  /** In place of a week after confirming. */
  depositDueOn?: Day;
  /** Set by a move or another type, so that the balance is not overdue from before it. */
  dueNotBefore?: Day;
  /** The day on which it was last given an earlier date. No step is overdue from before that. */
  movedEarlierOn?: Day;
  deliveredOn?: Day;
  galleryUrl?: string;
  notes?: string;
  createdAt?: Stamp;
  /** Set while the shoot is deleted because its client is, so that the two return together. */
  deletedWithClient?: boolean;
  importKey?: string;
  /** Read it with `unreadOf`. */
  unread?: Unread[];
  assumed?: Assumed;
  /** How many shoots of its name and start its import could see. It is a copy of none of them. */
  alikeBefore?: number;
  importEdits?: number;
}
