import { sortedBy } from "@/utils/collections";
import { fold } from "@/utils/text";

import { marksInHeading } from "./currencyMarks";

export const MOST_COLUMNS = 300;

export type Subject = "clients" | "shoots";

interface Meaning {
  label: string;
  /** Its usual headings, as a pattern over folded words. */
  headings: string;
  onlyShoots?: true;
}

const WHOSE = "((client|customer|contact|primary)s? )?";
const WHAT = "((shoot|session|event|job|booking|project|wedding) )?";
const UNIT = "(h|hrs?|hours|mins?|minutes)";
const PAID = "(paid|received)";
const DEPOSIT = "(deposit|retainer)";
const REST = "(balance|remainder|final payment)";

/** The first that matches a heading is taken. */
export const COLUMNS = {
  name: {
    label: "Name",
    headings: `${WHOSE}(full |display )?names?|clients?|customers?|couple|bride( (and )?groom)?|namn|navn|nom|nombre|naam|kunde?|cliente`,
  },
  firstName: {
    label: "First name",
    headings: `${WHOSE}(first|given) ?name|first|forename|fornamn|vorname|prenom`,
  },
  middleName: { label: "Middle name", headings: "(middle|additional) name" },
  lastName: {
    label: "Last name",
    headings: `${WHOSE}(last|family) ?name|last|surname|efternamn|nachname`,
  },
  company: { label: "Company", headings: "(company|organi[sz]ation|business)( 1)?( name)?" },
  mobile: { label: "Mobile", headings: `${WHOSE}(mobile?|cell|handy)( ?phone)?( number| no)?` },
  phoneKind: { label: "Phone type", headings: "phone \\d+ (label|type)" },
  phone: {
    label: "Phone",
    headings: `${WHOSE}((home|work|business|other|main|company main) )?(phone|tel|telephone|telefono?)( number| no)?( \\d+)?( value)?|contact (number|no)`,
  },
  email: { label: "E-mail", headings: `${WHOSE}(e ?)?(mail|post)( \\d+)?( address| value)?` },
  social: {
    label: "Social handle",
    headings: "(social( media)?|instagram|insta|ig|facebook|tiktok)( handle)?|handle",
  },
  birthday: { label: "Birthday", headings: `${WHOSE}(birth ?(day|date)|date of birth|dob)` },
  address: {
    label: "Client's address",
    headings:
      "((client|customer|contact)s?|billing|invoice|postal|mailing|home) address|address 1 formatted",
  },
  taxNumber: { label: "Tax number", headings: `${WHOSE}((tax|vat|gst) (number|no|id)|abn)` },
  clientKey: { label: "Client key", headings: "client key" },
  shootKey: { label: "Shoot key", headings: "shoot key", onlyShoots: true },
  clientNotes: { label: "About the client", headings: "about the client", onlyShoots: true },
  date: {
    label: "Date",
    headings: `${WHAT}(start )?date( time)?|date of (the )?(shoot|session|event|wedding)|when|datum|dato|fecha`,
    onlyShoots: true,
  },
  duration: {
    label: "Duration",
    headings: `${WHAT}((duration|length|coverage)( (in )?${UNIT})?|(time (in )?)?${UNIT}( booked| of coverage)?)|dauer|langd|duree|duracion`,
    onlyShoots: true,
  },
  start: {
    label: "Start",
    headings: `${WHAT}(starts?( time)?|times?)|from|begins?|tid|uhrzeit`,
    onlyShoots: true,
  },
  end: {
    label: "End",
    headings: `${WHAT}(ends?|finish)( date)?( time)?|to|until|slut|ende`,
    onlyShoots: true,
  },
  slots: { label: "Time slots", headings: "(time )?slots", onlyShoots: true },
  type: {
    label: "Shoot type",
    headings: `${WHAT}type?|type of (shoot|session)|session|shoot|category|service`,
    onlyShoots: true,
  },
  location: {
    label: "Location",
    headings: `${WHAT}(location|venue|address)|place|where|plats|ort`,
    onlyShoots: true,
  },
  travel: { label: "Travel minutes", headings: "travel (minutes|mins?|time)", onlyShoots: true },
  price: {
    label: "Price",
    headings: `${WHAT}(total |package )?(price|fee|cost|amount)|total|pris|preis|prix|precio`,
    onlyShoots: true,
  },
  discount: { label: "Discount", headings: "discount( amount)?|rabatt", onlyShoots: true },
  deposit: {
    label: "Deposit",
    headings: `${DEPOSIT}( amount| due| required)?|handpenning|anzahlung`,
    onlyShoots: true,
  },
  depositPaid: {
    label: "Deposit paid",
    headings: `${DEPOSIT} (${PAID}|status)|paid deposit`,
    onlyShoots: true,
  },
  balancePaid: {
    label: "Balance paid",
    headings: `${REST} (${PAID}|status)|paid in full|fully paid`,
    onlyShoots: true,
  },
  paid: {
    label: "Amount paid",
    headings: "(amount |total )?(paid|received)( amount| to date| so far)?|betalt|bezahlt",
    onlyShoots: true,
  },
  depositPaidOn: {
    label: "Deposit paid on",
    headings: `${DEPOSIT} (${PAID} on|(${PAID} )?date)|date ${DEPOSIT} ${PAID}`,
    onlyShoots: true,
  },
  balancePaidOn: {
    label: "Balance paid on",
    headings: `${REST} ${PAID} (on|date)|date ${REST} ${PAID}`,
    onlyShoots: true,
  },
  paidOn: {
    label: "Paid on",
    headings: "paid (on|date)|date paid|payment date|date of payment",
    onlyShoots: true,
  },
  balance: {
    label: "Remaining balance",
    headings:
      "(remaining |outstanding )?balance( due| amount)?|remaining|outstanding|amount due|owed|owes",
    onlyShoots: true,
  },
  refunded: {
    label: "Refunded",
    headings: "(amount )?refund(s|ed)?( amount)?",
    onlyShoots: true,
  },
  payments: { label: "Payment history", headings: "payment history", onlyShoots: true },
  currency: {
    label: "Currency",
    headings: "currency( code)?|valuta|wahrung|devise|moneda",
    onlyShoots: true,
  },
  paymentStatus: {
    label: "Payment status",
    headings: "(payment|paid|invoice) status",
    onlyShoots: true,
  },
  status: { label: "Shoot status", headings: `${WHAT}status`, onlyShoots: true },
  cancelled: { label: "Cancelled", headings: "(date )?cancell?ed( on)?", onlyShoots: true },
  dueDate: {
    label: "Balance due on",
    headings: "balance due (on|date)|payment due( date)?",
    onlyShoots: true,
  },
  turnaround: { label: "Turnaround days", headings: "turnaround( days)?", onlyShoots: true },
  delivered: { label: "Delivered on", headings: "(date )?delivered( on)?", onlyShoots: true },
  gallery: { label: "Gallery link", headings: "gallery( link| url)?", onlyShoots: true },
  coordinates: { label: "Coordinates", headings: "coordinates|gps", onlyShoots: true },
  miniDay: { label: "Mini-session day", headings: "mini session day", onlyShoots: true },
  slotPrice: { label: "Slot price", headings: "slot price", onlyShoots: true },
  slotDeposit: { label: "Slot deposit", headings: "slot deposit", onlyShoots: true },
  notes: {
    label: "Notes",
    headings: "notes?|comments?|remarks?|description|details|anteckningar|notizen",
  },
} satisfies Record<string, Meaning>;

