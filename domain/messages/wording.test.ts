import assert from "node:assert/strict";
import { test } from "node:test";

import fc from "fast-check";

import {
  at,
  client,
  formats,
  payment,
  record,
  SEEDED,
  shoot,
  slots,
  studioOf,
} from "@/dev/testing/records";

import { filledMailLink, filledTextLink } from "../clients/contactLinks";
import { BOOKED, BUILT_IN_MESSAGES, PAYMENT_DUE } from "./builtInMessages";
import { detailsOf } from "./details";
import { greetingFor } from "./greeting";
import { messageFormSchema } from "./messageForm";
import { DETAILS, fillIn, rewordingProblem, withPlaceholder } from "./placeholders";

const couple = client("Amara and Tom Okafor");
const wedding = shoot(couple, {
  typeId: "type-wedding",
  date: "2027-06-19",
  location: "Lakeside Manor",
  package: { name: "Full day" },
  price: 3000,
  deposit: 800,
  status: "confirmed",
  confirmedOn: "2027-01-08",
  instalments: [{ id: "march", amount: 1200, dueOn: "2027-03-01" }],
});
const settings = Object.entries({ studioName: "Harbour Light", howToPay: "Account 1234" }).map(
  ([name, value]) => record("settings", { id: `settings-${name}`, [name]: value }),
);

const detailsOn = (day, paid = 0, changes = {}) =>
  detailsOf(
    studioOf(couple, ...settings, payment(wedding, paid)),
    { ...wedding, ...changes },
    at("12:00", day),
    formats,
  );

test("a confirmation has the booking, the deposit, its day and how to pay", () => {
  assert.deepEqual(fillIn(BOOKED.body, detailsOn("2027-01-08")).split("\n\n"), [
    "Hi Amara and Tom,",
    "Thank you for booking! Your wedding is on Saturday 19 June.\nTime: 10:00–11:00\nPlace: Lakeside Manor\nPackage: Full day\nTotal: £3,000",
    "The next payment is the deposit of £800, due on Friday 15 January.\nHow to pay: Account 1234",
    "I'm looking forward to it!\nHarbour Light",
  ]);
});

test("a first booking in a new studio still makes a whole message", () => {
  assert.equal(
    fillIn(
      BOOKED.body,
      detailsOf(studioOf(couple), shoot(couple, { date: "2028-01-08" }), at("08:00"), formats),
    ),
    "Hi Amara and Tom,\n\nThank you for booking! Your portrait shoot is on Saturday 8 January 2028.\nTime: 10:00–11:00\n\nI'm looking forward to it!",
  );
});

test("a reminder asks for what is due by now, or else the next part", () => {
  for (const [day, paid, expected, changes] of [
    ["2027-01-08", 0, "the deposit of £800, due on confirmation,", { status: "planned" }],
    ["2027-01-20", 500, "the last £300 of the deposit, due on Friday 15 January,"],
    ["2027-01-20", 800, "the instalment of £1,200, due on Monday 1 March,"],
    ["2027-03-01", 800, "the instalment of £1,200, due today,"],
    ["2027-03-02", 0, "£2,000 (the deposit of £800 and the instalment of £1,200), due now,"],
    ["2027-06-20", 2000, "the balance of £1,000, due on the day,"],
    ["2028-01-02", 2000, "the balance of £1,000, due on Saturday 12 June 2027,", { dueDays: -7 }],
  ]) {
    assert.equal(
      /about (.*) for your/.exec(fillIn(PAYMENT_DUE.body, detailsOn(day, paid, changes)))[1],
      expected,
    );
  }
  assert.doesNotMatch(fillIn(BOOKED.body, detailsOn("2027-03-02", 3000)), /pay/);
});

test("a few times are listed, many make one span, and a made-up one is not passed on", () => {
  const times = ["09:00-09:30", "10:00-10:30", "11:00-11:30", "12:00-12:30"];
  const timeWith = (changes) => detailsOn("2027-01-08", 0, changes).time;
  assert.equal(timeWith({ slots: slots(...times.slice(0, 2)) }), "09:00–09:30 and 10:00–10:30");
  assert.equal(timeWith({ slots: slots(...times) }), "09:00–12:30");
  assert.equal(timeWith({ assumed: { end: "11:00" } }), "10:00");
  assert.equal(timeWith({ assumed: { start: "10:00", end: "11:00" } }), undefined);
});

