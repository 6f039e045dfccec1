import assert from "node:assert/strict";
import { test } from "node:test";

import { deviceWith } from "@/dev/testing/device";
import {
  at,
  client,
  formats,
  payment,
  record,
  shoot,
  slots,
  stepItems,
  studioOf,
  TODAY,
} from "@/dev/testing/records";
import { inBothOrders } from "@/dev/testing/world";

import { checklistsOf, copyOf, reattach } from "../checklists/attachments";
import { checklistToForm, saveChecklist } from "../checklists/checklistForm";
import { preparationsIn, progressOf } from "../checklists/items";
import { remove, update } from "../edits";
import { PAYMENT_DUE } from "../messages/builtInMessages";
import { bookShoot, changeShoot, moveToStatus, openShoot } from "../shoots/shootEdits";
import { copyToForm } from "../shoots/shootForm";
import { newConflicts } from "../sync/earlierVersions";
import { daysAfter, daysBetween, instantOf } from "../time";
import { dueTodos, findTodos } from "../workspace/todos";
import { putOffSteps, tickSteps } from "./stepEdits";
import { stepFormSchema, stepFromForm, stepToForm } from "./stepForm";
import { isOverdue, stepsDueBy, stepsOfShoot } from "./steps";
import { stepInBrief, timingInWords, whoseSteps } from "./stepsInWords";

const day = (offset) => daysAfter(TODAY, offset);
const on = (offset) => at("12:00", day(offset));

const ROUTINE = { Call: -14, Charge: -1, "Back up": 1 };
const mara = client("Mara Lind");
const wedding = shoot(mara, { date: day(20), status: "confirmed" });
const routine = record("checklistTemplate", { title: "Routine", items: stepItems(ROUTINE) });

const listOf = (booked, days = ROUTINE) =>
  record("shootChecklist", { shootId: booked.id, title: "Routine", items: stepItems(days) });
const attach = (attachedOn) => (studio) =>
  reattach(studio, wedding.id, [], [copyOf(routine, "copy")], attachedOn);

/** Each step that is still to be done, with its day counted from today. */
const plan = (studio, now = on(0)) =>
  Object.fromEntries(
    stepsDueBy(studio, day(999), now).map(({ item, dueOn }) => [
      item.text,
      daysBetween(TODAY, dueOn),
    ]),
  );
const stepNamed = (studio, text) =>
  stepsDueBy(studio, day(999), on(0)).filter(({ item }) => item.text === text);
const inWords = (studio, todos) =>
  todos.map(
    (todo) => todo.title ?? `${todo.steps[0].item.text}: ${whoseSteps(studio, todo.steps)}`,
  );

async function deviceWithSteps() {
  const device = await deviceWith([mara, wedding, routine]);
  await device.apply(attach(TODAY));
  return {
    ...device,
    move: (offset) => device.apply(() => [update(wedding, { date: day(offset) })]),
  };
}

test("steps move with their shoot, but never to before they were attached", async () => {
  const { studio, move } = await deviceWithSteps();
  assert.deepEqual(plan(studio()), { Call: 6, Charge: 19, "Back up": 21 });
  assert.deepEqual(
    [5, 6].map((offset) => inWords(studio(), dueTodos(studio(), on(offset)))),
    [[], ["Call: Mara Lind"]],
  );
  await move(50);
  assert.deepEqual(plan(studio()), { Call: 36, Charge: 49, "Back up": 51 });
  await move(3);
  assert.deepEqual(plan(studio()), { Call: 0, Charge: 2, "Back up": 4 });
});

test("moving a shoot earlier makes no step overdue, unless the shoot itself is then past", async () => {
  const { studio, apply } = await deviceWith([mara, wedding, listOf(wedding)]);
  async function planOnceMovedTo(offset) {
    const opened = openShoot(studio(), wedding.id, formats);
    await apply(changeShoot(opened, { ...opened.form, date: day(offset) }, "£"));
    return plan(studio());
  }
  assert.deepEqual(await planOnceMovedTo(3), { Call: 0, Charge: 2, "Back up": 4 });
  assert.deepEqual(await planOnceMovedTo(-5), { "Back up": -4 });
});

