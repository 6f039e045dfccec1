import { checklistsOf } from "./checklists/attachments";
import { expensesOf } from "./expenses";
import { attentionItemsOn } from "./followUp/attention";
import { miniDayOf, miniDaysIn, shootsOfMiniDay } from "./miniDays/miniDays";
import { paymentsOf } from "./payments/balance";
import type { Envelope, Shoot } from "./records";
import { nextShoots, shootsIn } from "./shoots/shootList";
import type { Studio } from "./studio";
import { type Day, daysAfter } from "./time";
import { notesOf } from "./workspace/notes";
import { dueReminders, remindersOf } from "./workspace/reminders";

/** Raise it when a cache has to hold more, so that none from an older version is shown. */
export const LAUNCH_CACHE_EDITION = 1;

const withItsSiblings = (studio: Studio, shoot: Shoot): Shoot[] => {
  const miniDay = miniDayOf(studio, shoot);
  return miniDay ? shootsOfMiniDay(studio, miniDay) : [shoot];
};

const allAbout = (studio: Studio, shoot: Shoot): (Envelope | undefined)[] => [
  shoot,
  studio.client.get(shoot.clientId),
  studio.miniDay.get(shoot.miniDayId),
  ...[paymentsOf, checklistsOf, expensesOf, notesOf, remindersOf].flatMap<Envelope>((owned) =>
    owned(studio, shoot.id),
  ),
];

/**
 * The few records from which Today, on any of these days, comes out just as from the whole studio.
 * So does the page of each shoot among them.
 */
export function launchRecordsOf(studio: Studio, from: Day, to: Day): Envelope[] {
  // A slot or a journey can cross midnight, and a reminder's day depends on the device's zone.
  const days = { from: daysAfter(from, -1), to: daysAfter(to, 1) };
  const reminders = dueReminders(studio, daysAfter(days.to, 1));
  const shown = [
    ...shootsIn(studio, days),
    ...nextShoots(studio, to),
    // Time alone settles no item, so the last day has them all.
    ...attentionItemsOn(studio, to).map(({ shoot }) => shoot),
    ...reminders.flatMap(({ shootId }) => studio.shoot.get(shootId) ?? []),
  ];
  // An empty Today is laid out differently for someone who has never booked.
  if (shown.length === 0) shown.push(...shootsIn(studio).slice(0, 1));
  const shoots = new Set(shown.flatMap((shoot) => withItsSiblings(studio, shoot)));
  const records = new Set([
    ...[...shoots].flatMap((shoot) => allAbout(studio, shoot)),
    ...reminders,
    ...miniDaysIn(studio, days),
    ...studio.dayOff.rows().filter((off) => off.from <= days.to && off.to >= days.from),
    ...studio.shootType.rows(),
    ...studio.checklistTemplate.rows(),
    ...studio.settings.rows(),
    ...studio.damaged.rows(),
  ]);
  return [...records].filter((record) => record !== undefined);
}
