import { sampleStudio } from "@/dev/sampleStudio";
import { TODAY } from "@/dev/testing/records";

import { expect, test } from "./support/app";

test("a new studio's card leads to three pages, and stays away once dismissed", async ({ app }) => {
  await app.open();
  await expect(app.button("Add shoot")).toBeInViewport();
  for (const [offer, page, way] of [
    ["Bring your work along", "Import", "Close"],
    ["Set what you charge", "Price list", "Back"],
    ["Connect your devices", "Sign in", "Close"],
  ]) {
    await app.tap(offer);
    await expect(app.heading(page)).toBeVisible();
    await app.tap(way);
  }
  await app.tap("Put these tips away");
  await expect(app.heading("Make it yours")).toBeHidden();
  // Shoots waits for the whole studio, as the card does.
  await app.open("/shoots");
  await app.tab("Today");
  await expect(app.text("No shoots today")).toBeVisible();
  await expect(app.heading("Make it yours")).toBeHidden();
});

test("all of More is above the tabs of a small phone", async ({ app, page }) => {
  const statusBar = 20;
  await page.setViewportSize({ width: 375, height: 667 - statusBar });
  await app.open("/more", sampleStudio(TODAY));
  await expect(app.button("Invoices")).toBeVisible();
  const last = await app.button("Editing queue").boundingBox();
  const tabs = await page.getByRole("tablist").boundingBox();
  expect(last.y + last.height).toBeLessThanOrEqual(tabs.y);
});
