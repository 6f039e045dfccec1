import assert from "node:assert/strict";
import { test } from "node:test";

import { deviceWith } from "@/dev/testing/device";
import { client, record, shoot, studioOf } from "@/dev/testing/records";

import { listTypes, typeOf } from "./shootTypes";
import { removeType, saveType, typeFormSchema, typeToForm } from "./typeEdits";

const twins = ["Newborn", "newborn"].map((name) => record("shootType", { name }));
const booked = shoot(client("Ines"), { typeId: twins[1].id });
const named = (name) => ({ ...typeToForm(twins[0]), name });

test("twin types are renamed as one, and no shoot is rewritten", async () => {
  const device = await deviceWith([...twins, booked]);
  await device.apply(saveType(twins[0], named("Baby")));
  assert.equal(typeOf(device.studio(), booked).name, "Baby");
  assert.equal(listTypes(device.studio()).length, 5);
  assert.deepEqual(device.studio().shoot.get(booked.id), booked);
});

test("a type is removed only while no shoot uses it or its twin", async () => {
  await assert.rejects(
    (await deviceWith([...twins, booked])).apply(removeType(twins[0])),
    /in use/,
  );
  const device = await deviceWith(twins);
  await device.apply(removeType(twins[0]));
  assert.equal(listTypes(device.studio()).length, 4);
});

test("a type can change its own case, but not take another's name", () => {
  const schema = typeFormSchema(studioOf(...twins), twins[0]);
  assert.deepEqual(
    ["NEWBORN", " wedding", ""].map((name) => schema.isValidSync(named(name))),
    [true, false, false],
  );
});
