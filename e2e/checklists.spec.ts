import { client, template } from "@/dev/testing/records";

import { expect, test } from "./support/app";

// Scrolling under a drag goes by the frames of the real clock.
test.use({ startTime: null });

async function storedItems(app, title) {
  await app.tap("Save");
  await expect(app.button("Save")).toHaveCount(0);
  await app.open("/settings");
  const { records } = JSON.parse(await app.download("Export backup"));
  return records
    .find((record) => record.title === title)
    .items.filter(({ deleted }) => !deleted)
    .map(({ text }) => text);
}

test("items are typed, pasted, deleted, dragged and moved", async ({ app, page }) => {
  await app.open("/checklists");
  await app.tap("New checklist");
  await app.field("Item").click();
  await page.keyboard.type("Lens");
  await page.keyboard.press("Home");
  await page.keyboard.press("Enter");
  await expect(page.locator(":focus")).toHaveValue("");
  await page.keyboard.type("Body");
  await app.field("Item").last().click();
  await page.keyboard.press("Enter");
  await expect(page.locator(":focus")).toHaveValue("");
  await page.keyboard.insertText("- Flash\n- Cards\n- Tape");
  await app.tap("Delete Tape");
  await app.tap("Save");
  await expect(app.alert()).toHaveText("Give the checklist a title.");
  await app.type({ Title: "Kit" });

  await app.drag(app.button("Move Body"), { down: 118, holdFor: 500 });
  await app.tap("Move Cards");
  await app.tap("Move up");
  await app.tap("Close");
  expect(await storedItems(app, "Kit")).toEqual(["Lens", "Flash", "Cards", "Body"]);
});

test("a long list scrolls while an item is dragged to its edge", async ({ app, page }) => {
  const long = template("Long", ...Array.from({ length: 200 }, (_, number) => `Thing ${number}`));
  await app.open(`/checklists/${long.id}`, [long]);
  await app.button("Move Thing 0").hover();
  await page.mouse.down();
  await page.waitForTimeout(500);
  await page.mouse.move(45, 830, { steps: 15 });
  await expect
    .poll(async () => (await app.button("Move Thing 20").boundingBox()).y)
    .toBeLessThan(400);
  await page.mouse.up();
  expect((await storedItems(app, "Long")).indexOf("Thing 0")).toBeGreaterThan(20);
});

test("lists attached while booking can be added to and taken from", async ({ app, page }) => {
  await app.open("/shoots/new", [client("Mara Lind"), template("Kit", "Body", "Lens")]);
  await app.chooseClient("Mara Lind");
  await app.attach("Kit", "Wedding");
  await app.tap("Save");
  await expect(app.button("Wedding, No items yet")).toBeVisible();
  await app.tap("Kit");
  await app.field("New item").pressSequentially("Ladder\n");
  await app.field("New item").fill(`Tape\n${"x".repeat(301)}`);
  await expect(app.alert()).toContainText("at most 300 characters");
  await expect(app.field("New item")).toHaveValue(/^Tape/);
  await app.field("New item").clear();
  await app.button("Remove Body").dblclick({ delay: 30 });
  await app.box("Ladder").click();
  await expect(app.text("1/2 done")).toBeVisible();
  await app.tap("Undo");
  await expect(app.text("1/3 done")).toBeVisible();
  await page.reload();
  await expect(app.box("Ladder")).toBeChecked();
});
