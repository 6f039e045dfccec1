import assert from "node:assert/strict";
import { afterEach, beforeEach, mock, test } from "node:test";
import { setImmediate as settle } from "node:timers/promises";

import { createStore } from "zustand/vanilla";

import { syncInTurn, World } from "@/dev/testing/world";
import { create } from "@/domain/edits";
import { ServerFailure } from "@/services/sync/syncApi";
import { pause } from "@/utils/pause";

import { createAutoSync } from "./createAutoSync";
import { keepInStep } from "./keepInStep";

let world, phone, tablet, told, requests, presence, autoSync, stop;

const fail = (reason) => () => Promise.reject(new ServerFailure(reason, "No."));
const write = (device, id, body = "") =>
  device.apply(() => [create("note", id, { title: id, body })]);

async function pass(seconds) {
  for (let step = 0; step <= seconds; step++) {
    await settle();
    world.time += 1000;
    mock.timers.tick(1000);
  }
}

function openPhone(wait) {
  const counted =
    (call) =>
    (...request) =>
      requests.push(world.time) && call(...request);
  const { planner, engine: sync, services } = phone;
  Object.assign(services.api, { sync: counted(services.api.sync), waitForChange: counted(wait) });
  autoSync = createAutoSync(planner, sync, {
    tell: (message) => told.push(message),
    log: { record: async () => undefined },
    isOffline: () => !presence.getState().online,
  });
  stop = keepInStep({ planner, sync, autoSync, services, presence });
}

async function leaveAndReturn(what) {
  for (const value of [false, true]) presence.setState({ [what]: value });
  await pass(1);
}

beforeEach(async () => {
  world = new World();
  [phone, tablet] = await world.devices(2);
  await syncInTurn(phone, tablet);
  [told, requests, presence] = [[], [], createStore(() => ({ inFront: true, online: true }))];
  mock.timers.enable({ apis: ["setTimeout", "setInterval"] });
});

afterEach(() => {
  stop?.();
  mock.timers.reset();
});

test("news from the server brings an edit at once, and the device's own brings no second sync", async () => {
  let wake;
  openPhone(() => new Promise((resolve) => (wake = resolve)));
  await write(tablet, "theirs").then(() => tablet.sync());
  await pass(1)
    .then(() => wake(true))
    .then(() => pass(1));
  assert.ok(phone.studio.note.get("theirs"));

  requests.length = 0;
  await write(phone, "ours");
  await pass(1)
    .then(() => wake(true))
    .then(() => pass(1));
  assert.equal(requests.length, 2);
});

for (const [server, wait] of Object.entries({
  "holds each wait": () => pause(50_000).then(() => false),
  "is version 1.0": fail("missing"),
  "is behind a proxy that cuts waits short": () => pause(2000).then(fail("refused")),
})) {
  test(`where the server ${server}, an idle device makes three requests a minute at most, and stays in step`, async () => {
    openPhone(wait);
    await write(tablet, "theirs").then(() => tablet.sync());
    await pass(300);
    for (const start of requests)
      assert.ok(requests.filter((time) => time >= start && time < start + 60_000).length <= 3);
    assert.deepEqual([phone.studio.note.rows().length, told], [1, []]);
  });
}

test("a failure is told on each return and on Sync now, but not after an edit or by the clock", async () => {
  openPhone(fail("unreachable"));
  const { lastSyncAt } = phone.planner.flags.state.getState();
  phone.network = fail("unreachable");
  await write(phone, "ours");
  await pass(70);
  assert.deepEqual(told, []);
  for (const what of ["inFront", "inFront", "online"]) await leaveAndReturn(what);
  await autoSync.now();
  assert.deepEqual([told.length, phone.planner.flags.state.getState().lastSyncAt], [4, lastSyncAt]);
});

test("a device that knows it is offline doesn't try until the network returns", async () => {
  presence.setState({ online: false });
  openPhone(fail("missing"));
  await write(phone, "ours");
  await leaveAndReturn("inFront").then(() => pass(70));
  assert.deepEqual([requests, told], [[], []]);
  await leaveAndReturn("online");
  await tablet.sync();
  assert.ok(tablet.studio.note.get("ours"));
});

test("a refused record is told of once, and stays on show", async () => {
  openPhone(fail("missing"));
  await write(phone, "huge", "x".repeat(1_100_000));
  await pass(130);
  assert.deepEqual(told, [`1 change could not be synced. ${phone.status.refusal}`]);
});

test("being over the rate is told of once, and stays on show until the edit has gone", async () => {
  openPhone(fail("limited"));
  phone.network = fail("limited");
  await write(phone, "ours");
  await pass(130);
  assert.deepEqual(
    [told, phone.status.refusal],
    [["Sync failed. No. Your data is safe on this device."], "No."],
  );
  phone.network = (send) => send();
  await pass(70).then(() => tablet.sync());
  assert.deepEqual([phone.status.refusal, tablet.studio.note.rows().length], [undefined, 1]);
});

test("a device that has lost its token knows it, and one that signed out does not", async () => {
  await phone.services.secrets.removeItem("shutterday.token");
  await phone.start();
  await tablet.account.signOut();
  assert.deepEqual([phone.status.hasLostToken, tablet.status.hasLostToken], [true, false]);
});

test("being signed out from elsewhere is told at once", async () => {
  phone.network = fail("unauthorised");
  openPhone(fail("unauthorised"));
  await pass(1);
  assert.match(told.join(), /^Sync failed, as you were signed out/);
});

test("a sync that crosses the user's own deleting of the account is no failure", async () => {
  phone.network = () => pause(3000).then(fail("unauthorised"));
  phone.services.api.deleteAccount = async () => undefined;
  openPhone(fail("unauthorised"));
  await pass(1);
  await phone.account.deleteAccount(assert.fail);
  await pass(5);
  assert.deepEqual([requests.length, told], [2, []]);
});

test("backing out of merge-or-replace leaves the code good", async () => {
  const signIn = (handover) =>
    phone.account.signIn(
      "new@example.com",
      world.codes.get("new@example.com"),
      async () => handover,
    );
  await phone.account.requestCode("new@example.com");
  assert.deepEqual([await signIn(undefined), await signIn("merge")], [false, true]);
});

test("a code stays good when another device on the same network asks for one", async () => {
  await phone.account.requestCode("new@example.com");
  const code = world.codes.get("new@example.com");
  await tablet.account.requestCode("new@example.com");
  assert.ok(await phone.account.signIn("new@example.com", code, async () => "merge"));
});

test("deleting the account says that a timeout leaves it unknown, then finds out", async () => {
  const answers = ["slow", "unreachable", "refused", "unauthorised"].map(fail);
  phone.services.api.deleteAccount = () => answers.shift()();
  const onUnknown = mock.fn();
  await Promise.all([phone.account.deleteAccount(onUnknown), pass(10)]);
  assert.deepEqual(
    [onUnknown.mock.callCount(), phone.status.signedIn, phone.status.hasLostToken],
    [1, false, false],
  );
});

test("signing out others never claims an outcome that it doesn't know", async () => {
  phone.services.api.signOut = fail("slow");
  await Promise.all([
    assert.rejects(
      phone.account.signOutOthers(() => undefined),
      /not known/,
    ),
    pass(130),
  ]);
});
