import assert from "node:assert/strict";
import { test } from "node:test";

import fc from "fast-check";

import {
  at,
  client,
  enquiry,
  formats,
  payment,
  record,
  SEEDED,
  shoot,
  slots,
  stepItems,
  studioOf,
  TODAY,
} from "@/dev/testing/records";

import { clientNameOf } from "./clients/clientList";
import { daysOffOn } from "./daysOff";
import { openEnquiries } from "./enquiries/enquiries";
import { attentionItems } from "./followUp/attention";
import { launchRecordsAfter, launchRecordsOf, UPCOMING_AT_LAUNCH } from "./launchRecords";
import { bookedInWords, miniDayOf, miniDaysOn } from "./miniDays/miniDays";
import { balanceOf } from "./payments/balance";
import { SHOOT_STATUSES } from "./records";
import { clashesOn } from "./shoots/clashes";
import { leaveBy, leavingTonight } from "./shoots/departures";
import { planOf } from "./shoots/schedule";
import { findShoots, nextShoots, shootInWords, shootsIn } from "./shoots/shootList";
import { stepsDueBy } from "./steps/steps";
import { recordsOf, studioOfOnly, withRecords } from "./studio";
import { daysAfter } from "./time";
import { todayPlanOf } from "./today/todayPlan";
import { dueReminders } from "./workspace/reminders";

const LAST_DAY = 5;

const day = fc.integer({ min: -12, max: 14 }).map((offset) => daysAfter(TODAY, offset));
const maybe = (arbitrary) => fc.option(arbitrary, { nil: undefined, freq: 2 });
const times = fc.constantFrom(slots("00:10-01:00"), slots("10:00-11:00"), [
  { ...slots("22:00-02:00")[0], endsNextDay: true },
]);

const place = fc.constantFrom(
  { latitude: -36.85, longitude: 174.76 },
  { latitude: 21.31, longitude: -157.86 },
);

const anyShoot = fc
  .record({
    date: day,
    slots: times,
    status: fc.constantFrom(...SHOOT_STATUSES),
    travelMinutes: fc.nat(90),
    coordinates: maybe(place),
    confirmedOn: day,
    knownOverlaps: maybe(fc.constant([])),
    dueDays: maybe(fc.integer({ min: -20, max: 20 })),
    turnaroundDays: maybe(fc.nat(30)),
    miniDayId: maybe(fc.constantFrom("mini", "gone")),
    paid: fc.constantFrom(0, 50, 500),
    remindOn: day,
    asked: fc.record({ followUpOn: day, outcome: maybe(fc.constantFrom("booked", "lost")) }),
    askerIsDeleted: fc.boolean(),
    step: fc.record({ dueDays: fc.integer({ min: -70, max: 20 }), putOffUntil: maybe(day) }),
  })
  .map(({ paid, remindOn, step, asked, askerIsDeleted, ...fields }) => {
    const owner = client(`Client of ${fields.date}`);
    const booked = shoot(owner, { ...fields, price: 500, deposit: 100 });
    const reminder = { title: "Call", dueAt: `${remindOn}T23:30:00Z`, shootId: booked.id };
    const asker = client("Lena Voss", { deleted: askerIsDeleted });
    return [
      owner,
      asker,
      enquiry(asker, { ...asked, shootId: paid > 0 ? booked.id : undefined }),
      booked,
      payment(booked, paid),
      record("snooze", { shootId: booked.id, about: "balance", until: remindOn }),
      record("reminder", { ...reminder, done: paid > 0 }),
      record("shootChecklist", {
        shootId: booked.id,
        title: "Steps",
        items: stepItems({ Call: 0 }, step),
      }),
    ];
  });

const anyStudio = fc
  .tuple(fc.array(anyShoot, { maxLength: 40, size: "max" }), day, day)
  .map(([shoots, date, from]) =>
    studioOf(
      ...shoots.flat(),
      { ...shoot({}, { date }), kind: "miniDay", id: "mini", title: "Minis" },
      record("dayOff", { from, to: daysAfter(from, 9) }),
    ),
  );

const todayFrom = (studio, today) => [
  shootsIn(studio).length > 0,
  planOf(studio, today),
  planOf(studio, today).appointments.map((appointment) => leaveBy(studio, appointment)),
  todayPlanOf(studio, at("00:30", today)),
  leavingTonight(studio, today),
  clashesOn(studio, today, formats),
  daysOffOn(studio, today),
  miniDaysOn(studio, today).map((miniDay) => bookedInWords(studio, miniDay)),
  dueReminders(studio, today).map(({ id, shootId }) => [
    id,
    shootInWords(studio, shootId, formats),
  ]),
  new Set(stepsDueBy(studio, today, at("00:30", today)).map(({ list, dueOn }) => list.id + dueOn)),
  attentionItems(studio, at("00:30", today)),
  nextShoots(studio, today),
  findShoots(studio, "upcoming", "", at("00:30", today)).slice(0, UPCOMING_AT_LAUNCH),
  openEnquiries(studio).map((each) => [each, clientNameOf(studio, each)]),
];

