import { addHours } from "date-fns/addHours";
import { object, type ObjectSchema, string } from "yup";

import { oncePer, sortedBy } from "@/utils/collections";
import { ordering } from "@/utils/indexes";
import { matches, searchable, termsOf } from "@/utils/search";
import { unlessBlank } from "@/utils/text";

import { type Change, create, type Edit, saveFields, update } from "../edits";
import { dayRule, requiredText, TEXT_LIMITS } from "../inputRules";
import { pointingBy } from "../kinds/pointers";
import type { Reminder, Saved } from "../records";
import { linkedClientText } from "../shoots/shootSearch";
import type { Studio } from "../studio";
import { clockAt, type ClockTime, type Day, dayAt, daysAfter, instantOf } from "../time";

export interface ReminderForm {
  title: string;
  date: Day;
  time: ClockTime;
  shootId: string;
}

const dueKey = ({ done, dueAt }: Reminder): string =>
  (done ? "done" : "open") + new Date(dueAt).toISOString();
const byDue = ordering(dueKey);
const forShoot = pointingBy("reminder", "shootId");
const searchText = oncePer(({ title }: Reminder) => searchable([title]));

/** Open ones soonest first, done ones latest first. */
export function findReminders(studio: Studio, state: "open" | "done", query = ""): Reminder[] {
  const terms = termsOf(query);
  const found = byDue(studio.reminder, { from: state, to: state }).filter(
    (reminder) =>
      terms.length === 0 ||
      matches(terms, searchText(reminder), linkedClientText(studio, reminder)),
  );
  return state === "open" ? found : found.reverse();
}

/** Today's open reminders in time order, then older ones from the newest, so that none hides today's. */
export function dueReminders(studio: Studio, today: Day): Reminder[] {
  const open = findReminders(studio, "open");
  const dayOf = ({ dueAt }: Reminder): Day => dayAt(new Date(dueAt));
  return [
    ...open.filter((reminder) => dayOf(reminder) === today),
    ...open.filter((reminder) => dayOf(reminder) < today).reverse(),
  ];
}

export function remindersOf(studio: Studio, shootId: string): Reminder[] {
  return sortedBy(forShoot(studio, shootId), ({ dueAt }) => Date.parse(dueAt));
}

export const reminderFormSchema: ObjectSchema<ReminderForm> = object({
  title: requiredText(TEXT_LIMITS.line, "Say what to be reminded of."),
  date: dayRule,
  time: string().defined(),
  shootId: string().defined(),
});

export function nextWholeHour(now: Date): string {
  const later = addHours(now, 1);
  return instantOf(dayAt(later), `${clockAt(later).slice(0, 2)}:00`).toISOString();
}

export function reminderToForm(reminder: Partial<Reminder> & { dueAt: string }): ReminderForm {
  const due = new Date(reminder.dueAt);
  return {
    title: reminder.title ?? "",
    date: dayAt(due),
    time: clockAt(due),
    shootId: reminder.shootId ?? "",
  };
}

function reminderFromForm({
  title,
  date,
  time,
  shootId,
}: ReminderForm): Saved<Reminder, ReminderForm, "date" | "time"> & Pick<Reminder, "dueAt"> {
  return {
    title: title.trim(),
    dueAt: instantOf(date, time).toISOString(),
    shootId: unlessBlank(shootId),
  };
}

export function saveReminder(opened: Reminder | undefined, form: ReminderForm): Edit {
  const after = reminderFromForm(form);
  return (_studio, { newId }) => {
    if (!opened) return [create("reminder", newId(), { ...after, done: false })];
    const before = reminderFromForm(reminderToForm(opened));
    // A new time means that it is wanted again.
    return [
      saveFields<Reminder>(
        opened,
        before,
        after.dueAt === before.dueAt ? after : { ...after, done: false },
      ),
    ];
  };
}

export function markReminder(reminder: Reminder, done: boolean): Edit {
  return () => [update(reminder, { done })];
}

function moveTo(reminder: Reminder, newDay: (day: Day) => Day): Change {
  return update(reminder, ({ dueAt }) => {
    const due = new Date(dueAt);
    return { dueAt: instantOf(newDay(dayAt(due)), clockAt(due)).toISOString() };
  });
}

/** Keeps the time of day, however overdue the reminder is. */
export function putOffUntilTomorrow(reminder: Reminder): Edit {
  return (_studio, { today }) => [moveTo(reminder, () => daysAfter(today, 1))];
}

/** Each keeps its time of day. */
export function shiftReminders(reminders: Reminder[], days: number): Edit {
  return () => reminders.map((reminder) => moveTo(reminder, (day) => daysAfter(day, days)));
}
