import { client, shoot } from "@/dev/testing/records";

import { expect, test } from "./support/app";

const mara = client("Mara Lind");

test("1. a fresh install shows an empty day", async ({ app }) => {
  await app.open("/");
  await expect(app.text("No shoots today")).toBeVisible();
  await expect(app.group("Planned earnings")).toHaveText(/£0$/);
  await expect(app.group("Travel")).toHaveText("Travel0 min");
});

test("2. a duplicate phone number warns, and still saves", async ({ app }) => {
  await app.open("/clients");
  await app.tap("Add client");
  await app.type({ Name: "Mara Lind", Phone: "+46 70 111 22 33" });
  await app.tap("Save");
  await app.tap("Back");
  await app.tap("New client");
  await app.type({ Name: "Jon Lind", Phone: "+46701112233" });
  await expect(app.text("Another client uses this number: Mara Lind")).toBeVisible();
  await app.tap("Save");
  await app.tap("Back");
  await expect(app.button(/Lind/)).toHaveText([/Jon Lind/, /Mara Lind/]);
});

test("3 and 4. a shoot is booked for today, and its deposit is paid", async ({ app, page }) => {
  await app.open("/today", [mara]);
  await app.tap("New shoot");
  await app.chooseClient("Mara Lind");
  await app.type({ Price: "800", Deposit: "200", "Amount paid": "0", "Travel minutes": "30" });
  await app.tap("Save");
  await app.tap("Back");
  await expect(app.button(/Mara Lind/)).toContainText("Unpaid");
  await expect(app.group("Planned earnings")).toContainText("£800");
  await expect(app.group("Travel")).toContainText("30 min");

  await app.tap(/Mara Lind/);
  await app.tap("Record payment");
  await app.type({ Amount: "200" });
  await app.tap("Save");
  await expect(app.text("Deposit paid")).toBeVisible();
  await expect(app.group("Remaining balance")).toContainText("£600");
  await page.reload();
  await expect(app.group("Remaining balance")).toContainText("£600");
});

test("5. three slots make a busy day", async ({ app }) => {
  await app.open("/shoots/new", [mara]);
  await app.chooseClient("Mara Lind");
  await app.setSlot(1, "10:00", "11:00");
  await app.tap("Add slot");
  await app.tap("Add slot");
  await app.tap("Save");
  await expect(app.group("3 slots")).toContainText(/10:00–11:00.*11:00–12:00.*12:00–13:00/);
  await app.tap("Back");
  await app.tab("Calendar");
  const clear = "rgba(0, 0, 0, 0)";
  await expect(app.button("Saturday 12 June 2027, today, 3 slots, busy")).not.toHaveCSS(
    "background-color",
    clear,
  );
  await expect(app.button("Sunday 13 June 2027")).toHaveCSS("background-color", clear);
});

test("6. overlapping slots block the save", async ({ app }) => {
  await app.open("/shoots/new", [mara]);
  await app.chooseClient("Mara Lind");
  await app.setSlot(1, "10:00", "11:00");
  await app.tap("Add slot");
  await app.setSlot(2, "10:30", "11:30");
  await app.tap("Save");
  await expect(app.alert()).toHaveText("Slots can't overlap: this one overlaps slot 1.");
  await expect(app.heading("New shoot")).toBeVisible();
});

test("7. a type added while booking is there for the next shoot", async ({ app }) => {
  await app.open("/shoots/new", [mara]);
  await app.chooseClient("Mara Lind");
  await app.tap("Add type");
  await app.type({ "Type name": "Newborn", Price: "450" });
  await app.tap("Save");
  await app.tap("Back");
  await app.tap("New shoot");
  await expect(app.choice("Newborn")).toBeVisible();
});

test("9. a client is swiped away, and the shoot is kept", async ({ app }) => {
  await app.open("/clients", [mara, shoot(mara)]);
  await app.drag(app.button("Mara Lind"), { right: -140 });
  await app.tap("Delete");
  await app.tap("Keep shoots");
  await expect(app.text("No clients yet")).toBeVisible();
  await app.tab("Shoots");
  await expect(app.button("Deleted client")).toBeVisible();
});
