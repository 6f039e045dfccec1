import { client, shoot } from "@/dev/testing/records";

import { Driver, expect, test } from "./support/app";

const mara = client("Mara Lind");
const portrait = shoot(mara, { price: 800 });

test("two tabs see each other's edits, and an open editor undoes none", async ({
  app,
  context,
}) => {
  await app.open(`/shoots/${portrait.id}`, [mara, portrait]);
  await app.tap("Edit");
  await app.type({ Location: "Pier 4" });

  const other = new Driver(await context.newPage());
  await other.open(`/shoots/${portrait.id}`);
  await other.tap("Edit");
  await other.type({ Price: "950" });
  await other.tap("Save");
  await expect(other.text("Price £950")).toBeVisible();

  await app.tap("Save");
  await expect(other.text("Pier 4")).toBeVisible();
  await expect(app.text("Price £950")).toBeVisible();
});

test("when a write fails, the editor stays open and says so", async ({ app, page }) => {
  await app.open("/clients/new");
  await app.type({ Name: "Ines Duarte" });
  await page.evaluate(() => {
    const { put } = IDBObjectStore.prototype;
    window.makeRoom = () => (IDBObjectStore.prototype.put = put);
    IDBObjectStore.prototype.put = () => {
      throw new DOMException("Full", "QuotaExceededError");
    };
  });
  await app.tap("Save");
  await expect(app.alert()).toContainText("could not be saved. There is no free space");
  await expect(app.field("Name")).toHaveValue("Ines Duarte");
  await page.evaluate(() => void window.makeRoom());
  await app.tap("Save");
  await expect(app.heading("Client")).toBeVisible();
});

test("a failed read is not taken for an empty app", async ({ app, page }) => {
  await app.open("/today", [mara, portrait]);
  await page.addInitScript(() => {
    const { open } = IDBFactory.prototype;
    window.mendStorage = () => (IDBFactory.prototype.open = open);
    IDBFactory.prototype.open = () => {
      throw new DOMException("Busy", "UnknownError");
    };
  });
  await page.reload();
  await expect(app.text("Your data could not be opened")).toBeVisible();
  await page.evaluate(() => void window.mendStorage());
  await app.tap("Try again");
  await expect(app.group("Planned earnings")).toContainText("£800");
});

test("Today and Shoots are right before the rest has been read, and other screens wait", async ({
  app,
  page,
}) => {
  await app.open(`/shoots/${portrait.id}`, [mara, portrait]);
  const isCached = () =>
    new Promise((resolve) => {
      indexedDB.open("shutterday").onsuccess = ({ target: { result: database } }) => {
        const memos = database.transaction("memos").objectStore("memos");
        memos.count("digest seal").onsuccess = ({ target }) => resolve(target.result > 0);
      };
    });
  await expect.poll(() => page.evaluate(isCached)).toBe(true);
  await app.tap("Edit");
  await app.type({ Price: "950" });
  await app.tap("Save");
  await expect(app.text("Price £950")).toBeVisible();

  await page.addInitScript(() => {
    const { getAll } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.getAll = function (range) {
      return this.name === "packs" ? new Promise(() => {}) : getAll.call(this, range);
    };
  });
  await app.open();
  await expect(app.group("Planned earnings")).toContainText("£950");
  const spinner = page.getByRole("progressbar", { name: "Opening" });
  await app.tab("Shoots");
  await expect(page.getByRole("button", { name: /Mara Lind/ })).toContainText("£950");
  await expect(spinner).toBeVisible();
  await page.getByRole("radio", { name: "Past" }).click();
  await expect(page.getByRole("button", { name: /Mara Lind/ })).toBeHidden();
  await expect(app.text("No past shoots")).toBeHidden();
  await app.tab("Clients");
  await expect(spinner).toBeVisible();
});

test("unreadable records are reported and hide no others", async ({ app }) => {
  await app.open("/today", [mara, portrait, shoot(mara, { slots: "none" })]);
  await app.store([["garbled", '{"kind":"sho']]);
  await app.open();
  await expect(app.text(/^2 saved entries can't be read/)).toBeVisible();
  await expect(app.group("Planned earnings")).toContainText("£800");
});

test("a crash offers a way on", async ({ page }) => {
  const app = new Driver(page);
  await app.open("/clients", [mara]);
  await page.evaluate(() => {
    crypto.randomUUID = () => {
      throw new Error("Broken");
    };
  });
  await app.tap("New client");
  await app.tap("Go to Today");
  await expect(app.heading("Today")).toBeVisible();
});

test("after the site's data is cleared under the tab, a backup holds what is on screen", async ({
  app,
  page,
}) => {
  await app.open("/settings", [client("Eva Berg")]);
  const session = await page.context().newCDPSession(page);
  await session.send("Storage.clearDataForOrigin", {
    origin: new URL(page.url()).origin,
    storageTypes: "all",
  });
  expect(await app.download("Export backup")).toContain("Eva Berg");
  await app.open("/clients");
  await expect(app.button("Eva Berg")).toBeVisible();
});
