import assert from "node:assert/strict";

import { client, person, shoot } from "@/dev/testing/records";
import { inBothOrders } from "@/dev/testing/world";
import { mergeClients } from "@/domain/clients/mergeClients";
import { remove, update } from "@/domain/edits";
import { peopleOf } from "@/domain/people/people";
import { bringBack } from "@/domain/sync/versions";
import { DAY_IN_MS } from "@/domain/time";

import { purgeDevice } from "../purge";

const [ines, twin] = [client("Ines Duarte"), client("Ines")];
const wedding = shoot(ines);
const [rui, nora] = [person(ines, "Rui"), person(wedding, "Nora")];
const STUDIO = [ines, twin, wedding, rui, nora];

const atWedding = ({ studio }) =>
  peopleOf(studio, studio.shoot.get(wedding.id))
    .map(({ name }) => name)
    .sort();
const peopleAmong = (records) =>
  records.filter(({ kind }) => kind === "person").map(({ name }) => name);

for (const [owner, left] of [
  [ines, "Nora"],
  [wedding, "Rui"],
]) {
  inBothOrders(
    `a ${owner.kind}'s people are purged with it, from the devices and the server`,
    STUDIO,
    async ({ world, phone, tablet, meet }) => {
      await phone.apply(() => [remove(owner)]);
      await meet();
      for (const days of [0, 31]) {
        world.time += days * DAY_IN_MS;
        await world.purge();
        for (const { planner } of [phone, tablet]) await purgeDevice(planner);
      }
      const [{ records }] = world.tables.accounts.values();
      const held = [
        await phone.planner.everything(),
        await tablet.planner.everything(),
        [...records.values()].map(({ body }) => JSON.parse(body)),
      ];
      assert.deepEqual(held.map(peopleAmong), [[left], [left], [left]]);
    },
  );

  for (const daysAway of [0, 45]) {
    inBothOrders(
      `a deleted ${owner.kind} returns ${daysAway} days on for a new person, with all its people`,
      STUDIO,
      async ({ world, phone, tablet, meet }) => {
        await tablet.apply(() => [bringBack(person(owner, "Alma"))]);
        await phone.apply(() => [remove(owner)]);
        await phone.sync();
        world.time += daysAway * DAY_IN_MS;
        await world.purge();
        await meet().then(meet);
        for (const device of [phone, tablet, ...(await world.devices(1))]) {
          await device.sync();
          assert.deepEqual(atWedding(device), ["Alma", "Nora", "Rui"]);
        }
      },
    );
  }
}

inBothOrders(
  "people who change owner while their client is merged have one owner each",
  STUDIO,
  async ({ phone, tablet, meet }) => {
    await tablet.apply(() => [
      update(rui, { clientId: undefined, shootId: wedding.id }),
      update(nora, { clientId: ines.id, shootId: undefined }),
    ]);
    await phone.apply(mergeClients(twin.id, ines.id));
    await meet();
    for (const device of [phone, tablet]) {
      assert.deepEqual(atWedding(device), ["Nora", "Rui"]);
      for (const { clientId, shootId } of device.studio.person.rows())
        assert.deepEqual([clientId, shootId], [twin.id, undefined]);
    }
  },
);
