import { fieldOf } from "@/utils/json";
import { dotted, excerpt } from "@/utils/text";

import { kindName, type Surroundings, titleOf, valueInWords } from "../describe";
import { fieldsOf, ITEM_FIELDS } from "../kinds/kinds";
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
  if (!deleted) return "Changed in one place, then deleted in another";
  if (!neededBy) return "Deleted, but back because it was changed elsewhere";
  const name = kindName(neededBy);
  return `Deleted, but back because ${/^[aeiou]/.test(name) ? "an" : "a"} ${name} was added on another device`;
}

export function conflictInWords(conflict: Conflict, around: Surroundings): ConflictInWords {
  const record = subjectOf(around.studio, conflict) ?? withLostValues(undefined, conflict);
  const item = conflict.itemId === undefined ? undefined : rivalOf(around.studio, conflict);
  const title = dotted(record && titleOf(record, around), item && String(fieldOf(item, "text")));
  const differences = differencesIn(conflict, around);
  const fate = fateOf(conflict);
  const replacements = differences.map(
    ({ label, earlier, current = "" }) =>
      `${label}: ${excerpt(current, 40)} replaced ${excerpt(earlier, 40)}`,
  );
  return {
    title,
    fate,
    differences,
    summary: fate ?? (dotted(...replacements) || "Changed on two devices"),
  };
}
