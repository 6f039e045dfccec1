import assert from "node:assert/strict";
import { test } from "node:test";

import { deviceWith } from "@/dev/testing/device";
import { client, formats, payment, record, shoot, studioOf, TODAY } from "@/dev/testing/records";

import { bookShoot, changeShoot, openShoot } from "../shoots/shootEdits";
import { changeDepositDay, depositDaySchema } from "./depositDay";
import { partsOf } from "./due";
import { cutBy, extraFormSchema, extraToForm, removeExtra, saveExtra } from "./extraForm";
import { earlierExtras, recordSale } from "./extras";
import {
  instalmentFormSchema,
  instalmentToForm,
  removeInstalment,
  saveInstalments,
} from "./instalments";
import { changeTax } from "./taxForm";

const wedding = shoot(client("Mara"), {
  date: "2027-12-18",
  price: 3000,
  deposit: 800,
  status: "confirmed",
  confirmedOn: TODAY,
});
const around = (studio) => ({ studio, formats, today: TODAY });
const extra = (title, amount, fields) =>
  record("extra", { shootId: wedding.id, title, amount, ...fields });
const stored = (device) => device.studio().shoot.get(wedding.id);
const toPay = (device) =>
  partsOf(device.studio(), stored(device)).flatMap(({ title, dueOn, unpaid }) =>
    unpaid > 0 ? `${title} ${dueOn} ${unpaid / 100}` : [],
  );

const sheet = (toForm, schemaOf, save) => async (device, typed, opened) => {
  const [surroundings, task] = [around(device.studio()), { shoot: stored(device), opened }];
  const form = await schemaOf(surroundings, task).validate({
    ...toForm(surroundings, task),
    ...typed,
  });
  await device.apply(save(task, form, "£"));
};
const enterExtra = sheet(extraToForm, extraFormSchema, saveExtra);
const enterInstalment = sheet(instalmentToForm, instalmentFormSchema, saveInstalments);

test("an extra joins the balance, or has two weeks once that has fallen due", async () => {
  const hours = { title: "Hours", amount: "64.22", quantity: "2,25" };
  for (const [date, expected] of [
    [TODAY, `Balance ${TODAY} 144.5`],
    ["2027-04-10", "Hours 2027-06-26 144.5"],
  ]) {
    const device = await deviceWith([{ ...wedding, date }, payment(wedding, 3000)]);
    await enterExtra(device, hours);
    assert.deepEqual(toPay(device), [expected]);
  }
});

test("a bad extra or discount is refused at its field", async () => {
  const device = await deviceWith([wedding]);
  for (const [typed, path] of [
    [{ title: " " }, "title"],
    [{ amount: "0" }, "amount"],
    [{ amount: "9000000", quantity: "2" }, "amount"],
    [{ nature: "discount", amount: "3000.01" }, "amount"],
    ...["0", "-1", "1,000", "two", "."].map((quantity) => [{ quantity }, "quantity"]),
  ]) {
    await assert.rejects(enterExtra(device, { title: "Album", amount: "5", ...typed }), { path });
  }
  await enterExtra(device, { nature: "discount", amount: "3000" });
  assert.deepEqual([toPay(device), device.studio().extra.rows()[0].title], [[], "Discount"]);
});

test("a discount and a lowered extra are both cuts, which may be a refund's money", () => {
  const cut = (opened, typed) => {
    const task = { shoot: wedding, opened };
    return cutBy(task, { ...extraToForm(around(studioOf()), task), ...typed }, "£");
  };
  assert.equal(cut(undefined, { nature: "discount", amount: "100" }), 100_00);
  assert.equal(cut(extra("Prints", 20, { quantity: 5 }), { quantity: "3" }), 40_00);
});

