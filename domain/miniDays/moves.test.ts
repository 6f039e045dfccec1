import assert from "node:assert/strict";
import { test } from "node:test";

import { deviceWith } from "@/dev/testing/device";
import {
  bookFamily,
  editDay,
  editFamily,
  familyNamed,
  miniDay,
  typedSlot,
} from "@/dev/testing/miniDays";
import { at, client, formats, record, shoot, slots, studioOf, TODAY } from "@/dev/testing/records";
import { inBothOrders } from "@/dev/testing/world";

import { clientNameOf } from "../clients/clientList";
import { remove, together, update } from "../edits";
import { attentionInWords, attentionItems } from "../followUp/attention";
import { totalsOf } from "../payments/balance";
import { standingOf } from "../payments/due";
import { clashesOn, clashWarningsOf } from "../shoots/clashes";
import { miniSlotWarnings } from "../shoots/consequences";
import { acceptOverlaps } from "../shoots/overlaps";
import { planOf, travelTo } from "../shoots/schedule";
import {
  bookInPlaceOf,
  bookShoot,
  completeAll,
  moveToStatus,
  openShoot,
} from "../shoots/shootEdits";
import { copyToForm, newShootForm } from "../shoots/shootForm";
import { lineUpOf } from "./lineUp";
import { payInFull } from "./miniDayEdits";
import { bookedInWords, miniDayOf, openSlotsOf, shootsOfMiniDay } from "./miniDays";
import { previewMoves } from "./movePreview";
import {
  delayMiniDay,
  familiesToSwapWith,
  moveFamily,
  placesToMoveTo,
  swapFamilies,
} from "./moves";

const [SUNDAY, NEXT_WEEK] = ["2027-06-13", "2027-06-19"];
const NAMES = ["Ahn", "Berg", "Cole", "Diaz", "Eze", "Fox"];
const mara = client("Mara");
const saturday = miniDay("sat");
const sunday = miniDay("sun", { date: SUNDAY, location: "Barn", travelMinutes: 15, price: 200 });

/** Saturday with its first slots booked, and ways to look at it. */
async function dayOf(count, ...more) {
  const { apply, studio } = await deviceWith([saturday, sunday, ...more]);
  for (const [position, name] of NAMES.slice(0, count).entries())
    await apply(bookFamily("sat", position, name));
  const family = (name) => familyNamed(studio(), name);
  const day = (id = "sat") => studio().miniDay.get(id);
  return {
    apply,
    studio,
    family,
    day,
    rows: (id = "sat") =>
      lineUpOf(studio(), day(id)).rows.flatMap(({ slot, shoot }) =>
        shoot ? `${formats.timeSpan(slot)} ${clientNameOf(studio(), shoot)}` : [],
      ),
    open: (id = "sat") =>
      openSlotsOf(studio(), day(id))
        .map(({ start }) => start)
        .join(" "),
    preview: (edit) =>
      previewMoves(studio(), edit(studio(), { today: TODAY, newId: () => "new" }), formats),
  };
}

const attention = (studio, about) =>
  attentionItems(studio, at("08:00"), about).map((item) =>
    attentionInWords(item, { studio, formats, today: TODAY }),
  );

test("when rain moves a half-shot day, those who are done stay listed on their date, with one journey", async () => {
  const { apply, studio, family, day, rows, preview } = await dayOf(6);
  await apply(together(completeAll(NAMES.slice(0, 3).map(family)), payInFull(family("Ahn"))));
  const rain = editDay("sat", { date: NEXT_WEEK });
  // Only those who move are asked about their reminders.
  assert.deepEqual(
    preview(rain).moves.map(({ from }) => from),
    NAMES.slice(3).map(family),
  );
  assert.deepEqual(preview(rain).lines.slice(2), [
    "Fox: 12:30 → 19 Jun 2027, 12:30",
    "Done, and not moved: Ahn, Berg and Cole.",
  ]);
  const before = rows();
  const undo = await apply(rain);
  assert.equal(planOf(studio(), TODAY).travelMinutes, 40);
  assert.deepEqual(clashesOn(studio(), TODAY, formats), []);
  assert.deepEqual(lineUpOf(studio(), day()).doneOnOtherDates, NAMES.slice(0, 3).map(family));
  assert.deepEqual(rows(), before.slice(3));
  assert.equal(totalsOf(studio(), shootsOfMiniDay(studio(), day())).received, 150_00);
  await apply(undo);
  assert.deepEqual([day().date, rows()], [TODAY, before]);
});

