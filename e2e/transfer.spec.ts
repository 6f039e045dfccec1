import { client, payment, record, shoot, slots } from "@/dev/testing/records";
import { workbookOf } from "@/dev/testing/workbooks";

import { expect, test } from "./support/app";
import { test as siteTest, untilKept } from "./support/site";

const mara = client("Mara Lind");
const booked = shoot(mara, { price: 800 });

async function choose(app, name, content) {
  const [chooser] = await Promise.all([
    app.page.waitForEvent("filechooser"),
    app.tap("Choose file"),
  ]);
  await chooser.setFiles({
    name,
    mimeType: "application/octet-stream",
    buffer: Buffer.from(content),
  });
}

test("contacts are ticked, imported, known the second time, and undone", async ({ app }) => {
  const cards = ["Noor Aziz", "The Dentist"]
    .map((name) => `BEGIN:VCARD\nVERSION:3.0\nFN:${name}\nEND:VCARD\n`)
    .join("");
  await app.open("/clients");
  await app.tap("Import clients");
  await choose(app, "all.vcf", cards);
  await app.box("The Dentist").click();
  await app.button("Import").dblclick();
  await expect(app.text("Imported 1 client")).toBeVisible();
  await choose(app, "all.vcf", cards);
  await expect(app.group("Preview")).toHaveText("Adds 1 client1 is already here.");
  for (const name of ["Import", "Undo", "Close"]) await app.tap(name);
  await expect(app.button(/No shoots yet/)).toHaveText([/Noor Aziz/]);
});

test("a spreadsheet's columns are corrected and its questions answered", async ({ app }) => {
  await app.open("/shoots", [mara]);
  await app.tap("Import shoots");
  await choose(app, "jobs.csv", "Client;Date;Honorar;Mood\nmara lind;03/04/2027;249,50;Airy\n");
  for (const name of ["Columns", "Honorar"]) await app.tap(name);
  await app.choice("Price").click();
  await app.tap("Close");
  await app.box("Add the other columns to the notes").click();
  await expect(app.button("Import")).toBeDisabled();
  await app.choice("Thursday 4 March 2027").click();
  await app.choice("Yes").click();
  await app.tap("Import");
  await expect(app.text("Imported 1 shoot and 1 payment")).toBeVisible();
  await app.tap("Done");
  await app.choice("Past").click();
  await app.tap("Mara Lind, Thursday 4 March 2027, Other, £249.50, completed, paid");
  await expect(app.group("Notes")).toContainText("Mood: Airy");
});

test("a workbook brings its sheets of shoots, once told which column is right", async ({ app }) => {
  const headings = ["Client", "Date", "Time", "Price", "Paid", "Payment status"];
  await app.open("/import");
  await choose(
    app,
    "year.xlsx",
    workbookOf({
      Summer: [headings, ["Noor Aziz", [46600, "d/m/yy"], "sunset", 900, 300, "Paid in full"]],
      Autumn: [headings, ["Eva Berg", [46660, "d/m/yy"], [0.375, "h:mm"], 400]],
      Lenses: [
        ["Name", "Serial"],
        ["35 mm", 4471],
      ],
    }),
  );
  await app.choice("Paid: 300").click();
  await app.tap("Import");
  await expect(app.text("Imported 2 clients, 2 shoots and 1 payment")).toBeVisible();
});

siteTest(
  "offline, a workbook fills in a shoot and leaves a rough price to check",
  async ({ site, startBrowser }) => {
    const workbook = workbookOf({
      Bookings: [
        ["Client", "Date", "Time", "Price", "Paid", "Location"],
        ["Mara Lind", "2027-06-12", "10:00", 950, 200, "Old Mill"],
        ["Noor Aziz", "2027-06-12", "15:00", "TBC", "", ""],
      ],
      Gear: [
        ["Item", "Serial"],
        ["Lens", "A1"],
      ],
    });
    const app = await startBrowser();
    await app.open("/today", [mara, booked]);
    await untilKept(app);
    site.stop();
    await app.open("/import");
    await choose(app, "studio.xlsx", workbook);
    await expect(app.box("Bookings")).toBeChecked();
    await expect(app.box("Gear")).not.toBeChecked();
    await expect(app.text(/Fills in: amount paid, location/)).toBeVisible();
    await app.box(/Change the price from £800 to £950/).click();
    await app.tap("Import");
    await expect(app.text(/^Imported 1 client.*, with changes to 1 shoot$/)).toBeVisible();
    await app.open();
    await expect(app.group("Planned earnings")).toContainText("£950");
    await expect(app.text("Price?")).toBeVisible();
    await app.tapAll("1 imported shoot to check", "Noor Aziz", "Right as it is");
    await expect(app.button("Right as it is")).toHaveCount(0);
  },
);

test("an event on a day that has a shoot starts unticked", async ({ app }) => {
  const event = (title, day) =>
    `BEGIN:VEVENT\nUID:${day}\nSUMMARY:${title}\nDTSTART:${day}T120000Z\nEND:VEVENT\n`;
  await app.open("/import", [mara, booked]);
  await choose(
    app,
    "work.ics",
    `BEGIN:VCALENDAR\n${event("Garden", 20270612)}${event("Wedding with Mara Lind", 20270619)}END:VCALENDAR`,
  );
  await expect(app.box("Garden")).not.toBeChecked();
  await expect(app.box("Mara Lind, 19 Jun 2027 · 14:00–15:00 · Wedding")).toBeChecked();
  await app.tap("Import");
  await expect(app.text("Imported 1 shoot")).toBeVisible();
});

