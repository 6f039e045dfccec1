import assert from "node:assert/strict";
import { test } from "node:test";

import { deviceWith } from "@/dev/testing/device";
import { importAnew, importInto } from "@/dev/testing/importing";
import { client, studioOf } from "@/dev/testing/records";

import { readCalendar } from "./calendar";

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

const entriesIn = async (file, ...records) =>
  (await readCalendar(file, studioOf(...records))).entries;
const when = ({ date, slots, remark }) =>
  date ? `${date} ${slots[0].start}-${slots[0].end}` : remark;
const ALSO = "END:VEVENT\nBEGIN:VEVENT\nUID:1";

test("a place after a name is no part of it, but in the app's own export", async () => {
  const file = calendar("DTSTART:20270619T100000", "Portrait: Noor Aziz at the pier");
  for (const known of [[], [client("Noor Aziz")]]) {
    const [{ client, typeName, fields }] = await entriesIn(file, ...known);
    assert.deepEqual(
      [client.name, typeName, fields.notes],
      ["Noor Aziz", "Portrait", "Portrait: Noor Aziz at the pier"],
    );
  }
  const [own] = await entriesIn(file.replace("UID:1", "UID:a/b@shutterday"), client("Noor Aziz"));
  assert.equal(own.client.name, "Noor Aziz at the pier");
});

for (const [lines, ...expected] of [
  [
    "DTSTART:20270131T100000\nRRULE:FREQ=MONTHLY;COUNT=3",
    "2027-01-31 10",
    "2027-03-31 10",
    "2027-05-31 10",
  ],
  ["DTSTART:20280229T100000\nRRULE:FREQ=YEARLY;COUNT=2", "2028-02-29 10", "2032-02-29 10"],
  [
    "DTSTART:20270625T100000\nRRULE:FREQ=MONTHLY;COUNT=2;BYDAY=FR;BYSETPOS=-1",
    "2027-06-25 10",
    "2027-07-30 10",
  ],
  ["DTSTART:20270619T100000\nrrule:freq=weekly;byday=mo;count=2", "2027-06-19 10", "2027-06-21 10"],
  [
    "DTSTART;VALUE=DATE:20270619\nRRULE:FREQ=DAILY;UNTIL=20270620",
    "2027-06-19 09",
    "2027-06-20 09",
  ],
  [
    "DTSTART:20270619T100000\nRDATE:20270619T100000,20270701T150000",
    "2027-06-19 10",
    "2027-07-01 15",
  ],
  // New York's clocks change two weeks before London's.
  [
    "DTSTART;TZID=America/New_York:20270308T100000\nRRULE:FREQ=WEEKLY;UNTIL=20270315T140000Z",
    "2027-03-08 15",
    "2027-03-15 14",
  ],
  [
    "DTSTART;TZID=Asia/Tokyo:20270619T080000\nRRULE:FREQ=DAILY;UNTIL=20270619T230000Z",
    "2027-06-19 00",
    "2027-06-20 00",
  ],
  ["DTSTART:20270619T100000\nRRULE:FREQ=DAILY;UNTIL=99991231", "2027-06-19 10"],
]) {
  test(`${lines.replace("\n", " ")} brings each of its dates`, async () => {
    assert.deepEqual(
      (await entriesIn(calendar(lines))).map((entry) => when(entry).slice(0, 13)),
      expected,
    );
  });
}

test("a date of a series keeps its uid when it is moved, and one that was removed is gone", async () => {
  const series = `${WEEKLY};COUNT=4`;
  const changes = [
    "EXDATE:20270703T090000Z",
    `${ALSO}\nRECURRENCE-ID:20270626T090000Z\nDTSTART:20270627T140000`,
    `${ALSO}\nRECURRENCE-ID;TZID=Asia/Tokyo:20270619T180000\nDTSTART:20270618T080000`,
  ];
  const byUid = async (...lines) =>
    Object.fromEntries(
      (await entriesIn(calendar(lines.join("\n")))).map((entry) => [entry.uid, when(entry)]),
    );
  const [first, second, , fourth] = Object.keys(await byUid(series));
  // These two are also what version 1.0 knew them by.
  assert.deepEqual([first, second], ["1", "12027-06-26T18:00:00"]);
  assert.deepEqual(await byUid(series, ...changes), {
    [first]: "2027-06-18 08:00-09:00",
    [second]: "2027-06-27 14:00-15:00",
    [fourth]: "2027-07-10 10:00-12:00",
  });
});

