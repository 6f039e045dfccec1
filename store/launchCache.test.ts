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

async function deviceWithCache() {
  const device = await deviceWith([mara, eva, booked]);
  await device.renewLaunchCache();
  return device;
}

const namesIn = ({ client }) => client.rows().map(({ name }) => name);

/** The clients in the cache that a launch shows, if it shows one. */
async function launch({ services }, daysLater = 0) {
  const now = () => new Date(`${daysAfter(TODAY, daysLater)}T12:00`).getTime();
  const planner = createPlanner({ ...services, now });
  let shown;
  planner.state.subscribe(({ phase, studio }) => phase === "cached" && (shown = namesIn(studio)));
  await planner.open(Promise.resolve());
  assert.equal(planner.state.getState().phase, "open");
  return shown;
}

test("a launch starts from the cache for two weeks, and not on an earlier day", async () => {
  const device = await deviceWithCache();
  assert.deepEqual(await launch(device, 13), ["Mara Lind"]);
  assert.deepEqual([await launch(device, 14), await launch(device, -1)], [undefined, undefined]);
});

test("after an edit no cache is shown until it has been renewed", async () => {
  const device = await deviceWithCache();
  await device.apply(() => [update(mara, { name: "Mara Berg" })]);
  assert.equal(await launch(device), undefined);
  await device.renewLaunchCache();
  assert.deepEqual(await launch(device), ["Mara Berg"]);
});

test("none is made while a sync has stored more than it has shown", async () => {
  const device = await deviceWithCache();
  const arriving = { record: payment(booked, 50), changed: false, ownEdit: null };
  await device.write((writing) => writing.put([arriving]), { unseen: true });
  await device.renewLaunchCache();
  assert.equal(await launch(device), undefined);
});

for (const [deed, doIt] of Object.entries({
  edit: (tab) => tab.apply(() => [update(mara, { name: "Mara Berg" })]),
  "Delete all local data": (tab) => tab.write((writing) => writing.clear()),
})) {
  test(`a tab that has yet to hear of another's ${deed} keeps no cache`, async () => {
    const behind = await deviceWith([mara, eva, booked]);
    await behind.apply(() => [update(eva, { notes: "Twins" })]);
    await doIt(await behind.restart());
    await behind.renewLaunchCache();
    const metadata = await behind.services.storage.transact(({ readMetadata }) => readMetadata(""));
    assert.doesNotMatch(JSON.stringify(metadata), /Mara Lind/);
    assert.equal(await launch(behind), undefined);
  });
}

test("an outdated copy of the settings never replaces the cache's", async () => {
  const device = await deviceWithCache();
  await device.apply(() => [setSetting("currency", "kr")]);
  device.services.smallStorage.setItem = () => Promise.reject(new Error("Full"));
  await device.apply(() => [setSetting("currency", "€")]);
  await device.renewLaunchCache();

  const planner = createPlanner(device.services);
  const shown = new Set();
  planner.state.subscribe(
    ({ phase, settings }) => phase !== "opening" && shown.add(settings.currency),
  );
  await planner.open(Promise.resolve());
  assert.deepEqual([...shown], ["€"]);
});

test("an edit that is made on the cache waits, and works on the whole studio", async () => {
  const planner = createPlanner((await deviceWithCache()).services);
  let draw;
  const shown = new Promise((resolve) =>
    planner.state.subscribe(({ phase }) => phase === "cached" && resolve()),
  );
  void planner.open(new Promise((resolve) => (draw = resolve)));
  await shown;
  const saving = planner.apply((studio) => [update(mara, { notes: namesIn(studio).join() })]);
  draw();
  await saving;
  assert.equal(planner.state.getState().studio.client.get(mara.id).notes, "Mara Lind,Eva Berg");
});

test("what has left the cache leaves no copy behind", async () => {
  const device = await deviceWithCache();
  await device.apply(() => [remove(booked)]);
  await device.renewLaunchCache();
  const metadata = await device.services.storage.transact(({ readMetadata }) => readMetadata(""));
  assert.doesNotMatch(JSON.stringify(metadata), /Mara/);
});

test("a cache that can't be read is passed over", async () => {
  const device = await deviceWithCache();
  await device.services.storage.transact(({ writeMetadata }) =>
    writeMetadata({ [`digest record "${booked.id}"`]: "garbled" }),
  );
  assert.equal(await launch(device), undefined);
});
