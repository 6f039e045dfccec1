import { isObject } from "@/utils/json";
import { between, isText, listOf, oneOf } from "@/utils/shape";

import { type Booking, SHOOT_STATUSES, type Terms } from "../records";
import { bookkeeping, type Described, dueDays, twinFields } from "./description";
import {
  bookedPackage,
  count,
  day,
  field,
  type FieldDescriptions,
  flag,
  hours,
  instalments,
  isSlot,
  longText,
  maybe,
  money,
  place,
  pointer,
  tax,
  text,
  turnarounds,
} from "./fields";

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

export const SHOOT_TYPE: Described<"shootType"> = {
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
};

export const SHOOT: Described<"shoot"> = {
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
};

export const MINI_DAY: Described<"miniDay"> = {
  name: "mini-session day",
  fields: { title: text("Title"), ...bookingFields, ...twinFields, importKey: bookkeeping },
  together: bookingGroups,
  onToday: { days: ({ date }) => ({ from: date, to: date }) },
};

export const DAY_OFF: Described<"dayOff"> = {
  name: "time off",
  fields: {
    from: day("From"),
    to: day("To"),
    hours: maybe(hours("Hours")),
    reason: maybe(text("Reason")),
  },
  together: [["from", "to", "hours"]],
  onToday: { days: (timeOff) => timeOff },
};
