import type { Envelope, Kind } from "../records";
import { CONFLICT, DELETE_RECEIPT, SETTINGS } from "./app";
import { EXPENSE, EXTRA, INVOICE, PACKAGE, PAYMENT } from "./billing";
import { CLIENT, ENQUIRY, MESSAGE, PERSON, SENT_MESSAGE } from "./clients";
import type { Described, KindDescription } from "./description";
import type { FieldDescription } from "./fields";
import { DAY_OFF, MINI_DAY, SHOOT, SHOOT_TYPE } from "./shoots";
import { CHECKLIST_TEMPLATE, NOTE, REMINDER, SHOOT_CHECKLIST, SNOOZE } from "./workspace";

const DESCRIPTIONS: { [K in Kind]: Described<K> } = {
  client: CLIENT,
  person: PERSON,
  shootType: SHOOT_TYPE,
  shoot: SHOOT,
  enquiry: ENQUIRY,
  package: PACKAGE,
  extra: EXTRA,
  payment: PAYMENT,
  invoice: INVOICE,
  checklistTemplate: CHECKLIST_TEMPLATE,
  shootChecklist: SHOOT_CHECKLIST,
  note: NOTE,
  reminder: REMINDER,
  snooze: SNOOZE,
  message: MESSAGE,
  sentMessage: SENT_MESSAGE,
  miniDay: MINI_DAY,
  dayOff: DAY_OFF,
  expense: EXPENSE,
  settings: SETTINGS,
  conflict: CONFLICT,
  deleteReceipt: DELETE_RECEIPT,
};

export const KINDS = Object.keys(DESCRIPTIONS) as Kind[];

export const isKnownKind = (kind: string): kind is Kind => Object.hasOwn(DESCRIPTIONS, kind);

type AnyDescription = KindDescription<Envelope, Record<string, unknown>>;

export const descriptionOf = (kind: Kind): AnyDescription => DESCRIPTIONS[kind] as AnyDescription;

export const isInternal = (kind: string): boolean =>
  isKnownKind(kind) && descriptionOf(kind).internal === true;

/** Empty for a kind that only a newer app knows. */
export const fieldsOf = (kind: string): Record<string, FieldDescription> =>
  isKnownKind(kind) ? descriptionOf(kind).fields : {};

/** The field, and those that change together with it. */
export function groupOf(kind: string, name: string): string[] {
  const groups = isKnownKind(kind) ? descriptionOf(kind).together : undefined;
  return groups?.find((group) => group.includes(name)) ?? [name];
}

/** Two editors' changes to such a field are merged line by line. */
export const isLongText = (kind: string, name: string): boolean =>
  fieldsOf(kind)[name]?.style === "longText";
