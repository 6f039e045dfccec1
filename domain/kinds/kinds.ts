import { isObject } from "@/utils/json";
import { between, isNumber, isText, listOf, oneOf } from "@/utils/shape";

import {
  APPEARANCES,
  type Booking,
  CHANNELS,
  type ChecklistItem,
  type Content,
  type Envelope,
  type Kind,
  OUTCOMES,
  type RecordOf,
  SHOOT_STATUSES,
  type Terms,
  type TwinMarks,
} from "../records";
import type { Day } from "../time";
import {
  birthday,
  bookedPackage,
  checkOf,
  clock,
  count,
  creditedInvoice,
  day,
  field,
  type FieldDescription,
  type FieldDescriptions,
  flag,
  hours,
  instalments,
  instant,
  invoiceLines,
  invoiceParts,
  isSlot,
  longText,
  maybe,
  money,
  party,
  place,
  pointer,
  signedMoney,
  tax,
  text,
  turnarounds,
} from "./fields";

/** All that checks, comparisons, merging, deleting and the launch cache know of a kind. */
interface KindDescription<R, Fields> {
  name: string;
  /** Where it is not the name with an s. */
  plural?: string;
  fields: FieldDescriptions<Fields>;
  /** Fields that must agree. An edit to one counts as an edit to all, so no merge mixes them. */
  together?: (keyof Fields)[][];
  /** Which ones Today needs, beside those that are linked to what it shows. */
  onToday: "all" | "none" | { days(record: R): { from: Day; to: Day } };
  /** Kept by the app for its own sake, so it is never counted or listed among the user's. */
  internal?: true;
}

const dueDays = field(between(-9999, 9999), "dueDays");

export const ITEM_FIELDS: FieldDescriptions<Omit<ChecklistItem, "stamps">> = {
  id: text(null),
  text: text("Item"),
  order: field(isNumber)(null),
  done: maybe(flag("Done")),
  time: maybe(clock("Time")),
  place: maybe(text("Place")),
  dueDays: maybe(dueDays("Day")),
  datedOn: maybe(day(null)),
  putOffUntil: maybe(day(null)),
  messageId: maybe(text(null)),
  updatedAt: maybe(instant(null)),
  deleted: maybe(flag(null)),
};

const items = field(listOf(checkOf(ITEM_FIELDS)), "items")("Items");
const bookkeeping = maybe(text(null));
const linkedShoot = maybe(pointer("Shoot", "shoot", "mentioned"));
const owningShoot = pointer("Shoot", "shoot", "owner");

const bookingFields: FieldDescriptions<Booking> = {
  typeId: pointer("Shoot type", "shootType", "needed"),
  date: day("Date"),
  slots: field(listOf(isSlot, 1), "slots")("Time"),
  location: maybe(text("Location")),
  coordinates: maybe(place("Coordinates")),
  travelMinutes: count("Travel minutes"),
  package: maybe(bookedPackage("Package")),
  price: money("Price"),
  deposit: money("Deposit"),
};

const bookingGroups: (keyof Booking)[][] = [
  ["package", "price", "deposit"],
  ["location", "coordinates"],
];

const termFields: FieldDescriptions<Terms> = {
  dueDays: maybe(dueDays("Balance due")),
  turnaroundDays: maybe(field(between(0, 9999))("Turnaround in days")),
};

const twinFields: FieldDescriptions<TwinMarks> = {
  twinOf: bookkeeping,
  keptApart: maybe(flag(null)),
  mergedInto: bookkeeping,
};

