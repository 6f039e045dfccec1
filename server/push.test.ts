import assert from "node:assert/strict";
import { test } from "node:test";

import { client, EARLIER, items, NOW, record, shoot, template } from "@/dev/testing/records";
import { newAddress, onBothStores } from "@/dev/testing/server";
import { messageText } from "@/domain/sync/message";

const bare = ({ id }, fields) => ({ id, updatedAt: NOW, deleted: false, ...fields });

onBothStores((server) => {
  test("four times as many versions of a checklist take about four times the work, not sixteen", async (context) => {
    const token = await server.signIn(newAddress());
    const { stringify } = JSON;
    let written = 0;
    // Whatever a merge mixes is serialised.
    context.mock.method(JSON, "stringify", (...given) => {
      const text = stringify(...given);
      written += text?.length ?? 0;
      return text;
    });
    async function workFor(length) {
      const list = template("Kit");
      written = 0;
      await server.sync(
        token,
        null,
        Array.from({ length }, (_, n) => ({ ...list, items: items(`Lens ${n}`) })),
      );
      return written;
    }
    const few = await workFor(250);
    assert.ok((await workFor(1000)) < 6 * few);
  });

  test("a push that goes in parts misses nothing that was written between them", async (context) => {
    const token = await server.signIn(newAddress());
    const long = Array.from({ length: 5 }, () => record("note", { body: "x".repeat(900_000) }));
    const { serverTime } = await server.sync(token, null, long);
    const between = record("note", {});
    const { write } = server.store;
    const { mock } = context.mock.method(server.store, "write");
    mock.mockImplementationOnce((...given) =>
      write(...given).finally(() => server.sync(token, null, [between])),
    );

    const short = long.map((note) => ({ ...note, body: "", updatedAt: NOW }));
    const { changes } = await server.sync(token, serverTime, short);
    assert.deepEqual([mock.callCount(), changes.some(({ id }) => id === between.id)], [3, true]);
    assert.deepEqual(new Set((await server.sync(token)).changes), new Set([...short, between]));
  });

  test("a record with no kind is taken, and is passed on with one", async () => {
    const token = await server.signIn(newAddress());
    const sent = [
      bare({ id: "a" }),
      bare({ id: "b" }, { title: "B" }),
      bare({ id: "c" }, { deleted: true }),
    ];
    await server.sync(token, null, [
      bare({ id: "a" }, { title: "Removed since", updatedAt: EARLIER }),
    ]);
    const bodies = sent.map((each) => JSON.stringify(each));
    const { rejected, overruled } = await server.call(
      "/sync",
      messageText({ since: null }, bodies),
      token,
    );
    assert.deepEqual([rejected, overruled], [[], []]);
    assert.deepEqual(
      new Set((await server.sync(token)).changes),
      new Set(sent.map((each) => ({ ...each, kind: "unknown" }))),
    );
  });

  test("a bare delete deletes the shoot with its id and keeps its content, unless it is older", async () => {
    const token = await server.signIn(newAddress());
    const [gone, kept, brief] = Array.from({ length: 3 }, () => shoot(client("Mara")));
    await server.sync(token, null, [gone, kept]);
    await server.sync(token, null, [
      bare(gone, { deleted: true }),
      bare(kept, { deleted: true, updatedAt: "2020-01-01T00:00:00.000Z" }),
      brief,
      bare(brief, { deleted: true }),
    ]);
    assert.deepEqual(
      new Set((await server.sync(token)).changes),
      new Set([kept, ...[gone, brief].map((each) => ({ ...each, deleted: true, updatedAt: NOW }))]),
    );
  });
});
