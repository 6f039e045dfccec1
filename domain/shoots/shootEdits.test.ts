import assert from "node:assert/strict";
import { test } from "node:test";

import { deviceWith } from "@/dev/testing/device";
import {
  client,
  formats,
  payment,
  record,
  shoot,
  slots,
  studioOf,
  TODAY,
} from "@/dev/testing/records";

import { PORTRAIT_TYPE } from "../builtIns";
import { checklistsOf } from "../checklists/attachments";
import { remove, update } from "../edits";
import { paymentsOf } from "../payments/balance";
import { recordPayment } from "../payments/paymentEdits";
import { bookShoot, changeShoot, moveToStatus, openShoot } from "./shootEdits";
import { shootFormSchema, shootToForm } from "./shootForm";
import { listTypes, typeOf } from "./shootTypes";

const mara = client("Mara Lind");
const booked = shoot(mara, { price: 800, deposit: 200 });
const form = (fields) => ({ ...shootToForm(studioOf(), booked, formats), ...fields });
const paid = (device, id = booked.id) =>
  paymentsOf(device.studio(), id).map(({ amount, date }) => `${amount} ${date}`);

/** Opens the editor now, and gives the function that saves it later. */
function openEditor(device) {
  const opened = openShoot(device.studio(), booked.id, formats);
  return (fields) => device.apply(changeShoot(opened, { ...opened.form, ...fields }, "£"));
}

for (const [fields, message] of [
  [{ clientId: "" }, /Choose a client/],
  [{ deposit: "800.01" }, /more than the price/],
  [{ deposit: "101%" }, /0% to 100%/],
  [{ paidAmount: "50", paidOn: "2027-06-13" }, /future/],
  [{ price: "10,000,001" }, /at most 10,000,000/],
  [{ travelMinutes: "-5" }, /whole minutes/],
  [{ slots: [] }, /at least one/],
  [{ slots: [{ id: "a", start: "11:00", end: "11:00", label: "" }] }, /after the start/],
]) {
  test(`${JSON.stringify(fields)} is turned down`, () =>
    assert.rejects(shootFormSchema("£", TODAY).validate(form(fields)), message));
}

test("a shoot can't be moved past its delivery, though one that is there already can be edited", () => {
  const isValid = (date, deliveredOn) =>
    shootFormSchema("£", TODAY, { ...booked, deliveredOn }).isValidSync(form({ date }));
  assert.deepEqual(
    [
      isValid("2027-06-13", TODAY),
      isValid("2027-06-11", "2027-06-11"),
      isValid(TODAY, "2027-06-01"),
    ],
    [false, true, true],
  );
});

test("a shoot takes 20 slots and no more", () => {
  const minutes = (count) =>
    Array.from({ length: count }, (_, at) => ({
      id: "s",
      start: `10:${10 + at}`,
      end: `10:${11 + at}`,
      label: "",
    }));
  assert.deepEqual(
    [20, 21].map((count) =>
      shootFormSchema("£", TODAY).isValidSync(form({ slots: minutes(count) })),
    ),
    [true, false],
  );
});

const ines = client("Ines Duarte");

/** For each field of the form: what is entered, what must be stored, and where if not under its name. */
const ENTRIES = {
  clientId: [ines.id, ines.id],
  newClientName: [
    "Zoë Hart",
    "Zoë Hart",
    (studio, { clientId }) => studio.client.get(clientId).name,
  ],
  newClientPhone: [
    "+46 70 111",
    "+4670111",
    (studio, { clientId }) => studio.client.get(clientId).phoneNormalized,
  ],
  typeId: ["type-wedding", "type-wedding"],
  newTypeName: ["Newborn", "Newborn", (studio, saved) => typeOf(studio, saved).name],
  date: ["2027-09-01", "2027-09-01"],
  slots: [
    [{ id: booked.slots[0].id, start: "22:00", end: "01:00", endsNextDay: true, label: "Party" }],
    [
      {
        id: booked.slots[0].id,
        start: "22:00",
        end: "01:00",
        endsNextDay: true,
        label: "Party",
        order: 0,
      },
    ],
  ],
  location: ["Pier 4", "Pier 4"],
  coordinates: ["59.327, 18.114", { latitude: 59.327, longitude: 18.114 }],
  travelMinutes: ["45", 45],
  package: [
    { name: "Classic", includes: "30 pictures" },
    { name: "Classic", includes: "30 pictures" },
  ],
  paidOn: ["2027-02-03", "2027-02-03", (studio, { id }) => paymentsOf(studio, id)[0].date],
  price: ["950.50", 950.5],
  deposit: ["300", 300],
  paidAmount: ["120", 120, (studio, { id }) => paymentsOf(studio, id)[0].amount],
  miniDayId: ["autumn-minis", "autumn-minis"],
  status: ["confirmed", "confirmed"],
  notes: ["Bring the reflector.\nShy dog.", "Bring the reflector.\nShy dog."],
  checklists: [
    [{ id: "kit", title: "Kit", items: [{ text: "Flash" }] }],
    "Flash",
    (studio, { id }) => checklistsOf(studio, id)[0].items[0].text,
  ],
  declinedTemplateIds: [["checklist-portrait"], [], (studio, { id }) => checklistsOf(studio, id)],
};

