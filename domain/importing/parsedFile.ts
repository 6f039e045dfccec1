import type { ClientForm } from "../clients/clientForm";
import type { Hundredths } from "../money";
import type { Booking, Content, Shoot, Slot, Unread } from "../records";
import type { Day } from "../time";
import type { PaymentLine } from "../transfer/paymentLines";

/** Thrown for one row, card or event. Its message says why, and the rest of the file goes on. */
export class Unreadable extends Error {}

interface Placed {
  /** Such as "Row 4". No two entries of a file share it. */
  place: string;
  /** What the preview says of how it was read. */
  remark?: string;
}

/** Who a client is, where the file has the app's own keys. */
export interface Identity {
  key: string;
  /** Those of everyone in the file who has this name. */
  keysOfName: string[];
  firstPlace: string;
}

export interface Mention {
  client: ClientForm;
  identity?: Identity;
}

export interface ParsedClient extends Placed, Mention {
  kind: "client";
}

export interface ParsedBooking extends Placed {
  typeName: string;
  date: Day;
  slots: Omit<Slot, "id" | "order">[];
  fields: Partial<Booking>;
  /** What a mini-session day and its shoots have in common, with the date. */
  miniDayName?: string;
  /** From the app's own spreadsheet. A row that was copied there has that of its original. */
  key?: string;
}

export interface ParsedMiniDay extends ParsedBooking {
  kind: "miniDay";
  title: string;
}

export type { Unread };

/** How much a file says of a shoot's time, from least to most. The rest is made up. */
export const TIMINGS = ["none", "allDay", "start", "exact"] as const;
export type Timing = (typeof TIMINGS)[number];

export interface ParsedShoot extends ParsedBooking, Mention {
  kind: "shoot";
  fields: Partial<Content<Shoot>>;
  /** Undefined where the file does not say. */
  paid?: Hundredths;
  /** What counts as paid where the file says nothing of the rest. */
  depositPaid?: Hundredths;
  /** Those that the file lists one by one. `paid` includes them. */
  payments?: PaymentLine[];
  /** An unread price is 0, an unread payment counts for nothing, and an unread time is a default. */
  unread?: Unread[];
  /** Exact where it is absent. */
  timing?: Timing;
  /** A calendar's own id for it, which stays the same when it is moved. */
  uid?: string;
  /** Set for each day of an event after its first. Those are offered, and start unticked. */
  laterDay?: boolean;
}

export interface LeftOut extends Placed {
  kind: "nothing";
  remark: string;
}

export type ParsedEntry = ParsedClient | ParsedShoot | ParsedMiniDay | LeftOut;

/** Something that the file can't tell, and that has to be answered before anything is imported. */
export interface ImportQuestion {
  /** What it is about. Its answer is kept under this, however it is worded. */
  id: string;
  question: string;
  /** Each answer with its label. */
  answers: Record<string, string>;
}

/** By the question's id. */
export type GivenAnswers = Readonly<Record<string, string>>;

/** What a file holds, whatever its format. */
export interface ParsedFile {
  entries: ParsedEntry[];
  remarks: string[];
  /** What could make totals wrong if it were overlooked. */
  warnings?: string[];
  questions: ImportQuestion[];
}

export function orLeftOut<Read = ParsedEntry>(place: string, read: () => Read): Read | LeftOut {
  try {
    return read();
  } catch (error) {
    return {
      kind: "nothing",
      place,
      remark: error instanceof Unreadable ? error.message : "It is damaged.",
    };
  }
}
