import { sortedBy } from "@/utils/collections";
import { excerpt, listed, spoken } from "@/utils/text";

import { clientNameOf } from "../clients/clientList";
import type { Change } from "../edits";
import type { Formats } from "../formats";
import type { BusyTime } from "../phoneCalendar/busyTimes";
import { degreesInWords } from "../places/coordinates";
import type { MiniDay, Shoot } from "../records";
import { rehearse } from "../rehearsal";
import { clashWarningsOf } from "../shoots/clashes";
import { firstStart, startKey } from "../shoots/shootList";
import { lengthOf, overlap, sameTimes, wholeSpan } from "../shoots/slots";
import { isActive } from "../shoots/status";
import type { Studio } from "../studio";
import { familiesToCome } from "./lineUp";
import { shootsOfMiniDay } from "./miniDays";

const LONGEST_NAME = 30;

export interface Move {
  from: Shoot;
  to: Shoot;
}

export interface MovePreview {
  moves: Move[];
  /** Who moves where, and who does not. Empty if the change touches no family. */
  lines: string[];
  warnings: string[];
}

const placeOf = ({ location, coordinates }: Shoot | MiniDay): string =>
  excerpt(location || degreesInWords(coordinates) || "no location", LONGEST_NAME);

const nameOf = (studio: Studio, shoot: Shoot): string =>
  excerpt(clientNameOf(studio, shoot), LONGEST_NAME);

const isElsewhere = (a: Shoot | MiniDay, b: Shoot | MiniDay): boolean =>
  a.date !== b.date || placeOf(a) !== placeOf(b);

const hasSlot = (day: MiniDay, { slots }: Shoot): boolean =>
  day.slots.some((slot) => slots.some((own) => overlap(own, slot)));

function moveInWords({ from, to }: Move, formats: Formats): string {
  const [was, span] = [wholeSpan(from.slots), wholeSpan(to.slots)];
  const destination = spoken(
    to.date !== from.date && formats.shortDay(to.date),
    lengthOf(span) === lengthOf(was) ? formats.time(span.start) : formats.timeSpan(span),
    placeOf(to) !== placeOf(from) && placeOf(to),
  );
  return `${formats.time(was.start)} → ${destination}`;
}

/** Those whom a change to their day does not take along. */
function stayingInWords(studio: Studio, after: Studio, id: string, formats: Formats): string[] {
  const [was, day] = [studio.miniDay.get(id), after.miniDay.get(id)];
  if (!was || !day) return [];
  const done = shootsOfMiniDay(studio, was)
    .filter(({ status, date }) => status === "completed" && date === was.date)
    .map((shoot) => nameOf(studio, shoot));
  const unseated = familiesToCome(after, day).filter(
    (shoot) => !hasSlot(day, shoot) && hasSlot(was, studio.shoot.get(shoot.id) ?? shoot),
  );
  return [
    ...unseated.map(
      (shoot) =>
        `${nameOf(studio, shoot)} keeps ${formats.time(firstStart(shoot))}, without a slot.`,
    ),
    ...(done.length > 0 && isElsewhere(was, day) ? [`Done, and not moved: ${listed(done)}.`] : []),
  ];
}

/** Read off the changes themselves, so that what is shown is what gets stored. */
export function previewMoves(
  studio: Studio,
  changes: Change[],
  formats: Formats,
  busyTimes?: BusyTime[],
): MovePreview {
  const after = rehearse(studio, changes);
  const ids = [...new Set(changes.map(({ id }) => id))];
  const moves = sortedBy(
    ids.flatMap((id) => {
      const [from, to] = [studio.shoot.get(id), after.shoot.get(id)];
      if (!from || !to || !isActive(to)) return [];
      return isElsewhere(from, to) || !sameTimes(from.slots, to.slots) ? { from, to } : [];
    }),
    ({ from }) => startKey(from),
  );
  return {
    moves,
    lines: [
      ...moves.map((each) => `${nameOf(studio, each.to)}: ${moveInWords(each, formats)}`),
      ...ids.flatMap((id) => stayingInWords(studio, after, id, formats)),
    ],
    warnings: clashWarningsOf(
      after,
      moves.map(({ to }) => to),
      formats,
      busyTimes,
    ),
  };
}
