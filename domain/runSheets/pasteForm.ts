import { object, type ObjectSchema, string } from "yup";

import { derivedId } from "@/utils/derivedId";
import { sameJson } from "@/utils/json";
import { excerpt } from "@/utils/text";

import {
  type ChecklistForm,
  checklistToForm,
  type ItemLine,
  itemProblem,
  saveChecklist,
} from "../checklists/checklistForm";
import { MOST_ITEMS, TOO_MANY_ITEMS } from "../checklists/itemEdits";
import { type ItemContent, itemsInText, liveItems } from "../checklists/items";
import { create, type Edit } from "../edits";
import { formTest, readMinutes, TEXT_LIMITS } from "../inputRules";
import { DAWN_OF_TIME, type Shoot, type ShootChecklist } from "../records";
import { wholeSpan } from "../shoots/slots";
import type { Studio } from "../studio";
import { clockAtMinute, type ClockTime, minuteOfDay, MINUTES_IN_DAY } from "../time";
import { firstMinuteOf, inTimeOrder, minuteOnSheet } from "./rows";
import { readTimeline } from "./timeline";

/** A row can be written over this many. */
const LINES_A_ROW = 3;

export interface PasteForm {
  lines: string;
  /** For lines of which none has a time: the first one's, and the minutes from one to the next. */
  time: ClockTime;
  every: string;
}

/** Where the rows go. Without a list, they start one. */
export interface PasteTarget {
  shoot: Shoot;
  list?: ShootChecklist;
}

export interface Pasted {
  rows: ItemContent[];
  /** Whether the lines came without any time, as a list of names does. */
  lacksTimes: boolean;
}

const isFarTooLong = (lines: string): boolean =>
  lines.length > TEXT_LIMITS.notes || itemsInText(lines).length > MOST_ITEMS * LINES_A_ROW;

/** What the preview shows, and Save stores. */
export function readPaste({ lines, time, every }: PasteForm, { shoot, list }: PasteTarget): Pasted {
  const setting = { hours: wholeSpan(shoot.slots), isWhole: !list };
  const rows = isFarTooLong(lines) ? [] : readTimeline(lines, setting);
  const lacksTimes = rows.length > 0 && !rows.some((row) => row.time);
  const step = lacksTimes && readMinutes(every);
  if (!step) return { rows: inTimeOrder(rows, shoot), lacksTimes };
  const timeAt = (position: number): ClockTime =>
    clockAtMinute(minuteOfDay(time) + position * step);
  return { rows: rows.map((row, position) => ({ ...row, time: timeAt(position) })), lacksTimes };
}

function linesProblem(form: PasteForm, target: PasteTarget): string | undefined {
  const { rows } = readPaste(form, target);
  const count = rows.length + (target.list ? liveItems(target.list).length : 0);
  if (count > MOST_ITEMS || isFarTooLong(form.lines)) return TOO_MANY_ITEMS;
  if (rows.length === 0) return "Paste or type at least one line.";
  const faulty = rows.find(itemProblem);
  return faulty && `Split the line “${excerpt(faulty.text, 30)}”. ${itemProblem(faulty)}`;
}

function spacingProblem(form: PasteForm, target: PasteTarget): string | undefined {
  const { rows, lacksTimes } = readPaste(form, target);
  if (!lacksTimes || (target.list && !form.every.trim())) return undefined;
  const step = readMinutes(form.every);
  if (!step) return "Enter the minutes that each one gets, or start a line with its time.";
  const hours = wholeSpan(target.shoot.slots);
  const last = minuteOnSheet(form.time, hours) + (rows.length - 1) * step;
  return last < firstMinuteOf(hours) + MINUTES_IN_DAY ? undefined : "These don't fit in one day.";
}

export const pasteFormSchema = (target: PasteTarget): ObjectSchema<PasteForm> =>
  object({
    lines: string()
      .defined()
      .test(formTest((form: PasteForm) => linesProblem(form, target))),
    time: string().defined(),
    every: string()
      .defined()
      .test(formTest((form: PasteForm) => spacingProblem(form, target))),
  });

/** A shoot's list for its editor, in the order that it is shown in. */
export function sheetToForm(list: ShootChecklist, shoot: Shoot): ChecklistForm {
  const { title, items } = checklistToForm(list);
  return { title, items: inTimeOrder(items, shoot) };
}

/** The same on each device, so that two which start a shoot's run sheet offline end up with one. */
export function newSheetId(studio: Studio, shoot: Shoot, earlier = 0): string {
  const id = derivedId(shoot.id, "run sheet", earlier);
  const isUsed = studio.shootChecklist.get(id) ?? studio.trash.get(id);
  return isUsed ? newSheetId(studio, shoot, earlier + 1) : id;
}

/** A row that both devices paste is one row. One that they word or time differently shows twice. */
const withSharedIds = (rows: ItemContent[]): ItemLine[] =>
  rows.map((row, position) => ({
    ...row,
    id: derivedId(row, rows.slice(0, position).filter((above) => sameJson(above, row)).length),
  }));

export function savePaste(newListId: string, form: PasteForm, target: PasteTarget): Edit {
  const { shoot } = target;
  return (studio, context) => {
    const { rows } = readPaste(form, target);
    const added = target.list
      ? rows.map((row) => ({ ...row, id: context.newId() }))
      : withSharedIds(rows);
    // Sync may have brought the new sheet while this one was being typed.
    const list = target.list ?? studio.shootChecklist.get(newListId);
    if (list) {
      const { title, items } = sheetToForm(list, shoot);
      const missing = added.filter((row) => !items.some(({ id }) => id === row.id));
      return saveChecklist(list, { title, items: [...items, ...missing] })(studio, context);
    }
    // As old as can be, so that the later paste takes back no tick and no delay.
    const items = added.map((row, order) => ({
      ...row,
      order,
      done: false,
      updatedAt: DAWN_OF_TIME,
    }));
    return [create("shootChecklist", newListId, { shootId: shoot.id, title: "Run sheet", items })];
  };
}
