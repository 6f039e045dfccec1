import { readdirSync, readFileSync, renameSync } from "node:fs";
import { join } from "node:path";

import { chromiumOptions } from "@/dev/chromium";
import { client, shoot } from "@/dev/testing/records";

import { Driver, expect } from "./support/app";
import { keptPaths, PATIENTLY, runningVersion, test, untilKept } from "./support/site";

const mara = client("Mara Lind");
const portrait = shoot(mara, { price: 800 });

async function visit(startBrowser, path) {
  const app = await startBrowser();
  await app.open(path, [mara, portrait]);
  await untilKept(app);
  return app;
}

const untilRunning = (app, version) =>
  expect.poll(() => runningVersion(app), PATIENTLY).toBe(version);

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

// Starting a browser and filling its service worker is slow, so each test has several steps.

test("after one visit, all of the app works with no network", async ({ site, startBrowser }) => {
  await test.step("nothing is fetched for later before the first screen, and nothing large twice", async () => {
    const app = await startBrowser();
    const release = site.holdBack(/\.ttf$/);
    await app.page.goto("/clients/new", { waitUntil: "commit" });
    await expect.poll(() => site.requests.join()).toContain(".ttf");
    await app.page.waitForTimeout(1000);
    expect(site.requests.join()).not.toMatch(/service-worker|pages-/);
    release();
    await untilKept(app);
    const large = site.requests.filter((request) =>
      /(index|pages)-\w+\.js|\.ttf|\.woff2/.test(request),
    );
    expect(large).toEqual([...new Set(large)]);
  });
  site.stop();

  await test.step("a shoot is booked from a cold start", async () => {
    const app = await startBrowser();
    const failed = [];
    app.page.on("requestfailed", (request) => failed.push(request.url()));
    await app.page.context().setOffline(true);
    await app.open("/");
    await app.tap("New shoot");
    await app.addClientInline("Eva Berg");
    await app.type({ Price: "450" });
    await app.tap("Save");
    await expect(app.group("Remaining balance")).toContainText("£450");
    expect(failed).toEqual([]);
  });

  const app = await startBrowser();
  await test.step("it is still there, and links that were never visited open", async () => {
    await app.open("/no/such/page");
    await expect(app.group("Planned earnings")).toContainText("£450");
    for (const [path, shown, records] of [
      ["/settings?from=mail.example.com#top", app.button("Export backup")],
      ["/import", app.button("Choose file")],
      [`/shoots/${portrait.id}/edit`, app.field("Price"), [mara, portrait]],
      [`/shoots/${portrait.id}`, app.group("Remaining balance")],
    ]) {
      await app.open(path, records);
      await expect(shown).toBeVisible();
    }
  });

  await test.step("the statement, exports and import work", () => printExportAndImport(app));
});

test("a tablet's Today needs only the first script, and a sheet waits for the next", async ({
  site,
  startBrowser,
}) => {
  const app = await startBrowser();
  await app.page.setViewportSize({ width: 1180, height: 820 });
  const release = site.holdBack(/pages-/);
  await app.open("/today", [mara, shoot(mara, { date: "2027-06-12" })]);
  await app.tap("Share");
  await expect(app.page.getByRole("dialog").getByLabel("Opening")).toBeVisible();
  release();
  await app.tap("Close");
  await expect(app.page.getByRole("dialog")).toHaveCount(0);

  const withReanimated = readdirSync(site.folder, { recursive: true }).filter(
    (name) =>
      name.endsWith(".js") && readFileSync(join(site.folder, name)).includes("[Reanimated]"),
  );
  expect(withReanimated).toEqual([expect.stringContaining("pages-")]);
});

