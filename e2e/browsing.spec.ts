import { client, shoot, slots } from "@/dev/testing/records";

import { expect, test } from "./support/app";

const zoe = client("Zoë Hart", { phone: "+46 70 111 22 33" });
const today = shoot(zoe, { location: "Old Harbour" });

test("the calendar turns by swipe and arrow, jumps, and returns to today", async ({ app }) => {
  await app.open("/calendar", [zoe, today]);
  await app.drag(app.button("Thursday 17 June 2027"), { right: -120 });
  await expect(app.button("July 2027")).toBeVisible();
  await app.tap("Next month");
  await app.tap("August 2027");
  await app.tap("Next year");
  await app.tap("February 2028");
  await app.tap("Tuesday 29 February 2028");
  await app.tap("Add shoot");
  await expect(app.button("Date")).toContainText("Tue 29 February 2028");
  await app.tap("Close");
  await app.drag(app.heading("Tuesday 29 February 2028"), { down: 130 });
  await app.tap("Back to today");
  await app.tap("Saturday 12 June 2027");
  await expect(app.sheet()).toContainText("Portrait · Old Harbour");
});

test("the month's shoots are listed under it", async ({ app }) => {
  const [earlier, july] = ["2027-06-02", "2027-07-03"].map((date) => shoot(zoe, { date }));
  await app.open("/calendar", [zoe, today, earlier, july]);
  await expect(app.heading("Rest of June")).toBeInViewport();
  await expect(app.button("Zoë Hart")).toHaveText([/^Jun12/, /^Jun2/]);
  await app.tap("Next month");
  await app.tap("Zoë Hart, Saturday 3 July 2027");
  await expect(app.heading("Shoot")).toBeVisible();
});

test("deleting a client with their shoots leaves none of their pages to go back to", async ({
  app,
  page,
}) => {
  await app.open("/clients", [zoe, today]);
  for (const name of [
    "Zoë Hart",
    "Portrait",
    "Zoë Hart",
    "More actions",
    "Delete client",
    "Delete shoots too",
  ])
    await app.tap(name);
  await expect(app.text("No clients yet")).toBeVisible();
  await expect(page).toHaveURL(/clients$/);
  await app.tap("Undo");
  await expect(app.button("Zoë Hart, 1 shoot")).toBeVisible();
});

test("a swiped client closes at a tap, and hands its Delete to no other", async ({ app }) => {
  await app.open("/clients", [client("Ada Holm"), zoe]);
  await app.drag(app.button("Ada Holm"), { right: -35 });
  await expect(app.button("Delete")).toBeHidden();
  await app.drag(app.button("Ada Holm"), { right: -120 });
  await expect(app.button("Delete")).toBeVisible();
  await app.tap("Ada Holm");
  await expect(app.button("Delete")).toBeHidden();
  await app.drag(app.button("Ada Holm"), { right: -120 });
  await app.search("zo");
  await expect(app.button("Delete")).toBeHidden();
  await app.tap("Zoë Hart");
  await expect(app.heading("Client")).toBeVisible();
});

test("swiping a client closes the one that was open", async ({ app }) => {
  await app.open("/clients", [client("Ada Holm"), zoe]);
  for (const name of ["Ada Holm", "Zoë Hart"]) await app.drag(app.button(name), { right: -120 });
  await expect(app.button("Delete")).toHaveCount(1);
  await app.tap("Delete");
  await expect(app.heading("Delete Zoë Hart?")).toBeVisible();
});

test("shoots are filtered and searched", async ({ app }) => {
  const emile = client("Émile Roy");
  const past = shoot(emile, { date: "2027-06-11", notes: "Bring the dog" });
  await app.open("/shoots", [zoe, emile, today, past]);
  const rows = app.button(/Portrait/);
  await expect(rows).toHaveText([/Zoë/]);
  await app.choice("Past").click();
  await expect(rows).toHaveText([/Émile/]);
  await app.search("harbour");
  await app.tap("Show 1 upcoming match");
  await expect(rows).toHaveText([/Zoë/]);
  await app.search("portrait");
  await expect(rows).toHaveText([/Zoë/]);
  await app.tap("Show 1 past match");
  await app.search("dog");
  await expect(rows).toHaveText([/Émile.*“Bring the dog”/]);
});

