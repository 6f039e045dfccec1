import assert from "node:assert/strict";
import { test } from "node:test";

import { importInto } from "@/dev/testing/importing";
import { OldDevice } from "@/dev/testing/oldVersion";
import { client, formats, payment, record, shoot, slots, TODAY } from "@/dev/testing/records";
import { inBothOrders, syncInTurn, World } from "@/dev/testing/world";
import { clientNameOf } from "@/domain/clients/clientList";
import { remove, update } from "@/domain/edits";
import { launchRecordsOf } from "@/domain/launchRecords";
import { paymentsOf } from "@/domain/payments/balance";
import { recordPayment } from "@/domain/payments/paymentEdits";
import { paymentsIn } from "@/domain/statistics/cash";
import { studioOfOnly } from "@/domain/studio";
import { earlierVersionsOf } from "@/domain/sync/earlierVersions";
import { waitingPairs } from "@/domain/sync/twins/pairs";
import { keepApart, mergeTwins } from "@/domain/sync/twins/twinEdits";
import { choicesFor, twinsInWords } from "@/domain/sync/twins/twinsInWords";
import { bringBack } from "@/domain/sync/versions";
import { DAY_IN_MS } from "@/domain/time";
import { clientWithKey } from "@/domain/transfer/rowKeys";
import { recentlyDeleted } from "@/domain/trash";

/** Stores records as an import does: all made at one moment. */
const bring = (device, records) =>
  device.apply((_studio, { now }) =>
    records.map((each) => bringBack(each.kind === "miniDay" ? each : { ...each, createdAt: now })),
  );

function row(fields = {}, paid = [200], name = "Mara Lind") {
  const owner = client(name);
  const booked = shoot(owner, { price: 800, importKey: `${name}|row`, ...fields });
  return [owner, booked, ...paid.map((amount) => payment(booked, amount))];
}

async function bringRow(device, ...details) {
  const records = row(...details);
  await bring(device, records);
  return records;
}

const change = (device, target, fields) => device.apply(() => [update(target, fields)]);
const offered = ({ studio }) =>
  waitingPairs(studio).map((pair) =>
    choicesFor(pair, { studio, formats, today: TODAY }).map(
      (choice) => `${choice.label}: ${choice[choice.likelier]}`,
    ),
  );

function assertOneCopy(devices, money = "200 of 800") {
  for (const { studio } of devices) {
    const amounts = (id) =>
      paymentsOf(studio, id)
        .map(({ amount }) => amount)
        .sort();
    const shoots = studio.shoot.rows();
    assert.deepEqual(
      shoots.map((each) => `${clientNameOf(studio, each)}: ${amounts(each.id)} of ${each.price}`),
      [`Mara Lind: ${money}`],
    );
    assert.equal(shoots[0].id, devices[0].studio.shoot.rows()[0].id);
    assert.equal(studio.client.rows().length, 1);
    assert.equal(paymentsIn(studio, {}).length, amounts(shoots[0].id).length);
    assert.deepEqual([waitingPairs(studio), earlierVersionsOf(studio)], [[], []]);
  }
}

inBothOrders(
  "what two devices imported comes to one copy, without a word",
  [],
  async ({ phone, tablet, meet }) => {
    const owners = [];
    for (const device of [phone, tablet]) {
      const type = record("shootType", { name: "Minis" });
      const day = {
        ...shoot({}),
        kind: "miniDay",
        title: "Autumn",
        importKey: "day",
        clientId: undefined,
        status: undefined,
      };
      const records = row({ typeId: type.id, miniDayId: day.id });
      await bring(device, [type, day, ...records]);
      owners.push(records[0]);
    }
    await meet();
    assertOneCopy([phone, tablet]);
    const { studio } = tablet;
    assert.deepEqual(
      studio.miniDay.rows().map(({ id }) => id),
      [studio.shoot.rows()[0].miniDayId],
    );
    assert.deepEqual(
      [recentlyDeleted(studio), phone.status.waiting, tablet.status.waiting],
      [[], 0, 0],
    );
    assert.equal(clientWithKey(studio, `SD-${owners[1].id}`).id, owners[0].id);

    await phone.apply((current) => current.shoot.rows().map(remove));
    await meet();
    assert.deepEqual([tablet.studio.shoot.rows(), earlierVersionsOf(tablet.studio)], [[], []]);
  },
);

