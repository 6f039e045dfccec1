import { useMemo, useState } from "react";

import type { Edit, EditContext } from "@/domain/edits";
import { alreadyHere } from "@/domain/importing/alreadyHere";
import { isOnBookedDay, planImport, pointsToSettle } from "@/domain/importing/plan";
import type { Answers, Found, OpenPoint, Reading } from "@/domain/importing/reading";
import { tally } from "@/domain/importing/tally";
import type { Day } from "@/domain/time";

import { useSurroundings } from "./useSurroundings";

export interface ImportChoices {
  leftOut: Found[];
  known: Set<Found>;
  fresh: Found[];
  wanted: Set<Found>;
  tick(entries: Found[], ticked: boolean): void;
  openPoints: OpenPoint[];
  /** What would be added, in words. Empty for nothing. */
  additions: string;
  edit: Edit;
}

const dryRun = (today: Day): EditContext => ({ today, now: "", newId: () => "unsaved" });

/** What of a file is to be taken. Each step is kept apart, since a file can have 100,000 rows. */
export function useImportChoices(
  { entries, openPoints }: Reading,
  answers: Answers,
  isCalendar: boolean,
): ImportChoices {
  const { studio, formats, today } = useSurroundings();
  const { currency } = formats;
  const [ticks, setTicks] = useState<ReadonlyMap<Found, boolean>>(new Map());
  const known = useMemo(() => alreadyHere(entries, studio), [entries, studio]);
  const fresh = useMemo(
    () => entries.filter((entry) => entry.found !== "nothing" && !known.has(entry)),
    [entries, known],
  );
  const wanted = useMemo(
    () =>
      fresh.filter((entry) => ticks.get(entry) ?? !(isCalendar && isOnBookedDay(entry, studio))),
    [fresh, ticks, isCalendar, studio],
  );
  const additions = useMemo(
    () => tally(planImport(wanted, answers, currency, studio, dryRun(today)).kinds),
    [wanted, answers, currency, studio, today],
  );

  return {
    leftOut: entries.filter(({ found }) => found === "nothing"),
    known,
    fresh,
    wanted: new Set(wanted),
    tick: (changed, ticked) =>
      setTicks(new Map([...ticks, ...changed.map((entry) => [entry, ticked] as const)])),
    openPoints: [...openPoints, ...pointsToSettle(wanted, studio, today)],
    additions,
    edit: (current, context) => planImport(wanted, answers, currency, current, context).changes,
  };
}
