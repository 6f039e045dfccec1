import assert from "node:assert/strict";
import { test } from "node:test";

import { deviceWith } from "@/dev/testing/device";
import { importAnew, importInto } from "@/dev/testing/importing";
import { client } from "@/dev/testing/records";

process.env.TZ = "Europe/London";

const OWN_ZONE =
  "BEGIN:VTIMEZONE\nTZID:Gulf Time\nBEGIN:STANDARD\nDTSTART:16010101T000000\nTZOFFSETFROM:+0400\nTZOFFSETTO:+0400\nEND:STANDARD\nEND:VTIMEZONE";
const calendar = (lines, title = "Noor") =>
  `BEGIN:VCALENDAR\n${OWN_ZONE}\nBEGIN:VEVENT\nUID:1\nSUMMARY:${title}\n${lines}\nEND:VEVENT\nEND:VCALENDAR\n`;

for (const [lines, when, remark = /^$/] of [
  ["DTSTART:20270619T233000Z\nDURATION:PT2H", "2027-06-20 00:30-02:30"],
  [
    "DTSTART;TZID=America/New_York:20270119T100000\nDTEND;TZID=America/New_York:20270119T110000",
    "2027-01-19 15:00-16:00",
  ],
  ["DTSTART:20270619T100000Z \nRRULE:FREQ=WEEKLY;BYDAY=SA ", "2027-06-19 11:00-12:00", /repeats/],
  ["DTSTART;TZID=Gulf Time:20270619T100000", "2027-06-19 07:00-08:00"],
  ["DTSTART;TZID=Z:20270619T100000", "2027-06-19 11:00-12:00"],
  ['DTSTART;TZID="+05:30":20270619T100000', "2027-06-19 05:30-06:30"],
  ["DTSTART;TZID=-0400:20270619T100000", "2027-06-19 15:00-16:00"],
  // A time that the clocks skip, and one that they repeat.
  ["DTSTART;TZID=America/New_York:20270314T023000", "2027-03-14 07:30-08:30"],
  ["DTSTART;TZID=Australia/Sydney:20270404T023000", "2027-04-03 16:30-17:30"],
  ["DTSTART:20270619T200000\nDTEND:20270620T010000", "2027-06-19 20:00-01:00+1"],
  [
    "DTSTART;VALUE=DATE:20270619\nDTEND;VALUE=DATE:20270620",
    "2027-06-19 09:00-17:00",
    /all day[^.]*\.$/,
  ],
  ["DTSTART:20270619\nDTEND:20270621", "2027-06-19 09:00-17:00", /several days/],
  ["DTSTART:20270619T100000\nRRULE:FREQ=DAILY", "2027-06-19 10:00-11:00", /repeats/],
  ["DTSTART;TZID=Nowhere:20270619T100000", undefined, /Nowhere, is unknown/],
  ["DTSTART:20270231T100000", undefined, /no date/],
]) {
  test(`${lines.replace("\n", " ")} is ${when ?? "left out"}`, async () => {
    const { shoots, said } = await importAnew(calendar(lines));
    assert.deepEqual(
      shoots.map((shoot) => shoot.split(" Noor")[0]),
      when ? [when] : [],
    );
    assert.match(said.join(), remark);
  });
}

test("a title is matched to a known client and type, and a moved event is not added again", async () => {
  const device = await deviceWith([client("Zoë Hart")]);
  await importInto(device, calendar("DTSTART:20270619T100000", "Zoe Hart's wedding"));
  const { shoots } = await importInto(
    device,
    calendar("DTSTART:20270626T100000", "Zoe Hart's wedding"),
  );
  assert.deepEqual(shoots, ["2027-06-19 10:00-11:00 Zoë Hart, Wedding, 0/0 planned"]);
});

for (const title of ["Wedding - Noor Aziz", "Noor Aziz – wedding", "Wedding: Noor Aziz"]) {
  test(`the title “${title}” names a client and a type`, async () => {
    const { shoots } = await importAnew(calendar("DTSTART:20270619T100000", title));
    assert.deepEqual(shoots, ["2027-06-19 10:00-11:00 Noor Aziz, Wedding, 0/0 planned"]);
  });
}

