import assert from "node:assert/strict";
import { after, before, test } from "node:test";
import { gzipSync } from "node:zlib";

import { deploy } from "@/dev/testing/builtServer";
import { clientOf } from "@/dev/testing/http";
import { runSql } from "@/dev/testing/postgres";
import { EARLIER, items, NOW, record, template } from "@/dev/testing/records";
import { newAddress } from "@/dev/testing/server";
import { PAGE_BYTES } from "@/domain/sync/protocol";

import { RATES } from "./accountRate";

const SMALL_HEAP = { NODE_OPTIONS: "--max-old-space-size=256" };
// These servers go by the real clock.
const [OLD, NEW] = [EARLIER, NOW].map((time) => time.replace("2027", "2020"));

const many = (length, make) => Array.from({ length }, (_, number) => make(number));

const post = (url, token, body, headers = {}) =>
  fetch(url, {
    method: "POST",
    headers: { ...headers, authorization: `Bearer ${token}`, "content-type": "application/json" },
    body,
  });

let deployment, server, second;

before(async () => {
  deployment = await deploy({ fromSource: true });
  [server, second] = await Promise.all(many(2, () => deployment.start(SMALL_HEAP)));
});
after(() => deployment.remove());

test("a thousand versions of one checklist in a push come to one list with all their items", async () => {
  const token = await server.signIn(newAddress());
  const list = { ...template("Kit"), updatedAt: OLD };
  const versions = many(1000, (n) => ({ ...list, items: items(...many(6, (m) => `${n}.${m}`)) }));
  const { changes, rejected } = await server.sync(token, null, versions);
  assert.deepEqual([rejected, changes.map((merged) => merged.items.length)], [[], [6000]]);
});

test("the winners over a thousand outdated versions of long notes come in pages", async () => {
  const email = newAddress();
  const token = await server.signIn(email);
  const body = "x".repeat(100_000);
  const winners = many(1000, (n) => record("note", { title: `${n}`, body: "…", updatedAt: NEW }));
  let reply = await server.sync(token, null, winners);
  // As if they had been pushed at full length, which would take far longer: each has a cursor of its own.
  await runSql(
    deployment.databaseUrl,
    `ALTER TABLE records ALTER body SET STORAGE EXTENDED;
     UPDATE records SET stamp = head - 999 + (body::json ->> 'title')::int,
       body = replace(body, '…', '${body}')
     FROM accounts WHERE id = account_id AND email = '${email}'`,
  );

  const outdated = winners.map((winner) => ({ ...winner, body: "", updatedAt: OLD }));
  const received = [];
  const uncompressed = clientOf(server.url, deployment.codes, { "accept-encoding": "identity" });
  do {
    reply = await uncompressed.sync(token, reply.serverTime, outdated.splice(0));
    assert.ok(reply.changes.length * body.length <= PAGE_BYTES);
    received.push(...reply.changes.filter((note) => note.body === body).map(({ id }) => id));
  } while (reply.more);
  assert.deepEqual(
    received,
    winners.map(({ id }) => id),
  );
});

test("8 MB of brackets or of empty objects is refused unparsed, many times at once", async () => {
  const [token, other] = await Promise.all(many(2, () => server.signIn(newAddress())));
  const texts = [
    "[".repeat(8e6),
    `{"changes":[${"{},".repeat(2.6e6)}{}]}`,
    `{"text":"\\\\","changes":[[${"0,".repeat(3.9e6)}0]]}`,
  ];
  const replies = await Promise.all(
    [token, other].flatMap((each) => texts.map((text) => server.call("/sync", text, each))),
  );
  for (const reply of replies)
    assert.deepEqual(reply, { status: 413, error: "Send at most 500,000 JSON values at a time." });

  const note = record("note", { title: "", body: `"${"[{,".repeat(300_000)}`, updatedAt: OLD });
  await server.sync(token, null, [note]);
  assert.deepEqual((await server.sync(token)).changes, [note]);
});

test("of many large pushes at once, some are taken and the rest are told to wait", async () => {
  const note = (fields) => record("note", { updatedAt: OLD, ...fields });
  const longest = gzipSync(
    JSON.stringify({ changes: many(8, () => note({ body: "x".repeat(1e6) })) }),
  );
  const parts = many(240_000, () => ({}));
  const largestOnceParsed = () => JSON.stringify({ changes: [note({ parts })] });
  for (const [bodies, headers] of [
    [many(100, () => longest), { "content-encoding": "gzip" }],
    [many(20, largestOnceParsed)],
  ]) {
    const token = await server.signIn(newAddress());
    const replies = await Promise.all(
      bodies.map((body) => post(`${server.url}/sync`, token, body, headers)),
    );
    const others = replies.map(({ status }) => status).filter((status) => status !== 429);
    assert.deepEqual(new Set(others), new Set([200]));
  }
});

test("two processes hold an account to one rate, and let other accounts be", async () => {
  const [busy, other] = [await server.signIn(newAddress()), await server.signIn(newAddress())];
  const { most, step, refusal } = RATES.calls;
  const call = ({ url }, path = "/sync") => post(url + path, busy, '{"changes":[]}');

  let answered = 0;
  for (let round = 0; round < most / step; round++) {
    const replies = await Promise.all(many(2 * step, (n) => [server, second][n % 2].sync(busy)));
    if (replies.every(({ status }) => status === 429)) break;
    answered += replies.filter(({ status }) => status === 200).length;
    // Holds the count open, however slow this machine is.
    if (round === 1)
      await runSql(deployment.databaseUrl, "UPDATE account_rates SET expire = expire + 600000");
  }
  // Each process may be a few steps ahead of the shared count. Apart, they would answer twice as many.
  assert.ok(answered >= most && answered < 1.25 * most, `${answered} were answered`);
  for (const refused of [await call(server), await call(second, "/sync/wait")]) {
    assert.deepEqual([refused.status, await refused.json()], [429, { error: refusal }]);
    assert.ok(Number(refused.headers.get("retry-after")) > 0);
  }
  assert.equal((await server.sync(other)).status, 200);
});
