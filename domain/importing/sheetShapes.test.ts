import assert from "node:assert/strict";
import { test } from "node:test";

import { importAnew } from "@/dev/testing/importing";
import { formats } from "@/dev/testing/records";
import { workbookOf } from "@/dev/testing/workbooks";

import { clientsCsv, shootsCsv } from "../transfer/spreadsheets";

const brief = ({ shoots }) =>
  shoots.map((shoot) => shoot.replace(/^2027-| 10:00-11:00|, Other,| planned/g, "")).sort();

test("rows under a date that is given once are asked about, and a ditto mark is not", async () => {
  const file = "Date,Client,Time\n2027-08-14,Eva\nditto,Jon\n,Noor\n,,9:40\n,Pia\n\n,Waiting\n";
  const [no, yes] = [await importAnew(file), await importAnew(file, () => 1)];
  assert.deepEqual([no.asked.length, brief(no)], [1, ["08-14 Eva 0/0", "08-14 Jon 0/0"]]);
  assert.deepEqual(brief(yes), [...brief(no), "08-14 Noor 0/0", "08-14 Pia 0/0"]);
});

test("a merged cell holds for each of its rows, but its money counts once", async () => {
  const Jobs = [
    ["Date", "Client", "Price", "Paid", "Notes"],
    ["2027-08-01", "Eva", 100, 100],
    ["", "Jon", 100, 0],
    ["2027-08-02", "Noor", 2000, 500],
    ["2027-08-09", "", "", ""],
    ["", "", "", "", "Bring a ladder"],
  ];
  const merged = ["A2:A3", "A5:A6", "B4:B6", "C4:C6", "D4:D6"];
  const result = await importAnew(workbookOf({ Jobs }, { merged }));
  assert.deepEqual(brief(result), [
    "08-01 Eva 100/100",
    "08-01 Jon 0/100",
    "08-02 Noor 500/2000",
    "08-09 Noor 0/0",
  ]);
  assert.match(result.said.join(), /Row 5: .*Price “merged.*Row 6: It is merged/);
});

for (const header of [
  "Client,Date,Price,Deposit,,Balance,\n,,,Amount,Paid,Amount,Paid",
  ",,,Deposit,,Balance,\nClient,Date,Price,Amount,Paid,Amount,Paid",
]) {
  test(`headings over two rows are one header: ${header.split("\n")[0]}`, async () => {
    const rows = "Eva,2027-08-01,1000,200,No,800,No\nJon,2027-08-02,1000,200,Yes,800,\n";
    assert.deepEqual(brief(await importAnew(`${header}\n${rows}`)), [
      "08-01 Eva 0/1000",
      "08-02 Jon 200/1000",
    ]);
  });
}

test("a further table on a sheet is read by its own headings", async () => {
  const tables = [
    "Client,Date,Price,Paid\nEva,2027-08-01,1000,200\n",
    "Date,Client,Deposit,Fee\n2027-08-02,Jon,50,300\n",
    "Client,Date,Price,Paid\nPia,2027-08-03,90,10\n",
  ];
  assert.deepEqual(brief(await importAnew(tables.join("\n"))), [
    "08-01 Eva 200/1000",
    "08-02 Jon 0/300",
    "08-03 Pia 10/90",
  ]);
});

test("hours beside a date, a tick under Cancelled and a day under Balance due are read", async () => {
  const result = await importAnew(
    "Client,Date,Price,Cancelled?,Balance due\nEva,15/8/2027 2-4pm,100,Yes,14/8/2027\n",
  );
  assert.deepEqual(brief(result), ["08-15 14:00-16:00 Eva 0/100 cancelled"]);
  assert.equal(result.studio.shoot.rows()[0].dueDays, -1);
});

test("a birthday is read from a table, and comes back from the app's own", async () => {
  const { studio } = await importAnew(
    "Client,Date,Birthday\nEva,2027-08-01,20 Dec\nJon,2027-08-02,1990-03-04\n",
  );
  for (const write of [clientsCsv, shootsCsv]) {
    const { client } = (await importAnew(await write(studio, formats))).studio;
    assert.deepEqual(
      client
        .rows()
        .map(({ birthday }) => birthday)
        .sort(),
      ["--12-20", "1990-03-04"],
    );
  }
});