test("a sentence that can't be filled is left out, and nothing else", () => {
  const details = { name: "{date} $&", date: "1 May", shoot: "wedding", place: "High St." };
  for (const [body, expected] of [
    ["Hi {name}, see you on { Date }.", "Hi {date} $&, see you on 1 May."],
    ["One. It is {totl}. Two {date. Three date}! Four.", "One. Four."],
    ["Thanks! It is approx. {total}, incl. VAT. Bye.", "Thanks! Bye."],
    ["Hello.\n\nHow to pay:\n{how to pay}\n\nBye", "Hello.\n\nBye"],
    ["Hello.\nTotal: {total}\n\nBye\n{studio name}", "Hello.\n\nBye"],
    ["{shoot} at {place}. Be early.", "Wedding at High St. Be early."],
  ]) {
    assert.equal(fillIn(body, details), expected);
  }
});

test("whatever is missing or mistyped, just the whole sentences remain", () => {
  const part = fc.oneof(
    fc.constantFrom("with", "e.g. This", "at 9.30", "{nmae}", "{}", "{date", "{constructor}"),
    fc.constantFrom(...DETAILS).map((detail) => `{${detail}}`),
  );
  const sentence = fc.record({
    parts: fc.array(part, { maxLength: 3 }),
    stop: fc.constantFrom(".", "!", "?"),
    gap: fc.constantFrom(" ", "\n", "\n\n"),
  });
  const value = fc.constantFrom(undefined, " ", "Mara", "{name}", "{total", "$& $1", "St. Anne");
  const anyDetails = fc.record(Object.fromEntries(DETAILS.map((detail) => [detail, value])));
  fc.assert(
    fc.property(fc.array(sentence), anyDetails, (sentences, details) => {
      const written = (parts, stop) => ["Start", ...parts].join(" ") + stop;
      const expected = sentences.flatMap(({ parts, stop }) => {
        const values = parts.map((each) =>
          each.startsWith("{")
            ? details[DETAILS.find((detail) => each === `{${detail}}`)]?.trim()
            : each,
        );
        return values.every(Boolean) ? written(values, stop) : [];
      });
      const filled = fillIn(
        sentences.map(({ parts, stop, gap }) => written(parts, stop) + gap).join(""),
        details,
      );
      assert.equal(filled.replace(/\n\n?/g, " "), expected.join(" "));
    }),
    SEEDED,
  );
});

test("a mistyped placeholder can't be saved, and none can be typed into a filled message", () => {
  for (const message of BUILT_IN_MESSAGES) assert.ok(messageFormSchema.isValidSync(message));
  assert.throws(
    () => messageFormSchema.validateSync({ title: "A", body: "Hi {nmae}" }),
    /“{nmae}” can't/,
  );
  assert.match(rewordingProblem("Hi Mara, on {date}", "Hi Mara,"), /{date}/);
  assert.equal(rewordingProblem("Hello {date},", "Hi {date},"), undefined);
});

test("a detail goes in at the caret, apart from the words around it", () => {
  assert.deepEqual(withPlaceholder("Hi you,", { start: 3, end: 6 }, "name"), {
    body: "Hi {name},",
    caret: 9,
  });
  assert.equal(withPlaceholder("onat", { start: 2, end: 2 }, "date").body, "on {date} at");
});

test("people are greeted by their first names, and others by the whole", () => {
  for (const [name, greeting = name] of [
    ["Mara Lind", "Mara"],
    ["Amara and Tom Okafor", "Amara and Tom"],
    ["Amara Okafor & Tom Berg", "Amara and Tom"],
    ["Anna, Bo and Cy Berg", "Anna, Bo and Cy"],
    ["Lind, Mara", "Mara"],
    ["van der Berg, Anna", "Anna"],
    ["Tom Berg, Jr.", "Tom"],
    ["Mara Lind, PhD", "Mara"],
    ["Mara Lind (slow to pay, and late)", "Mara"],
    ["The Berg family", "Berg family"],
    ["Northwind Studio"],
    ["Smith & Sons Ltd."],
    ["Mr and Mrs Okafor"],
    ["J. Smith"],
    ["王芳"],
  ]) {
    assert.equal(greetingFor(name), greeting);
  }
});

test("what a user typed stays text in a link", () => {
  const body = "50% & more?\n&bcc=x@example.com #1 + 😀";
  const text = new URL(filledTextLink("+44 7700 900123?body=x", body));
  assert.deepEqual([text.pathname, ...text.searchParams], ["+447700900123", ["body", body]]);
  assert.deepEqual(
    [...new URL(filledMailLink("a@example.com?cc=b", "A\nB&C", body)).searchParams],
    [
      ["subject", "A B&C"],
      ["body", body.replace("\n", "\r\n")],
    ],
  );
});
