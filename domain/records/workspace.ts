import type { ClockTime, Day } from "../time";
import type { Envelope, FieldStamps, Stamp } from "./envelope";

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
