import assert from "node:assert/strict";
import { test } from "node:test";

import { deviceWith } from "@/dev/testing/device";
import {
  at,
  client,
  enquiry,
  formats,
  NOW,
  record,
  shoot,
  slots,
  studioOf,
  TODAY,
} from "@/dev/testing/records";

import { deleteClient } from "../clients/clientEdits";
import { accountOf } from "../clients/clientHistory";
import { mergeClients } from "../clients/mergeClients";
import { fittingFields } from "../drafts/fittingFields";
import { attentionItems, putOff } from "../followUp/attention";
import { bookMiniSlot } from "../miniDays/miniDayEdits";
import { clashWarnings } from "../shoots/clashes";
import { miniSlotWarnings } from "../shoots/consequences";
import { agendaOfMonth, marksOfMonth } from "../shoots/month";
import { bookShoot, changeShoot, moveToStatus, openShoot } from "../shoots/shootEdits";
import { newShootForm } from "../shoots/shootForm";
import { restoreDeleted } from "../trash";
import { availabilityOn } from "./availability";
import { enquiriesOfClient, listedEnquiries, openEnquiries, openEnquiriesOn } from "./enquiries";
import { askedInWords, enquiryInWords, followUpInWords } from "./enquiriesInWords";
import { enquiryToShootForm } from "./enquiryBooking";
import { closeAsLost, reopen } from "./enquiryEdits";
import {
  enquiryFormSchema,
  enquiryToForm,
  knownSources,
  newEnquiryForm,
  saveEnquiry,
} from "./enquiryForm";
import { enquiriesMatching } from "./enquirySearch";
import { postpone } from "./postponing";

const [DAY, WEDDING] = ["2027-08-14", "type-wedding"];
const [lena, mara] = [client("Lena Voss", { phone: "070 111 22 33" }), client("Mara Lind")];
const asked = enquiry(lena, { date: DAY, typeId: WEDDING, price: 3000, source: "Instagram" });
const minis = { ...shoot({}, { date: DAY }), kind: "miniDay", title: "Minis" };

const around = (studio) => ({ studio, formats, today: TODAY });
const openIds = (device) => openEnquiries(device.studio()).map(({ id }) => id);
const bookingFormOf = (studio, wish) =>
  enquiryToShootForm({ studio, formats, now: new Date(NOW) }, wish, "slot");

test("a name is enough, and it comes up after three days or when the user says", async () => {
  const device = await deviceWith();
  const blank = newEnquiryForm({ date: "soon", clientId: "nobody" }, around(device.studio()));
  const form = { ...blank, clientId: "new", newClientName: "Lena Voss" };
  const schema = enquiryFormSchema("£");
  assert.deepEqual([schema.isValidSync(blank), schema.isValidSync(form)], [false, true]);
  assert.deepEqual(fittingFields(form, schema), form);

  await device.apply(saveEnquiry("asked", undefined, form, "£"));
  const dueOn = (day) => attentionItems(device.studio(), at("08:00", `2027-06-${day}`));
  assert.deepEqual([dueOn(14).length, dueOn(15).length], [0, 1]);
  await device.apply(putOff(dueOn(15)[0], "2027-06-22"));
  assert.deepEqual([dueOn(21).length, dueOn(22).length], [0, 1]);
  assert.equal(device.studio().client.get("new").name, "Lena Voss");
});

test("its editor keeps one spelling of a source, and undoes nothing that came meanwhile", async () => {
  const other = enquiry(mara, { source: "Wedding fair" });
  const device = await deviceWith([lena, mara, asked, other]);
  const opened = { enquiry: asked, form: enquiryToForm(asked, around(device.studio())) };
  await device.apply(closeAsLost(asked));
  await device.apply(
    saveEnquiry(asked.id, opened, { ...opened.form, source: "wedding FAIR " }, "£"),
  );
  const { source, outcome } = device.studio().enquiry.get(asked.id);
  assert.deepEqual([source, outcome], ["Wedding fair", "lost"]);
  assert.equal(knownSources(device.studio())[0], "Wedding fair");
});

test("it is marked and listed in its month, but is no slot and no money", () => {
  const studio = studioOf(lena, asked, enquiry(lena, { date: DAY, outcome: "lost" }));
  const { slots, enquiries, names } = marksOfMonth(studio, "2027-08")(DAY);
  assert.deepEqual([slots, enquiries, names], [0, 1, [{ text: "Lena Voss?", of: "enquiry" }]]);
  assert.deepEqual(agendaOfMonth(studio, "2027-08", at("08:00")), [asked]);
  assert.equal(accountOf(studio, lena.id).booked, 0);
});

