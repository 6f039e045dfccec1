import assert from "node:assert/strict";
import { test } from "node:test";
import { setTimeout as pause } from "node:timers/promises";

import { runSql } from "@/dev/testing/postgres";
import { record } from "@/dev/testing/records";
import { newAddress, onBothStores } from "@/dev/testing/server";
import { LONGEST_WAIT } from "@/domain/sync/protocol";

import { MOST_WAITERS } from "./waiting";

const CHANGED = { status: 200, changed: true };

onBothStores((server, storeName) => {
  const wait = (token, since = null) => server.call("/sync/wait", { since }, token);
  const edit = (token) => server.sync(token, null, [record("note", {})]);

  async function untilWaiting(count) {
    const { news } = server.store;
    while (news.eventNames().flatMap((name) => news.listeners(name)).length !== count)
      await pause(5);
  }

  async function twoDevices() {
    const email = newAddress();
    return [await server.signIn(email), await server.signIn(email)];
  }

  test("a wait ends when the account changes, and at once if it has", async () => {
    const [phone, tablet] = await twoDevices();
    const { serverTime } = await edit(tablet);
    const waiting = wait(tablet, serverTime);
    await untilWaiting(1);
    await edit(phone);
    assert.deepEqual([await waiting, await wait(tablet, serverTime)], [CHANGED, CHANGED]);
    assert.equal((await wait("made-up")).status, 401);
    assert.equal((await wait(tablet, "yesterday")).status, 400);
  });

  test("when its time is up, a wait tells of a change that nobody announced, and of no stranger's", async (context) => {
    const [[quiet], [busy]] = [await twoDevices(), await twoDevices()];
    const timers = context.mock.method(globalThis, "setTimeout");
    const waiting = Promise.all([wait(quiet), wait(busy)]);
    await untilWaiting(2);
    context.mock.method(server.store.news, "emit", () => false);
    await edit(busy);
    for (const call of timers.mock.calls) {
      const [timeUp, delay] = call.arguments;
      if (delay === LONGEST_WAIT) timeUp();
    }
    assert.deepEqual(await waiting, [{ status: 200, changed: false }, CHANGED]);
  });

  test("a waiter whose token is ended hears of it, and the others wait on", async () => {
    const [phone, tablet] = await twoDevices();
    const [stays, ended] = [wait(phone), wait(tablet)];
    await untilWaiting(2);
    await server.call("/auth/sign-out", { others: true }, phone);
    assert.equal((await ended).status, 401);
    await edit(phone);
    assert.deepEqual(await stays, CHANGED);

    for (const [path, method] of [["/auth/sign-out"], ["/account", "DELETE"]]) {
      const [token] = await twoDevices();
      const waiting = wait(token);
      await untilWaiting(1);
      await server.call(path, undefined, token, method);
      assert.equal((await waiting).status, 401);
    }
  });

  test("an account has only so many waiters, and those that hang up make room", async () => {
    const [phone] = await twoDevices();
    const lines = Array.from({ length: MOST_WAITERS }, () => new AbortController());
    const headers = { authorization: `Bearer ${phone}` };
    const calls = Promise.allSettled(
      lines.map(({ signal }) =>
        fetch(`${server.url}/sync/wait`, { method: "POST", headers, signal }),
      ),
    );
    await untilWaiting(MOST_WAITERS);
    assert.equal((await wait(phone)).status, 429);
    for (const line of lines) line.abort();
    await calls;
    await untilWaiting(0);
  });

  if (storeName === "PostgreSQL")
    test("a lost connection is made anew, and what it missed is found", async () => {
      const [phone, tablet] = await twoDevices();
      const missed = wait(tablet);
      await untilWaiting(1);
      await runSql(
        server.databaseUrl,
        `UPDATE accounts SET head = head + 1;
         SELECT pg_terminate_backend(pid) FROM pg_stat_activity
         WHERE datname = current_database() AND query LIKE 'LISTEN%'`,
      );
      assert.deepEqual(await missed, CHANGED);
      const next = wait(tablet, (await server.sync(tablet)).serverTime);
      await untilWaiting(1);
      await edit(phone);
      assert.deepEqual(await next, CHANGED);
    });
});