function figuresFrom(studio, booked) {
  const miniDay = miniDayOf(studio, booked);
  return [balanceOf(studio, booked), miniDay && bookedInWords(studio, miniDay)];
}

const DAYS = [TODAY, daysAfter(TODAY, LAST_DAY)];

function assertAnswersAs(studio, records, offset) {
  const [cache, today] = [studioOfOnly(records), daysAfter(TODAY, offset)];
  assert.deepEqual(todayFrom(cache, today), todayFrom(studio, today));
  for (const booked of cache.shoot.rows())
    assert.deepEqual(figuresFrom(cache, booked), figuresFrom(studio, booked));
}

test("on each of its days, and for each of its shoots, a cache answers as the studio does", () =>
  fc.assert(
    fc.property(anyStudio, fc.nat(LAST_DAY), (studio, offset) =>
      assertAnswersAs(studio, launchRecordsOf(studio, ...DAYS), offset),
    ),
    SEEDED,
  ));

/** Each makes the versions to store, from a record that is there and those of a new booking. */
const WRITES = {
  book: (_, booking) => booking,
  delete: (held) => [{ ...held, deleted: !held.deleted }],
  purge: ({ kind, id, updatedAt }) => [{ kind, id, updatedAt, deleted: true }],
  rewrite(held, booking) {
    const { id, clientId, shootId } = held;
    const { date } = booking.find(({ kind }) => kind === "shoot");
    const other = booking.find(({ kind }) => kind === held.kind) ?? { ...held, date };
    return [{ ...other, id, clientId, shootId }];
  },
};

const anyWrite = fc.record({
  deed: fc.constantFrom(...Object.keys(WRITES)),
  kind: fc.constantFrom(
    "shoot",
    "shoot",
    "payment",
    "miniDay",
    "client",
    "enquiry",
    "shootChecklist",
    "reminder",
  ),
  which: fc.nat(),
  booking: anyShoot,
});

test("so does a cache that has been amended by each write since it was made", () =>
  fc.assert(
    fc.property(
      anyStudio,
      fc.array(anyWrite, { maxLength: 4 }),
      fc.nat(LAST_DAY),
      (first, writes, offset) => {
        const kept = new Map(launchRecordsOf(first, ...DAYS).map((each) => [each.id, each]));
        const last = writes.reduce((before, { deed, kind, which, booking }) => {
          const held = recordsOf(before).filter((each) => each.kind === kind);
          const written = held.length > 0 ? WRITES[deed](held[which % held.length], booking) : [];
          const change = { before, written, after: withRecords(before, written) };
          for (const each of launchRecordsAfter(change, ({ id }) => kept.has(id), ...DAYS))
            kept.set(each.id, each);
          return change.after;
        }, first);
        assertAnswersAs(last, kept.values(), offset);
      },
    ),
    { ...SEEDED, numRuns: 150 },
  ));

test("a write brings in what it stirs up far from today: a clash, and an enquiry that is back in sight", () => {
  const [mara, lena] = [client("Mara Lind"), client("Lena Voss", { deleted: true })];
  const season = Array.from({ length: 60 }, (_, days) =>
    shoot(mara, { date: daysAfter(TODAY, days) }),
  );
  const before = studioOf(mara, lena, enquiry(lena), ...season);
  const kept = launchRecordsOf(before, ...DAYS);
  const written = [
    shoot(mara, { date: season.at(-1).date, knownOverlaps: [] }),
    { ...lena, deleted: false },
  ];
  const change = { before, written, after: withRecords(before, written) };
  const added = launchRecordsAfter(change, (each) => kept.includes(each), ...DAYS);
  assert.equal(added.length, 4);
  assertAnswersAs(change.after, [...kept, ...added], 0);
});

test("finished work is left out, but for one shoot that tells a quiet studio from a new one", () => {
  const mara = client("Mara Lind");
  const [first, second] = [-3, -2].map((offset) =>
    shoot(mara, { date: daysAfter(TODAY, offset), status: "completed", price: 500 }),
  );
  const finished = [mara, first, payment(first, 500), second, payment(second, 500)];
  const kept = (...records) =>
    shootsIn(studioOfOnly(launchRecordsOf(studioOf(...records), TODAY, TODAY)));
  const booked = shoot(mara);
  assert.deepEqual([kept(...finished, booked), kept(...finished)], [[booked], [first]]);
});

test("years of steps that were never ticked make the cache no larger than a season's", () => {
  const mara = client("Mara Lind");
  function sizeAfter(days) {
    const work = Array.from({ length: days }, (_, ago) => {
      const done = shoot(mara, { date: daysAfter(TODAY, -ago), status: "completed" });
      const items = stepItems({ "Back up": 1, Album: 56 });
      return [done, record("shootChecklist", { shootId: done.id, title: "Steps", items })];
    });
    return launchRecordsOf(studioOf(mara, ...work.flat()), TODAY, TODAY).length;
  }
  assert.equal(sizeAfter(1000), sizeAfter(120));
});
