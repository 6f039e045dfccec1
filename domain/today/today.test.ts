import assert from "node:assert/strict";
import { test } from "node:test";

import { at, client, formats, record, shoot, slots, studioOf, TODAY } from "@/dev/testing/records";

import { attentionItems } from "../followUp/attention";
import { placeOf } from "../places/light";
import { clashesOn } from "../shoots/clashes";
import { findShoots } from "../shoots/shootList";
import { clockAtMinute, MINUTES_IN_DAY } from "../time";
import { briefingOf } from "./briefing";
import { todayPlanOf } from "./todayPlan";

process.env.TZ = "Europe/London";

const TOMORROW = "2027-06-13";
const mara = client("Mara");

const shootAt = (location, latitude, longitude, fields) =>
  shoot(mara, { location, coordinates: { latitude, longitude }, status: "confirmed", ...fields });

const margate = shootAt("Margate", 51.39, 1.39, {
  slots: slots("10:00-12:00"),
  travelMinutes: 20,
  price: 100,
});
const dover = shootAt("Dover", 51.13, 1.31, {
  slots: slots("12:45-13:30"),
  travelMinutes: 45,
  price: 200,
});
const wedding = shootAt("Cardiff", 51.48, -3.18, {
  slots: [{ ...slots("19:00-02:00")[0], endsNextDay: true }],
  travelMinutes: 240,
  price: 3000,
});
const threeShoots = studioOf(mara, margate, dover, wedding);

const briefingAt = (studio, now) => briefingOf(studio, todayPlanOf(studio, now), now, formats);
const places = (appointments) => appointments.map(({ shoot }) => shoot.location);

/** `(folded) [current] other`. */
function outline({ earlier, foldsEarlier, current, rest }) {
  return [
    ...(foldsEarlier ? [`(${earlier.length})`] : places(earlier)),
    ...(current ? [`[${current.shoot.location}]`] : []),
    ...places(rest),
  ].join(" ");
}

/** Each holds until the next: the cards, the headline, whose light, earnings and travel. */
const FROM = {
  "06:00": ["[Margate] Dover Cardiff", "Leave by 09:40", "Margate", "£3,300", 305],
  "09:45": ["[Margate] Dover Cardiff", "Starts in", "Margate", "£3,300", 305],
  "10:00": ["[Margate] Dover Cardiff", "Leave by 12:00", "Margate", "£3,300", 305],
  "12:00": ["Margate [Dover] Cardiff", "Leave by 12:00", "Dover", "£3,300", 305],
  "12:15": ["Margate [Dover] Cardiff", "Starts in", "Dover", "£3,300", 305],
  "12:45": ["Margate [Dover] Cardiff", "Now, until 13:30", "Dover", "£3,300", 305],
  "13:30": ["(2) [Cardiff]", "Leave by 15:00", "Cardiff", "£3,300", 305],
  "15:15": ["(2) [Cardiff]", "Starts in", "Cardiff", "£3,300", 305],
  "19:00": ["(2) [Cardiff]", "Now, until 02:00", "Cardiff", "£3,300", 305],
  "00:00": ["[Cardiff]", "Now, until 02:00", "Cardiff", "£3,000", 240],
  "02:00": ["", undefined, undefined, "£0", 0],
};

test("Today is right at every quarter of an hour from 06:00 to 03:00", () => {
  let expected;
  for (let minute = 6 * 60; minute <= 27 * 60; minute += 15) {
    const time = clockAtMinute(minute);
    const now = at(time, minute < MINUTES_IN_DAY ? TODAY : TOMORROW);
    const plan = todayPlanOf(threeShoots, now);
    expected = FROM[time] ?? expected;
    assert.deepEqual(
      [
        time,
        outline(plan),
        briefingAt(threeShoots, now)?.headline.replace(/(?<=^Starts in).*/, ""),
        placeOf(plan.whereabouts, undefined, now.today)?.label,
        formats.money(plan.earnings),
        plan.travelMinutes,
      ],
      [time, ...expected],
    );

    const lists = ["upcoming", "past"].filter((list) =>
      findShoots(threeShoots, list, "", now).includes(wedding),
    );
    const raised = attentionItems(threeShoots, now).flatMap(({ shoot, about }) =>
      shoot === wedding ? about : [],
    );
    assert.equal(
      [...lists, ...raised].join(),
      minute < 26 * 60 ? "upcoming" : "past,balance,completion",
      time,
    );
  }
});

test("on the way, the start is counted down and the time to leave steps back", () => {
  const { headline, departure } = briefingAt(threeShoots, at("18:35"));
  assert.deepEqual([headline, departure], ["Starts in 25 min", "Leave by 15:00"]);
  assert.equal(briefingAt(threeShoots, at("12:01")).headline, "Starts in 44 min");
});

test("a running slot tells what comes next", () => {
  assert.equal(briefingAt(threeShoots, at("11:55")).next, "Next: 12:45 Mara, Dover");
  const [preparations, ceremony] = slots("10:00-12:00", "14:00-15:00");
  const studio = studioOf({
    ...margate,
    slots: [preparations, { ...ceremony, label: "Ceremony" }],
  });
  assert.equal(briefingAt(studio, at("11:55")).next, "Next: 14:00 Ceremony");
  assert.equal(briefingAt(studio, at("13:35")).headline, "Starts in 25 min");
});

test("completed and cancelled slots are passed over, and nothing folds once the day is done", () => {
  const outlineAt = (now, ...shoots) => outline(todayPlanOf(studioOf(...shoots), now));
  const passed = [
    { ...margate, status: "completed" },
    { ...dover, status: "cancelled" },
  ];
  assert.equal(outlineAt(at("11:00"), ...passed, wedding), "(2) [Cardiff]");
  assert.equal(outlineAt(at("14:00"), margate, dover), "Margate Dover");
  assert.equal(outlineAt(at("00:05", TOMORROW), { ...wedding, status: "cancelled" }), "");
});

test("the light is that of where one is, goes next, or was last", () => {
  const studio = studioOf(margate, { ...wedding, slots: slots("19:00-20:00") });
  assert.match(briefingAt(studio, at("09:00")).light, /^Golden hour 20:1\d–21:1\d/);
  assert.match(briefingAt(studio, at("19:30")).light, /^Golden hour 20:3\d–21:[23]\d$/);
  assert.equal(
    placeOf(todayPlanOf(studio, at("20:00")).whereabouts, undefined, TODAY).label,
    "Cardiff",
  );
});

test("the morning's place lends no light to a later shoot that has no coordinates", () => {
  const studio = studioOf(margate, shoot(mara, { slots: slots("19:00-20:00") }));
  for (const time of ["19:30", "20:00"])
    assert.equal(placeOf(todayPlanOf(studio, at(time)).whereabouts, undefined, TODAY), undefined);
});

test("a shoot without coordinates gets home's light only while home keeps the device's clock", () => {
  const lightWith = (home) =>
    briefingAt(
      studioOf(shoot(mara), record("settings", { id: "settings-home", home })),
      at("09:00"),
    ).light;
  assert.match(lightWith(wedding.coordinates), /^Golden hour 20:3.* · At home$/);
  assert.equal(lightWith({ latitude: 40.78, longitude: -73.97 }), undefined);
});

test("a clash is no longer told once it is over", () => {
  const studio = studioOf(margate, { ...dover, travelMinutes: 60 });
  assert.deepEqual(
    ["13:15", "13:30"].map((time) => clashesOn(studio, TODAY, formats, at(time).instant).length),
    [1, 0],
  );
});
