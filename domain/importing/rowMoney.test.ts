import assert from "node:assert/strict";
import { test } from "node:test";

import { importAnew } from "@/dev/testing/importing";

const table = (headings, cells, date = "2027-08-01") =>
  `Client,Date,${headings}\nEva,${date},${cells}\n`;

for (const [headings, cells, paidOfPrice, deposit = 0] of [
  ["Fee,Travel fee,Total,Paid", "1000,50,1050,1050", "1050/1050"],
  ["Price,Paid?,Amount paid", "1000,No,300", "300/1000"],
  ["Price,Paid?,Amount paid", "1000,Yes,", "1000/1000"],
  ["Price,Paid?,Balance", "1000,No,700", "300/1000"],
  ["Price,Paid", "1000,✔", "1000/1000"],
  ["Price,Paid", "1000,23/4/2027", "1000/1000"],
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
  ["Price,Deposit,Balance", "1000,200,800", "200/1000", 200],
  ["Price,Deposit,Balance,Deposit paid", "1000,200,800,No", "0/1000", 200],
  ["Price,Deposit,Balance,Deposit paid", "1000,200,800,", "0/1000", 200],
  ["Price,Deposit,Balance,Deposit paid", "1000,200,0,Yes", "1000/1000", 200],
  ["Price,Deposit,Balance,Balance paid", "1000,200,800,Yes", "1000/1000", 200],
  ["Price,Deposit,Balance,Payment status", "1000,200,800,Unpaid", "0/1000", 200],
  ["Price,Deposit,Balance,Payment status", "1000,200,800,Paid in full", "1000/1000", 200],
  ["Price,Deposit,Balance,Payment status", "1000,200,500,Partial", "500/1000", 200],
  ["Price,Deposit,Balance,Status", "1000,200,800,Unpaid", "0/1000", 200],
  ["Price,Deposit,Deposit paid,Payment status", "1000,200,Yes,Unpaid", "200/1000", 200],
  ["Price,Deposit,Paid?,Balance,Paid?", "1000,200,Yes,800,No", "200/1000", 200],
  ["Price,Deposit,Paid?,Balance,Paid?", "1000,200,Yes,800,Yes", "1000/1000", 200],
  ["Price,Deposit,Date paid,Balance,Date paid", "1000,200,2027-01-05,800,", "200/1000", 200],
  ["Price,Deposit,Paid?,Balance", "1000,200,Yes,800", "200/1000", 200],
  ["Price,Deposit,Paid,Balance", "1000,200,500,500", "500/1000", 200],
  ["Price,Deposit,Paid,Balance", "1000,200,Paid in full,800", "1000/1000", 200],
  ["Price,Deposit due,Balance due,Deposit received?", "1000,200,800,N", "0/1000", 200],
  ["Price,Deposit,Balance,Status", "1000,200,800,Enquiry", "0/1000", 200],
  ["Price,Deposit,Balance,Payment status", "1000,200,800,", "0/1000", 200],
  ["Price,Balance,Payment status", "1000,0,Written off", "0/1000"],
  ["Price,Paid", "1000,paid ✓", "1000/1000"],
  ["Price,Paid", "1000,Yes - bank transfer", "1000/1000"],
  ["Price,Paid", "1000,paid?", "0/1000"],
  ["Price,Paid", "1000,x", "1000/1000"],
  ["Price,Deposit,Deposit paid,Balance paid", "1000,200,✓,x", "200/1000", 200],
  ["Price,Discount,Balance", "1000,10%,900", "0/900"],
  ["Price,Discount,Total,Paid", "1000,100,900,Yes", "900/900"],
  ["Price,Discount,Paid", "900,100,900", "900/900"],
  ["Price,Paid,Refunded", "1000,200,150", "50/1000"],
  ["Price,Paid,Refunded", "1000,200,No", "200/1000"],
  ["Price,Paid,Payment status", "1000,200,Refunded", "0/1000"],
]) {
  test(`${cells} under ${headings} is ${paidOfPrice}`, async () => {
    const { shoots, studio, asked } = await importAnew(table(headings, cells));
    assert.deepEqual(asked, []);
    assert.deepEqual(
      [shoots[0].split(" ").at(-2), studio.shoot.rows()[0].deposit],
      [paidOfPrice, deposit],
    );
  });
}

for (const [headings, cells, ...outcomes] of [
  ["Paid,Payment status", "300,Paid in full", 300, 1000],
  ["Paid,Balance", "300,500", 300, 500],
  ["Deposit,Deposit paid,Payment status", "200,No,Deposit paid", 200, 0],
  ["Paid,Payment history", "100,2027-01-05 paid 400", 400, 100],
]) {
  test(`${cells} under ${headings} is asked about once`, async () => {
    const file = `${table(`Price,${headings}`, `1000,${cells}`)}Jon,2027-08-02,1000,${cells}\n`;
    for (const [choice, paid] of outcomes.entries()) {
      const { shoots, asked } = await importAnew(file, () => choice);
      assert.deepEqual(
        [asked.length, ...shoots.map((shoot) => shoot.split(" ").at(-2))],
        [1, `${paid}/1000`, `${paid}/1000`],
      );
    }
  });
}

for (const [headings, cells, payments] of [
  ["Deposit paid,Balance paid", "2026-10-01,No", "2026-10-01 200"],
  ["Deposit paid,Balance paid", "1/10/2026,20/1/2027", "2026-10-01 200, 2027-01-20 800"],
  ["Deposit paid,Balance paid", "Yes,Paid 20 Jan 2027", "2027-01-20 800, 2027-02-01 200"],
  ["Deposit paid on,Payment status", "2026-10-01,Paid", "2026-10-01 200, 2027-02-01 800"],
  ["Paid,Date paid", "300,2026-12-24", "2026-12-24 300"],
  ["Date paid", "2026-12-24", "2026-12-24 1000"],
]) {
  test(`${cells} under ${headings} is paid as ${payments}`, async () => {
    const { studio } = await importAnew(
      table(`Price,Deposit,${headings}`, `1000,200,${cells}`, "2027-02-01"),
    );
    const made = studio.payment.rows().map(({ date, amount }) => `${date} ${amount}`);
    assert.equal(made.sort().join(", "), payments);
  });
}

test("a past shoot that is said to be unpaid stays so, and is not asked about", async () => {
  const { shoots, asked } = await importAnew(
    table("Price,Payment status", "500,Unpaid", "2027-01-05"),
  );
  assert.deepEqual([shoots, asked], [["2027-01-05 10:00-11:00 Eva, Other, 0/500 completed"], []]);
});

test("a past shoot whose deposit is unpaid is not marked paid with the others", async () => {
  const file = table("Price,Deposit,Deposit paid", "500,100,No", "2027-01-05");
  assert.match((await importAnew(file)).shoots[0], / 0\/500 /);
});

test("a deposit that was paid before there was a price is a payment", async () => {
  const { shoots } = await importAnew(table("Price,Deposit,Deposit paid", "TBC,100,Yes"));
  assert.match(shoots[0], / 100\/0 /);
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
  assert.match(said[0], /Payment status “Partial”/);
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
