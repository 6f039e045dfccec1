import assert from "node:assert/strict";
import { test } from "node:test";

import { deviceWith } from "@/dev/testing/device";
import {
  at,
  client,
  formats,
  NOW,
  payment,
  record,
  shoot,
  slots,
  stepItems,
  studioOf,
  TODAY,
} from "@/dev/testing/records";
import { inBothOrders } from "@/dev/testing/world";

import {
  BOOKED,
  CANCELLED,
  MOVED,
  PAYMENT_DUE,
  PICTURES_READY,
  SEE_YOU_SOON,
} from "./builtInMessages";
import { fittingMessageId, isInRound, offeredMessageId } from "./fitting";
import { changeGreeting, greetingOf } from "./greeting";
import { recordSending, remindedInWords, sentMessagesOf, takeBack } from "./sentMessages";

const mara = client("Mara Lind");
const booked = shoot(mara, { date: "2027-08-01", price: 500, status: "confirmed" });
const steps = record("shootChecklist", {
  shootId: booked.id,
  title: "Steps",
  items: [-7, -60].map((dueDays, order) => ({
    id: `step-${order}`,
    text: "Ask",
    order,
    dueDays,
    messageId: PAYMENT_DUE.id,
  })),
});

const remind = (id) => recordSending(id, booked, PAYMENT_DUE, { channel: "text" });
const ticks = (studio) =>
  studio.shootChecklist.get(steps.id).items.map(({ done }) => Boolean(done));
const sent = ({ id, title }, shootStart = "2027-08-0110:00") =>
  record("sentMessage", {
    shootId: booked.id,
    messageId: id,
    title,
    sentAt: NOW,
    channel: "text",
    shootStart,
  });

test("a message ticks its earliest step, which opens again when every try is taken back", async () => {
  const device = await deviceWith([mara, booked, steps]);
  const reminded = () =>
    remindedInWords(booked, { studio: device.studio(), formats, today: TODAY });
  for (const edit of [remind("first"), remind("again"), takeBack("first")]) {
    await device.apply(edit);
    assert.deepEqual([ticks(device.studio()), reminded()], [[false, true], "Reminded 12 Jun"]);
  }
  await device.apply(takeBack("again"));
  assert.deepEqual([ticks(device.studio()), reminded()], [[false, false], undefined]);
});

inBothOrders(
  "two devices both keep what they sent",
  [mara, booked, steps],
  async ({ phone, tablet, meet }) => {
    await phone.apply(remind("phone's"));
    await tablet.apply(remind("tablet's"));
    await tablet.apply(changeGreeting(mara, "Mrs Lind"));
    await meet();
    assert.equal(sentMessagesOf(phone.studio, booked.id).length, 2);
    assert.equal(greetingOf(phone.studio.client.get(mara.id)), "Mrs Lind");
    await phone.apply(takeBack("phone's"));
    await meet();
    assert.deepEqual(
      sentMessagesOf(tablet.studio, booked.id).map(({ id }) => id),
      ["tablet's"],
    );
    assert.deepEqual(ticks(tablet.studio), [false, true]);
  },
);

test("the message that fits, and the one that is offered, follow the job", () => {
  const done = { status: "completed", date: "2027-06-01" };
  const moved = { date: "2027-08-08" };
  for (const [changes, history, fits, offered] of [
    [{}, [], BOOKED],
    [{ createdAt: NOW, date: TODAY }, [], BOOKED, BOOKED],
    [{ createdAt: NOW, importKey: "row" }, [], BOOKED],
    [{ createdAt: NOW }, [sent(BOOKED)], PAYMENT_DUE],
    [{ deposit: 100 }, [], PAYMENT_DUE],
    [moved, [sent(BOOKED)], MOVED, MOVED],
    [{ ...moved, createdAt: NOW }, [sent(BOOKED)], MOVED, MOVED],
    [moved, [sent(MOVED, "2027-08-0810:00")], BOOKED],
    [{ date: TODAY }, [], SEE_YOU_SOON, MOVED],
    [{ ...done, createdAt: NOW }, [], PAYMENT_DUE],
    [{ ...done, deliveredOn: TODAY }, [], PICTURES_READY, PICTURES_READY],
    [{ ...done, deliveredOn: TODAY }, [sent(PICTURES_READY)], PAYMENT_DUE],
    [{ ...moved, status: "cancelled" }, [], CANCELLED],
  ]) {
    const [studio, now] = [studioOf(...history), { ...booked, ...changes }];
    assert.deepEqual(
      [fittingMessageId(studio, now, at("08:00")), offeredMessageId(studio, now, booked, TODAY)],
      [fits.id, offered?.id],
      JSON.stringify(changes),
    );
  }
});

test("asking for the deposit leaves the balance's step open, unless it was opened from that", async () => {
  const withDeposit = { ...booked, deposit: 100 };
  const later = { ...steps, items: steps.items.slice(0, 1) };
  for (const [asked, list, itemIds, expected] of [
    [withDeposit, later, [], [false]],
    [withDeposit, later, ["step-0"], [true]],
    [booked, later, [], [true]],
    [booked, steps, ["step-0"], [true, false]],
  ]) {
    const { studio, apply } = await deviceWith([mara, asked, list]);
    await apply(recordSending("sent", asked, PAYMENT_DUE, { channel: "text" }, itemIds));
    assert.deepEqual(ticks(studio()), expected);
  }
});

test("a new time or place is news until a message has named it", async () => {
  const first = { ...booked, location: "Rosendal" };
  for (const change of [{ location: "The harbour" }, { slots: slots("14:00-15:00") }]) {
    const { studio, apply } = await deviceWith([mara, first]);
    const moved = { ...first, ...change };
    const send = (id, about, message) =>
      apply(recordSending(id, about, message, { channel: "text" }));
    const offered = (now, before) => offeredMessageId(studio(), now, before, TODAY);
    assert.equal(offered(moved, first), MOVED.id);
    await send("1", first, BOOKED);
    await send("2", moved, PAYMENT_DUE);
    assert.equal(fittingMessageId(studio(), moved, at("08:00")), MOVED.id);
    assert.deepEqual([offered(moved, undefined), offered(moved, moved)], [MOVED.id, undefined]);
    await send("3", moved, SEE_YOU_SOON);
    assert.equal(offered(moved, first), undefined);
  }
});

test("the sheet opens on the message of a step that is due", () => {
  const own = record("message", { title: "What to wear", body: "Plain colours." });
  const list = { ...steps, items: stepItems({ Advise: -30 }, { messageId: own.id }) };
  const fitsOn = (day) => fittingMessageId(studioOf(booked, own, list), booked, at("08:00", day));
  assert.deepEqual(["2027-07-01", "2027-07-02"].map(fitsOn), [BOOKED.id, own.id]);
});

test("a round of reminders passes over those who have paid", () => {
  const stops = (paid, { id }) => isInRound(studioOf(booked, payment(booked, paid)), booked, id);
  assert.deepEqual(
    [stops(100, PAYMENT_DUE), stops(500, PAYMENT_DUE), stops(500, SEE_YOU_SOON)],
    [true, false, true],
  );
});
