import { client, NOW, payment, shoot, slots } from "@/dev/testing/records";

import { expect, test } from "./support/app";

const mara = client("Mara Lind");
const portrait = shoot(mara, { price: 800, deposit: 200, location: "Rosendal Garden" });

test("booking a known client takes four taps, and finds a free hour", async ({ app }) => {
  await app.open("/today", [mara, portrait]);
  for (const name of ["New shoot", "Client", "Mara Lind", "Save"]) await app.tap(name);
  await expect(app.text("Saturday 12 June 2027")).toBeVisible();
  await expect(app.text("11:00–12:00 · Portrait")).toBeVisible();
});

test("the deposit and the balance are recorded without typing, and can be undone", async ({
  app,
}) => {
  await app.open("/today", [mara, portrait]);
  await app.tap(/^10:00.*Mara Lind/);
  await app.tap("Record payment");
  await app.choice("Deposit £200").click();
  await app.tap("Save");
  await app.tap("Record payment");
  await app.choice("Full balance £600").click();
  await app.tap("Save");
  await expect(app.text("Paid")).toBeVisible();
  await app.tap("Undo");
  await expect(app.group("Remaining balance")).toContainText("£600");
});

test("a double tap on Save makes one shoot and one new client", async ({ app }) => {
  await app.open("/shoots/new");
  await app.addClientInline("Ines Duarte");
  await app.type({ Price: "100", "Amount paid": "40" });
  await app.button("Save").evaluate((save) => [save.click(), save.click()]);
  await app.tap("Back");
  await app.tab("Clients");
  await expect(app.button("Ines Duarte")).toContainText("1 shoot · owes £60");
});

test("bad input is scrolled to, explained and kept", async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 480 });
  await app.open("/shoots/new", [mara]);
  await app.type({ Price: "800", Deposit: "900", Notes: "East gate" });
  await app.tap("Save");
  await expect(app.text("Choose a client.")).toBeInViewport();
  await app.chooseClient("Mara Lind");
  await app.tap("Save");
  await expect(app.text("The deposit can't be more than the price.")).toBeInViewport();
  await expect(app.field("Notes")).toHaveValue("East gate");
  await app.type({ Price: "1.200,50" });
  await expect(app.alert()).toHaveCount(0);
  await app.tap("Save");
  await expect(app.text("Price £1,200.50")).toBeVisible();
});

test("a clash names the other shoot and its time, and does not block", async ({ app }) => {
  await app.open("/shoots/new", [mara, portrait]);
  await app.addClientInline("Zoë Hart");
  await app.tap("Start");
  await app.tap("10:30");
  await expect(app.text("Clashes with Mara Lind (Portrait), 10:00–11:00.")).toBeVisible();
  await app.tap("Save");
  await expect(app.text("10:30–11:30 · Portrait")).toBeVisible();
});

test("closing and going back ask before they drop edits", async ({ app, page }) => {
  await app.open();
  await app.tap("New shoot");
  await app.type({ Location: "Pier 4" });
  await page.goBack();
  await app.tap("Keep editing");
  await expect(app.field("Location")).toHaveValue("Pier 4");
  await expect(page).toHaveURL(/shoots\/new/);
  await app.tap("Close");
  await app.tap("Discard");
  await expect(app.text("No shoots today")).toBeVisible();
  await expect(page).toHaveURL(/today/);
});

test("a duplicate is planned and unpaid, and stored only on Save", async ({ app }) => {
  const done = shoot(mara, { price: 300, status: "completed", slots: slots("14:00-15:30") });
  await app.open(`/shoots/${done.id}`, [mara, done, payment(done, 300)]);
  await app.tapAll("More actions", "Duplicate");
  await expect(app.button("Date")).toContainText("13 June");
  await app.tap("Close");
  await app.tapAll("More actions", "Duplicate");
  await app.setDay("Date", "3 March 2028");
  await app.tap("Save");
  await app.tap("Mara Lind");
  await expect(app.button("Portrait")).toHaveText([
    /Mar3.*£300.*PlannedUnpaid/,
    /Jun12.*CompletedPaid/,
  ]);
});

