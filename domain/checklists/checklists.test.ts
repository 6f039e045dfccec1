import assert from "node:assert/strict";
import { test } from "node:test";

import { deviceWith } from "@/dev/testing/device";
import { client, EARLIER, formats, shoot, template } from "@/dev/testing/records";

import { remove } from "../edits";
import { bookShoot } from "../shoots/shootEdits";
import { copyToForm } from "../shoots/shootForm";
import { checklistsOf, copyOf, reattach } from "./attachments";
import { checklistToForm, saveChecklist } from "./checklistForm";
import { addItems, changeItem } from "./itemEdits";
import { itemsInText, liveItems, progressOf } from "./items";
import { listTemplates } from "./templates";

const kit = template("Kit", "Body", "Lens", "Flash");
const [body, lens, flash] = checklistToForm(kit).items;
const booked = shoot(client("Mara Lind"));
const texts = (list) => liveItems(list).map(({ text }) => text);

async function deviceWithCopy() {
  const device = await deviceWith([kit, booked]);
  await device.apply((studio) => reattach(studio, booked.id, [], [copyOf(kit, "copy")]));
  const copy = () => checklistsOf(device.studio(), booked.id)[0];
  await device.apply(changeItem(copy(), copy().items[0].id, { done: true }));
  return { device, copy };
}

test("a shoot's copy and its template go their own ways", async () => {
  const { device, copy } = await deviceWithCopy();
  assert.deepEqual(device.studio().checklistTemplate.get(kit.id), kit);
  await device.apply(saveChecklist(kit, { title: "Small kit", items: [body] }));
  await device.apply(() => [remove(kit)]);
  assert.deepEqual([copy().title, progressOf([copy()])], ["Kit", { done: 1, all: 3 }]);
});

test("a duplicate gets the shoot's own items, unticked", async () => {
  const { device, copy } = await deviceWithCopy();
  await device.apply(addItems(copy(), ["Ladder"]));
  await device.apply(
    bookShoot("again", copyToForm(device.studio(), booked, formats, device.services.newId), "£"),
  );
  assert.deepEqual(progressOf(checklistsOf(device.studio(), "again")), { done: 0, all: 4 });
});

test("too many or too long items are refused", async () => {
  const { device, copy } = await deviceWithCopy();
  await assert.rejects(
    device.apply(addItems(copy(), Array(498).fill("Card"))),
    /at most 500 items/,
  );
  await assert.rejects(device.apply(addItems(copy(), ["x".repeat(301)])), /at most 300 characters/);
});

test("reordering stamps no item, and a deleted one stays, marked", async () => {
  const device = await deviceWith([kit]);
  await device.apply(
    saveChecklist(kit, { title: "Kit", items: [flash, body, { id: "blank", text: " " }] }),
  );
  const stored = device.studio().checklistTemplate.get(kit.id).items;
  assert.deepEqual(
    stored.map(({ text, updatedAt, deleted }) => [text, updatedAt === EARLIER, deleted]),
    [
      ["Flash", true, false],
      ["Body", true, false],
      ["Lens", false, true],
    ],
  );
});

test("two open editors keep each other's items", async () => {
  const device = await deviceWith([kit]);
  await device.apply(
    saveChecklist(kit, {
      title: "Big kit",
      items: [body, { ...lens, text: "85 mm" }, { id: "new", text: "Cards" }],
    }),
  );
  await device.apply(
    saveChecklist(kit, { title: "Kit", items: [{ ...body, text: "Two bodies" }, lens, flash] }),
  );
  const stored = device.studio().checklistTemplate.get(kit.id);
  assert.deepEqual([stored.title, ...texts(stored)], ["Big kit", "Two bodies", "85 mm", "Cards"]);
});

test("the starters are empty, and stay filled or deleted after a restart", async () => {
  const device = await deviceWith();
  const [first, second] = listTemplates(device.studio());
  await device.apply(saveChecklist(first, { title: first.title, items: [body] }));
  await device.apply(() => [remove(second)]);
  assert.deepEqual(listTemplates((await device.restart()).studio()).map(texts), [["Body"], [], []]);
});

test("a pasted list loses its bullets and empty lines", () => {
  assert.deepEqual(itemsInText("- [ ] Body\r\n\r\n* Lens\n• Flash \n2 batteries"), [
    "Body",
    "Lens",
    "Flash",
    "2 batteries",
  ]);
});
