import { client, record, shoot, slots, timedItems } from "@/dev/testing/records";

import { expect, test } from "./support/app";
import { openThenGoOffline } from "./support/offline";

const amara = client("Amara Okafor");
const wedding = shoot(amara, {
  slots: [{ ...slots("11:00-01:00")[0], endsNextDay: true }],
  location: "The Barn",
  status: "confirmed",
});

const TIMELINE = `11am Dress @ Hotel Linden
Vows, 1.30pm @ Old Chapel
2:30 Groups
  - Cousins
5:00\tDinner\tThe Barn
12:20 Send-off`;

test("with no network: a pasted wedding, from its first row to its last", async ({ app, page }) => {
  await openThenGoOffline(app, `/shoots/${wedding.id}`, [amara, wedding]);
  await page.evaluate(() => void (window.open = (link) => (window.opened = link)));
  async function directions() {
    await app.tap("Directions");
    return new URL(await page.evaluate(() => window.opened)).searchParams.get("daddr");
  }
  async function openSheetAt(time, headline, place) {
    await page.clock.setSystemTime(`2027-06-${time}:00+02:00`);
    await page.clock.fastForward("01:00");
    await expect(app.text(headline)).toBeVisible();
    expect(await directions(), time).toBe(place);
    await app.tap("Run sheet");
  }
  async function tickAndLeave(...rows) {
    for (const row of rows) {
      await app.box(row).click();
      await expect(app.box(row)).toBeChecked();
    }
    await app.tap("Back");
  }

  await app.tapAll("Add to plan", "Run sheet");
  await app.field("Timeline or names").fill(TIMELINE);
  await expect(app.group("Preview")).toContainText("00:20Send-off6 rows · 3 places");
  await app.tapAll("Save", "Back");
  await expect(app.button("Run sheet, 0/6 done · 3 places")).toBeVisible();
  expect(await directions()).toBe("Hotel Linden");
  await app.tap("Back");

  await openSheetAt("12T11:30", "Now: Dress", "Old Chapel");
  await app.tap("Running late");
  await app.choice("20 min").click();
  await app.choice("Dinner").click();
  await app.tap("Move times");
  await expect(app.button("Undo")).toBeVisible();
  await tickAndLeave("Dress, 11:00");
  await openSheetAt("12T13:35", "Next: 13:50 Vows, Old Chapel", "Old Chapel");
  await tickAndLeave("Vows");
  await openSheetAt("12T15:00", "Now: Groups", "The Barn");
  await tickAndLeave("Cousins", "Groups, 14:50");
  await openSheetAt("13T00:05", "Now: Dinner", "The Barn");
  await tickAndLeave("Dinner, 17:00");
  await openSheetAt("13T00:25", "Now: Send-off", "The Barn");
  await tickAndLeave("Send-off");
  await expect(app.text("6/6 done")).toBeVisible();
});

test("rows are edited, and follow a shoot that moves", async ({ app }) => {
  const items = timedItems("11:00 Dress", "13:30 Vows", "14:30 Groups", "15:00 Cousins");
  const sheet = record("shootChecklist", { shootId: wedding.id, title: "Run sheet", items });
  await app.open(`/shoots/${wedding.id}`, [amara, wedding, sheet]);
  await app.tapAll("Run sheet", "Edit", "Time of Cousins", "No time", "Delete Dress");
  await app.setTime("Time of Groups", "12:30");
  await app.type({ "Place of Vows": "Garden" });
  await app.tapAll("Save", "Back", "Edit");
  await app.setTime("Start", "12:00");
  await app.tapAll("Save", "Move its times", "Run sheet");
  await expect(app.box(/./)).toHaveText([/13:30Groups/, /^\D*Cousins/, /14:30VowsGarden/]);
});
