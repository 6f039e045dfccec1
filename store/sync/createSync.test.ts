import assert from "node:assert/strict";
import { beforeEach, test } from "node:test";
import { setImmediate as settle } from "node:timers/promises";

import { client, payment, shoot } from "@/dev/testing/records";
import { Device, EMAIL, syncInTurn, World } from "@/dev/testing/world";
import { create, remove, update } from "@/domain/edits";
import { balanceOf } from "@/domain/payments/balance";
import { setSetting } from "@/domain/settings";
import { messageText } from "@/domain/sync/message";
import { PAGE_BYTES } from "@/domain/sync/protocol";
import { bringBack } from "@/domain/sync/versions";
import { DAY_IN_MS, HOUR_IN_MS } from "@/domain/time";
import { ACCOUNT_BYTES } from "@/server/accountSize";
import { answerIn, ServerFailure } from "@/services/sync/syncApi";

import { purgeDevice } from "../purge";

let world, phone, tablet;

const write = (device, id, title, body = "") =>
  device.apply(() => [create("note", id, { title, body })]);
const titles = (device) =>
  device.studio.note
    .rows()
    .map(({ title }) => title)
    .sort()
    .join();
const offline = () => Promise.reject(new ServerFailure("unreachable", "No signal."));

/** Runs something once, after the server has answered and before the device hears of it. */
function inFlight(device, work) {
  device.network = async (send) => {
    device.network = (later) => later();
    const reply = await send();
    await work();
    return reply;
  };
}

async function letDaysPass(days, device) {
  await purgeDevice(device.planner);
  for (let day = 0; day < days; day++) {
    world.time += DAY_IN_MS;
    await purgeDevice(device.planner);
  }
  await world.purge();
}

beforeEach(async () => {
  world = new World();
  [phone, tablet] = await world.devices(2);
  await write(phone, "note", "First");
  await syncInTurn(phone, tablet);
});

test("a deleted note stays deleted when a device returns after 45 days", async () => {
  await phone.apply(() => [remove({ id: "note" })]);
  await phone.sync();
  await letDaysPass(45, phone);
  assert.doesNotMatch(JSON.stringify(await phone.planner.everything()), /First/);
  await tablet.signIn();
  await syncInTurn(tablet, phone);
  assert.deepEqual([titles(phone), titles(tablet)], ["", ""]);
});

test("a purged shoot that a newer edit revives has its payments again everywhere", async () => {
  const booked = shoot(client("Mara"), { price: 800 });
  await phone.apply(() => [booked, payment(booked, 200)].map(bringBack));
  await syncInTurn(phone, tablet);
  await phone.apply(() => [remove(booked)]);
  await phone.sync();
  await tablet.apply(() => [update(booked, { location: "Pier 4" })]);
  await letDaysPass(45, phone);
  assert.deepEqual(phone.studio.payment.rows(), []);
  await syncInTurn(tablet, phone);
  assert.equal(balanceOf(phone.studio, phone.studio.shoot.get(booked.id)).paidAmount, 20000);
});

test("a device whose clock is an hour slow wins with its edit of what it has synced", async () => {
  tablet.clockError = -HOUR_IN_MS;
  await write(tablet, "note", "Second");
  await syncInTurn(tablet, phone);
  assert.equal(titles(phone), "Second");
});

test("a clock that is years fast gets its edit through, and does not win for ever", async () => {
  tablet.clockError = 900 * DAY_IN_MS;
  await write(tablet, "note", "Second");
  await syncInTurn(tablet, phone);
  assert.equal(titles(phone), "Second");
  await write(tablet, "note", "Third");
  await write(phone, "note", "Fourth");
  await syncInTurn(phone, tablet);
  assert.equal(titles(tablet), "Fourth");
});

test("an edit made while its record is in flight is sent too", async () => {
  await write(phone, "note", "Second");
  inFlight(phone, () => write(phone, "note", "Third"));
  await syncInTurn(phone, tablet);
  assert.equal(titles(tablet), "Third");
});

test("a server from last week's backup is filled again, though another device wrote first", async () => {
  const backup = world.backUp();
  await write(phone, "lost", "Lost");
  await phone.sync();
  world.restore(backup);
  await write(tablet, "new", "New");
  await syncInTurn(tablet, phone, tablet);
  assert.deepEqual([titles(phone), titles(tablet)], ["First,Lost,New", "First,Lost,New"]);
});