test("a very long series or event stops at its limit, and says so", async () => {
  for (const [lines, most] of [
    ["RRULE:FREQ=DAILY;COUNT=999999999", 200],
    ["DURATION:P99999999999W", 31],
  ]) {
    const entries = await entriesIn(calendar(`DTSTART:20270619T100000\n${lines}`));
    for (const name of ["date", "uid", "place"])
      assert.equal(new Set(entries.map((entry) => entry[name])).size, most);
    assert.match(entries[0].remark, new RegExp(`first ${most}`));
  }
});

for (const [lines, ...expected] of [
  ["DTSTART:20270619\nDTEND:20270621", "2027-06-19 09:00-17:00", "2027-06-20 09:00-17:00"],
  [
    "DTSTART:20270619T150000\nDTEND:20270621T120000",
    "2027-06-19 15:00-00:00",
    "2027-06-20 09:00-17:00",
    "2027-06-21 09:00-12:00",
  ],
  [
    "DTSTART:20270619T150000\nDTEND:20270621T010000",
    "2027-06-19 15:00-00:00",
    "2027-06-20 09:00-17:00",
  ],
]) {
  test(`${lines.replace("\n", " ")} offers each of its days`, async () => {
    const [first, ...later] = await entriesIn(calendar(lines));
    assert.deepEqual([first, ...later].map(when), expected);
    assert.match(first.remark, /several days/);
    assert.ok(!first.laterDay && later.every(({ laterDay }) => laterDay));
  });
}

const IMPOSSIBLE_RULES = [
  "FREQ=DAILY;BYMONTH=2;BYMONTHDAY=30",
  "FREQ=DAILY;INTERVAL=7;BYDAY=TU",
  "FREQ=DAILY;INTERVAL=99999999999",
  "FREQ=SECONDLY",
  "FREQ=MONTHLY;INTERVAL=48;BYDAY=5MO",
  "FREQ=MONTHLY;BYDAY=MO;BYSETPOS=9",
  "FREQ=YEARLY;BYMONTH=2;BYMONTHDAY=30",
  "FREQ=YEARLY;BYMONTH=2;BYMONTHDAY=30;BYDAY=MO",
  "FREQ=SOMETIMES",
];

for (const rule of IMPOSSIBLE_RULES) {
  test(`an event that repeats by ${rule} keeps its first date`, async () => {
    const entries = await entriesIn(calendar(`DTSTART:20270201T100000\nRRULE:${rule};COUNT=3`));
    assert.deepEqual(entries.map(when), ["2027-02-01 10:00-11:00"]);
  });
}

for (const damage of [
  ...IMPOSSIBLE_RULES.map((rule) => `TZOFFSETTO:+0400\nRRULE:${rule}`),
  "TZOFFSETTO:soon",
  "a stray line",
  "",
]) {
  test(`a zone with “${damage.split("\n").at(-1)}” goes by its name, or costs only its events`, async () => {
    const file = calendar(
      `DTSTART;TZID=Gulf Time:20270619T100000\n${ALSO}0\nSUMMARY:Eva\nDTSTART:20270620T100000`,
    ).replace("TZOFFSETTO:+0400", damage);
    assert.deepEqual((await entriesIn(file)).map(when), [
      "Its time zone, Gulf Time, is unknown or damaged.",
      "2027-06-20 10:00-11:00",
    ]);
    const [named] = await entriesIn(file.replaceAll("Gulf Time", "Asia/Tokyo"));
    assert.equal(when(named), "2027-06-19 02:00-03:00");
  });
}

test("a zone that only the file describes has its summer time", async () => {
  const part = (name, from, to, month) =>
    `BEGIN:${name}\nDTSTART:16010101T020000\nTZOFFSETFROM:${from}\nTZOFFSETTO:${to}\nRRULE:FREQ=YEARLY;BYDAY=-1SU;BYMONTH=${month}\nEND:${name}`;
  const zone = `BEGIN:VTIMEZONE\nTZID:Office\n${part("STANDARD", "+0200", "+0100", 10)}\n${part("DAYLIGHT", "+0100", "+0200", 3)}\nEND:VTIMEZONE`;
  const file = calendar(
    "DTSTART;TZID=Office:20270119T100000\nRRULE:FREQ=MONTHLY;INTERVAL=6;COUNT=2",
  );
  assert.deepEqual((await entriesIn(file.replace(OWN_ZONE, zone))).map(when), [
    "2027-01-19 09:00-10:00",
    "2027-07-19 09:00-10:00",
  ]);
});

test("long runs of spaces and colons are read to the end", async () => {
  const [spaces, colons] = [" ", ":"].map((mark) => mark.repeat(500_000));
  const entries = await entriesIn(
    calendar(`DTSTART:20270619T100000\nLOCATION:a${spaces}b\n${ALSO}0\nDTSTART${colons}`),
  );
  assert.match(entries.map(when).join(), /location is too long.*no date/);
});
