import { counted, dotted, excerpt, listed } from "@/utils/text";

import { clientNameOf } from "../clients/clientList";
import type { Surroundings } from "../describe";
import type { Enquiry } from "../records";
import { typeOf } from "../shoots/shootTypes";
import type { Studio } from "../studio";
import { type Day, daysBetween, laterDay, madeOn } from "../time";
import { dayAskedFor, dayWaitedFor, shootBookedFrom, type Stage } from "./enquiries";

export const STAGE_NAMES: Record<Stage, string> = {
  due: "To follow up",
  waiting: "Open",
  booked: "Booked",
  lost: "Didn't book",
};

const NEAR_DAYS = ["yesterday", "today", "tomorrow"];
const MOST_DAYS_AGO = 14;
const MOST_NAMES = 2;
const LONGEST_NAME = 30;

/** `today`, `3 days ago`, `on 9 June`. */
function whenInWords(day: Day, { formats, today }: Surroundings): string {
  const ago = daysBetween(day, today);
  if (ago > 1 && ago <= MOST_DAYS_AGO) return `${ago} days ago`;
  const date = today.startsWith(day.slice(0, 4)) ? formats.dayAndMonth : formats.dayWithYear;
  return NEAR_DAYS[1 - ago] ?? `on ${date(day)}`;
}

/** `Wedding · Full day`. */
export const wishInWords = (studio: Studio, { typeId, package: chosen }: Enquiry): string =>
  dotted(typeId && typeOf(studio, { typeId }).name, chosen?.name);

/** `Wedding · 26 Jun 2027`. */
export function enquiryInWords(enquiry: Enquiry, { studio, formats }: Surroundings): string {
  const shoot = shootBookedFrom(studio, enquiry);
  const [{ typeId }, day] = [shoot ?? enquiry, shoot?.date ?? dayAskedFor(studio, enquiry)];
  return dotted(
    enquiry.postponedAs && "Postponed",
    typeId && typeOf(studio, { typeId }).name,
    day ? formats.shortDay(day) : "No date yet",
  );
}

/** `Asked 3 days ago · Instagram`. */
export function askedInWords(enquiry: Enquiry, around: Surroundings): string {
  const day = madeOn(enquiry);
  return dotted(
    day && `${enquiry.postponedAs ? "Postponed" : "Asked"} ${whenInWords(day, around)}`,
    enquiry.source,
  );
}

export const followUpInWords = (enquiry: Enquiry, around: Surroundings): string =>
  dayWaitedFor(around.studio, enquiry, around.today)
    ? "On the waiting list"
    : `Follow up ${whenInWords(laterDay(enquiry.followUpOn, around.today), around)}`;

export const quotedInWords = ({ quotedOn }: Enquiry, around: Surroundings): string | undefined =>
  quotedOn && `Quoted ${whenInWords(quotedOn, around)}`;

/** `Lena Voss has asked`, `3 people have asked`. Undefined for nobody. */
export function whoHasAsked(studio: Studio, enquiries: readonly Enquiry[]): string | undefined {
  const names = Array.from(new Set(enquiries.map(({ clientId }) => clientId)), (clientId) =>
    excerpt(clientNameOf(studio, { clientId }), LONGEST_NAME),
  );
  if (names.length === 0) return undefined;
  const who = names.length > MOST_NAMES ? counted(names.length, "person", "people") : listed(names);
  return `${who} ${names.length > 1 ? "have" : "has"} asked`;
}
