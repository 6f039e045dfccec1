import assert from "node:assert/strict";
import { test } from "node:test";

import { deviceWith } from "@/dev/testing/device";
import { client, formats, record, shoot, template } from "@/dev/testing/records";
import { inBothOrders } from "@/dev/testing/world";

import { BUILT_IN_TYPES, PORTRAIT_TYPE } from "../builtIns";
import { remove } from "../edits";
import { bookMiniSlot } from "../miniDays/miniDayEdits";
import { bookShoot, changeShoot, openShoot } from "../shoots/shootEdits";
import { copyToForm, newShootForm } from "../shoots/shootForm";
import { saveType, typeToForm } from "../shoots/typeEdits";
import { NEW_STUDIO } from "../studio";
import { checklistsOf } from "./attachments";
import { checklistFormSchema } from "./checklistForm";
import { contentOf, liveItems } from "./items";
import { adoptStarter, saveStarter, starterOf, suggestedLines } from "./starters";

const mara = client("Mara Lind");
const earlier = shoot(mara);
const kit = template("Kit", "Lens");
const blank = newShootForm(earlier, mara.id, formats);

const storedContent = (list) => JSON.parse(JSON.stringify(liveItems(list).map(contentOf)));

async function deviceWithUsualKit(...records) {
  const device = await deviceWith([mara, earlier, kit, ...records]);
  await device.apply(
    saveType(PORTRAIT_TYPE, { ...typeToForm(PORTRAIT_TYPE), checklistIds: [kit.id] }),
  );
  const titlesOf = (id) => checklistsOf(device.studio(), id).map(({ title }) => title);
  async function book(fields, id = device.services.newId()) {
    await device.apply(bookShoot(id, { ...blank, ...fields }, "£"));
    return titlesOf(id);
  }
  return { ...device, titlesOf, book };
}

test("a new booking gets its type's lists, unless it is past work or they were taken off", async () => {
  const { book, apply } = await deviceWithUsualKit();
  for (const fields of [{}, { typeId: "type-other", newTypeName: " portrait" }])
    assert.deepEqual(await book(fields), ["Kit"]);
  for (const fields of [
    { typeId: "type-other" },
    { newTypeName: "Pets" },
    { date: "2027-06-11" },
    { status: "completed" },
    { declinedTemplateIds: [kit.id] },
  ])
    assert.deepEqual(await book(fields), []);
  await apply(() => [remove(kit)]);
  assert.deepEqual(await book({}), []);
});

test("a duplicate has them once, and a shoot from before gets none", async () => {
  const { book, apply, studio, services, titlesOf } = await deviceWithUsualKit();
  await book({}, "first");
  assert.deepEqual(
    await book(copyToForm(studio(), studio().shoot.get("first"), formats, services.newId)),
    ["Kit"],
  );
  const opened = openShoot(studio(), earlier.id, formats);
  await apply(changeShoot(opened, { ...opened.form, date: "2027-09-01" }, "£"));
  assert.deepEqual(titlesOf(earlier.id), []);
});

test("a mini slot gets them", async () => {
  const minis = record("miniDay", {
    ...earlier,
    kind: "miniDay",
    id: "minis",
    title: "Minis",
    date: "2027-07-01",
  });
  const { apply, studio, titlesOf } = await deviceWithUsualKit(minis);
  await apply(
    bookMiniSlot(minis, minis.slots[0], { clientId: mara.id, newClientName: "" }, formats),
  );
  assert.deepEqual(
    titlesOf(
      studio()
        .shoot.rows()
        .find(({ miniDayId }) => miniDayId).id,
    ),
    ["Kit"],
  );
});

test("each starter is empty, and can be saved with kit and steps for its type", async () => {
  const device = await deviceWith();
  const starters = NEW_STUDIO.checklistTemplate.rows().map(({ id }) => starterOf(NEW_STUDIO, id));
  assert.deepEqual(
    starters.map(({ type }) => type),
    BUILT_IN_TYPES,
  );
  for (const starter of starters) {
    assert.deepEqual([starter.isEmpty, starter.isUsual], [true, false]);
    const form = { title: starter.template.title, items: suggestedLines(starter), isUsual: true };
    await device.apply(saveStarter(starter, checklistFormSchema.validateSync(form)));
    const saved = starterOf(device.studio(), starter.template.id);
    assert.deepEqual([storedContent(saved.template), saved.isUsual], [starter.suggested, true]);
  }
});

inBothOrders(
  "suggestions taken on two devices are there once",
  [mara],
  async ({ phone, tablet, meet }) => {
    const weddingOn = ({ studio }) => starterOf(studio, "checklist-wedding");
    for (const device of [phone, tablet]) await device.apply(adoptStarter(weddingOn(device)));
    await meet();
    const { template: list, suggested, type } = weddingOn(phone);
    assert.deepEqual([storedContent(list), type.checklistIds], [suggested, [list.id]]);
  },
);
