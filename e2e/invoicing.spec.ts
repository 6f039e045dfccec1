import { client, payment, record, shoot } from "@/dev/testing/records";

import { expect, test } from "./support/app";

const company = client("Northwind Ltd");

test("a company's job is invoiced, goes overdue, and is credited and reissued to another address", async ({
  app,
  page,
}) => {
  const job = shoot(company, { tax: { name: "VAT", rate: 20, added: true } });
  const hours = record("extra", { shootId: job.id, title: "Hours", amount: 64.22, quantity: 2.25 });
  const onDay = async (day, path) => {
    await page.clock.setSystemTime(`${day}T09:00:00Z`);
    await app.open(path);
  };
  const pdf = async () => {
    await app.tap("Share PDF");
    return page.locator("iframe").getAttribute("srcdoc");
  };

  await app.open(`/shoots/${job.id}/money`, [company, job, hours]);
  // One that is only begun uses no number.
  await app.tapAll("Create invoice", "Close", "Create invoice", "Studio details");
  await app.type({ "Studio name": "Linden Light", "Tax number": "GB123456789" });
  await app.tap("Save");
  await app.type({ Address: "Pier 4", "Their reference": "PO 7731" });
  await app.choice("Days from today").click();
  await expect(app.group("To pay")).toHaveText("To pay£173.40Due on 12 July 2027.");
  await app.tap("Issue invoice");
  const first = await pdf();
  expect(first).toMatch(
    /GB123456789[^]*INV-0001[^]*Pier 4[^]*2\.25[^]*£64\.22[^]*£144\.50[^]*£28\.90/,
  );

  await onDay("2027-07-12", `/shoots/${job.id}/money`);
  await expect(app.button("Invoice INV-0001, £173.40 · Open")).toBeVisible();
  await onDay("2027-07-13", "/today");
  await app.tapAll("£173.40 overdue", /^Northwind Ltd, £173.40 overdue/, "Details");
  await app.tapAll(
    "Invoice INV-0001, £173.40 · Overdue",
    "More actions",
    "Cancel by credit note",
    "Issue credit note",
  );
  await expect(app.group("State")).toHaveText("Credited");
  await app.tapAll("Back", "Create invoice");
  await expect(app.field("Address")).toHaveValue("Pier 4");
  await app.type({ Address: "1 Head Office Road" });
  await app.tap("Issue invoice");
  expect(await pdf()).toMatch(/INV-0003[^]*1 Head Office Road[^]*PO 7731[^]*12 August 2027/);

  await onDay("2027-07-14", `/shoots/${job.id}/money`);
  await expect(app.button(/^Credit note INV-0002, −£173.40/)).toBeVisible();
  await app.tap("Invoice INV-0001");
  expect(await pdf()).toBe(first);
});

test("moving an invoiced shoot offers to reissue, and cancelling it a credit note", async ({
  app,
}) => {
  const job = shoot(company, {
    price: 1000,
    deposit: 200,
    status: "confirmed",
    date: "2027-06-20",
  });
  await app.open(`/shoots/${job.id}`, [company, job, payment(job, 200)]);
  await app.tapAll("Details", "Create invoice", "Issue invoice", "Shoot", "Edit");
  await app.setDay("Date", "27 June 2027");
  await app.tapAll("Save", "Reissue", "Issue invoice");
  await expect(app.group("State")).toHaveText("Partly paidDue 27 Jun 2027 · £200 paid");

  await app.tapAll(
    "Back",
    "More actions",
    "Cancel shoot",
    "Cancel, keep the money",
    "Issue credit note",
    "Details",
  );
  await expect(app.button(/^Credit note INV-0004, −£800/)).toBeVisible();
  await expect(app.button("Invoice INV-0003, £1,000 · Paid")).toBeVisible();
});
