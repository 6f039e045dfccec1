import { groupBy, sortedBy } from "@/utils/collections";

import { clientNameOf } from "../clients/clientList";
import { miniDaysOn } from "../miniDays/miniDays";
import type { Coordinates } from "../records";
import type { Studio } from "../studio";
import type { Day } from "../time";
import { shootsOn } from "./shootList";
import { typeOf } from "./shootTypes";
import { overlap, type Span } from "./slots";
import { isActive } from "./status";

/** A shoot or a mini-session day, stored or being typed. A day's `miniDayId` is its own id. */
export interface Engagement {
  id: string;
  date: Day;
  slots: readonly Span[];
  travelMinutes: number;
  coordinates?: Coordinates;
  miniDayId?: string;
}

export interface Stint {
  /** Of the shoot, or of the mini-session day whose open slot this is. */
  id: string;
  name: string;
  what: string;
  span: Span;
  booked: boolean;
}

/** One journey, and what it is made for: a shoot, or a whole mini-session day. */
export interface Outing {
  travelMinutes: number;
  coordinates?: Coordinates;
  /** In time order. */
  stints: Stint[];
}

type Named = Engagement & Pick<Stint, "name" | "what">;

function outingOf(members: Named[]): Outing {
  const all = members.flatMap(({ id, name, what, slots, miniDayId }) =>
    slots.map((span) => ({ id, name, what, span, booked: id !== miniDayId })),
  );
  const stints = all.filter(
    ({ booked, span }) => booked || !all.some((other) => other.booked && overlap(other.span, span)),
  );
  const leader = members.find(({ id, miniDayId }) => id === miniDayId) ?? members[0];
  return {
    travelMinutes: leader?.travelMinutes ?? 0,
    coordinates: leader?.coordinates,
    stints: sortedBy(stints, ({ span }) => span.start),
  };
}

/** A shoot that was moved off its mini-session day travels alone. Those of a deleted day don't. */
function journeyOf(studio: Studio, { id, date, miniDayId }: Engagement): string {
  const hasLeft = (studio.miniDay.get(miniDayId)?.date ?? date) !== date;
  return !miniDayId || hasLeft ? id : miniDayId;
}

/** A draft takes the place of the stored record with its id. */
export function outingsOn(studio: Studio, day: Day, draft?: Engagement): Outing[] {
  const stored: Named[] = [
    ...miniDaysOn(studio, day).map((miniDay) => ({
      ...miniDay,
      miniDayId: miniDay.id,
      name: miniDay.title,
      what: "open slot",
    })),
    ...shootsOn(studio, day)
      .filter(isActive)
      .map((shoot) => ({
        ...shoot,
        name: clientNameOf(studio, shoot),
        what: typeOf(studio, shoot).name,
      })),
  ];
  // The shoots of a day that is being edited will follow its slots, which stand in for them.
  const engagements = stored.filter(
    ({ id, miniDayId }) => !draft || (id !== draft.id && miniDayId !== draft.id),
  );
  if (draft?.date === day) engagements.push({ ...draft, name: "this booking", what: "" });
  return Array.from(
    groupBy(engagements, (engagement) => journeyOf(studio, engagement)).values(),
    outingOf,
  );
}
