import { client, items, payment, record, shoot, slots } from "@/dev/testing/records";

import { expect, test } from "./support/app";

const couple = client("Amara and Tom Okafor", { phone: "+44 7700 900123" });
const wedding = shoot(couple, {
  typeId: "type-wedding",
  slots: slots("11:00-12:30", "13:30-15:00", "17:00-23:00"),
  location: "Lakeside Manor",
  price: 3200,
  deposit: 800,
  notes: "Grandparents first, since they leave early.\nThe jetty is in shade after four.",
});
const list = (title) =>
  record("shootChecklist", { shootId: wedding.id, title, items: items("One") });
const STUDIO = [
  couple,
  wedding,
  payment(wedding, 800),
  payment(wedding, 400),
  list("Kit"),
  list("Groups"),
];

test("a wedding's page fits in a screen and a half, with its everyday actions first", async ({
  app,
  page,
}) => {
  await app.open(`/shoots/${wedding.id}`, STUDIO);
  for (const name of ["Call", "Message", "Directions", "Share", "Record payment", "Mark completed"])
    await expect(app.button(name)).toBeInViewport({ ratio: 1 });
  const { y, height } = await app.group("Notes").boundingBox();
  expect(y + height).toBeLessThan(1.5 * page.viewportSize().height);
});

test("a shoot starts a checklist of its own, and renames it", async ({ app }) => {
  await app.open(`/shoots/${wedding.id}`, STUDIO);
  await app.tapAll("Add to plan", "New checklist");
  await app.type({ Title: "Props" });
  await app.tap("Save");
  await app.field("New item").pressSequentially("Sparklers\n");
  await app.tapAll("More actions", "Rename");
  await app.type({ Title: "Evening" });
  await app.tapAll("Save", "Back");
  await expect(app.button("Evening, 0/1 done")).toBeVisible();
});
