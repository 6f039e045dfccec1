import { object, type ObjectSchema, string } from "yup";

import type { Attachment } from "../checklists/attachments";
import { changeItems } from "../checklists/itemEdits";
import type { Edit } from "../edits";
import { delayRule } from "../inputRules";
import type { Shoot, ShootChecklist } from "../records";
import { endMinute, type Span, startMinute, wholeSpan } from "../shoots/slots";
import { isStillToDo } from "../shoots/status";
import { clockAtMinute, minuteOfDay, type Now } from "../time";
import { minuteAtShoot } from "./progress";
import { type Moment, momentsOf } from "./rows";

export interface DelayForm {
  minutes: string;
  /** The first row that keeps its time. Empty if all the rest move. */
  fixedId: string;
}

export const delayFormSchema: ObjectSchema<DelayForm> = object({
  minutes: delayRule,
  fixedId: string().defined(),
});

/** Nobody is late before the shoot's day. */
export const delayInWords = (shoot: Shoot, now: Now): { action: string; minutes: string } =>
  minuteAtShoot(shoot, now) < 0
    ? { action: "Move later", minutes: "Minutes later" }
    : { action: "Running late", minutes: "Minutes late" };

/** Twenty minutes late, a row of ten minutes ago has not begun, unless a tick says that it has. */
export function stillToCome(list: ShootChecklist, shoot: Shoot, now: Now, delay: number): Moment[] {
  if (!isStillToDo(shoot)) return [];
  const present = minuteAtShoot(shoot, now);
  return momentsOf(list, shoot).filter(
    ({ item, minute, under }) =>
      minute + delay >= present && ![item, ...under].some(({ done }) => done),
  );
}

export function momentsBefore(moments: Moment[], fixedId: string): Moment[] {
  const fixed = moments.findIndex(({ item }) => item.id === fixedId);
  return fixed < 0 ? moments : moments.slice(0, fixed);
}

/** For a delay that leaves a row no time before the one that stays. */
export function squeezeWarning(
  moments: Moment[],
  fixedId: string,
  delay: number,
): string | undefined {
  const moved = momentsBefore(moments, fixedId);
  const [last, fixed] = [moved.at(-1), moments[moved.length]];
  if (!last || !fixed || last.minute + delay < fixed.minute) return undefined;
  return `“${last.item.text}” would no longer start before “${fixed.item.text}”.`;
}

/** It stores the times that the user saw, so the same delay on two devices counts once. */
export function shiftRows(list: ShootChecklist, moments: Moment[], minutes: number): Edit {
  const times = moments.map(
    ({ item, minute }) => [item.id, { time: clockAtMinute(minute + minutes) }] as const,
  );
  return changeItems(list, new Map(times));
}

export function shiftedCopy(copy: Attachment, minutes: number): Attachment {
  const items = copy.items.map((item) =>
    item.time ? { ...item, time: clockAtMinute(minuteOfDay(item.time) + minutes) } : item,
  );
  return { ...copy, items };
}

/** How far a shoot's start moved. Nothing if it only grew or shrank, which moves no ceremony. */
export function minutesMoved(before: readonly Span[], after: readonly Span[]): number {
  const [was, is] = [wholeSpan(before), wholeSpan(after)];
  const minutes = startMinute(is) - startMinute(was);
  return minutes * (endMinute(is) - endMinute(was)) > 0 ? minutes : 0;
}
