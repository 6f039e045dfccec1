import { client, payment, shoot, slots } from "@/dev/testing/records";

import { expect, test } from "./support/app";

const LANDSCAPE = { width: 1180, height: 820 };
const [mara, zoe] = [client("Mara Lind"), client("Zoë Hart")];
const records = [
  mara,
  zoe,
  shoot(mara, { price: 800 }),
  shoot(zoe, { price: 350, slots: slots("19:30-20:30") }),
  shoot(zoe, { price: 120, date: "2027-06-19" }),
];

test.use({ viewport: LANDSCAPE });

test("Today has two panes, and a rotation loses neither selection nor typing", async ({
  app,
  page,
}) => {
  await app.open("/today", records);
  await expect(app.group("Remaining balance")).toContainText("£800");
  await app.tap(/^19:30/);
  await app.tap("Record payment");
  await app.type({ Amount: "50" });
  await page.setViewportSize({ width: 820, height: 1180 });
  await app.tap("Save");
  await expect(app.heading("Today")).toBeVisible();
  await expect(app.group("Shoot detail")).toBeHidden();
  await page.setViewportSize(LANDSCAPE);
  await expect(app.group("Remaining balance")).toContainText("£300");
});

test("the Calendar has names in its cells, and a day beside them or in a sheet", async ({
  app,
  page,
}) => {
  await app.open("/calendar", records);
  await expect(app.button("Saturday 12 June 2027")).toHaveText("12Mara LindZoë Hart");
  await app.tap("Saturday 19 June 2027");
  await expect(app.group("Day")).toContainText(/Saturday 19 June.*Zoë Hart/);
  await expect(app.sheet()).toHaveCount(0);
  await page.setViewportSize({ width: 820, height: 1180 });
  await expect(app.group("Day")).toHaveCount(0);
  await app.tap("Saturday 12 June 2027");
  await expect(app.sheet()).toContainText("Mara Lind");
});

test("half-typed time off outlasts a change between a tablet's size and a phone's", async ({
  app,
  page,
}) => {
  await app.open("/calendar");
  for (const size of [{ width: 390, height: 820 }, LANDSCAPE]) {
    await app.tap("Monday 21 June 2027");
    await app.tap("Take time off");
    await app.type({ Reason: `At ${size.width}` });
    await page.setViewportSize(size);
    await app.setDay("To", "23 June 2027");
    await app.setDay("From", "23 June 2027");
    await expect(app.field("Reason")).toHaveValue(`At ${size.width}`);
    await app.tap("Save");
  }
});

test("Statistics opens an unpaid shoot beside its figures", async ({ app }) => {
  await app.open("/statistics", records);
  await app.tap("Zoë Hart, Saturday 19 June 2027");
  await app.tap("Record payment");
  await app.choice("Full balance £120").click();
  await app.tap("Save");
  await expect(app.group("Received")).toContainText("£120");
});

test("Cash opens a payment's shoot beside its figures", async ({ app }) => {
  const [, , forMara, forZoe] = records;
  const paid = [payment(forMara, 200), payment(forZoe, 50, { date: "2027-06-01" })];
  await app.open("/statistics", [...records, ...paid]);
  await app.tap("Cash");
  await expect(app.group("Remaining balance")).toContainText("£600");
  await app.tap("Zoë Hart, Tuesday 1 June 2027, Payment, £50");
  await expect(app.group("Remaining balance")).toContainText("£300");
});

test("a phone on its side is not a tablet", async ({ app, page }) => {
  await page.setViewportSize({ width: 932, height: 430 });
  await app.open("/today", records);
  await expect(app.group("Shoot detail")).toHaveCount(0);
});