test("a family that the editor moves or duplicates into a slot takes it, and joins that day", async () => {
  const { apply, studio, family, rows, open } = await dayOf(2);
  await apply(editFamily("Berg", { date: SUNDAY }));
  assert.deepEqual([rows("sun"), family("Berg").location], [["10:30–10:50 Berg"], "Barn"]);
  assert.equal(open("sun"), "10:00 11:00 11:30 12:00 12:30");
  await assert.rejects(apply(bookFamily("sun", 1, "Late")), /just been booked/);

  const copy = copyToForm(studio(), family("Ahn"), formats, () => "copy");
  await apply(bookShoot("twice", { ...copy, slots: typedSlot("10:30", "10:50") }, "£"));
  assert.deepEqual(rows(), ["10:00–10:20 Ahn", "10:30–10:50 Ahn"]);
  assert.deepEqual(
    [open(), planOf(studio(), TODAY).travelMinutes],
    ["11:00 11:30 12:00 12:30", 40],
  );
});

test("slots made from an hour later move everyone an hour, and added ones move nobody", async () => {
  const { preview } = await dayOf(5);
  assert.deepEqual(preview(editDay("sat", { from: "11:00" })).lines, [
    "Ahn: 10:00 → 11:00",
    "Berg: 10:30 → 11:30",
    "Cole: 11:00 → 12:00",
    "Diaz: 11:30 → 12:30",
    "Eze: 12:00 → 13:00",
  ]);
  assert.deepEqual(preview(editDay("sat", { from: "09:00", count: 8 })).lines, []);
  assert.deepEqual(preview(editDay("sat", { from: "10:00", count: 4 })).lines, [
    "Eze keeps 12:00, without a slot.",
  ]);
});

test("a double slot follows its day, moves as a double, and is not swapped for a single", async () => {
  const { apply, studio, family, day, rows } = await dayOf(1);
  await apply(editFamily("Ahn", { slots: typedSlot("10:00", "10:50") }));
  await apply(bookFamily("sat", 3, "Diaz"));
  await apply(editDay("sat", { from: "10:15" }));
  assert.deepEqual(rows(), ["10:15–11:05 Ahn", "11:45–12:05 Diaz"]);
  assert.deepEqual(familiesToSwapWith(studio(), day(), family("Ahn")), []);
  const [here] = placesToMoveTo(studio(), family("Ahn"), at("08:00"));
  assert.deepEqual(
    here.slots.map(({ start }) => start),
    ["10:45", "12:15"],
  );
  await apply(moveFamily(family("Ahn"), day(), here.slots[1]));
  assert.equal(rows()[1], "12:15–13:05 Ahn");
});

for (const [how, leave] of Object.entries({
  "in the editor": (fields) => editFamily("Ahn", fields),
  "on 1.0": (fields) => (studio) => [
    update(familyNamed(studio, "Ahn"), { ...fields, miniDate: undefined }),
  ],
})) {
  test(`a family that went private ${how} stays so when the day moves to its date`, async () => {
    const { apply, studio, family, rows, open } = await dayOf(2);
    await apply(leave({ date: "2027-06-30", location: "Their garden" }));
    assert.deepEqual(attention(studio(), "leftBehind"), []);
    await apply(editDay("sat", { date: "2027-06-30" }));
    await apply(editDay("sat", { location: "Hall" }));
    assert.deepEqual(
      [miniDayOf(studio(), family("Ahn")), family("Ahn").location],
      [undefined, "Their garden"],
    );
    assert.deepEqual([rows(), open()], [["10:30–10:50 Berg"], "11:00 11:30 12:00 12:30"]);
  });
}

