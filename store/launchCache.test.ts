import assert from "node:assert/strict";
import { test } from "node:test";

import { deviceWith } from "@/dev/testing/device";
import { client, enquiry, payment, shoot, TODAY } from "@/dev/testing/records";
import { openSqlite } from "@/dev/testing/sqlite";
import { adopt, remove, update } from "@/domain/edits";
import { setSetting } from "@/domain/settings";
import { daysAfter } from "@/domain/time";
import { createSqliteStorage } from "@/services/storage/sqliteStorage";

import { createPlanner } from "./createPlanner";
import { readLaunchCache } from "./launchCache";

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

test("a launch right after an edit starts from a cache that has it", async () => {
  const device = await deviceWithCache();
  await device.apply(() => [update(mara, { name: "Mara Berg" })]);
  assert.deepEqual(await launch(device), ["Mara Berg"]);
});

const longAgo = shoot(eva, { date: "2026-03-02", status: "completed", price: 500 });
const settled = payment(longAgo, 500);

for (const [deed, change] of Object.entries({
  "its payment is deleted": () => remove(settled),
  "its payment goes to another shoot": () => update(settled, { shootId: booked.id }),
  "its type gets a turnaround": ({ shootType }) =>
    update(shootType.get(longAgo.typeId), { turnaroundDays: 400 }),
})) {
  test(`finished work is in the cache as soon as ${deed}`, async () => {
    const device = await deviceWith([mara, eva, booked, longAgo, settled]);
    await device.renewLaunchCache();
    assert.deepEqual(await launch(device), ["Mara Lind"]);
    await device.apply((studio) => [change(studio)]);
    assert.deepEqual((await launch(device)).sort(), ["Eva Berg", "Mara Lind"]);
  });
}

test("at whichever statement an edit is cut off, the cache says what the records do", async () => {
  const seen = new Set();
  for (let cutAt = 0; !seen.has("Mara Berg"); cutAt++) {
    const database = await openSqlite();
    let left = Infinity;
    const runAsync = (...statement) =>
      left-- > 0 ? database.runAsync(...statement) : Promise.reject(new Error("Cut off"));
    const storage = createSqliteStorage(async () => ({ ...database, runAsync }));
    const device = await deviceWith([mara, booked], { storage });
    await device.renewLaunchCache();
    left = cutAt;
    await Promise.allSettled([device.apply(() => [update(mara, { name: "Mara Berg" })])]);
    const stored = namesIn((await device.restart()).studio());
    assert.deepEqual(await launch(device), stored);
    seen.add(stored[0]);
  }
  assert.deepEqual([...seen], ["Mara Lind", "Mara Berg"]);
});

test("after a large write no cache is shown until it has been renewed", async () => {
  const device = await deviceWithCache();
  await device.apply(() => Array.from({ length: 300 }, () => adopt(payment(booked, 1))));
  assert.equal(await launch(device), undefined);
  await device.renewLaunchCache();
  assert.deepEqual(await launch(device), ["Mara Lind"]);
});

test("what a sync has stored and not yet shown is in the cache, and no renewal takes it out", async () => {
  const device = await deviceWithCache();
  const arriving = { record: { ...mara, name: "Mara Berg" }, changed: false, ownEdit: null };
  await device.write((writing) => writing.put([arriving]), { unseen: true });
  await device.renewLaunchCache();
  assert.deepEqual(await launch(device), ["Mara Berg"]);
});

test("a tab amends no cache that another has written since", async () => {
  const behind = await deviceWithCache();
  const other = await behind.restart();
  await other.apply(() => [update(booked, { clientId: eva.id })]);
  await other.renewLaunchCache();
  await behind.apply(() => [update(mara, { notes: "Twins" })]);
  assert.equal(await launch(behind), undefined);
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

test("an enquiry that opens again as its shoot is deleted is in the cache at once", async () => {
  const date = daysAfter(TODAY, -60);
  const answer = shoot(eva, { date, status: "completed" });
  const device = await deviceWith([mara, eva, booked, answer, enquiry(eva, { date })]);
  await device.renewLaunchCache();
  await device.apply(() => [remove(answer)]);
  const { records } = await readLaunchCache(device.services.storage, TODAY);
  assert.ok([...records.values()].some(({ kind }) => kind === "enquiry"));
});
