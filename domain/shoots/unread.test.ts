import assert from "node:assert/strict";
import { test } from "node:test";

import { deviceWith } from "@/dev/testing/device";
import { importInto } from "@/dev/testing/importing";
import { at, client, formats, shoot, TODAY } from "@/dev/testing/records";

import { attentionItems } from "../followUp/attention";
import { balanceOf } from "../payments/balance";
import { unpaidIn } from "../payments/unpaid";
import { changeShoot, openShoot } from "./shootEdits";
import { acceptAsRead } from "./unread";

const eva = client("Eva Berg");
const rough = shoot(eva, { unread: ["price", "paid", "time"] });

function standing(device) {
  const studio = device.studio();
  return [
    balanceOf(studio, studio.shoot.rows()[0]).status,
    unpaidIn(studio).length,
    attentionItems(studio, at("08:00"), "unread").flatMap(({ unread }) => unread),
  ];
}

test("the mark stays until each thing has been entered", async () => {
  const device = await deviceWith([eva, rough]);
  for (const [typed, expected] of [
    [{ location: "Mill" }, ["price?", 1, ["price", "paid", "time"]]],
    [{ price: "500" }, ["unpaid", 1, ["paid", "time"]]],
    [{ paidAmount: "500" }, ["paid", 0, ["time"]]],
  ]) {
    const opened = openShoot(device.studio(), rough.id, formats);
    await device.apply(changeShoot(opened, { ...opened.form, ...typed }, "£"));
    assert.deepEqual(standing(device), expected);
  }
});

test("one tap says that it is right, and a price of 0 is then paid", async () => {
  const device = await deviceWith([eva, rough]);
  await device.apply(acceptAsRead(rough));
  assert.deepEqual(standing(device), ["paid", 0, []]);
});

test("a later file clears what it fills in", async () => {
  const device = await deviceWith([eva, rough]);
  await importInto(device, `Client,Date,Price,Paid\nEva Berg,${TODAY},500,100\n`);
  assert.deepEqual(standing(device), ["deposit paid", 1, ["time"]]);
});