const DESCRIPTIONS: { [K in Kind]: KindDescription<RecordOf<K>, Content<RecordOf<K>>> } = {
  client: {
    name: "client",
    fields: {
      name: text("Name"),
      phone: maybe(text("Phone")),
      phoneNormalized: bookkeeping,
      email: maybe(text("E-mail")),
      social: maybe(text("Social handle")),
      address: maybe(text("Address")),
      taxNumber: maybe(text("Tax number")),
      greeting: maybe(text("Greeting")),
      birthday: maybe(birthday("Birthday")),
      notes: maybe(longText("Notes")),
      importKey: bookkeeping,
      assumedName: bookkeeping,
      importEdits: maybe(count(null)),
      createdAt: bookkeeping,
      ...twinFields,
    },
    together: [["phone", "phoneNormalized"]],
    onToday: "none",
  },
  person: {
    name: "person",
    plural: "people",
    fields: {
      clientId: maybe(pointer("Client", "client", "owner")),
      shootId: maybe(owningShoot),
      name: text("Name"),
      role: maybe(text("Role")),
      phone: maybe(text("Phone")),
      birthday: maybe(birthday("Birthday")),
    },
    together: [["clientId", "shootId"]],
    onToday: "none",
  },
  shootType: {
    name: "shoot type",
    fields: {
      name: text("Name"),
      builtIn: maybe(flag(null)),
      hidden: maybe(flag("Hidden")),
      ...termFields,
      turnaroundSince: maybe(day(null)),
      earlierTurnarounds: maybe(turnarounds(null)),
      checklistIds: maybe(field(listOf(isText))(null)),
    },
    together: [["turnaroundDays", "turnaroundSince", "earlierTurnarounds"]],
    onToday: "all",
  },
  shoot: {
    name: "shoot",
    fields: {
      clientId: pointer("Client", "client", "needed"),
      ...bookingFields,
      ...termFields,
      miniDayId: maybe(pointer("Mini-session day", "miniDay", "needed")),
      miniDate: maybe(day(null)),
      miniPlace: bookkeeping,
      knownOverlaps: maybe(field(listOf(isText))(null)),
      status: field(oneOf(SHOOT_STATUSES), "word")("Shoot status"),
      confirmedOn: maybe(day(null)),
      tax: maybe(tax("Tax")),
      instalments: maybe(instalments("Instalments")),
      depositDueOn: maybe(day("Deposit due")),
      dueNotBefore: maybe(day(null)),
      movedEarlierOn: maybe(day(null)),
      deliveredOn: maybe(day("Delivered")),
      galleryUrl: maybe(text("Gallery link")),
      notes: maybe(longText("Notes")),
      createdAt: bookkeeping,
      ...twinFields,
      deletedWithClient: maybe(flag(null)),
      importKey: bookkeeping,
      unread: maybe(field(listOf(isText))(null)),
      assumed: maybe(field(isObject)(null)),
      alikeBefore: maybe(count(null)),
      importEdits: maybe(count(null)),
    },
    together: [...bookingGroups, ["status", "confirmedOn"], ["miniDayId", "miniDate"]],
    onToday: { days: ({ date }) => ({ from: date, to: date }) },
  },
  enquiry: {
    name: "enquiry",
    plural: "enquiries",
    fields: {
      clientId: pointer("Client", "client", "owner"),
      date: maybe(day("Date")),
      typeId: maybe(pointer("Shoot type", "shootType", "mentioned")),
      package: maybe(bookedPackage("Package")),
      price: maybe(money("Price")),
      source: maybe(text("Source")),
      followUpOn: day("Follow up"),
      notes: maybe(longText("Notes")),
      outcome: maybe(field(oneOf(OUTCOMES), "word")("Outcome")),
      shootId: linkedShoot,
      miniDayId: maybe(pointer("Mini-session day", "miniDay", "mentioned")),
      postponedAs: maybe(field(oneOf(["planned", "confirmed"] as const))(null)),
      offerPutOffUntil: maybe(day(null)),
      otherShootIds: maybe(field(listOf(isText))(null)),
      quotedOn: maybe(day(null)),
      createdAt: bookkeeping,
    },
    together: [
      ["package", "price"],
      ["outcome", "shootId"],
    ],
    onToday: "none",
  },
  package: {
    name: "package",
    fields: {
      typeId: pointer("Shoot type", "shootType", "owner"),
      name: text("Name"),
      price: money("Price"),
      deposit: money("Deposit"),
      minutes: maybe(count("Length in minutes")),
      includes: maybe(longText("Includes")),
    },
    together: [["price", "deposit"]],
    onToday: "none",
  },
  extra: {
    name: "extra",
    fields: {
      shootId: owningShoot,
      title: text("Title"),
      amount: signedMoney("Amount"),
      quantity: maybe(count("Quantity")),
      dueOn: maybe(day("Due")),
      createdAt: bookkeeping,
    },
    onToday: "none",
  },
  payment: {
    name: "payment",
    fields: {
      shootId: owningShoot,
      amount: signedMoney("Amount"),
      date: day("Date"),
      takesOff: maybe(money("Taken off the total")),
      method: maybe(text("Method")),
      note: maybe(text("Note")),
      createdAt: bookkeeping,
      number: maybe(count(null)),
      imported: maybe(flag(null)),
    },
    together: [["amount", "takesOff", "number"]],
    onToday: "none",
  },
  invoice: {
    name: "invoice",
    fields: {
      shootId: pointer(null, "shoot", "mentioned"),
      number: text(null),
      series: maybe(count(null)),
      mark: bookkeeping,
      pending: maybe(flag(null)),
      issuedOn: day(null),
      createdAt: bookkeeping,
      credits: maybe(creditedInvoice(null)),
      seller: party(null),
      buyer: party(null),
      clientName: bookkeeping,
      reference: bookkeeping,
      shootDate: day(null),
      location: bookkeeping,
      lines: invoiceLines(null),
      tax: maybe(tax(null)),
      taxAmount: signedMoney(null),
      total: signedMoney(null),
      prepaid: money(null),
      parts: invoiceParts(null),
      daysToPay: maybe(count(null)),
      howToPay: bookkeeping,
      note: bookkeeping,
      currency: text(null),
      languageTag: text(null),
      region: bookkeeping,
    },
    onToday: "none",
  },
  checklistTemplate: { name: "checklist", fields: { title: text("Title"), items }, onToday: "all" },
  shootChecklist: {
    name: "shoot checklist",
    fields: { shootId: owningShoot, templateId: bookkeeping, title: text("Title"), items },
    onToday: "none",
  },
  note: {
    name: "note",
    fields: { title: text("Title"), body: longText("Body"), shootId: linkedShoot },
    onToday: "none",
  },
  reminder: {
    name: "reminder",
    fields: {
      title: text("Title"),
      dueAt: instant("Due"),
      shootId: linkedShoot,
      done: flag("Done"),
    },
    onToday: "none",
  },
  snooze: {
    name: "put-off item",
    // Only mentioned, since putting something off is no reason to bring a deleted shoot back.
    fields: { shootId: pointer(null, "shoot", "mentioned"), about: text(null), until: day(null) },
    onToday: "none",
    internal: true,
  },
  message: {
    name: "message",
    fields: { title: text("Title"), body: longText("Text") },
    onToday: "all",
  },
  sentMessage: {
    name: "message to a client",
    plural: "messages to clients",
    fields: {
      shootId: owningShoot,
      messageId: text(null),
      title: text(null),
      sentAt: instant(null),
      channel: field(oneOf(CHANNELS))(null),
      confirmed: maybe(flag(null)),
      shootStart: bookkeeping,
      shootPlace: bookkeeping,
      checklistId: bookkeeping,
      itemId: bookkeeping,
    },
    together: [["checklistId", "itemId"]],
    onToday: "none",
    internal: true,
  },
  miniDay: {
    name: "mini-session day",
    fields: { title: text("Title"), ...bookingFields, ...twinFields, importKey: bookkeeping },
    together: bookingGroups,
    onToday: { days: ({ date }) => ({ from: date, to: date }) },
  },
  dayOff: {
    name: "time off",
    fields: {
      from: day("From"),
      to: day("To"),
      hours: maybe(hours("Hours")),
      reason: maybe(text("Reason")),
    },
    together: [["from", "to", "hours"]],
    onToday: { days: (timeOff) => timeOff },
  },
  expense: {
    name: "expense",
    fields: {
      date: day("Date"),
      amount: money("Amount"),
      category: text("Category"),
      shootId: linkedShoot,
      note: maybe(text("Note")),
    },
    onToday: "none",
  },
  settings: {
    name: "setting",
    fields: {
      studioName: maybe(text("Studio name")),
      studioAddress: maybe(text("Studio address")),
      taxNumber: maybe(text("Tax number")),
      studioDetails: maybe(text("Contact details")),
      howToPay: maybe(text("How to pay")),
      tax: maybe(tax("Tax")),
      home: maybe(place("Home place")),
      appearance: maybe(field(oneOf(APPEARANCES), "word")("Appearance")),
      currency: maybe(text("Currency symbol")),
      defaultTravelMinutes: maybe(count("Default travel minutes")),
      calendarKeeper: bookkeeping,
    },
    onToday: "all",
  },
  conflict: {
    name: "earlier version",
    fields: {
      recordKind: text(null),
      recordId: text(null),
      itemId: bookkeeping,
      values: field(isObject)(null),
      enteredAt: instant(null),
      version: maybe(field(isObject)(null)),
      neededBy: bookkeeping,
    },
    onToday: "all",
    internal: true,
  },
  deleteReceipt: {
    name: "delete receipt",
    fields: { dependents: field(isObject)(null) },
    onToday: "none",
    internal: true,
  },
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
