import { type AnyObjectSchema, ArraySchema, ObjectSchema, Schema } from "yup";

import type { JsonObject } from "@/utils/json";
import { type Check, isFlag, isText, listOf, optional, shaped } from "@/utils/shape";

import type { Attachment } from "../checklists/attachments";
import type { SlotForm } from "../shoots/bookingForm";
import { isClockTime, isDay } from "../time";

const isSlot = shaped<SlotForm>({
  id: isText,
  start: isClockTime,
  end: isClockTime,
  endsNextDay: optional(isFlag),
  label: isText,
});

const isAttachment = shaped<Attachment>({
  id: isText,
  templateId: optional(isText),
  title: isText,
  items: listOf(shaped({ text: isText })),
});

const isDayOrNone: Check = (day) => day === "" || isDay(day);

/** These are picked and never typed, so their inputs count on more than the right type. */
const PICKED_FIELDS: Record<string, Check> = {
  date: isDay,
  followUpOn: isDay,
  paidOn: isDayOrNone,
  askedFor: isDayOrNone,
  time: isClockTime,
  slots: listOf(isSlot, 1),
  checklists: listOf(isAttachment),
};

function checkOf(rule: unknown): Check {
  if (rule instanceof ArraySchema) return listOf(checkOf(rule.innerType));
  if (rule instanceof ObjectSchema) return shaped(Object.fromEntries(checksOf(rule)));
  return (value) => rule instanceof Schema && rule.isType(value);
}

function checksOf({ fields }: AnyObjectSchema, own: Record<string, Check> = {}): [string, Check][] {
  return Object.entries(fields).map(([name, rule]) => [name, own[name] ?? checkOf(rule)]);
}

/** The values that this form can show. They need not be fit to save: a draft is half done. */
export function fittingFields(values: JsonObject, schema: AnyObjectSchema): JsonObject {
  const fitting = checksOf(schema, PICKED_FIELDS).filter(
    ([name, fits]) => name in values && fits(values[name]),
  );
  return Object.fromEntries(fitting.map(([name]) => [name, values[name]]));
}
