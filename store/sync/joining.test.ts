import assert from "node:assert/strict";
import { beforeEach, test } from "node:test";

import { Device, syncInTurn, World } from "@/dev/testing/world";
import { adopt } from "@/domain/edits";
import { changeSettings, pinCurrency, setSetting, settingsOf } from "@/domain/settings";
import { overruledCurrency } from "@/domain/sync/accountSettings";
import { bringBackValue, newConflicts } from "@/domain/sync/earlierVersions";

import { readLink, tokenFor } from "./link";

let world, desk, phone;

const choose = (device, settings) => device.apply(changeSettings({}, settings));
const pin = (device, symbol) => device.apply((studio) => pinCurrency(studio, symbol));
const currencies = () => [desk, phone].map(({ studio }) => settingsOf(studio).currency);

beforeEach(async () => {
  world = new World();
  [desk] = await world.devices(1);
  await (phone = new Device(world)).start();
});

for (const [how, giveEuro] of Object.entries({
  chosen: () => choose(desk, { currency: "€" }),
  "taken from a device": () => pin(desk, "€"),
})) {
  for (const symbol of ["$", "₹"]) {
    test(`a phone's own ${symbol} never replaces an account's € that was ${how}`, async () => {
      await giveEuro().then(() => desk.sync());
      await pin(phone, symbol);
      await phone.signIn();
      await syncInTurn(phone, desk);
      assert.deepEqual([currencies(), newConflicts(phone.studio)], [["€", "€"], []]);
    });
  }
}

test("a phone's own symbol goes to an account that has none", async () => {
  await pin(phone, "$");
  await phone.signIn();
  await syncInTurn(phone, desk);
  assert.deepEqual(currencies(), ["$", "$"]);
});

for (const [how, change] of Object.entries({
  chosen: setSetting("currency", "$"),
  "stored by version 1.0": adopt({
    kind: "settings",
    id: "settings-currency",
    updatedAt: "2027-06-12T06:01:00.000Z",
    deleted: false,
    currency: "$",
  }),
})) {
  test(`a symbol that was ${how} waits for the user's word`, async () => {
    await choose(desk, { currency: "€" }).then(() => desk.sync());
    await phone.apply(() => [change]);
    await phone.signIn();
    await syncInTurn(phone, desk);
    assert.deepEqual(currencies(), ["€", "€"]);
    await phone.apply(bringBackValue(overruledCurrency(phone.studio)));
    await syncInTurn(phone, desk);
    assert.deepEqual(currencies(), ["$", "$"]);
  });
}

test("merged into another account, a device adds only the details that it lacks", async () => {
  await choose(desk, { studioName: "Harbour Light", howToPay: "Account 1", studioDetails: "Old" });
  await choose(desk, { studioDetails: "" }).then(() => desk.sync());
  await phone.signIn("other@example.com");
  await choose(phone, {
    studioName: "Test",
    howToPay: "Account 2",
    studioDetails: "Pier 4",
    defaultTravelMinutes: 20,
  });
  await phone.sync();
  await phone.signIn(undefined, "merge");
  await syncInTurn(phone, desk);
  for (const { studio } of [phone, desk]) {
    const { studioName, howToPay, studioDetails, defaultTravelMinutes } = settingsOf(studio);
    assert.deepEqual(
      [studioName, howToPay, studioDetails, defaultTravelMinutes],
      ["Harbour Light", "Account 1", "Pier 4", 20],
    );
  }
  assert.ok(newConflicts(phone.studio).some(({ values }) => values.howToPay === "Account 2"));
});

test("signing in to the same account again leaves the newer setting to win", async () => {
  await phone.signIn();
  await phone.account.signOut();
  await choose(desk, { studioName: "Harbour" }).then(() => desk.sync());
  await choose(phone, { studioName: "Harbour Light" });
  await phone.signIn();
  await syncInTurn(phone, desk);
  assert.equal(settingsOf(desk.studio).studioName, "Harbour Light");
});

test("a token serves only the sign-in that it came with", async () => {
  const { secrets, storage } = desk.services;
  const link = await storage.transact(readLink);
  assert.ok(await tokenFor(secrets, link));
  assert.equal(await tokenFor(secrets, { ...link, id: "another" }), undefined);
});
