import { miniDay, series } from "@/dev/testing/miniDays";
import { client, payment, record, shoot } from "@/dev/testing/records";

import { expect, test } from "./support/app";
import { openThenGoOffline } from "./support/offline";

const NAMES = ["Ahn", "Berg", "Cole", "Diaz", "Eze", "Fox"];

test("with no network: a day of six is booked, then settled and completed in under fifteen taps", async ({
  app,
  page,
}) => {
  test.slow();
  await openThenGoOffline(app, "/calendar");
  await app.tapAll("Saturday 12 June 2027", "Plan minis");
  await app.type({ Title: "Meadow minis", "Travel minutes": "25", "Price a slot": "150" });
  await app.tap("Make slots");
  await app.type({ "How many": "25" });
  await app.tap("Make slots");
  await expect(app.alert()).toHaveText("Enter a count from 1 to 20.");
  await app.type({ "How many": "6" });
  await app.tapAll("Make slots", "Save");
  for (const name of NAMES) {
    if (name === NAMES.at(-1)) {
      await app.tap("Open times");
      await expect(app.sheet()).toContainText(/Open times:\s12:30–12:50/);
      await app.tap("Close");
    }
    await app
      .button(/, open$/)
      .first()
      .click();
    await app.search(name);
    await app.tap(`Add “${name}”`);
    await expect(app.button(`Paid, ${name}`)).toBeVisible();
  }
  await app.tapAll("Back", "Close");
  await app.tab("Today");
  await expect(app.group("Travel")).toContainText("25 min");
  await expect(app.text("Leave by 09:35")).toBeVisible();

  let taps = 0;
  await page.exposeFunction("countTap", () => taps++);
  await page.evaluate(() => addEventListener("pointerdown", () => window.countTap(), true));
  await app.tap("Meadow minis");
  await expect(app.button("Paid, Fox")).toBeInViewport();
  await app.tapAll(...NAMES.map((name) => `Paid, ${name}`), "Complete all", "Mark completed");
  await expect(app.button(/completed, paid$/, app.group("Slots"))).toHaveCount(6);
  await expect(app.group("Received")).toHaveText("Received£900");
  expect(taps).toBe(9);
});

test("a booked day runs late, swaps, moves and is rained off, each time saying who moves", async ({
  app,
}) => {
  test.slow();
  const [day, sunday] = [miniDay("sat"), miniDay("sun", { date: "2027-06-13", location: "Barn" })];
  const clients = NAMES.slice(0, 4).map((name) => client(name));
  const shoots = clients.map((family, position) =>
    shoot(family, {
      miniDayId: day.id,
      location: day.location,
      slots: [day.slots[position]],
      price: 150,
    }),
  );
  const reminders = shoots.map(({ id }) =>
    record("reminder", {
      title: "Send previews",
      dueAt: "2027-06-20T08:00:00Z",
      shootId: id,
      done: false,
    }),
  );
  await app.open("/mini-sessions/sat", [
    day,
    sunday,
    ...clients,
    ...shoots,
    ...reminders,
    payment(shoots[1], 150),
  ]);

  await app.tapAll("Actions for Ahn", "Mark completed");
  await expect(app.button(/Ahn, completed/)).toBeVisible();
  await app.tap("Running late");
  await app.type({ "Minutes late": "15" });
  await app.tap("See who moves");
  await expect(app.text(/^Berg: 10:30 → 10:45\sCole: 11:00 → 11:15\sDiaz/)).toBeVisible();
  await app.tapAll("Move", "Undo");
  await expect(app.button("10:30–10:50, Berg")).toBeVisible();

  await app.tapAll("Actions for Berg", "Swap", "Cole", "Move");
  await expect(app.button("11:00–11:20, Berg")).toBeVisible();
  await app.tapAll("Actions for Diaz", "Move", "10:00");
  await expect(app.text("Diaz: 11:30 → 13 Jun 2027, 10:00, Barn")).toBeVisible();
  await app.tapAll("Move", "Move reminders");
  await expect(app.button("11:30–11:50, open")).toBeVisible();

  await app.tap("Edit");
  await app.setDay("Date", "19 June 2027");
  await app.tap("Save");
  await expect(app.text(/Done, and not moved: Ahn\.$/)).toBeVisible();
  await app.tap("Move");
  await expect(app.text("Move 2 reminders too?")).toBeVisible();
  await app.tap("Move reminders");
  await expect(app.group("Done on 12 Jun 2027")).toContainText("Ahn");

  await app.tapAll("11:00–11:20, Berg", "Edit");
  await app.addClientInline("Gray");
  await app.tap("Save");
  await expect(app.text("Whose is the £150 paid?")).toBeVisible();
  await app.tapAll("Book a new shoot", "Cancel, keep the money");
  await expect(app.button("Gray")).toBeVisible();
  await app.tap("Minis");
  await expect(app.button("11:00–11:20, Gray, planned, unpaid")).toBeVisible();
  await expect(app.button("11:00–11:20, Berg, cancelled, paid")).toBeVisible();
});

test("a sheet has all the rows that fit the screen before it slides up", async ({ app, page }) => {
  const slots = series("10:00", 10).map((span, order) => ({ id: `slot-${order}`, ...span, order }));
  const families = slots.flatMap((slot) => {
    const family = client(`Family ${slot.order}`);
    return [family, shoot(family, { miniDayId: "sat", slots: [slot] })];
  });
  await app.open("/mini-sessions/sat", [miniDay("sat", { slots }), ...families]);
  await app.tap("Actions for Family 0");
  const rowCounts = await page.evaluateHandle(() => {
    const counts = [];
    new MutationObserver(() => {
      const { length } = document.querySelectorAll("[aria-label^=Swap] [aria-label^=Family]");
      if (length > 0 && length !== counts.at(-1)) counts.push(length);
    }).observe(document.body, { subtree: true, childList: true });
    return counts;
  });
  await app.tap("Swap");
  await expect(app.button("Family 9", app.sheet())).toBeInViewport();
  expect(await rowCounts.jsonValue()).toEqual([9]);
});
