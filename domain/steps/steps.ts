import { oncePer } from "@/utils/collections";
import { ordering } from "@/utils/indexes";

import { checklistsFor, checklistsOf } from "../checklists/attachments";
import { PAYMENT_DUE } from "../messages/builtInMessages";
import { balanceOf } from "../payments/balance";
import type { ChecklistItem, Shoot, ShootChecklist } from "../records";
import { isPast, todayFor } from "../shoots/running";
import { shootsIn } from "../shoots/shootList";
import { isActive } from "../shoots/status";
import type { Studio } from "../studio";
import { type Day, daysAfter, earlierDay, laterDay, type Now } from "../time";

const DAYS_OF_ASKING = 60;

type DatedItem = ChecklistItem & { dueDays: number };

/** An unticked item that has a day. It is derived, so it follows whatever happens to its shoot. */
export interface Step {
  item: DatedItem;
  list: ShootChecklist;
  shoot: Shoot;
  dueOn: Day;
}

const isOpenStep = (item: ChecklistItem): item is DatedItem =>
  !item.done && !item.deleted && typeof item.dueDays === "number";

function dueDayOf({ dueDays, datedOn, putOffUntil }: DatedItem, shoot: Shoot): Day {
  const movedOn = earlierDay(shoot.movedEarlierOn ?? "", shoot.date);
  const ownDay = laterDay(daysAfter(shoot.date, dueDays), movedOn);
  return laterDay(ownDay, laterDay(datedOn ?? "", putOffUntil ?? ""));
}

/** Preparing for a shoot that is over is pointless, unless the user asked to hear of it then. */
const outlastsShoot = ({ item, shoot }: Step): boolean =>
  item.dueDays >= 0 || (item.putOffUntil ?? "") > shoot.date;

const soonestFirst = (a: Step, b: Step): number =>
  a.dueOn === b.dueOn ? a.item.order - b.item.order : a.dueOn < b.dueOn ? -1 : 1;

const datedSteps = oncePer((list: ShootChecklist) =>
  oncePer((shoot: Shoot): readonly Step[] =>
    list.items
      .filter(isOpenStep)
      .map((item) => ({ item, list, shoot, dueOn: dueDayOf(item, shoot) }))
      .sort(soonestFirst),
  ),
);

/** A list's steps that are still to be done, soonest first. Nobody who has paid is asked to. */
export function stepsOf(studio: Studio, list: ShootChecklist, now: Now): readonly Step[] {
  const shoot = studio.shoot.get(list.shootId);
  if (!shoot || !isActive(shoot)) return [];
  const steps = datedSteps(list)(shoot).filter(
    ({ item }) => item.messageId !== PAYMENT_DUE.id || balanceOf(studio, shoot).remaining > 0,
  );
  return shoot.status === "completed" || isPast(shoot, now) ? steps.filter(outlastsShoot) : steps;
}

export const isOverdue = ({ dueOn, shoot }: Step, now: Now): boolean =>
  dueOn < todayFor(shoot, now);

/** Those of all its lists, soonest first. */
export const stepsOfShoot = (studio: Studio, { id }: Shoot, now: Now): Step[] =>
  checklistsOf(studio, id)
    .flatMap((list) => stepsOf(studio, list, now))
    .sort(soonestFirst);

/** How late a list's open steps can fall: in days after its shoot, and by the days that they hold. */
export const reachOf = oncePer(({ items }: ShootChecklist) => {
  const reach = { days: 0, day: "" };
  for (const item of items) {
    if (!isOpenStep(item)) continue;
    const { dueDays, datedOn, putOffUntil } = item;
    if (dueDays > reach.days) reach.days = dueDays;
    if (datedOn && datedOn > reach.day) reach.day = datedOn;
    if (putOffUntil && putOffUntil > reach.day) reach.day = putOffUntil;
  }
  return reach;
});

export const byDaysReached = ordering<ShootChecklist>((list) =>
  String(Math.ceil(reachOf(list).days)).padStart(4, "0"),
);
export const byDayReached = ordering<ShootChecklist>((list) => reachOf(list).day);

/** All that can have a step on or after this day, found without a look at older work. */
function listsReaching(studio: Studio, day: Day): ShootChecklist[] {
  const longest = byDaysReached(studio.shootChecklist).at(-1);
  const shoots = shootsIn(studio, { from: daysAfter(day, longest ? -reachOf(longest).days : 0) });
  return [
    ...new Set([
      ...shoots.flatMap(({ id }) => checklistsFor(studio, id)),
      ...byDayReached(studio.shootChecklist, { from: day }),
    ]),
  ];
}

/** In no particular order. One that was left for long stops asking, and stays on its shoot. */
export function stepsDueBy(studio: Studio, lastDay: Day, now: Now): Step[] {
  const firstDay = daysAfter(now.today, -DAYS_OF_ASKING);
  return listsReaching(studio, firstDay).flatMap((list) =>
    stepsOf(studio, list, now).filter(({ dueOn }) => dueOn >= firstDay && dueOn <= lastDay),
  );
}
