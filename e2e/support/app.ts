import { readFile } from "node:fs/promises";

import { expect, type Locator, type Page, test as base } from "@playwright/test";

import { deploy } from "@/dev/testing/builtServer";
import { NOW } from "@/dev/testing/records";

const escaped = (text: string) => text.replace(/[.*+?^${}()|[\]\\]/g, "\\$&");

/** A whole name, or the part of a longer one that comes before a comma. */
const named = (name: string | RegExp) =>
  typeof name === "string" ? new RegExp(`^${escaped(name)}(,|$)`) : name;

/** The app as its user handles it: by what controls are called. */
export class Driver {
  constructor(readonly page: Page) {}

  button = (name, within: Page | Locator = this.page) =>
    within
      .getByRole("button", { name: named(name) })
      .or(within.getByRole("menuitem", { name: named(name) }));
  choice = (name) => this.page.getByRole("radio", { name: named(name) });
  box = (name) => this.page.getByRole("checkbox", { name: named(name) });
  group = (name) => this.page.getByRole("group", { name, exact: true });
  field = (name) => this.page.getByRole("textbox", { name, exact: true });
  heading = (name) => this.page.getByRole("heading", { name, exact: true });
  alert = () => this.page.getByRole("alert");
  sheet = () => this.page.getByRole("dialog");

  /** Text that is on show, not on a tab that lies behind. */
  text = (text) =>
    this.page
      .getByText(text, { exact: true })
      .and(this.page.locator(":not([aria-hidden=true] *)"))
      .filter({ visible: true });

  tap = (name, within?) => this.button(name, within).click();
  tab = (name) => this.page.getByRole("tab", { name }).click();
  search = (query) => this.page.getByRole("searchbox").fill(query);

  async tapAll(...names) {
    for (const name of names) await this.tap(name);
  }

  /** Opens a link, after putting these records on the device. */
  async open(path = "/today", records = []) {
    if (records.length > 0) {
      // A page of the app's own origin, where the app does not run.
      await this.page.goto("/appearance.js");
      await this.store(records.map((record) => [record.id, JSON.stringify(record)]));
    }
    await this.page.goto(path);
    await this.page.getByRole("heading").first().waitFor();
  }

  store = (rows) =>
    this.page.evaluate(
      (rows) =>
        new Promise((resolve) => {
          const opening = indexedDB.open("shutterday");
          opening.onupgradeneeded = ({ target: { result: database } }) => {
            database.createObjectStore("labels", { keyPath: "pack", autoIncrement: true });
            for (const name of ["packs", "memos"]) database.createObjectStore(name);
          };
          opening.onsuccess = ({ target: { result: database } }) => {
            const transaction = database.transaction(database.objectStoreNames, "readwrite");
            transaction.objectStore("memos").delete("digest seal");
            const bodies = rows.map(([, body]) => body);
            const label = {
              characters: bodies.join("").length,
              ids: rows.map(([id]) => id),
              changed: [],
              ownEdits: [],
            };
            transaction.objectStore("labels").put(label).onsuccess = ({ target }) =>
              transaction.objectStore("packs").put(bodies, target.result);
            transaction.oncomplete = () => resolve(database.close());
          };
        }),
      rows,
    );

  async type(fields: Record<string, string>) {
    for (const [name, text] of Object.entries(fields)) {
      await this.field(name).clear();
      await this.field(name).pressSequentially(text);
    }
  }

  async setTime(label, time, within?) {
    await this.tap(label, within);
    await this.field("Type a time").fill(time);
    await this.page.keyboard.press("Enter");
  }

  async setSlot(number, start, end) {
    await this.setTime("Start", start, this.group(`Slot ${number}`));
    await this.setTime("End", end, this.group(`Slot ${number}`));
  }

  /** `setDay("Date", "19 June 2027")`. */
  async setDay(label, day) {
    const [, month, year] = day.split(" ");
    await this.tap(label);
    await this.tap(/choose a month/);
    await this.tap(/choose a year/);
    await this.tap(year);
    await this.tap(`${month} ${year}`);
    await this.tap(new RegExp(`day ${day}`));
  }

  async chooseClient(name) {
    await this.tap("Client");
    await this.tap(name);
  }

  async addClientInline(name) {
    await this.tap("Client");
    await this.search(name);
    await this.tap(`Add “${name}”`);
  }

  async signIn(email, codes) {
    await this.field("E-mail").fill(email);
    await this.tap("Send code");
    await this.field("Code").waitFor();
    await this.field("Code").fill(`Your Shutterday code is ${codes.get(email)}`);
    await this.tap("Sign in");
  }

  /** From a page of More to another, without reloading. */
  async goTo(page) {
    await this.tap("Back");
    await this.tab("More");
    await this.tap(page);
  }

  async attach(...titles) {
    await this.tap("Attach checklist");
    for (const title of titles) await this.box(title).click();
    await this.tap("Attach");
  }

  /** Taps a button, and gives the text of the file that it saves. */
  async download(name) {
    const [file] = await Promise.all([this.page.waitForEvent("download"), this.tap(name)]);
    return readFile(await file.path(), "utf8");
  }

  async drag(target: Locator, { right = 0, down = 0, holdFor = 0 }) {
    await target.hover();
    const box = await target.boundingBox();
    const [x, y] = [box.x + box.width / 2, box.y + box.height / 2];
    await this.page.mouse.down();
    await this.page.waitForTimeout(holdFor);
    for (let step = 1; step <= 15; step++) {
      await this.page.mouse.move(x + (right * step) / 15, y + (down * step) / 15);
      await this.page.waitForTimeout(16);
    }
    await this.page.mouse.up();
  }
}

/** Collects what a page complains of, so that a test can fail on it. */
function complaintsOf(page: Page) {
  const complaints = [];
  page.on("pageerror", (error) => complaints.push(error.stack));
  page.on("console", (message) => {
    if (message.text() === "Service Worker registration blocked by Playwright") return;
    if (["error", "warning"].includes(message.type())) complaints.push(message.text());
  });
  return complaints;
}

export const test = base.extend({
  baseURL: ({ browserName: _ }, provide) => provide(process.env.APP_URL),
  deployment: async ({ browserName: _ }, provide) => {
    const deployment = await deploy();
    await provide(deployment);
    await deployment.remove();
  },
  /** Opens Settings in a browser of its own, on the real clock, and signs in. */
  signedInDevice: async ({ browser }, provide) => {
    const contexts = [];
    await provide(async (baseURL, codes, email = "studio@example.com") => {
      contexts.push(await browser.newContext({ baseURL }));
      const app = new Driver(await contexts.at(-1).newPage());
      await app.open("/settings");
      await app.tap("Sign in");
      await app.signIn(email, codes);
      await expect(app.text(/^Last sync/)).toBeVisible();
      return app;
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
  /** Where the device's clock starts: 08:00 on Saturday 12 June 2027 in Stockholm. */
  startTime: [NOW, { option: true }],
  app: async ({ page, startTime }, provide) => {
    const complaints = complaintsOf(page);
    if (startTime) await page.clock.install({ time: startTime });
    await provide(new Driver(page));
    expect(complaints).toEqual([]);
  },
});

export { expect };
