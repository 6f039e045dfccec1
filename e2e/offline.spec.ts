import { readdirSync, renameSync } from "node:fs";
import { join } from "node:path";

import { client, shoot } from "@/dev/testing/records";

import { Driver, expect } from "./support/app";
import { keptPaths, runningVersion, test, untilKept } from "./support/site";

const mara = client("Mara Lind");
const portrait = shoot(mara, { price: 800 });

async function visit(startBrowser, path = "/today") {
  const app = await startBrowser();
  await app.open(path, [mara, portrait]);
  await untilKept(app);
  return app;
}

const untilRunning = (app, version) =>
  expect.poll(() => runningVersion(app), { timeout: 30_000 }).toBe(version);

const leaveAnHour = ({ page }) => page.clock.fastForward("01:00:00");

/** The tab is left alone, and gets the time that a reload would take to start. */
async function expectToStay(app, version) {
  await app.page.clock.fastForward("05:00");
  await app.page.waitForTimeout(1500);
  expect(await runningVersion(app)).toBe(version);
}

/** From the shoot's page: all that has a script of its own, and the other exports. */
async function printExportAndImport(app) {
  for (const name of ["Share", "Statement as PDF"]) await app.tap(name);
  await expect(app.page.frameLocator("iframe").locator(".balance")).toContainText("£800");
  await app.goTo("Settings");
  expect(await app.download("Export backup")).toContain(portrait.id);
  await app.tap("Export for other apps");
  expect(await app.download("Shoots")).toContain("10:00,11:00,Mara Lind");
  expect(await app.download("All shoots")).toContain("BEGIN:VEVENT");
  for (const name of ["Back", "Import"]) await app.tap(name);
  const choosing = app.page.waitForEvent("filechooser");
  await app.tap("Choose file");
  const buffer = Buffer.from("BEGIN:VCARD\nVERSION:3.0\nFN:Noor Aziz\nEND:VCARD\n");
  await (await choosing).setFiles({ name: "noor.vcf", mimeType: "text/vcard", buffer });
  await app.tap("Import");
  await expect(app.text("Imported 1 client")).toBeVisible();
}

test("after one visit, a shoot is booked from a cold start with no network", async ({
  site,
  startBrowser,
}) => {
  const first = await startBrowser();
  await first.open("/");
  await untilKept(first);
  site.stop();

  const app = await startBrowser();
  const failed = [];
  app.page.on("requestfailed", (request) => failed.push(request.url()));
  await app.page.context().setOffline(true);
  await app.open("/");
  await app.tap("New shoot");
  await app.addClientInline("Noor Aziz");
  await app.type({ Price: "450" });
  await app.tap("Save");
  await expect(app.group("Remaining balance")).toContainText("£450");
  expect(failed).toEqual([]);

  const later = await startBrowser();
  await later.open();
  await expect(later.group("Planned earnings")).toContainText("£450");
});

test("links that were never visited open with no network", async ({ site, startBrowser }) => {
  const app = await visit(startBrowser, `/clients/${mara.id}`);
  site.stop();
  for (const [path, shown] of [
    [`/shoots/${portrait.id}`, app.group("Remaining balance")],
    [`/shoots/${portrait.id}/edit`, app.field("Price")],
    ["/settings?from=mail.example.com#top", app.button("Export backup")],
    ["/import", app.button("Choose file")],
    ["/no/such/page", app.group("Planned earnings")],
  ]) {
    await app.open(path);
    await expect(shown).toBeVisible();
  }
});

test("Chromium would install it, with our name and icon", async ({ startBrowser }) => {
  const { page } = await visit(startBrowser, `/shoots/${portrait.id}`);
  const devTools = await page.context().newCDPSession(page);
  expect(await devTools.send("Page.getInstallabilityErrors")).toEqual({ installabilityErrors: [] });
  const { errors, data } = await devTools.send("Page.getAppManifest");
  const { name, icons } = JSON.parse(data);
  expect([name, errors]).toEqual(["Shutterday", []]);
  const forIPhones = await page.locator("link[rel=apple-touch-icon]").getAttribute("href");
  expect(icons.map(({ src }) => src)).toContain(forIPhones);
  for (const { src, sizes } of icons) {
    const drawn = await page.evaluate(async (path) => {
      const { width, height } = await createImageBitmap(await (await fetch(path)).blob());
      return `${width}x${height}`;
    }, src);
    expect(drawn).toBe(sizes);
  }
});

