import { dotted, excerpt, spoken } from "@/utils/text";

import { clientNameOf } from "../clients/clientList";
import type { Formats } from "../formats";
import { clockOf } from "../places/clocks";
import { lightAt, placeOf } from "../places/light";
import { lightAheadInWords, placeInWords } from "../places/lightInWords";
import type { ChecklistItem } from "../records";
import { progressOfShoot, type SheetProgress } from "../runSheets/progress";
import { settingsOf } from "../settings";
import { departureInWords, leaveBy } from "../shoots/departures";
import { periodOfSlot } from "../shoots/running";
import { type Appointment } from "../shoots/schedule";
import { isStillToDo } from "../shoots/status";
import type { Studio } from "../studio";
import { durationInWords, HOUR_IN_MS, MINUTE_IN_MS, type Now } from "../time";
import type { TodayPlan } from "./todayPlan";

/** A later journey than this after a slot's end can wait to be told until the slot is over. */
const STRAIGHT_ON_WITHIN = HOUR_IN_MS;

/** What the current slot's card says of this minute. */
export interface Briefing {
  headline: string;
  /** When to leave, where that is not the headline. */
  departure?: string;
  /** The time to leave on the device's clock, where the shoot keeps another. */
  onDevice?: string;
  next?: string;
  light?: string;
  runSheet?: SheetProgress;
}

function nextInWords(
  studio: Studio,
  current: Appointment,
  { shoot, slot }: Appointment,
  formats: Formats,
): string {
  const what =
    shoot === current.shoot ? slot.label : spoken(clientNameOf(studio, shoot), shoot.location);
  return `Next: ${formats.time(slot.start)} ${excerpt(what ?? "")}`.trim();
}

/** While a run sheet's row is on, one is at the shoot already, and the row is the headline. */
function timing(
  studio: Studio,
  current: Appointment,
  rest: Appointment[],
  row: ChecklistItem | undefined,
  now: Now,
  formats: Formats,
): Briefing {
  const { from, to } = periodOfSlot(current.shoot, current.slot);
  if (now.instant < from && !row) {
    const leave = leaveBy(studio, current);
    const startsIn = `Starts in ${durationInWords(Math.ceil((from - now.instant) / MINUTE_IN_MS))}`;
    if (leave === undefined) return { headline: startsIn };
    const departure = departureInWords(leave, current.shoot, now.today, formats);
    return now.instant < leave + MINUTE_IN_MS
      ? departure
      : { ...departure, headline: startsIn, departure: departure.headline };
  }
  const until = formats.time(current.slot.end);
  const slotInWords = now.instant < to ? `Now, until ${until}` : `Booked until ${until}`;
  const headline = row ? `Now: ${row.text}` : slotInWords;
  const following = rest.find(
    ({ shoot, slot }) => isStillToDo(shoot) && periodOfSlot(shoot, slot).from > now.instant,
  );
  if (!following) return { headline };
  const next = nextInWords(studio, current, following, formats);
  const leave = leaveBy(studio, following) ?? Infinity;
  if (leave > to + STRAIGHT_ON_WITHIN) return { headline, next };
  const departure = departureInWords(leave, following.shoot, now.today, formats);
  return { ...departure, next, ...(row && { headline, departure: departure.headline }) };
}

/** It also says where Directions lead, if that is further on. */
function nextRowInWords(
  { next, place, placeIsAhead }: SheetProgress,
  formats: Formats,
): string | undefined {
  if (!next?.time) return undefined;
  const row = spoken(`Next: ${formats.time(next.time)} ${next.text}`, next.place);
  return dotted(row, placeIsAhead && !next.place && `then ${place}`);
}

function lightAhead(
  studio: Studio,
  { current, whereabouts }: TodayPlan,
  now: Now,
  formats: Formats,
): string | undefined {
  const place = placeOf(whereabouts, settingsOf(studio).home, now.today);
  const light = place && lightAt(place, now.today);
  if (!light) return undefined;
  const goesWithoutSaying = current?.shoot.coordinates && !light.zoneToName;
  return dotted(
    lightAheadInWords(light, clockOf(place, now.today).minuteAt(now.instant), formats),
    !goesWithoutSaying && placeInWords(place, light),
  );
}

export function briefingOf(
  studio: Studio,
  plan: TodayPlan,
  now: Now,
  formats: Formats,
): Briefing | undefined {
  const { current, rest } = plan;
  if (!current) return undefined;
  const runSheet = progressOfShoot(studio, current.shoot, now);
  const briefing = {
    ...timing(studio, current, rest, runSheet?.current, now, formats),
    light: lightAhead(studio, plan, now, formats),
  };
  if (!runSheet) return briefing;
  return { ...briefing, runSheet, next: nextRowInWords(runSheet, formats) ?? briefing.next };
}
