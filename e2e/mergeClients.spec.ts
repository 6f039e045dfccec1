import { client, shoot } from "@/dev/testing/records";

import { expect, test } from "./support/app";

const mara = client("Mara Lind", { phone: "+46 70 111 22 33" });
const twin = client("Mara", { phone: "+46701112233", email: "mara@example.com" });
const STUDIO = [mara, twin, shoot(mara, { price: 800 }), shoot(twin, { price: 300 })];

test("two clients are merged from a client's page, and Undo parts them", async ({ app }) => {
  await app.open(`/clients/${mara.id}`, STUDIO);
  await app.tapAll("More actions", "Merge clients");
  await app.tap("Mara", app.sheet());
  await app.tap("Merge");
  await expect(app.group("Total booked")).toContainText("£1,100");
  await expect(app.text("mara@example.com")).toBeVisible();
  await app.tap("Undo");
  await expect(app.group("Total booked")).toContainText("£800");
});

test("the duplicate-number warning merges, with what was just typed", async ({ app }) => {
  await app.open(`/clients/${twin.id}`, STUDIO);
  await app.tap("Edit");
  await app.type({ "Social handle": "@mara", Birthday: "20/12" });
  await app.tap("Merge the two");
  await app.tap("Merge");
  await expect(app.group("Total booked")).toContainText("£1,100");
  await expect(app.text("@mara")).toBeVisible();
  await expect(app.text("20 December")).toBeVisible();
  await app.tap("Back");
  await app.tab("Clients");
  await expect(app.button(/^Mara/)).toHaveCount(1);
});

test("a shoot that was imported twice is merged from Today, and Undo parts the two", async ({
  app,
}) => {
  const first = shoot(mara, { price: 800, createdAt: "2027-01-01T10:00:00.000Z" });
  const second = shoot(mara, {
    price: 900,
    createdAt: "2027-01-02T10:00:00.000Z",
    twinOf: first.id,
  });
  await app.open("/today", [mara, first, second]);
  await app.tap(/^1 shoot imported twice/);
  await app.sheet().getByRole("radio", { name: "£800" }).click();
  await app.tap("Merge");
  await expect(app.group("Planned earnings")).toContainText("£800");
  await app.tap("Undo");
  await expect(app.group("Planned earnings")).toContainText("£1,700");
});
