import assert from "node:assert/strict";
import { test } from "node:test";

import { AxiosError } from "axios";
import fc from "fast-check";

import { smallStorageInMemory } from "@/dev/memoryStorage";
import { client, NOW, SEEDED } from "@/dev/testing/records";
import { Refusal } from "@/domain/edits";
import { MINUTE_IN_MS } from "@/domain/time";
import { MOST_ENTRIES } from "@/services/errors/logEntries";
import { ServerFailure } from "@/services/sync/syncApi";

import { createErrorLog } from "./createErrorLog";

const KEY = "shutterday.errorLog";
const offline = () => new ServerFailure("unreachable", "The sync server can't be reached.");
const withStack = (stack) => Object.assign(new TypeError("Broken"), { stack });
const whatsIn = async (log) => (await log.read()).map(({ what }) => what);

function newLog(storage = smallStorageInMemory()) {
  const clock = { now: Date.parse(NOW) };
  return { ...createErrorLog(storage, () => clock.now), storage, clock };
}

/** What is stored after this text has been thrown in every way that it could be. */
async function storedAfterThrowing(text) {
  const log = newLog();
  const request = { headers: { Authorization: `Bearer ${text}` }, data: text };
  for (const error of [
    await Promise.resolve(`?${text}`)
      .then(JSON.parse)
      .catch((thrown) => thrown),
    new Refusal(`${text} has just been booked.`),
    new ServerFailure("refused", `${text} may not sign in.`),
    new AxiosError(`Failed: ${text}`, "ERR_BAD_REQUEST", request, request, { data: text }),
    new Error("Outer", { cause: new Error(`Inner\n${text}`) }),
    new Error(`Unable to open URL: tel:${text}`),
    client(text, { code: text, message: text }),
    text,
  ])
    await log.record("save", error);
  return log.storage.getItem(KEY);
}

test("nothing that an error quotes has any effect on the log", async () => {
  const secrets = [
    "Mara Lind",
    "mara@example.com",
    "+44 7700 900123",
    "482913",
    "q8Zr-Token_x1Lw",
    "Meet\n    at Rosendal (garden.js:10:30)",
    "mara@studio.js:10:30",
  ];
  await fc.assert(
    fc.asyncProperty(fc.string({ unit: "grapheme" }), async (secret) => {
      const logs = [];
      for (const text of [secret, "other"]) logs.push(await storedAfterThrowing(text));
      assert.equal(logs[0], logs[1]);
      assert.match(logs[0], /AxiosError, ERR_BAD_REQUEST.*SyntaxError/);
    }),
    { ...SEEDED, numRuns: 40, examples: secrets.map((secret) => [secret]) },
  );
});

for (const [engine, stack, frame] of [
  [
    "Hermes on Android",
    "TypeError: Broken\n    at save (address at index.android.bundle:1:234)",
    "index.android.bundle:1:234",
  ],
  [
    "Hermes on iOS",
    "TypeError: Broken\n    at save (address at /var/A1/Shutterday.app/main.jsbundle:1:234)",
    "main.jsbundle:1:234",
  ],
  [
    "Chromium",
    "TypeError: Broken\n    at async save (https://mara.example/js/index-1f.js:7:8)",
    "index-1f.js:7:8",
  ],
  ["Safari", "save@https://mara.example/js/index-1f.js:7:8", "index-1f.js:7:8"],
]) {
  test(`a stack from ${engine} gives the place in the program, without its host or folder`, async () => {
    const log = newLog();
    await log.record("draw", withStack(stack));
    assert.deepEqual((await log.read())[0].details, ["TypeError", `at save (${frame})`]);
  });
}

test("hours of failed syncs are one entry, written once a minute at most", async (context) => {
  const log = newLog();
  await log.record("save", new Error("Broken"));
  const writes = context.mock.method(log.storage, "setItem").mock;
  for (let attempt = 0; attempt < 480; attempt++) {
    await log.record("sync", offline());
    log.clock.now += MINUTE_IN_MS / 4;
  }
  const [{ firstAt, lastAt }, ...others] = await log.read();
  assert.deepEqual(
    [firstAt, lastAt, others.length, writes.callCount()],
    [NOW, "2027-06-12T07:59:00.000Z", 1, 120],
  );
});

test("the newest entries outlast a restart, until the log is cleared", async () => {
  const log = newLog();
  for (let line = 1; line <= 70; line++) void log.record("draw", withStack(`f@a.js:${line}:1`));
  await log.read();
  const entries = await newLog(log.storage).read();
  assert.deepEqual([entries.length, entries[0].details[1]], [MOST_ENTRIES, "at f (a.js:70:1)"]);
  await log.clear();
  assert.deepEqual([await log.read(), await log.storage.getItem(KEY)], [[], null]);
});

for (const method of ["getItem", "setItem"]) {
  test(`while ${method} fails an entry can be read, and afterwards it joins the rest`, async (context) => {
    const log = newLog();
    await log.record("import", new Error("Broken"));
    const broken = context.mock.method(log.storage, method, () => Promise.reject(new Error()));
    await log.record("sync", offline());
    assert.equal((await whatsIn(log))[0], "Sync failed");
    broken.mock.restore();
    await log.read();
    assert.deepEqual(await whatsIn(newLog(log.storage)), ["Sync failed", "The import failed"]);
  });
}

test("a garbled log starts anew", async () => {
  for (const garbled of ['[{"wha', "{}", '[null,{"what":1}]']) {
    const log = newLog();
    await log.storage.setItem(KEY, garbled);
    await log.record("sync", offline());
    assert.deepEqual(await whatsIn(log), ["Sync failed"]);
  }
});