for (const field of Object.keys(shootFormSchema("£", TODAY).fields)) {
  test(`what is entered as ${field} is saved, on a new shoot and on an edited one`, async () => {
    assert.ok(ENTRIES[field], `Add ${field} to ENTRIES.`);
    const [entered, expected, read = (_studio, saved) => saved[field]] = ENTRIES[field];
    const newClient = field.startsWith("newClient") && { clientId: "zoe", newClientName: "Zoë" };
    const fields = {
      ...newClient,
      ...(field === "paidOn" && { paidAmount: "120" }),
      [field]: entered,
    };
    const saves = {
      new: (device) => device.apply(bookShoot("new", form(fields), "£")),
      [booked.id]: (device) => openEditor(device)(fields),
    };
    for (const [id, save] of Object.entries(saves)) {
      const minis = { ...booked, kind: "miniDay", id: "autumn-minis", title: "Minis" };
      const portrait = { ...PORTRAIT_TYPE, checklistIds: ["checklist-portrait"] };
      const device = await deviceWith([mara, ines, booked, minis, portrait]);
      await save(device);
      const studio = (await device.restart()).studio();
      assert.deepEqual(read(studio, studio.shoot.get(id)), expected);
    }
  });
}

test("an amount paid is dated the earlier of today and the shoot's day", async () => {
  const device = await deviceWith([mara]);
  await device.apply(bookShoot("past", form({ date: "2027-03-01", paidAmount: "50" }), "£"));
  await device.apply(bookShoot("future", form({ date: "2027-09-01", paidAmount: "60" }), "£"));
  assert.deepEqual(
    [paid(device, "past"), paid(device, "future")],
    [["50 2027-03-01"], [`60 ${TODAY}`]],
  );
});

test("raising the amount paid on last December's shoot is money of today", async () => {
  const device = await deviceWith([
    { ...booked, date: "2026-12-05" },
    payment(booked, 200, { date: "2026-11-01" }),
  ]);
  await openEditor(device)({ paidAmount: "800" });
  assert.deepEqual(paid(device), ["200 2026-11-01", `600 ${TODAY}`]);
});

test("a deposit that was typed as a percentage before its price is stored as an amount", async () => {
  const device = await deviceWith([mara]);
  const typed = await shootFormSchema("£", TODAY).validate(
    form({ price: "999", deposit: "12,5 %" }),
  );
  await device.apply(bookShoot("new", typed, "£"));
  assert.equal(device.studio().shoot.get("new").deposit, 124.88);
});

test("lowering the amount paid corrects the newest payments, and spares one that came meanwhile", async () => {
  const device = await deviceWith([
    booked,
    payment(booked, 200, { date: "2027-01-01" }),
    payment(booked, 100, { date: "2027-02-01" }),
  ]);
  const save = openEditor(device);
  await device.apply(recordPayment("meanwhile", booked.id, 4000));
  await save({ paidAmount: "150.50" });
  assert.deepEqual(paid(device), ["150.5 2027-01-01", `40 ${TODAY}`]);
});

test("an editor stores only what was changed, and keeps fields that it does not know", async () => {
  const device = await deviceWith([
    { ...booked, mood: "airy", slots: [{ ...slots("10:00-11:00")[0], lens: 85 }] },
  ]);
  const save = openEditor(device);
  await device.apply(() => [update(booked, { price: 950 })]);
  await save({ location: "Pier 4" });
  const stored = (await device.restart()).studio().shoot.get(booked.id);
  assert.deepEqual(
    [stored.price, stored.location, stored.mood, stored.slots[0].lens],
    [950, "Pier 4", "airy", 85],
  );
});

test("two edits that are each fine can't together put the deposit above the price", async () => {
  const device = await deviceWith([booked]);
  const save = openEditor(device);
  await device.apply(() => [update(booked, { price: 300 })]);
  await assert.rejects(save({ deposit: "500", paidAmount: "10" }), /changed elsewhere/);
  assert.deepEqual(paid(device), []);
});

for (const fields of [{ location: "Pier 4" }, { paidAmount: "10" }]) {
  test(`saving ${Object.keys(fields)} revives a shoot that was deleted meanwhile`, async () => {
    const device = await deviceWith([booked]);
    const save = openEditor(device);
    await device.apply(() => [remove(booked)]);
    await save(fields);
    assert.ok(device.studio().shoot.get(booked.id));
  });
}

test("a completed shoot can't be cancelled, even from a stale screen", async () => {
  const device = await deviceWith([booked]);
  await device.apply(moveToStatus(booked, "completed"));
  await assert.rejects(device.apply(moveToStatus(booked, "cancelled")), /now completed/);
});

test("adding a type whose name exists selects that type", async () => {
  const device = await deviceWith([mara]);
  await device.apply(bookShoot("new", form({ newTypeName: " WEDDING " }), "£"));
  assert.equal(device.studio().shoot.get("new").typeId, "type-wedding");
  assert.equal(listTypes(device.studio()).length, 4);
});

test("one type added on two devices shows as one", () => {
  const twins = ["Newborn", "newborn "].map((name) => record("shootType", { name }));
  const studio = studioOf(...twins);
  assert.equal(listTypes(studio).length, 5);
  assert.equal(typeOf(studio, { typeId: twins[0].id }), typeOf(studio, { typeId: twins[1].id }));
  assert.equal(typeOf(studio, { typeId: "missing" }).name, "Other");
});

test("the first price stores the currency, and later ones leave it", async () => {
  const device = await deviceWith([mara]);
  await device.apply(bookShoot("free", form({ price: "", deposit: "" }), "€"));
  await device.apply(bookShoot("first", form({}), "kr"));
  await device.apply(bookShoot("second", form({}), "$"));
  assert.equal((await device.restart()).state.getState().settings.currency, "kr");
});
