import { dotted, onLines } from "@/utils/text";

import type { Formats } from "./formats";
import { openSlotsOf } from "./miniDays/miniDays";
import { toHundredths } from "./money";
import { balanceOf } from "./payments/balance";
import { nameOfTotal, withTax } from "./payments/bill";
import { type Part, type Standing, standingOf } from "./payments/due";
import { clockOf, periodOf } from "./places/clocks";
import type { MiniDay, Shoot } from "./records";
import { settingsOf } from "./settings";
import { shootTitle } from "./shoots/shootTypes";
import { wholeSpan } from "./shoots/slots";
import { isActive } from "./shoots/status";
import type { Studio } from "./studio";
import type { Now } from "./time";

// These go to clients, so they hold no notes, and no slot labels, which can name other people.

const MOST_TIMES_LISTED = 3;

function greeting(studio: Studio, shoot: Shoot): string {
  const client = studio.client.get(shoot.clientId);
  return client ? `Hello ${client.name},` : "Hello,";
}

/** What is due by now, or else the next part. Later ones are left for their time. */
function whatToPay(
  { next, partsDue, dueByNow }: Standing,
  { fullDay, money }: Formats,
): string | undefined {
  if (partsDue.length > 1) return `To pay now: ${money(dueByNow)}`;
  if (!next) return undefined;
  const hasTime = partsDue.length === 0 && !next.awaitsConfirming;
  return `${next.title} to pay: ${money(next.unpaid)}${hasTime ? `, by ${fullDay(next.dueOn)}` : ""}`;
}

export function confirmationOf(studio: Studio, shoot: Shoot, now: Now, formats: Formats): string {
  const { fullDay, timeSpan, money } = formats;
  const { total, paidAmount, remaining } = balanceOf(studio, shoot);
  const spans = shoot.slots.length > MOST_TIMES_LISTED ? [wholeSpan(shoot.slots)] : shoot.slots;
  const when = onLines(
    dotted(shootTitle(studio, shoot), shoot.package?.name),
    fullDay(shoot.date),
    spans.map(timeSpan).join(", "),
    shoot.location,
  );
  if (!isActive(shoot))
    return [greeting(studio, shoot), "This booking is cancelled:", when].join("\n\n");
  const cost = onLines(
    total > 0 && `${nameOfTotal(shoot, total)}: ${money(total)}`,
    paidAmount > 0 && `Paid: ${money(paidAmount)}`,
    paidAmount > 0 && remaining > 0 && `Remaining: ${money(remaining)}`,
    whatToPay(standingOf(studio, shoot, now), formats),
  );
  return [
    greeting(studio, shoot),
    "Here are the details of your booking:",
    when,
    cost,
    "See you then!",
  ]
    .filter(Boolean)
    .join("\n\n");
}

function partInSentence({ what, title, amount, unpaid }: Part, { money }: Formats): string {
  if (what === "extra") return `${money(unpaid)} (${title})`;
  return unpaid < amount ? `${money(unpaid)} of the ${what}` : `the ${what} of ${money(unpaid)}`;
}

function whatIsDue(studio: Studio, shoot: Shoot, now: Now, formats: Formats): string {
  const { fullDay, money } = formats;
  const { partsDue, dueByNow } = standingOf(studio, shoot, now);
  const [only, another] = partsDue;
  const occasion = `for your shoot on ${fullDay(shoot.date)}`;
  if (!only || another) {
    return onLines(
      `${money(dueByNow)} is now due ${occasion}:`,
      ...partsDue.map(
        ({ title, unpaid, dueOn }) => `${title}: ${money(unpaid)}, due on ${fullDay(dueOn)}`,
      ),
    );
  }
  const day = only.dueOn === shoot.date ? "that day" : `on ${fullDay(only.dueOn)}`;
  return `${partInSentence(only, formats)} ${occasion} ${only.dueOn === now.today ? "is due today" : `was due ${day}`}.`;
}

/** Names only what is due by now. */
export function paymentNudgeOf(studio: Studio, shoot: Shoot, now: Now, formats: Formats): string {
  const { howToPay, studioName } = settingsOf(studio);
  return [
    greeting(studio, shoot),
    `A friendly reminder that ${whatIsDue(studio, shoot, now, formats)}`,
    "If you have just paid, thank you, and please ignore this.",
    howToPay && `How to pay:\n${howToPay}`,
    onLines("Kind regards", studioName),
  ]
    .filter(Boolean)
    .join("\n\n");
}

/** Without the slots that have begun by `now`. */
export function openTimesOf(
  studio: Studio,
  day: MiniDay,
  now: number,
  { fullDay, timeSpan, money }: Formats,
): string {
  const clock = clockOf(day.coordinates, day.date);
  const unbooked = openSlotsOf(studio, day);
  const open = unbooked.filter((slot) => periodOf(slot, clock).from >= now).map(timeSpan);
  const none = unbooked.length > 0 ? "No times are left." : "Fully booked.";
  const about = onLines(
    day.title,
    fullDay(day.date),
    day.location,
    day.price > 0 && `${money(withTax(toHundredths(day.price), settingsOf(studio).tax))} a session`,
  );
  return `${about}\n\n${open.length > 0 ? onLines("Open times:", ...open) : none}`;
}
