import type { Hundredths } from "../money";

/** All that a page for a client says, from top to bottom. It is plain data, and points to no record. */
export interface ClientDocument {
  title: string;
  /** Under the title: a date, a number. */
  references: string[];
  sender: { name: string; details: string };
  recipient?: Passage;
  subject?: Passage;
  /** The one figure that the reader looks for. */
  balance?: Figure & { detail?: string };
  timetable?: TimetableRow[];
  choices?: Choice[];
  lines: Line[];
  sums: Sum[];
  /** Two abreast. One without entries is left out. */
  ledgers: Ledger[];
  /** One without words is left out. */
  closing: Passage[];
}

export interface Passage {
  heading: string;
  /** A first line in bold. */
  lead?: string;
  /** Its line breaks are kept. */
  text?: string;
}

export interface TimetableRow {
  when?: string;
  what: string;
  where?: string;
  /** Set in grey, as the sunset is. */
  isAside: boolean;
}

export interface Figure {
  label: string;
  amount: Hundredths;
}

/** Something sold, or a discount. */
export interface Line extends Figure {
  description?: string;
  /** Given where there is more or less than one. */
  units?: { quantity: number; price: Hundredths };
}

/** One of the packages that a client can choose from. */
export interface Choice extends Figure {
  detail?: string;
  /** Under the amount. Its line breaks are kept. */
  terms: string;
  points: string[];
}

export interface Sum extends Figure {
  isTotal?: boolean;
}

/** Amounts by date, such as payments. */
export interface Ledger {
  heading: string;
  entries: (Figure & { when: string; remark?: string })[];
  /** Shown under two entries or more. */
  sum?: Figure;
}
