import assert from "node:assert/strict";
import { test } from "node:test";

import { deviceWith } from "@/dev/testing/device";
import { client, formats, record, shoot, slots, studioOf } from "@/dev/testing/records";

import { OTHER_TYPE, PORTRAIT_TYPE } from "../builtIns";
import { bookMiniSlot } from "../miniDays/miniDayEdits";
import { bookingToForm } from "../shoots/bookingForm";
import { startingTypeId } from "../shoots/proposals";
import { bookShoot } from "../shoots/shootEdits";
import { copyToForm } from "../shoots/shootForm";
import { offeredTypes, typeNamed } from "../shoots/shootTypes";
import { isRemovable, removeType, saveType, typeToForm } from "../shoots/typeEdits";
import { recentlyDeleted, restoreDeleted } from "../trash";
import { filledBy, unfilled } from "./filling";
import { packageFormSchema, packageToForm, savePackage } from "./packageForm";
import { packagesOf, priceListOf } from "./packages";

const listed = (name, price, fields) =>
  record("package", { typeId: "type-portrait", name, price, deposit: 0, ...fields });
const classic = listed("Classic", 800, { deposit: 200, minutes: 90, includes: "30 pictures" });
const mara = client("Mara");
const agreed = { name: "Classic", includes: "20 pictures" };
const booked = shoot(mara, { package: agreed, price: 700, slots: slots("23:00-23:30") });
const names = (records) => records.map(({ name }) => name);

test("a package is stored as it was typed", async () => {
  const device = await deviceWith();
  const form = { ...packageToForm(classic, formats), name: " Long ", deposit: "10%", hours: "2" };
  await device.apply(savePackage(undefined, form, formats));
  const [{ name, price, deposit, minutes, includes }] = (await device.restart())
    .studio()
    .package.rows();
  assert.deepEqual(
    [name, price, deposit, minutes, includes],
    ["Long", 800, 80, 150, "30 pictures"],
  );
});

test("bad input in a package is turned down at its field", () => {
  const schema = packageFormSchema(studioOf(classic, listed("Mini", 150)), "£", classic);
  const check = (fields) => schema.validateSync({ ...packageToForm(classic, formats), ...fields });
  for (const fields of [
    { name: "" },
    { name: "mini " },
    { deposit: "801" },
    { hours: "24" },
    { hours: "1,5" },
    { minutes: "-5" },
  ])
    assert.throws(() => check(fields), { path: Object.keys(fields)[0] });
  assert.ok(check({ name: "CLASSIC" }) && check({ name: "Mini", typeId: "type-wedding" }));
});

test("a package fills the price, the deposit and a single slot's length", () => {
  const form = bookingToForm(booked, formats);
  const filled = filledBy(classic, form, formats);
  assert.deepEqual(filled, {
    price: "800",
    deposit: "200",
    slots: [{ ...form.slots[0], end: "00:30", endsNextDay: true }],
  });
  const group = { ...form, slots: slots("10:00-10:20", "10:20-10:40") };
  assert.deepEqual(filledBy(classic, group, formats).slots, group.slots);
});

test("taking a package off puts back what it replaced, but not over what was typed since", () => {
  const before = { price: "700", deposit: "", slots: bookingToForm(booked, formats).slots };
  const after = filledBy(classic, before, formats);
  assert.deepEqual(unfilled(after, { before, after }), before);
  const typed = { ...after, price: "750", slots: [{ ...after.slots[0], end: "01:00" }] };
  assert.deepEqual(unfilled(typed, { before, after }), typed);
});

test("a duplicate and a mini-session's shoot get the package as it was agreed", async () => {
  const day = { ...booked, kind: "miniDay", id: "minis", title: "Minis" };
  const device = await deviceWith([mara, classic, day]);
  await device.apply(
    bookShoot(
      "copy",
      copyToForm(device.studio(), booked, formats, () => "id"),
      "£",
    ),
  );
  await device.apply(
    bookMiniSlot(day, day.slots[0], { clientId: mara.id, newClientName: "" }, formats),
  );
  assert.deepEqual(
    device
      .studio()
      .shoot.rows()
      .map((each) => [each.package, each.price]),
    [
      [agreed, 700],
      [agreed, 700],
    ],
  );
});

test("twin types share their packages, and one whose type is missing is under Other", () => {
  const twins = ["Newborn", "newborn"].map((name) => record("shootType", { name }));
  const studio = studioOf(
    ...twins,
    listed("At home", 450, { typeId: twins[0].id }),
    listed("Studio", 300, { typeId: twins[1].id }),
    listed("Stray", 100, { typeId: "missing" }),
  );
  assert.deepEqual(names(packagesOf(studio, typeNamed(studio, "Newborn"))), ["Studio", "At home"]);
  assert.deepEqual(names(packagesOf(studio, OTHER_TYPE)), ["Stray"]);
});

test("a type's packages are removed with it, and return with it", async () => {
  const pets = record("shootType", { name: "Pets" });
  const device = await deviceWith([pets, listed("Walk", 200, { typeId: pets.id })]);
  const shown = () => priceListOf(device.studio()).flatMap((line) => line.listed?.name ?? []);
  await device.apply(removeType(pets));
  assert.deepEqual([shown(), names(recentlyDeleted(device.studio()))], [[], ["Pets"]]);
  await device.apply(restoreDeleted(device.studio().trash.get(pets.id)));
  assert.deepEqual(shown(), ["Walk"]);
  const minis = { ...booked, kind: "miniDay", title: "Dog days", typeId: pets.id };
  assert.equal(isRemovable(studioOf(pets, minis), pets), false);
});

test("a hidden type is neither offered nor proposed, except to a shoot that has it", async () => {
  const device = await deviceWith([mara, booked]);
  await device.apply(saveType(PORTRAIT_TYPE, { ...typeToForm(PORTRAIT_TYPE), hidden: true }));
  const studio = device.studio();
  assert.deepEqual(names(offeredTypes(studio)), ["Wedding", "Corporate event", "Other"]);
  assert.equal(offeredTypes(studio, typeNamed(studio, "Portrait")).length, 4);
  assert.equal(startingTypeId(studio, mara.id), "type-wedding");
});
