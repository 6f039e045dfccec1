import { client, payment, record, shoot } from "@/dev/testing/records";

import { expect, test } from "./support/app";

const mara = client("Mara Lind");
const booked = shoot(mara, { price: 800 });

test("a note is linked to a shoot, found, and shown with the shoot", async ({ app }) => {
  await app.open("/workspace", [mara, booked, record("note", { title: "Prices", body: "" })]);
  await app.tap("New note");
  await app.type({ Title: "Poses", Body: "By the café" });
  await app.tap("Linked shoot");
  await app.tap("Mara Lind");
  await app.tap("Save");
  await app.search("cafe");
  await expect(app.button("Prices")).toHaveCount(0);
  await app.tap("Poses, Mara Lind, 12 Jun 2027 · By the café");
  await app.tap("Open shoot");
  await expect(app.group("Plan")).toContainText("Poses");
});

test("a reminder started from a shoot shows on Today, is put off and is ticked off", async ({
  app,
}) => {
  await app.open(`/shoots/${booked.id}`, [mara, booked]);
  await app.tapAll("Add to plan", "Add reminder");
  await app.type({ Title: "Charge batteries" });
  await app.tap("Save");
  await app.tap("Back");
  await app.tap("Snooze");
  await expect(app.group("Reminders")).toHaveCount(0);
  await app.tap("Undo");
  await app.box("Charge batteries").click({ delay: 300 });
  await expect(app.group("Reminders")).toHaveCount(0);
  await app.open("/workspace");
  await app.choice("Done").click();
  await expect(app.button("Charge batteries, Today, 09:00, Mara Lind")).toBeVisible();
});

test("a reminder is shown once saved, whatever the filter, the search or the list's length", async ({
  app,
}) => {
  const overdue = Array.from({ length: 40 }, () =>
    record("reminder", { title: "Call back", dueAt: "2027-06-01T08:00:00Z", done: false }),
  );
  await app.open("/workspace", overdue);
  await app.choice("Done").click();
  await app.search("call");
  await app.tap("New reminder");
  await app.type({ Title: "Order prints" });
  await app.tap("Save");
  await expect(app.button("Order prints")).toBeInViewport();
});

test("an expense added under last year is shown, in its own year", async ({ app }) => {
  await app.open("/statistics");
  await app.tap("Cash");
  await app.choice("Year").click();
  await app.tap("Previous period");
  await app.tap("Add expense");
  await app.type({ Amount: "40", Category: "Props" });
  await app.tap("Save");
  await expect(app.button("Props, Saturday 12 June 2027, Expense, −£40")).toBeInViewport();
});

test("an expense takes three taps from More, and Cash tells the tax apart", async ({ app }) => {
  const taxed = shoot(mara, { price: 600, tax: { name: "VAT", rate: 20, added: false } });
  await app.open("/more", [mara, taxed, payment(taxed, 300)]);
  await app.tap("Add expense");
  await expect(app.field("Amount")).toBeFocused();
  await app.type({ Amount: "40" });
  await app.choice("Travel").click();
  await app.tapAll("Save", "Statistics");
  await app.tap("Cash");
  await expect(app.group("VAT received")).toContainText("£50");
  await expect(app.group("Net less VAT")).toContainText("£210");
  await expect(app.group("June 2027")).toContainText("£300 in · £40 out · £50 VAT");
  await expect(app.text("Includes VAT")).toBeVisible();
  expect(await app.download("Export CSV")).toContain("Portrait,VAT,20,50,250");
  await app.tap("Previous period");
  await expect(app.group("VAT received")).toBeHidden();
});

test("Statistics steps, takes a range, and leads to what is unpaid from earlier", async ({
  app,
}) => {
  await app.open("/statistics", [mara, booked, shoot(mara, { date: "2027-05-31", price: 150 })]);
  await app.tap("£150 unpaid from earlier");
  await expect(app.button("Mara Lind")).toHaveText([/May31/]);
  await app.tap("Back");
  await app.tap("Previous period");
  await expect(app.group("Booked revenue")).toContainText("£150");
  await app.choice("Custom").click();
  await app.setDay("To", "30 April 2027");
  await expect(app.alert()).toHaveText("The range can't end before it starts.");
  await app.setDay("To", "12 June 2027");
  await expect(app.group("Booked revenue")).toContainText("£950");
});

test("the currency, the travel minutes and a renamed type reach the editor", async ({ app }) => {
  await app.open("/settings", [mara, booked, record("shootType", { name: "Nweborn" })]);
  await app.tap("Currency symbol");
  await app.type({ "Currency symbol": "€" });
  await app.tap("Save");
  await app.tap("Default travel minutes");
  await app.type({ "Default travel minutes": "-5" });
  await app.tap("Save");
  await expect(app.alert()).toHaveText("Enter whole minutes, 0 or more.");
  await app.type({ "Default travel minutes": "25" });
  await app.tap("Save");
  await app.goTo("Price list");
  await app.tap("Nweborn");
  await app.type({ "Type name": "Newborn" });
  await app.tapAll("Save", "Back");
  await app.tab("Today");
  await expect(app.group("Planned earnings")).toContainText("€800");
  await app.tap("New shoot");
  await expect(app.field("Travel minutes")).toHaveValue("25");
  await expect(app.choice("Newborn")).toBeVisible();
});

test("a backup holds every record, and deleting all data leaves none", async ({ app }) => {
  const records = [mara, record("fromTheFuture", { lens: 85 }), booked];
  await app.open("/settings", records);
  expect(JSON.parse(await app.download("Export backup"))).toEqual({
    app: "shutterday",
    format: 1,
    exportedAt: expect.stringMatching(/^2027-06-12T/),
    records,
  });
  await app.tap("Delete all local data");
  await app.tap("Delete everything");
  await expect(app.text("All local data deleted")).toBeVisible();
  await app.open("/settings");
  expect(JSON.parse(await app.download("Export backup")).records).toEqual([]);
});
