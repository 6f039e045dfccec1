import { sortedBy } from "@/utils/collections";
import { capitalised, counted } from "@/utils/text";

import { daysOffOn } from "../daysOff";
import type { Formats } from "../formats";
import type { Studio } from "../studio";
import { type Day, daysAfter, MINUTES_IN_DAY } from "../time";
import { type Engagement, type Outing, outingsOn, type Stint } from "./outings";
import { endMinute, startMinute } from "./slots";

const MOST_WARNINGS = 4;

/** In minutes from the midnight that starts the day in question. */
interface Placed extends Stint {
  from: number;
  to: number;
  outing: Outing;
}

interface Clash {
  earlier: Placed;
  later: Placed;
  /** Set where they do not overlap, but leave too little time to travel. */
  minutesShort?: number;
}

/** Takes in the days on both sides, since a slot or a journey can cross midnight. */
function clashesAround(studio: Studio, day: Day, draft?: Engagement): Clash[] {
  const placed = [-1, 0, 1].flatMap((offset) =>
    outingsOn(studio, daysAfter(day, offset), draft).flatMap((outing) =>
      outing.stints.map((stint): Placed => {
        const midnight = offset * MINUTES_IN_DAY;
        return {
          ...stint,
          outing,
          from: midnight + startMinute(stint.span),
          to: midnight + endMinute(stint.span),
        };
      }),
    ),
  );
  const inOrder = sortedBy(
    placed.filter(({ from, to }) => to > from),
    ({ from }) => from,
  );

  return inOrder.flatMap((later, position): Clash[] => {
    const before = inOrder.slice(0, position);
    const overlapping = before.filter(({ id, to }) => id !== later.id && to > later.from);
    if (overlapping.length > 0) return overlapping.map((earlier) => ({ earlier, later }));
    const earlier = sortedBy(before, ({ to }) => to).at(-1);
    if (!earlier || earlier.outing === later.outing) return [];
    const minutesShort = later.outing.travelMinutes - (later.from - earlier.to);
    return minutesShort > 0 ? [{ earlier, later, minutesShort }] : [];
  });
}

function inWords(
  { earlier, later, minutesShort }: Clash,
  formats: Formats,
  ownId?: string,
): string {
  if (minutesShort) {
    const travel = `${later.name} starts at ${formats.time(later.span.start)} after ${later.outing.travelMinutes} min of travel`;
    return `${counted(minutesShort, "minute")} short: ${earlier.name} ends at ${formats.time(earlier.span.end)}, and ${travel}.`;
  }
  const other = earlier.id === ownId ? later : earlier;
  return capitalised(
    `${ownId ? "" : `${later.name} `}clashes with ${other.name} (${other.what}), ${formats.timeSpan(other.span)}.`,
  );
}

function theFirstFew(sentences: string[]): string[] {
  const distinct = [...new Set(sentences)];
  const further = distinct.splice(MOST_WARNINGS).length;
  return further > 0 ? [...distinct, `And ${further} more.`] : distinct;
}

/** What stands in the way of a booking that is being typed. Never a block. */
export function clashWarnings(studio: Studio, draft: Engagement, formats: Formats): string[] {
  const runsOver = draft.slots.some((slot) => endMinute(slot) > MINUTES_IN_DAY);
  const daysOff = [draft.date, ...(runsOver ? [daysAfter(draft.date, 1)] : [])].flatMap((day) =>
    daysOffOn(studio, day),
  );
  const own = clashesAround(studio, draft.date, draft).filter(({ earlier, later }) =>
    [earlier.id, later.id].includes(draft.id),
  );
  return theFirstFew([
    ...daysOff.map(
      (dayOff) =>
        `You have time off${dayOff.reason ? ` (${dayOff.reason})` : ""}, ${formats.dayRange(dayOff)}.`,
    ),
    ...own.map((clash) => inWords(clash, formats, draft.id)),
  ]);
}

export function clashesOn(studio: Studio, day: Day, formats: Formats): string[] {
  const startsOnDay = ({ from }: Placed): boolean => from >= 0 && from < MINUTES_IN_DAY;
  const clashes = clashesAround(studio, day).filter(
    ({ earlier, later }) => startsOnDay(earlier) || startsOnDay(later),
  );
  return theFirstFew(clashes.map((clash) => inWords(clash, formats)));
}
