import assert from "node:assert/strict";
import { test } from "node:test";

import { smallStorageInMemory } from "@/dev/memoryStorage";
import { installOldServer } from "@/dev/testing/oldVersion";
import { Device, syncInTurn, World } from "@/dev/testing/world";
import { Refusal } from "@/domain/edits";
import { planRestore } from "@/domain/importing/restore";
import { repeatedInvoices, shownNumber } from "@/domain/invoices/numbers";
import { DAY_IN_MS } from "@/domain/time";
import { answerIn, ServerFailure } from "@/services/sync/syncApi";

import { PATIENCE } from "./createIssuer";

const lost = () => Promise.reject(new ServerFailure("unreachable", "Lost"));
const connected = (send) => send();
const hasInvoice = ([, , bodies]) => bodies.some((body) => body.includes('"kind":"invoice"'));
/** Only the call that carries an invoice goes this way. */
const onPush = (network) => (send, request) =>
  hasInvoice(request) ? network(send, request) : send();

const withAnyMark = (invoice) => shownNumber(invoice).replace(/(?<=\d)-\w{4}$/, "-MARK");
const issued = async (device, first) => withAnyMark(await device.issue({ first }));
const shownOn = ({ studio }) => studio.invoice.rows().map(withAnyMark).sort();

async function twoDevices(world = new World()) {
  const [phone, tablet] = await world.devices(2);
  await syncInTurn(phone, tablet);
  return { world, phone, tablet };
}

async function started(world, services) {
  const device = new Device(world);
  Object.assign(device.services, services);
  await device.start();
  return device;
}

/** The phone dies once the server has the invoice. */
async function interrupted() {
  const { world, phone, tablet } = await twoDevices();
  phone.network = onPush((send) => send().finally(() => (phone.stepsToLive = 0)));
  await phone.issue();
  Object.assign(phone, { network: connected, stepsToLive: Infinity });
  await tablet.sync();
  return { world, phone, tablet };
}

test("without an account numbers run on from the first, and a refused invoice uses none", async () => {
  const phone = await started(new World());
  assert.equal(await issued(phone, "INV-0042"), "INV-0042");
  const refused = () => () => {
    throw new Refusal("Nothing to bill.");
  };
  await assert.rejects(phone.issuer.issue(refused), /Nothing to bill/);
  assert.equal(await issued(phone), "INV-0043");
});

test("two tabs that issue at once get a number each, though neither has heard from the other", async () => {
  const world = new World();
  const tab = await started(world);
  const other = await started(world, tab.services);
  assert.deepEqual(await Promise.all([issued(tab), issued(other)]), ["INV-0001", "INV-0002"]);
});

for (const server of ["this version's", "a 1.0"]) {
  const start = () => {
    const world = new World();
    if (server === "a 1.0") installOldServer(world);
    return twoDevices(world);
  };

  test(`on ${server} server, devices take turns in one series`, async () => {
    const { phone, tablet } = await start();
    const numbers = [await issued(phone, "2027-009"), await issued(tablet), await issued(phone)];
    assert.deepEqual(numbers, ["2027-009", "2027-010", "2027-011"]);
    await assert.rejects(issued(tablet, "2027-011"), /2027-011 has been used/);
  });

  test(`on ${server} server, the second of two at the same instant keeps its mark`, async () => {
    const { phone, tablet } = await start();
    phone.network = onPush((send) => tablet.issue().then(send));
    assert.equal(await issued(phone), "INV-0001-MARK");
    assert.deepEqual(shownOn(tablet), ["INV-0001"]);
  });
}

const NO_WORD = {
  "is offline": (phone) => (phone.network = lost),
  "loses the reply": (phone) => (phone.network = onPush((send) => send().then(lost))),
  "has sync switched off": (phone) => phone.planner.flags.set({ syncEnabled: false }),
  "has signed out": (phone) => phone.account.signOut(),
  "finds the account full": (phone) =>
    (phone.network = onPush(async (_send, [, { since }, bodies]) => {
      const rejected = bodies.map((body) => ({ id: JSON.parse(body).id, reason: "", full: true }));
      return answerIn(JSON.stringify({ serverTime: since, changes: [], rejected }));
    })),
};