test("a step that is left for two months stops asking, and stays on its shoot", () => {
  const old = shoot(mara, { date: day(-400), status: "completed" });
  const left = studioOf(old, listOf(old, { Cull: 339, Album: 340, Anniversary: 365 }));
  assert.deepEqual(plan(left), { Album: -60, Anniversary: -35 });
  assert.equal(stepsOfShoot(left, old, on(0))[0].item.text, "Cull");
  for (const field of ["datedOn", "putOffUntil"]) {
    const list = { ...listOf(old), items: stepItems({ Cull: 1 }, { [field]: day(-2) }) };
    assert.deepEqual(plan(studioOf(old, list)), { Cull: -2 });
  }
});

test("a step that asks for money stops once all is paid", () => {
  const priced = { ...wedding, price: 500 };
  const list = { ...listOf(priced), items: stepItems({ Ask: -7 }, { messageId: PAYMENT_DUE.id }) };
  assert.deepEqual(
    [499, 500].map((paid) => plan(studioOf(priced, list, payment(priced, paid)))),
    [{ Ask: 13 }, {}],
  );
});

test("a step that was put off is due then, or on its own day if that comes later", async () => {
  const { studio, apply, move } = await deviceWithSteps();
  await apply(putOffSteps(stepNamed(studio(), "Call"), day(9)));
  const days = [];
  for (const offset of [21, 50, 12]) {
    await move(offset);
    days.push(plan(studio()).Call);
  }
  assert.deepEqual(days, [9, 36, 9]);
});

test("steps stop while their shoot is cancelled or deleted, and return with their ticks", async () => {
  const { studio, apply } = await deviceWithSteps();
  await apply(tickSteps(stepNamed(studio(), "Call")));
  await apply(moveToStatus(wedding, "cancelled"));
  assert.deepEqual(plan(studio()), {});
  await apply(moveToStatus(wedding, "planned"));
  assert.deepEqual(plan(studio()), { Charge: 19, "Back up": 21 });
  const undo = await apply(() => [remove(wedding)]);
  assert.deepEqual(plan(studio()), {});
  await apply(undo);
  assert.deepEqual(plan(studio()), { Charge: 19, "Back up": 21 });
});

test("preparations end with their shoot, unless they were put off until after it", async () => {
  const { studio, apply } = await deviceWithSteps();
  await apply(putOffSteps(stepNamed(studio(), "Call"), day(25)));
  await apply(tickSteps(stepNamed(studio(), "Back up")));
  assert.deepEqual(plan(studio(), on(20)), { Charge: 19, Call: 25 });
  assert.deepEqual(plan(studio(), on(40)), { Call: 25 });
  await apply(moveToStatus(wedding, "completed"));
  assert.deepEqual(plan(studio(), on(20)), { Call: 25 });
});

test("midnight makes no step late while its shoot is running", () => {
  const party = shoot(mara, { slots: [{ ...slots("20:00-02:00")[0], endsNextDay: true }] });
  const studio = studioOf(party, listOf(party, { "Tip the assistant": 0 }));
  const isLateAt = (now) => isOverdue(stepsDueBy(studio, now.today, now)[0], now);
  assert.deepEqual([at("01:00", day(1)), at("03:00", day(1))].map(isLateAt), [false, true]);
});

test("a step that is given a new day starts afresh, and one that is reworded does not", async () => {
  const list = {
    ...listOf(wedding),
    items: stepItems(ROUTINE, { datedOn: day(-90), putOffUntil: day(30) }),
  };
  const { studio, apply } = await deviceWith([wedding, list]);
  const [call, charge, backUp] = checklistToForm(list).items;
  const items = [
    { ...call, dueDays: -28 },
    { ...charge, text: "Pack" },
    { ...backUp, dueDays: undefined },
    { id: "new", text: "Scout", dueDays: -70 },
  ];
  await apply(saveChecklist(list, { title: list.title, items }));
  assert.deepEqual(plan(studio()), { Call: 0, Scout: 0, Pack: 30 });
});

