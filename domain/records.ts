import type { Amount } from "./money";
import type { Birthday, ClockTime, Day } from "./time";

/** An instant as `toISOString` writes it, so that stamps compare as text. */
export type Stamp = string;

export const DAWN_OF_TIME: Stamp = "1970-01-01T00:00:00.000Z";

/** When an edit was made, in milliseconds, and on which device. The device is "" where unknown. */
export type EditStamp = [time: number, device: string];

/** Which edit gave each field its value. A record has none until it is first edited. */
export interface FieldStamps {
  /** The `updatedAt` that these are true for. An app that knows nothing of them outdates them. */
  at: number;
  /** The time of every field that is not listed. */
  rest: number;
  fields: Record<string, EditStamp>;
  /** The last edit of each device that no field shows any more. */
  seen?: EditStamp[];
}

/** What merging goes by, in a record or a checklist's item. */
export interface Version {
  updatedAt: Stamp;
  deleted: boolean;
  stamps?: FieldStamps;
}

/** What every record has, whatever its kind. Fields that this version does not know ride along. */
export interface Envelope extends Version {
  kind: string;
  id: string;
  /** Set while it is deleted because its making was undone. */
  undone?: boolean;
}

/** For what two devices can each have imported from the same file. */
export interface TwinMarks {
  /** The other copy, while the user has yet to say whether the two are one. */
  twinOf?: string;
  /** Set once the user has said that it is no copy. */
  keptApart?: boolean;
  /** Set while it is deleted because it was merged into this record. */
  mergedInto?: string;
}

export interface Client extends Envelope, TwinMarks {
  kind: "client";
  name: string;
  phone?: string;
  phoneNormalized?: string;
  email?: string;
  social?: string;
  address?: string;
  taxNumber?: string;
  birthday?: Birthday;
  /** What messages call them, where their name suggests something else. */
  greeting?: string;
  /** What an import knew it by, so that the same file adds nothing even after edits. */
  importKey?: string;
  /** The event's title that it was named by. While that is its name, a later file may know better. */
  assumedName?: string;
  /** Counts the imports that changed it. Its stamp tells their edits from the user's. */
  importEdits?: number;
  notes?: string;
  createdAt?: Stamp;
}

/** Someone beside the client. A client's, such as a child, is at each of their shoots. */
export interface Person extends Envelope {
  kind: "person";
  /** It has this or `shootId`. */
  clientId?: string;
  shootId?: string;
  name: string;
  role?: string;
  phone?: string;
  /** In the future for a baby who is expected. */
  birthday?: Birthday;
}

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

export interface Package extends Envelope {
  kind: "package";
  typeId: string;
  name: string;
  price: Amount;
  deposit: Amount;
  minutes?: number;
  includes?: string;
}

/** A booking's copy, which later changes to the price list leave alone. */
export type BookedPackage = Pick<Package, "name" | "includes">;

export interface Tax {
  name: string;
  /** In percent. */
  rate: number;
  /** Whether it comes on top of prices. Otherwise they include it. */
  added: boolean;
}

