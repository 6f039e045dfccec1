import assert from "node:assert/strict";
import { test } from "node:test";

import { fileOf } from "@/dev/testing/importing";

import { NEW_STUDIO } from "../studio";
import { openSource } from "./source";

for (const [what, file, message] of [
  ["an empty file", fileOf("\uFEFF \n"), /is empty/],
  ["a file in an old encoding", fileOf(Buffer.from("Name\nZoë", "latin1")), /CSV UTF-8/],
  ["a letter", fileOf("Dear Mara,\nthank you.", "letter.txt"), /not a file that can be imported/],
  ["another app's JSON", fileOf('{"records":[]}'), /not a file that can be imported/],
  ["a newer backup", fileOf('{"app":"shutterday","format":2}'), /newer Shutterday/],
  ["a cut-off backup", fileOf('{"app":"shutterday","format":1,"records":[{'), /cut off/],
  ["a cut-off card", fileOf("BEGIN:VCARD\nFN:A\nEND:VCARD\nBEGIN:VCARD\nFN:B"), /cut off/],
  ["a cut-off calendar", fileOf("BEGIN:VCALENDAR\nBEGIN:VEVENT\nEND:VEVENT\n"), /cut off/],
  ["a cut-off table", fileOf('Name,Notes\nMara,"Likes'), /row 2.*cut off/],
  ["a table of too many rows", fileOf(`Name\n${"A\n".repeat(100_001)}`), /at most 100,000 rows/],
  ["a huge file, unread", { name: "all.vcf", size: 101e6 }, /100 MB/],
  ["a huge backup, unread", { name: "backup.JSON", size: 401e6 }, /400 MB/],
]) {
  test(`${what} is refused with the reason`, () =>
    assert.rejects(openSource(file, NEW_STUDIO), message));
}
