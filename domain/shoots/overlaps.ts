// Shoots that share a minute, and whether the user knows that they do.
import { groupBy, oncePer, sortedBy } from "@/utils/collections";
import { sameJson } from "@/utils/json";

import { type Edit, update } from "../edits";
import { enquiriesFollowing } from "../enquiries/enquiryEdits";
import { clockOf, type Period, periodOf } from "../places/clocks";
import type { Booking, Shoot } from "../records";
import { rehearse } from "../rehearsal";
import { derivedFrom, type Studio } from "../studio";
import { type Day, daysAfter } from "../time";
import { shootsIn } from "./shootList";
import { isActive, isStillToDo } from "./status";

export interface DoubleBooking {
  shoot: Shoot;
  others: Shoot[];
}

// Reading a place's clock is slow. The device's is quick, and changes on a journey.
const clockAtPlace = oncePer(({ coordinates, date }: Booking) => clockOf(coordinates, date));

/** One for each slot. */
export function periodsOf(booking: Booking): Period[] {
  const clock = booking.coordinates ? clockAtPlace(booking) : clockOf(undefined, booking.date);
  return booking.slots.map((slot) => periodOf(slot, clock));
}

/** With the days on both sides, since a slot can cross midnight. */
const shootsAround = (studio: Studio, day: Day): Shoot[] =>
  shootsIn(studio, { from: daysAfter(day, -1), to: daysAfter(day, 1) }).filter(isActive);

/** For each slot of a booking, the shoots that take up any of its time. */
export function shootsDuring(studio: Studio, booking: Booking): Shoot[][] {
  const near = shootsAround(studio, booking.date).map((shoot) => ({
    shoot,
    own: periodsOf(shoot),
  }));
  return periodsOf(booking).map((period) =>
    near.flatMap(({ shoot, own }) =>
      own.some(({ from, to }) => from < period.to && period.from < to) ? shoot : [],
    ),
  );
}

const overlapsOf = (studio: Studio, shoot: Shoot): string[] =>
  [...new Set(shootsDuring(studio, shoot).flat())].flatMap(({ id }) => (id === shoot.id ? [] : id));

const timeHeldBy = (shoot?: Shoot): Period[] => (shoot && isActive(shoot) ? periodsOf(shoot) : []);

/**
 * For an edit whose clashes the user was warned of: each shoot that it gives a time remembers them.
 * Every move passes through here, so this is also where a shoot takes its enquiries along.
 */
export function knowingly(edit: Edit): Edit {
  return (studio, context) => {
    const changes = edit(studio, context);
    const after = rehearse(studio, changes);
    const changed = [...new Set(changes.flatMap(({ id }) => after.shoot.get(id) ?? []))];
    const placed = changed.filter(
      (shoot) =>
        isActive(shoot) && !sameJson(timeHeldBy(studio.shoot.get(shoot.id)), timeHeldBy(shoot)),
    );
    return [
      ...changes,
      ...placed.map((shoot) => ({
        id: shoot.id,
        apply: update(shoot, { knownOverlaps: overlapsOf(after, shoot) }).apply,
      })),
      ...changed.flatMap((shoot) => {
        const before = studio.shoot.get(shoot.id);
        return before ? enquiriesFollowing(studio, before, shoot) : [];
      }),
    ];
  };
}

function isUnnoticed(a: Shoot, b: Shoot): boolean {
  if (!a.knownOverlaps && !b.knownOverlaps) return false;
  return a !== b && !a.knownOverlaps?.includes(b.id) && !b.knownOverlaps?.includes(a.id);
}

/** Shoots to come that overlap, though neither was saved in sight of the other. Earliest first. */
export const doubleBookings = derivedFrom(["shoot"], (studio): DoubleBooking[] => {
  const times = shootsIn(studio)
    .filter(isStillToDo)
    .flatMap((shoot) => periodsOf(shoot).map((period) => ({ shoot, ...period })));
  const pairs: [Shoot, Shoot][] = [];
  let running: typeof times = [];
  for (const time of sortedBy(times, ({ from }) => from)) {
    running = running.filter(({ to }) => to > time.from);
    for (const { shoot } of running)
      if (isUnnoticed(shoot, time.shoot)) pairs.push([shoot, time.shoot], [time.shoot, shoot]);
    running.push(time);
  }
  return Array.from(
    groupBy(pairs, ([shoot]) => shoot),
    ([shoot, own]) => ({ shoot, others: [...new Set(own.map(([, other]) => other))] }),
  );
});

export function acceptOverlaps(shoot: Shoot): Edit {
  return (studio) => [update(shoot, { knownOverlaps: overlapsOf(studio, shoot) })];
}