test("an empty server signs the device out, takes nothing from it, and is filled again", async () => {
  world.restore();
  await assert.rejects(phone.sync(), { reason: "unauthorised" });
  assert.deepEqual([phone.status.signedIn, titles(phone)], [false, "First"]);
  await phone.signIn();
  const [newcomer] = await world.devices(1);
  await syncInTurn(phone, newcomer);
  assert.equal(titles(newcomer), "First");
});

test("a new tablet's Dark leaves the currency and a changed starter checklist alone", async () => {
  const starter = phone.studio.checklistTemplate.get("checklist-wedding");
  await phone.apply(() => [setSetting("currency", "kr"), update(starter, { title: "Big day" })]);
  const [newcomer] = await world.devices(1);
  await newcomer.apply(() => [setSetting("appearance", "dark")]);
  await syncInTurn(phone, newcomer);
  assert.match(await newcomer.services.smallStorage.getItem("shutterday.settings"), /"dark".*"kr"/);
  assert.equal(newcomer.studio.checklistTemplate.get(starter.id).title, "Big day");
  assert.equal(newcomer.studio.checklistTemplate.rows().length, 4);
});

for (const [handover, expected] of [
  ["merge", "First,Other"],
  ["replace", "Other"],
  [undefined, "First"],
]) {
  test(`under another address, the answer "${handover}" leaves ${expected}`, async () => {
    await tablet.signIn("other@example.com", "replace");
    await write(tablet, "other", "Other");
    await phone.signIn("other@example.com", handover);
    await syncInTurn(tablet, phone);
    assert.equal(titles(phone), expected);
  });
}

test("a late reply to an earlier sign-in is dropped", async () => {
  await write(tablet, "secret", "Secret");
  await tablet.sync();
  inFlight(phone, () => phone.signIn("other@example.com", "replace"));
  await phone.sync();
  assert.equal(titles(phone), "");
});

test("deleting all local data signs out and sends no deletes", async () => {
  await write(tablet, "new", "New");
  await tablet.sync();
  inFlight(phone, phone.account.eraseDevice);
  await syncInTurn(phone, tablet);
  assert.deepEqual(
    [await phone.planner.everything(), phone.status.signedIn, titles(tablet)],
    [[], false, "First,New"],
  );
});

test("a token that outlived an uninstall is dropped", async () => {
  const reinstalled = new Device(world);
  reinstalled.services.secrets = phone.services.secrets;
  await reinstalled.start();
  assert.equal(await phone.services.secrets.getItem("shutterday.token"), null);
});

test("a long sync goes in pages, and shows no part of itself before the whole", async () => {
  await phone.apply(() =>
    Array.from({ length: 2500 }, (_, id) =>
      create("note", `n${id}`, { title: "", body: "x".repeat(id < 20 ? 90_000 : 0) }),
    ),
  );
  const [pages, shown] = [[], new Set()];
  phone.network = (send, [, , bodies]) => pages.push(bodies) && send();
  tablet.planner.state.subscribe(({ studio }) => shown.add(studio.note.rows().length));
  await syncInTurn(phone, tablet);
  assert.ok(pages.every((bodies) => bodies.length <= 1000 && bodies.join().length < 530_000));
  assert.deepEqual([...shown], [2501]);
});

/** Leaves the tablet five pages to fetch. Lists how many calls are under way as each one leaves. */
async function fivePages(network = (send) => send()) {
  world.pageRecords = 1;
  for (const title of "ABCDE") await write(phone, title, title).then(() => phone.sync());
  const underWay = [];
  let open = 0;
  tablet.network = async (send, request) => {
    const call = underWay.push(++open);
    await settle();
    return network(send, call, request).finally(() => open--);
  };
  return underWay;
}

test("a download has two pages under way and fetches none twice", async () => {
  const underWay = await fivePages();
  await tablet.sync();
  assert.deepEqual([underWay.length, Math.max(...underWay)], [5, 2]);
  assert.equal(titles(tablet), titles(phone));
});

test("a slow link has one page under way", async () => {
  const underWay = await fivePages((send) => send().finally(() => (world.time += 3000)));
  await tablet.sync();
  assert.deepEqual(underWay, [1, 1, 1, 1, 1]);
});

test("a page that was asked for early is dropped if the one before it ends elsewhere", async () => {
  await fivePages((send, call) => {
    world.pageRecords = call === 1 ? 2 : 1;
    return send();
  });
  await tablet.sync();
  assert.equal(titles(tablet), titles(phone));
});

