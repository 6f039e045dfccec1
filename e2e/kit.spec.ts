import { client, items, record, shoot, template } from "@/dev/testing/records";

import { expect, test } from "./support/app";
import { violationsOn } from "./support/axe";

const mara = client("Mara Lind");
const portrait = shoot(mara);

test.use({ hasTouch: true, reducedMotion: "reduce" });

/** Each taps twice at one spot, and lets the first tap's result be drawn in between. */
const HANDS = {
  async mouse(page, x, y, between) {
    await page.mouse.click(x, y);
    await between();
    await page.mouse.down({ clickCount: 2 });
    await page.mouse.up({ clickCount: 2 });
  },
  async finger(page, x, y, between) {
    const device = await page.context().newCDPSession(page);
    // The touches carry their own times, so a slow machine can't pull them apart.
    const start = Date.now() / 1000;
    const touch = (type, after, touchPoints = []) =>
      device.send("Input.dispatchTouchEvent", { type, touchPoints, timestamp: start + after });
    await touch("touchStart", 0, [{ x, y }]);
    await touch("touchEnd", 0.01);
    await between();
    await touch("touchStart", 0.06, [{ x: x + 3, y: y + 3 }]);
    await touch("touchEnd", 0.07);
  },
};

for (const [name, tapTwice] of Object.entries(HANDS)) {
  async function doubleTap(control, result) {
    await control.hover();
    const { x, y, width, height } = await control.boundingBox();
    await tapTwice(control.page(), x + width / 2, y + height / 2, () => result.waitFor());
  }

  test.describe(`a double tap by ${name}`, () => {
    // The stand-in clock would stamp events with the time at which they are handled.
    test.use({ startTime: null });

    test("on a time, Attach or Save presses nothing beneath", async ({ app, page }) => {
      await app.open("/shoots/new", [mara, template("Kit", "Body")]);
      await app.chooseClient("Mara Lind");
      await doubleTap(app.button("Start"), app.field("Type a time"));
      await doubleTap(app.button("11:15"), app.button(/^Start, 11:15/));
      await expect(app.sheet()).toHaveCount(0);
      await app.tap("Attach checklist");
      await app.box("Kit").click();
      await doubleTap(app.button("Attach"), page.getByRole("main"));
      await expect(app.sheet()).toHaveCount(0);
      await expect(page.locator("input:focus, textarea:focus")).toHaveCount(0);
      await doubleTap(app.button("Save"), app.heading("Shoot"));
      await app.tap("Back");
      await expect(app.heading("Today")).toBeVisible();
    });

    test("on an item's × removes that item alone", async ({ app }) => {
      const kit = template("Kit", "Body", "Lens", "Flash");
      const packed = { shootId: portrait.id, title: "Kit", items: items("Body", "Lens", "Flash") };
      const list = record("shootChecklist", packed);
      await app.open(`/shoot-checklists/${list.id}`, [mara, portrait, kit, list]);
      await doubleTap(app.button("Remove Body"), app.text("0/2 done"));
      await app.box("Flash").tap();
      await app.box("Lens").tap();
      await expect(app.text("2/2 done")).toBeVisible();

      await app.open(`/checklists/${kit.id}`);
      await doubleTap(app.button("Delete Body"), app.field("Item").first().getByText("Lens"));
      await app.tap("Add item");
      await expect(app.field("Item")).toHaveCount(3);
    });

    test("on Delete neither answers its question nor undoes it", async ({ app }) => {
      await app.open("/clients", [mara, client("Ines Duarte")]);
      await app.tapAll("Mara Lind", "More actions");
      await doubleTap(app.button(/^Delete/), app.sheet());
      await app.text(/^Delete.*\?$/).click();
      await doubleTap(app.button(/^Delete/, app.sheet()), app.heading("Clients"));
      await expect(app.button("Mara Lind")).toHaveCount(0);
      await app.tap("Undo");
      await expect(app.button("Mara Lind")).toBeVisible();
    });

    test("on More actions leaves it open, and on its item acts once", async ({ app }) => {
      await app.open(`/shoots/${portrait.id}`, [mara, portrait]);
      await doubleTap(app.button("More actions"), app.button("Cancel shoot"));
      await doubleTap(app.button("Cancel shoot"), app.button("Restore to planned"));
      await expect(app.sheet()).toHaveCount(0);
      await app.tap("Undo");
      await expect(app.text("Planned")).toBeVisible();
    });

    test("on a month's arrow moves two months", async ({ app }) => {
      await app.open("/calendar");
      const month = app.button(/choose a month/);
      const opening = await month.textContent();
      await doubleTap(app.button("Next month"), month.filter({ hasNotText: opening }));
      for (let back = 0; back < 2; back++) await app.button("Previous month").press("Enter");
      await expect(month).toHaveText(opening);
    });
  });
}

test("a touch on the shade closes a sheet, and presses nothing behind it", async ({
  app,
  page,
}) => {
  await app.open("/calendar");
  const { x, y } = await app.button("New shoot").boundingBox();
  await app.tap("Monday 21 June 2027");
  await app.sheet().waitFor();
  await page.touchscreen.tap(x + 22, y + 22);
  await app.tap("Next month");
  await expect(app.button(/^July 2027/)).toBeVisible();
});

test("Escape closes a menu that was drawn again, and gives the focus back", async ({
  app,
  page,
}) => {
  await app.open(`/shoots/${portrait.id}`, [mara, portrait]);
  await app.button("More actions").press("Enter");
  await expect(app.button("Duplicate")).toBeFocused();
  await page.emulateMedia({ colorScheme: "dark" });
  await expect(app.text("Duplicate")).toHaveCSS("color", "rgb(255, 255, 255)");
  await page.keyboard.press("Escape");
  await expect(page.getByRole("menu")).toHaveCount(0);
  await expect(app.button("More actions")).toBeFocused();
});

test("Undo is reached above an open sheet, by finger and by keyboard", async ({ app, page }) => {
  await app.open("/calendar", [record("dayOff", { from: "2027-06-21", to: "2027-06-21" })]);
  await app.tap("Monday 21 June 2027");
  const undo = app.button("Undo", app.sheet());
  for (const takeBack of [() => undo.tap(), () => undo.press("Enter")]) {
    await app.tap("Time off", app.sheet());
    await app.tap("Delete time off");
    await app.button("Take time off").waitFor();
    await takeBack();
  }
  await app.tap("Time off", app.sheet());
  await app.tap("Delete time off");
  await app.button("Take time off").waitFor();
  await app.tap("Close");
  await expect(page.getByRole("status")).toContainText("Time off deleted");
  await app.tap("Monday 21 June 2027");
  await expect(app.button("Close")).toBeFocused();
  expect(await violationsOn(page)).toEqual([]);
});

test("a word in the search bar is selected by a double click, and cleared", async ({
  app,
  page,
}) => {
  await app.open("/clients", [mara, client("Ines Duarte")]);
  await expect(app.button(/clear/i)).toHaveCount(0);
  await app.tap("Search");
  await page.keyboard.type("mara");
  await page.getByRole("searchbox").dblclick({ position: { x: 12, y: 22 } });
  await page.keyboard.type("ines");
  await expect(page.getByRole("searchbox")).toHaveValue("ines");
  await app.tap("Clear search");
  await expect(app.button("Mara Lind")).toBeVisible();
});
