import assert from "node:assert/strict";
import { test } from "node:test";

import { record } from "@/dev/testing/records";
import { newAddress, onBothStores } from "@/dev/testing/server";
import { DAY_IN_MS, HOUR_IN_MS } from "@/domain/time";

const atOnce = (count, work) => Promise.all(Array.from({ length: count }, work));
const countOf = (replies, wanted) => replies.filter(({ status }) => status === wanted).length;

onBothStores((server) => {
  const request = (email) => server.call("/auth/request-code", { email });
  const verify = (email, code = server.codes.get(email)) =>
    server.call("/auth/verify", { email, code });
  const works = async (token) => (await server.sync(token)).status === 200;

  async function addressWithCode() {
    const email = newAddress();
    assert.equal((await request(email)).status, 204);
    return email;
  }

  test("a code has six digits and works once, also when sent twice at the same time", async () => {
    const email = await addressWithCode();
    assert.match(server.codes.get(email), /^\d{6}$/);
    const replies = await atOnce(4, () =>
      verify(` ${email.toUpperCase()} `, server.codes.get(email)),
    );
    assert.deepEqual([countOf(replies, 200), countOf(replies, 401)], [1, 3]);
  });

  test("a code ends after ten minutes, or when the next is sent", async () => {
    const email = await addressWithCode();
    const first = server.codes.get(email);
    while (server.codes.get(email) === first) await request(email);
    assert.equal((await verify(email, first)).status, 401);
    server.time += 10 * 60_000;
    assert.equal((await verify(email)).status, 401);
  });

  test("after five wrong tries a code is of no use", async () => {
    for (const [mistakes, status] of [
      [4, 200],
      [5, 401],
      [100, 401],
    ]) {
      const email = await addressWithCode();
      assert.equal(countOf(await atOnce(mistakes, () => verify(email, "wrong")), 401), mistakes);
      assert.equal((await verify(email)).status, status);
    }
  });

  test("a network gets ten wrong tries a day, and a signed-in device is not touched", async () => {
    const email = newAddress();
    const token = await server.signIn(email);
    for (let codes = 0; codes < 2; codes++) {
      await request(email);
      assert.equal(countOf(await atOnce(20, () => verify(email, "wrong")), 401), 20);
    }
    await request(email);
    assert.equal((await verify(email)).status, 429);
    assert.ok(await works(token));
    server.time += DAY_IN_MS;
    assert.ok(await server.signIn(email));
  });

  test("sending is limited by address and by caller, for an hour", async () => {
    const email = newAddress();
    assert.equal(countOf(await atOnce(20, () => request(email)), 204), 10);
    assert.equal(countOf(await atOnce(110, () => request(newAddress())), 429), 10);
    server.time += HOUR_IN_MS;
    assert.equal((await request(email)).status, 204);
  });

  test("while mail is down, asking again costs neither the live code nor the address's turns", async (context) => {
    const email = await addressWithCode();
    context.mock.method(server.mailer, "sendCode", () => Promise.reject(new Error("Down")), {
      times: 10,
    });
    for (let tries = 0; tries < 10; tries++) assert.equal((await request(email)).status, 503);
    assert.equal((await verify(email.replace("@e", "@ｅ"), server.codes.get(email))).status, 200);
    assert.equal((await request(email)).status, 204);
  });

  test("one address means one recipient", async () => {
    for (const email of [
      "a@example.com, b@example.com",
      "a@example.com\nBcc: b@example.com",
      "A <a@example.com>",
      "a..b@example.com",
      "a\0@example.com",
      ["a@example.com"],
      null,
    ]) {
      assert.equal((await request(email)).status, 400);
    }
  });

  test("a token lapses after a year without use, and not while it is used", async () => {
    const [used, idle] = [await server.signIn(newAddress()), await server.signIn(newAddress())];
    for (let half = 0; half < 2; half++) {
      server.time += 200 * DAY_IN_MS;
      assert.ok(await works(used));
    }
    assert.equal(await works(idle), false);
  });

  test("signing out ends this token, or the account's others", async () => {
    const email = newAddress();
    const [own, other, stranger] = [
      await server.signIn(email),
      await server.signIn(email),
      await server.signIn(newAddress()),
    ];
    assert.equal((await server.call("/auth/sign-out", { others: true }, own)).status, 204);
    assert.deepEqual(await Promise.all([own, other, stranger].map(works)), [true, false, true]);
    await server.call("/auth/sign-out", undefined, own);
    assert.equal(await works(own), false);
  });

  test("a deleted account leaves neither tokens nor records", async () => {
    const email = newAddress();
    const token = await server.signIn(email);
    await server.sync(token, null, [record("note", {})]);
    assert.equal((await server.call("/account", undefined, token, "DELETE")).status, 204);
    assert.equal(await works(token), false);
    assert.deepEqual((await server.sync(await server.signIn(email))).changes, []);
  });

  test("no log holds a code, a token or a record", async () => {
    const email = newAddress();
    server.logged.length = 0;
    const token = await server.signIn(email);
    await server.sync(token, null, [record("note", { title: "Private" })]);
    await server.call("/sync", '{"changes":[Private', token);
    assert.match(server.logged.join(), /auth\/verify/);
    assert.doesNotMatch(
      server.logged.join(),
      new RegExp(`\\b${server.codes.get(email)}\\b|${token}|Private`),
    );
  });
});
