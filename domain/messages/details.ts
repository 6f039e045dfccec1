// These go to clients, so they hold no notes, and no slot labels, which can name other people.
import { listed } from "@/utils/text";

import { OTHER_TYPE } from "../builtIns";
import type { Surroundings } from "../describe";
import type { Formats } from "../formats";
import { toHundredths, total } from "../money";
import { balanceOf } from "../payments/balance";
import { type Part, partsOf, standingOf } from "../payments/due";
import type { Shoot } from "../records";
import { settingsOf } from "../settings";
import { typeOf } from "../shoots/shootTypes";
import { wholeSpan } from "../shoots/slots";
import type { Studio } from "../studio";
import { type Day, daysAfter, type Now } from "../time";
import { greetingOf } from "./greeting";
import type { Details } from "./placeholders";

const MOST_TIMES_LISTED = 3;
const NAMES_AN_OCCASION = /(wedding|elopement|ceremony|event|party|session|sitting|shoot)$/i;

/** Of an e-mail. A message's title is the photographer's own, and is never sent. */
export const SUBJECT = "Your {shoot} on {date}";

export const isThisYear = (day: Day, today: Day): boolean => day.slice(0, 4) === today.slice(0, 4);

const dateInWords = (day: Day, today: Day, formats: Formats): string =>
  isThisYear(day, today) ? formats.weekdayAndDay(day) : formats.fullDay(day);

/** `wedding`, `portrait shoot`. A type of the user's keeps its capitals, as "Christmas" must. */
function occasionOf(studio: Studio, shoot: Shoot): string {
  const { id, name, builtIn } = typeOf(studio, shoot);
  if (id === OTHER_TYPE.id) return "shoot";
  const words = builtIn ? name.toLowerCase() : name;
  return NAMES_AN_OCCASION.test(name) ? words : `${words} shoot`;
}

/** A time that an import made up is not passed on. */
function timeOf(
  { slots, assumed, unread }: Shoot,
  { time, timeSpan }: Formats,
): string | undefined {
  const whole = wholeSpan(slots);
  if (whole.start === assumed?.start || unread?.includes("time")) return undefined;
  if (whole.end === assumed?.end) return time(whole.start);
  return slots.length > MOST_TIMES_LISTED ? timeSpan(whole) : listed(slots.map(timeSpan));
}

/** What is due by now, or else what falls due next. Later parts are left for their time. */
function partsToAskFor(studio: Studio, shoot: Shoot, now: Now): Part[] {
  const { partsDue, next } = standingOf(studio, shoot, now);
  if (partsDue.length > 0 || !next) return partsDue;
  if (next.awaitsConfirming) return [next];
  return partsOf(studio, shoot).filter(({ unpaid, dueOn }) => unpaid > 0 && dueOn === next.dueOn);
}

function partInWords({ what, title, amount, unpaid }: Part, { money }: Formats): string {
  if (what === "extra") return `${money(unpaid)} for ${title}`;
  return unpaid < amount
    ? `the last ${money(unpaid)} of the ${what}`
    : `the ${what} of ${money(unpaid)}`;
}

function whatIsDue(parts: Part[], formats: Formats): string | undefined {
  const each = parts.map((part) => partInWords(part, formats));
  if (parts.length <= 1) return each[0];
  return `${formats.money(total(parts, ({ unpaid }) => unpaid))} (${listed(each)})`;
}

/** Reads the same after "due" whether the day has passed or not. */
function whenDue(
  [first, ...others]: Part[],
  shoot: Shoot,
  today: Day,
  formats: Formats,
): string | undefined {
  if (!first) return undefined;
  if (others.some(({ dueOn }) => dueOn !== first.dueOn)) return "now";
  if (first.awaitsConfirming && first.dueOn > today) return "on confirmation";
  if (first.dueOn === today) return "today";
  return first.dueOn === shoot.date
    ? "on the day"
    : `on ${dateInWords(first.dueOn, today, formats)}`;
}

export function detailsOf(studio: Studio, shoot: Shoot, now: Now, formats: Formats): Details {
  const client = studio.client.get(shoot.clientId);
  const { howToPay, studioName } = settingsOf(studio);
  const balance = balanceOf(studio, shoot);
  const parts = partsToAskFor(studio, shoot, now);
  return {
    name: client && greetingOf(client),
    shoot: occasionOf(studio, shoot),
    date: dateInWords(shoot.date, now.today, formats),
    time: timeOf(shoot, formats),
    place: shoot.location,
    package: shoot.package?.name,
    total: balance.total > 0 ? formats.money(balance.total) : undefined,
    "what is due": whatIsDue(parts, formats),
    "when due": whenDue(parts, shoot, now.today, formats),
    "how to pay": parts.length > 0 ? howToPay : undefined,
    "gallery link": shoot.galleryUrl,
    "studio name": studioName,
  };
}

/** For the editor's preview: a made-up shoot that lacks nothing, in the user's own studio. */
export function exampleDetails({ studio, formats, today }: Surroundings): Details {
  const { howToPay, studioName } = settingsOf(studio);
  return {
    name: "Alex",
    shoot: "portrait shoot",
    date: dateInWords(daysAfter(today, 28), today, formats),
    time: formats.timeSpan({ start: "10:00", end: "11:00" }),
    place: "The botanical garden",
    package: "Classic",
    total: formats.money(toHundredths(800)),
    "what is due": `the deposit of ${formats.money(toHundredths(200))}`,
    "when due": `on ${dateInWords(daysAfter(today, 7), today, formats)}`,
    "how to pay": howToPay,
    "gallery link": "https://example.com/gallery",
    "studio name": studioName,
  };
}