test("statuses move as allowed, and a delete can be undone", async ({ app }) => {
  await app.open(`/shoots/${portrait.id}`, [mara, portrait]);
  await app.tap("Mark completed");
  await app.tap("More actions");
  await expect(app.page.getByRole("menuitem")).toHaveText([/Duplicate/, /Delete/]);
  await app.tap("Close menu");
  await app.tap("Undo");
  await app.tapAll("More actions", "Cancel shoot");
  await app.tap("Restore to planned");
  await app.tapAll("More actions", "Delete");
  await app.tap("Delete", app.sheet());
  await expect(app.text("No shoots today")).toBeVisible();
  await app.tap("Undo");
  await expect(app.group("Planned earnings")).toContainText("£800");
});

test("a double tap on a status does not press its neighbour", async ({ app }) => {
  await app.open(`/shoots/${portrait.id}`, [mara, portrait]);
  await app.button("Mark confirmed").dblclick({ delay: 100 });
  await expect(app.text("Confirmed")).toBeVisible();
});

test("Back neither drops a typed payment nor leaves a question behind", async ({ app, page }) => {
  await app.open("/shoots", [mara, portrait]);
  await app.tap("Mara Lind");
  await app.tap("Record payment");
  await app.type({ Amount: "123" });
  await page.goBack();
  await app.tap("Keep editing");
  await app.tap("Save");
  await expect(app.button("Undo")).toBeVisible();
  await app.tap("Edit");
  await expect(app.button("Undo")).toHaveCount(0);
  await app.tap("Close");
  await app.tapAll("More actions", "Delete");
  await page.goBack();
  await expect(app.heading("Shoots")).toBeVisible();
});

test("a booking can be made by keyboard alone", async ({ app, page }) => {
  async function tabTo(control) {
    await control.waitFor();
    for (let step = 0; step < 40; step++) {
      if (await control.evaluate((element) => element === document.activeElement)) break;
      await page.keyboard.press("Tab");
    }
    await expect(control).toBeFocused();
  }
  await app.open("/today", [mara]);
  for (const [control, keys] of [
    [app.button("New shoot"), "\n"],
    [app.button("Client"), "\n"],
    [page.getByRole("searchbox"), "mara lind\n"],
    [app.choice("Wedding"), " "],
    [app.button("Start"), "\n"],
    [app.field("Type a time"), "2330\n"],
    [app.button("Start"), "\n"],
    [app.field("Type a time"), "1130\n"],
    [app.field("Price"), "2400"],
    [app.button("Save"), "\n"],
  ]) {
    await tabTo(control);
    await page.keyboard.type(keys, { delay: 20 });
  }
  await expect(app.button("Mara Lind")).toBeVisible();
  await expect(app.text("11:30–12:30 · Wedding")).toBeVisible();
});

test("completing a shoot that is still to come asks first", async ({ app }) => {
  await app.open(`/shoots/${portrait.id}`, [mara, { ...portrait, date: "2027-06-13" }]);
  await app.tap("Mark completed");
  await app.tap("Not yet");
  await expect(app.text("Planned")).toBeVisible();
});

test("the largest amount is shown whole in its field", async ({ app }) => {
  await app.open("/shoots/new");
  await app.type({ Price: "9999999.99" });
  expect(await app.field("Price").evaluate((field) => field.scrollWidth - field.clientWidth)).toBe(
    0,
  );
});

test("a new client is not taken for a longer name, and gets a phone on the spot", async ({
  app,
  page,
}) => {
  const kathleen = client("Kathleen Moss", { phone: "+46 70 111 22 33" });
  await app.open("/shoots/new", [kathleen]);
  await app.tap("Client");
  await app.search("Lee");
  await page.keyboard.press("Enter");
  await app.tap("Add “Lee”");
  await app.field("Phone").fill("\u202d+46701112233\u202c");
  await expect(app.field("Phone")).toHaveValue("+46701112233");
  await expect(app.text("Another client uses this number: Kathleen Moss")).toBeVisible();
  await app.tap("Save");
  await app.tap("Lee");
  await expect(app.text("+46701112233")).toBeVisible();
});

test("the type follows the client until one is chosen", async ({ app }) => {
  const ines = client("Ines Duarte");
  const event = shoot(ines, { typeId: "type-corporate-event" });
  await app.open("/shoots/new", [mara, portrait, ines, event]);
  await app.chooseClient("Ines Duarte");
  await expect(app.choice("Corporate event")).toBeChecked();
  await app.choice("Corporate event").click();
  await app.chooseClient("Mara Lind");
  await expect(app.choice("Corporate event")).toBeChecked();
});