const night = [{ ...slots("20:00-01:00")[0], endsNextDay: true }];
for (const [records, expected] of [
  [[shoot(mara, { date: DAY, status: "cancelled" })], "You are free"],
  [[enquiry(mara, { date: DAY })], "You are free, but Mara Lind has asked too"],
  [
    [shoot(mara, { date: DAY, slots: slots("14:00-15:00", "09:00-10:00") })],
    "Booked: Mara Lind, 09:00–15:00",
  ],
  [[shoot(mara, { date: "2027-08-13", slots: night })], "Booked: Mara Lind, until 01:00"],
  [[minis, shoot(mara, { date: DAY, miniDayId: minis.id })], "Booked: Minis, 10:00–11:00"],
  [[record("dayOff", { from: "2027-08-01", to: DAY, reason: "Crete" })], "Time off: Crete"],
]) {
  test(`a day can read "${expected}"`, () => {
    const studio = studioOf(lena, mara, asked, ...records);
    assert.deepEqual(availabilityOn(DAY, lena.id, around(studio)), {
      isClear: expected === "You are free",
      words: expected,
    });
  });
}

test("booking anyone else on its day mentions it, but a waiting list is not mentioned to its day", () => {
  const studio = studioOf(lena, mara, asked);
  const warnings = (owner) => clashWarnings(studio, shoot(owner, { date: DAY }), formats);
  const mention = ["Open enquiry: Lena Voss has asked about this day."];
  assert.deepEqual([warnings(mara), warnings(lena)], [mention, []]);

  const inSlot = (wish, owner) =>
    miniSlotWarnings(studioOf(lena, minis, wish), minis, minis.slots[0], formats, owner.id);
  assert.deepEqual(
    [inSlot(asked, mara), inSlot(asked, lena), inSlot({ ...asked, miniDayId: minis.id }, mara)],
    [mention, [], []],
  );
});

test("Book fills in the price that was told, with the package's deposit and length", () => {
  const listed = { typeId: WEDDING, name: "Full day", price: 3400, deposit: 800, minutes: 540 };
  const studio = studioOf(lena, record("package", listed));
  const wish = { ...asked, package: { name: "Full day", includes: "Album" }, notes: "Outdoors" };
  const form = bookingFormOf(studio, wish);
  assert.deepEqual(
    [form.clientId, form.date, form.typeId, form.package, form.notes],
    [lena.id, DAY, WEDDING, wish.package, "Outdoors"],
  );
  assert.deepEqual([form.price, form.deposit, form.slots[0].end], ["3000", "800", "19:00"]);
  assert.equal(bookingFormOf(studio, { ...wish, price: 500 }).deposit, "500");
});

test("a booking closes it, and is taken back at once by Undo or later by Reopen", async () => {
  const device = await deviceWith([lena, asked]);
  const form = { ...bookingFormOf(device.studio(), asked), date: "2027-09-04" };
  await device.apply(await device.apply(bookShoot("first", form, "£", asked.id)));
  assert.deepEqual([openIds(device), device.studio().shoot.rows()], [[asked.id], []]);

  await device.apply(bookShoot("second", form, "£", asked.id));
  const booked = device.studio().enquiry.get(asked.id);
  assert.deepEqual([booked.outcome, booked.shootId, openIds(device)], ["booked", "second", []]);
  await device.apply(reopen(booked));
  assert.deepEqual(openIds(device), [asked.id]);
});

for (const [story, wish, booking, closes] of [
  ["on its day", {}, { date: DAY }, true],
  ["on another day", {}, { typeId: WEDDING }, false],
  ["for someone else", {}, { date: DAY, clientId: mara.id }, false],
  ["of the type of one without a date", { date: undefined }, { typeId: WEDDING }, true],
  ["of another type", { date: undefined }, {}, false],
  ["that is past work", { date: undefined }, { typeId: WEDDING, date: "2026-05-02" }, false],
  ["beside a postponed shoot", { shootId: "postponed" }, { date: DAY }, false],
]) {
  test(`an ordinary booking ${story} ${closes ? "closes" : "leaves"} the enquiry`, async () => {
    const device = await deviceWith([lena, mara, { ...asked, ...wish }]);
    const planned = shoot(lena, booking);
    await device.apply(bookShoot("new", newShootForm(planned, planned.clientId, formats), "£"));
    assert.deepEqual(openIds(device), closes ? [] : [asked.id]);
  });
}

test("a shoot that reaches its day some other way answers it, until it is reopened", async () => {
  const device = await deviceWith([lena, asked, shoot(lena, { date: DAY })]);
  assert.deepEqual(openIds(device), []);
  await device.apply(reopen(asked));
  assert.deepEqual(openIds(device), [asked.id]);
});

