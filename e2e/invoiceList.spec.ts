import { client, invoiceFor, payment, shoot } from "@/dev/testing/records";

import { expect } from "./support/app";
import { test } from "./support/standIn";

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

test("of two devices on one account, the one without a connection issues with a mark", async ({
  standIn,
}) => {
  const [online, offline] = [await standIn.device(), await standIn.device()];
  await offline.page.route("**/sync", (route) => route.abort());
  for (const [app, id, number] of [
    [online, "sample-shoot-2", /No\. INV-0045 /],
    [offline, "sample-shoot-4", /No\. INV-0045-\w{4} /],
  ]) {
    await app.open(`/shoots/${id}/money`);
    await app.tapAll("Create invoice", "Issue invoice");
    await expect(app.text(number)).toBeVisible();
  }
});

test("another studio's backup that repeats a number is reported", async ({ app, page }) => {
  await app.open("/import", [mara, late, invoiceFor(late, "INV-0001")]);
  const records = [settled, invoiceFor(settled, "INV-0001")];
  const buffer = Buffer.from(JSON.stringify({ app: "shutterday", format: 1, records }));
  const [chooser] = await Promise.all([page.waitForEvent("filechooser"), app.tap("Choose file")]);
  await chooser.setFiles({ name: "backup.json", mimeType: "application/json", buffer });
  await app.tapAll("Import", "Show invoices");
  await expect(app.button(/Repeated number/)).toHaveCount(2);
});