inBothOrders(
  "a copy from a calendar gains what a later one from a table has",
  [],
  async ({ phone, tablet, meet }) => {
    await bringRow(phone, { importKey: "uid", price: 0, location: "Pier", notes: "Gate 4" }, []);
    await bringRow(tablet, { status: "completed", notes: "Has a dog" });
    await meet();
    assertOneCopy([phone, tablet]);
    const [{ status, location, notes }] = phone.studio.shoot.rows();
    assert.deepEqual([status, location, notes], ["completed", "Pier", "Gate 4\nHas a dog"]);
  },
);

inBothOrders("what a file holds twice stays twice", [], async ({ phone, tablet, meet }) => {
  const namesakes = () => [1, 2].map(() => client("Jon", { importKey: "jon||" }));
  await bring(phone, [...namesakes(), ...row(), ...row({ price: 90 }, [90])]);
  await bring(tablet, [...row({ price: 90 }, [90]), ...row(), ...namesakes()]);
  await meet();
  assert.deepEqual(
    phone.studio.shoot
      .rows()
      .map(({ price }) => price)
      .sort(),
    [800, 90],
  );
  assert.deepEqual([phone.studio.client.rows().length, offered(phone)], [4, []]);
});

test("devices that fold three copies unaware of each other agree, and so does version 1.0", async () => {
  const world = new World();
  const olds = [1, 2, 3].map(() => new OldDevice(world));
  for (const old of olds)
    await bringRow(old)
      .then(() => old.signIn())
      .then(() => old.sync());
  const [phone, tablet] = await world.devices(2);
  phone.network = (send, [, , bodies]) =>
    bodies.length > 0 ? Promise.reject(new Error("No signal")) : send();
  await assert.rejects(phone.sync(), /No signal/);
  assertOneCopy([phone]);
  phone.network = (send) => send();
  await syncInTurn(tablet, phone, tablet, ...olds);
  assertOneCopy([phone, tablet, ...olds]);
});

/** The laptop has only the copy that goes, and is away while the other two fold it. */
async function withLaptopAway(daysAway, work) {
  const world = new World();
  const [phone, tablet, laptop] = await world.devices(3);
  await bringRow(phone);
  const going = await bringRow(tablet);
  await syncInTurn(tablet, laptop);
  await work(laptop, going);
  await syncInTurn(phone, tablet);
  assertOneCopy([phone, tablet]);
  world.time += daysAway * DAY_IN_MS;
  await world.purge();
  await syncInTurn(laptop, phone, tablet, laptop);
  return [phone, tablet, laptop];
}

for (const daysAway of [0, 45]) {
  test(`a payment for the copy that went arrives ${daysAway} days later`, async () => {
    const devices = await withLaptopAway(daysAway, (laptop, [, booked]) =>
      laptop.apply(recordPayment("late", booked.id, 30_000)),
    );
    assertOneCopy(devices, "200,300 of 800");
  });
}

for (const [what, work, choice, money] of [
  [
    "a new price",
    (laptop, [, booked]) => change(laptop, booked, { price: 900 }),
    "Price: £900",
    "200 of 900",
  ],
  [
    "a corrected payment",
    (laptop, [, , paid]) => change(laptop, paid, { amount: 250 }),
    "Imported payments: £250 on 12 Jun 2027",
    "250 of 800",
  ],
  [
    "a deleted payment",
    (laptop, [, , paid]) => laptop.apply(() => [remove(paid)]),
    "Imported payments: None",
    " of 800",
  ],
]) {
  test(`${what} on the copy that went is offered for merging`, async () => {
    const devices = await withLaptopAway(0, work);
    for (const device of devices) assert.deepEqual(offered(device), [[choice]]);
    await devices[0].apply(mergeTwins(waitingPairs(devices[0].studio)));
    await syncInTurn(...devices, devices[0]);
    assertOneCopy(devices, money);
  });
}