test("a row's date shows its year unless that is this one", async ({ app }) => {
  await app.open("/shoots", [zoe, today, shoot(zoe, { date: "2028-06-14" })]);
  await expect(app.button("Zoë Hart")).toHaveText([/^Jun12Zoë/, /^Jun142028Zoë/]);
});

test("a long list mounts only what is near the screen", async ({ app }) => {
  const many = Array.from({ length: 3000 }, (_, number) => client(`Family ${number}`));
  await app.open("/clients", [...many, zoe]);
  await expect(app.button("Family 2")).toBeVisible();
  expect(await app.button(/^Family/).count()).toBeLessThan(40);
  await app.tap("New client");
  await app.type({ Name: "Ada Berg" });
  await app.tap("Save");
  await app.tap("Back");
  await expect(app.button("Ada Berg")).toBeVisible();
  expect(await app.button(/^Family/).count()).toBeLessThan(40);
  await app.search("070-111");
  await expect(app.button("Zoë Hart")).toBeInViewport();
});

for (const [path, heading, wayBack] of [
  ["/shoots/new", "New shoot", "Close"],
  ["/shoots/new?date=nonsense&clientId=nobody", "New shoot", "Close"],
  ["/shoots/linked", "Shoot", "Back"],
  ["/shoots/unknown", "Shoot", "Back"],
  ["/clients/new", "New client", "Close"],
  ["/clients/known", "Client", "Back"],
]) {
  test(`${path} opens directly, survives a reload and has a way back`, async ({ app, page }) => {
    await app.open(path, [
      { ...zoe, id: "known" },
      { ...today, id: "linked" },
    ]);
    await page.reload();
    await expect(app.heading(heading)).toBeVisible();
    await app.tap(wayBack);
    await expect(page.getByRole("tab", { name: "Today" })).toBeVisible();
  });
}

test("Today rolls over at midnight", async ({ app, page }) => {
  await app.open("/today", [zoe, today]);
  await page.clock.fastForward("16:01:00");
  await expect(app.text("Sunday 13 June")).toBeVisible();
  await expect(app.text("No shoots today")).toBeVisible();
});

test("a slot in the night after the clocks change is on its own day only", async ({
  app,
  page,
}) => {
  await page.clock.setSystemTime("2027-03-28T12:00:00+02:00");
  await app.open("/calendar", [
    zoe,
    shoot(zoe, { date: "2027-03-29", slots: slots("00:30-01:30") }),
  ]);
  await expect(app.button(/1 slot/)).toHaveAccessibleName("Monday 29 March 2027, 1 slot");
});

test.describe("with an American device", () => {
  test.use({
    locale: "en-US",
    timezoneId: [async ({ locale: _ }, provide) => provide(undefined), { scope: "test" }],
  });

  test("a booking keeps its day and time from Los Angeles to Auckland", async ({
    app,
    page,
    context,
  }) => {
    const device = await context.newCDPSession(page);
    await device.send("Emulation.setTimezoneOverride", { timezoneId: "America/Los_Angeles" });
    await app.open("/calendar", [zoe]);
    await expect(app.button("Friday, June 11, 2027, today")).toBeVisible();
    await app.tap("Saturday, June 12, 2027");
    await app.tap("Add shoot");
    await app.chooseClient("Zoë Hart");
    await app.setTime("Start", "5:10");
    await app.tap("PM");
    await app.tap("Save");
    await expect(app.text("Price $0")).toBeVisible();

    await device.send("Emulation.setTimezoneOverride", { timezoneId: "Pacific/Auckland" });
    await app.open("/today");
    await expect(app.text("Saturday, June 12")).toBeVisible();
    await expect(app.button(/^5:10.PM–6:10.PM, Zoë Hart/)).toBeVisible();
  });
});
