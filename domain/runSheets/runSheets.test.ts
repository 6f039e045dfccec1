import assert from "node:assert/strict";
import { test } from "node:test";

import { deviceWith } from "@/dev/testing/device";
import {
  at,
  client,
  formats,
  record,
  shoot,
  slots,
  stepItems,
  studioOf,
  timedItems,
} from "@/dev/testing/records";
import { inBothOrders } from "@/dev/testing/world";

import { checklistsOf, copyOf, reattach } from "../checklists/attachments";
import { checklistFormSchema, checklistToForm, saveChecklist } from "../checklists/checklistForm";
import { changeItem } from "../checklists/itemEdits";
import { contentOf, itemInWords, progressOf } from "../checklists/items";
import { layOut } from "../documents/layOut";
import { paperFor } from "../documents/paper";
import { remove } from "../edits";
import { bookShoot } from "../shoots/shootEdits";
import { copyToForm } from "../shoots/shootForm";
import { merge } from "../sync/merge";
import { briefingOf } from "../today/briefing";
import { todayPlanOf } from "../today/todayPlan";
import {
  delayInWords,
  minutesMoved,
  momentsBefore,
  shiftedCopy,
  shiftRows,
  squeezeWarning,
  stillToCome,
} from "./delays";
import { contactsOf, handoutAsDocument, handoutAsText } from "./handout";
import { newSheetId, pasteFormSchema, readPaste, savePaste } from "./pasteForm";
import { destinationAt, progressOn } from "./progress";
import { entriesOf } from "./sunRows";

process.env.TZ = "Europe/London";

const TOMORROW = "2027-06-13";
const amara = client("Amara", { phone: "07700 900123" });
const wedding = shoot(amara, {
  slots: slots("12:00-23:30"),
  location: "The Barn, Wells",
  price: 3000,
  notes: "Owes us",
});
const sheetOf = (...lines) =>
  record("shootChecklist", {
    shootId: wedding.id,
    title: "Run sheet",
    items: timedItems(...lines),
  });
const sheet = sheetOf(
  "12:00 Dress @ Hotel",
  "12:45 First look",
  "13:30 Vows @ Chapel",
  "14:30 Groups",
  "Parents",
  "17:00 Dinner @ The Barn",
  "00:15 Sparklers",
);
const ticked = (...texts) => ({
  ...sheet,
  items: sheet.items.map((item) => ({ ...item, done: texts.includes(item.text) })),
});
const shown = (studio, booked = wedding) =>
  entriesOf(studio, checklistsOf(studio, booked.id)[0], booked, formats).map((row) =>
    itemInWords(row, formats),
  );

function cardAt(now, ...records) {
  const studio = studioOf(amara, ...records);
  const briefing = briefingOf(studio, todayPlanOf(studio, now), now, formats);
  return briefing && [briefing.headline, briefing.next, briefing.runSheet?.place];
}

test("Today follows the sheet, also past the shoot's hours and midnight", () => {
  const times = [
    ["11:00"],
    ["12:10"],
    ["12:45"],
    ["23:45"],
    ["00:20", TOMORROW],
    ["00:45", TOMORROW],
  ];
  assert.deepEqual(
    times.map((time) => cardAt(at(...time), wedding, sheet)),
    [
      ["Starts in 1 h", "Next: 12:00 Dress, Hotel", "Hotel"],
      ["Now: Dress", "Next: 12:45 First look · then Chapel", "Chapel"],
      ["Now: First look", "Next: 13:30 Vows, Chapel", "Chapel"],
      ["Now: Dinner", "Next: 00:15 Sparklers", "The Barn"],
      ["Now: Sparklers", undefined, "The Barn"],
      undefined,
    ],
  );
  assert.equal(todayPlanOf(studioOf(wedding, sheet), at("00:20", TOMORROW)).earnings, 0);
});

test("a ticked row is neither now nor next", () => {
  assert.deepEqual(cardAt(at("12:50"), wedding, ticked("First look", "Vows")), [
    "Now, until 23:30",
    "Next: 14:30 Groups · then The Barn",
    "The Barn",
  ]);
});

test("rows keep the shoot's own clock", () => {
  const inNewYork = { ...wedding, coordinates: { latitude: 40.78, longitude: -73.97 } };
  assert.equal(cardAt(at("18:40"), inNewYork, sheet)[0], "Now: Vows");
  assert.equal(cardAt(at("05:20", TOMORROW), inNewYork, sheet)[0], "Now: Sparklers");
});

