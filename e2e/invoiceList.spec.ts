import { client, invoiceFor, payment, shoot } from "@/dev/testing/records";

import { expect, test } from "./support/app";

const mara = client("Mara Lind");
const late = shoot(mara, { date: "2027-05-01", price: 173.4, status: "completed" });
const settled = shoot(mara, { date: "2026-11-01", price: 100, status: "completed" });

test("More leads to the invoices, which are filtered and exported as listed", async ({ app }) => {
  const invoices = [invoiceFor(settled, "INV-0001"), invoiceFor(late, "INV-0002")];
  await app.open("/more", [mara, late, settled, payment(settled, 100), ...invoices]);
  await app.tap("Invoices");
  await expect(app.group("Invoiced")).toContainText("£273.40");
  await app.choice("Overdue").click();
  await expect(app.button("Northwind")).toHaveText([/INV-0002/]);
  await app.choice("All").click();
  await app.tapAll("Choose dates", "Previous period");
  await expect(app.button("Northwind")).toHaveText([/INV-0001.*Paid/]);
  const csv = await app.download("Export CSV");
  expect(csv).toContain("INV-0001,Invoice,2026-11-01,2026-11-01,Northwind,100,,,0,100,100,0");
  expect(csv).not.toContain("INV-0002");
});
