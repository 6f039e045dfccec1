import { oncePer, sortedBy } from "@/utils/collections";
import { grouping } from "@/utils/indexes";

import { pointingBy } from "../kinds/pointers";
import type { ChecklistItem, Shoot, ShootChecklist } from "../records";
import { isPast, todayFor } from "../shoots/running";
import { shootsIn } from "../shoots/shootList";
import { isActive } from "../shoots/status";
import type { Studio } from "../studio";
import { type Day, daysAfter, laterDay, type Now } from "../time";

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

const dueDayOf = ({ dueDays, datedOn, putOffUntil }: DatedItem, { date }: Shoot): Day =>
  laterDay(daysAfter(date, dueDays), laterDay(datedOn ?? "", putOffUntil ?? ""));

/** Preparing for a shoot that is over is pointless, unless the user asked to hear of it then. */
const outlastsShoot = ({ item, shoot }: Step): boolean =>
  item.dueDays >= 0 || (item.putOffUntil ?? "") > shoot.date;

const datedSteps = oncePer((list: ShootChecklist) =>
  oncePer((shoot: Shoot): readonly Step[] => {
    const items = sortedBy(list.items.filter(isOpenStep), ({ order }) => order);
    const steps = items.map((item) => ({ item, list, shoot, dueOn: dueDayOf(item, shoot) }));
    return sortedBy(steps, ({ dueOn }) => dueOn);
  }),
);

/** A list's steps that are still to be done, soonest first. */
export function stepsOf(studio: Studio, list: ShootChecklist, now: Now): readonly Step[] {
  const shoot = studio.shoot.get(list.shootId);
  if (!shoot || !isActive(shoot)) return [];
  const steps = datedSteps(list)(shoot);
  return shoot.status === "completed" || isPast(shoot, now) ? steps.filter(outlastsShoot) : steps;
}

export function nextStepOf(studio: Studio, lists: ShootChecklist[], now: Now): Step | undefined {
  const firsts = lists.flatMap((list) => stepsOf(studio, list, now)[0] ?? []);
  return sortedBy(firsts, ({ dueOn }) => dueOn)[0];
}

export const isOverdue = ({ dueOn, shoot }: Step, now: Now): boolean =>
  dueOn < todayFor(shoot, now);

const forShoot = pointingBy("shootChecklist", "shootId");

const WORK_AFTERWARDS = "work afterwards";
const byWorkLeft = grouping<ShootChecklist>(({ items }) =>
  items.some((item) => isOpenStep(item) && (item.dueDays >= 0 || item.putOffUntil))
    ? WORK_AFTERWARDS
    : undefined,
);

/** In no particular order. It never looks at the lists of finished work. */
export function stepsDueBy(studio: Studio, lastDay: Day, now: Now): Step[] {
  const lists = new Set([
    ...byWorkLeft(studio.shootChecklist, WORK_AFTERWARDS),
    ...shootsIn(studio, { from: now.yesterday }).flatMap(({ id }) => forShoot(studio, id)),
  ]);
  return [...lists].flatMap((list) =>
    stepsOf(studio, list, now).filter(({ dueOn }) => dueOn <= lastDay),
  );
}
