import assert from "node:assert/strict";
import { test } from "node:test";

import { deviceWith } from "@/dev/testing/device";
import { client, payment, shoot, studioOf } from "@/dev/testing/records";

import { deleteClient } from "./clientEdits";
import { clientFormSchema, clientToForm } from "./clientForm";
import { accountOf } from "./clientHistory";
import { findClients, letterOf } from "./clientList";
import { phoneWarning } from "./phones";

const mara = client("Mara Lind", { phone: "+46701112233" });
const ines = client("Ines Duarte", { phone: "(202) 555-0143", email: "ines@north.example" });
const studio = studioOf(
  mara,
  ines,
  client("Zoë O’Hart"),
  client("Søren"),
  client("Gone", { phone: "555 1234", deleted: true }),
);
const found = (query, within = studio) => findClients(within, query).map(({ name }) => name);

for (const [phone, warning] of [
  ["+46 70 111 22 33", "Another client uses this number: Mara Lind"],
  ["(+46) 70-111 22 33", "Another client uses this number: Mara Lind"],
  ["070-111 22 33", "This may be the same number as Mara Lind's"],
  ["0046 (0)70 111 22 33", "This may be the same number as Mara Lind's"],
  ["+1 202 555 0143", "This may be the same number as Ines Duarte's"],
  ["+47 70 111 22 33", undefined],
  ["073-111 22 33", undefined],
  ["555 1234", undefined],
  ["", undefined],
  ["none", undefined],
]) {
  test(`the warning for "${phone}"`, () =>
    assert.equal(phoneWarning(studio, phone, "new")?.sentence, warning));
}

test("a client's own number is no duplicate", () =>
  assert.equal(phoneWarning(studio, mara.phone, mara.id)?.sentence, undefined));

test("search ignores case, accents and word order, and finds a phone by its digits", () => {
  for (const query of ["zoe", "O'HART zoë"]) assert.deepEqual(found(query), ["Zoë O’Hart"]);
  assert.deepEqual(found("soren"), ["Søren"]);
  for (const query of ["111 22", "070-111", "+4670"]) assert.deepEqual(found(query), ["Mara Lind"]);
  for (const query of ["+1 202 555 0143", "@north"])
    assert.deepEqual(found(query), ["Ines Duarte"]);
});

test("clients sort as a person would", () => {
  const names = found(
    "",
    studioOf(
      ...["Zara", "4 Seasons", "Studio 10", "Émile", "Studio 2", "eva"].map((name) => client(name)),
    ),
  );
  assert.deepEqual(names, ["Émile", "eva", "Studio 2", "Studio 10", "Zara", "4 Seasons"]);
  assert.equal(names.map(letterOf).join(""), "EESSZ#");
});

test("a name has 1 to 100 characters", () => {
  const isValid = (name) => clientFormSchema.isValidSync(clientToForm({ name }));
  assert.deepEqual([" ", "M", "📷".repeat(100), "M".repeat(101)].map(isValid), [
    false,
    true,
    true,
    false,
  ]);
});

test("shoots that were deleted with a client return with their payments on Undo", async () => {
  const booked = shoot(mara, { price: 800 });
  const device = await deviceWith([mara, booked, payment(booked, 200)]);
  const undo = await device.apply(deleteClient(mara, { withShoots: true }));
  assert.equal(accountOf(device.studio(), mara.id).shootCount, 0);
  await device.apply(undo);
  assert.deepEqual(accountOf(device.studio(), mara.id), {
    shootCount: 1,
    booked: 80000,
    owed: 60000,
  });
});
