import assert from "node:assert/strict";
import { once } from "node:events";
import { text } from "node:stream/consumers";
import { describe, test } from "node:test";

import { pino } from "pino";
import { SMTPServer } from "smtp-server";

import { createMemoryStore } from "@/dev/standIn/memoryStore";
import { clientOf, listen } from "@/dev/testing/http";

import { createApp } from "./createApp";
import { createSmtpMailer } from "./smtpMailer";

/** Reaches the test's own relay, under a name that the mailer doesn't know for this machine. */
const ANOTHER_HOST = "[::ffff:127.0.0.1]";
const SERVER_AT_FAULT = {
  status: 503,
  error: "The sync server can't send mail right now. Try again later.",
};

/** Asks for a code from a server whose relay behaves as given. */
async function askThrough(context, behaviour, { host = "127.0.0.1", query = "" } = {}) {
  const [logins, mails, logged] = [[], [], []];
  const relay = new SMTPServer({
    disabledCommands: ["STARTTLS"],
    allowInsecureAuth: true,
    disableReverseLookup: true,
    logger: false,
    onAuth({ password }, { secure }, done) {
      logins.push({ password, secure });
      done(null, { user: "me" });
    },
    async onData(message, _session, done) {
      mails.push(await text(message));
      done();
    },
    ...behaviour,
  }).on("error", () => undefined);
  await once(relay.listen(0, "127.0.0.1"), "listening");
  context.after(() => relay.close());
  const log = pino({}, { write: (line) => logged.push(line) });
  const url = `smtp://me:sesame@${host}:${relay.server.address().port}${query}`;
  const mailer = createSmtpMailer(url, "codes@example.com", log);
  const server = await listen(
    createApp({ store: createMemoryStore(), mailer, clock: Date.now, secret: "secret", log }),
  );
  context.after(server.close);
  const { call } = clientOf(server.url, new Map());
  const answer = await call("/auth/request-code", { email: "mara@example.com" });
  assert.doesNotMatch(logged.join(), /sesame/);
  return { answer, logins, mails, log: logged.join() };
}

const refusing = (responseCode, words) => ({
  onRcptTo: (_address, _session, done) => done(Object.assign(new Error(words), { responseCode })),
});

describe("the relay's password", { concurrency: true }, () => {
  for (const query of ["", "?requireTLS=false&ignoreTLS=true"]) {
    test(`is not sent to another host that has no STARTTLS (smtp://…${query})`, async (context) => {
      const { answer, logins, mails, log } = await askThrough(
        context,
        {},
        { host: ANOTHER_HOST, query },
      );
      assert.deepEqual([answer, logins, mails], [SERVER_AT_FAULT, [], []]);
      assert.match(log, /only sent over TLS/);
    });
  }

  test("is sent to another host after STARTTLS", async (context) => {
    const selfSigned = { host: ANOTHER_HOST, query: "?tls.rejectUnauthorized=false" };
    const { answer, logins } = await askThrough(context, { disabledCommands: [] }, selfSigned);
    assert.deepEqual([answer.status, logins], [204, [{ password: "sesame", secure: true }]]);
  });

  test("needs no TLS on this machine", async (context) => {
    const { answer, mails } = await askThrough(context, {});
    assert.equal(answer.status, 204);
    assert.match(mails[0], /code is \d{6}/);
  });
});

describe("a refusal is logged", { concurrency: true }, () => {
  const ADDRESS_AT_FAULT = { status: 400, error: "Mail can't be sent to that address." };
  for (const [code, words, expected] of [
    [554, "Relay access denied", SERVER_AT_FAULT],
    [550, "5.7.1 Unable to relay", SERVER_AT_FAULT],
    [550, "5.1.0 <codes@example.com>: Sender address rejected: User unknown", SERVER_AT_FAULT],
    [450, "4.1.1 User unknown, for now", SERVER_AT_FAULT],
    [550, "5.1.1 Recipient address rejected", ADDRESS_AT_FAULT],
    [550, "No such user here", ADDRESS_AT_FAULT],
  ]) {
    test(`and "${code} ${words}" is answered with ${expected.status}`, async (context) => {
      const { answer, log } = await askThrough(context, refusing(code, words));
      assert.deepEqual(answer, expected);
      assert.ok(log.includes(`${code} ${words}`), log);
    });
  }
});

test("a relay that takes three seconds a step is given up within the app's ten", async (context) => {
  const deadline = new AbortController();
  const timeouts = context.mock.method(AbortSignal, "timeout", () => deadline.signal).mock;
  let spent = 0;
  function slowStep(...parameters) {
    spent += 3000;
    if (spent >= timeouts.calls[0].arguments[0]) deadline.abort();
    else parameters.at(-1)(null, { user: "me" });
  }
  const { answer, mails, log } = await askThrough(context, {
    onConnect: slowStep,
    onAuth: slowStep,
    onMailFrom: slowStep,
    onRcptTo: slowStep,
  });
  assert.deepEqual([answer, mails, spent], [SERVER_AT_FAULT, [], 9000]);
  assert.match(log, /took too long/);
});
