import assert from "node:assert/strict";

import { OldDevice } from "@/dev/testing/oldVersion";
import { client, formats, payment, record, shoot, TODAY } from "@/dev/testing/records";
import { inBothOrders, syncInTurn } from "@/dev/testing/world";
import { deleteClient } from "@/domain/clients/clientEdits";
import { clientNameOf } from "@/domain/clients/clientList";
import { mergeClients } from "@/domain/clients/mergeClients";
import { remove, update } from "@/domain/edits";
import { recordPayment } from "@/domain/payments/paymentEdits";
import { paymentsIn } from "@/domain/statistics/cash";
import { conflictInWords } from "@/domain/sync/conflictInWords";
import { bringBackValue, newConflicts } from "@/domain/sync/earlierVersions";
import { bringBack } from "@/domain/sync/versions";
import { DAY_IN_MS } from "@/domain/time";
import { recentlyDeleted, restoreDeleted } from "@/domain/trash";

const [mara, twin] = [client("Mara Lind"), client("Mara")];
const booked = shoot(mara, { price: 800 });
const STUDIO = [mara, twin, booked];

const add = (device, ...records) => device.apply(() => records.map(bringBack));
const cash = ({ studio }) =>
  paymentsIn(studio, {})
    .map(({ amount }) => amount)
    .sort();
const bookedNames = ({ studio }) =>
  studio.shoot
    .rows()
    .map((each) => clientNameOf(studio, each))
    .sort();

for (const paidFirst of [true, false]) {
  for (const daysAway of [0, 45]) {
    inBothOrders(
      `a shoot paid ${paidFirst ? "before" : "after"} its delete returns ${daysAway} days on, and says why`,
      STUDIO,
      async ({ world, phone, tablet, meet }) => {
        const steps = [
          () => phone.apply(() => [remove(booked)]),
          () => tablet.apply(recordPayment("paid", booked.id, 50_000)),
        ];
        for (const step of paidFirst ? steps.reverse() : steps) await step();
        if (daysAway > 0) await phone.sync();
        world.time += daysAway * DAY_IN_MS;
        await world.purge();
        await meet();
        const { studio } = phone;
        assert.deepEqual([cash(phone), cash(tablet)], [[500], [500]]);
        assert.deepEqual(
          newConflicts(studio).map(
            (each) => conflictInWords(each, { studio, formats, today: TODAY }).summary,
          ),
          ["Deleted, but back because of a payment from another device"],
        );

        await phone.apply(() => [remove(booked)]);
        await meet();
        assert.deepEqual([bookedNames(phone), bookedNames(tablet)], [[], []]);
      },
    );
  }
}

inBothOrders(
  "a shoot that version 1.0 deleted returns with a payment that it never had",
  STUDIO,
  async ({ world, phone, tablet, meet }) => {
    const old = new OldDevice(world);
    await old.signIn().then(() => old.sync());
    await tablet.apply(recordPayment("paid", booked.id, 50_000));
    await old.apply(() => [remove(booked)]).then(() => old.sync());
    await meet();
    await old.sync();
    assert.deepEqual([cash(phone), cash(old)], [[500], [500]]);
    await old.apply(() => [remove(booked)]);
    await syncInTurn(old, phone);
    assert.deepEqual(cash(phone), []);
  },
);

inBothOrders(
  "a deleted client stays so beside kept shoots, and returns for a new one",
  STUDIO,
  async ({ phone, tablet, meet }) => {
    await phone.apply(deleteClient(mara, { withShoots: false }));
    await add(tablet, shoot(twin));
    await phone.apply(deleteClient(twin, { withShoots: false }));
    await meet();
    assert.deepEqual(bookedNames(phone), ["Deleted client", "Mara"]);
  },
);

inBothOrders(
  "a payment brings back its shoot, and that its client",
  STUDIO,
  async ({ phone, tablet, meet }) => {
    await tablet.apply(recordPayment("paid", booked.id, 50_000));
    await phone.apply(deleteClient(mara, { withShoots: true }));
    await meet();
    assert.deepEqual([bookedNames(phone), cash(phone)], [["Mara Lind"], [500]]);
  },
);