test("it can be installed, and keeps no API call", async ({ site, startBrowser }) => {
  // The headless shell installs nothing, and so finds no fault.
  const app = await visit(() => startBrowser(chromiumOptions()), `/shoots/${portrait.id}`);

  await test.step("Chromium would install it, with our name and icon", async () => {
    const { page } = app;
    const devTools = await page.context().newCDPSession(page);
    expect(await devTools.send("Page.getInstallabilityErrors")).toEqual({
      installabilityErrors: [],
    });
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

  await test.step("another alphabet is kept once it has been shown", async () => {
    const keptAlphabets = async () =>
      (await keptPaths(app)).join().match(/(?<=inter-)[a-z-]+(?=-wght)/g);
    expect(await keptAlphabets()).toEqual(["latin-ext", "latin"]);
    await app.open("/clients", [client("Ольга Берг")]);
    await expect.poll(keptAlphabets).toEqual(["cyrillic", "latin-ext", "latin"]);
  });

  await test.step("API calls always go to the server", async () => {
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
    expect(site.requests.filter((request) => calls.includes(request))).toHaveLength(
      2 * calls.length,
    );

    const addressBar = await app.page.context().newPage();
    const health = await addressBar.goto("/health");
    expect(health.headers()["content-type"]).toContain("json");
    expect(await keptPaths(app)).toEqual(kept);
    site.stop();
    expect(await answered()).toEqual([]);
    await expect(addressBar.goto("/health")).rejects.toThrow("ERR_CONNECTION_REFUSED");
  });
});

test("a deployment leaves a tab that is in use alone", async ({ site, startBrowser }) => {
  const app = await visit(startBrowser, `/shoots/${portrait.id}`);

  await test.step("the statement, exports and import still work", async () => {
    await app.tap("Share");
    site.publish(2);
    await leaveAnHour(app);
    await untilKept(app, 2);
    await expectToStay(app, 1);
    await app.tap("Close");
    await printExportAndImport(app);
    await expectToStay(app, 1);
  });

  await test.step("a new version reaches one tab at once, and waits for another's editor", async () => {
    await app.open("/clients/new");
    await app.type({ Name: "Ines Duarte" });
    site.publish(3);
    const other = new Driver(await app.page.context().newPage());
    await other.page.goto("/today");
    await untilRunning(other, 3);
    await other.page.close();

    await expectToStay(app, 2);
    await expect(app.field("Name")).toHaveValue("Ines Duarte");
    await app.tap("Save");
    await expect(app.button("Book a shoot")).toBeVisible();
    await app.page.clock.runFor(5000);
    expect(await runningVersion(app)).toBe(2);
    await app.page.clock.fastForward("01:00");
    await untilRunning(app, 3);
    await expect(app.text("Ines Duarte").first()).toBeVisible();
  });
});

test("nobody is stuck on an old version", async ({ site, startBrowser }) => {
  const app = await visit(startBrowser, "/clients");

  await test.step("one that arrives in part replaces nothing", async () => {
    site.publish(2);
    const script = readdirSync(site.folder, { recursive: true }).find((name) =>
      /statement-/.test(name),
    );
    const [served, aside] = [join(site.folder, script), join(site.folder, "aside")];
    renameSync(served, aside);
    await leaveAnHour(app);
    await expect.poll(() => site.requests.join()).toMatch(/statement-\w+-v2/);
    await app.open("/clients");
    await expectToStay(app, 1);
    renameSync(aside, served);
  });

  await test.step("a tab that is never closed looks hourly, and when the network returns", async () => {
    await leaveAnHour(app);
    await untilRunning(app, 2);
    await expect(app.button("Mara Lind")).toBeVisible();
    await expectToStay(app, 2);

    await app.page.context().setOffline(true);
    site.publish(3);
    await app.page.context().setOffline(false);
    await untilRunning(app, 3);
  });

  await test.step("one reload brings a new version, which then opens with no network", async () => {
    site.publish(4);
    await app.page.reload();
    await untilRunning(app, 4);
    await untilKept(app, 4);
    site.stop();
    await app.open();
    expect(await runningVersion(app)).toBe(4);
  });
});
