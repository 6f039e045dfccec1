import assert from "node:assert/strict";
import { test } from "node:test";

import { Client } from "pg";

import {
  client,
  EARLIER,
  items,
  NOW,
  payment,
  record,
  shoot,
  template,
} from "@/dev/testing/records";
import { newAddress, onBothStores } from "@/dev/testing/server";
import { DAWN_OF_TIME } from "@/domain/records";
import { tombstoneOf } from "@/domain/sync/deletes";
import { messageText } from "@/domain/sync/message";
import { DAY_IN_MS } from "@/domain/time";

import { purge } from "./purge";

const note = (fields = {}) => record("note", { title: "Note", body: "", ...fields });
const notes = (count, fields) => Array.from({ length: count }, () => note(fields));
const ids = (records) => records.map(({ id }) => id).sort();

onBothStores((server) => {
  async function twoDevices() {
    const email = newAddress();
    return [await server.signIn(email), await server.signIn(email)];
  }

  test("an old edit that arrives late is still pulled, and is not echoed", async () => {
    const [phone, tablet] = await twoDevices();
    const { serverTime } = await server.sync(tablet, null, [note({ updatedAt: NOW })]);
    const late = note({ updatedAt: "2020-01-01T00:00:00Z" });
    assert.ok(!ids((await server.sync(phone, null, [late])).changes).includes(late.id));
    assert.deepEqual((await server.sync(tablet, serverTime)).changes, [late]);
  });

  test("sending twice changes nothing, and a push that loses gets the winner once", async () => {
    const [phone] = await twoDevices();
    const winner = note({ updatedAt: NOW });
    const { serverTime } = await server.sync(phone, null, [winner]);
    assert.equal((await server.sync(phone, null, [winner])).serverTime, serverTime);
    for (const since of [null, serverTime]) {
      assert.deepEqual(
        (await server.sync(phone, since, [{ ...winner, updatedAt: EARLIER }])).changes,
        [winner],
      );
    }
  });

  test("one push both adds and replaces", async () => {
    const [phone, tablet] = await twoDevices();
    const first = note({ updatedAt: EARLIER });
    const changes = [note(), { ...first, updatedAt: NOW }];
    await server.sync(phone, null, [first]);
    await server.sync(phone, null, changes);
    assert.deepEqual(new Set((await server.sync(tablet)).changes), new Set(changes));
  });

  test("unknown kinds, odd ids, NUL and half an emoji pass through whole", async () => {
    const [phone, tablet] = await twoDevices();
    const odd = [
      "nul\0",
      "half\ud83d",
      "half\ud83e",
      "line\nbreak",
      '{"\\,}',
      "NULL",
      "__proto__",
    ].map((id) => record("drone", { id, text: id }));
    await server.sync(phone, null, [...odd, odd[0]]);
    assert.deepEqual(new Set((await server.sync(tablet)).changes), new Set(odd));
  });

  test("a write that gets in after a push or a purge has read is not overwritten", async (context) => {
    const [phone, tablet] = await twoDevices();
    function pushAfterNext(method, winner) {
      const read = server.store[method];
      context.mock.method(server.store, method).mock.mockImplementationOnce(async (...wanted) => {
        const snapshot = await read(...wanted);
        await server.sync(tablet, null, [winner]);
        return snapshot;
      });
    }

    const winner = note({ updatedAt: NOW });
    pushAfterNext("read", winner);
    const reply = await server.sync(phone, null, [{ ...winner, updatedAt: EARLIER }]);
    assert.deepEqual([reply.changes, reply.overruled], [[winner], [winner.id]]);

    const revived = note({ updatedAt: NOW });
    await server.sync(phone, null, [{ ...revived, updatedAt: EARLIER, deleted: true }]);
    pushAfterNext("readDeletedBefore", revived);
    await purge(server.store, server.time + 31 * DAY_IN_MS);
    assert.deepEqual(new Set((await server.sync(phone)).changes), new Set([winner, revived]));
  });

  test("a bad record is rejected and holds up no other", async () => {
    const [phone, tablet] = await twoDevices();
    const ahead = (minutes) => new Date(server.time + minutes * 60_000).toISOString();
    const good = note({ updatedAt: ahead(5) });
    const bad = [
      note({ updatedAt: ahead(6) }),
      { ...template("Kit"), items: [{ ...items("Lens")[0], updatedAt: ahead(6) }] },
      note({ updatedAt: "yesterday" }),
      note({ deleted: "no" }),
      note({ id: "x".repeat(129) }),
      note({ body: "å".repeat(600_000) }),
      note({ body: JSON.parse("[".repeat(50) + "]".repeat(50)) }),
    ];
    const { rejected } = await server.sync(phone, null, [null, ...bad, good]);
    assert.deepEqual(
      rejected.map(({ id }) => id),
      [null, ...bad.map(({ id }) => id)],
    );
    assert.deepEqual((await server.sync(tablet)).changes, [good]);
  });

  test("a record on a line of its own is stored as it was sent, unless it may hide deep nesting", async (context) => {
    const [phone] = await twoDevices();
    const { mock } = context.mock.method(server.store, "write");
    const deep = "[".repeat(50) + "]".repeat(50);
    const [plain, hiding, nested] = notes(3).map((sent) => JSON.stringify(sent));
    const lines = [
      plain.replace("{", "{ "),
      hiding.replace("{", `{"kind":${deep},`),
      nested.replace("{", `{"more":${deep},`),
    ];
    const { rejected } = await server.call("/sync", messageText({ since: null }, lines), phone);
    assert.equal(rejected.length, 1);
    assert.deepEqual(
      mock.calls[0].arguments[1].records.map(({ body }) => body),
      [lines[0], hiding],
    );
  });

  test("a bad request gets a sentence and no 500", async () => {
    const [phone] = await twoDevices();
    for (const [body, expected] of [
      ["{", 400],
      ["[]", 400],
      [undefined, 400],
      [{ changes: {} }, 400],
      [{ since: 5, changes: [] }, 400],
      [{ changes: notes(1001) }, 413],
      [{ changes: notes(9, { body: "x".repeat(1e6) }) }, 413],
    ]) {
      const { status, error } = await server.call("/sync", body, phone);
      assert.equal(status, expected);
      assert.match(error, /\.$/);
    }
    assert.equal((await server.sync("made-up")).status, 401);
  });

  test("replies are paged by count and by bytes, with nothing missed or doubled", async () => {
    const [phone, tablet] = await twoDevices();
    const pushes = [notes(1000), notes(130), notes(1000), notes(30, { body: "x".repeat(100_000) })];
    for (const changes of pushes) await server.sync(phone, null, changes);
    const pages = await server.pages(tablet);
    assert.deepEqual(ids(pages.flat()), ids(pushes.flat()));
    assert.ok(pages.every((page) => page.length <= 1000 && JSON.stringify(page).length < 530_000));
  });

  test("a reply says where the next page will end, unless that is the last", async () => {
    const [phone, tablet] = await twoDevices();
    for (const changes of [notes(1000), notes(8, { body: "x".repeat(100_000) }), notes(10)])
      await server.sync(phone, null, changes);
    const replies = [await server.sync(tablet)];
    while (replies.at(-1).more) replies.push(await server.sync(tablet, replies.at(-1).serverTime));
    assert.deepEqual(
      replies.map(({ ahead }) => ahead),
      [replies[1].serverTime, replies[2].serverTime, undefined, undefined],
    );
  });

  test("a slow link can ask for smaller pages, and many winners wait for their page", async () => {
    const [phone, tablet] = await twoDevices();
    const winners = notes(200, { updatedAt: NOW, body: "x".repeat(10_000) });
    await server.sync(phone, null, winners);
    const changes = winners.map(({ id }) => note({ id }));
    const reply = await server.call("/sync", { since: null, pageBytes: 1000, changes }, tablet);
    assert.deepEqual([reply.changes.length, reply.overruled.length], [12, 200]);
    assert.equal((await server.pages(tablet, reply.serverTime)).flat().length, 188);
  });

  test("one account can't read or change another's records, even with the same ids", async () => {
    const [[mine], [theirs]] = [await twoDevices(), await twoDevices()];
    const own = note();
    await server.sync(mine, null, [own]);
    assert.deepEqual(
      (await server.sync(theirs, null, [{ ...own, updatedAt: DAWN_OF_TIME }])).changes,
      [],
    );
    await server.sync(theirs, null, [{ ...own, updatedAt: NOW, deleted: true }]);
    await server.call("/account", undefined, theirs, "DELETE");
    assert.deepEqual((await server.sync(mine)).changes, [own]);
  });

  test("a cursor beyond what a token was given resets it, again and again, whoever has written since", async () => {
    const [phone, tablet] = await twoDevices();
    const beforeRestore = new Date(server.time - 1000).toISOString();
    await server.sync(tablet, null, [note()]);
    for (let tries = 0; tries < 2; tries++) {
      const { reset, serverTime } = await server.sync(phone, beforeRestore, [note()]);
      assert.deepEqual([reset, serverTime], [true, DAWN_OF_TIME]);
    }
    assert.equal((await server.sync(phone, DAWN_OF_TIME)).changes.length, 3);
  });

  test("thirty days after it learns of a delete, the server keeps only the envelope", async () => {
    const [phone] = await twoDevices();
    const gone = shoot(client("Mara"), { deleted: true });
    const linked = note({ shootId: gone.id });
    await server.sync(phone, null, [gone, payment(gone, 200), linked]);
    const after = async (days) => {
      await purge(server.store, server.time + days * DAY_IN_MS);
      return (await server.sync(phone)).changes;
    };
    assert.equal((await after(29)).length, 3);
    assert.deepEqual(new Set(await after(31)), new Set([linked, tombstoneOf(gone)]));
  });

  test("a thousand records take no more statements than one, and an idle sync takes one at most", async (context) => {
    const [phone] = await twoDevices();
    const { mock } = context.mock.method(Client.prototype, "query");
    let since = null;
    async function statementsFor(changes) {
      mock.resetCalls();
      since = (await server.sync(phone, since, changes)).serverTime;
      return mock.callCount();
    }
    assert.equal(await statementsFor(notes(1000)), await statementsFor(notes(1)));
    assert.ok((await statementsFor(notes(1))) <= 3);
    assert.ok((await statementsFor([])) <= 1);
  });
});
