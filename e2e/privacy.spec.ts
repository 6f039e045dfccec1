import { TEST_LOGIN } from "@/dev/standIn/standIn";

import { expect } from "./support/app";
import { test } from "./support/standIn";

test("an account is deleted from a borrowed browser, whose own studio and sign-in stay as they were", async ({
  standIn: { url, codes, device },
  signedInDevice,
}) => {
  const lostPhone = await device();
  const app = await signedInDevice(url, codes, "friend@example.com");
  await app.open("/notes/new");
  await app.field("Title").fill("A friend's note");
  await app.tap("Save");
  await expect(app.heading("Today")).toBeVisible();

  await app.open("/privacy");
  await expect(app.text(/^Version \d+\.\d+\.\d+$/)).toBeVisible();
  await expect(app.group("Privacy policy")).toContainText("whoever hosts the server can read it");
  await expect(app.button("Delete an account")).toContainText(`${url}/delete-account`);

  await app.open("/delete-account");
  await app.field("E-mail").fill(TEST_LOGIN);
  await app.tap("Send code");
  async function answer(code, label) {
    await app.field("Code").fill(code);
    await app.tap("Delete account");
    await app.tap(label, app.sheet());
  }
  await app.field("Code").waitFor();
  const code = codes.get(TEST_LOGIN);
  await answer(code === "000000" ? "111111" : "000000", "Delete account");
  await expect(app.text(/code is wrong/)).toBeVisible();
  await answer(code, "Cancel");
  await expect(app.text(/Nothing was deleted/)).toBeVisible();
  await app.page.route("**/account", (route) => route.abort(), { times: 1 });
  await answer(code, "Delete account");
  await expect(app.text(/can't be reached. Another try needs a new code/)).toBeVisible();
  await expect(lostPhone.button("Sign out")).toBeVisible();

  await app.tap("Resend code");
  await expect(app.text("A new code is on its way")).toBeVisible();
  await answer(codes.get(TEST_LOGIN), "Delete account");
  await expect(app.text("Account deleted")).toBeVisible();
  await expect(lostPhone.button("Sign in again")).toBeVisible();

  await app.open("/settings");
  await expect(app.group("Sync")).toContainText(
    /Sync is on.*friend@example.com.*No changes waiting/,
  );
  await app.goTo("Workspace");
  await expect(app.button("A friend's note")).toBeVisible();
  await expect(app.button("Places to scout")).toBeHidden();
});