test("on another day, or once cancelled, a sheet leads nowhere", () => {
  assert.equal(progressOn(sheet, wedding, at("13:00", "2027-06-11")), undefined);
  assert.equal(progressOn(sheet, { ...wedding, status: "cancelled" }, at("13:00")), undefined);
});

test("the shoot's own location serves a row that names it, and follows a sheet that doesn't", () => {
  assert.equal(destinationAt(wedding, "the barn"), wedding);
  const partial = sheetOf("13:30 Vows @ Chapel", "14:30 Groups", "17:00 Dinner");
  const leadsTo = (time) =>
    destinationAt(wedding, progressOn(partial, wedding, at(time)).place).location;
  assert.deepEqual(["13:35", "16:00"].map(leadsTo), ["Chapel", "The Barn, Wells"]);
});

test("the evening's light stands among the rows, and the morning's is left out", () => {
  const located = { ...wedding, coordinates: { latitude: 51.21, longitude: -2.65 } };
  const rows = shown(studioOf(located, sheet), located);
  assert.equal(rows.length, 9);
  assert.match(rows.slice(-3).join(), /^20:\d\d Golden hour, until (21:\d\d),\1 Sunset,00:15/);
});

test("running late moves what has not begun, up to a row, and can be undone", async () => {
  const device = await deviceWith([wedding, sheet]);
  const before = shown(device.studio());
  const coming = stillToCome(sheet, wedding, at("13:40"), 20);
  const undo = await device.apply(shiftRows(sheet, momentsBefore(coming, "item-Dinner"), 20));
  assert.deepEqual(shown(device.studio()).slice(1, 6), [
    "12:45 First look",
    "13:50 Vows @ Chapel",
    "14:50 Groups",
    "Parents",
    "17:00 Dinner @ The Barn",
  ]);
  await device.apply(undo);
  assert.deepEqual(shown(device.studio()), before);

  assert.equal(stillToCome(ticked("Parents"), wedding, at("14:35"), 20)[0].item.text, "Dinner");
  assert.equal(squeezeWarning(coming, "item-Groups", 20), undefined);
  assert.match(squeezeWarning(coming, "item-Groups", 60), /Vows.*before “Groups”/);
});

test("a delay, a tick and a new place on one row all survive a merge", async () => {
  const [phone, tablet] = [await deviceWith([wedding, sheet]), await deviceWith([wedding, sheet])];
  await phone.apply(shiftRows(sheet, stillToCome(sheet, wedding, at("13:20"), 20), 20));
  await tablet.apply(changeItem(sheet, "item-Vows", { done: true }));
  const form = checklistToForm(sheet);
  form.items[2].place = "Garden";
  await tablet.apply(saveChecklist(sheet, form));
  const [ours, theirs] = [phone, tablet].map((device) =>
    device.studio().shootChecklist.get(sheet.id),
  );
  const { time, place, done } = merge(ours, theirs).items[2];
  assert.deepEqual([time, place, done], ["13:50", "Garden", true]);
});

test("all that an item says passes through the editor, a template's copy and a duplicate", async () => {
  const content = { text: "Vows", time: "13:30", place: "Chapel", lens: "85 mm" };
  const usual = record("checklistTemplate", {
    title: "Day",
    items: [{ id: "a", order: 0, ...content, text: "Vow" }],
  });
  const device = await deviceWith([amara, wedding, usual]);
  const form = await checklistFormSchema.validate(checklistToForm(usual));
  form.items[0].text = "Vows";
  await device.apply(saveChecklist(usual, form));
  await device.apply((studio) =>
    reattach(studio, wedding.id, [], [copyOf(studio.checklistTemplate.get(usual.id), "copy")]),
  );
  await device.apply(
    bookShoot("again", copyToForm(device.studio(), wedding, formats, device.services.newId), "£"),
  );
  assert.deepEqual(checklistsOf(device.studio(), "again")[0].items.map(contentOf), [content]);
});

test("added rows find their place by time, with the lines under them", async () => {
  const device = await deviceWith([wedding, sheet]);
  const form = { lines: "4:00 Portraits\nBy the oak", time: "12:00", every: "" };
  await device.apply(savePaste("unused", form, { shoot: wedding, list: sheet }));
  assert.deepEqual(shown(device.studio()).slice(4, 8), [
    "Parents",
    "16:00 Portraits",
    "By the oak",
    "17:00 Dinner @ The Barn",
  ]);
});

const start = (id, lines) => savePaste(id, { lines, time: "12:00", every: "" }, { shoot: wedding });