test("pasted names fill a slot each, and a clash far down the page is in view", async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 390, height: 500 });
  await app.open("/shoots/new", [mara, shoot(mara, { slots: slots("21:00-22:00") })]);
  await app.field("Participant").fill([..."ABCDEFGHIJ"].join("\n"));
  await expect(app.field("Participant").last()).toHaveValue("J");
  await app.setTime("Start", "21:00", app.group("Slot 10"));
  await app.type({ Notes: "East gate" });
  await expect(app.text(/^Clashes with Mara Lind/)).toBeInViewport({ ratio: 1 });
});

test("a slot after midnight is asked about, and can end the evening's", async ({ app }) => {
  const wedding = shoot(mara, { slots: slots("14:00-15:00", "19:00-23:30") });
  await app.open(`/shoots/${wedding.id}`, [mara, wedding]);
  await app.tap("Edit");
  await app.tap("Add slot");
  await app.setSlot(3, "00:00", "00:30");
  for (const name of ["Save", "Keep editing", "Join to the slot above"]) await app.tap(name);
  await app.setTime("Start", "21:00", app.group("Slot 2"));
  await app.tap("Save");
  await expect(app.text(/21:00–02:30 next day/)).toBeVisible();
});

test("completing a future shoot in the editor asks first, and can be undone", async ({ app }) => {
  await app.open(`/shoots/${portrait.id}`, [mara, { ...portrait, date: "2027-06-13" }]);
  await app.tap("Edit");
  await app.choice("Completed").click();
  await app.tap("Save");
  await app.tap("Mark completed", app.sheet());
  await app.tap("Undo");
  await expect(app.button("Mark completed")).toBeVisible();
  await expect(app.text("Planned")).toBeVisible();
});

test("Undo on a shoot that was booked as completed keeps the booking", async ({ app }) => {
  await app.open("/shoots/new", [mara]);
  await app.chooseClient("Mara Lind");
  await app.choice("Completed").click();
  await app.tapAll("Save", "Undo");
  await expect(app.button("Mark confirmed")).toBeVisible();
});

test("a new client gets a phone in a mini-session's slot too", async ({ app }) => {
  const kathleen = client("Kathleen Moss", { phone: "+46 70 111 22 33" });
  const minis = { ...shoot(kathleen), kind: "miniDay", title: "Meadow minis" };
  await app.open("/today", [kathleen, minis, shoot(kathleen)]);
  await app.tapAll("Meadow minis", /taken by your shoot with Kathleen/);
  await app.search("Ola");
  await app.type({ Phone: "+46701112233" });
  await expect(app.text("Another client uses this number: Kathleen Moss")).toBeVisible();
  await app.tapAll("Add “Ola”", "Not now", "Add “Ola”", "Book anyway", /Ola, confirmed/, "Ola");
  await expect(app.text("+46701112233")).toBeVisible();
});

test("a slot is one line, until its name needs the width", async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await app.open("/shoots/new");
  await app.field("Participant").fill("Mara\nThe Featherstonehaugh grandparents");
  expect((await app.group("Slot 1").boundingBox()).height).toBeLessThan(60);
  expect((await app.field("Participant").last().boundingBox()).width).toBeGreaterThan(200);
});

test("a shoot whose time was taken warns as it is restored", async ({ app }) => {
  const ines = client("Ines Duarte");
  const cancelled = shoot(ines, { status: "cancelled" });
  await app.open(`/shoots/${cancelled.id}`, [
    mara,
    portrait,
    ines,
    cancelled,
    shoot(ines, { deleted: true, updatedAt: NOW }),
  ]);
  await app.tap("Restore to planned");
  await expect(app.sheet()).toContainText("Clashes with Mara Lind (Portrait), 10:00–11:00.");
  await app.tap("Not now");
  await expect(app.text("Cancelled")).toBeVisible();
  await app.open("/settings");
  for (const name of ["Recently deleted", "Restore", "Restore anyway"]) await app.tap(name);
  await expect(app.text("Nothing deleted")).toBeVisible();
});
