import { TEST_LOGIN } from "@/dev/standIn/standIn";

import { Driver, expect } from "./support/app";
import { test } from "./support/standIn";

const leaveAndComeBack = {
  foreground: (page) =>
    page.evaluate(() => {
      for (const value of ["hidden", "visible"]) {
        Object.defineProperty(document, "visibilityState", { value, configurable: true });
        document.dispatchEvent(new Event("visibilitychange"));
      }
    }),
  async network(page) {
    for (const offline of [true, false]) {
      await page.context().setOffline(offline);
      await page.waitForFunction((wanted) => navigator.onLine !== wanted, offline);
    }
  },
};

const lastSyncOf = (app) =>
  app.page.evaluate(() => JSON.parse(localStorage.getItem("shutterday.device")).lastSyncAt);

for (const [switches, words, comeBack] of [
  [{ delay: 10_500 }, /took too long/, "foreground"],
  [{ offline: true }, /can't be reached/, "network"],
  [{ refuse: 503 }, /refused/, "foreground"],
  [{ refuse: "portal" }, /may need a login/, "network"],
]) {
  test(`with ${JSON.stringify(switches)} a toast shows, nothing changes, and a return of the ${comeBack} retries`, async ({
    standIn,
  }) => {
    const app = await standIn.device();
    const before = await lastSyncOf(app);
    await standIn.flip(switches);
    await app.tap("Sync now");
    await app.choice("Dark").click();
    await expect(app.text(words)).toBeVisible({ timeout: 15_000 });
    expect(await lastSyncOf(app)).toBe(before);
    // Past the sync that follows the edit, so that only the event can bring the retry.
    await app.page.waitForTimeout(1000);
    await standIn.flip();
    await expect(app.text("1 change waiting")).toBeVisible({ timeout: 15_000 });
    await leaveAndComeBack[comeBack](app.page);
    await expect(app.text("No changes waiting")).toBeVisible();
    await app.goTo("Workspace");
    await expect(app.button("Places to scout")).toBeVisible();
  });
}

test("a 401 keeps the data and offers sign-in, where a wrong code is an inline error", async ({
  standIn,
}) => {
  const app = await standIn.device();
  await standIn.flip({ refuse: 401 });
  // Not by "Sync now", which is gone if the device's open wait is refused first.
  await leaveAndComeBack.foreground(app.page);
  await expect(app.button("Sign in again")).toBeVisible();
  await standIn.flip();
  await app.tap("Sign in");
  await app.tap("Send code");
  await app.type({ Code: standIn.codes.get(TEST_LOGIN) === "000000" ? "111111" : "000000" });
  await app.tap("Sign in");
  await expect(app.alert()).toHaveText("That code is wrong or has expired.");
  await app.tap("Resend code");
  await expect(app.text("A new code is on its way")).toBeVisible();

  await app.tap("Change address");
  await app.signIn("other@example.com", standIn.codes);
  await expect(app.sheet()).toContainText(/belongs to demo@.*account of other@example.com/);
  await app.tap("Merge it in");
  await expect(app.text("Everything is synced")).toBeVisible();
  await app.goTo("Workspace");
  await expect(app.button("Places to scout")).toBeVisible();
});

test("a lost phone is signed out, and deleting the account signs out every tab", async ({
  standIn,
}) => {
  const [lost, kept] = [await standIn.device(), await standIn.device()];
  await kept.tap("Sign out other devices");
  await kept.tap("Sign them out");
  await expect(kept.text("Your other devices are signed out")).toBeVisible();
  await expect(lost.button("Sign in again")).toBeVisible();

  const secondTab = new Driver(await kept.page.context().newPage());
  await secondTab.open("/settings");
  await secondTab.tap("Delete account");
  await secondTab.tap("Delete account", secondTab.sheet());
  await expect(kept.button("Sign in")).toBeVisible();
  await kept.goTo("Workspace");
  await expect(kept.button("Places to scout")).toBeVisible();
});

test("account tasks show that they are working, and find out what a timeout left unknown", async ({
  standIn,
}) => {
  const app = await standIn.device();
  const held = [];
  await app.page.route(/\/(sign-out|account)$/, (route) => held.push(route));
  async function nextCall() {
    await expect.poll(() => held.length).toBe(1);
    return held.pop();
  }
  await app.page.clock.install();
  for (const [task, answer, outcome] of [
    ["Sign out other devices", "Sign them out", "Your other devices are signed out"],
    ["Delete account", "Delete account", "Account deleted"],
  ]) {
    await app.tap(task);
    await app.tap(answer, app.sheet());
    const unanswered = await nextCall();
    await expect(app.button(`${task}, Working…`)).toBeVisible();
    await app.page.clock.fastForward(10_000);
    await unanswered.abort("timedout");
    await expect(app.text(/the outcome is unknown/)).toBeVisible();
    await expect(app.button(task)).toContainText("No answer yet");
    await (await nextCall()).continue();
    await expect(app.text(outcome)).toBeVisible();
  }
  await expect(app.button("Sign in")).toBeVisible();
});

test("where a device can't wait for news, it gets an edit within a minute, unless it is hidden", async ({
  standIn,
  page,
}) => {
  const [phone, tablet] = [await standIn.device(), new Driver(page)];
  await page.route("**/sync/wait", (route) => route.fulfill({ status: 404 }));
  await page.clock.install();
  await tablet.open(`${standIn.url}/settings`);
  await tablet.tap("Sign in");
  await tablet.signIn(TEST_LOGIN, standIn.codes);
  await expect(tablet.text(/^Last sync/)).toBeVisible();
  await Promise.all([phone.page.waitForResponse("**/sync"), phone.choice("Dark").click()]);

  let calls = 0;
  page.on("request", (request) => request.url().endsWith("/sync") && calls++);
  await page.clock.fastForward("01:00");
  await expect(tablet.choice("Dark")).toBeChecked();
  await expect(tablet.text("No changes waiting")).toBeVisible();
  await page.evaluate(() => {
    Object.defineProperty(document, "visibilityState", { value: "hidden" });
    document.dispatchEvent(new Event("visibilitychange"));
  });
  await page.clock.fastForward("01:00");
  await Promise.all([phone.page.waitForResponse("**/sync"), phone.choice("Light").click()]);
  await expect(tablet.choice("Dark")).toBeChecked();
  expect(calls).toBe(1);
});

test("two tabs take turns to sync", async ({ standIn }) => {
  const first = await standIn.device();
  const second = new Driver(await first.page.context().newPage());
  await Promise.all([second.page.waitForResponse("**/sync"), second.open("/settings")]);
  await standIn.flip({ delay: 1500 });
  const events = [];
  for (const event of ["request", "response"]) {
    first.page.context().on(event, (call) => call.url().endsWith("/sync") && events.push(event));
  }
  await Promise.all([first.tap("Sync now"), second.tap("Sync now")]);
  await expect.poll(() => events).toEqual(["request", "response", "request", "response"]);
});