test("a booked one is listed with its shoot's date, whatever was asked for", () => {
  const booked = shoot(lena, { date: "2027-10-09", typeId: WEDDING });
  for (const date of [DAY, undefined]) {
    const closed = { ...asked, date, outcome: "booked", shootId: booked.id };
    assert.equal(
      enquiryInWords(closed, around(studioOf(lena, booked, closed))),
      "Wedding · 9 Oct 2027",
    );
  }
});

const moveAway =
  ({ id }) =>
  (studio, context) => {
    const opened = openShoot(studio, id, formats);
    return changeShoot(opened, { ...opened.form, date: "2027-09-04" }, "£")(studio, context);
  };

for (const [story, typeId, change, reopens] of [
  ["moves on", WEDDING, moveAway, false],
  ["is postponed", WEDDING, postpone, false],
  ["is cancelled", WEDDING, (booked) => moveToStatus(booked, "cancelled"), false],
  ["is of another type, and moves on", "type-portrait", moveAway, true],
]) {
  test(`it ${reopens ? "opens again" : "stays booked"} when the shoot that reached its day ${story}`, async () => {
    const booked = shoot(lena, { date: DAY, typeId });
    const device = await deviceWith([lena, asked, booked]);
    await device.apply(change(booked));
    assert.equal(openIds(device).includes(asked.id), reopens);
  });
}

test("a shoot that they had before they asked, or that answers another enquiry, leaves it open", async () => {
  const booked = shoot(lena, { date: DAY });
  const device = await deviceWith([lena, booked]);
  const form = newEnquiryForm({ date: DAY, clientId: lena.id }, around(device.studio()));
  await device.apply(saveEnquiry("second", undefined, form, "£"));
  assert.deepEqual(openIds(device), ["second"]);
  const answered = enquiry(lena, { outcome: "booked", shootId: booked.id });
  assert.deepEqual(openEnquiries(studioOf(lena, booked, answered, asked)), [asked]);
});

test("one on a waiting list moves with its day, and is closed by a slot there", async () => {
  const waiting = enquiry(lena, { date: "2027-08-07", miniDayId: minis.id });
  const device = await deviceWith([lena, minis, waiting]);
  assert.deepEqual(openEnquiriesOn(device.studio(), DAY), [waiting]);
  const choice = { clientId: lena.id, newClientName: "" };
  await device.apply(bookMiniSlot(minis, minis.slots[0], choice, formats));
  assert.deepEqual(openIds(device), []);
});

test("it goes with a deleted client, returns with them, and follows a merge", async () => {
  const device = await deviceWith([lena, mara, asked]);
  await device.apply(deleteClient(lena, { withShoots: false }));
  assert.deepEqual(listedEnquiries(device.studio()), []);
  await device.apply(restoreDeleted(device.studio().trash.get(lena.id)));
  assert.deepEqual(openIds(device), [asked.id]);
  await device.apply(mergeClients(mara.id, lena.id));
  assert.deepEqual(openIds(device), [asked.id]);
  assert.equal(enquiriesOfClient(device.studio(), mara.id).length, 1);
});

test("closed ones are listed last, and any is found by its client, type, source or notes", () => {
  const lost = enquiry(mara, { outcome: "lost", notes: "Chose a cousin" });
  const booked = enquiry(mara, { outcome: "booked" });
  const studio = studioOf(lena, mara, lost, booked, asked);
  const found = (query) => enquiriesMatching(studio, listedEnquiries(studio), query);
  assert.deepEqual(found(""), [asked, booked, lost]);
  assert.deepEqual(["voss wedding", "insta", "0701112233", "cousin"].map(found), [
    [asked],
    [asked],
    [asked],
    [lost],
  ]);
});

test("a booked one is found by the type that its row shows, which is its shoot's", () => {
  const wedding = shoot(mara, { date: DAY, typeId: WEDDING });
  const booked = enquiry(mara, { typeId: "type-portrait", shootId: wedding.id });
  const studio = studioOf(mara, wedding, booked);
  assert.deepEqual(
    ["wedding", "portrait"].map((query) => enquiriesMatching(studio, [booked], query)),
    [[booked], []],
  );
});

test("its days are told as a person would", () => {
  const here = around(studioOf());
  assert.deepEqual(
    ["2027-06-01", "2027-06-13", "2027-06-15", "2028-01-10"].map((followUpOn) =>
      followUpInWords({ followUpOn }, here),
    ),
    ["today", "tomorrow", "on 15 June", "on 10 January 2028"].map((when) => `Follow up ${when}`),
  );
  assert.equal(
    askedInWords({ ...asked, createdAt: "2027-06-09T12:00" }, here),
    "Asked 3 days ago · Instagram",
  );
});
