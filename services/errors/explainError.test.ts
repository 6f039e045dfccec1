import assert from "node:assert/strict";
import { test } from "node:test";

import { openSqlite } from "@/dev/testing/sqlite";
import { Refusal } from "@/domain/edits";

import { NewerFormatError } from "../storage/recordStorage";
import { explainError } from "./explainError";

const errorWith = (message, fields) => Object.assign(new Error(message), fields);
const fromExpo = (lead) => (said) =>
  errorWith(`${lead}\n→ Caused by: ${said}`, { code: "ERR_INTERNAL_SQLITE_ERROR" });
const onIos = fromExpo("Calling the 'runAsync' function has failed");
const onAndroid = fromExpo("Call to function 'NativeStatement.runAsync' has been rejected.");
const ownCause = new Error("Round");
ownCause.cause = ownCause;

for (const [sentence, errors] of [
  [
    /no free space/,
    [
      onIos("Error code 13: database or disk is full"),
      onAndroid("Error code 13: database or disk is full"),
      onAndroid("java.io.IOException: write failed: ENOSPC (No space left on device)"),
      new DOMException("", "QuotaExceededError"),
      new Error("Failed", { cause: errorWith("write", { code: "ENOSPC" }) }),
    ],
  ],
  [
    /could not be loaded/,
    [errorWith("Loading module /a.js failed.", { name: "AsyncRequireError" })],
  ],
  [/was busy/, [onIos("Error code 5: database is locked")]],
  [
    /is damaged/,
    [
      onAndroid("Error code 11: database disk image is malformed"),
      onIos("Error code 26: file is not a database"),
    ],
  ],
  [/could not be used/, [onIos("Error code 10: disk I/O error")]],
  [/No app on this device/, [new Error("Unable to open URL: tel:123")]],
  [/newer Shutterday/, [new NewerFormatError()]],
  [/^Sign in first\.$/, [new Refusal("Sign in first.")]],
  [
    /^A change could not be saved\. This was unexpected, and is in the error log/,
    [
      new TypeError("undefined is not a function"),
      new Error("Full"),
      onIos("Error code 1: no such table: records"),
      ownCause,
      "text",
      undefined,
    ],
  ],
]) {
  test(`what is explained as ${sentence}`, () => {
    for (const error of errors) assert.match(explainError("save", error), sentence);
  });
}

test("a real SQLite that has run out of room is recognised", async () => {
  const database = await openSqlite();
  const error = await database
    .execAsync("PRAGMA max_page_count = 2; CREATE TABLE big AS SELECT zeroblob(100000)")
    .catch((thrown) => thrown);
  assert.match(explainError("save", error), /no free space/);
});
