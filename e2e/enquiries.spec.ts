import { client, enquiry, record } from "@/dev/testing/records";

import { expect, test } from "./support/app";

const fullDay = record("package", {
  typeId: "type-wedding",
  name: "Full day",
  price: 3000,
  deposit: 750,
  minutes: 480,
});

test("an enquiry for next August changes no total, and is quoted, followed up and booked", async ({
  app,
  page,
}) => {
  await app.open("/more", [fullDay, client("Mara Lind")]);
  await app.tapAll("Enquiries", "Add enquiry");
  await app.addClientInline("Lena Voss");
  await app.setDay("Date", "12 August 2028");
  await expect(app.text("You are free")).toBeVisible();
  for (const name of ["Wedding", /^Full day/, "Instagram"]) await app.choice(name).click();
  await app.field("Notes").fill("In the orchard");
  await app.tap("Save");
  await expect(app.text("Follow up on 15 June")).toBeVisible();
  await app.tap("Quote");
  await expect(app.field("Message")).toHaveValue(/12 August 2028.*Full day.*£3,000.*£750/s);
  await app.choice("PDF").click();
  await app.tap("Share PDF");
  await expect(app.text("Quoted today")).toBeVisible();
  await app.tap("Lena Voss");
  await expect(app.group("Total booked")).toContainText("£0");

  await app.open("/shoots/new?date=2028-08-12");
  await app.chooseClient("Mara Lind");
  await expect(app.text("Open enquiry: Lena Voss has asked about this day.")).toBeVisible();
  await app.tapAll("Date", "Saturday 12 August 2028, 1 enquiry", "Close", "Discard");
  await expect(app.button("1 enquiry to follow up")).toBeHidden();

  await page.clock.setSystemTime("2027-06-15T06:00:00Z");
  await app.open("/today");
  await app.tapAll("1 enquiry to follow up", "Later", "For a week");
  await expect(app.text("All caught up")).toBeVisible();
  await app.tap("Back");
  await app.tab("Shoots");
  await app.tapAll("1 enquiry", "Lena Voss", "Didn't book", "Reopen", "Book this shoot");
  await expect(app.field("Deposit")).toHaveValue("750");
  await app.tap("Save");
  await expect(app.heading("Shoot")).toBeVisible();
  await app.tapAll("Undo", "Book this shoot", "Save");

  await expect(app.text("10:00–18:00 · Wedding · Full day")).toBeVisible();
  await expect(app.text("In the orchard")).toBeVisible();
  await app.tap("Lena Voss");
  await expect(app.group("Total booked")).toContainText("£3,000");
  await expect(app.group("Enquiries")).toContainText("Booked");
});

test("booking an enquiry that has no date asks for the day first", async ({ app }) => {
  const lena = client("Lena Voss");
  const asked = enquiry(lena);
  await app.open(`/enquiries/${asked.id}`, [lena, asked]);
  await app.tapAll("Book this shoot", "Saturday 26 June 2027", "Save");
  await expect(app.heading("Shoot")).toBeVisible();
  await expect(app.text("Saturday 26 June 2027")).toBeVisible();
});
