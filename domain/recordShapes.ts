import { isObject } from "@/utils/json";
import {
  between,
  type Check,
  type Checks,
  isFlag,
  isNumber,
  isText,
  listOf,
  oneOf,
  optional,
  shaped,
} from "@/utils/shape";

import {
  APPEARANCES,
  type Booking,
  type ChecklistItem,
  type ChecklistTemplate,
  type Client,
  type Content,
  type Coordinates,
  type DayOff,
  type Envelope,
  type Expense,
  type Kind,
  type KnownRecord,
  type MiniDay,
  type Note,
  type Payment,
  type Reminder,
  type Settings,
  type Shoot,
  SHOOT_STATUSES,
  type ShootChecklist,
  type ShootType,
  type Slot,
  type Terms,
} from "./records";
import { isClockTime, isDay } from "./time";

// Plain checks, not yup: they run on every record at every launch.
const maybeText = optional(isText);
const maybeFlag = optional(isFlag);
const isNotNegative = between(0, Number.MAX_SAFE_INTEGER);

const ISO_INSTANT = /^\d{4}-\d\d-\d\dT\d\d:\d\d(:\d\d(\.\d{1,9})?)?(Z|[+-]\d\d:\d\d)$/;

export const isInstant = (value: unknown): value is string =>
  typeof value === "string" && ISO_INSTANT.test(value) && !Number.isNaN(Date.parse(value));

const isSlot = shaped<Slot>({
  id: isText,
  start: isClockTime,
  end: isClockTime,
  endsNextDay: maybeFlag,
  label: maybeText,
  order: isNumber,
});

const isItem = shaped<ChecklistItem>({
  id: isText,
  text: isText,
  order: isNumber,
  done: maybeFlag,
  updatedAt: optional(isInstant),
  deleted: maybeFlag,
});

const coordinateChecks: Checks<Coordinates> = {
  latitude: between(-90, 90),
  longitude: between(-180, 180),
  zone: maybeText,
};

const bookingChecks: Checks<Booking> = {
  typeId: isText,
  date: isDay,
  slots: listOf(isSlot, 1),
  location: maybeText,
  coordinates: optional(shaped(coordinateChecks)),
  travelMinutes: isNotNegative,
  price: isNotNegative,
  deposit: isNotNegative,
};

const termChecks: Checks<Terms> = {
  dueDays: optional(between(-9999, 9999)),
  turnaroundDays: optional(between(0, 9999)),
};

const shapes: Record<Kind, Check> = {
  client: shaped<Content<Client>>({
    name: isText,
    phone: maybeText,
    phoneNormalized: maybeText,
    email: maybeText,
    social: maybeText,
    importKey: maybeText,
    notes: maybeText,
    createdAt: maybeText,
  }),
  shootType: shaped<Content<ShootType>>({
    name: isText,
    builtIn: maybeFlag,
    ...termChecks,
    turnaroundSince: optional(isDay),
  }),
  shoot: shaped<Content<Shoot>>({
    clientId: isText,
    ...bookingChecks,
    ...termChecks,
    miniDayId: maybeText,
    confirmedOn: optional(isDay),
    deliveredOn: optional(isDay),
    galleryUrl: maybeText,
    status: oneOf(SHOOT_STATUSES),
    notes: maybeText,
    createdAt: maybeText,
    deletedWithClient: maybeFlag,
    importKey: maybeText,
  }),
  payment: shaped<Content<Payment>>({
    shootId: isText,
    amount: isNumber,
    date: isDay,
    method: maybeText,
    note: maybeText,
    createdAt: maybeText,
  }),
  checklistTemplate: shaped<Content<ChecklistTemplate>>({ title: isText, items: listOf(isItem) }),
  shootChecklist: shaped<Content<ShootChecklist>>({
    shootId: isText,
    templateId: maybeText,
    title: isText,
    items: listOf(isItem),
  }),
  note: shaped<Content<Note>>({ title: isText, body: isText, shootId: maybeText }),
  reminder: shaped<Content<Reminder>>({
    title: isText,
    dueAt: isInstant,
    shootId: maybeText,
    done: isFlag,
  }),
  miniDay: shaped<Content<MiniDay>>({ ...bookingChecks, title: isText, importKey: maybeText }),
  dayOff: shaped<Content<DayOff>>({ from: isDay, to: isDay, reason: maybeText }),
  expense: shaped<Content<Expense>>({
    date: isDay,
    amount: isNotNegative,
    category: isText,
    shootId: maybeText,
    note: maybeText,
  }),
  settings: shaped<Settings>({
    studioName: maybeText,
    studioDetails: maybeText,
    howToPay: maybeText,
    home: optional(shaped({ ...coordinateChecks, name: maybeText })),
    appearance: optional(oneOf(APPEARANCES)),
    currency: maybeText,
    defaultTravelMinutes: optional(isNotNegative),
  }),
};

export const KINDS = Object.keys(shapes) as Kind[];

export function isKnownKind(kind: string): kind is Kind {
  return Object.hasOwn(shapes, kind);
}

export function isEnvelope(value: unknown): value is Envelope {
  return isObject(value) && isText(value.kind) && isText(value.id) && isText(value.updatedAt);
}

/** Whether the screens can show this record. One that they can't is still kept and passed on. */
export function isReadable(record: Envelope): record is KnownRecord {
  return isKnownKind(record.kind) && shapes[record.kind](record);
}

export function areSettings(value: unknown): value is Partial<Settings> {
  return shapes.settings(value);
}
