import assert from "node:assert/strict";
import { createHash } from "node:crypto";
import { test } from "node:test";

import { fileOf } from "@/dev/testing/importing";
import { workbookOf, zipOf } from "@/dev/testing/workbooks";

import { NEW_STUDIO } from "../studio";
import { openSource } from "./source";

const NOISE = createHash("shake256", { outputLength: 60_000 }).digest();

/** Changes the unpacked size that a zip's directory gives for its last file. */
function claiming(size, zip) {
  const bytes = Buffer.from(zip);
  bytes.writeUInt32LE(size, bytes.lastIndexOf("PK\x01\x02") + 24);
  return bytes;
}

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
  ["an old Excel file", fileOf(Buffer.from("d0cf11e0a1b11ae1", "hex")), /\(\.xls\).*save it as/],
  ["a Numbers file", fileOf(zipOf({ "Index/Document.iwa": "" })), /Numbers.*export it to Excel/],
  ["a zip of pictures", fileOf(zipOf({ "a.jpg": "" })), /not a file that can be imported/],
  ["a cut-off zip", fileOf(zipOf({ "a.csv": "Name\nEva" }).slice(0, -30)), /cut off/],
  ["a damaged workbook", fileOf(zipOf({ "xl/workbook.xml": "<" })), /workbook is damaged/],
  [
    "a zip that understates a size",
    fileOf(claiming(8, zipOf({ "a.csv": "Name\nEva\nJon" }))),
    /damaged/,
  ],
  ["a zip that says it is huge", fileOf(claiming(51e6, zipOf({ "a.csv": NOISE }))), /50 MB/],
  [
    "a workbook with a far cell",
    fileOf(workbookOf({ A: [[{ at: "XFD1048576", xml: "<v>1</v>" }]] })),
    /spreads over/,
  ],
  ["a huge file, unread", { name: "all.vcf", size: 101e6 }, /100 MB/],
  ["a huge backup, unread", { name: "backup.JSON", size: 401e6 }, /400 MB/],
]) {
  test(`${what} is refused with the reason`, () =>
    assert.rejects(openSource(file, NEW_STUDIO), message));
}
