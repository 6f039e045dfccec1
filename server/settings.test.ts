import assert from "node:assert/strict";
import { test } from "node:test";

import { emailsToAllow, readSettings } from "./settings";

const NEEDED = {
  DATABASE_URL: "postgres://localhost/shutterday",
  SMTP_URL: "smtp://localhost",
  MAIL_FROM: "codes@example.com",
  AUTH_SECRET: "only-for-these-tests",
};
const allowedBy = (ALLOWED_EMAILS) =>
  emailsToAllow(readSettings({ ...NEEDED, ALLOWED_EMAILS }).ALLOWED_EMAILS);

test("ALLOWED_EMAILS is read as people type it", () => {
  assert.deepEqual(
    allowedBy(" A@Example.com ,b@example.com; c@example.com,\n"),
    new Set(["a@example.com", "b@example.com", "c@example.com"]),
  );
  assert.deepEqual([allowedBy(undefined), allowedBy("")], [undefined, undefined]);
});

test("a mistyped list stops the server instead of opening it", () => {
  for (const list of [" ", ",", "a@example.com, b", "@example.com"])
    assert.throws(() => allowedBy(list), /ALLOWED_EMAILS must be e-mail addresses/);
});

test("an SMTP_URL that can't be read is named, without its password", () => {
  assert.throws(() => readSettings({ ...NEEDED, SMTP_URL: "smtp://me:pass#word@localhost" }), {
    message: "SMTP_URL is not a URL. Percent-encode any / ? # in its password.",
  });
});
