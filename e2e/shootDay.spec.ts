import { client, shoot, slots, template } from "@/dev/testing/records";

import { expect, test } from "./support/app";
import { openThenGoOffline } from "./support/offline";

test.use({
  permissions: ["clipboard-read", "clipboard-write", "geolocation"],
  geolocation: { latitude: 59.33, longitude: 18.07 },
});

const amara = client("Amara Okafor", { phone: "+44 7700 900123" });

async function copied(app) {
  await app.tap("Copy");
  await expect(app.text("Copied")).toBeVisible();
  return app.page.evaluate(() => navigator.clipboard.readText());
}

test("with no network: a wedding abroad that runs past midnight", async ({ app, page }) => {
  const zoe = client("Zoë Hart");
  await openThenGoOffline(app, "/today", [
    amara,
    zoe,
    template("Kit", "Flash", "Cards"),
    shoot(zoe, {
      date: "2027-06-13",
      slots: slots("01:15-02:00"),
      travelMinutes: 30,
      coordinates: { latitude: 40.7, longitude: -73.99 },
    }),
  ]);
  await app.tap("New shoot");
  await app.chooseClient("Amara Okafor");
  await app.choice("Wedding").click();
  await app.setSlot(1, "15:00", "17:00");
  await app.tap("Add slot");
  await app.setSlot(2, "20:00", "01:00");
  await app.tap("Add coordinates");
  await app.type({
    Location: "Central Park",
    "Travel minutes": "45",
    Coordinates: "140, 73",
    Notes: "Difficult uncle",
  });
  await app.tap("Save");
  await expect(app.alert()).toHaveText([/end must be after the start/, /Enter a latitude/]);
  await app.box("Ends next day").click();
  await app.type({ Coordinates: "40.7812° N, 73.9665° W" });
  await expect(app.group("Light")).toContainText(
    /Daylight 05:2[3-5]–20:2[7-9].*Central Park, in New York time/,
  );
  await expect(app.text(/^15 minutes short: this booking ends at 01:00/)).toBeVisible();
  await app.attach("Kit");
  await app.tap("Save");

  await app.tap(/^Central Park, 45 min travel · Sunset 20:2/);
  await expect(app.group("Light")).toContainText("Golden hour");
  await app.tapAll("Close", "Message");
  const message = await copied(app);
  expect(message).toContain("15:00–17:00 and 20:00–01:00 next day\nPlace: Central Park");
  await app.tap("Share");
  const file = await app.download("Confirmation as a calendar file");
  expect(file).toContain("DTEND:20270613T050000Z");
  expect(message + file).not.toMatch(/uncle|Zoë/);

  await app.tap("Back");
  await app.tap("Checklist, 0/2 done");
  await app.tap("Back");
  await expect(app.text("Leave by 14:15")).toBeVisible();
  await expect(app.text("New York time, 20:15 on your clock")).toBeVisible();
  await expect(app.text(/^15 minutes short: Amara Okafor/)).toBeVisible();
  await page.evaluate(
    () => void (window.open = (link) => (window.opened = [...(window.opened ?? []), link])),
  );
  await app.tapAll("Text", "Text +44 7700 900123");
  await app.tap("Directions");
  expect(await page.evaluate(() => window.opened)).toEqual([
    expect.stringContaining("sms:+447700900123?&body=Hi%20Amara%2C%0A%0ANot%20long%20now"),
    "https://maps.apple.com/?daddr=40.7812%2C-73.9665",
  ]);
});

test("a home place gives the light, time off warns, and the editor remembers", async ({ app }) => {
  const earlier = {
    date: "2027-05-01",
    typeId: "type-wedding",
    slots: slots("12:00-20:00"),
    price: 3000,
    deposit: 900,
  };
  await app.open("/settings", [
    amara,
    shoot(amara, {
      ...earlier,
      location: "Tromsø Cathedral",
      travelMinutes: 55,
      coordinates: { latitude: 69.65, longitude: 18.96 },
    }),
  ]);
  await app.tap("Home place");
  await app.tap("Use my position");
  await expect(app.field("Coordinates")).toHaveValue("59.33, 18.07");
  await app.tap("Save");
  await app.tap("Back");
  await expect(app.group("Light")).toContainText(/Daylight 03:3.*At home/);

  await app.tab("Calendar");
  await app.tap("Monday 21 June 2027");
  await app.tap("Take time off");
  await app.setDay("From", "22 June 2027");
  await expect(app.button("To, 22 Jun 2027")).toBeVisible();
  await app.setDay("From", "21 June 2027");
  await app.setDay("To", "23 June 2027");
  await app.type({ Reason: "Midsummer" });
  await app.tap("Save");
  await app.button("Time off: Midsummer").waitFor();
  for (const name of ["Close", "Tuesday 22 June 2027, time off", "Add shoot"]) await app.tap(name);
  await expect(app.text(/^You have time off \(Midsummer\)/)).toBeVisible();

  await app.choice("Wedding").click();
  await app.tap("Same as last time, £3,000 · £900 deposit · 8 h");
  await expect(app.button("End")).toContainText("18:00");
  await expect(app.field("Deposit")).toHaveValue("900");
  await app.type({ Location: "tromso" });
  await app.tap("Tromsø Cathedral");
  await expect(app.field("Travel minutes")).toHaveValue("55");
  await expect(app.group("Light")).toContainText("Midnight sun");
  await expect(app.button("Keep the coordinates")).toHaveCount(0);
  await app.type({ Location: "Tromsø Cathedral Café, Rome" });
  await expect(app.group("Light")).toContainText("At home");
  await app.tap("Keep the coordinates");
  await expect(app.group("Light")).toContainText("Midnight sun");
});

test("a border town's clock can be chosen, and is remembered with the place", async ({ app }) => {
  await app.open("/today", [
    amara,
    shoot(amara, { date: "2027-05-01", location: "Tornio church" }),
  ]);
  await app.tap("New shoot");
  await app.chooseClient("Amara Okafor");
  await app.tap("Add coordinates");
  await app.type({ Location: "Tornio church", Coordinates: "59.33, 18.07" });
  await expect(app.group("Time zone")).toHaveCount(0);
  await app.type({ Coordinates: "65.85, 24.15" });
  await expect(app.group("Light")).toContainText(/Daylight 00:.*in Stockholm time/);
  await app.tap("Tornio church");
  await expect(app.field("Coordinates")).toHaveValue("65.85, 24.15");
  await app.choice("Helsinki time").click();
  await app.tap("Save");
  await app.button("Share").waitFor();

  await app.open("/shoots/new");
  await app.type({ Location: "torn" });
  await app.tap("Tornio church");
  await expect(app.group("Light")).toContainText(/Daylight 01:.*in Helsinki time/);
  await app.tap("Change coordinates");
  await expect(app.choice("Helsinki time")).toBeChecked();
});

test("a place with no name goes by its coordinates", async ({ app }) => {
  const pinned = shoot(amara, { coordinates: { latitude: 59.33, longitude: 18.07 } });
  await app.open(`/shoots/${pinned.id}`, [amara, pinned]);
  await expect(app.text("59.33, 18.07")).toBeVisible();
});
