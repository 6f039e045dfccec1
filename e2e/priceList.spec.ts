import { client, payment, record, shoot } from "@/dev/testing/records";

import { expect, test } from "./support/app";

const mara = client("Mara Lind");

test("a package from the price list fills a booking, with the studio's tax", async ({ app }) => {
  await app.open("/more", [mara]);
  await app.tapAll("Settings", "Studio details");
  await app.type({ "Tax name": "VAT", "Tax rate": "20" });
  await app.choice("Added on top").click();
  await app.tapAll("Save", "Back", "Price list", "Add package, Wedding");
  await app.type({ Name: "Full day", Price: "3200", Hours: "8", Deposit: "25" });
  await app.tapAll("Use 25%: £800", "Save", "Corporate event");
  await app.box("Hide when booking").click();
  await app.tap("Save");
  await expect(app.button("Corporate event, Hidden")).toBeVisible();

  await app.open("/shoots/new");
  await expect(app.choice("Corporate event")).toHaveCount(0);
  await expect(app.group("Package")).toHaveCount(0);
  await app.choice("Wedding").click();
  await app.choice("Full day · £3,200").dblclick();
  await expect(app.field("Deposit")).toHaveValue("800");
  await expect(app.text("With VAT 20%, the price comes to £3,840.")).toBeVisible();
  await app.choice("Portrait").click();
  await expect(app.field("Price")).toHaveValue("");
  await expect(app.button("End")).toContainText("11:00");
  await app.choice("Wedding").click();
  await app.choice("Full day · £3,200").click();
  await app.type({ Deposit: "50%" });
  await expect(app.field("Deposit")).toHaveValue("1600");
  await app.chooseClient("Mara Lind");
  await app.tap("Save");
  await expect(app.text("10:00–18:00 · Wedding · Full day")).toBeVisible();

  await app.tap("Edit");
  await app.choice("Full day · £3,200").click();
  await expect(app.field("Price")).toHaveValue("3200");
  await app.tap("Save");
  await expect(app.text("10:00–18:00 · Wedding")).toBeVisible();
});

test("a package gives a mini-session day its price and the length of its slots", async ({
  app,
}) => {
  const mini = { typeId: "type-portrait", name: "Mini", price: 150, deposit: 0, minutes: 15 };
  await app.open("/mini-sessions/new", [record("package", mini)]);
  await app.choice("Mini · £150").click();
  await expect(app.field("Price a slot")).toHaveValue("150");
  await app.tap("Make slots");
  await expect(app.field("Minutes each")).toHaveValue("15");
});

test("the editor dates a new payment, and asks about a refund and the instalments", async ({
  app,
}) => {
  const instalments = [{ id: "second", amount: 400, dueOn: "2027-07-01" }];
  const booked = shoot(mara, { date: "2027-08-01", price: 1000, status: "confirmed", instalments });
  await app.open(`/shoots/${booked.id}`, [
    mara,
    booked,
    payment(booked, 300, { date: "2027-01-10" }),
    payment(booked, -100, { takesOff: 100 }),
  ]);
  await app.tap("Edit");
  await app.type({ Price: "900", "Amount paid": "250" });
  await app.tapAll("£50 more paid on, Sat 12 June 2027", /day 13 June 2027/);
  await expect(app.alert()).toContainText("future");
  await app.tapAll("£50 more paid on", /day 10 June 2027/, "Date", /day 8 August 2027/);
  await app.tapAll("Save", "Yes, count it once", "Move instalments");
  await app.heading("Shoot").waitFor();

  await app.open("/settings");
  const { records } = JSON.parse(await app.download("Export backup"));
  for (const fields of [
    // The refund had come off the instalment, and is not asked for again.
    { price: 900, instalments: [{ ...instalments[0], amount: 300, dueOn: "2027-07-08" }] },
    { amount: 50, date: "2027-06-10" },
    { amount: -100, takesOff: 0 },
  ]) {
    expect(records).toContainEqual(expect.objectContaining(fields));
  }
});
