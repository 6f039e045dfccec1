import type { Formats } from "./formats";
import { openSlotsOf } from "./miniDays/miniDays";
import { toHundredths } from "./money";
import { balanceOf } from "./payments/balance";
import { balanceDueOn } from "./payments/due";
import { clockOf, periodOf } from "./places/clocks";
import type { MiniDay, Shoot } from "./records";
import { settingsOf } from "./settings";
import { shootTitle } from "./shoots/shootTypes";
import { isActive } from "./shoots/status";
import type { Studio } from "./studio";

// These go to clients, so they hold no notes, and no slot labels, which can name other people.

const lines = (...parts: (string | false | undefined)[]): string =>
  parts.filter(Boolean).join("\n");

function greeting(studio: Studio, shoot: Shoot): string {
  const client = studio.client.get(shoot.clientId);
  return client ? `Hello ${client.name},` : "Hello,";
}

export function confirmationOf(
  studio: Studio,
  shoot: Shoot,
  { fullDay, timeSpan, money }: Formats,
): string {
  const { total: price, paidAmount, remaining, depositMissing } = balanceOf(studio, shoot);
  const when = lines(
    shootTitle(studio, shoot),
    fullDay(shoot.date),
    shoot.slots.map(timeSpan).join(", "),
    shoot.location,
  );
  if (!isActive(shoot))
    return [greeting(studio, shoot), "This booking is cancelled:", when].join("\n\n");
  const cost = lines(
    price > 0 && `Price: ${money(price)}`,
    depositMissing > 0 && `Deposit to pay: ${money(depositMissing)}`,
    paidAmount > 0 && `Paid: ${money(paidAmount)}`,
    paidAmount > 0 && remaining > 0 && `Remaining: ${money(remaining)}`,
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

export function paymentNudgeOf(studio: Studio, shoot: Shoot, { fullDay, money }: Formats): string {
  const { howToPay, studioName } = settingsOf(studio);
  const owed = `${money(balanceOf(studio, shoot).remaining)} for your shoot on ${fullDay(shoot.date)}`;
  return [
    greeting(studio, shoot),
    `A friendly reminder that the balance of ${owed} was due ${shoot.dueDays ? `on ${fullDay(balanceDueOn(shoot))}` : "that day"}. If you have just paid, thank you, and please ignore this.`,
    howToPay && `How to pay:\n${howToPay}`,
    lines("Kind regards", studioName),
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
  const about = lines(
    day.title,
    fullDay(day.date),
    day.location,
    day.price > 0 && `${money(toHundredths(day.price))} a session`,
  );
  return `${about}\n\n${open.length > 0 ? lines("Open times:", ...open) : none}`;
}