inBothOrders(
  "a shoot booked for a client who was merged meanwhile follows the merge",
  STUDIO,
  async ({ phone, tablet, meet }) => {
    await phone.apply(mergeClients(mara.id, twin.id));
    await add(tablet, shoot(twin));
    await meet();
    assert.deepEqual(
      [bookedNames(tablet), tablet.studio.client.rows().length],
      [["Mara Lind", "Mara Lind"], 1],
    );
  },
);

const [ida, tom] = [client("Ida"), client("Tom")];
const [idas, toms] = [shoot(ida), shoot(tom)];
const IMPORTED = [ida, tom, idas, toms, payment(idas, 100), payment(toms, 300)];

for (const [deed, build, expectedCash] of [
  ["a payment", recordPayment("paid", idas.id, 50_000), [100, 500]],
  ["an edit", () => [update(idas, { location: "Pier 4" })], [100]],
]) {
  for (const isKnown of [true, false]) {
    inBothOrders(
      `Undo of an import leaves what has ${deed}, ${isKnown ? "synced" : "made offline"}`,
      [],
      async ({ phone, tablet, meet }) => {
        const undo = await add(phone, ...IMPORTED);
        await meet();
        await tablet.apply(build);
        if (isKnown) await meet();
        assert.deepEqual(
          undo.leaves(phone.studio).map(({ kind }) => kind),
          isKnown ? ["shoot", "client", "payment"] : [],
        );
        await phone.apply(undo);
        await meet();
        for (const device of [phone, tablet])
          assert.deepEqual(
            [bookedNames(device), cash(device), recentlyDeleted(device.studio)],
            [["Ida"], expectedCash, []],
          );
      },
    );
  }
}

inBothOrders(
  "Undo of an import leaves a shoot that a note links to",
  [],
  async ({ phone, tablet, meet }) => {
    const undo = await add(phone, ...IMPORTED);
    await add(phone, record("note", { title: "Ferry", body: "", shootId: toms.id }));
    await phone.apply(undo);
    await meet();
    assert.deepEqual(bookedNames(tablet), ["Tom"]);
  },
);

const paid = payment(booked, 50);

inBothOrders(
  "a shoot returns with a payment that was corrected meanwhile",
  [...STUDIO, paid],
  async ({ phone, tablet, meet }) => {
    await tablet.apply(() => [update(paid, { amount: 500 })]);
    await phone.apply(() => [remove(booked)]);
    await meet();
    assert.deepEqual(cash(phone), [500]);
  },
);

inBothOrders(
  "a delete by version 1.0 that hides a synced payment is reported",
  STUDIO,
  async ({ world, phone, tablet, meet }) => {
    const old = new OldDevice(world);
    await old.signIn().then(() => old.sync());
    await add(tablet, paid).then(meet);
    await old.apply(() => [remove(booked)]).then(() => old.sync());
    await meet();
    await phone.apply(bringBackValue(newConflicts(phone.studio)[0]));
    assert.deepEqual(cash(phone), [50]);
  },
);

inBothOrders(
  "a client whom version 1.0 deleted stays so when a kept shoot is edited",
  STUDIO,
  async ({ world, phone, tablet, meet }) => {
    const old = new OldDevice(world);
    await old.signIn().then(() => old.sync());
    await tablet.apply(() => [update(booked, { notes: "Ferry" })]);
    await old.apply(deleteClient(mara, { withShoots: false })).then(() => old.sync());
    await meet();
    assert.deepEqual(bookedNames(phone), ["Deleted client"]);
  },
);

inBothOrders(
  "a restored shoot follows its client through two merges",
  [...STUDIO, ida],
  async ({ phone, tablet, meet }) => {
    await phone.apply(() => [remove(booked)]).then(meet);
    await tablet.apply(restoreDeleted(tablet.studio.trash.get(booked.id)));
    await phone.apply(mergeClients(twin.id, mara.id));
    await phone.apply(mergeClients(ida.id, twin.id));
    await meet();
    assert.deepEqual([bookedNames(phone), phone.studio.client.rows().length], [["Ida"], 1]);
  },
);
