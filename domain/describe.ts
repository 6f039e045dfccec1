import { capitalised, dotted } from "@/utils/text";

import { liveItems } from "./checklists/items";
import { clientNameOf } from "./clients/clientList";
import { dueDaysInWords } from "./followUp/terms";
import type { Formats } from "./formats";
import { toHundredths } from "./money";
import { coordinatesInWords } from "./places/coordinates";
import type { Content, Kind, KnownRecord, RecordOf } from "./records";
import { shootInWords } from "./shoots/shootList";
import { typeOf } from "./shoots/shootTypes";
import type { Studio } from "./studio";
import type { Day } from "./time";

export interface Surroundings {
  studio: Studio;
  formats: Formats;
  today: Day;
}

export const KIND_NAMES: Record<Kind, string> = {
  client: "client",
  shootType: "shoot type",
  shoot: "shoot",
  payment: "payment",
  checklistTemplate: "checklist",
  shootChecklist: "shoot checklist",
  note: "note",
  reminder: "reminder",
  expense: "expense",
  miniDay: "mini-session day",
  dayOff: "time off",
  settings: "setting",
};

/** What a record is called in a list of records of any kind. */
export function titleOf(record: KnownRecord, { studio, formats }: Surroundings): string {
  if ("title" in record) return record.title;
  if ("name" in record) return record.name;
  if ("amount" in record) {
    return dotted(
      formats.money(toHundredths(record.amount)),
      "category" in record ? record.category : shootInWords(studio, record.shootId, formats),
    );
  }
  if (record.kind === "dayOff") return dotted(record.reason, formats.dayRange(record));
  if (record.kind !== "shoot") return capitalised(KIND_NAMES[record.kind]);
  const deletedClient = studio.trash.get(record.clientId);
  const name = deletedClient?.kind === "client" ? deletedClient.name : clientNameOf(studio, record);
  return `${name}, ${formats.shortDay(record.date)}`;
}

/** The fields of all kinds together. */
type Fields = { [K in Kind]: (content: Required<Content<RecordOf<K>>>) => void }[Kind] extends (
  all: infer All,
) => void
  ? All
  : never;

/** A label, with a way to show the value where it is not plain text. Null for bookkeeping. */
type Wording<Value> = string | [string, (value: Value, around: Surroundings) => string] | null;

const money = (amount: number, { formats }: Surroundings): string =>
  formats.money(toHundredths(amount));
const day = (date: Day, { formats }: Surroundings): string => formats.mediumDay(date);

const WORDINGS: { [Name in keyof Fields]: Wording<Fields[Name]> } = {
  name: "Name",
  title: "Title",
  phone: "Phone",
  email: "E-mail",
  social: "Social handle",
  clientId: ["Client", (clientId, { studio }) => clientNameOf(studio, { clientId })],
  typeId: ["Shoot type", (typeId, { studio }) => typeOf(studio, { typeId }).name],
  shootId: ["Shoot", (id, { studio, formats }) => shootInWords(studio, id, formats) ?? ""],
  date: ["Date", day],
  slots: [
    "Time",
    (slots, { formats }) =>
      slots.map((slot) => dotted(formats.timeSpan(slot), slot.label)).join("\n"),
  ],
  from: ["From", day],
  to: ["To", day],
  reason: "Reason",
  location: "Location",
  coordinates: ["Coordinates", coordinatesInWords],
  home: ["Home place", (home) => dotted(home.name, coordinatesInWords(home))],
  travelMinutes: "Travel minutes",
  price: ["Price", money],
  deposit: ["Deposit", money],
  amount: ["Amount", money],
  method: "Method",
  category: "Category",
  dueDays: ["Balance due", dueDaysInWords],
  turnaroundDays: "Turnaround in days",
  deliveredOn: ["Delivered", day],
  galleryUrl: "Gallery link",
  studioName: "Studio name",
  studioDetails: "Contact details",
  howToPay: "How to pay",
  status: ["Shoot status", capitalised],
  items: [
    "Items",
    (items) =>
      liveItems({ items })
        .map(({ text, done }) => (done ? `✓ ${text}` : text))
        .join("\n"),
  ],
  dueAt: ["Due", (instant, { formats, today }) => formats.moment(instant, today)],
  done: ["Done", (done) => (done ? "Yes" : "No")],
  body: "Body",
  note: "Note",
  notes: "Notes",
  appearance: ["Appearance", capitalised],
  currency: "Currency symbol",
  defaultTravelMinutes: "Default travel minutes",
  builtIn: null,
  confirmedOn: null,
  createdAt: null,
  turnaroundSince: null,
  deletedWithClient: null,
  importKey: null,
  miniDayId: null,
  phoneNormalized: null,
  templateId: null,
};

export interface Difference {
  label: string;
  earlier: string;
  current: string;
}

/** Where two versions differ, in a photographer's words. */
export function compare(
  earlier: KnownRecord,
  current: KnownRecord | undefined,
  around: Surroundings,
): Difference[] {
  return Object.entries(WORDINGS as Record<string, Wording<unknown>>).flatMap(([name, wording]) => {
    if (!wording) return [];
    const [label, show] = typeof wording === "string" ? [wording, String] : wording;
    const shown = (record: object = {}): string => {
      const value: unknown = Reflect.get(record, name);
      return value === undefined || value === null ? "" : show(value, around);
    };
    return shown(earlier) === shown(current)
      ? []
      : { label, earlier: shown(earlier), current: shown(current) };
  });
}