test("when a day moves indoors, completed families keep the place where they were shot", async () => {
  const { apply, studio, family, rows } = await dayOf(3);
  await apply(completeAll(["Ahn", "Berg"].map(family)));
  await apply(editDay("sat", { location: "Hall" }));
  await apply(editFamily("Ahn", { slots: typedSlot("10:05", "10:25") }));
  assert.deepEqual(
    NAMES.slice(0, 3).map((name) => family(name).location),
    ["Meadow", "Meadow", "Hall"],
  );
  assert.deepEqual([rows().length, planOf(studio(), TODAY).travelMinutes], [3, 40]);
});

test("time off or another shoot warns before a slot is booked, and on the day's page", async () => {
  const { apply, studio, day, open } = await dayOf(
    0,
    mara,
    shoot(mara, { slots: slots("12:30-13:30") }),
    record("dayOff", { from: TODAY, to: TODAY, hours: { start: "10:00", end: "10:15" } }),
  );
  const warnings = (position) =>
    miniSlotWarnings(studio(), day(), day().slots[position], formats).join();
  assert.match(warnings(0), /^You have time off/);
  assert.match(warnings(5), /^Clashes with Mara/);
  // The journey to 10:30 would begin in the time off.
  assert.deepEqual([open(), bookedInWords(studio(), day())], ["11:00 11:30 12:00", "1 of 6"]);
  await apply(bookFamily("sat", 5, "Fox"));
  const [here] = placesToMoveTo(studio(), familyNamed(studio(), "Fox"), at("08:00"));
  assert.deepEqual(here.slots, openSlotsOf(studio(), day()));
  assert.match(
    clashWarningsOf(studio(), [day(), ...shootsOfMiniDay(studio(), day())], formats).join(),
    /^You have time off.*(Fox clashes with Mara|Mara clashes with Fox)/,
  );
  assert.deepEqual(attention(studio(), "clash"), []);
});

inBothOrders(
  "a family booked while its day was moved elsewhere is listed and flagged",
  [saturday],
  async ({ phone, tablet, meet }) => {
    await phone.apply(editDay("sat", { date: NEXT_WEEK, location: "Hall" }));
    await tablet.apply(bookFamily("sat", 0, "Ahn"));
    await meet();
    const [day, ahn] = [phone.studio.miniDay.get("sat"), familyNamed(phone.studio, "Ahn")];
    assert.deepEqual(lineUpOf(phone.studio, day).leftBehind, [ahn]);
    assert.deepEqual(attention(tablet.studio, "leftBehind"), ["Minis is now on 19 Jun 2027, Hall"]);
    await phone.apply(moveFamily(ahn, day, day.slots[0]));
    await meet();
    assert.deepEqual(attention(tablet.studio, "leftBehind"), []);
  },
);

inBothOrders(
  "a family booked while its day went indoors is flagged, and one with a place of its own is not",
  [saturday, mara, shoot(mara, { miniDayId: "sat", slots: slots("15:00-15:20") })],
  async ({ phone, tablet, meet }) => {
    assert.deepEqual(attention(phone.studio, "leftBehind"), []);
    await phone.apply(editDay("sat", { location: "Hall" }));
    await tablet.apply(bookFamily("sat", 0, "Ahn"));
    await meet();
    assert.deepEqual(attention(phone.studio, "leftBehind"), ["Minis is now on 12 Jun 2027, Hall"]);
    await phone.apply(editFamily("Ahn", { location: "Hall, side door" }));
    assert.deepEqual(attention(phone.studio, "leftBehind"), []);
  },
);

