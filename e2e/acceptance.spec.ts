import { client, payment, shoot, template } from "@/dev/testing/records";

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
  await app.open("/statistics");
  await expect(app.group("By shoot type")).toContainText("Newborn1 shoot£450");
});

test("8. ticking a shoot's checklist leaves the template unticked", async ({ app }) => {
  const booked = shoot(mara);
  await app.open(`/shoots/${booked.id}`, [
    mara,
    booked,
    template("Wedding kit", "Two bodies", "Flash", "Cards"),
  ]);
  await app.tap("Add to plan");
  await app.attach("Wedding kit");
  await app.tap("Wedding kit");
  await app.box("Flash").click();
  await app.tap("Back");
  await expect(app.button("Wedding kit")).toContainText("1/3 done");
  await app.tap("Add to plan");
  await app.attach("Wedding kit");
  await expect(app.button("Wedding kit, 0/3 done")).toBeVisible();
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

test("10. Statistics adds up the month and lists what is unpaid", async ({ app }) => {
  const zoe = client("Zoë Hart");
  const paid = shoot(mara, { date: "2027-06-01", price: 500 });
  await app.open("/more", [
    mara,
    zoe,
    paid,
    payment(paid, 500),
    shoot(zoe, { date: "2027-06-30", price: 300 }),
  ]);
  await app.tap("Statistics");
  await expect(app.group("Booked revenue")).toContainText("£800");
  await expect(app.group("Received")).toContainText("£500");
  await expect(app.group("Remaining")).toContainText("£300");
  await expect(app.button(/June 2027, Portrait/)).toHaveText([/Zoë Hart/]);
  await app.tap("Zoë Hart");
  await expect(app.group("Remaining balance")).toContainText("£300");
});

test("11. Dark redraws every screen, and is kept after a restart", async ({ app, page }) => {
  const white = "rgb(255, 255, 255)";
  await app.open("/settings");
  await expect(app.choice("System")).toBeChecked();
  await app.choice("Dark").click();
  await expect(app.heading("Settings")).toHaveCSS("color", white);
  await app.tap("Back");
  for (const tab of ["Calendar", "Shoots", "Clients", "More", "Today"]) {
    await app.tab(tab);
    await expect(app.heading(tab)).toHaveCSS("color", white);
  }
  await page.reload();
  await expect(app.group("Travel")).toHaveCSS("background-color", "rgb(30, 30, 32)");

  // With the app's code held back, this is what the launch looks like.
  await page.route("**/_expo/**", (route) =>
    route.fulfill({ contentType: "text/javascript", body: "" }),
  );
  await page.reload();
  await expect(page.locator("html")).toHaveCSS("background-color", "rgb(18, 18, 18)");
});

test("12. a note reaches a second device; offline, Sync now says so and keeps it", async ({
  deployment,
  signedInDevice,
}) => {
  const { url } = await deployment.start();
  const [a, b] = [
    await signedInDevice(url, deployment.codes),
    await signedInDevice(url, deployment.codes),
  ];
  await a.goTo("Workspace");
  await a.tap("Add note");
  await a.type({ Title: "Scout the pier" });
  await Promise.all([a.page.waitForResponse("**/sync"), a.tap("Save")]);

  await b.tap("Sync now");
  await b.goTo("Workspace");
  await expect(b.button("Scout the pier")).toBeVisible();

  await b.page.context().setOffline(true);
  await b.goTo("Settings");
  await b.tap("Sync now");
  await expect(b.text(/^Sync failed/)).toBeVisible();
  await b.goTo("Workspace");
  await expect(b.button("Scout the pier")).toBeVisible();
});
