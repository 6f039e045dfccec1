// What an import makes up is remembered, so that a file which knows better can fill it in.
import { mapInSlices } from "@/utils/slices";

import type { Assumed, Shoot, ShootStatus } from "../records";
import { lengthOf, USUAL_SLOT_MINUTES } from "../shoots/slots";
import type { Day } from "../time";
import { splitMoment } from "./dates";
import { WHOLE_DAY } from "./eventTimes";
import { type Layout, rowViewer } from "./layout";
import { type ParsedFile, type ParsedShoot, type Timing, TIMINGS } from "./parsedFile";
import type { SheetRow } from "./sheetRow";
import type { Table } from "./table";

const SAYS_TEN = /(^|\D)10/;
const RANGE = /[-–—]|\bto\b/i;

/** A row without a time is given 10:00, and one without an end an hour. */
function timingOfRow({ slots: [slot, second] }: ParsedShoot, row: SheetRow): Timing {
  if (!slot || second) return "exact";
  const [start, date] = [row.one("start"), row.one("date")];
  const said = `${start === date ? "" : start} ${row.one("slots")} ${splitMoment(date).time}`;
  if (slot.start === "10:00" && !SAYS_TEN.test(said)) return "none";
  const saysEnd = RANGE.test(said) || /\d/.test(row.one("end") + row.one("duration"));
  return saysEnd || lengthOf(slot) !== USUAL_SLOT_MINUTES ? "exact" : "start";
}

export async function withTimings(
  parsed: ParsedFile,
  table: Table,
  layout: Layout,
): Promise<ParsedFile> {
  if (layout.subject !== "shoots") return parsed;
  const rows = await mapInSlices(table.rows, rowViewer(table, layout));
  const byPlace = new Map(rows.map((row) => [row.place, row]));
  const entries = await mapInSlices(parsed.entries, (entry) => {
    const row = byPlace.get(entry.place);
    return entry.kind === "shoot" && row ? { ...entry, timing: timingOfRow(entry, row) } : entry;
  });
  return { ...parsed, entries };
}

export const timingIn = ({ timing, slots }: ParsedShoot): Timing =>
  timing ?? (slots[0] === WHOLE_DAY ? "allDay" : "exact");

/** A time that has been changed since it was made up is the user's own. */
export function timingOf({ assumed, slots: [slot, second] }: Shoot): Timing {
  if (!slot || second || slot.end !== assumed?.end) return "exact";
  if (slot.start !== assumed.start) return "start";
  return slot.start === WHOLE_DAY.start ? "allDay" : "none";
}

export const saysMore = (a: Timing, b: Timing): boolean => TIMINGS.indexOf(a) > TIMINGS.indexOf(b);

export const hasStart = (timing: Timing): boolean => saysMore(timing, "allDay");

export const statusByDate = (date: Day, today: Day): ShootStatus =>
  date < today ? "completed" : "planned";

export const assumedTime = (timing: Timing, [slot]: ParsedShoot["slots"]): Assumed => ({
  start: hasStart(timing) ? undefined : slot?.start,
  end: timing === "exact" ? undefined : slot?.end,
});

/** Nothing is stored where nothing is made up. */
export const unlessEmpty = (assumed: Assumed): Assumed | undefined =>
  Object.values(assumed).some(Boolean) ? assumed : undefined;
