import type { Conflict, DeleteReceipt, SettingRecord } from "./app";
import type { Expense, Extra, Invoice, Package, Payment } from "./billing";
import type { Client, Enquiry, Message, Person, SentMessage } from "./clients";
import type { Envelope } from "./envelope";
import type { DayOff, MiniDay, Shoot, ShootType } from "./shoots";
import type { ChecklistTemplate, Note, Reminder, ShootChecklist, Snooze } from "./workspace";

export * from "./app";
export type * from "./billing";
export * from "./clients";
export * from "./envelope";
export * from "./shoots";
export type * from "./workspace";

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
