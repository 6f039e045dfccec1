import assert from "node:assert/strict";
import { test } from "node:test";

import { deviceWith } from "@/dev/testing/device";
import { client, payment, shoot, TODAY } from "@/dev/testing/records";
import { remove, update } from "@/domain/edits";
import { setSetting } from "@/domain/settings";
import { daysAfter } from "@/domain/time";

import { createPlanner } from "./createPlanner";

const [mara, eva] = [client("Mara Lind"), client("Eva Berg")];
const booked = shoot(mara);

async function deviceWithDigest() {
  const device = await deviceWith([mara, eva, booked]);
  await device.renewDigest();
  return device;
}

const namesIn = ({ client }) => client.rows().map(({ name }) => name);

/** The clients in the digest that a launch shows, if it shows one. */
async function launch({ services }, daysLater = 0) {
  const now = () => new Date(`${daysAfter(TODAY, daysLater)}T12:00`).getTime();
  const planner = createPlanner({ ...services, now });
  let shown;
  planner.state.subscribe(({ phase, studio }) => phase === "digest" && (shown = namesIn(studio)));
  await planner.open(Promise.resolve());
  assert.equal(planner.state.getState().phase, "open");
  return shown;
}

test("a launch starts from the digest for two weeks, and not on an earlier day", async () => {
  const device = await deviceWithDigest();
  assert.deepEqual(await launch(device, 13), ["Mara Lind"]);
  assert.deepEqual([await launch(device, 14), await launch(device, -1)], [undefined, undefined]);
});

test("after an edit no digest is shown until it has been renewed", async () => {
  const device = await deviceWithDigest();
  await device.apply(() => [update(mara, { name: "Mara Berg" })]);
  assert.equal(await launch(device), undefined);
  await device.renewDigest();
  assert.deepEqual(await launch(device), ["Mara Berg"]);
});

test("none is made while a sync has stored more than it has shown", async () => {
  const device = await deviceWithDigest();
  const arriving = { record: payment(booked, 50), changed: false, ownEdit: null };
  await device.write((writing) => writing.put([arriving]), { unseen: true });
  await device.renewDigest();
  assert.equal(await launch(device), undefined);
});

for (const [deed, doIt] of Object.entries({
  edit: (tab) => tab.apply(() => [update(mara, { name: "Mara Berg" })]),
  "Delete all local data": (tab) => tab.write((writing) => writing.clear()),
})) {
  test(`a tab that has yet to hear of another's ${deed} keeps no digest`, async () => {
    const behind = await deviceWith([mara, eva, booked]);
    await behind.apply(() => [update(eva, { notes: "Twins" })]);
    await doIt(await behind.restart());
    await behind.renewDigest();
    const memos = await behind.services.storage.transact(({ readMemos }) => readMemos(""));
    assert.doesNotMatch(JSON.stringify(memos), /Mara Lind/);
    assert.equal(await launch(behind), undefined);
  });
}

test("an outdated copy of the settings never replaces the digest's", async () => {
  const device = await deviceWithDigest();
  await device.apply(() => [setSetting("currency", "kr")]);
  device.services.smallStorage.setItem = () => Promise.reject(new Error("Full"));
  await device.apply(() => [setSetting("currency", "€")]);
  await device.renewDigest();

  const planner = createPlanner(device.services);
  const shown = new Set();
  planner.state.subscribe(
    ({ phase, settings }) => phase !== "opening" && shown.add(settings.currency),
  );
  await planner.open(Promise.resolve());
  assert.deepEqual([...shown], ["€"]);
});

test("an edit that is made on the digest waits, and works on the whole studio", async () => {
  const planner = createPlanner((await deviceWithDigest()).services);
  let draw;
  const shown = new Promise((resolve) =>
    planner.state.subscribe(({ phase }) => phase === "digest" && resolve()),
  );
  void planner.open(new Promise((resolve) => (draw = resolve)));
  await shown;
  const saving = planner.apply((studio) => [update(mara, { notes: namesIn(studio).join() })]);
  draw();
  await saving;
  assert.equal(planner.state.getState().studio.client.get(mara.id).notes, "Mara Lind,Eva Berg");
});

test("what has left the digest leaves no copy behind", async () => {
  const device = await deviceWithDigest();
  await device.apply(() => [remove(booked)]);
  await device.renewDigest();
  const memos = await device.services.storage.transact(({ readMemos }) => readMemos(""));
  assert.doesNotMatch(JSON.stringify(memos), /Mara/);
});

test("a digest that can't be read is passed over", async () => {
  const device = await deviceWithDigest();
  await device.services.storage.transact(({ writeMemos }) =>
    writeMemos({ [`digest record "${booked.id}"`]: "garbled" }),
  );
  assert.equal(await launch(device), undefined);
});
