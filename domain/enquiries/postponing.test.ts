import assert from "node:assert/strict";
import { test } from "node:test";

import { billedJob } from "@/dev/testing/billing";
import { deviceWith } from "@/dev/testing/device";
import {
  at,
  client,
  formats,
  payment,
  record,
  shoot,
  stepItems,
  TODAY,
} from "@/dev/testing/records";
import { inBothOrders } from "@/dev/testing/world";

import { deleteClient } from "../clients/clientEdits";
import { statementOf } from "../documents/statement";
import { remove, together, update } from "../edits";
import { billingOf } from "../invoices/billing";
import { POSTPONED } from "../messages/builtInMessages";
import { fittingMessageId } from "../messages/fitting";
import { messagesFor } from "../messages/messageList";
import { balanceOf, totalsOf } from "../payments/balance";
import { partsOf, standingOf } from "../payments/due";
import { shiftInstalments } from "../shoots/movedInstalments";
import { changeShoot, moveToStatus, openShoot } from "../shoots/shootEdits";
import { stepsDueBy } from "../steps/steps";
import { restoreDeleted } from "../trash";
import { openEnquiries } from "./enquiries";
import { shownStatusOf } from "./postponed";
import { endingPostponement, postpone, rebookingForm } from "./postponing";

const ines = client("Ines Duarte");
const wedding = shoot(ines, {
  date: "2027-06-19",
  status: "confirmed",
  price: 3000,
  deposit: 600,
  dueDays: -30,
  depositDueOn: "2027-02-01",
  instalments: [{ id: "second", amount: 1000, dueOn: "2027-04-01" }],
  notes: "Barn",
});
const STUDIO = [
  ines,
  wedding,
  payment(wedding, 400),
  record("extra", { shootId: wedding.id, title: "Album", amount: 300, dueOn: "2027-05-01" }),
  record("shootChecklist", { shootId: wedding.id, title: "Plan", items: stepItems({ Call: -60 }) }),
];

const current = (studio) => studio.shoot.get(wedding.id);
const standing = (studio) => [shownStatusOf(studio, current(studio)), openEnquiries(studio).length];
const changeEnquiry = (fields) => (studio) => [update(studio.enquiry.rows()[0], fields)];
const moveTo = (status) => (studio, context) =>
  endingPostponement(
    current(studio),
    status,
    moveToStatus(current(studio), status),
  )(studio, context);

const rebook =
  (typed, along = together()) =>
  (studio, context) => {
    const opened = openShoot(studio, wedding.id, formats);
    const form = { ...rebookingForm(studio, opened, TODAY), ...typed };
    const edit = together(changeShoot(opened, form, "£"), along);
    return endingPostponement(opened.shoot, form.status, edit)(studio, context);
  };

async function postponed() {
  const device = await deviceWith(STUDIO);
  return { ...device, undo: await device.apply(postpone(wedding)) };
}

test("postponing keeps the money, leaves the totals and opens an enquiry, until it is undone", async () => {
  const { studio, apply, undo } = await postponed();
  assert.deepEqual(standing(studio()), ["postponed", 1]);
  assert.equal(current(studio()).status, "cancelled");
  assert.equal(balanceOf(studio(), current(studio())).paidAmount, 400_00);
  assert.equal(totalsOf(studio(), [current(studio())]).booked, 0);
  await apply(undo);
  assert.deepEqual(standing(studio()), ["confirmed", 0]);
});

test("a message and a statement call it postponed, and never cancelled", async () => {
  const studio = (await postponed()).studio();
  assert.equal(fittingMessageId(studio, current(studio), at("12:00")), POSTPONED.id);
  assert.deepEqual(messagesFor(studio, current(studio)), [POSTPONED]);
  const { balance } = statementOf(studio, current(studio), at("12:00"), formats);
  assert.match(balance.detail, /is postponed/);
});

test("booking restores the same shoot as it stood, with what the enquiry learnt", async () => {
  const { studio, apply } = await postponed();
  await apply(changeEnquiry({ date: "2028-05-20", notes: "Smaller now" }));
  const undo = await apply(rebook({}, shiftInstalments([wedding], 336)));
  const { date, notes, instalments } = current(studio());
  assert.deepEqual(
    [date, notes, instalments[0].dueOn],
    ["2028-05-20", "Barn\nSmaller now", "2028-03-02"],
  );
  assert.deepEqual(standing(studio()), ["confirmed", 0]);
  assert.equal(totalsOf(studio(), studio().shoot.rows()).remaining, 2900_00);
  assert.deepEqual(studio().conflict.rows(), []);
  await apply(undo);
  assert.deepEqual([...standing(studio()), current(studio()).date], ["postponed", 1, wedding.date]);
});