export interface Instalment {
  id: string;
  amount: Amount;
  dueOn: Day;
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

export const OUTCOMES = ["booked", "lost"] as const;
export type Outcome = (typeof OUTCOMES)[number];

/** Someone who has asked, and not booked. It counts in no total, and takes no time. */
export interface Enquiry extends Envelope {
  kind: "enquiry";
  clientId: string;
  followUpOn: Day;
  typeId?: string;
  date?: Day;
  package?: BookedPackage;
  price?: Amount;
  /** Where they heard of the photographer. */
  source?: string;
  notes?: string;
  /** Read it with `outcomeOf`. */
  outcome?: Outcome;
  /** The shoot that it became, or that was postponed. Read it with `shootOfEnquiry`. */
  shootId?: string;
  /** Set if it stands for a postponed shoot: the status which that had. */
  postponedAs?: "planned" | "confirmed";
  /** The mini-session day on whose waiting list it is. */
  miniDayId?: string;
  /** Until then, Today leaves out a slot that has opened for them. */
  offerPutOffUntil?: Day;
  /** The client's shoots on its day that are known to be other jobs. */
  otherShootIds?: string[];
  quotedOn?: Day;
  createdAt?: Stamp;
}

/** Something sold beside a shoot's price, or a discount on it. */
export interface Extra extends Envelope {
  kind: "extra";
  shootId: string;
  title: string;
  /** For one. Negative for a discount. */
  amount: Amount;
  quantity?: number;
  /** Otherwise it is part of the balance. */
  dueOn?: Day;
  createdAt?: Stamp;
}

export interface Payment extends Envelope {
  kind: "payment";
  shootId: string;
  /** Negative for a refund. */
  amount: Amount;
  date: Day;
  /** How much of a refund comes off the shoot's total, tax included. */
  takesOff?: Amount;
  method?: string;
  note?: string;
  createdAt?: Stamp;
  /** Counts a shoot's payments of one amount. Two with one number were entered unaware of each other. */
  number?: number;
  /** Set if it came from a file. Read it with `importedPayments`, since 1.0 did not say. */
  imported?: boolean;
}

/** The studio or its client, as an invoice names them. */
export interface Party {
  name: string;
  address?: string;
  taxNumber?: string;
  contact?: string;
}

export interface InvoiceLine {
  /** What it bills: an extra's id, "price" or "refunds". */
  sourceId: string;
  title: string;
  description?: string;
  quantity: number;
  /** For one, with tax unless that is added. */
  amount: Amount;
}

/** A share of an invoice that falls due on one day. */
export interface InvoicePart {
  /** The part of the shoot's plan whose place it takes. */
  partId: string;
  title: string;
  amount: Amount;
  dueOn: Day;
  /** When it came on top of an earlier invoice. */
  addedAt?: Stamp;
}

export interface Numbering {
  number: string;
  /** Counts the times that the user has set a first number. */
  series?: number;
  /** Follows the number, where another device may have given out the same. */
  mark?: string;
  /** Set until the number is final, and may be shown. */
  pending?: boolean;
}

/** An invoice or a credit note. It holds a copy of all that it says, so that nothing can change it. */
export interface Invoice extends Envelope, Numbering {
  kind: "invoice";
  shootId: string;
  issuedOn: Day;
  createdAt?: Stamp;
  /** Makes it a credit note, whose amounts are negative. */
  credits?: { invoiceId: string; number: string; issuedOn: Day };
  seller: Party;
  buyer: Party;
  /** What the shoot's client was called, who may not be the buyer. It is not printed. */
  clientName?: string;
  /** The client's own, such as an order number. */
  reference?: string;
  shootDate: Day;
  location?: string;
  lines: InvoiceLine[];
  tax?: Tax;
  /** The part of the total that is tax. */
  taxAmount: Amount;
  total: Amount;
  /** How much of it had been paid when it was issued. */
  prepaid: Amount;
  /** In date order. They come to the total, and a credit note has none. */
  parts: InvoicePart[];
  /** Set if it was given so many days, in place of the shoot's plan. */
  daysToPay?: number;
  howToPay?: string;
  note?: string;
  currency: string;
  /** The device's, which set the spelling of amounts and dates, and the size of the paper. */
  languageTag: string;
  region?: string;
}

export interface Expense extends Envelope {
  kind: "expense";
  date: Day;
  amount: Amount;
  category: string;
  shootId?: string;
  note?: string;
}

export interface ChecklistItem {
  id: string;
  text: string;
  order: number;
  done?: boolean;
  /** On the shoot's clock. It makes its list a run sheet. */
  time?: ClockTime;
  place?: string;
  /** From the shoot's day, and negative before it. It makes the item a step. */
  dueDays?: number;
  /** The day on which a shoot's step was attached, or given its day. */
  datedOn?: Day;
  putOffUntil?: Day;
  /** The message whose sending ticks it. */
  messageId?: string;
  /** Where it is absent, the list's stamp applies. */
  updatedAt?: Stamp;
  /** A deleted item stays in its list, or a merge would revive it. */
  deleted?: boolean;
  stamps?: FieldStamps;
}

export interface ChecklistTemplate extends Envelope {
  kind: "checklistTemplate";
  title: string;
  items: ChecklistItem[];
}

export interface ShootChecklist extends Envelope {
  kind: "shootChecklist";
  shootId: string;
  templateId?: string;
  title: string;
  items: ChecklistItem[];
}

export type Checklist = ChecklistTemplate | ShootChecklist;

export interface Note extends Envelope {
  kind: "note";
  title: string;
  body: string;
  shootId?: string;
}

export interface Reminder extends Envelope {
  kind: "reminder";
  title: string;
  /** An instant, unlike a shoot's times. */
  dueAt: string;
  shootId?: string;
  done: boolean;
}

/** Keeps one of a shoot's items out of Needs attention for a while. */
export interface Snooze extends Envelope {
  kind: "snooze";
  shootId: string;
  /** The kind of attention. */
  about: string;
  /** The day on which it returns. */
  until: Day;
}

/** A text for clients. Its details, such as `{date}`, are filled in for each shoot. */
export interface Message extends Envelope {
  kind: "message";
  title: string;
  body: string;
}

export const CHANNELS = ["text", "email", "share", "copy"] as const;
export type Channel = (typeof CHANNELS)[number];

/** That a message left the app. Each time is a record, so that two devices both keep theirs. */
export interface SentMessage extends Envelope {
  kind: "sentMessage";
  shootId: string;
  messageId: string;
  /** The message's, at the time. */
  title: string;
  sentAt: Stamp;
  channel: Channel;
  /** Set if the system said that it was sent. Otherwise it was only handed to another app. */
  confirmed?: boolean;
  /** The start and the place that it told of, if it did. They show whether the shoot has moved since. */
  shootStart?: string;
  shootPlace?: string;
  /** The step that it ticked. */
  checklistId?: string;
  itemId?: string;
}

export const APPEARANCES = ["system", "light", "dark"] as const;
export type Appearance = (typeof APPEARANCES)[number];

export interface Settings {
  appearance: Appearance;
  /** Unset while the app follows the device. */
  currency?: string;
  defaultTravelMinutes: number;
  /** These five stand on documents. */
  studioName: string;
  studioAddress: string;
  taxNumber: string;
  studioDetails: string;
  howToPay: string;
  /** What a new booking copies. */
  tax?: Tax;
  /** Where the light is worked out for a shoot that has no coordinates. */
  home?: Coordinates & { name?: string };
  /** Stands for the one device that keeps the shoots in its calendar. Empty if none does. */
  calendarKeeper: string;
}

/** Carries one setting, so that devices which change different ones do not undo each other. */
export interface SettingRecord extends Envelope, Partial<Settings> {
  kind: "settings";
}

/** A value that was overruled by someone who had not seen it. It is deleted once it has been shown. */
export interface Conflict extends Envelope {
  kind: "conflict";
  recordKind: string;
  recordId: string;
  itemId?: string;
  /** By field. Null for one that was empty. */
  values: Record<string, unknown>;
  enteredAt: Stamp;
  /** For an edit that met a delete: the whole record, in case it is purged before anyone looks. */
  version?: Envelope;
  /** Where a delete is in question: the kind of record that needs this one. */
  neededBy?: string;
}

/** Lists what depended on a record as it was deleted. It outlasts the purge, and holds no content. */
export interface DeleteReceipt extends Envelope {
  kind: "deleteReceipt";
  /** By id, the time of the last edit that the device knew of. */
  dependents: Record<string, unknown>;
}

export type KnownRecord =
  | Client
  | Person
  | ShootType
  | Shoot
  | Enquiry
  | Package
  | Extra
  | Payment
  | Invoice
  | ChecklistTemplate
  | ShootChecklist
  | Note
  | Reminder
  | Snooze
  | Message
  | SentMessage
  | Expense
  | MiniDay
  | DayOff
  | SettingRecord
  | Conflict
  | DeleteReceipt;
export type Kind = KnownRecord["kind"];
export type RecordOf<K extends Kind> = Extract<KnownRecord, { kind: K }>;

/** A record's own fields, without the envelope. */
export type Content<R extends Envelope> = Omit<R, keyof Envelope>;

/**
 * What a form has to store: each of its fields under the same name, but for those `Elsewhere`. So
 * one that is never saved does not compile.
 */
export type Saved<R, Form, Elsewhere extends keyof Form = never> = Partial<R> & {
  [Name in Exclude<keyof Form, Elsewhere>]: Name extends keyof R ? R[Name] : never;
};
