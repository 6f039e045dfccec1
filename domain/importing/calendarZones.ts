import ICAL from "ical.js";

import { mapInSlices } from "@/utils/slices";

import { blocksIn } from "./blocks";
import { parseBlock } from "./calendarBlocks";
import { LAST_YEAR, timesBy } from "./recurrence";

/** The time zones that a calendar describes itself, by name. */
export type Zones = Map<string, ICAL.Timezone>;

const TRIAL_YEARS = 10;
/** Outlook's two rules, which start in 1601, come to 1,000. */
const MOST_CLOCK_CHANGES = 3000;

/** How many changes of the clock a part of a zone stands for. Infinity where it makes no sense. */
function clockChangesIn(part: ICAL.Component): number {
  const [start, from, to, rule] = ["dtstart", "tzoffsetfrom", "tzoffsetto", "rrule"].map((name) =>
    part.getFirstPropertyValue(name),
  );
  const hasOffsets = [from, to].every((offset) => offset instanceof ICAL.UtcOffset);
  if (!(start instanceof ICAL.Time) || !hasOffsets) return Infinity;
  if (!(rule instanceof ICAL.Recur)) return rule ? Infinity : 1;
  // Clocks change in each direction about once a year.
  const most = 2 * TRIAL_YEARS;
  const lastDay = `${String(start.year + TRIAL_YEARS).padStart(4, "0")}-12-31`;
  const { length } = timesBy(rule, start, { most, lastDay }) ?? [];
  if (rule.freq !== "YEARLY" || length === 0 || length === most) return Infinity;
  return Math.max(Math.min(rule.until?.year ?? LAST_YEAR, LAST_YEAR) - start.year, 1);
}

function soundZone(block: string): ICAL.Timezone[] {
  try {
    const zone = parseBlock(block);
    const changes = zone.getAllSubcomponents().reduce((sum, part) => sum + clockChangesIn(part), 0);
    return changes > 0 && changes <= MOST_CLOCK_CHANGES ? [new ICAL.Timezone(zone)] : [];
  } catch {
    return [];
  }
}

/** One that is damaged is passed over, and its events go by what the device knows of its name. */
export async function zonesIn(text: string): Promise<Zones> {
  // Some calendars describe the zone anew before each event.
  const blocks = [...new Set(blocksIn(text, "VTIMEZONE"))];
  const zones = await mapInSlices(blocks, soundZone);
  return new Map(zones.flat().map((zone) => [zone.tzid, zone]));
}
