import assert from "node:assert/strict";
import { test } from "node:test";

import { deviceWith } from "@/dev/testing/device";
import { client, payment, shoot, studioOf } from "@/dev/testing/records";

import { sameContent } from "../sync/versions";
import { restoreDeleted } from "../trash";
import { accountOf } from "./clientHistory";
import { mergeCandidates, mergeClients } from "./mergeClients";

const mara = client("Mara Lind", {
  phone: "+46 70 111 22 33",
  email: "mara@example.com",
  notes: "Has a dog",
});
const twin = client("Mara", {
  phone: "+46701112233",
  email: "m@example.org",
  social: "@mara",
  notes: "Has a dog\nVegan",
});
const twins = shoot(twin, { price: 300 });
const binned = shoot(twin, { deleted: true });
const STUDIO = [mara, twin, shoot(mara, { price: 800 }), twins, payment(twins, 100), binned];

test("a merge keeps every shoot and detail, and Undo parts the two as they were", async () => {
  const device = await deviceWith(STUDIO);
  const undo = await device.apply(mergeClients(mara.id, twin.id));
  const [{ name, phone, email, social, notes }, ...others] = device.studio().client.rows();
  assert.deepEqual(
    [name, phone, email, social, others],
    ["Mara Lind", mara.phone, mara.email, "@mara", []],
  );
  assert.equal(notes, "Has a dog\nVegan\nOther name: Mara\nOther e-mail: m@example.org");
  assert.deepEqual(accountOf(device.studio(), mara.id), {
    shootCount: 2,
    booked: 110_000,
    owed: 100_000,
  });

  await device.apply(undo);
  const stored = await device.everything();
  for (const record of STUDIO)
    assert.ok(
      stored.some((each) => sameContent(each, record)),
      record.id,
    );
});

test("a client who is only typed so far adds their details, and no record", async () => {
  const device = await deviceWith([mara]);
  await device.apply(mergeClients(mara.id, "new", { name: "mara lind", social: "@mara" }));
  assert.deepEqual(
    (await device.everything()).map(({ social, notes }) => [social, notes]),
    [["@mara", "Has a dog"]],
  );
});

test("a deleted shoot that is restored after the merge follows it", async () => {
  const device = await deviceWith(STUDIO);
  await device.apply(mergeClients(mara.id, twin.id));
  await device.apply(restoreDeleted(binned));
  assert.equal(device.studio().shoot.get(binned.id).clientId, mara.id);
});

test("a client who is gone can't be merged", async () => {
  await assert.rejects(
    (await deviceWith([mara])).apply(mergeClients(mara.id, twin.id)),
    /just been deleted/,
  );
});

test("likely twins are offered first", () => {
  const anna = client("Anna");
  assert.deepEqual(mergeCandidates(studioOf(mara, anna, twin), mara, ""), [twin, anna]);
});
