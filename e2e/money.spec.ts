import { client, payment, record, shoot } from "@/dev/testing/records";

import { expect, test } from "./support/app";

const amara = client("Amara Okafor");

test("a wedding is booked, moved, overdue, paid and delivered, and each report has its part", async ({
  app,
  page,
}) => {
  const onDay = async (day, path) => {
    await page.clock.setSystemTime(`${day}T09:00:00Z`);
    await app.open(path, [amara]);
  };

  await onDay("2026-12-10", "/settings/shoot-types");
  await app.tap("Wedding");
  await app.choice("Before").click();
  await app.type({ "Days before the shoot": "7", "Turnaround in days": "10" });
  await app.tapAll("Save", "Back", "New shoot");
  await app.chooseClient("Amara Okafor");
  await app.choice("Wedding").click();
  await app.setDay("Date", "15 May 2027");
  await app.type({ Price: "3000", Deposit: "1000", "Amount paid": "1000" });
  await app.tapAll("Save", "Add to plan", "Add reminder");
  await app.type({ Title: "Ask for the timeline" });
  await app.setDay("Due date", "10 May 2027");
  await app.tapAll("Save", "Edit");
  await app.setDay("Date", "12 June 2027");
  await app.tapAll("Save", "Move reminders");
  await expect(app.text("Due 5 Jun 2027")).toBeVisible();
  await expect(app.button("Ask for the timeline, 7 Jun 2027")).toBeVisible();

  await onDay("2027-06-06", "/today");
  await app.tapAll("£2,000 overdue, Amara Okafor", "Remind");
  await expect(app.field("Message")).toHaveValue(/balance of £2,000, due on Saturday 5 June,/);
  await app.tapAll(
    "Close",
    "Amara Okafor, £2,000 overdue since 5 Jun 2027",
    "Share",
    "Statement as PDF",
  );
  await expect(page.frameLocator("iframe").locator(".balance")).toContainText("£2,000");
  await app.tap("Record payment");
  await app.choice("Full balance £2,000").click();
  await app.tapAll("Save", "Details", "More actions", "Add expense");
  await app.type({ Amount: "200" });
  await app.choice("Assistant").click();
  await app.tap("Save");
  await expect(app.text("Earned £2,800")).toBeVisible();

  await onDay("2027-06-20", "/today");
  await app.tapAll(
    "1 shoot to mark completed",
    "Amara Okafor, 12 Jun 2027 is not marked completed",
    "Mark completed",
    "Back",
  );
  await expect(app.text("All caught up")).toBeVisible();
  await app.tap("Back");
  await app.tab("More");
  await app.tapAll("Editing queue", /Deliver by 22 Jun 2027/, "Mark delivered");
  await app.type({ "Gallery link": "gallery.example.com/amara" });
  await app.tapAll("Save", "Back");
  await expect(app.text("Nothing to deliver")).toBeVisible();

  await app.goTo("Statistics");
  await expect(app.group("Booked revenue")).toContainText("£3,000");
  await app.tap("Cash");
  await expect(app.group("June 2027")).toContainText("£2,000 in · £200 out");
  expect(await app.download("Export CSV")).toMatch(/06-06,Payment,2000,.*06-06,Expense,-200,/s);
  await app.tapAll(...Array(6).fill("Previous period"));
  await expect(app.group("December 2026")).toContainText("£1,000 in · £0 out");
});

