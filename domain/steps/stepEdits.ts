import { changeItem } from "../checklists/itemEdits";
import { type Edit, together } from "../edits";
import type { Day } from "../time";
import type { Step } from "./steps";

export const tickSteps = (steps: Step[]): Edit =>
  together(...steps.map(({ list, item }) => changeItem(list, item.id, { done: true })));

export const putOffSteps = (steps: Step[], putOffUntil: Day): Edit =>
  together(...steps.map(({ list, item }) => changeItem(list, item.id, { putOffUntil })));
