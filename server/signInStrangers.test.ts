import assert from "node:assert/strict";
import crypto from "node:crypto";
import { test } from "node:test";

import { pino } from "pino";

import { clientOf, listen } from "@/dev/testing/http";
import { record } from "@/dev/testing/records";
import { newAddress, onBothStores } from "@/dev/testing/server";
import { HOUR_IN_MS } from "@/domain/time";

import { createApp } from "./createApp";
import { emailsToAllow } from "./settings";

// These only ever appear in a header, as a proxy would pass them on.
const [HOME, MOBILE, ELSEWHERE] = ["192.0.2.1", "192.0.2.2", "198.51.100.1"];
const atOnce = (count, work) => Promise.all(Array.from({ length: count }, (_, n) => work(n)));

onBothStores((server) => {
  /** Two more servers on the same store, behind a proxy that takes them in turn. */
  async function serve(context, list) {
    const parts = {
      store: server.store,
      mailer: server.mailer,
      clock: () => server.time,
      secret: "secret",
      log: pino({ enabled: false }),
      trustProxy: 1,
      allowedEmails: emailsToAllow(list),
    };
    const listeners = await atOnce(2, () => listen(createApp(parts)));
    context.after(() => listeners.forEach(({ close }) => close()));
    let turn = 0;
    return (ip, attemptId) => {
      const client = () =>
        clientOf(listeners[turn++ % 2].url, server.codes, { "x-forwarded-for": ip });
      const request = (email) => client().call("/auth/request-code", { email, attemptId });
      return {
        request,
        verify: (email, code) => client().call("/auth/verify", { email, code, attemptId }),
        signIn: (email) => client().signIn(email),
        sync: (token) => client().sync(token),
        async codeFor(email) {
          assert.equal((await request(email)).status, 204);
          return server.codes.get(email);
        },
      };
    };
  }

  for (const [app, attemptId] of [
    ["the app", "mine"],
    ["1.0", undefined],
  ]) {
    test(`${app} signs in, also on a new network, whatever someone elsewhere asks for and mistypes`, async (context) => {
      const from = await serve(context);
      for (const typedOn of [HOME, MOBILE]) {
        const email = newAddress();
        const code = await from(HOME, attemptId).codeFor(email);
        await atOnce(20, () => from(ELSEWHERE).verify(email, "wrong"));
        for (let round = 0; round < 4; round++) {
          await atOnce(5, () => from(ELSEWHERE).request(email));
          await atOnce(5, () => from(ELSEWHERE).verify(email, "wrong"));
        }
        assert.equal((await from(typedOn, attemptId).verify(email, code)).status, 200);
        assert.ok(await from(HOME).signIn(email));
      }
    });
  }

  test("a code that was asked for with an id works for nobody else", async (context) => {
    const [from, email] = [await serve(context), newAddress()];
    const code = await from(HOME, "mine").codeFor(email);
    assert.equal((await from(HOME).verify(email, code)).status, 401);
    assert.equal((await from(HOME, "theirs").verify(email, code)).status, 401);
    assert.equal((await from(HOME, ["mine"]).verify(email, code)).status, 400);
    assert.equal((await from(HOME, "mine").verify(email, code)).status, 200);
  });

  test("one network gets ten guesses a day, under however many ids", async (context) => {
    const [from, email] = [await serve(context), newAddress()];
    const comparisons = context.mock.method(crypto, "timingSafeEqual").mock;
    await atOnce(10, async (n) => {
      const stranger = from(`2001:db8:1:${n}::1`, `id-${n}`);
      await stranger.request(email);
      await atOnce(3, () => stranger.verify(email, "wrong"));
    });
    assert.equal(comparisons.callCount(), 10);
  });

  test("all networks together get sixty, and the owner still signs in at home", async (context) => {
    const [from, email] = [await serve(context), newAddress()];
    await from(HOME).signIn(email);
    const comparisons = context.mock.method(crypto, "timingSafeEqual").mock;
    for (let hour = 0; hour < 2; hour++) {
      server.time += HOUR_IN_MS;
      const asked = await atOnce(43, (n) => from(`203.0.113.${n}`).request(email));
      assert.equal(asked.filter(({ status }) => status === 204).length, 40);
      await atOnce(43, (n) => from(`203.0.113.${n}`).verify(email, "wrong"));
    }
    assert.equal(comparisons.callCount(), 60);
    assert.ok(await from(HOME).signIn(email));
  });

  test("with a list, only those on it get mail, however it was typed", async (context) => {
    const from = await serve(context, " Mara@Example.com , jo@BÜCHER.example,");
    const tokens = await Promise.all(
      ["mara@example.com", "jo@xn--bcher-kva.example", "eve@example.com"].map(from(HOME).signIn),
    );
    assert.deepEqual(tokens.map(Boolean), [true, true, false]);
    assert.equal(server.codes.has("eve@example.com"), false);
  });

  test("the answers don't show who is listed, whether the relay works, fails or hangs", async (context) => {
    const relays = {
      "works@example.com": async () => undefined,
      "fails@example.com": () => Promise.reject(new Error("Down")),
      "hangs@example.com": () => new Promise(() => undefined),
    };
    context.mock.method(server.mailer, "sendCode", (email) => relays[email]());
    const from = await serve(context, Object.keys(relays).join());
    async function answersFor(email) {
      const answers = await atOnce(10, (n) => from(HOME, `id-${n}`).request(email));
      answers.push(await from(HOME).request(email));
      for (let n = 0; n < 11; n++)
        answers.push(await from(HOME, `id-${n % 10}`).verify(email, "wrong"));
      return answers;
    }
    const [unlisted, ...listed] = await Promise.all(
      [newAddress(), ...Object.keys(relays)].map(answersFor),
    );
    assert.deepEqual(listed, [unlisted, unlisted, unlisted]);
    assert.deepEqual(
      unlisted.map(({ status }) => status),
      [...Array(10).fill(204), 429, ...Array(10).fill(401), 429],
    );
  });

  test("off the list, an address's token and live code are refused, and its records stay", async (context) => {
    const email = newAddress();
    const token = await server.signIn(email);
    await server.sync(token, null, [record("note", {})]);
    await server.call("/auth/request-code", { email });
    const [without, again] = [await serve(context, newAddress()), await serve(context, email)];
    assert.equal((await without(HOME).sync(token)).status, 401);
    assert.equal((await without(HOME).verify(email, server.codes.get(email))).status, 401);
    assert.equal((await again(HOME).sync(token)).changes.length, 1);
  });
});
