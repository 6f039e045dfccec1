import assert from "node:assert/strict";

import { OldDevice } from "@/dev/testing/oldVersion";
import { client, shoot } from "@/dev/testing/records";
import { inBothOrders } from "@/dev/testing/world";
import { update } from "@/domain/edits";

import { hasDamage } from "./repair";

const booked = shoot(client("Mara Lind"), { price: 800 });

async function damage(device, spoil) {
  await device.services.storage.transact(async ({ read, write }) => {
    const [row] = await read([booked.id]);
    await write([{ ...row, body: spoil(row.body) }]);
  });
  await device.start();
}

const misspell = (body) => body.replace("planned", "plznned");
const statusOn = ({ studio }) => studio.shoot.get(booked.id)?.status;

for (const [how, spoil] of Object.entries({
  misspelt: misspell,
  "cut off": (body) => body.slice(0, 60),
})) {
  for (const startsOver of [false, true]) {
    inBothOrders(
      `a ${how} shoot is mended by ${startsOver ? "a new sign-in" : "the next sync"}`,
      [booked],
      async ({ phone, tablet, meet }) => {
        await damage(phone, spoil);
        assert.ok(hasDamage(phone.planner));
        if (startsOver) await phone.signIn();
        await meet();
        assert.deepEqual(
          [statusOn(phone), statusOn(tablet), hasDamage(phone.planner)],
          ["planned", "planned", false],
        );
      },
    );
  }
}

inBothOrders(
  "mending keeps an unsent edit to another field",
  [booked],
  async ({ phone, tablet, meet }) => {
    await phone.apply(() => [update(booked, { price: 900 })]);
    await damage(phone, misspell);
    await meet();
    assert.deepEqual(
      [statusOn(tablet), tablet.studio.shoot.get(booked.id).price],
      ["planned", 900],
    );
  },
);

inBothOrders(
  "damage that version 1.0 sends loses the tie, there too",
  [booked],
  async ({ world, phone, meet }) => {
    const old = new OldDevice(world);
    old.put({ ...phone.studio.shoot.get(booked.id), status: "plznned" }, true);
    await old.signIn().then(() => old.sync());
    await meet();
    assert.deepEqual([statusOn(phone), statusOn(old)], ["planned", "planned"]);
  },
);