test("a place that is typed along with a new time is kept, and outside the slots is private", async () => {
  const { apply, studio, family } = await dayOf(3);
  await apply(editFamily("Ahn", { location: "North gate", slots: typedSlot("12:00", "12:20") }));
  await apply(editFamily("Berg", { location: "Home", slots: typedSlot("16:00", "17:00") }));
  await apply(editFamily("Cole", { slots: typedSlot("13:00", "13:20") }));
  assert.deepEqual(
    NAMES.slice(0, 3).map((name) => [family(name).location, miniDayOf(studio(), family(name))?.id]),
    [
      ["North gate", "sat"],
      ["Home", undefined],
      ["Meadow", "sat"],
    ],
  );
});

function whenAndWhere({ studio }, name) {
  const { status, date, slots, location } = familyNamed(studio, name);
  return `${status} ${date} ${slots[0].start} ${location}`;
}

for (const when of ["before", "after"]) {
  inBothOrders(
    `a family completed just ${when} another device moved the day stays as it was shot`,
    [saturday],
    async ({ phone, tablet, meet }) => {
      await phone.apply(bookFamily("sat", 0, "Ahn"));
      await meet();
      const steps = [
        () => phone.apply(completeAll([familyNamed(phone.studio, "Ahn")])),
        () => tablet.apply(editDay("sat", { date: NEXT_WEEK, location: "Hall", from: "11:00" })),
      ];
      for (const step of when === "before" ? steps : steps.reverse()) await step();
      await meet().then(meet);
      for (const device of [phone, tablet]) {
        const { studio } = device;
        assert.equal(whenAndWhere(device, "Ahn"), `completed ${TODAY} 10:00 Meadow`);
        assert.equal(lineUpOf(studio, studio.miniDay.get("sat")).doneOnOtherDates.length, 1);
        assert.deepEqual(studio.conflict.rows(), []);
      }
      await tablet.apply(editFamily("Ahn", { location: "Orchard" }));
      await meet();
      assert.equal(whenAndWhere(phone, "Ahn"), `completed ${TODAY} 10:00 Orchard`);
    },
  );
}

inBothOrders(
  "a move stands if a device that missed it completes the family after its new time",
  [saturday],
  async ({ world, phone, tablet, meet }) => {
    await phone.apply(bookFamily("sat", 0, "Ahn"));
    await meet();
    await tablet.apply(editDay("sat", { date: SUNDAY }));
    world.time = at("18:00", SUNDAY).instant;
    await phone.apply(completeAll([familyNamed(phone.studio, "Ahn")]));
    await meet();
    assert.equal(whenAndWhere(phone, "Ahn"), `completed ${SUNDAY} 10:00 Meadow`);
  },
);

const bookOrdinary = (name) =>
  bookShoot(
    `shoot-${name}`,
    { ...newShootForm(shoot(mara, { date: NEXT_WEEK }), name, formats), newClientName: name },
    "£",
  );

for (const [what, book] of Object.entries({
  slot: (name) => bookFamily("sat", 0, name),
  hour: bookOrdinary,
})) {
  inBothOrders(
    `one ${what} that two devices sold needs attention, until both are kept`,
    [saturday],
    async ({ phone, tablet, meet }) => {
      await phone.apply(book("Ahn"));
      await tablet.apply(book("Berg"));
      await meet();
      for (const { studio } of [phone, tablet])
        assert.match(
          attention(studio, "clash").sort().join(),
          /10:00, clashes with Ahn,.*10:00, clashes with Berg$/,
        );
      await phone.apply(acceptOverlaps(familyNamed(phone.studio, "Ahn")));
      await meet();
      assert.deepEqual(attention(tablet.studio, "clash"), []);
    },
  );
}

