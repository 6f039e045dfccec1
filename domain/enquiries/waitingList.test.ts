import assert from "node:assert/strict";
import { test } from "node:test";

import { deviceWith } from "@/dev/testing/device";
import { editDay, miniDay } from "@/dev/testing/miniDays";
import { at, client, formats, record, shoot, slots, studioOf, TODAY } from "@/dev/testing/records";
import { inBothOrders } from "@/dev/testing/world";

import { quoteAsDocument } from "../documents/quote";
import { remove } from "../edits";
import { launchRecordsOf } from "../launchRecords";
import { bookMiniSlot } from "../miniDays/miniDayEdits";
import { moveToStatus } from "../shoots/shootEdits";
import { dayAskedFor, dueEnquiries } from "./enquiries";
import { closeAsLost } from "./enquiryEdits";
import { quoteMessage } from "./quotes";
import {
  openingInWords,
  openingsToShow,
  putOffOpening,
  slotOffer,
  waitingListOf,
} from "./waitingList";

const day = miniDay("autumn", { date: "2027-10-02", slots: slots("10:00-10:20") });
const [berg, ada, bo] = [client("Berg"), client("Ada Ek"), client("Bo")];
const family = shoot(berg, { date: day.date, slots: day.slots, miniDayId: day.id });
const waits = ({ id }, createdAt, followUpOn) =>
  record("enquiry", { clientId: id, miniDayId: day.id, createdAt, followUpOn, notes: "Twins" });
const second = waits(bo, "2027-06-02T10:00:00.000Z", "2027-06-05");
const first = waits(ada, "2027-06-01T10:00:00.000Z", "2027-06-08");
const STUDIO = [day, berg, ada, bo, family, second, first];
const cancelled = { ...family, status: "cancelled" };

const bookAda = bookMiniSlot(day, day.slots[0], { clientId: ada.id, newClientName: "" }, formats);
const offered = (studio, now = at("12:00")) =>
  openingsToShow(studio, now).map((opening) =>
    Object.values(openingInWords(opening, studio)).join(": "),
  );
const TO_ADA = ["1 slot open at Minis: Ada Ek is first of 2 waiting"];

test("those who wait are not followed up until their day is over or deleted", async () => {
  const { studio, apply } = await deviceWith(STUDIO);
  assert.deepEqual([offered(studio()), dueEnquiries(studio(), day.date)], [[], []]);
  assert.equal(dueEnquiries(studio(), "2027-10-03").length, 2);
  await apply(() => [remove(day)]);
  assert.equal(dueEnquiries(studio(), TODAY).length, 2);
});

test("a slot that opens is offered to whoever asked first, until it begins", () => {
  const studio = studioOf(...STUDIO, cancelled);
  assert.deepEqual(offered(studio), TO_ADA);
  assert.deepEqual(offered(studio, at("10:01", day.date)), []);
  assert.match(
    slotOffer(first, day, day.slots, { studio, formats, today: TODAY }),
    /^Hi Ada,.*Minis on Saturday 2 October.\nTime: 10:00–10:20\nPlace: Meadow/s,
  );
});

test("an open slot that is put off returns on its day, or when the first in line says no", async () => {
  const { studio, apply } = await deviceWith(STUDIO);
  await apply(moveToStatus(family, "cancelled"));
  await apply(putOffOpening(openingsToShow(studio(), at("12:00"))[0], "2027-06-13"));
  assert.deepEqual([offered(studio()), offered(studio(), at("08:00", "2027-06-13"))], [[], TO_ADA]);
  await apply(closeAsLost(first));
  assert.deepEqual(offered(studio()), ["1 slot open at Minis: Bo is waiting"]);
});

test("a quote for someone who waits has the date that the day has moved to", () => {
  const quote = { enquiry: { ...first, date: "2027-09-25" }, offers: [], standsUntil: TODAY };
  const around = { studio: studioOf(...STUDIO), formats, today: TODAY };
  assert.match(quoteMessage(quote, around), /quote for Saturday 2 October/);
  assert.match(quoteAsDocument(quote, around).subject.text, /2 October/);
});

test("the launch cache offers just what the whole studio does", () => {
  const away = record("dayOff", { from: day.date, to: day.date });
  const cached = (...records) =>
    offered(studioOf(...launchRecordsOf(studioOf(...STUDIO, ...records), TODAY, "2027-06-26")));
  assert.deepEqual([cached(), cached(cancelled), cached(cancelled, away)], [[], TO_ADA, []]);
});

test("booking someone who waits closes their enquiry, and Undo puts them first again", async () => {
  const { studio, apply } = await deviceWith(STUDIO);
  await apply(moveToStatus(family, "cancelled"));
  const undo = await apply(bookAda);
  const { outcome, shootId } = studio().enquiry.get(first.id);
  const { miniDayId, notes } = studio().shoot.get(shootId);
  assert.deepEqual([outcome, miniDayId, notes], ["booked", day.id, "Twins"]);
  assert.deepEqual([waitingListOf(studio(), day), offered(studio())], [[second], []]);
  await apply(undo);
  assert.deepEqual(offered(studio()), TO_ADA);
});

inBothOrders(
  "the list follows a day that another device moves",
  STUDIO,
  async ({ phone, tablet, meet }) => {
    await phone.apply(editDay(day.id, { date: "2027-10-09" }));
    await tablet.apply(moveToStatus(family, "cancelled"));
    await meet();
    for (const { studio } of [phone, tablet]) {
      assert.equal(dayAskedFor(studio, studio.enquiry.get(first.id)), "2027-10-09");
      assert.deepEqual(offered(studio), TO_ADA);
    }
  },
);