inBothOrders(
  "two devices that each start a run sheet end up with one, and lose no row or tick",
  [amara, wedding],
  async ({ phone, tablet, meet }) => {
    await phone.apply(start(newSheetId(phone.studio, wedding), "12:00 Dress\n1:30 Vows"));
    const [own] = checklistsOf(phone.studio, wedding.id);
    await phone.apply(changeItem(own, own.items[0].id, { done: true }));
    await tablet.apply(start(newSheetId(tablet.studio, wedding), "12:00 Dress\n2:00 Vows"));
    await meet();
    for (const { studio } of [phone, tablet]) {
      const { done, all } = progressOf(checklistsOf(studio, wedding.id));
      assert.deepEqual(
        [done, all, ...shown(studio)],
        [1, 3, "12:00 Dress", "13:30 Vows", "14:00 Vows"],
      );
    }
  },
);

test("a new sheet adds to one that came meanwhile, and leaves a deleted one in the bin", async () => {
  const device = await deviceWith([wedding]);
  const id = newSheetId(device.studio(), wedding);
  await device.apply(start(id, "12:00 Dress\n1:30 Vows"));
  await device.apply(start(id, "1:30 Vows\n5:00 Dinner"));
  assert.deepEqual(shown(device.studio()), ["12:00 Dress", "13:30 Vows", "17:00 Dinner"]);
  await device.apply(() => [remove({ id })]);
  assert.notEqual(newSheetId(device.studio(), wedding), id);
});

test("thirty names are given times, if they fit in the day", async () => {
  const lines = Array.from({ length: 30 }, (_, number) => `Sitter ${number + 1}`).join("\n");
  const target = { shoot: wedding };
  const { rows } = readPaste({ lines, time: "12:00", every: "10" }, target);
  assert.deepEqual([rows.length, rows.at(-1)], [30, { text: "Sitter 30", time: "16:50" }]);
  const check = (form) => pasteFormSchema(target).validate({ lines, time: "12:00", ...form });
  await assert.rejects(check({ every: "60" }), /fit in one day/);
  await assert.rejects(check({ every: "" }), /Enter the minutes/);
  await assert.rejects(check({ lines: `2pm ${"x".repeat(301)}`, every: "" }), /at most 300/);
});

test("rows can follow a shoot that moved, and not one that only grew", () => {
  const moved = (span) => minutesMoved(slots("12:00-18:00"), slots(span));
  assert.deepEqual(
    ["13:00-19:00", "11:30-17:30", "11:00-18:00", "11:00-20:00"].map(moved),
    [60, -30, 0, 0],
  );
  assert.equal(shiftedCopy(copyOf(sheet, "copy"), -30).items.at(-1).time, "23:45");
});

test("what is shared has every row, and only the numbers that were ticked", () => {
  const planner = record("person", {
    shootId: wedding.id,
    name: "Jo <b>",
    role: "Planner",
    phone: "555 0100",
  });
  const studio = studioOf(amara, wedding, sheet, planner);
  assert.deepEqual(contactsOf(studio, wedding), [amara, planner]);
  const handout = { list: sheet, shoot: wedding, contacts: [planner] };
  const page = layOut(handoutAsDocument(studio, handout, formats), formats, paperFor());
  for (const sent of [handoutAsText(studio, handout, formats), page]) {
    assert.match(sent, /Dress.*Hotel.*Parents.*00:15.*Sparklers.*Planner · 555 0100/s);
    assert.doesNotMatch(sent, /900123|Owes us|Amount/);
  }
  assert.match(page, /Jo &lt;b&gt;/);
});

test("what is shared has no step from before or after the day", () => {
  const steps = stepItems({ "Chase the money": -7, "Tip the band": 0, "Sell an album": 56 });
  const list = { ...sheet, items: [...sheet.items, ...steps] };
  const shared = [studioOf(amara), { list, shoot: wedding, contacts: [] }, formats];
  for (const sent of [handoutAsText(...shared), JSON.stringify(handoutAsDocument(...shared))]) {
    assert.match(sent, /Tip the band/);
    assert.doesNotMatch(sent, /Chase|Sell/);
  }
});

test("a sheet is moved later until the shoot's day, and from then on runs late", () => {
  const moments = [at("22:00", "2027-06-11"), at("08:00"), at("00:10", TOMORROW)];
  assert.deepEqual(
    moments.map((now) => delayInWords(wedding, now).action),
    ["Move later", "Running late", "Running late"],
  );
});