test("earlier extras are offered once each, at their last price", () => {
  const studio = studioOf(
    ...[
      ["Album", 500],
      ["Prints", 20],
      ["album", 600],
      ["Friends", -50],
    ].map(([title, amount], month) =>
      extra(title, amount, { createdAt: `2027-0${month + 1}-01T12:00:00.000Z` }),
    ),
  );
  const offered = (...asked) => earlierExtras(studio, ...asked).map(({ amount }) => amount);
  assert.deepEqual([offered(""), offered("PRI"), offered("", true)], [[600, 20], [20], [-50]]);
});

test("an instalment comes out of the balance, and goes back into it", async () => {
  const device = await deviceWith([wedding, payment(wedding, 800)]);
  await assert.rejects(enterInstalment(device, { amount: "2200.01" }), /at most £2,200/);
  await enterInstalment(device, { amount: "1200" });
  assert.deepEqual(toPay(device), ["Instalment 2027-07-12 1200", "Balance 2027-12-18 1000"]);
  const [opened] = stored(device).instalments;
  await enterInstalment(device, { amount: "2200" }, opened);
  assert.deepEqual(toPay(device), ["Instalment 2027-07-12 2200"]);
  await device.apply(removeInstalment({ shoot: wedding, opened }));
  assert.deepEqual(toPay(device), ["Balance 2027-12-18 2200"]);
});

test("what is left splits into equal months, to the hundredth and past short months", async () => {
  const device = await deviceWith([wedding, payment(wedding, 1000)]);
  for (const months of ["", "1", "2.5", "37"])
    await assert.rejects(enterInstalment(device, { plan: "monthly", months }), { path: "months" });
  await enterInstalment(device, { plan: "monthly", months: "3", dueOn: "2027-08-31" });
  assert.deepEqual(toPay(device), [
    "Instalment 2027-08-31 666.67",
    "Instalment 2027-09-30 666.67",
    "Instalment 2027-10-31 666.66",
  ]);
});

test("a part that a discount shrank does not grow back when an album is sold later", async () => {
  const past = {
    ...wedding,
    date: "2027-04-10",
    instalments: [{ id: "march", amount: 2200, dueOn: "2027-03-01" }],
  };
  const device = await deviceWith([past, extra("Friends", -200), payment(wedding, 2800)]);
  await enterExtra(device, { title: "Album", amount: "600" });
  assert.deepEqual(toPay(device), ["Album 2027-06-26 600"]);
});

test("the deposit's day can be changed, but not to after the next part's", async () => {
  const device = await deviceWith([wedding]);
  await assert.rejects(
    depositDaySchema(around(device.studio()), wedding).validate({ depositDueOn: "2027-12-19" }),
    /18 Dec 2027/,
  );
  await device.apply(changeDepositDay(wedding, "2027-07-01"));
  assert.equal(toPay(device)[0], "Deposit 2027-07-01 800");
  await device.apply(changeDepositDay(stored(device)));
  assert.equal(toPay(device)[0], "Deposit 2027-06-19 800");
});

test("no change takes a total past the largest price, and one that is past it can be lowered", async () => {
  const tax = { name: "VAT", rate: 20, added: true };
  const [dear, discount] = [{ ...wedding, price: 9_999_000 }, extra("Friends", -1000)];
  const records = [
    dear,
    discount,
    extra("Album", 2000),
    record("settings", { id: "settings-tax", tax }),
  ];
  const device = await deviceWith(records);
  const opened = openShoot(device.studio(), dear.id, formats);
  await assert.rejects(enterExtra(device, { title: "Print", amount: "0.01" }), { path: "amount" });
  for (const edit of [
    bookShoot("copy", opened.form, "£"),
    changeShoot(opened, { ...opened.form, price: "9999001" }, "£"),
    changeTax(dear, tax),
    recordSale(dear, "Print", 1),
    removeExtra({ shoot: dear, opened: discount }),
  ]) {
    await assert.rejects(device.apply(edit), /at most 10,000,000/);
  }

  const merged = await deviceWith([...records, extra("Frames", 500)]);
  await enterExtra(merged, { nature: "discount", amount: "100" });
  assert.equal(merged.studio().extra.rows().length, 4);
});
