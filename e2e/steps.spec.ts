import { client } from "@/dev/testing/records";

import { expect, test } from "./support/app";

test("a wedding gets its type's steps, which reach Today on their days, also once it is postponed", async ({
  app,
  page,
}) => {
  async function todayOn(day) {
    await page.clock.setSystemTime(`${day}T06:00:00Z`);
    await app.open("/today");
    await expect(app.text("No shoots today")).toBeVisible();
  }
  const stepBox = (text) => app.box(`${text}, Mara Lind`).last();
  const expectNothingDue = () => expect(app.heading("Reminders")).toHaveCount(0);
  const [timeline, scout] = [
    "Ask for the timeline and family groups",
    "Scout the venue and plan for rain",
  ];

  await app.open("/checklists/checklist-wedding", [client("Mara Lind")]);
  await app.tap("Use suggested items");
  await app.box("Add to new bookings").click();
  await app.tap(`Day of ${timeline}, 6 weeks before`);
  await app.type({ "How many": "8" });
  await app.tapAll("Done", "Save");
  await expect(app.button("Save")).toHaveCount(0);

  await app.open("/shoots/new?date=2027-08-14");
  await app.chooseClient("Mara Lind");
  await expect(app.button("Remove Wedding")).toHaveCount(0);
  await app.choice("Wedding").click();
  await expect(app.button("Remove Wedding")).toBeVisible();
  await app.tap("Save");
  await expect(app.text(`0/19 done · ${timeline}, 19 June`)).toBeVisible();
  const shootPath = new URL(page.url()).pathname;

  await todayOn("2027-06-18");
  await expectNothingDue();
  await todayOn("2027-06-19");
  await stepBox(timeline).click();
  await expectNothingDue();

  await todayOn("2027-07-24");
  await app.tapAll(`Put off, ${scout}`, "Until tomorrow");
  await expectNothingDue();
  await app.open(shootPath);
  await app.tap("Edit");
  await app.setDay("Date", "11 September 2027");
  await app.tap("Save");
  await expect(app.text(`1/19 done · ${scout}, 21 August`)).toBeVisible();
  await todayOn("2027-08-20");
  await expectNothingDue();
  await todayOn("2027-08-21");
  await expect(stepBox(scout)).toBeVisible();

  await todayOn("2027-09-12");
  await expect(stepBox("Back up the cards to two places")).toBeVisible();
  await app.open("/workspace");
  await app.choice("Reminders").click();
  await stepBox("Back up the cards to two places").click();
  await expect(app.text("No reminders")).toBeVisible();
});
