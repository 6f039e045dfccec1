import assert from "node:assert/strict";
import { test } from "node:test";

import { deviceWith } from "@/dev/testing/device";
import { importInto } from "@/dev/testing/importing";
import { client, payment, record, shoot, slots, TODAY } from "@/dev/testing/records";
import { zipOf } from "@/dev/testing/workbooks";

import { remove, update } from "../edits";
import { balanceDueOn } from "../payments/due";
import { acceptAsRead } from "../shoots/unread";

const event = (title, from, to, more = "", uid = title) =>
  `BEGIN:VEVENT\nUID:${uid}\nSUMMARY:${title}\nDTSTART:${from}00\nDTEND:${to}00\n${more}END:VEVENT\n`;
const calendar = (...events) => `BEGIN:VCALENDAR\n${events.join("")}END:VCALENDAR`;
const wedding = (day, more) =>
  calendar(event("Wedding: Eva Berg", `${day}T1400`, `${day}T2200`, more));
const card = (name, phone) => `BEGIN:VCARD\nVERSION:3.0\nFN:${name}\nTEL:${phone}\nEND:VCARD\n`;
const row = (cells) => `Client,Date,Time,Price,Paid,Location,Phone\nEva Berg,2027-08-07,${cells}\n`;
const accepting = (device, file) => importInto(device, file, undefined, undefined, () => true);

const TABLE = row("14:00,2400,600,Mill,0701112233");
const BOOKED = "2027-08-07 14:00-22:00 Eva Berg, Wedding, 600/2400 planned";

async function after(...files) {
  const device = await deviceWith();
  for (const file of files) await importInto(device, file);
  return device;
}

test("a table fills in what a calendar left open; Undo takes that back, and blocks nothing", async () => {
  const device = await after(wedding(20270807));
  for (let round = 0; round < 2; round++) {
    const { shoots, clients, filled, offered, undo } = await importInto(device, TABLE);
    assert.deepEqual([shoots, clients, offered], [[BOOKED], ["Eva Berg | 0701112233"], []]);
    assert.deepEqual(filled, ["Fills in: price, amount paid, location, phone"]);
    await device.apply(undo);
    const { shoot, client, payment } = device.studio();
    assert.deepEqual(
      [shoot.rows()[0].price, client.rows()[0].phone, payment.rows()],
      [0, undefined, []],
    );
  }
});

test("what differs is offered, and changed only when ticked", async () => {
  const device = await after(wedding(20270807), TABLE);
  const newer = row("14:00,2600,1000,Barn,0739998877");
  const { shoots, offered } = await importInto(device, newer);
  assert.deepEqual(shoots, [BOOKED]);
  assert.deepEqual(
    offered.map((offer) => offer.split("\n").at(-1)),
    [
      "Change the price from £2,400 to £2,600",
      "Record a payment of £400, which makes £1,000 paid",
      "Change the location from Mill to Barn",
      "Change the phone from 0701112233 to 0739998877",
    ],
  );
  const taken = await accepting(device, newer);
  assert.match(taken.shoots[0], /1000\/2600/);
  assert.equal(taken.studio.client.rows()[0].phoneNormalized, "0739998877");
  await device.apply(taken.undo);
  assert.deepEqual((await importInto(device, TABLE)).shoots, [BOOKED]);
});

test("what the user took away does not return unasked", async () => {
  const device = await after(wedding(20270807), TABLE);
  await device.apply(({ shoot, payment }) => [
    update(shoot.rows()[0], { price: 0, location: undefined }),
    remove(payment.rows()[0]),
  ]);
  const { shoots, filled, offered } = await importInto(device, TABLE);
  assert.match(shoots[0], / 0\/0 /);
  assert.deepEqual([filled, offered.length], [[], 3]);
});

test("a total with extras is not taken for a new price", async () => {
  const eva = client("Eva Berg");
  for (const price of [0, 2000]) {
    const booked = shoot(eva, { date: "2027-08-07", price });
    const album = record("extra", { shootId: booked.id, title: "Album", amount: 2400 - price });
    const { filled, offered } = await importInto(
      await deviceWith([eva, booked, album]),
      row(",2400,,,"),
    );
    assert.deepEqual([filled, offered], [[], []]);
  }
});

test("an event that was moved or called off is offered, and the move makes nothing overdue", async () => {
  const eva = client("Eva Berg");
  const device = await deviceWith([
    eva,
    shoot(eva, {
      typeId: "type-wedding",
      date: "2027-08-07",
      slots: slots("14:00-22:00"),
      dueDays: -30,
      importKey: "Wedding: Eva Berg",
    }),
  ]);
  const { shoots, offered } = await importInto(device, wedding(20270619, "STATUS:CANCELLED\n"));
  assert.match(shoots.join(), /^2027-08-07 .* planned$/);
  assert.match(offered.join(), /Move to 19 Jun.*from planned to cancelled/s);
  const [moved] = (await accepting(device, wedding(20270619))).studio.shoot.rows();
  assert.deepEqual([moved.date, balanceDueOn(moved)], ["2027-06-19", TODAY]);
});

for (const [answer, times] of [
  ["Another shoot", ["10:00-11:00", "14:00-22:00"]],
  ["The same: move to 10:00", ["10:00-18:00"]],
  ["The same: keep 14:00", ["14:00-22:00"]],
]) {
  test(`the same client on the same day at another time is asked about. ${answer}`, async () => {
    const { shoots, asked, offered } = await importInto(
      await after(wedding(20270807)),
      row("10:00,2400,600,,"),
      (labels) => labels.indexOf(answer),
    );
    assert.deepEqual(
      [shoots.map((each) => each.split(" ")[1]), asked.length, offered],
      [times, 1, []],
    );
    assert.match(shoots[0], /600\/2400/);
  });
}

