import assert from "node:assert/strict";
import { test } from "node:test";

import { client, NOW, payment, record, shoot } from "@/dev/testing/records";
import { newAddress, onBothStores } from "@/dev/testing/server";
import { isPartOfDelete, tombstoneOf } from "@/domain/sync/deletes";
import { DAY_IN_MS } from "@/domain/time";

import { ACCOUNT_BYTES } from "./accountSize";
import { MOST_OPEN_CALLS } from "./openCalls";
import { purge } from "./purge";
import { createSignIn } from "./signIn";

const note = (length = 0) => record("note", { title: "Åre", body: "x".repeat(length) });
const deleted = (live) => ({ ...live, deleted: true, updatedAt: NOW, undone: false });
const bytesOf = (records) =>
  Buffer.byteLength(records.map((each) => JSON.stringify(each)).join(""));

onBothStores((server) => {
  async function accountWith(records) {
    const { store } = server;
    const token = await server.signIn(newAddress());
    await server.sync(token, null, records);
    const { accountId } = await createSignIn({ store, clock: () => server.time }).authenticate(
      token,
    );
    const read = () => store.read(accountId, []);
    return {
      token,
      size: async () => (await read()).size,
      async fillTo(size) {
        const { head } = await read();
        await store.write(accountId, { headBefore: head, head, records: [], size });
      },
      push: async (...changes) => (await server.sync(token, null, changes)).rejected,
      records: async () => (await server.pages(token)).flat(),
    };
  }

  test("a full account takes nothing more, but is read and shortened, and a delete makes room", async () => {
    const [old, kept, fresh] = [note(1000), note(10), note(900)];
    const account = await accountWith([old, kept]);
    await account.fillTo({ live: ACCOUNT_BYTES, total: ACCOUNT_BYTES });

    const rejected = await account.push(fresh, { ...kept, body: "x".repeat(11), updatedAt: NOW });
    assert.deepEqual(
      rejected.map(({ id, full }) => full && id),
      [fresh.id, kept.id],
    );
    assert.match(rejected[0].reason, /^Your account is full\. .* until you delete/);
    assert.deepEqual(new Set(await account.records()), new Set([old, kept]));

    const receipt = record("deleteReceipt", { dependents: {} });
    const shorter = { ...kept, body: "", updatedAt: NOW };
    assert.deepEqual(await account.push(receipt, old, shorter), []);
    assert.deepEqual(await account.push(fresh, deleted(old)), []);
    assert.deepEqual(
      new Set(await account.records()),
      new Set([receipt, shorter, fresh, deleted(old)]),
    );
  });

  test("calling records deleted is no way round the cap, and deleting outlasts new work", async () => {
    const [first, second] = [note(), note()];
    const account = await accountWith([first, second]);
    await account.fillTo({ live: 1000, total: 2 * ACCOUNT_BYTES });
    assert.match((await account.push(note()))[0].reason, /within 30 days/);
    assert.deepEqual(await account.push(deleted(first)), []);
    await account.fillTo({ live: 1000, total: 3 * ACCOUNT_BYTES });
    assert.equal((await account.push(deleted(note()))).length, 1);
    assert.deepEqual(await account.push(tombstoneOf(second)), []);
  });

  test("an account's size stays that of its records through edits, conflicts, deletes and a purge", async () => {
    const booked = shoot(client("Mara"));
    const [edited, ...long] = [note(), ...Array.from({ length: 5 }, () => note(900_000))];
    const account = await accountWith([booked, payment(booked, 200), edited, ...long]);
    const at = Date.parse(NOW);
    const editOn = (device) => ({
      ...edited,
      title: device,
      updatedAt: NOW,
      stamps: { at, rest: Date.parse(edited.updatedAt), fields: { title: [at, device] } },
    });
    for (const step of [
      () => account.push(editOn("phone")),
      () => account.push(editOn("tablet")),
      () => account.push(...[booked, ...long].map(deleted)),
      () => purge(server.store, server.time + 31 * DAY_IN_MS),
    ]) {
      await step();
      const records = await account.records();
      const live = records.filter((each) => !isPartOfDelete(each));
      assert.deepEqual(await account.size(), { live: bytesOf(live), total: bytesOf(records) });
    }
    const left = await account.records();
    assert.deepEqual(left.flatMap((each) => (each.deleted ? [] : each.kind)).sort(), [
      "conflict",
      "note",
    ]);
    assert.ok(bytesOf(left) < 2000);
  });

  test("an account has only so many calls open at once", async (context) => {
    const { token } = await accountWith([note()]);
    let release;
    const released = new Promise((resolve) => (release = resolve));
    context.mock.method(server.store, "readPage", () => released);
    const calls = Array.from({ length: MOST_OPEN_CALLS + 1 }, () => server.sync(token));
    assert.equal((await Promise.race(calls)).status, 429);
    release({ bodies: [], nextCursor: null });
    const answered = (await Promise.all(calls)).filter(({ status }) => status === 200);
    assert.deepEqual([answered.length, (await server.sync(token)).status], [MOST_OPEN_CALLS, 200]);
  });
});