test("an overlap that was saved or restored despite its warning, or on 1.0, needs no attention", async () => {
  const { apply, studio, family } = await dayOf(
    1,
    shoot(mara, { date: SUNDAY }),
    shoot(mara, { date: SUNDAY }),
  );
  await apply(bookOrdinary("Cole"));
  await apply(bookOrdinary("Diaz"));
  await apply(moveToStatus(family("Ahn"), "cancelled"));
  await apply(bookFamily("sat", 0, "Berg"));
  await apply(moveToStatus(family("Ahn"), "planned"));
  assert.deepEqual(attention(studio(), "clash"), []);
});

test("two families in one slot are offered no swap with each other", async () => {
  const { apply, studio, family, day } = await dayOf(3);
  await apply(editFamily("Berg", { slots: typedSlot("10:00", "10:20") }));
  assert.deepEqual(familiesToSwapWith(studio(), day(), family("Ahn")), [family("Cole")]);
});

test("a paid slot that goes to another family leaves the money with the first", async () => {
  const { apply, studio, family, rows } = await dayOf(1);
  await apply(payInFull(family("Ahn")));
  const opened = openShoot(studio(), family("Ahn").id, formats);
  const form = { ...opened.form, clientId: "Berg", newClientName: "Berg" };
  await apply(
    together(moveToStatus(opened.shoot, "cancelled"), bookInPlaceOf(opened, "heir", form, formats)),
  );
  assert.deepEqual(rows(), ["10:00–10:20 Berg"]);
  assert.deepEqual(
    studio()
      .payment.rows()
      .map(({ shootId }) => shootId),
    [opened.shoot.id],
  );
});

test("the journey of a deleted day shows on its first family alone", async () => {
  const { apply, studio } = await dayOf(3);
  await apply(() => [remove(saturday)]);
  const { appointments, travelMinutes } = planOf(studio(), TODAY);
  assert.deepEqual(
    [travelMinutes, appointments.map((each) => travelTo(studio(), each))],
    [40, [40, 0, 0]],
  );
});

test("the families that 1.0 completed before their day moved still belong to it", () => {
  const day = { ...saturday, date: NEXT_WEEK };
  const [first, second, atHome] = ["Meadow", "Meadow", "Their garden"].map((location, position) =>
    shoot(mara, {
      miniDayId: "sat",
      status: "completed",
      travelMinutes: 40,
      location,
      slots: [day.slots[position]],
    }),
  );
  const studio = studioOf(day, first, second, atHome);
  assert.deepEqual(
    [shootsOfMiniDay(studio, day), planOf(studio, TODAY).travelMinutes],
    [[first, second], 80],
  );
});

test("a move to another day keeps the price, and makes nothing overdue", async () => {
  const { apply, studio, family, day } = await dayOf(1);
  await apply(editDay("sat", { date: "2027-07-10" }));
  await apply(() => [
    update(family("Ahn"), {
      dueDays: -7,
      dueNotBefore: undefined,
      movedEarlierOn: undefined,
      createdAt: "2027-05-01T10:00:00.000Z",
    }),
  ]);
  await apply(moveFamily(family("Ahn"), day("sun"), sunday.slots[2]));
  const { date, location, travelMinutes, price } = family("Ahn");
  assert.deepEqual([date, location, travelMinutes, price], [SUNDAY, "Barn", 15, 150]);
  assert.equal(standingOf(studio(), family("Ahn"), at("12:00")).overdue, 0);
});

test("a swap and a delay move only those concerned, and no slot starts after midnight", async () => {
  const { apply, family, day, rows, open } = await dayOf(3);
  await apply(swapFamilies(family("Ahn"), family("Cole")));
  await apply(delayMiniDay(day(), "10:30", 15));
  assert.deepEqual(rows(), ["10:00–10:20 Cole", "10:45–11:05 Berg", "11:15–11:35 Ahn"]);
  assert.equal(open(), "11:45 12:15 12:45");
  await assert.rejects(apply(delayMiniDay(day(), "10:00", 700)), /after midnight/);
  await assert.rejects(apply(moveFamily(family("Ahn"), day(), day().slots[0])), /nobody was moved/);
});
