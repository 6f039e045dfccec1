import assert from "node:assert/strict";
import { test } from "node:test";

import { deviceWith } from "@/dev/testing/device";
import { at, client, formats, record, shoot, slots, template, TODAY } from "@/dev/testing/records";
import { inBothOrders, syncInTurn } from "@/dev/testing/world";
import { checklistsOf, copyOf, reattach } from "@/domain/checklists/attachments";
import { checklistToForm, saveChecklist } from "@/domain/checklists/checklistForm";
import { changeItem } from "@/domain/checklists/itemEdits";
import { liveItems } from "@/domain/checklists/items";
import { remove, update } from "@/domain/edits";
import { attentionItems } from "@/domain/followUp/attention";
import { keepBoth, likelyDoubleOf } from "@/domain/payments/doubles";
import { recordPayment } from "@/domain/payments/paymentEdits";
import { changeShoot, moveToStatus, openShoot } from "@/domain/shoots/shootEdits";
import { conflictInWords } from "@/domain/sync/conflictInWords";
import {
  bringBackValue,
  earlierVersionsOf,
  markLookedAt,
  newConflicts,
} from "@/domain/sync/earlierVersions";
import { DAY_IN_MS } from "@/domain/time";
import { noteToForm, saveNote } from "@/domain/workspace/notes";

const mara = client("Mara Lind");
const booked = shoot(mara, { price: 800, deposit: 200 });
const kit = template("Kit", "Lens", "Flash");
const STUDIO = [mara, booked, kit];

function edit(device, fields) {
  const opened = openShoot(device.studio, booked.id, formats);
  return device.apply(changeShoot(opened, { ...opened.form, ...fields }, "£"));
}

const shootOn = ({ studio }) => studio.shoot.get(booked.id);
const notices = ({ studio }) =>
  newConflicts(studio).map(
    (each) => conflictInWords(each, { studio, formats, today: TODAY }).summary,
  );

inBothOrders(
  "a new price and a confirmation are both kept",
  STUDIO,
  async ({ phone, tablet, meet }) => {
    await edit(tablet, { price: "900" });
    await phone.apply(moveToStatus(booked, "confirmed"));
    await meet();
    for (const device of [phone, tablet])
      assert.deepEqual(
        [shootOn(device).price, shootOn(device).status, notices(device)],
        [900, "confirmed", []],
      );
  },
);

inBothOrders(
  "the newer of two prices wins, is reported, and can be taken back alone",
  STUDIO,
  async ({ phone, tablet, meet }) => {
    await edit(phone, { price: "850", notes: "With the dog" });
    await edit(tablet, { price: "900", location: "Pier 4" });
    await meet();
    for (const device of [phone, tablet])
      assert.deepEqual(notices(device), ["Price: £900 replaced £850"]);
    assert.ok((await tablet.planner.everything()).some(({ values }) => values?.price === 850));

    await tablet.apply(markLookedAt());
    await meet();
    assert.deepEqual(notices(phone), []);
    await phone.apply(bringBackValue(earlierVersionsOf(phone.studio, booked.id)[0]));
    await meet();
    const { price, notes, location } = shootOn(tablet);
    assert.deepEqual(
      [price, notes, location, notices(tablet)],
      [850, "With the dog", "Pier 4", []],
    );
  },
);

inBothOrders(
  "later edits raise nothing, also when a stale device starts over",
  STUDIO,
  async ({ phone, tablet, meet }) => {
    await edit(phone, { price: "850" });
    await meet();
    for (const price of ["900", "950"]) await edit(tablet, { price });
    await phone.signIn();
    await meet();
    assert.deepEqual([shootOn(phone).price, phone.studio.conflict.rows()], [950, []]);
  },
);

inBothOrders("fields that must agree are never mixed", STUDIO, async ({ phone, tablet, meet }) => {
  const later = slots("10:30-11:30");
  await phone.apply(() => [
    update(booked, { deposit: 700, slots: slots("10:00-11:00", "11:00-12:00") }),
  ]);
  await tablet.apply(() => [update(booked, { price: 300, slots: later })]);
  await meet();
  assert.deepEqual(
    [shootOn(phone).price, shootOn(phone).deposit, shootOn(phone).slots],
    [300, 200, later],
  );
  assert.equal(notices(phone).length, 2);
});