export type Column = keyof typeof COLUMNS;

/** What each column of a table holds. Null for one that is left over. */
export type Mapping = (Column | null)[];

const ALL = Object.keys(COLUMNS) as Column[];
const PATTERNS = ALL.map((column) => ({
  column,
  pattern: new RegExp(`^(?:${COLUMNS[column].headings})$`),
}));

export function columnsFor(subject: Subject): Column[] {
  return ALL.filter((column) => subject === "shoots" || !("onlyShoots" in COLUMNS[column]));
}

/** A heading counts with what it has in brackets, as in "Travel (min)", or without, and without a currency. */
export function recognise(heading: string): Column | null {
  const currency = marksInHeading(heading).at(-1);
  const spellings = [
    currency ? heading.slice(0, heading.lastIndexOf(currency)).replace(/ in $/i, "") : "",
    heading,
    heading.replace(/[([].*/s, ""),
    heading.replace(/([a-z])([A-Z])/g, "$1 $2"),
  ].map((text) =>
    fold(text)
      .replace(/'/g, "")
      .replace(/[^a-z\d]+/g, " ")
      .trim(),
  );
  return (
    PATTERNS.find(({ pattern }) => spellings.some((spelling) => pattern.test(spelling)))?.column ??
    null
  );
}

const REPEATABLE: Mapping = ["mobile", "phoneKind", "phone", "email", "social", "notes", null];

/** Gives a column a meaning, and takes it from any other if only one can have it. */
export function withMeaning(mapping: Mapping, position: number, column: Column | null): Mapping {
  return mapping.map((other, at) =>
    at === position ? column : other === column && !REPEATABLE.includes(column) ? null : other,
  );
}

/**
 * Vaguest first. "Total" beats "Fee", which is only a part of it, "Amount paid" beats "Paid?", and
 * "Wedding date" beats "Date", which is then the day of the enquiry.
 */
const VAGUE_HEADINGS = [
  /^\W*(booking date|end date|deposit due|balance due|bride|session|shoot|address|cost|amount|paid)\W*$/i,
  /^\W*(((shoot|session|package) )?(fee|price)|date|datum|when)\W*$/i,
];

/** Where two headings could mean the same, the first is taken, unless it is the vaguer. */
export function guessMapping(header: string[]): Mapping {
  function precision(position: number): number {
    const rank = VAGUE_HEADINGS.findIndex((vague) => vague.test(header[position] ?? ""));
    return rank < 0 ? VAGUE_HEADINGS.length : rank;
  }
  return sortedBy([...header.keys()].reverse(), precision).reduce<Mapping>(
    (mapping, position) => withMeaning(mapping, position, recognise(header[position] ?? "")),
    header.map(() => null),
  );
}

export function guessSubject(mapping: Mapping): Subject {
  const has = (...columns: Column[]): boolean => columns.some((column) => mapping.includes(column));
  return has("date") &&
    (has("price", "start", "type", "location", "paid") || !has("mobile", "phone", "email"))
    ? "shoots"
    : "clients";
}