inBothOrders(
  "edited twins wait, merge with the changes of both, and part again on Undo",
  [],
  async ({ phone, tablet, meet }) => {
    const [[, ours], [owner, theirs]] = [await bringRow(phone), await bringRow(tablet)];
    await change(phone, ours, { price: 850, slots: slots("14:00-15:00"), notes: "Gate 4" });
    await change(tablet, theirs, { price: 900, location: "Pier", notes: "Has a dog" });
    await change(tablet, owner, { social: "@mara" });
    await tablet.apply(recordPayment("more", theirs.id, 30_000));
    await meet();
    const choices = [
      ["Social handle: @mara"],
      ["Time: 14:00–15:00", "Price: £900", "Location: Pier"],
    ];
    assert.deepEqual([offered(phone), offered(tablet)], [choices, choices]);
    const atLaunch = studioOfOnly(launchRecordsOf(phone.studio, "2027-01-01", "2027-01-14"));
    assert.equal(twinsInWords(waitingPairs(atLaunch)), "1 client and 1 shoot imported twice");

    const undo = await phone.apply(
      mergeTwins(waitingPairs(phone.studio), { [theirs.id]: { package: "kept" } }),
    );
    await meet();
    assertOneCopy([phone, tablet], "200,300 of 850");
    const [
      {
        location,
        notes,
        slots: [{ start }],
      },
    ] = tablet.studio.shoot.rows();
    assert.deepEqual(
      [location, notes, start, tablet.studio.client.rows()[0].social],
      ["Pier", "Gate 4\nHas a dog", "14:00", "@mara"],
    );

    await phone.apply(undo);
    await meet();
    assert.deepEqual([offered(tablet).length, paymentsOf(tablet.studio, theirs.id).length], [2, 2]);
  },
);

inBothOrders(
  "an edited client waits, while their untouched shoots come to one",
  [],
  async ({ phone, tablet, meet }) => {
    await bringRow(phone);
    const [owner] = await bringRow(tablet);
    await change(tablet, owner, { phone: "0701" });
    await meet();
    assert.deepEqual([phone.studio.shoot.rows().length, offered(phone)], [1, [["Phone: 0701"]]]);
  },
);

inBothOrders(
  "files that disagree on money are never merged unasked, and both can stay",
  [],
  async ({ phone, tablet, meet }) => {
    await bringRow(phone, {}, [800]);
    await bringRow(tablet, {}, []);
    await meet();
    assert.deepEqual(offered(phone), [["Imported payments: £800 on 12 Jun 2027"]]);
    await phone.apply(keepApart(waitingPairs(phone.studio)[0]));
    await meet();
    assert.deepEqual([tablet.studio.shoot.rows().length, offered(tablet)], [2, []]);
  },
);

const importRows = (device, count) =>
  importInto(
    { studio: () => device.studio, apply: (edit) => device.apply(edit) },
    `Client,Date,Price,Paid\n${"Mara Lind,2027-08-07,800,200\n".repeat(count)}`,
  );

inBothOrders(
  "Undo leaves the copy that stands for both imports",
  [],
  async ({ phone, tablet, meet }) => {
    const { undo } = await importRows(phone, 1);
    await importRows(tablet, 1);
    await meet();
    await phone.apply(undo);
    await meet();
    assertOneCopy([phone, tablet]);
  },
);

inBothOrders(
  "a row that a later file repeats is a second booking",
  [],
  async ({ phone, tablet, meet }) => {
    await importRows(phone, 1);
    await importRows(tablet, 2);
    await importRows(phone, 2);
    await meet();
    for (const { studio } of [phone, tablet])
      assert.deepEqual([studio.shoot.rows().length, paymentsIn(studio, {}).length], [2, 2]);
  },
);

test("5,000 twins fold in one sync", async () => {
  const [phone, tablet] = await new World().devices(2);
  for (const device of [phone, tablet])
    await bring(
      device,
      Array.from({ length: 5000 }, (_, at) => row({}, [200], `Client ${at}`)).flat(),
    );
  await syncInTurn(phone, tablet);
  const { studio, status } = tablet;
  assert.deepEqual(
    [
      studio.client.rows(),
      studio.shoot.rows(),
      paymentsIn(studio, {}),
      studio.conflict.rows(),
      recentlyDeleted(studio),
    ].map(({ length }) => length),
    [5000, 5000, 5000, 0, 0],
  );
  assert.equal(status.waiting, 0);
});
