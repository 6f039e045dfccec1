import { client, items, record, shoot, slots, timedItems } from "@/dev/testing/records";

import { expect, test } from "./support/app";

/** A phone's status bar and home bar, which a browser lacks. */
const SYSTEM_BARS = 47 + 34;

const amara = client("Amara Okafor and Tom Featherstonehaugh", { phone: "+44 7700 900123" });

test("on a crowded day, the current slot's buttons are in the first screenful until it ends", async ({
  app,
  page,
}) => {
  const [preparations, ceremony, party] = slots("10:00-12:00", "14:00-15:00", "19:00-02:00");
  const wedding = shoot(amara, {
    slots: [preparations, ceremony, { ...party, endsNextDay: true }],
    location: "The Orangery at Lakeside Manor, by the east gate",
    coordinates: { latitude: 59.33, longitude: 18.07 },
    travelMinutes: 55,
    status: "confirmed",
    price: 3000,
  });
  await app.open("/today", [
    amara,
    wedding,
    shoot(amara, { slots: slots("09:00-09:45"), location: "Studio" }),
    record("shootChecklist", { shootId: wedding.id, title: "Kit", items: items("Flash") }),
    record("shootChecklist", {
      shootId: wedding.id,
      title: "Run sheet",
      items: timedItems(
        "10:00 Getting ready with the bridesmaids and both mothers",
        "14:00 Ceremony and signing @ The Church of St Mary and All Saints",
      ),
    }),
    record("dayOff", { from: wedding.date, to: wedding.date }),
    record("shoot", { date: "unreadable" }),
    ...[10, 11, 12].map((day) =>
      record("reminder", {
        title: `Due on the ${day}th`,
        dueAt: `2027-06-${day}T10:00:00Z`,
        done: false,
      }),
    ),
  ]);
  await expect(app.group("Reminders").getByRole("checkbox")).toHaveAccessibleName(
    "Due on the 12th",
  );
  await app.tap("2 more reminders");
  await expect(app.sheet().getByRole("checkbox")).toHaveCount(3);

  const openAt = async (time) => {
    await page.clock.setSystemTime(`2027-06-${time}:00+02:00`);
    await app.open();
  };
  for (const time of ["12T08:00", "12T11:00", "12T13:35", "12T23:00", "13T00:05"]) {
    await openAt(time);
    const button = await app.button("Directions").boundingBox();
    const tabs = await page.getByRole("tablist").boundingBox();
    expect(button.y + button.height, time).toBeLessThanOrEqual(tabs.y - SYSTEM_BARS);
  }
  await expect(app.text("Now, until 02:00")).toBeVisible();
  await expect(app.group("Needs attention")).not.toContainText("overdue");
  await page.clock.fastForward("02:00:00");
  await expect(app.text("No shoots today")).toBeVisible();
  await expect(app.button("£3,000 overdue")).toBeVisible();
});

test("what needs attention is put off, and returns", async ({ app, page }) => {
  const zoe = client("Zoë Hart");
  const done = { date: "2027-06-01", status: "completed" };
  await app.open("/today", [
    amara,
    zoe,
    shoot(amara, { ...done, price: 1000 }),
    shoot(zoe, { ...done, price: 450 }),
  ]);
  for (const name of ["£1,450 overdue, 2 clients", "Put off, Zoë Hart", "For a week"])
    await app.tap(name);
  await expect(app.button("Bring back, Zoë Hart")).toBeVisible();
  await app.tap("Back");
  await expect(app.button("£1,000 overdue")).toBeVisible();

  await page.clock.setSystemTime("2027-07-20T09:00:00Z");
  await app.open();
  await expect(app.button("£1,450 overdue")).toBeVisible();
  for (const name of ["Put off, Backup", "Until tomorrow"]) await app.tap(name);
  await expect(app.button("Export backup")).toBeHidden();
  await app.tap("Undo");
  expect(await app.download("Export backup")).toContain('"snooze"');
  await expect(app.button("Export backup")).toBeHidden();
});
