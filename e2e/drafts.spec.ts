import { client, items, NOW, payment, record, shoot, template } from "@/dev/testing/records";

import { Driver, expect, test } from "./support/app";

const mara = client("Mara Lind");
const portrait = shoot(mara, { price: 800 });
const ideas = record("note", { title: "Ideas", body: "Veil", shootId: portrait.id });

const offers = (app) => app.button(/^Continue unsaved/);

/** The stored drafts as text, after adding these. */
const storedDrafts = ({ page }, added = []) =>
  page.evaluate(
    (added) =>
      new Promise((resolve) => {
        indexedDB.open("shutterday").onsuccess = ({ target: { result: database } }) => {
          const metadata = database.transaction("memos", "readwrite").objectStore("memos");
          for (const draft of added) metadata.put(draft, `draft ${draft.id}`);
          metadata.getAll(IDBKeyRange.bound("draft ", "draft ~")).onsuccess = ({ target }) =>
            resolve(JSON.stringify(target.result));
          database.close();
        };
      }),
    added,
  );

const untilDraftHas = (app, text) => expect.poll(() => storedDrafts(app)).toContain(text);
const untilNoDrafts = (app) => expect.poll(() => storedDrafts(app)).toBe("[]");

async function draft(app, fields) {
  await app.type(fields);
  await untilDraftHas(app, Object.values(fields).at(-1));
}

for (const [path, thing, field] of [
  ["/shoots/new", "shoot", "Notes"],
  ["/clients/new", "client", "Name"],
  ["/notes/new", "note", "Body"],
  ["/reminders/new", "reminder", "Title"],
  ["/checklists/new", "checklist", "Item"],
  ["/mini-sessions/new", "mini-session day", "Title"],
  ["/expenses/new", "expense", "Note"],
  ["/settings/studio", "studio details", "How to pay"],
]) {
  test(`${path} half filled is offered at the next launch`, async ({ app }) => {
    await app.open(path);
    await draft(app, { [field]: "Half done" });
    await app.open();
    await app.tap(`Continue unsaved ${thing}, Half done`);
    await expect(app.field(field)).toHaveValue("Half done");
    await app.tap("Close");
    await app.tap("Discard");
    await untilNoDrafts(app);
    await expect(offers(app)).toHaveCount(0);
  });
}

test("continuing a shoot undoes nothing that came meanwhile", async ({ app }) => {
  await app.open(`/shoots/${portrait.id}/edit`, [mara, portrait]);
  await draft(app, { "Amount paid": "200", Location: "Pier 4" });
  await app.open("/today", [{ ...portrait, price: 950, updatedAt: NOW }, payment(portrait, 500)]);
  await app.tap("Continue unsaved shoot, Mara Lind");
  await expect(app.field("Amount paid")).toHaveValue("700");
  await expect(app.text(/has been changed since/)).toBeVisible();
  await app.tap("Save");
  await untilNoDrafts(app);
  await app.open(`/shoots/${portrait.id}`);
  for (const text of ["Pier 4", "Price £950"]) await expect(app.text(text)).toBeVisible();
  await app.tap("Details");
  for (const text of ["£500 received", "£200 received"]) await expect(app.text(text)).toBeVisible();
});

test("continuing a checklist keeps an item that came meanwhile", async ({ app }) => {
  const kit = template("Kit", "Flash");
  await app.open(`/checklists/${kit.id}`, [kit]);
  await draft(app, { Item: "Two flashes" });
  await app.open("/today", [{ ...kit, items: items("Flash", "Tripod"), updatedAt: NOW }]);
  await app.tap("Continue unsaved checklist");
  await app.tap("Save");
  await untilNoDrafts(app);
  await app.open(`/checklists/${kit.id}`);
  await expect(app.field("Item").first()).toHaveValue("Two flashes");
  await expect(app.field("Item").last()).toHaveValue("Tripod");
});

test("hiding the tab writes a long note at once, and a reload offers it", async ({ app, page }) => {
  const long = "Ten chars.".repeat(10_000);
  await app.open("/notes/new");
  await page.clock.pauseAt(Date.parse(NOW) + 600_000);
  await app.field("Body").fill(long);
  await page.evaluate(() =>
    document.dispatchEvent(new Event("visibilitychange", { bubbles: true })),
  );
  await untilDraftHas(app, long);
  await page.clock.resume();
  await page.reload();
  await app.tap("Continue unsaved note");
  await expect(app.field("Body")).toHaveValue(long);
  await page.reload();
  await expect(app.field("Body")).toHaveValue(long);
});

