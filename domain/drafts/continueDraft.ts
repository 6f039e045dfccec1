import type { AnyObjectSchema } from "yup";

import { differences, type JsonObject, sameJson } from "@/utils/json";
import { mergeLines } from "@/utils/mergeLines";
import { isText, listOf, shaped } from "@/utils/shape";

import type { Formats } from "../formats";
import { typedMoney } from "../inputRules";
import { isLongText, KINDS } from "../kinds/kinds";
import { excess, type Hundredths, plus } from "../money";
import { moneyToField } from "../shoots/priceForm";
import { type FormChange, typedText } from "./draft";
import { fittingFields } from "./fittingFields";

/** A field as the editor opened it, as the user left it, and as its record has it now. */
type Versions<Value = unknown> = Record<"before" | "after" | "now", Value>;

interface Line {
  id: string;
}

const isLines = listOf(shaped<Line>({ id: isText }));
const areLines = (versions: Versions): versions is Versions<Line[]> =>
  Object.values(versions).every(isLines);

const idsOf = (lines: Line[]): string[] => lines.map(({ id }) => id);

/** The user's order if they moved a line. A line that it lacks follows its neighbour. */
function mergedOrder(before: string[], after: string[], now: string[]): string[] {
  const moved = !sameJson(
    before.filter((id) => after.includes(id)),
    after.filter((id) => before.includes(id)),
  );
  const [order, other] = moved ? [[...after], now] : [[...now], after];
  other.forEach((id, position) => {
    if (!order.includes(id)) order.splice(order.indexOf(other[position - 1] ?? id) + 1, 0, id);
  });
  return order;
}

function mergedLines({ before, after, now }: Versions<Line[]>): Line[] {
  return mergedOrder(idsOf(before), idsOf(after), idsOf(now)).flatMap((id) => {
    const [opened, left, current] = [before, after, now].map((lines) =>
      lines.find((line) => line.id === id),
    );
    if (sameJson(opened, left)) return current ?? [];
    // A line that the user deleted stays if it has been reworded since.
    return left ?? (current && !sameJson(opened, current) ? current : []);
  });
}

/**
 * A rise is a payment, which comes on top of those made since. A cut is dropped, since Save would
 * take it off the newest payments, which the user never saw.
 */
function mergedPaidAmount({ before, after, now }: Versions, formats: Formats): unknown {
  const money = (text: unknown): Hundredths =>
    typedMoney(typeof text === "string" ? text : "", formats.currency);
  const recordedSince = money(after) === money(now);
  if (recordedSince) return now;
  return moneyToField(plus(money(now), excess(money(after), money(before))), formats);
}

/** For a field that has changed both in the draft and in its record. */
function mergedField(name: string, versions: Versions, formats: Formats): unknown {
  if (name === "paidAmount") return mergedPaidAmount(versions, formats);
  if (KINDS.some((kind) => isLongText(kind, name)))
    return mergeLines(String(versions.before ?? ""), String(versions.now), String(versions.after));
  // Slots go together, or two versions could mix into an overlap.
  return name !== "slots" && areLines(versions) ? mergedLines(versions) : versions.after;
}

interface FreshEditor<Form> {
  schema: AnyObjectSchema;
  initial: Form;
  isNew: boolean;
}

export interface ContinuedDraft<Form> {
  form: Form;
  /** Whether a field that the user changed has been changed in the record too. */
  changedSince: boolean;
  /** Text for which the form has no field. */
  leftOver: string;
}

/** Lays what the user had changed over the record as it is now. */
export function continueDraft<Form extends JsonObject>(
  { before, after }: FormChange,
  { schema, initial, isNew }: FreshEditor<Form>,
  formats: Formats,
): ContinuedDraft<Form> {
  const fitting = fittingFields(after, schema);
  const leftOver = typedText({ before: { ...before, ...fitting }, after });
  // What a new form proposes, such as its date, differs from day to day, and the user had accepted it.
  if (isNew) return { form: { ...initial, ...fitting }, changedSince: false, leftOver };

  const changes = differences(before, { ...before, ...fitting });
  const contested = Object.keys(changes).filter(
    (name) => !sameJson(initial[name], before[name]) && !sameJson(initial[name], after[name]),
  );
  for (const name of contested) {
    const versions = { before: before[name], after: after[name], now: initial[name] };
    changes[name] = mergedField(name, versions, formats);
  }
  return { form: { ...initial, ...changes }, changedSince: contested.length > 0, leftOver };
}
