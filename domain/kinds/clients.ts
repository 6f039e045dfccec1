import { isText, listOf, oneOf } from "@/utils/shape";

import { CHANNELS, OUTCOMES } from "../records";
import { bookkeeping, type Described, linkedShoot, owningShoot, twinFields } from "./description";
import {
  birthday,
  bookedPackage,
  count,
  day,
  field,
  flag,
  instant,
  longText,
  maybe,
  money,
  pointer,
  text,
} from "./fields";

export const CLIENT: Described<"client"> = {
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
};

export const PERSON: Described<"person"> = {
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
};

export const ENQUIRY: Described<"enquiry"> = {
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
};

export const MESSAGE: Described<"message"> = {
  name: "message",
  fields: { title: text("Title"), body: longText("Text") },
  onToday: "all",
};

export const SENT_MESSAGE: Described<"sentMessage"> = {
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
};