inBothOrders(
  "an item that is reworded here and moved there is both",
  STUDIO,
  async ({ phone, tablet, meet }) => {
    const [lens, flash] = checklistToForm(kit).items;
    await phone.apply(saveChecklist(kit, { title: "Kit", items: [flash, lens] }));
    await tablet.apply(
      saveChecklist(kit, { title: "Bag", items: [{ ...lens, text: "85 mm" }, flash] }),
    );
    await meet();
    const list = phone.studio.checklistTemplate.get(kit.id);
    assert.deepEqual(
      [list.title, liveItems(list).map(({ text }) => text), notices(phone)],
      ["Bag", ["Flash", "85 mm"], []],
    );
  },
);

for (const daysAway of [0, 45]) {
  inBothOrders(
    `an edit that meets a later delete after ${daysAway} days can be had back`,
    STUDIO,
    async ({ world, phone, tablet, meet }) => {
      await edit(phone, { notes: "Ferry at six" });
      await tablet.apply(() => [remove(booked)]);
      if (daysAway > 0) await tablet.sync();
      world.time += daysAway * DAY_IN_MS;
      await world.purge();
      await meet();
      assert.deepEqual(
        [shootOn(phone), notices(tablet)],
        [undefined, ["Changed in one place, then deleted in another"]],
      );
      await tablet.apply(bringBackValue(newConflicts(tablet.studio)[0]));
      await syncInTurn(tablet, phone);
      assert.equal(shootOn(phone).notes, "Ferry at six");
    },
  );
}

inBothOrders(
  "the same amount paid on both is pointed out, and a second one in turn is not",
  STUDIO,
  async ({ phone, tablet, meet }) => {
    const doubles = () =>
      attentionItems(phone.studio, at("12:00")).filter(({ about }) => about === "double");
    for (const device of [phone, tablet]) await edit(device, { paidAmount: "200" });
    await meet();
    assert.deepEqual(
      doubles().map(({ payment }) => payment.amount),
      [200],
    );
    await tablet.apply(keepBoth(likelyDoubleOf(tablet.studio, booked.id)));
    await tablet.apply(recordPayment("third", booked.id, 20_000));
    await meet();
    assert.deepEqual([doubles(), phone.studio.payment.rows().length], [[], 3]);
  },
);

inBothOrders(
  "the same list attached on both is one, with its ticks",
  STUDIO,
  async ({ phone, tablet, meet }) => {
    const attach = (device) =>
      device.apply((studio, { newId }) => reattach(studio, booked.id, [], [copyOf(kit, newId())]));
    const ticks = () =>
      checklistsOf(tablet.studio, booked.id).map((list) => liveItems(list).map(({ done }) => done));
    await attach(phone);
    const [list] = checklistsOf(phone.studio, booked.id);
    await phone.apply(changeItem(list, list.items[0].id, { done: true }));
    await attach(tablet);
    await meet();
    assert.deepEqual([ticks(), notices(tablet)], [[[true, false]], []]);
    await attach(tablet);
    assert.equal(ticks().length, 2);
  },
);

inBothOrders(
  "a delete reports a tick that it had not seen, also behind a later one that it had",
  STUDIO,
  async ({ phone, tablet, meet }) => {
    await phone.apply((studio, { newId }) =>
      reattach(studio, booked.id, [], [copyOf(kit, newId())]),
    );
    await meet();
    const [list] = checklistsOf(phone.studio, booked.id);
    await phone.apply(changeItem(list, list.items[0].id, { done: true }));
    await tablet.apply(changeItem(list, list.items[1].id, { done: true }));
    await syncInTurn(tablet, phone);
    await tablet.apply(() => [remove(list)]);
    await meet();
    assert.deepEqual(
      newConflicts(phone.studio).map(({ recordId, values }) => [recordId, values]),
      [[list.id, { deleted: false }]],
    );
  },
);

test("two open editors of one note keep both lines, and report a title that is replaced", async () => {
  const note = record("note", { title: "Groups", body: "Parents" });
  const device = await deviceWith([note]);
  const save = (title, body) => device.apply(saveNote(note, { ...noteToForm(note), title, body }));
  await save("Family", "Parents\nCousins");
  await save("Guests", "Parents\nNeighbours");
  assert.equal(device.studio().note.get(note.id).body, "Parents\nCousins\nNeighbours");
  assert.deepEqual(notices({ studio: device.studio() }), ["Title: Guests replaced Family"]);
});
