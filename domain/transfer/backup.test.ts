import assert from "node:assert/strict";
import { test } from "node:test";

import { client, NOW } from "@/dev/testing/records";
import { parseJson } from "@/utils/json";

import { parseBackup, writeBackup } from "./backup";

test("a backup is plain JSON, and reads as that however it was laid out or damaged", async () => {
  const records = [client("Mara", { notes: ',"records":[\n,\n\n]}' }), client("Zoë")];
  const text = (await writeBackup(records, NOW)).join("");
  assert.deepEqual(JSON.parse(text).records, records);
  for (const variant of [
    text,
    (await writeBackup([], NOW)).join(""),
    JSON.stringify(JSON.parse(text), null, 2),
    text.replaceAll(',"name"', ',\n"name"'),
    text.replace('"Zoë"', "Zoë"),
    text.replace("},\n", "}\n"),
    text.slice(0, -9),
  ]) {
    for (const pieces of [[variant], variant.split(""), variant.match(/[^]{1,50}/g)])
      assert.deepEqual(await parseBackup(pieces), parseJson(variant));
  }
});
