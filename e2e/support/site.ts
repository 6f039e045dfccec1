import { once } from "node:events";
import { cpSync, readdirSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { createServer } from "node:http";
import { join } from "node:path";

import { lightChromiumOptions } from "@/dev/chromium";
import { NOW } from "@/dev/testing/records";

import { Driver, expect, test as base } from "./app";
import { standInServing } from "./standIn";

/** By itself Playwright soon looks only once a second. */
export const PATIENTLY = { timeout: 30_000, intervals: [200] };

const HASHED_NAME = /(-[0-9a-f]{32})(?:-v\d+)?(\.js|\.html)/g;

/** As after a new build, every script has a new name and the old ones are gone. */
function publish(folder, version) {
  const renamed = (text) => text.replace(HASHED_NAME, `$1-v${version}$2`);
  for (const name of readdirSync(folder, { recursive: true })) {
    if (!/\.(js|html)$/.test(name)) continue;
    const text = readFileSync(join(folder, name), "utf8");
    rmSync(join(folder, name));
    writeFileSync(join(folder, renamed(name)), renamed(text));
  }
}

const versionIn = (text) => Number(/-v(\d+)\.(js|html)/.exec(text)?.[1] ?? 1);

/** Undefined in the middle of a reload. */
export const runningVersion = ({ page }) => page.content().then(versionIn, () => undefined);

export const keptPaths = ({ page }) =>
  page.evaluate(async () => {
    const kept = await Promise.all(
      (await caches.keys()).map(async (name) => (await caches.open(name)).keys()),
    );
    return kept
      .flat()
      .map(({ url }) => new URL(url).pathname)
      .sort();
  });

/** Waits until the service worker holds this version alone, and empties the ordinary cache. */
export async function untilKept(app, version = 1) {
  await expect(async () => {
    const pages = (await keptPaths(app)).filter((path) => path.endsWith(".html"));
    expect(pages.map(versionIn)).toEqual([version]);
    expect(await app.page.evaluate(() => navigator.serviceWorker.controller?.state)).toBe(
      "activated",
    );
  }).toPass(PATIENTLY);
  await (await app.page.context().newCDPSession(app.page)).send("Network.clearBrowserCache");
}

export const test = base.extend({
  /** A server with a copy of the web app, which can be stopped and given a new version. */
  site: async ({ browserName: _ }, provide, testInfo) => {
    const folder = testInfo.outputPath("web");
    // Compressed copies of the scripts would outlast `publish`.
    cpSync("dist/web", folder, { recursive: true, filter: (path) => !path.endsWith(".js.br") });
    const requests = [];
    const answer = await standInServing(folder);
    let held;
    const server = createServer(async (request, response) => {
      requests.push(`${request.method} ${request.url}`);
      if (held?.test(request.url)) await once(server, "released");
      answer(request, response);
    });
    await once(server.listen(0, "127.0.0.1"), "listening");
    const stop = () => server.close().closeAllConnections();
    await provide({
      url: `http://127.0.0.1:${server.address().port}`,
      folder,
      requests,
      stop,
      publish: (version) => publish(folder, version),
      /** Keeps these paths waiting until the result is called. */
      holdBack(paths) {
        held = paths;
        return () => {
          held = undefined;
          server.emit("released");
        };
      },
    });
    stop();
  },
  /** Starts a browser process that allows service workers, always on the same profile. */
  startBrowser: async ({ playwright, site }, provide, testInfo) => {
    let browser;
    await provide(async (options = lightChromiumOptions()) => {
      await browser?.close();
      browser = await playwright.chromium.launchPersistentContext(testInfo.outputPath("profile"), {
        ...options,
        baseURL: site.url,
        serviceWorkers: "allow",
      });
      await browser.clock.install({ time: NOW });
      return new Driver(browser.pages()[0]);
    });
    await browser?.close();
  },
});
