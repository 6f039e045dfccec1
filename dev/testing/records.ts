import { createFormats } from "@/domain/formats";
import { NEW_STUDIO, withRecords } from "@/domain/studio";
import { instantOf, nowAt } from "@/domain/time";

export const TODAY = "2027-06-12";
export const NOW = "2027-06-12T06:00:00.000Z";
export const EARLIER = "2027-01-07T10:00:00.000Z";

/** The present, when the device's clock shows this. */
export const at = (time, day = TODAY) => nowAt(instantOf(day, time));

let serial = 0;

export function record(kind, fields) {
  return { kind, id: `${kind}-${++serial}`, updatedAt: EARLIER, deleted: false, ...fields };
}

export const client = (name, fields = {}) => record("client", { name, ...fields });

/** `slots("10:00-11:00", "11:00-12:00")`. */
export const slots = (...spans) =>
  spans.map((span, order) => ({
    id: `slot-${++serial}`,
    start: span.slice(0, 5),
    end: span.slice(6),
    order,
  }));

export const shoot = (owner, fields = {}) =>
  record("shoot", {
    clientId: owner.id,
    typeId: "type-portrait",
    date: TODAY,
    slots: slots("10:00-11:00"),
    travelMinutes: 0,
    price: 0,
    deposit: 0,
    status: "planned",
    ...fields,
  });

export const payment = (paidFor, amount, fields = {}) =>
  record("payment", { shootId: paidFor.id, amount, date: TODAY, ...fields });

export const enquiry = (asker, fields = {}) =>
  record("enquiry", { clientId: asker.id, followUpOn: TODAY, ...fields });

export const person = (owner, name, fields = {}) =>
  record("person", { [`${owner.kind}Id`]: owner.id, name, ...fields });

export const anInvoice = (fields = {}) =>
  record("invoice", {
    shootId: "none",
    number: "INV-0001",
    issuedOn: TODAY,
    seller: { name: "Linden Light" },
    buyer: { name: "Northwind" },
    shootDate: TODAY,
    lines: [],
    taxAmount: 0,
    total: 100,
    prepaid: 0,
    parts: [],
    currency: "£",
    languageTag: "en-GB",
    ...fields,
  });

/** One that bills the shoot's price, due on its day. */
export const invoiceFor = ({ id, date, price }, number, fields = {}) =>
  anInvoice({
    shootId: id,
    number,
    issuedOn: date,
    total: price,
    parts: [{ partId: "balance", title: "Balance", amount: price, dueOn: date }],
    ...fields,
  });

export const studioOf = (...records) => withRecords(NEW_STUDIO, records);

export const formats = createFormats({
  languageTag: "en-GB",
  currencySymbol: "£",
  firstWeekday: 1,
  uses24Hours: true,
});

/** For fast-check: the same cases on every run. */
export const SEEDED = { seed: 20270612, numRuns: 300 };

export const items = (...texts) =>
  texts.map((text, order) => ({ id: `item-${text}`, text, order }));

/** `timedItems("13:30 Ceremony @ Church", "With the parents")`. */
export const timedItems = (...lines) =>
  lines.map((line, order) => {
    const [, time, text, place] = /^(?:(\d\d:\d\d) )?(.*?)(?: @ (.*))?$/.exec(line);
    return { id: `item-${text}`, text, order, time, place };
  });

/** `stepItems({ "Charge batteries": -1, "Back up": 1 })`. */
export const stepItems = (daysByText, fields = {}) =>
  items(...Object.keys(daysByText)).map((item) => ({
    ...item,
    dueDays: daysByText[item.text],
    ...fields,
  }));

export const template = (title, ...texts) =>
  record("checklistTemplate", { title, items: items(...texts) });
