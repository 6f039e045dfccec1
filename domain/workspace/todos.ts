import { groupBy, oncePer, sortedBy } from "@/utils/collections";
import { matches, searchable, termsOf } from "@/utils/search";
import { fold } from "@/utils/text";

import type { Reminder } from "../records";
import { linkedClientText } from "../shoots/shootSearch";
import { type Step, stepsDueBy } from "../steps/steps";
import type { Studio } from "../studio";
import { type Day, dayAt, type Now } from "../time";
import { dueReminders, findReminders } from "./reminders";

/** Steps that say the same and fall due on one day, as those of a mini-session day do. */
export interface StepGroup {
  kind: "steps";
  id: string;
  steps: [Step, ...Step[]];
}

export type Todo = Reminder | StepGroup;

const groupKey = oncePer(
  ({ dueOn, item }: Step) => `${dueOn} ${fold(item.text)} ${item.messageId ?? ""}`,
);
const searchText = oncePer(({ item }: Step) => searchable([item.text]));

const dayOf = (todo: Todo): Day =>
  todo.kind === "steps" ? todo.steps[0].dueOn : dayAt(new Date(todo.dueAt));

/** In the order of their lists, and the same whichever way the steps were found. */
function grouped(steps: Step[]): StepGroup[] {
  const byKey = groupBy(steps, groupKey);
  const groups = [...byKey.keys()]
    .sort()
    .map((id): StepGroup => ({ kind: "steps", id, steps: byKey.get(id) as StepGroup["steps"] }));
  return sortedBy(groups, (group) => Math.min(...group.steps.map(({ item }) => item.order)));
}

/** Those of one day keep their order. */
function dayByDay(todos: Todo[]): Todo[][] {
  const byDay = groupBy(todos, dayOf);
  return [...byDay.keys()].sort().map((day) => byDay.get(day) ?? []);
}

/** Today's first, then older ones from the newest, so that none hides today's. */
export function dueTodos(studio: Studio, now: Now): Todo[] {
  const steps = stepsDueBy(studio, now.today, now);
  return dayByDay([...dueReminders(studio, now.today), ...grouped(steps)])
    .reverse()
    .flat();
}

/** All open reminders and the steps that are due, soonest first. Later steps would bury the rest. */
export function findTodos(studio: Studio, query: string, now: Now): Todo[] {
  const terms = termsOf(query);
  const steps = stepsDueBy(studio, now.today, now).filter(
    (step) =>
      terms.length === 0 || matches(terms, searchText(step), linkedClientText(studio, step.list)),
  );
  return dayByDay([...findReminders(studio, "open", query), ...grouped(steps)]).flat();
}
