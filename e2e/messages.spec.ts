import { sampleStudio } from "@/dev/sampleStudio";
import { TODAY } from "@/dev/testing/records";

import { expect } from "./support/app";
import { test } from "./support/standIn";

/** Keeps links from opening, and gives a function that lists them. */
async function catchLinks({ page }) {
  await page.evaluate(() => {
    window.opened = [];
    window.open = (link) => window.opened.push(link);
  });
  return async () => (await page.evaluate(() => window.opened)).map((link) => new URL(link));
}

test("a wedding's confirmation leaves in two taps, as it was reworded on another device", async ({
  standIn,
}) => {
  const [tablet, phone] = [await standIn.device(), await standIn.device()];
  await tablet.tap("Studio details");
  await tablet.type({ "How to pay": "Account 12 & 34" });
  await tablet.tap("Save");
  await tablet.goTo("Messages");
  await tablet.tap("Booked");
  await tablet.field("Text").press("Control+Home");
  await tablet.page.keyboard.type("Hooray, a");
  await tablet.tap("Shoot");
  await tablet.page.keyboard.type("!");
  await expect(tablet.group("Preview")).toContainText("Hooray, a portrait shoot! Hi Alex,");
  await tablet.tap("Save");
  await tablet.goTo("Settings");
  for (const app of [tablet, phone]) {
    await app.tap("Sync now");
    await expect(app.text(/^(Everything is synced|Synced\.)/)).toBeVisible();
  }

  await phone.open(
    `/shoots/new?clientId=sample-client-4&date=${new Date().getFullYear() + 2}-06-19`,
  );
  await phone.choice("Wedding").click();
  await phone.choice("Confirmed").click();
  await phone.type({ Price: "3000", Deposit: "750" });
  await phone.tap("Save");
  await expect(phone.button("Send “Booked”")).toBeVisible();
  const links = await catchLinks(phone);
  await phone.tapAll("Message", "Text +1 202 555 0138");
  await expect(phone.text("Opened as a text")).toBeVisible();
  const [link] = await links();
  expect(link.protocol + link.pathname).toBe("sms:+12025550138");
  expect(link.searchParams.get("body")).toMatch(
    /^Hooray, a wedding! Hi Amara and Tom,.*deposit of \$750, due on \w+day \d+ [\w ]+\.\nHow to pay: Account 12 & 34/s,
  );
  await expect(phone.button("Send “Booked”")).toBeHidden();
});

test("how to pay can be added from a message that needs it", async ({ app }) => {
  await app.open("/messages");
  await app.tapAll("Booked", /^Add how to pay/);
  await app.type({ "How to pay": "In cash" });
  await app.tap("Save");
  await expect(app.group("Preview")).toContainText("How to pay: In cash");
});

test("a reminder shows in Needs attention until it is taken back, and a greeting stays", async ({
  app,
}) => {
  await app.open("/needs-attention?about=balance", sampleStudio(TODAY));
  await catchLinks(app);
  await app.tapAll("Remind", "Change greeting");
  await app.type({ "Call them": "Jo" });
  await app.tapAll("Save", "E-mail");
  await expect(app.button(/Reminded 12 Jun$/)).toBeVisible();
  await app.tap("Remind");
  await expect(app.field("Message")).toHaveValue(/^Hi Jo,/);
  await app.tapAll("History", "Take back, Payment due, Today");
  await expect(app.text("Marked as not sent")).toBeVisible();
  await app.open("/needs-attention?about=balance");
  await expect(app.button(/Reminded 4 Jun$/)).toBeVisible();
});

test("moving and delivering offer their message, and Undo takes the offer back", async ({
  app,
}) => {
  await app.open("/shoots/sample-shoot-5", sampleStudio(TODAY));
  await app.tap("Edit");
  await app.setDay("Date", "2 August 2027");
  await app.tapAll("Save", "Send “Moved”");
  await expect(app.field("Message")).toHaveValue(/new details.*\nDate: Monday 2 August\n/);

  await app.open("/shoots/sample-shoot-9");
  await app.tapAll("Mark delivered", "Save");
  await expect(app.button("Send “Pictures ready”")).toBeInViewport();
  await app.tap("Undo");
  await expect(app.button("Send “Pictures ready”")).toBeHidden();
});

test("a mini-session day goes through its families, and goes on where it was left", async ({
  app,
}) => {
  await app.open("/mini-sessions/sample-miniDay-0", sampleStudio(TODAY));
  const links = await catchLinks(app);
  await app.tap("Message");
  await app.choice("See you soon").click();
  await app.tap(/^Text /);
  await expect(app.field("Message")).toHaveValue(/^Hi Mateo,\s+Not long now.*10:00–10:20/s);
  await app.tapAll("Close", "Message", /^Text /);
  await expect(app.sheet()).toBeHidden();
  expect((await links()).map(({ pathname }) => pathname)).toEqual(["+12025550159", "+12025550166"]);
});
