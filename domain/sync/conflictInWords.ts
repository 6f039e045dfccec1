import { fieldOf } from "@/utils/json";
import { dotted, excerpt } from "@/utils/text";

import { kindName, type Surroundings, titleOf, valueInWords } from "../describe";
import { fieldsOf } from "../kinds/kinds";
import { ITEM_FIELDS } from "../kinds/workspace";
import type { Conflict } from "../records";
import { rivalOf, subjectOf, withLostValues } from "./earlierVersions";

interface Difference {
  label: string;
  earlier: string;
  /** Undefined where the record is gone. */
  current?: string;
}

export interface ConflictInWords {
  title: string;
  /** Set where it was deleted, or has returned. */
  fate?: string;
  differences: Difference[];
  /** All of it in one line. */
  summary: string;
}

function differencesIn(conflict: Conflict, around: Surroundings): Difference[] {
  const rival = rivalOf(around.studio, conflict);
  const fields = conflict.itemId === undefined ? fieldsOf(conflict.recordKind) : ITEM_FIELDS;
  return Object.entries(fields).flatMap((field) => {
    const [name, { label }] = field;
    if (label === null || !(name in conflict.values)) return [];
    const earlier = valueInWords(conflict.values, field, around) || "nothing";
    const current = rival && (valueInWords(rival, field, around) || "nothing");
    return earlier === current ? [] : { label, earlier, current };
  });
}

function fateOf({ values: { deleted }, neededBy }: Conflict): string | undefined {
  if (deleted === undefined) return undefined;
  if (!neededBy)
    return deleted
      ? "Deleted, but back because it was changed elsewhere"
      : "Changed in one place, then deleted in another";
  const one = `${/^[aeiou]/.test(kindName(neededBy)) ? "an" : "a"} ${kindName(neededBy)}`;
  return deleted
    ? `Deleted, but back because of ${one} from another device`
    : `Deleted along with ${one}, on a device that may not have seen it`;
}

/** Long texts are shown from the line in which they part. */
function replacementInWords({ label, earlier, current = "" }: Difference): string {
  const [before, after] = [earlier.split("\n"), current.split("\n")];
  const parting = before.findIndex((line, position) => line !== after[position]);
  const first = Math.min(parting < 0 ? before.length - 1 : parting, after.length - 1);
  const brief = (lines: string[]): string => excerpt(lines.slice(first).join(", "), 40);
  return `${label}: ${brief(after)} replaced ${brief(before)}`;
}

export function conflictInWords(conflict: Conflict, around: Surroundings): ConflictInWords {
  const record = subjectOf(around.studio, conflict) ?? withLostValues(undefined, conflict);
  const item = conflict.itemId === undefined ? undefined : rivalOf(around.studio, conflict);
  const title = dotted(record && titleOf(record, around), item && String(fieldOf(item, "text")));
  const differences = differencesIn(conflict, around);
  const fate = fateOf(conflict);
  const replacements = differences.map(replacementInWords);
  return {
    title,
    fate,
    differences,
    summary: fate ?? (dotted(...replacements) || "Changed on two devices"),
  };
}