for (const [what, arrange] of Object.entries(NO_WORD)) {
  test(`a phone that ${what} issues with a mark, which stays`, async () => {
    const { phone, tablet } = await twoDevices();
    await arrange(phone);
    assert.equal(await issued(phone), "INV-0001-MARK");
    phone.network = connected;
    await phone.signIn();
    await phone.sync();
    await tablet.issue();
    assert.deepEqual(shownOn(tablet), ["INV-0001-MARK", "INV-0002"]);
  });
}

test("a server that stops answering holds up neither this invoice nor the next", async ({
  mock,
}) => {
  const { phone } = await twoDevices();
  mock.timers.enable({ apis: ["setTimeout"] });
  phone.network = onPush(() => new Promise(() => undefined));
  for (const expected of ["INV-0001-MARK", "INV-0002-MARK"]) {
    const number = issued(phone);
    await new Promise(setImmediate);
    mock.timers.tick(PATIENCE);
    assert.equal(await number, expected);
  }
});

test("after a crash others show no number and run on, until its device is opened again", async () => {
  const { phone, tablet } = await interrupted();
  await tablet.start();
  await tablet.issue();
  assert.deepEqual(shownOn(tablet), ["INV-0002", "Number to come"]);
  await phone.start();
  assert.deepEqual(shownOn(phone), ["INV-0001-MARK"]);
  await syncInTurn(phone, tablet);
  assert.deepEqual(shownOn(tablet), ["INV-0001-MARK", "INV-0002"]);
});

test("a phone restored from a backup leaves an invoice under way to the user", async () => {
  const { world, phone } = await interrupted();
  const restored = await started(world, { ...phone.services, secrets: smallStorageInMemory() });
  assert.deepEqual(shownOn(restored), ["Number to come"]);
  await restored.issuer.takeOver(restored.studio.invoice.rows()[0]);
  await restored.issue();
  assert.deepEqual(shownOn(restored), ["INV-0001-MARK", "INV-0002-MARK"]);
});

test("taking over leaves a number that its device has since sent", async () => {
  const { phone, tablet } = await twoDevices();
  await phone.issue();
  await syncInTurn(tablet, phone);
  assert.deepEqual(shownOn(tablet), ["Number to come"]);
  await tablet.issuer.takeOver(tablet.studio.invoice.rows()[0]);
  assert.deepEqual(shownOn(tablet), ["INV-0001"]);
});

test("a backup from before a number was final doesn't offer to take it back", async () => {
  const { world, phone, tablet } = await twoDevices();
  await phone.issue();
  await tablet.sync();
  const [backup, stored] = [await tablet.planner.everything(), await phone.planner.everything()];
  const { arriving, outdated } = await planRestore(backup, stored, world.time);
  assert.deepEqual([...arriving, ...outdated], []);
});

test("for a week after a restore of the server, which may have lost invoices, marks stay", async () => {
  const { world, phone, tablet } = await twoDevices();
  const backup = world.backUp();
  await phone.issue();
  assert.equal(await issued(tablet), "INV-0002");
  world.restore(backup);
  assert.equal(await issued(phone), "INV-0002-MARK");
  await tablet.sync();
  world.time += 7 * DAY_IN_MS;
  assert.equal(await issued(phone), "INV-0003");
});

test("two studios that are merged keep their numbers, and the repeated one is reported", async () => {
  const { world, phone } = await twoDevices();
  const laptop = await started(world);
  for (const device of [phone, laptop, laptop]) await device.issue();
  await laptop.signIn();
  await laptop.sync();
  assert.equal(await issued(phone), "INV-0003");
  assert.deepEqual([...repeatedInvoices(phone.studio)].map(shownNumber), ["INV-0001", "INV-0001"]);
});