test("a package is discounted, paid in parts, added to and partly refunded, and all figures agree", async ({
  app,
  page,
}) => {
  const onDay = async (day, path, records) => {
    await page.clock.setSystemTime(`${day}T09:00:00Z`);
    await app.open(path, records);
  };
  const pay = async (offer) => {
    await app.tap("Record payment");
    await app.choice(offer).click();
    await app.tap("Save");
    await expect(app.sheet()).toHaveCount(0);
  };

  await onDay("2027-01-08", "/shoots/new", [
    amara,
    record("package", { typeId: "type-wedding", name: "Full day", price: 3200, deposit: 800 }),
    record("settings", { id: "settings-tax", tax: { name: "VAT", rate: 20, added: false } }),
  ]);
  await app.chooseClient("Amara Okafor");
  await app.choice("Wedding").click();
  await app.choice(/^Full day/).click();
  await app.setDay("Date", "19 June 2027");
  await app.tapAll("Save", "Details", "Add extra or discount");
  await app.choice("Discount").click();
  await app.type({ Amount: "6.25%" });
  await app.tap("Save");
  await expect(app.button("Total, Includes £500 VAT, £3,000")).toBeVisible();
  await app.tap("Add instalment");
  await app.type({ Amount: "1200" });
  await app.setDay("Due date", "1 March 2027");
  await app.tap("Save");
  await pay("Deposit £800");
  const moneyPage = page.url();

  await onDay("2027-03-02", "/today");
  await app.tapAll("£1,200 overdue", "Amara Okafor, £1,200 overdue since 1 Mar 2027");
  await expect(app.group("Money")).toContainText(/£2,200£1,200 overdue since 1 Mar.*Total £3,000/);
  await pay("Full balance £2,200");

  await onDay("2027-11-10", moneyPage);
  await app.tap("Add extra or discount");
  await app.type({ Title: "Album", Amount: "600" });
  await app.tap("Save");
  await expect(app.button("Album, 24 Nov 2027, £600")).toBeVisible();
  await expect(app.button("Remind")).toHaveCount(0);
  await pay("Full balance £600");
  await app.tapAll("More actions", "Record refund");
  await app.type({ Amount: "100" });
  await app.tap("Save");
  await expect(app.button("Total, Includes £583.33 VAT, £3,500")).toBeVisible();

  await app.open("/statistics");
  await app.choice("Year").click();
  await expect(app.group("Booked revenue")).toContainText("£3,500");
  await expect(app.group("Remaining")).toHaveText("Remaining£0");
  await app.tap("Cash");
  await expect(app.group("January 2027")).toContainText("£800 in");
  await expect(app.group("March 2027")).toContainText("£2,200 in");
  await expect(app.group("November 2027")).toContainText("£600 in · £100 out");
});

test("a late deposit is reminded of and given more time; tax is dropped and prints are sold", async ({
  app,
}) => {
  const tax = { name: "VAT", rate: 25, added: true };
  const booked = shoot(amara, {
    date: "2027-08-14",
    price: 800,
    deposit: 200,
    status: "confirmed",
    tax,
  });
  await app.open("/today", [amara, booked]);
  await app.tapAll("£200 missing in deposits", "Remind");
  await expect(app.field("Message")).toHaveValue(/deposit of £200, due on Thursday 14 January,/);
  await app.tapAll("Close", "Amara Okafor, £200 missing since 14 Jan 2027", "Details");
  await app.tap("Deposit");
  await app.setDay("Due date", "20 June 2027");
  await app.tap("Save");
  await expect(app.button("Deposit, 20 Jun 2027, £200")).toBeVisible();

  await app.tapAll("VAT 25%, £200", "Remove tax", "Record payment");
  await app.type({ Amount: "850", "What was sold": "Prints" });
  await app.tap("Save");
  await expect(app.group("Bill")).toContainText("Price£800Prints£50Total£850");
});

test("a payment is corrected and partly refunded; cancelling and deleting ask about the rest", async ({
  app,
}) => {
  const booked = shoot(amara, { price: 800 });
  await app.open(`/shoots/${booked.id}`, [
    amara,
    booked,
    payment(booked, 200, { date: "2026-11-02" }),
  ]);
  await app.tapAll("Details", "£200 received");
  await app.type({ Amount: "250", Note: "With a tip" });
  await app.choice("Card").click();
  await app.tap("Save");
  await expect(app.button("£250 received, 2 Nov 2026 · Card · With a tip")).toBeVisible();

  await app.tapAll("More actions", "Record refund");
  await app.type({ Amount: "300" });
  await app.tap("Save");
  await expect(app.alert()).toHaveText("A refund can't be more than the £250 that was paid.");
  await app.type({ Amount: "50" });
  await app.setDay("Date", "1 November 2026");
  await expect(app.alert()).toHaveText("A refund can't be dated before the first payment.");
  await app.tapAll("Date", "Today", "Save");

  await app.tapAll("Back", "More actions", "Delete");
  await expect(app.sheet()).toContainText("£250 paid in 2026 and £50 refunded in 2027");
  await app.tap("Cancel");
  await app.tap("Edit");
  await app.choice("Cancelled").click();
  await app.tap("Save");
  await app.tap("Cancel and refund");
  await expect(app.text("Paid £0")).toBeVisible();
  await app.tap("Details");
  await expect(app.button("£200 refunded")).toBeVisible();
});

test("lowering the amount paid asks before it deletes a payment", async ({ app }) => {
  const booked = shoot(amara, { price: 800 });
  await app.open(`/shoots/${booked.id}`, [
    amara,
    booked,
    payment(booked, 200, { date: "2026-11-02" }),
  ]);
  await app.tap("Edit");
  await app.type({ "Amount paid": "0" });
  await app.tap("Save");
  await expect(app.sheet()).toContainText("£200 paid in 2026");
  await app.tap("Delete");
  await expect(app.text("Paid £0")).toBeVisible();
});
