import assert from "node:assert/strict";

import { client, formats, record, shoot, TODAY } from "@/dev/testing/records";
import { inBothOrders } from "@/dev/testing/world";
import { balanceOf } from "@/domain/payments/balance";
import { balanceDueOn } from "@/domain/payments/due";
import { addExtra } from "@/domain/payments/extras";
import { saveInstalments } from "@/domain/payments/instalments";
import { changeShoot, openShoot } from "@/domain/shoots/shootEdits";
import { conflictInWords } from "@/domain/sync/conflictInWords";
import { newConflicts } from "@/domain/sync/earlierVersions";

const mara = client("Mara Lind");
const booked = shoot(mara, { price: 800 });

const notices = ({ studio }) =>
  newConflicts(studio).map(
    (each) => conflictInWords(each, { studio, formats, today: TODAY }).summary,
  );

inBothOrders(
  "two devices that each add an extra keep both",
  [mara, booked],
  async ({ phone, tablet, meet }) => {
    await phone.apply(addExtra({ shootId: booked.id, title: "Album", amount: 600 }));
    await tablet.apply(addExtra({ shootId: booked.id, title: "Prints", amount: 20, quantity: 3 }));
    await meet();
    for (const device of [phone, tablet])
      assert.deepEqual([balanceOf(device.studio, booked).total, notices(device)], [1460_00, []]);
  },
);

inBothOrders(
  "of two plans the newer holds, and the other is reported",
  [mara, booked],
  async ({ phone, tablet, meet }) => {
    const instalment = (amount, dueOn) =>
      saveInstalments({ shoot: booked }, { plan: "one", amount, dueOn }, "£");
    await phone.apply(instalment("200", "2027-07-01"));
    await tablet.apply(instalment("300", "2027-08-01"));
    await meet();
    for (const device of [phone, tablet])
      assert.deepEqual(notices(device), [
        "Instalments: £300 · 1 Aug 2027 replaced £200 · 1 Jul 2027",
      ]);
  },
);

const elopement = record("shootType", { name: "Elopement", dueDays: -30 });

inBothOrders(
  "a move on one device and another type on the other both shape the balance's day",
  [mara, booked, elopement],
  async ({ phone, tablet, meet }) => {
    for (const [device, typed] of [
      [phone, { date: "2027-08-14" }],
      [tablet, { typeId: elopement.id }],
    ]) {
      const opened = openShoot(device.studio, booked.id, formats);
      await device.apply(changeShoot(opened, { ...opened.form, ...typed }, "£"));
    }
    await meet();
    for (const { studio } of [phone, tablet])
      assert.equal(balanceDueOn(studio.shoot.get(booked.id)), "2027-07-15");
  },
);
