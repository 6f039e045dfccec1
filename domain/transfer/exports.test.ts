import assert from "node:assert/strict";
import { test } from "node:test";

import { deviceWith } from "@/dev/testing/device";
import { importInto } from "@/dev/testing/importing";
import { client, formats, payment, record, shoot, slots, studioOf } from "@/dev/testing/records";

import { createFormats } from "../formats";
import { ownCalendar, wholeCalendar } from "./calendarFile";
import { clientsCsv, paymentsCsv, shootsCsv } from "./spreadsheets";

const sum = client("=1+1", {
  phone: "+46 70 111 22 33",
  social: "@sum",
  address: "Pier 4\nBristol",
  taxNumber: "0123456789",
  notes: 'Says "hi";\nthen, leaves',
});
const evas = ["0701", "0702"].map((phone) => client("Eva Berg", { phone }));
const newborn = record("shootType", { name: "Newborn" });
const group = shoot(sum, {
  typeId: newborn.id,
  coordinates: { latitude: -33.85, longitude: 151.2 },
  dueDays: -14,
  turnaroundDays: 0,
  deliveredOn: "2027-07-01",
  galleryUrl: "https://example.com/a",
  miniDayId: "minis",
  price: 1200.5,
  deposit: 200,
  travelMinutes: 35,
  location: "-3",
  notes: "'Private'",
  status: "cancelled",
  slots: [
    { ...slots("10:00-11:00")[0], label: "Class 1b" },
    { ...slots("20:00-01:00")[0], endsNextDay: true },
  ],
});
const records = [
  { ...group, kind: "miniDay", id: "minis", title: "Minis" },
  record("dayOff", { from: "2027-07-01", to: "2027-07-03" }),
  sum,
  ...evas,
  client("'t Hart"),
  client("'=x"),
  newborn,
  group,
  payment(group, 300),
  payment(group, -100.25, { note: "@home" }),
  ...[...evas, client("Gone")].map((owner, day) =>
    shoot(owner, { date: `2020-01-0${day + 1}`, price: 5 }),
  ),
];
const studio = studioOf(...records);

test("what a user typed stays text in a spreadsheet, and amounts stay numbers", async () => {
  assert.match(
    (await clientsCsv(studio, formats)).join(""),
    /^\uFEFFName,.*Eva Berg,\u200E0701,.*'=1\+1,\u200E\+46 70 111 22 33,,'@sum,/s,
  );
  assert.match(
    (await paymentsCsv(studio, formats)).join(""),
    /2027-06-12,Refund,-100.25,,'@home,'=1\+1/,
  );
});

for (const languageTag of ["en-GB", "de-DE"]) {
  test(`in ${languageTag}, exported clients and shoots import back unchanged, and add nothing where they came from`, async () => {
    const local = createFormats({ languageTag, currencySymbol: "€" });
    const files = (from) => Promise.all([clientsCsv(from, local), shootsCsv(from, local)]);
    const lines = async (from) =>
      (await files(from)).map((file) => file.join("").split("\r\n").sort());
    for (const device of [await deviceWith(), await deviceWith(records)]) {
      for (const file of await files(studio)) await importInto(device, file);
      assert.deepEqual(await lines(device.studio()), await lines(studio));
    }
  });
}

test("a calendar file keeps its ids when a shoot moves, keeps text as text, and is known again", async () => {
  const file = ownCalendar(studio, { ...group, location: "A, B\r\nEND:VEVENT" });
  const uids = (text) => text.match(/^UID:.*/gm);
  assert.deepEqual(uids(ownCalendar(studio, { ...group, date: "2028-01-01" })), uids(file));
  assert.match(
    file,
    /DTEND:20270612T150000Z\r\nSUMMARY:Newborn: =1\+1\r\nLOCATION:A\\, B\\nEND:VEVENT/,
  );
  assert.doesNotMatch(file, /Private/);
  assert.equal((await importInto(await deviceWith(records), file)).shoots.length, 4);
});

test("the whole calendar has time off and mini-session days, which are not taken for shoots", async () => {
  assert.match(
    (await wholeCalendar(studio)).join(""),
    /SUMMARY:Minis.*DTEND;VALUE=DATE:20270704\r\nSUMMARY:Time off/s,
  );
  assert.doesNotMatch(
    (await importInto(await deviceWith(), await wholeCalendar(studio))).shoots.join(),
    /Minis|Time off/,
  );
});
