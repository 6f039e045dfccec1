import { client, person, shoot } from "@/dev/testing/records";

import { expect, test } from "./support/app";

const ines = client("Ines Duarte");
const [today, earlier] = [shoot(ines), shoot(ines, { date: "2027-04-28" })];
const vera = person(earlier, "Vera Holm", { role: "Assistant", phone: "+44 7700 900123" });

test("people are added to a shoot, texted, and found again", async ({ app, page }) => {
  await app.open(`/shoots/${today.id}`, [ines, today, earlier, vera]);
  await expect(app.button("People")).toHaveCount(0);
  await app.tapAll("Add to plan", "Add person");
  await app.choice("Child").click();
  await app.type({ Name: "Theo", Birthday: "2 June 2027" });
  await app.tapAll(
    "Save",
    "People, Theo (10 days old)",
    "Add person",
    "Vera Holm · Assistant",
    "Save",
  );

  await page.evaluate(
    () => void (window.open = (link) => (window.opened = [...(window.opened ?? []), link])),
  );
  await app.tap("Text Vera Holm");
  expect(await page.evaluate(() => window.opened)).toEqual(["sms:+447700900123"]);

  await app.tap("Ines Duarte");
  await expect(app.group("People").getByRole("button")).toHaveText([/Theo/]);
  await app.tap(/28 April/);
  await expect(app.button("People, Theo (due in 5 weeks), assistant")).toBeVisible();

  await app.open("/clients");
  await app.search("07700 900123");
  await expect(app.button("Ines Duarte, Vera Holm · Assistant")).toBeVisible();
});