test("a made-up time that the user has changed is theirs", async () => {
  const device = await after(row(",2400,600,,"));
  await device.apply(({ shoot }) => [update(shoot.rows()[0], { slots: slots("08:00-09:00") })]);
  assert.equal((await importInto(device, wedding(20270807))).asked.length, 1);
});

test("a past shoot that gets its price is asked about, unless it has a payment", async () => {
  const eva = client("Eva Berg");
  const past = shoot(eva, { date: "2027-03-01", status: "completed" });
  const file = "Client,Date,Price\nEva Berg,2027-03-01,500\n";
  assert.match((await importInto(await deviceWith([eva, past]), file)).shoots.join(), /500\/500/);
  const { shoots, asked } = await importInto(
    await deviceWith([eva, past, payment(past, 100)]),
    file,
  );
  assert.deepEqual([/100\/500/.test(shoots), asked], [true, []]);
});

test("which of two cards of one name is the client who has only a name is asked", async () => {
  let turn = 0;
  const { studio } = await importInto(
    await after(wedding(20270807)),
    card("Eva Berg", "0701112233") + card("Eva Berg", "0739998877"),
    () => turn++,
  );
  assert.equal(studio.client.rows().length, 2);
  assert.equal(studio.client.get(studio.shoot.rows()[0].clientId).phone, "0739998877");
});

test("clients that were named by titles become the person whom a later file names, until Undo", async () => {
  const titles = ["Eva Berg's portrait", "Wedding with Eva Berg"];
  const device = await after(
    calendar(
      ...titles.map((title, at) => event(title, `2027080${at + 1}T1400`, `2027080${at + 1}T1500`)),
    ),
  );
  const { clients, studio, undo } = await importInto(device, card("Eva Berg", "0701"));
  assert.deepEqual(
    [
      clients,
      studio.shoot
        .rows()
        .map(({ notes }) => notes)
        .sort(),
    ],
    [["Eva Berg | 0701"], titles],
  );
  await device.apply(undo);
  assert.deepEqual(
    device
      .studio()
      .client.rows()
      .map(({ name }) => name)
      .sort(),
    titles,
  );
});

test("the parts of one file meet as separate files would, under one Undo", async () => {
  const device = await deviceWith();
  const { studio, shoots, undo } = await importInto(
    device,
    zipOf({
      "a.vcf": card("Eva Berg", "0701112233") + card("Jon Ek", "0701") + card("Jon Ek", "0702"),
      "b.csv": `${TABLE}Jon Ek,2027-08-08,9:00,100,0,,\n`,
      "c.ics": calendar(event("Wedding with Eva Berg", "20270807T1400", "20270807T2200")),
    }),
    (labels) => labels.findIndex((label) => label.startsWith("0702")),
  );
  const phones = studio.shoot.rows().map(({ clientId }) => studio.client.get(clientId).phone);
  assert.deepEqual(
    [shoots[0], phones, studio.client.rows().length],
    [BOOKED, ["0701112233", "0702"], 3],
  );
  await device.apply(undo);
  assert.deepEqual([device.studio().client.rows(), device.studio().shoot.rows()], [[], []]);
});

test("rough cells leave the same mark in either order, and none once it has been looked at", async () => {
  const files = [wedding(20270807), row("sunset,TBC,,,")];
  for (const order of [files, files.toReversed()]) {
    const device = await after(...order);
    const [booked] = device.studio().shoot.rows();
    assert.deepEqual([booked.unread, booked.slots[0].start], [["price"], "14:00"]);
    await device.apply(acceptAsRead(booked));
    assert.equal(
      (await importInto(device, files[1])).studio.shoot.get(booked.id).unread,
      undefined,
    );
  }
});

test("a row whose day or name was changed in the sheet is asked about, and its money counts once", async () => {
  for (const [edited, day] of [
    [TABLE.replace("08-07", "09-04"), "09-04"],
    [TABLE.replace("Eva Berg", "Eva and Jon"), "08-07"],
  ]) {
    const { asked, shoots, clients } = await importInto(await after(TABLE), edited, () => 1);
    assert.deepEqual(
      [asked.length, clients.length, shoots],
      [1, 1, [`2027-${day} 14:00-15:00 Eva Berg, Other, 600/2400 planned`]],
    );
    assert.equal((await importInto(await after(TABLE), edited)).shoots.length, 2);
  }
});

test("a change that the editor would refuse is pointed out, and not made", async () => {
  const eva = client("Eva Berg");
  const done = shoot(eva, {
    date: "2027-03-01",
    deliveredOn: "2027-03-09",
    price: 100,
    importKey: "Wedding: Eva Berg",
  });
  const album = record("extra", { shootId: done.id, title: "Album", amount: 50 });
  for (const [file, reason] of [
    [wedding(20270807), /after its delivery/],
    ["Client,Date,Price\nEva Berg,2027-03-01,10000000\n", /at most 10,000,000/],
  ]) {
    const { offered, studio } = await accepting(await deviceWith([eva, done, album]), file);
    const { date, price } = studio.shoot.get(done.id);
    assert.match(offered.join(), reason);
    assert.deepEqual([date, price], ["2027-03-01", 100]);
  }
});
