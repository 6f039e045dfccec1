import { client, payment, shoot } from "@/dev/testing/records";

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
  await expect(app.field("Message")).toHaveValue(
    /balance of £2,000 .* due on Saturday 5 June 2027/,
  );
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
  await app.choice("Cash").click();
  await expect(app.group("June 2027")).toContainText("£2,000 in · £200 out");
  expect(await app.download("Export CSV")).toMatch(/06-06,Payment,2000,.*06-06,Expense,-200,/s);
  await app.tapAll(...Array(6).fill("Previous period"));
  await expect(app.group("December 2026")).toContainText("£1,000 in · £0 out");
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
  await app.tap("Save");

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
