import { TEST_LOGIN } from "@/dev/standIn/standIn";

import { Driver, expect } from "./support/app";
import { test } from "./support/standIn";

const ZOE = "/shoots/sample-shoot-2";

/** Does something on a page while the server can't be reached. */
async function offline(app, path, work) {
  await app.page.route("**/sync", (route) => route.abort());
  await app.open(path);
  await work(app);
}

async function syncInTurn(...apps) {
  for (const app of apps) {
    await app.page.unrouteAll();
    await app.open("/settings");
    await app.tap("Sync now");
    await expect(app.text(/^(Everything is synced|Synced\.)/)).toBeVisible();
  }
}

const saveShoot = (app, fields) =>
  offline(app, `${ZOE}/edit`, async () => {
    await app.type(fields);
    await app.tap("Save");
    await expect(app.heading("Edit shoot")).toBeHidden();
  });

for (const first of [0, 1]) {
  test(`a new price and a confirmation are both kept when device ${first + 1} syncs first`, async ({
    standIn,
  }) => {
    const devices = [await standIn.device(), await standIn.device()];
    await saveShoot(devices[0], { Price: "900" });
    await offline(devices[1], ZOE, async (app) => {
      await app.tap("Mark confirmed");
      await expect(app.text("Confirmed")).toBeVisible();
    });
    await syncInTurn(devices[first], devices[1 - first], devices[first]);
    for (const app of devices) {
      await app.open("/shoots");
      await expect(app.button(/Zoë Hart.*(\$900.*confirmed|confirmed.*\$900)/)).toBeVisible();
      await app.tab("Today");
      await expect(app.button("Changed in two places")).toBeHidden();
    }
  });
}

test("Today reports two prices and a doubled payment until each has been looked at", async ({
  standIn,
}) => {
  const [phone, tablet] = [await standIn.device(), await standIn.device()];
  await saveShoot(phone, { Price: "900", "Amount paid": "200" });
  await saveShoot(tablet, { Price: "950", "Amount paid": "200" });
  await syncInTurn(phone, tablet);
  await tablet.open("/today");
  await expect(tablet.button("Changed in two places")).toContainText("Price: $950 replaced $900");
  await tablet.tap("Changed in two places");
  await expect(tablet.text("Earlier: $900")).toBeVisible();
  await expect(tablet.text("Now: $950")).toBeVisible();
  await tablet.button("Bring back").first().click();
  await expect(tablet.text("Earlier: $900")).toBeHidden();
  await tablet.tap("Back");
  await expect(tablet.button("Changed in two places")).toBeHidden();
  await tablet.tap("1 payment recorded twice?");
  await tablet.tap(/A payment of \$200 may be recorded twice/);
  await tablet.tap("Delete one");
  await expect(tablet.button("Delete one")).toBeHidden();
  await syncInTurn(tablet, phone);
  await phone.open(ZOE);
  await expect(phone.group("Remaining balance")).toContainText("$700");
});

test("a device that signs in with another chosen currency asks which one holds", async ({
  standIn,
  browser,
}) => {
  async function chooseSymbol(app, symbol) {
    await app.tap("Currency symbol");
    await app.type({ "Currency symbol": symbol });
    await app.tap("Save");
    await expect(app.button("Currency symbol")).toContainText(symbol);
  }
  const desk = await standIn.device();
  await chooseSymbol(desk, "€");
  await syncInTurn(desk);
  const phone = new Driver(await browser.newPage({ baseURL: standIn.url }));
  await phone.open("/settings");
  await chooseSymbol(phone, "kr");
  await phone.tap("Sign in");
  await phone.signIn(TEST_LOGIN, standIn.codes);
  await expect(phone.sheet()).toContainText("Your account has €, and this device had kr.");
  await phone.tap("Use kr everywhere");
  await expect(phone.button("Currency symbol")).toContainText("kr");
  await phone.page.close();
});

test("an edit appears by itself on a device that uses another server process", async ({
  deployment,
  signedInDevice,
}) => {
  const apps = [];
  for (const { url } of [await deployment.start(), await deployment.start()])
    apps.push(await signedInDevice(url, deployment.codes));
  for (const [writer, reader, Name] of [
    [...apps, "Ines Duarte"],
    [apps[1], apps[0], "Eva Berg"],
  ]) {
    await Promise.all([reader.page.waitForRequest("**/sync/wait"), reader.open("/clients")]);
    await writer.open("/clients/new");
    await writer.type({ Name });
    await writer.tap("Save");
    await expect(reader.button(Name)).toBeVisible();
  }
});

test("pulling down on a tab syncs, and Today says when the token is gone", async ({ standIn }) => {
  const app = await standIn.device();
  await Promise.all([app.page.waitForRequest("**/sync/wait"), app.open("/clients")]);
  await app.button("Amara and Tom Okafor").waitFor();
  const browser = await app.page.context().newCDPSession(app.page);
  for (const [type, touchPoints] of [
    ["touchStart", [{ x: 150, y: 200 }]],
    ["touchMove", [{ x: 150, y: 400 }]],
    ["touchEnd", []],
  ])
    await browser.send("Input.dispatchTouchEvent", { type, touchPoints });
  await expect(app.text("Everything is synced")).toBeVisible();
  await app.page.evaluate(() => localStorage.removeItem("shutterday.token"));
  await app.open("/today");
  await app.tap("Sync has stopped");
  await expect(app.field("E-mail")).toHaveValue(TEST_LOGIN);
});