for (const [way, edit] of [
  ["booked anew", rebook({ date: "2027-06-26" })],
  ["restored directly", moveTo("planned")],
]) {
  test(`nothing is late from before a postponed shoot is ${way}`, async () => {
    const { studio, apply } = await postponed();
    await apply(edit);
    const { overdue, lateDeposit } = standingOf(studio(), current(studio()), at("12:00"));
    assert.deepEqual([overdue, lateDeposit], [0, 0]);
    const due = [
      ...partsOf(studio(), current(studio())),
      ...stepsDueBy(studio(), TODAY, at("12:00")),
    ];
    assert.deepEqual(
      due.map(({ dueOn }) => dueOn),
      Array(5).fill(TODAY),
    );
  });
}

for (const [what, edits, expected] of [
  ["they don't book", [changeEnquiry({ outcome: "lost" })], ["cancelled", 0]],
  ["its enquiry is deleted", [changeEnquiry({ deleted: true })], ["cancelled", 0]],
  ["it is restored", [moveTo("planned")], ["planned", 0]],
  ["it is restored and cancelled", [moveTo("planned"), moveTo("cancelled")], ["cancelled", 0]],
  ["1.0 restores it", [moveToStatus(wedding, "planned")], ["planned", 0]],
  [
    "1.0 restores it, and it is cancelled",
    [moveToStatus(wedding, "planned"), moveTo("cancelled")],
    ["cancelled", 0],
  ],
  ["it is booked and postponed again", [rebook({}), postpone(wedding)], ["postponed", 1]],
]) {
  test(`a postponed shoot is ${expected[0]} once ${what}`, async () => {
    const { studio, apply } = await postponed();
    for (const edit of edits) await apply(edit);
    assert.deepEqual(standing(studio()), expected);
  });
}

test("its enquiry goes and returns with the shoot", async () => {
  const { studio, apply } = await postponed();
  await apply(() => [remove(wedding)]);
  assert.deepEqual(openEnquiries(studio()), []);
  await apply(restoreDeleted(studio().trash.get(wedding.id)));
  assert.deepEqual(standing(studio()), ["postponed", 1]);
});

inBothOrders(
  "two devices that postpone a shoot open one enquiry",
  STUDIO,
  async ({ phone, tablet, meet }) => {
    for (const device of [phone, tablet]) await device.apply(postpone(wedding));
    await meet();
    for (const { studio } of [phone, tablet])
      assert.deepEqual([...standing(studio), studio.conflict.rows()], ["postponed", 1, []]);
  },
);

inBothOrders(
  "a new date outlasts another device's giving up",
  STUDIO,
  async ({ phone, tablet, meet }) => {
    await phone.apply(postpone(wedding));
    await meet();
    await phone.apply(rebook({ date: "2028-05-20" }));
    await tablet.apply(changeEnquiry({ outcome: "lost" }));
    await meet();
    for (const { studio } of [phone, tablet])
      assert.deepEqual([...standing(studio), current(studio).date], ["confirmed", 0, "2028-05-20"]);
  },
);

test("an invoice rests while its shoot is postponed, and a reissue gives it the new date", async () => {
  const job = billedJob({ id: wedding.id, price: 1000, deposit: 200, date: wedding.date });
  job.pay(200);
  const invoice = job.invoice();
  const device = await deviceWith([job.buyer, job.shoot, ...job.studio.payment.rows(), invoice]);
  const inJuly = (issued) => [
    job.standing(issued, "2027-07-01").state,
    standingOf(job.studio, job.shoot, at("12:00", "2027-07-01")).overdue,
  ];

  await device.apply(postpone(job.shoot));
  job.studio = device.studio();
  assert.deepEqual(
    [inJuly(invoice), job.draft(), job.credit()],
    [["void", 0], undefined, undefined],
  );

  await device.apply(rebook({ date: "2027-09-04" }));
  job.studio = device.studio();
  assert.deepEqual(inJuly(invoice), ["overdue", 80_000]);
  assert.deepEqual(
    billingOf(job.studio, job.shoot).moved.map(({ id }) => id),
    [invoice.id],
  );

  const again = job.invoice({}, invoice.id);
  assert.deepEqual(
    [
      again.shootDate,
      again.prepaid,
      job.standing(again).dueOn,
      inJuly(again),
      ...job.states(invoice),
    ],
    ["2027-09-04", 200, "2027-09-04", ["partly paid", 0], "credited"],
  );
});

test("a postponed shoot that gets another client takes its enquiry along", async () => {
  const device = await postponed();
  const opened = openShoot(device.studio(), wedding.id, formats);
  const form = { ...opened.form, clientId: "eva", newClientName: "Eva Berg" };
  const askers = () => openEnquiries(device.studio()).map(({ clientId }) => clientId);
  const undo = await device.apply(changeShoot(opened, form, "£"));
  assert.deepEqual(askers(), ["eva"]);
  await device.apply(undo);
  assert.deepEqual(askers(), [ines.id]);
});

test("a postponed shoot is plainly cancelled while its client is deleted", async () => {
  const device = await postponed();
  await device.apply(deleteClient(ines, { withShoots: false }));
  assert.deepEqual(standing(device.studio()), ["cancelled", 0]);
  await device.apply(restoreDeleted(device.studio().trash.get(ines.id)));
  assert.deepEqual(standing(device.studio()), ["postponed", 1]);
});
