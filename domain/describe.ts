import { fieldOf } from "@/utils/json";
import { capitalised, counted, dotted } from "@/utils/text";

import { itemInWords, liveItems } from "./checklists/items";
import { birthdayInWords } from "./clients/birthdays";
import { clientNameOf } from "./clients/clientList";
import { whenOff } from "./daysOff";
import { dueDaysInWords } from "./followUp/terms";
import type { Formats } from "./formats";
import { invoiceName } from "./invoices/invoices";
import type { FieldDescription, ValueStyle } from "./kinds/fields";
import { descriptionOf, isKnownKind } from "./kinds/kinds";
import { toHundredths } from "./money";
import { taxLabel } from "./payments/bill";
import { coordinatesInWords } from "./places/coordinates";
import type {
  BookedPackage,
  ChecklistItem,
  Instalment,
  KnownRecord,
  Settings,
  Slot,
  Tax,
} from "./records";
import { shootInWords } from "./shoots/shootList";
import type { Span } from "./shoots/slots";
import type { Studio } from "./studio";
import type { Birthday, ClockTime, Day } from "./time";

export interface Surroundings {
  studio: Studio;
  formats: Formats;
  today: Day;
}

export const kindName = (kind: string): string =>
  isKnownKind(kind) ? descriptionOf(kind).name : "other item";

/** `2 shoots`, `3 people`. */
export const countedKind = (count: number, kind: string): string =>
  counted(count, kindName(kind), isKnownKind(kind) ? descriptionOf(kind).plural : undefined);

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
  if (record.kind === "invoice") return invoiceName(record);
  if (record.kind === "dayOff") return dotted(record.reason, whenOff(record, formats));
  if (record.kind === "enquiry") return clientNameOf(studio, record);
  if (record.kind !== "shoot") return `${capitalised(kindName(record.kind))}s`;
  const deletedClient = studio.trash.get(record.clientId);
  const name = deletedClient?.kind === "client" ? deletedClient.name : clientNameOf(studio, record);
  return `${name}, ${formats.shortDay(record.date)}`;
}

export const taxInWords = (tax: Tax, formats: Formats): string =>
  `${taxLabel(tax, formats)}, ${tax.added ? "added" : "included"}`;

const STYLES: Record<ValueStyle, (value: never, around: Surroundings) => string> = {
  longText: String,
  word: capitalised,
  money: (amount: number, { formats }) => formats.money(toHundredths(amount)),
  day: (day: Day, { formats }) => formats.mediumDay(day),
  clock: (time: ClockTime, { formats }) => formats.time(time),
  birthday: (birthday: Birthday, { formats }) => birthdayInWords(birthday, formats),
  instant: (instant: string, { formats, today }) => formats.moment(instant, today),
  yesOrNo: (yes: boolean) => (yes ? "Yes" : "No"),
  dueDays: dueDaysInWords,
  hours: (hours: Span, { formats }) => formats.timeSpan(hours),
  slots: (slots: Slot[], { formats }) =>
    slots.map((slot) => dotted(formats.timeSpan(slot), slot.label)).join("\n"),
  items: (items: ChecklistItem[], { formats }) =>
    liveItems({ items })
      .map((item) => (item.done ? "✓ " : "") + itemInWords(item, formats))
      .join("\n"),
  package: ({ name }: BookedPackage) => name,
  tax: (tax: Tax, { formats }) => taxInWords(tax, formats),
  instalments: (instalments: Instalment[], { formats }) =>
    instalments
      .map(({ amount, dueOn }) =>
        dotted(formats.money(toHundredths(amount)), formats.shortDay(dueOn)),
      )
      .join("\n"),
  place: (place: Settings["home"]) => dotted(place?.name, coordinatesInWords(place)),
};

/** A field's value in a photographer's words. Empty where there is none. */
export function valueInWords(
  source: object,
  [name, { check, style, pointsTo }]: [string, FieldDescription],
  around: Surroundings,
): string {
  const value = fieldOf(source, name) ?? undefined;
  if (value === undefined || !check(value)) return "";
  if (!pointsTo) return style ? STYLES[style](value as never, around) : String(value);
  const target = around.studio[pointsTo.kind].get(String(value));
  return target ? titleOf(target, around) : `Deleted ${kindName(pointsTo.kind)}`;
}