test("a duplicate's steps are neither ticked nor put off", async () => {
  const { studio, apply, services } = await deviceWithSteps();
  await apply(putOffSteps(stepNamed(studio(), "Call"), day(9)));
  await apply(tickSteps(stepNamed(studio(), "Charge")));
  await apply(bookShoot("copy", copyToForm(studio(), wedding, formats, services.newId), "£"));
  await apply(() => [remove(wedding)]);
  assert.deepEqual(plan(studio()), { Call: 6, Charge: 19, "Back up": 21 });
});

test("steps join the reminders, and twenty alike are one row", () => {
  const families = Array.from({ length: 20 }, (_, number) => {
    const family = client(`Family ${number}`);
    const mini = shoot(family, { date: day(1) });
    return [family, mini, listOf(mini, { Confirm: -1, "Back up": 1 })];
  });
  const past = shoot(mara, { date: day(-3), status: "completed" });
  const reminders = [-5, 0, 4].map((offset) =>
    record("reminder", {
      title: `Day ${offset}`,
      dueAt: instantOf(day(offset), "09:00").toISOString(),
      done: false,
    }),
  );
  const studio = studioOf(...families.flat(), mara, past, listOf(past), ...reminders);
  const [confirm, backUp] = ["Confirm: 20 clients", "Back up: Mara Lind"];
  const found = (query) => inWords(studio, findTodos(studio, query, on(0)));
  assert.deepEqual(inWords(studio, dueTodos(studio, on(0))), ["Day 0", confirm, backUp, "Day -5"]);
  assert.deepEqual(found(""), ["Day -5", backUp, "Day 0", confirm, "Day 4"]);
  assert.deepEqual([found("mara"), found("confirm 17")], [[backUp], ["Confirm: Family 17"]]);
});

test("the next step is the soonest of all lists, and later work does not count as packing", () => {
  const lists = [listOf(wedding), listOf(wedding, { Album: 200, Scout: -15 })];
  const next = (among, now) =>
    stepInBrief(stepsOfShoot(studioOf(wedding, ...among), wedding, now)[0], now, formats);
  assert.equal(next(lists, on(0)), "Scout, 17 June");
  assert.equal(next(lists, on(21)), "Back up, today");
  assert.equal(next(lists.slice(1), on(21)), "Album, 18 January 2028");
  assert.deepEqual(progressOf(lists, preparationsIn), { done: 0, all: 3 });
});

test("a day is typed in days or weeks, and read back the same", () => {
  const days = [-14, -3, 0, 1, 7];
  assert.deepEqual(days.map(timingInWords), [
    "2 weeks before",
    "3 days before",
    "On the day",
    "1 day after",
    "1 week after",
  ]);
  assert.deepEqual(
    days.map((dueDays) => stepFromForm(stepToForm({ dueDays })).dueDays),
    days,
  );
  const typed = (count) => ({ ...stepToForm({}), count, unit: "weeks" });
  assert.equal(stepFromForm(typed("0")).dueDays, 0);
  for (const count of ["", "-1", "1.5", "105"])
    assert.throws(() => stepFormSchema.validateSync(typed(count)), /whole weeks, up to 104/);
});

inBothOrders(
  "steps attached on two devices are one, with a tick from one and a delay from the other",
  [mara, wedding, routine],
  async ({ phone, tablet, meet }) => {
    await phone.apply(attach(TODAY));
    await phone.apply(tickSteps(stepNamed(phone.studio, "Charge")));
    await tablet.apply(attach(day(1)));
    await tablet.apply(putOffSteps(stepNamed(tablet.studio, "Call"), day(9)));
    await meet();
    assert.deepEqual(
      checklistsOf(phone.studio, wedding.id),
      checklistsOf(tablet.studio, wedding.id),
    );
    assert.deepEqual(
      [plan(phone.studio), newConflicts(phone.studio)],
      [{ Call: 9, "Back up": 21 }, []],
    );
  },
);
