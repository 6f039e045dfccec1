// What a record looks like in the phone's calendar. Calendars get shared: no money, and no notes.
import { clientNameOf } from "../clients/clientList";
import { hoursOf, timeOffTitle } from "../daysOff";
import { clockOf, periodOf } from "../places/clocks";
import type { Coordinates, DayOff, MiniDay, Shoot } from "../records";
import { typeOf } from "../shoots/shootTypes";
import { type Span, wholeSpan } from "../shoots/slots";
import type { Studio } from "../studio";
import type { Day } from "../time";
import type { CalendarEvent } from "./calendars";

export type Scheduled = Shoot | MiniDay | DayOff;

const SCHEME = "shutterday://";
const PATHS = { shoot: "shoots/", miniDay: "mini-sessions/", dayOff: "calendar?off=" };

/** Events are recognised by these words and their link, so neither may ever change. */
const MARK = "Kept up to date by Shutterday";
const MARKED_ID = new RegExp(`${MARK}[\\s\\S]*?${SCHEME}[a-z?-]+[/=]([\\w.!~*'()%-]+)`);

function timed(span: Span, date: Day, place?: Coordinates): Pick<CalendarEvent, "when" | "zone"> {
  const clock = clockOf(place, date);
  return { when: periodOf(span, clock), zone: clock.zone };
}

/** As the photographer's own calendar names it. */
export const ownTitle = (studio: Studio, shoot: Shoot): string =>
  `${typeOf(studio, shoot).name}: ${clientNameOf(studio, shoot)}`;

/** The link is in the notes too, since only iOS has a field for one. */
export function eventFor(studio: Studio, record: Scheduled): CalendarEvent {
  const link = SCHEME + PATHS[record.kind] + encodeURIComponent(record.id);
  if (record.kind === "dayOff") {
    const [hours, days] = [hoursOf(record), { firstDay: record.from, lastDay: record.to }];
    const time = hours ? timed(hours, record.from) : { when: days };
    return { title: timeOffTitle(record), location: "", notes: link, link, ...time };
  }
  return {
    title: record.kind === "shoot" ? ownTitle(studio, record) : record.title,
    location: record.location ?? "",
    notes: link,
    link,
    ...timed(wholeSpan(record.slots), record.date, record.coordinates),
  };
}

/** As one that the app keeps, unlike a copy that the user adds. */
export const marked = (event: CalendarEvent): CalendarEvent => ({
  ...event,
  notes: `${MARK}. Make changes there:\n${event.link}`,
});

/** Undefined for any event that the app does not keep. */
export function recordIdOf({ notes }: CalendarEvent): string | undefined {
  const encoded = MARKED_ID.exec(notes)?.[1];
  try {
    return encoded && decodeURIComponent(encoded);
  } catch {
    return undefined;
  }
}

export const linksToApp = ({ notes }: CalendarEvent): boolean => notes.includes(SCHEME);