test("a series whose first date was moved is booked once, at the new time", async () => {
  const { shoots } = await importAnew(
    calendar(
      "DTSTART:20270619T100000\nRRULE:FREQ=DAILY\nEND:VEVENT\nBEGIN:VEVENT\nUID:1\nSUMMARY:Noor\nRECURRENCE-ID:20270619T100000\nDTSTART:20270619T140000",
    ),
  );
  assert.deepEqual(shoots, ["2027-06-19 14:00-15:00 Noor, Other, 0/0 planned"]);
});

const IN_TOKYO = "DTSTART;TZID=Asia/Tokyo:20270619T180000\nDTEND;TZID=Asia/Tokyo:20270619T200000";
const WEEKLY = `${IN_TOKYO}\nRRULE:FREQ=WEEKLY`;
const NOT_THE_FIRST = "EXDATE;TZID=Asia/Tokyo:20270619T180000";

for (const [what, lines, expected] of [
  ["a later date", `${WEEKLY}\nEXDATE:20270626T090000Z`, /^2027-06-19 10:00-12:00/],
  ["its first date", `${WEEKLY}\n${NOT_THE_FIRST}`, /^2027-06-26 10:00-12:00/],
  ["its first date, in UTC", `${WEEKLY}\nEXDATE:20270619T090000Z`, /^2027-06-26 10:00/],
  ["its first date, with no zone", `${WEEKLY}\nEXDATE:20270619T180000`, /^2027-06-26 10:00/],
  ["its first day", `${WEEKLY};BYDAY=SA,TU\nEXDATE;VALUE=DATE:20270619`, /^2027-06-22 10:00/],
  [
    "three dates",
    `${WEEKLY}\nEXDATE:20270703T090000Z,20270626T090000Z\n${NOT_THE_FIRST}`,
    /^2027-07-10 10:00/,
  ],
  ["all but its last date", `${WEEKLY};UNTIL=20270626T090000Z\n${NOT_THE_FIRST}`, /^2027-06-26/],
  [
    "the first of its listed dates",
    `${IN_TOKYO}\nRDATE:20270801T120000Z\n${NOT_THE_FIRST}`,
    /^2027-08-01 13:00-15:00/,
  ],
  [
    "its first whole day",
    "DTSTART;VALUE=DATE:20270619\nRRULE:FREQ=YEARLY\nEXDATE;VALUE=DATE:20270619",
    /^2028-06-19 09:00-17:00/,
  ],
  [
    "its first date, and whose second was moved",
    `${WEEKLY}\n${NOT_THE_FIRST}\nEND:VEVENT\nBEGIN:VEVENT\nUID:1\nSUMMARY:Noor\nRECURRENCE-ID:20270626T090000Z\nDTSTART:20270627T140000`,
    /^2027-06-27 14:00-15:00 Noor, Other, 0\/0 planned$/,
  ],
  ["its only date", `${WEEKLY};COUNT=1\n${NOT_THE_FIRST}`, /^Event 1: All of its dates/],
  [
    "any date before its end",
    `${WEEKLY};UNTIL=20270625\n${NOT_THE_FIRST}`,
    /^Event 1: All of its dates/,
  ],
  [
    "a date that can ever come",
    `${IN_TOKYO}\nRRULE:FREQ=DAILY;BYMONTH=2;BYMONTHDAY=30\n${NOT_THE_FIRST}`,
    /^Event 1: .* can't be worked out/,
  ],
]) {
  test(`a series without ${what} gives ${expected.source}`, async () => {
    const { shoots, said } = await importAnew(calendar(lines));
    assert.match([...shoots, ...said].join("\n"), expected);
  });
}

test("a time in UTC is the same in small letters", async () => {
  const file =
    "BEGIN:VCALENDAR\nBEGIN:VEVENT\nSUMMARY:eva\nDTSTART:20270801T100000Z\nDTEND;TZID=Asia/Tokyo:20270801T220000\nEND:VEVENT\nEND:VCALENDAR";
  assert.deepEqual((await importAnew(file.toLowerCase())).shoots, (await importAnew(file)).shoots);
});
