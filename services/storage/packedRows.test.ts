import "fake-indexeddb/auto";

import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";

import fc from "fast-check";
import { openDB } from "idb";

import { recordStorageInMemory } from "@/dev/memoryStorage";
import { SEEDED } from "@/dev/testing/records";

import { createIndexedDbStorage } from "./indexedDbStorage";

const IDS = [..."abcdefgh"];

const tabOn = (name) => createIndexedDbStorage(name, { postMessage() {} });

const anyRow = fc.record(
  {
    id: fc.constantFrom(...IDS),
    body: fc
      .tuple(fc.nat(9), fc.constantFrom(1, 5000, 20_000))
      .map(([digit, length]) => String(digit).repeat(length)),
    changed: fc.boolean(),
    ownEdit: fc.constantFrom("unsent", "sent", null),
  },
  { noNullPrototype: true },
);
const anyCall = fc.oneof(
  { weight: 6, arbitrary: fc.tuple(fc.constant("write"), fc.array(anyRow)) },
  fc.tuple(fc.constant("drop"), fc.subarray(IDS)),
  fc.constantFrom(["flagAll"], ["clear"], ["fail"]),
);
const anyStep = fc.record({
  writer: fc.nat(1),
  reader: fc.nat(1),
  relaunch: fc.boolean(),
  calls: fc.array(anyCall, { maxLength: 3 }),
});

const attempt = (storage, calls) =>
  storage
    .transact(async (transaction) => {
      for (const [name, argument] of calls) {
        if (name === "fail") throw new Error("Full");
        await transaction[name](argument);
      }
    })
    .catch(({ message }) => message);

const contentOf = (storage) =>
  storage.transact(async (transaction) => [
    await transaction.read(IDS),
    (await transaction.changedIds()).sort(),
  ]);

test("whatever two tabs do, and wherever it fails, both hold what a plain map would", () =>
  fc.assert(
    fc.asyncProperty(fc.array(anyStep), async (steps) => {
      const name = randomUUID();
      const [plain, ...tabs] = [recordStorageInMemory(), tabOn(name), tabOn(name)];
      for (const { writer, reader, relaunch, calls } of steps) {
        assert.equal(await attempt(tabs[writer], calls), await attempt(plain, calls));
        if (relaunch)
          assert.deepEqual(
            (await tabOn(name).readBodies()).sort(),
            (await plain.readBodies()).sort(),
          );
        assert.deepEqual(await contentOf(tabs[reader]), await contentOf(plain));
      }
    }),
    { ...SEEDED, numRuns: 150 },
  ));

test("a launch removes replaced versions, and joins what edits left into one pack", async () => {
  const name = randomUUID();
  const storage = tabOn(name);
  for (const [id, body] of [
    ["a", "secret"],
    ["b", "kept"],
    ["a", "purged"],
  ]) {
    await attempt(storage, [["write", [{ id, body, changed: true, ownEdit: null }]]]);
  }
  await storage.readBodies();
  await contentOf(storage);
  assert.deepEqual(await (await openDB(name)).getAll("packs"), [["purged", "kept"]]);
});
