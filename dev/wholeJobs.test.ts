import assert from "node:assert/strict";
import { test } from "node:test";

import { Refusal } from "@/domain/edits";
import { bringBack } from "@/domain/sync/versions";
import { HOUR_IN_MS, nowAt } from "@/domain/time";

import { diceFrom } from "./random";
import { actionsOn, firstRecords } from "./testing/jobs/actions";
import { AGREEMENTS } from "./testing/jobs/agreements";
import { syncInTurn, World } from "./testing/world";

const [SEEDS, ROUNDS, ACTIONS_A_ROUND] = [[1, 2, 3], 8, 10];

for (const seed of SEEDS) {
  test(`screens, documents and exports agree as two devices work and change jobs (seed ${seed})`, async () => {
    const [dice, world, done] = [diceFrom(seed), new World(), []];
    const devices = await world.devices(2);
    const now = () => nowAt(new Date(world.time));

    async function act(device) {
      const [name, action] = dice.pick(
        Object.entries(actionsOn(device.studio, now(), dice, world.newId)),
      );
      try {
        const undo = await device.apply(action());
        const isUndone = dice.oneIn(6);
        if (isUndone) await device.apply(undo);
        done.push(`${devices.indexOf(device)} ${name}${isUndone ? " undone" : ""}`);
      } catch (error) {
        if (!(error instanceof Refusal)) throw error;
      }
    }

    async function check({ studio }) {
      for (const [claim, agreement] of Object.entries(AGREEMENTS))
        await assert.doesNotReject(
          async () => agreement(studio, now()),
          `${claim}, after ${done.join(", ")}`,
        );
    }

    await devices[0].apply(() => firstRecords().map(bringBack));
    await syncInTurn(...devices);
    for (let round = 0; round < ROUNDS; round++) {
      for (let count = 0; count < ACTIONS_A_ROUND; count++) await act(dice.pick(devices));
      await check(dice.pick(devices));
      await syncInTurn(...devices, ...devices);
      await check(dice.pick(devices));
      world.time += dice.between(0, 3) * 24 * HOUR_IN_MS;
    }
    assert.ok(done.length > (ROUNDS * ACTIONS_A_ROUND) / 3, "Nearly every action was refused");
  });
}