test("after deleting all, bad files change nothing and the backup brings everything back", async ({
  app,
}) => {
  await app.open("/settings", [mara, booked]);
  const backup = await app.download("Export backup");
  for (const name of ["Delete all local data", "Delete everything", "Import"]) await app.tap(name);
  for (const [content, message] of [
    [backup.slice(0, -9), /cut off/],
    ["", /empty/],
    ["<html>", /not a file that can/],
  ]) {
    await choose(app, "backup.json", content);
    await expect(app.alert()).toHaveText(message);
  }
  await choose(app, "backup.json", backup);
  await app.tap("Import");
  await expect(app.text("Imported 1 client and 1 shoot")).toBeVisible();
  await expect(app.button("Undo")).toHaveCount(0);
  await app.open();
  await expect(app.group("Planned earnings")).toContainText("£800");
});

test("a backup brings back what was deleted since, but only when ticked", async ({ app }) => {
  await app.open("/import", [{ ...mara, deleted: true, updatedAt: "2027-06-12T05:00:00.000Z" }]);
  const records = [{ ...mara, updatedAt: "2027-06-01T05:00:00.000Z" }];
  await choose(app, "backup.json", JSON.stringify({ app: "shutterday", format: 1, records }));
  await expect(app.button("Import")).toBeDisabled();
  await app.box("Also bring back 1 client").click();
  await expect(app.group("Preview")).toContainText("Brings back 1 client");
  for (const name of ["Import", "Done"]) await app.tap(name);
  await app.open("/clients");
  await expect(app.button("Mara Lind")).toBeVisible();
});

test("the preview shows what a shoot's row says was paid", async ({ app }) => {
  await app.open("/import");
  await choose(
    app,
    "jobs.csv",
    "Client,Date,Time,Fee,Paid,Status\nEva,2027-08-01,9,500,120,Cancelled\n",
  );
  await expect(app.text("1 Aug 2027 · 09:00–10:00 · £500 · £120 paid · cancelled")).toBeVisible();
});

test("spreadsheets and calendars are exported", async ({ app }) => {
  await app.open("/export", [mara, booked]);
  expect(await app.download("Shoots")).toContain("2027-06-12,10:00,11:00,Mara Lind");
  expect(await app.download("All shoots")).toContain("SUMMARY:Portrait: Mara Lind");
});

test("the shoots file brings back namesakes, payments and a mini-session day", async ({ app }) => {
  const namesake = client("Mara Lind");
  const { typeId, date, travelMinutes, deposit } = booked;
  await app.open("/settings", [
    mara,
    booked,
    namesake,
    shoot(namesake),
    payment(booked, 100),
    payment(booked, 200),
    record("miniDay", {
      typeId,
      date,
      travelMinutes,
      deposit,
      title: "Minis",
      price: 90,
      slots: slots("14:00-14:20", "14:30-14:50"),
    }),
  ]);
  await app.tap("Export for other apps");
  const file = await app.download("Shoots");
  for (const name of ["Back", "Delete all local data", "Delete everything", "Import"])
    await app.tap(name);
  await choose(app, "shoots.csv", file);
  await expect(app.text("12 Jun 2027 · Mini-session day · 2 slots")).toBeVisible();
  await app.tap("Import");
  await expect(
    app.text("Imported 2 clients, 1 mini-session day, 2 shoots and 2 payments"),
  ).toBeVisible();
  await choose(app, "shoots.csv", file);
  await expect(app.group("Preview")).toHaveText("Nothing to add3 are already here.");
});

test("another currency is named, and mixed ones wait for an answer", async ({ app }) => {
  const inEuros = "Client,Date,Time,Fee\nEva,2027-08-01,9,€500\n";
  await app.open("/import");
  await choose(app, "jobs.csv", inEuros);
  await expect(app.text(/amounts are in €, but your currency is £/)).toBeVisible();
  await choose(app, "jobs.csv", `${inEuros}Jon,2027-08-02,9,£300\n`);
  await expect(app.text(/mixes currencies/)).toBeVisible();
  await expect(app.button("Import")).toBeDisabled();
  await app.choice("Count them as £").click();
  await expect(app.text("1 Aug 2027 · 09:00–10:00 · £500")).toBeVisible();
  await expect(app.button("Import")).toBeEnabled();
});

test("a deleted client is restored with their shoots, and a month on Today offers a backup", async ({
  app,
  page,
}) => {
  await app.open(`/clients/${mara.id}`, [mara, booked]);
  await app.tapAll("More actions", "Delete client");
  await app.tap("Delete shoots too");
  await expect(app.text("No shoots today")).toBeVisible();
  await expect(app.button("Export backup")).toHaveCount(0);
  await app.open("/settings/recently-deleted");
  await app.tap("Restore");
  await app.tap("Back");
  await expect(app.group("Planned earnings")).toContainText("£800");

  await page.clock.setSystemTime("2027-07-13T10:00:00Z");
  await app.open();
  await app.download("Export backup");
  await expect(app.button("Export backup")).toHaveCount(0);
});
