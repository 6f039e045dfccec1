import {
  between,
  type Check,
  type Checks,
  isFlag,
  isNumber,
  isText,
  listOf,
  optional,
  shaped,
} from "@/utils/shape";

import type {
  BookedPackage,
  Coordinates,
  Instalment,
  Invoice,
  InvoiceLine,
  InvoicePart,
  Kind,
  Party,
  Slot,
  Tax,
  Turnaround,
} from "../records";
import { isBirthday, isClockTime, isDay } from "../time";

/**
 * How a record depends on the one that it points to. An owner hides it, restores it and purges it
 * along with itself. Both an owner and a needed record return if they were deleted in ignorance.
 */
export type Dependence = "owner" | "needed" | "mentioned";

export type ValueStyle =
  | "longText"
  | "word"
  | "money"
  | "day"
  | "clock"
  | "birthday"
  | "instant"
  | "yesOrNo"
  | "dueDays"
  | "hours"
  | "slots"
  | "items"
  | "place"
  | "package"
  | "tax"
  | "instalments";

export interface FieldDescription {
  // Plain checks, not yup: they run on every record at every launch.
  check: Check;
  /** Null for bookkeeping, which is neither shown nor reported. */
  label: string | null;
  style?: ValueStyle;
  pointsTo?: { kind: Kind; as: Dependence };
}

/** One for each field, so that the compiler notices a field that has none. */
export type FieldDescriptions<Fields> = { [Name in keyof Fields]-?: FieldDescription };

const ISO_INSTANT = /^\d{4}-\d\d-\d\dT\d\d:\d\d(:\d\d(\.\d{1,9})?)?(Z|[+-]\d\d:\d\d)$/;

export const isInstant = (value: unknown): value is string =>
  typeof value === "string" && ISO_INSTANT.test(value) && !Number.isNaN(Date.parse(value));

const isNotNegative = between(0, Number.MAX_SAFE_INTEGER);

export const isSlot = shaped<Slot>({
  id: isText,
  start: isClockTime,
  end: isClockTime,
  endsNextDay: optional(isFlag),
  label: optional(isText),
  order: isNumber,
});

const isPlace = shaped<Coordinates & { name?: string }>({
  latitude: between(-90, 90),
  longitude: between(-180, 180),
  zone: optional(isText),
  name: optional(isText),
});

const isBookedPackage = shaped<BookedPackage>({ name: isText, includes: optional(isText) });
const isTurnaround = shaped<Turnaround>({
  days: between(0, 9999),
  from: optional(isDay),
  to: optional(isDay),
});
const isTax = shaped<Tax>({ name: isText, rate: between(0, 100), added: isFlag });
const isInstalment = shaped<Instalment>({ id: isText, amount: isNotNegative, dueOn: isDay });
const isParty = shaped<Party>({
  name: isText,
  address: optional(isText),
  taxNumber: optional(isText),
  contact: optional(isText),
});
const isInvoiceLine = shaped<InvoiceLine>({
  sourceId: isText,
  title: isText,
  description: optional(isText),
  quantity: isNotNegative,
  amount: isNumber,
});
const isInvoicePart = shaped<InvoicePart>({
  partId: isText,
  title: isText,
  amount: isNotNegative,
  dueOn: isDay,
  addedAt: optional(isText),
});
const isCreditedInvoice = shaped<NonNullable<Invoice["credits"]>>({
  invoiceId: isText,
  number: isText,
  issuedOn: isDay,
});

export const field =
  (check: Check, style?: ValueStyle) =>
  (label: string | null): FieldDescription => ({ check, label, style });

export const text = field(isText);
export const longText = field(isText, "longText");
export const count = field(isNotNegative);
export const money = field(isNotNegative, "money");
export const signedMoney = field(isNumber, "money");
export const day = field(isDay, "day");
export const clock = field(isClockTime, "clock");
export const birthday = field(isBirthday, "birthday");
export const hours = field(shaped({ start: isClockTime, end: isClockTime }), "hours");
export const instant = field(isInstant, "instant");
export const flag = field(isFlag, "yesOrNo");
export const place = field(isPlace, "place");
export const bookedPackage = field(isBookedPackage, "package");
export const turnarounds = field(listOf(isTurnaround));
export const tax = field(isTax, "tax");
export const instalments = field(listOf(isInstalment), "instalments");
export const party = field(isParty);
export const invoiceLines = field(listOf(isInvoiceLine));
export const invoiceParts = field(listOf(isInvoicePart));
export const creditedInvoice = field(isCreditedInvoice);

export function pointer(label: string | null, kind: Kind, as: Dependence): FieldDescription {
  return { ...text(label), pointsTo: { kind, as } };
}

export const maybe = (required: FieldDescription): FieldDescription => ({
  ...required,
  check: optional(required.check),
});

/** The check of an object that has these fields. */
export function checkOf(fields: Record<string, FieldDescription>): Check {
  const checks = Object.entries(fields).map(([name, { check }]) => [name, check]);
  return shaped(Object.fromEntries(checks) as Checks<unknown>);
}