test("an offer stays until it is answered, whatever the same editor saves", async ({ app }) => {
  await app.open("/clients/new");
  await draft(app, { Name: "Ines Duarte" });
  await app.open("/clients/new");
  await app.type({ Name: "Tom Berg" });
  await app.tap("Save");
  await expect(app.heading("Client")).toBeVisible();
  await app.open();
  await expect(offers(app)).toHaveCount(1);
  await app.tap("Discard unsaved client, Ines Duarte");
  await app.tap("Discard");
  await untilNoDrafts(app);
  await expect(offers(app)).toHaveCount(0);
});

test("two stacked editors both survive, until all local data is deleted", async ({ app }) => {
  await app.open(`/notes/${ideas.id}`, [mara, portrait, ideas]);
  await draft(app, { Body: "Veil and rings" });
  await app.tap("Open shoot");
  await app.tap("Edit");
  await draft(app, { Location: "Pier 4" });
  await app.open();
  await expect(offers(app)).toHaveCount(2);
  await app.tab("More");
  await app.tap("Settings");
  await app.tap("Delete all local data");
  await app.tap("Delete everything");
  await untilNoDrafts(app);
  await app.tap("Back");
  await app.tab("Today");
  await expect(app.heading("Today")).toBeVisible();
  await expect(offers(app)).toHaveCount(0);
});

test("a draft is not lost while another tab has it open", async ({ app, context }) => {
  const other = new Driver(await context.newPage());
  await other.open("/clients/new");
  await draft(other, { Name: "Ines Duarte" });
  await other.open("/notes/new");
  await draft(other, { Title: "Poses" });
  await app.open();
  await expect(app.button("Continue unsaved client")).toBeVisible();
  await expect(offers(app)).toHaveCount(1);

  await other.open();
  await expect(offers(app)).toHaveCount(2);
  await other.tap("Continue unsaved note");
  await expect(offers(app)).toHaveCount(1);
  await other.page.close();
  await expect(offers(app)).toHaveCount(2);
});

test("deleting the record in its editor takes the draft along", async ({ app }) => {
  await app.open(`/notes/${ideas.id}`, [ideas]);
  await draft(app, { Body: "Veil and rings" });
  await app.tap("Delete note");
  await untilNoDrafts(app);
});

test("the text can be had when its record has been deleted since", async ({ app }) => {
  await app.open(`/notes/${ideas.id}`, [ideas]);
  await draft(app, { Body: "Veil and rings" });
  await app.open("/today", [{ ...ideas, deleted: true, updatedAt: NOW }]);
  await app.tap("Continue unsaved note, Ideas");
  await expect(app.group("What you had not saved")).toContainText("Veil and rings");
  await app.tap("Back");
  await expect(offers(app)).toHaveCount(1);
});

test("a crash of the screen keeps the draft", async ({ page }) => {
  const app = new Driver(page);
  await app.open(`/notes/${ideas.id}`, [mara, portrait, ideas]);
  await app.type({ Body: "Veil and rings" });
  await app.tap("Open shoot");
  await page.evaluate(() => {
    crypto.randomUUID = () => {
      throw new Error("Broken");
    };
  });
  await app.tap("Edit");
  await app.button("Go to Today").waitFor();
  await page.evaluate(() => delete crypto.randomUUID);
  await app.tap("Go to Today");
  await app.tap("Continue unsaved note");
  await expect(app.field("Body")).toHaveValue("Veil and rings");
});

test("garbled drafts and those of another version crash nothing", async ({ app }) => {
  const common = { params: {}, subject: "", before: {}, writtenAt: 0, creates: [] };
  const after = { notes: "Bring a veil", date: "soon", slots: [7], checklists: [{}], mood: "Airy" };
  await app.open();
  await storedDrafts(app, [
    { id: "garbled", after: 7 },
    { ...common, id: "fields", thing: "shoot", screen: "NewShoot", after },
    { ...common, id: "screen", thing: "album", screen: "NewAlbum", after: { cover: "Linen" } },
  ]);
  await app.open();
  await expect(offers(app)).toHaveCount(2);
  await app.tap("Continue unsaved shoot");
  await expect(app.field("Notes")).toHaveValue("Bring a veil");
  await expect(app.group("Could not be filled in")).toContainText("Airy");
  await app.open();
  await app.tap("Continue unsaved album");
  await expect(app.sheet()).toContainText("Linen");
});
