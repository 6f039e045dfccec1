import { useCallback, useMemo, useState } from "react";

import type { EditContext, LongEdit } from "@/domain/edits";
import { alreadyHere } from "@/domain/importing/alreadyHere";
import { isOnBookedDay, planImport, pointsToSettle } from "@/domain/importing/plan";
import type { Found, GivenAnswers, Reading } from "@/domain/importing/reading";
import { tally } from "@/domain/importing/tally";
import { DAWN_OF_TIME } from "@/domain/records";
import type { Studio } from "@/domain/studio";
import type { Day } from "@/domain/time";

import { useSurroundings } from "./useSurroundings";
import { useWorkedOut } from "./useWorkedOut";

interface SortedReading extends Reading {
  leftOut: Found[];
  known: Set<Found>;
  fresh: Found[];
}

export interface ImportChoices extends SortedReading {
  wanted: Set<Found>;
  tick(entries: Found[], ticked: boolean): void;
  /** What would be added, in words. Empty for nothing. */
  additions: string;
  edit: LongEdit;
  /** False while the last choice is still being worked in. */
  upToDate: boolean;
}

async function sortOut(reading: Reading, studio: Studio): Promise<SortedReading> {
  const { entries } = reading;
  const known = await alreadyHere(entries, studio);
  return {
    ...reading,
    leftOut: entries.filter(({ found }) => found === "nothing"),
    known,
    fresh: entries.filter((entry) => entry.found !== "nothing" && !known.has(entry)),
  };
}

const dryRun = (today: Day): EditContext => ({ today, now: DAWN_OF_TIME, newId: () => "unsaved" });

/**
 * What of a file is to be taken, once it is read. Each step is kept apart and runs in slices, since a
 * file can have 100,000 rows.
 */
export function useImportChoices(
  reading: Reading | Promise<Reading>,
  answers: GivenAnswers,
  { isCalendar, storing }: { isCalendar: boolean; storing: boolean },
): ImportChoices | undefined {
  const { studio, formats, today } = useSurroundings();
  const { currency } = formats;
  const [ticks, setTicks] = useState<ReadonlyMap<Found, boolean>>(new Map());
  const file = useWorkedOut(
    useCallback(async () => sortOut(await reading, studio), [reading, studio]),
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
  const outlook = useWorkedOut(
    useCallback(
      async () => ({
        additions: tally(
          (await planImport(wanted, answers, currency, studio, dryRun(today))).kinds,
        ),
        openPoints: await pointsToSettle(wanted, studio, today),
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
    openPoints: [...file.value.openPoints, ...outlook.value.openPoints],
    additions: outlook.value.additions,
    edit: async (current, context) =>
      (await planImport(wanted, answers, currency, current, context)).changes,
    upToDate: file.upToDate && outlook.upToDate,
  };
}