test("a page that overtakes a lost one is not stored", async () => {
  await fivePages((send, call) => (call === 2 ? settle().then(offline) : send()));
  await assert.rejects(tablet.sync(), { reason: "unreachable" });
  assert.equal(titles(tablet), "A,First");
  await tablet.sync();
  assert.equal(titles(tablet), titles(phone));
});

test("two pages that time out together make pages smaller once", async () => {
  const sizes = new Set();
  await fivePages(async (send, call, [, { pageBytes }]) => {
    sizes.add(pageBytes);
    if (call === 2 || call === 3) throw new ServerFailure("slow", "Too long.");
    return send();
  });
  await assert.rejects(tablet.sync(), { reason: "slow" });
  await settle();
  await tablet.sync();
  assert.deepEqual([...sizes], [undefined, PAGE_BYTES / 4]);
});

test("a sync with nothing to do writes nothing to the device's database", async (context) => {
  const { transact } = tablet.services.storage;
  const written = context.mock.fn();
  tablet.services.storage.transact = (work) =>
    transact((transaction) => work({ ...transaction, write: written, writeMetadata: written }));
  assert.deepEqual([await tablet.sync(), written.mock.callCount()], [[], 0]);
});

test("a record that the server refuses keeps waiting and holds up no other", async () => {
  await write(phone, "huge", "Huge", "x".repeat(1_100_000));
  await write(phone, "small", "Small");
  assert.deepEqual(await phone.sync(), ["A record can be at most 1 MB."]);
  await tablet.sync();
  assert.deepEqual([phone.status.waiting, titles(tablet)], [1, "First,Small"]);
});

test("a full account's refusals wait on the device, cost little, and go once a delete makes room", async () => {
  await write(phone, "old", "Old", "x".repeat(900_000));
  await phone.sync();
  world.tables.accounts.get(EMAIL).size = { live: ACCOUNT_BYTES, total: ACCOUNT_BYTES };
  await phone.apply(() =>
    Array.from({ length: 5000 }, (_, id) => create("note", `n${id}`, { title: "", body: "" })),
  );
  let sent = 0;
  phone.network = (send, [, , bodies]) => {
    sent += bodies.length;
    return send();
  };
  const refusals = await phone.sync();
  assert.match(refusals.at(-1), /^Your account is full/);
  assert.deepEqual([refusals.length, phone.status.waiting, sent], [5000, 5000, 2000]);

  await phone.apply(() => [remove({ id: "old" })]);
  await phone.start();
  await syncInTurn(phone, phone, tablet);
  assert.deepEqual([phone.status.waiting, tablet.studio.note.rows().length], [0, 5001]);
});

test("a garbled row holds up no other", async () => {
  const garbled = { id: "garbled", body: '{"kind":"sho', changed: true, ownEdit: null };
  await phone.services.storage.transact((transaction) => transaction.write([garbled]));
  await phone.start();
  await write(phone, "note", "Second");
  await syncInTurn(phone, tablet);
  assert.equal(titles(tablet), "Second");
});

test("a reply with only the time and the changes is enough", async () => {
  const note = { ...phone.studio.note.get("note"), id: "other", title: "Other" };
  const serverTime = new Date(world.time).toISOString();
  await write(phone, "note", "Second");
  phone.network = async () => answerIn(JSON.stringify({ serverTime, changes: [note] }));
  await phone.sync();
  assert.deepEqual(
    [titles(phone), phone.status.waiting, phone.planner.flags.state.getState().lastSyncAt],
    ["Other,Second", 0, serverTime],
  );
});

test("a reply's records need no kind: a new one is kept, and a delete can be undone", async () => {
  const updatedAt = new Date(world.time).toISOString();
  const changes = [
    { id: "note", updatedAt, deleted: true },
    { id: "strange", updatedAt, deleted: false },
  ];
  const bodies = changes.map((change) => JSON.stringify(change));
  for (const [device, text] of [
    [phone, JSON.stringify({ serverTime: updatedAt, changes })],
    [tablet, messageText({ serverTime: updatedAt }, bodies)],
  ]) {
    device.network = async () => answerIn(text);
    await device.sync();
    await device.start();
    assert.deepEqual(
      [titles(device), device.studio.trash.get("note").title, device.status.waiting],
      ["", "First", 0],
    );
    assert.ok((await device.planner.everything()).some(({ id }) => id === "strange"));
  }
});
