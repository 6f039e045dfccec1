import assert from "node:assert/strict";
import { test } from "node:test";

import { importAnew } from "@/dev/testing/importing";

const table = (headings, cells) =>
  `Client,Date,Start,${headings}\n${cells.map((cell, at) => `Eva,2027-08-0${at + 1},9,${cell}\n`).join("")}`;
const moneyOf = ({ shoots }) => shoots.map((shoot) => shoot.split(" ").at(-2)).join(" ");

for (const [own, headings, cells, named] of [
  ["£", "Price", ["€500", "500 EUR", "500"], "€"],
  ["£", "Price (€)", ["500"], "€"],
  ["£", "Fee in SEK", ["500"], "SEK"],
  ["£", "Price,Currency", ["500,KES"], "KES"],
  ["£", "Price,Currency", ["500,Egyptian pound"], "EGP"],
  ["€", "Price,Currency", ["€500,Euro", "500,euros"]],
  ["$", "Price,Currency", ["$500,US Dollar", "$500,$ (USD)", "$500,Dollars", "$500,-"]],
  ["A$", "Price", ["USD 500", "$500"], "USD"],
  ["£", "Price", ["£500", "500 gbp", "500"]],
  ["$", "Price", ["$500", "$500 CAD"]],
  ["kr.", "Price", ["500 DKK", "kr 500", "500:-"]],
]) {
  test(`with ${own}, ${cells.join(", ")} under ${headings} is ${named ? `said to be in ${named}` : "not remarked on"}`, async () => {
    const result = await importAnew(table(headings, cells), undefined, own);
    assert.deepEqual([moneyOf(result), result.asked], [cells.map(() => "0/500").join(" "), []]);
    assert.deepEqual(
      result.said.map((sentence) => sentence.split(". Nothing")[0]),
      named ? [`This file's amounts are in ${named}, but your currency is ${own}`] : [],
    );
  });
}

for (const [own, headings, cells, money, questions] of [
  ["£", "Price,Paid", ["£100,10", "€200,20"], "10/100 0/0", 1],
  ["£", "Price,Paid", ["100,10", "€200,20"], "10/100 0/0", 1],
  ["£", "Price (£),Paid", ["100,10", "€200,20"], "10/100 0/0", 1],
  ["£", "Price,Paid,Currency", ["100,10,GBP", "200,20,EUR"], "10/100 0/0", 1],
  ["£", "Price,Paid", ["$100,10", "€200,20"], "0/0 0/0", 2],
  ["kr", "Price,Paid", ["100 SEK,10 kr", "200 NOK,20"], "0/0 0/0", 2],
]) {
  test(`with ${own}, ${cells.join(" and ")} under ${headings} are added up only if the user says so`, async () => {
    const apart = await importAnew(table(headings, cells), () => 0, own);
    assert.deepEqual([moneyOf(apart), apart.asked.length], [money, questions]);
    assert.match(apart.said[0], /mixes currencies/);
    assert.match(
      apart.studio.shoot.rows()[1].notes,
      /^Amounts in (€|EUR|NOK)\nPrice: .*200.*\nAmount paid: 20$/,
    );
    assert.equal(moneyOf(await importAnew(table(headings, cells), () => 1, own)), "10/100 20/200");
  });
}

test("a row in two currencies keeps its amounts in its notes", async () => {
  const result = await importAnew(table("Price,Paid", ["£100,€50", "£200,€0"]));
  assert.deepEqual(
    [moneyOf(result), result.said],
    ["0/0 0/200", ["Row 2: Its amounts are in £ and €, and go to its notes."]],
  );
});
