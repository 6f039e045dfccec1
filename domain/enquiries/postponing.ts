import { derivedId } from "@/utils/derivedId";
import { onLines } from "@/utils/text";

import { checklistsOf } from "../checklists/attachments";
import { changeItems } from "../checklists/itemEdits";
import { type Change, create, type Edit, Refusal, together, update } from "../edits";
import { partsOf } from "../payments/due";
import type { Shoot, ShootStatus } from "../records";
import { rehearse } from "../rehearsal";
import { moveToStatus, type OpenedShoot } from "../shoots/shootEdits";
import type { ShootForm } from "../shoots/shootForm";
import { isActive } from "../shoots/status";
import { stepsOf } from "../steps/steps";
import type { Studio } from "../studio";
import { type Day, laterDay, nowAt } from "../time";
import { usualFollowUp } from "./enquiries";
import { postponementOf } from "./postponed";

/** Cancels the shoot and leaves its money alone. Every device opens the same enquiry for it. */
export function postpone(seen: Shoot): Edit {
  return (studio, context) => {
    const { id, clientId, typeId, status } = studio.shoot.get(seen.id) ?? seen;
    if (!isActive({ status })) throw new Refusal("This shoot has just been called off.");
    return [
      ...moveToStatus(seen, "cancelled")(studio, context),
      create("enquiry", derivedId("postponement", id), {
        clientId,
        typeId,
        shootId: id,
        postponedAs: status === "confirmed" ? status : "planned",
        followUpOn: usualFollowUp(context.today),
        createdAt: context.now,
        // It may have been postponed before.
        outcome: undefined,
        date: undefined,
        notes: undefined,
      }),
    ];
  };
}

/** What Book opens the editor on: the shoot as it stood, with what its enquiry has learnt since. */
export function rebookingForm(
  studio: Studio,
  { shoot, form }: OpenedShoot,
  today: Day,
): ShootForm | undefined {
  const enquiry = postponementOf(studio, shoot);
  if (!enquiry?.postponedAs || isActive(shoot)) return undefined;
  return {
    ...form,
    status: enquiry.postponedAs,
    date: enquiry.date ?? laterDay(shoot.date, today),
    notes: onLines(form.notes, enquiry.notes),
  };
}

/** What fell due while the shoot had no date is due today, and a missed deposit gets its week again. */
function startAfresh(shootId: string): Edit {
  return (studio, context) => {
    const [shoot, { today }] = [studio.shoot.get(shootId), context];
    if (!shoot) return [];
    const missed = partsOf(studio, shoot).flatMap(({ id, unpaid, dueOn }) =>
      unpaid > 0 && dueOn < today ? id : [],
    );
    const steps = checklistsOf(studio, shootId).map((list) => {
      const late = stepsOf(studio, list, nowAt(new Date(context.now))).filter(
        ({ dueOn }) => dueOn < today,
      );
      return changeItems(list, new Map(late.map(({ item }) => [item.id, { datedOn: today }])));
    });
    return [
      update(shoot, ({ instalments, depositDueOn }) => ({
        dueNotBefore: today,
        depositDueOn: missed.includes("deposit") ? undefined : depositDueOn,
        instalments: instalments?.map((each) =>
          missed.includes(each.id) ? { ...each, dueOn: today } : each,
        ),
      })),
      ...missed
        .flatMap((id) => studio.extra.get(id) ?? [])
        .map((extra) => update(extra, { dueOn: today })),
      ...together(...steps)(studio, context),
    ];
  };
}

/** Wraps any edit that gives a shoot this status, so that every way back ends a postponement alike. */
export function endingPostponement(seen: Shoot, status: ShootStatus, edit: Edit): Edit {
  return (studio, context) => {
    const [shoot, enquiry] = [studio.shoot.get(seen.id) ?? seen, postponementOf(studio, seen)];
    if (!enquiry || status === seen.status) return edit(studio, context);
    // The way from cancelled to confirmed leads through planned.
    const resumes = !isActive(shoot) && isActive({ status });
    const steps = resumes ? [moveToStatus(seen, "planned"), edit, startAfresh(seen.id)] : [edit];
    const changes: Change[] = [];
    for (const step of steps) changes.push(...step(rehearse(studio, changes), context));
    const { date } = rehearse(studio, changes).shoot.get(seen.id) ?? shoot;
    return [
      ...changes,
      update(enquiry, { date, outcome: isActive({ status }) ? "booked" : "lost" }),
    ];
  };
}
