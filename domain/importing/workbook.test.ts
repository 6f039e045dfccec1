import assert from "node:assert/strict";
import { test } from "node:test";

import { fileOf, importAnew } from "@/dev/testing/importing";
import { workbookOf, zipOf } from "@/dev/testing/workbooks";

import { NEW_STUDIO } from "../studio";
import { openSource } from "./source";

const open = (bytes) => openSource(fileOf(bytes), NEW_STUDIO);
const ticksOf = ({ parts }) =>
  parts.map(({ name, suggested }) => `${suggested ? "+" : "-"}${name}`);
const CLIENTS = [
  ["Name", "Phone"],
  ["Eva", "070 1"],
];

async function textOf(cell, options) {
  const { parts } = await open(
    workbookOf(
      {
        Sheet: [
          ["Name", "Notes"],
          ["Eva", cell],
        ],
      },
      options,
    ),
  );
  return parts[0].table.rows[0].cells[1];
}

test("a cell is read as the workbook shows it, in any zone", async (context) => {
  const TZ = process.env.TZ;
  context.after(() => (TZ ? (process.env.TZ = TZ) : delete process.env.TZ));
  for (const zone of ["America/Los_Angeles", "Pacific/Auckland"]) {
    process.env.TZ = zone;
    for (const [cell, text, options] of [
      [[46600, "dd/mm/yyyy"], "2027-08-01"],
      [[45138, "d mmm yy"], "2027-08-01", { from1904: true }],
      [[46600.347222222219, "m/d/yy h:mm"], "2027-08-01 08:20"],
      [[0.3472222222222222, "h:mm AM/PM"], "08:20"],
      [[0.75, "hh:mm"], "18:00", { from1904: true }],
      [{ type: "d", xml: "<v>2027-08-01T00:00:00.000Z</v>" }, "2027-08-01T00:00:00"],
      [[0.25, "0%"], "25%"],
      [[7700900123, "00000\\ 000000"], "07700900123"],
      [[1200, "#,##0.00\\ [$€-407]"], "1200.00 €"],
      [[80, '_-"£"* #,##0_-;\\-"£"* #,##0_-'], "80.00 £"],
      [312.375, "312.38"],
      [-2.8e-14, "0.00"],
      [{ type: "e", xml: "<f>A1</f><v>#REF!</v>" }, "#REF!"],
      [{ xml: "<f>B2*2</f><v/>" }, "=B2*2"],
    ])
      assert.equal(await textOf(cell, options), text);
  }
});

test("a sheet of shoots is imported from under its title, without its total", async () => {
  const { shoots, asked } = await importAnew(
    workbookOf({
      Summer: [
        ["My shoots"],
        ["Date", "Time", "Client", "Price", "Paid"],
        [[46600, "dd/mm/yyyy"], [0.5625, "hh:mm"], "Märta Ek", 1249.5, [0.2, "0%"]],
        ["Total", "", "", 1249.5],
      ],
    }),
  );
  assert.deepEqual(
    [shoots, asked],
    [["2027-08-01 13:30-14:30 Märta Ek, Other, 249.9/1249.5 planned"], []],
  );
});

test("only the sheets in view that hold shoots or clients start ticked", async () => {
  const dated = [
    ["Name", "Date", "Amount"],
    ["Eva", "2027-08-01", 5],
  ];
  const source = await open(
    workbookOf(
      {
        Lenses: [
          ["Name", "Serial"],
          ["35 mm", 1],
        ],
        Jobs: dated,
        People: CLIENTS,
        Old: CLIENTS,
        Expenses: dated,
        Blank: [],
        Bank: [["Payment date", "Client", "Amount"]],
      },
      { hidden: ["Old"] },
    ),
  );
  assert.deepEqual(ticksOf(source), ["-Lenses", "+Jobs", "+People", "-Old", "-Expenses"]);
  assert.match(source.remarks.join(), /^“Bank” is left out. This is a list of payments/);
});

test("a large sheet is read without a Worker, which phones lack", async (context) => {
  const started = context.mock.fn();
  process.once("worker", started);
  const rows = Array.from({ length: 8000 }, (_, at) => [`Client ${at}`, `070 ${at}`]);
  const { parts } = await open(workbookOf({ People: [CLIENTS[0], ...rows] }));
  assert.deepEqual([parts[0].table.rows.length, started.mock.callCount()], [8000, 0]);
});

test("a zip gives each file that can be read, under a name of its own", async () => {
  const calendar =
    "BEGIN:VCALENDAR\r\nX-WR-CALNAME:Work\\, mostly\r\nBEGIN:VEVENT\r\nDTSTART:20270801T100000\r\nSUMMARY:Eva\r\nEND:VEVENT\r\nEND:VCALENDAR\r\n";
  const source = await open(
    zipOf({
      "Takeout/a.ics": calendar,
      "Takeout/b.ics": calendar,
      "__MACOSX/Takeout/._a.ics": "\0",
      "index.html": "<p>",
      "all.vcf": "BEGIN:VCARD\nVERSION:3.0\nFN:Eva\nEND:VCARD",
      "old.csv": Buffer.from("Name\nZoë", "latin1"),
      "book.xlsx": workbookOf({ People: CLIENTS }),
    }),
  );
  assert.deepEqual(ticksOf(source), ["+Work, mostly", "+Work, mostly (2)", "+all.vcf", "+People"]);
  assert.match(source.remarks.join("\n"), /^“old.csv” is left out.*UTF-8.*$/);
});
