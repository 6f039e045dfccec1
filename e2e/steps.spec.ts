import { client, record, shoot, slots, stepItems } from "@/dev/testing/records";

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

test("one step for several families goes through their messages, and is ticked for each that gets one", async ({
  app,
  context,
}) => {
  await context.grantPermissions(["clipboard-read", "clipboard-write"]);
  const families = ["Eva Berg", "Mateo Silva", "Priya Nair"].flatMap((name, number) => {
    const family = client(name);
    const mini = shoot(family, { date: "2027-06-14", slots: slots(`1${number}:00-1${number}:20`) });
    const items = stepItems({ Confirm: -2 }, { messageId: "message-see-you-soon" });
    return [family, mini, record("shootChecklist", { shootId: mini.id, title: "Steps", items })];
  });
  await app.open("/today", families);
  await app.tap("Confirm, 3 clients");
  await app.box("Confirm, Eva Berg").click();
  await app.tapAll("Close", "Message, Confirm, 2 clients");
  await expect(app.heading("Message Mateo")).toBeVisible();
  await expect(app.choice("See you soon")).toBeChecked();
  await app.tap("Copy");
  await expect(app.heading("Message Priya")).toBeVisible();
  await app.tap("Skip");
  await expect(app.box("Confirm, Priya Nair")).toBeVisible();
});

test("the last step's message gets its gallery link, and outlasts the row that it ticks", async ({
  app,
  context,
}) => {
  await context.grantPermissions(["clipboard-read", "clipboard-write"]);
  const mara = client("Mara Lind");
  const done = shoot(mara, { date: "2027-05-29", status: "completed" });
  const items = stepItems({ Deliver: 14 }, { messageId: "message-pictures-ready" });
  const list = record("shootChecklist", { shootId: done.id, title: "Steps", items });
  await app.open("/today", [mara, done, list]);
  await app.tapAll("Message, Deliver, Mara Lind", "Add gallery link");
  await app.type({ "Gallery link": "gallery.example.com/mara" });
  await app.tap("Save");
  await expect(app.field("Message")).toHaveValue(/here: https:\/\/gallery\.example\.com\/mara/);
  await app.type({ Message: "Here they are!" });
  await app.tap("Copy");
  await expect(app.text("Deliver")).toHaveCount(0);
  await expect(app.field("Message")).toHaveValue("Here they are!");
  await app.tapAll("I didn't send it", "Close");
  await expect(app.box("Deliver, Mara Lind")).toBeVisible();
});
