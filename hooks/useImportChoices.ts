import { useCallback, useMemo, useState } from "react";

import type { EditContext, LongEdit } from "@/domain/edits";
import { alreadyHere } from "@/domain/importing/alreadyHere";
import type { GivenAnswers, ParsedEntry, ParsedFile } from "@/domain/importing/parsedFile";
import { isOnBookedDay, planImport, questionsBeforeImport } from "@/domain/importing/plan";
import { tally } from "@/domain/importing/tally";
import { DAWN_OF_TIME } from "@/domain/records";
import type { Studio } from "@/domain/studio";
import type { Day } from "@/domain/time";

import { useAsyncValue } from "./useAsyncValue";
import { useSurroundings } from "./useSurroundings";

interface SortedFile extends ParsedFile {
  leftOut: ParsedEntry[];
  known: Set<ParsedEntry>;
  fresh: ParsedEntry[];
}

export interface ImportChoices extends SortedFile {
  wanted: Set<ParsedEntry>;
  tick(entries: ParsedEntry[], ticked: boolean): void;
  /** What would be added, in words. Empty for nothing. */
  additions: string;
  edit: LongEdit;
  /** False while the last choice is still being worked in. */
  upToDate: boolean;
}

async function sortOut(parsed: ParsedFile, studio: Studio): Promise<SortedFile> {
  const { entries } = parsed;
  const known = await alreadyHere(entries, studio);
  return {
    ...parsed,
    leftOut: entries.filter(({ kind }) => kind === "nothing"),
    known,
    fresh: entries.filter((entry) => entry.kind !== "nothing" && !known.has(entry)),
  };
}

const dryRun = (today: Day): EditContext => ({ today, now: DAWN_OF_TIME, newId: () => "unsaved" });

/**
 * What of a file is to be taken, once it is read. Each step is kept apart and runs in slices, since a
 * file can have 100,000 rows.
 */
export function useImportChoices(
  parsed: ParsedFile | Promise<ParsedFile>,
  answers: GivenAnswers,
  { isCalendar, storing }: { isCalendar: boolean; storing: boolean },
): ImportChoices | undefined {
  const { studio, formats, today } = useSurroundings();
  const { currency } = formats;
  const [ticks, setTicks] = useState<ReadonlyMap<ParsedEntry, boolean>>(new Map());
  const file = useAsyncValue(
    useCallback(async () => sortOut(await parsed, studio), [parsed, studio]),
    storing,
  );
  const fresh = file.value?.fresh;
  const wanted = useMemo(
    () =>
      (fresh ?? []).filter(
        (entry) => ticks.get(entry) ?? !(isCalendar && isOnBookedDay(entry, studio)),
      ),
    [fresh, ticks, isCalendar, studio],
  );
  const outlook = useAsyncValue(
    useCallback(
      async () => ({
        additions: tally(
          (await planImport(wanted, answers, currency, studio, dryRun(today))).kinds,
        ),
        questions: await questionsBeforeImport(wanted, studio, today),
      }),
      [wanted, answers, currency, studio, today],
    ),
    storing || !file.upToDate,
  );
  if (!file.value || !outlook.value) return undefined;

  return {
    ...file.value,
    wanted: new Set(wanted),
    tick: (changed, ticked) =>
      setTicks(new Map([...ticks, ...changed.map((entry) => [entry, ticked] as const)])),
    questions: [...file.value.questions, ...outlook.value.questions],
    additions: outlook.value.additions,
    edit: async (current, context) =>
      (await planImport(wanted, answers, currency, current, context)).changes,
    upToDate: file.upToDate && outlook.upToDate,
  };
}
