import assert from "node:assert/strict";
import { test } from "node:test";

import { importAnew } from "@/dev/testing/importing";

const table = (headings, cells, date = "2027-08-01") =>
  `Client,Date,${headings}\nEva,${date},${cells}\n`;

for (const [headings, cells, paidOfPrice, deposit = 0] of [
  ["Fee,Travel fee,Total,Paid", "1000,50,1050,1050", "1050/1050"],
  ["Price,Paid?,Amount paid", "1000,No,300", "300/1000"],
  ["Price,Paid?,Balance", "1000,No,700", "300/1000"],
  ["Price,Paid", "1000,✔", "1000/1000"],
  ["Price,Paid", "1000,3/4/2027", "1000/1000"],
  ["Price,Paid", "TBD,", "0/0"],
  ["Price,Balance", "1000,0", "1000/1000"],
  ["Price,Balance", "1000,unpaid", "0/1000"],
  ["Price,Balance,Status", "1000,0,Cancelled", "0/1000"],
  ["Price,Deposit paid", "1000,200", "200/1000", 200],
  ["Price,Deposit,Deposit paid,Balance paid", "1000,25%,Yes,No", "250/1000", 250],
  ["Price,Deposit,Deposit paid,Balance paid", "1000,200,No,", "0/1000", 200],
  ["Price,Deposit paid,Balance paid", "300.30,100.10,200.20", "300.3/300.3", 100.1],
  ["Price,Deposit,Payment status", "1000,200,Deposit paid", "200/1000", 200],
  ["Price,Payment status", "1000,Paid", "1000/1000"],
  ["Price,Status", "1000,Paid", "1000/1000"],
  ["Price,Paid", '1.2E+03,"1,2E+02"', "120/1200"],
  ["Price,Paid", "333.333333333,99.99000000000001", "99.99/333.33"],
  ["Price,Paid", '1.200,"49,50"', "49.5/1200"],
  ["Price,Balance", "1200.0000,-2.8E-14", "1200/1200"],
  ["Price,Deposit,Paid", "1000,12.5%,50%", "500/1000", 125],
  ["Price,Deposit", "1000,Yes", "0/1000"],
]) {
  test(`${cells} under ${headings} is ${paidOfPrice}`, async () => {
    const { shoots, studio } = await importAnew(table(headings, cells));
    assert.deepEqual(
      [shoots[0].split(" ").at(-2), studio.shoot.rows()[0].deposit],
      [paidOfPrice, deposit],
    );
  });
}

test("a past shoot that is said to be unpaid stays so, and is not asked about", async () => {
  const { shoots, asked } = await importAnew(
    table("Price,Payment status", "500,Unpaid", "2027-01-05"),
  );
  assert.deepEqual([shoots, asked], [["2027-01-05 10:00-11:00 Eva, Other, 0/500 completed"], []]);
});

test("a paid deposit is kept when the rest is answered as unpaid", async () => {
  const { shoots } = await importAnew(
    table("Price,Deposit paid", "500,100", "2027-01-05"),
    () => 1,
  );
  assert.match(shoots[0], / 100\/500 /);
});

test("a payment with no amount is pointed out, and kept in the notes", async () => {
  const { said, studio } = await importAnew(table("Price,Payment status", "500,Partial"));
  assert.match(said[0], /how much was paid/);
  assert.equal(studio.shoot.rows()[0].notes, "Payment status: Partial");
});

test("a status of Paid or Unpaid leaves the shoot's status to its date", async () => {
  const { shoots, asked } = await importAnew(
    "Client,Date,Price,Status\nEva,2027-01-05,5,Unpaid\nEva,2027-08-01,5,Paid\n",
  );
  assert.deepEqual(
    [shoots.map((shoot) => shoot.split(", ").at(-1)), asked],
    [["0/5 completed", "5/5 planned"], []],
  );
});

test("three digits after a mark that is the decimal one elsewhere are asked about", async () => {
  const file = table("Price,Paid", "1249.5,312.375");
  const { asked, shoots } = await importAnew(file);
  assert.deepEqual(asked, ["How much is 312.375?"]);
  assert.match(shoots[0], / 312.38\/1249.5 /);
  assert.match(
    (await importAnew(table("Price,Paid", "1.200,49.50"), () => 1)).shoots[0],
    / 49.5\/1200 /,
  );
});

test("an amount that the spreadsheet may have rounded is pointed out", async () => {
  assert.match((await importAnew(table("Price", "1.23E+03"))).said[0], /“1.23E\+03”.*rounded/);
});