test("nothing is fetched for later before the first screen, and nothing large twice", async ({
  site,
  startBrowser,
}) => {
  const app = await startBrowser();
  const release = site.holdBack(/\.ttf$/);
  await app.page.goto("/today", { waitUntil: "commit" });
  await expect.poll(() => site.requests.join()).toContain(".ttf");
  await app.page.waitForTimeout(1000);
  expect(site.requests.join()).not.toMatch(/service-worker|ImportFlow/);
  release();
  await untilKept(app);
  const large = site.requests.filter((request) => /index-\w+\.js|\.ttf/.test(request));
  expect(large).toEqual([...new Set(large)]);
});

test("the statement, exports and import work with no network", async ({ site, startBrowser }) => {
  const app = await visit(startBrowser);
  site.stop();
  await app.open(`/shoots/${portrait.id}`);
  await printExportAndImport(app);
});

test("they also work in a tab that is left open across a deployment", async ({
  site,
  startBrowser,
}) => {
  const app = await visit(startBrowser, `/shoots/${portrait.id}`);
  await app.tap("Share");
  site.publish(2);
  await leaveAnHour(app);
  await untilKept(app, 2);
  await expectToStay(app, 1);
  await app.tap("Close");
  await printExportAndImport(app);
  await expectToStay(app, 1);
});

test("a new version reaches one tab at once, and waits for another's editor", async ({
  site,
  startBrowser,
}) => {
  const app = await visit(startBrowser, "/clients/new");
  await app.type({ Name: "Noor Aziz" });
  site.publish(2);
  const other = new Driver(await app.page.context().newPage());
  await other.page.goto("/today");
  await untilRunning(other, 2);
  await other.page.close();

  await expectToStay(app, 1);
  await expect(app.field("Name")).toHaveValue("Noor Aziz");
  await app.tap("Save");
  await expect(app.button("Delete client")).toBeVisible();
  await app.page.clock.runFor(5000);
  expect(await runningVersion(app)).toBe(1);
  await app.page.clock.fastForward("01:00");
  await untilRunning(app, 2);
  await expect(app.text("Noor Aziz").first()).toBeVisible();
});

test("one reload brings a new version, which then opens with no network", async ({
  site,
  startBrowser,
}) => {
  const app = await visit(startBrowser, "/settings");
  site.publish(2);
  await app.page.reload();
  await untilRunning(app, 2);
  await untilKept(app, 2);
  site.stop();
  await app.open();
  expect(await runningVersion(app)).toBe(2);
});

test("a tab that is never closed gets each new version", async ({ site, startBrowser }) => {
  const app = await visit(startBrowser, "/clients");
  site.publish(2);
  await leaveAnHour(app);
  await untilRunning(app, 2);
  await expect(app.button("Mara Lind")).toBeVisible();
  await expectToStay(app, 2);

  await app.page.context().setOffline(true);
  site.publish(3);
  await app.page.context().setOffline(false);
  await untilRunning(app, 3);
});

test("a version that arrives in part replaces nothing, and is tried again", async ({
  site,
  startBrowser,
}) => {
  const app = await visit(startBrowser);
  site.publish(2);
  const script = readdirSync(site.folder, { recursive: true }).find((name) =>
    /statement-/.test(name),
  );
  const [served, aside] = [join(site.folder, script), join(site.folder, "aside")];
  renameSync(served, aside);
  await leaveAnHour(app);
  await expect.poll(() => site.requests.join()).toMatch(/statement-\w+-v2/);
  await app.open();
  await expectToStay(app, 1);
  renameSync(aside, served);
  await leaveAnHour(app);
  await untilRunning(app, 2);
});

test("API calls always go to the server", async ({ site, startBrowser }) => {
  const app = await visit(startBrowser);
  const calls = [
    "GET /health",
    "POST /sync",
    "POST /sync/wait",
    "POST /auth/verify",
    "DELETE /account",
  ];
  const answered = () =>
    app.page.evaluate(async (calls) => {
      const replies = await Promise.allSettled(
        calls
          .map((call) => call.split(" "))
          .map(async ([method, path]) => (await fetch(path, { method })).text()),
      );
      return calls.filter((_, position) => replies[position].status === "fulfilled");
    }, calls);
  const kept = await keptPaths(app);
  expect([await answered(), await answered()]).toEqual([calls, calls]);
  expect(site.requests.filter((request) => calls.includes(request))).toHaveLength(2 * calls.length);

  const addressBar = await app.page.context().newPage();
  const health = await addressBar.goto("/health");
  expect(health.headers()["content-type"]).toContain("json");
  expect(await keptPaths(app)).toEqual(kept);
  site.stop();
  expect(await answered()).toEqual([]);
  await expect(addressBar.goto("/health")).rejects.toThrow("ERR_CONNECTION_REFUSED");
});
