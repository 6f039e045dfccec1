import assert from "node:assert/strict";
import { test } from "node:test";

import fc from "fast-check";

import { bookFamily, editDay, editFamily, miniDay } from "@/dev/testing/miniDays";
import { at, formats, NOW, SEEDED, studioOf, TODAY } from "@/dev/testing/records";

import { rehearse } from "../rehearsal";
import { doubleBookings } from "../shoots/overlaps";
import { completeAll, moveToStatus } from "../shoots/shootEdits";
import { shootsIn } from "../shoots/shootList";
import { overlap, sameTimes } from "../shoots/slots";
import { isActive } from "../shoots/status";
import { todayPlanOf } from "../today/todayPlan";
import { familiesToCome, lineUpOf } from "./lineUp";
import { familiesLeftBehind, miniDayOf, openSlotsOf } from "./miniDays";
import {
  delayMiniDay,
  familiesToSwapWith,
  moveFamily,
  placesToMoveTo,
  swapFamilies,
} from "./moves";
import { openTimesOf } from "./openTimes";

const DATES = [TODAY, "2027-06-13", "2027-06-19"];
const pick = (items, number) => items[number % items.length];

/** Each gives an edit, if it can be done, and notes in `homes` which day a family should then have. */
const STEPS = {
  book({ studio, day, number, homes }) {
    const [slot, name] = [pick(openSlotsOf(studio, day), number), `Family ${homes.size}`];
    return slot && homes.set(name, day.id) && bookFamily(day.id, day.slots.indexOf(slot), name);
  },
  move({ studio, family, number, homes }) {
    const to = family && pick(placesToMoveTo(studio, family, at("08:00")), number);
    return (
      to &&
      homes.set(family.clientId, to.day.id) &&
      moveFamily(family, to.day, pick(to.slots, number))
    );
  },
  swap({ studio, day, family, number }) {
    const other = family && pick(familiesToSwapWith(studio, day, family), number);
    return other && swapFamilies(family, other);
  },
  goPrivate({ studio, family, homes }) {
    const date = DATES.find((each) => studio.miniDay.rows().every((day) => day.date !== each));
    return family && homes.set(family.clientId, undefined) && editFamily(family.clientId, { date });
  },
  delay: ({ day, number }) => delayMiniDay(day, pick(day.slots, number).start, 1 + (number % 20)),
  remakeSlots: ({ day, number }) =>
    editDay(day.id, { from: pick(["09:00", "10:15", "11:00"], number) }),
  moveDay: ({ day, number }) => editDay(day.id, { date: pick(DATES, number) }),
  goIndoors: ({ day, number }) => editDay(day.id, { location: `Hall ${number}` }),
  complete: ({ family }) => family && completeAll([family]),
  cancel: ({ family }) => family && moveToStatus(family, "cancelled"),
};

const keysOf = (appointments) =>
  appointments.map(({ shoot, slot }) => `${shoot.id} ${formats.timeSpan(slot)}`).sort();

function todayOn(studio, date) {
  const { earlier, current, rest, travelMinutes } = todayPlanOf(studio, at("08:00", date));
  const booked = [...earlier, current, ...rest].filter((each) => each && isActive(each.shoot));
  return { booked, travelMinutes };
}

function checkDay(studio, day, homes) {
  const { rows, doneOnOtherDates, cancelled } = lineUpOf(studio, day);
  const { booked } = todayOn(studio, day.date);
  const isOwn = ({ clientId }) => homes.get(clientId) === day.id;
  const families = rows.filter(({ shoot }) => shoot);
  assert.deepEqual(keysOf(families), keysOf(booked.filter(({ shoot }) => isOwn(shoot))));
  assert.equal(
    families.length + doneOnOtherDates.length + cancelled.length,
    shootsIn(studio).filter(isOwn).length,
  );

  const free = day.slots.filter((slot) => !booked.some((each) => overlap(each.slot, slot)));
  assert.deepEqual(
    rows.flatMap(({ slot, shoot, takenBy }) => (shoot || takenBy ? [] : slot)),
    free,
  );
  assert.deepEqual(
    openTimesOf(studio, day, 0, formats).match(/\S+–\S+/g) ?? [],
    free.map(formats.timeSpan),
  );

  const seats = familiesToCome(studio, day).map(({ slots }) =>
    day.slots.find((slot) => sameTimes([slot], slots)),
  );
  assert.equal(new Set(seats.filter(Boolean)).size, seats.length, "each has a slot of its own");
}

function checkStudio(before, studio, homes) {
  const days = studio.miniDay.rows();
  for (const day of days) checkDay(studio, day, homes);
  assert.deepEqual([familiesLeftBehind(studio), doubleBookings(studio)], [[], []]);
  const whenAndWhere = ({ date, slots, location }) => [date, slots, location];
  for (const shoot of shootsIn(studio)) {
    assert.equal(miniDayOf(studio, shoot)?.id, homes.get(shoot.clientId));
    const was = before.shoot.get(shoot.id);
    if (was && (was.status === "completed" || !was.miniDayId))
      assert.deepEqual(whenAndWhere(shoot), whenAndWhere(was));
  }
  for (const date of DATES) {
    const { booked, travelMinutes } = todayOn(studio, date);
    const journeys = new Set([
      ...days.flatMap((day) => (day.date === date ? day.id : [])),
      ...booked.map(({ shoot }) => homes.get(shoot.clientId) ?? shoot.id),
    ]);
    assert.equal(travelMinutes, journeys.size * 40);
  }
}

const anyStep = fc.tuple(
  fc.oneof(fc.constantFrom("book", "book", "move"), fc.constantFrom(...Object.keys(STEPS))),
  fc.constantFrom("sat", "sun"),
  fc.nat(59),
);

test("whatever happens to two days, their pages, each shoot, Today and the open times agree", () =>
  fc.assert(
    fc.property(fc.array(anyStep, { maxLength: 30, size: "max" }), (steps) => {
      let studio = studioOf(miniDay("sat"), miniDay("sun", { date: DATES[1], location: "Barn" }));
      let serial = 0;
      const context = { today: TODAY, now: NOW, newId: () => `id-${++serial}` };
      const homes = new Map();
      for (const [step, id, number] of steps) {
        const [before, day] = [studio, studio.miniDay.get(id)];
        const family = pick(familiesToCome(studio, day), number);
        const edit = STEPS[step]({ studio, day, family, number, homes });
        if (!edit) continue;
        studio = rehearse(studio, edit(studio, context));
        checkStudio(before, studio, homes);
      }
    }),
    { ...SEEDED, numRuns: 120 },
  ));
