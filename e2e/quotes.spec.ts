import { miniDay } from "@/dev/testing/miniDays";
import { client, payment, shoot, slots } from "@/dev/testing/records";

import { expect, test } from "./support/app";

test("a postponed family's slot goes to the waiting list, and the family returns with its money", async ({
  app,
  page,
}) => {
  const day = miniDay("autumn", { date: "2027-06-26", slots: slots("10:00-10:20") });
  const berg = client("Berg");
  const { date, slots: times, location, price } = day;
  const family = shoot(berg, {
    date,
    slots: times,
    location,
    price,
    miniDayId: day.id,
    status: "confirmed",
  });
  await app.open("/mini-sessions/autumn", [day, berg, family, payment(family, 50)]);
  await app.tap("Add to waiting list");
  await app.addClientInline("Ada Ek");
  await app.type({ Source: "Flyer" });
  await app.tapAll("Save", "Ada Ek", "Quote");
  await expect(app.field("Message")).toHaveValue(/^Hi Ada,.*26 June 2027.*£150.*stands until/s);
  await app.choice("PDF").click();
  await app.tap("Share PDF");
  await expect(page.locator("#printed-page")).toHaveAttribute("srcdoc", /Quote.*£150.00/s);
  await expect(app.text(/^Quote.* today$/)).toBeVisible();

  await app.open(`/shoots/${family.id}`);
  await app.tapAll("More actions", "Postpone, no date yet");
  await expect(app.text("Postponed")).toBeVisible();
  await app.tapAll("No new date yet", "Book a new date");
  await app.setDay("Date", "4 September 2027");
  await app.tap("Save");
  await expect(app.text("Saturday 4 September 2027")).toBeVisible();
  await expect(app.text("Confirmed")).toBeVisible();
  await expect(app.group("Remaining balance")).toContainText("£100");

  await app.tapAll("Back", "1 slot open at Minis", "Offer slot", "Book 10:00–10:20");
  await expect(app.button(/^10:00–10:20, Ada Ek/)).toBeVisible();
  await app.open("/statistics");
  await expect(app.group("Enquiries received, by source")).toContainText("Flyer1 of 1 booked£150");
});

test("giving up on a postponed shoot asks about its money, as cancelling does", async ({ app }) => {
  const berg = client("Berg");
  const booked = shoot(berg, { price: 150 });
  await app.open(`/shoots/${booked.id}`, [berg, booked, payment(booked, 50)]);
  await app.tapAll("More actions", "Postpone, no date yet", "No new date yet", "Didn't book");
  await app.tapAll("Cancel and refund", /cancelled, unpaid$/);
  await expect(app.group("Money")).toContainText("Not owed, as it is cancelled");
});
