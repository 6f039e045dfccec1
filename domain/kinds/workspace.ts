import { isNumber, listOf } from "@/utils/shape";

import type { ChecklistItem } from "../records";
import { bookkeeping, type Described, dueDays, linkedShoot, owningShoot } from "./description";
import {
  checkOf,
  clock,
  day,
  field,
  type FieldDescriptions,
  flag,
  instant,
  longText,
  maybe,
  pointer,
  text,
} from "./fields";

export const ITEM_FIELDS: FieldDescriptions<Omit<ChecklistItem, "stamps">> = {
  id: text(null),
  text: text("Item"),
  order: field(isNumber)(null),
  done: maybe(flag("Done")),
  time: maybe(clock("Time")),
  place: maybe(text("Place")),
  dueDays: maybe(dueDays("Day")),
  datedOn: maybe(day(null)),
  putOffUntil: maybe(day(null)),
  messageId: maybe(text(null)),
  updatedAt: maybe(instant(null)),
  deleted: maybe(flag(null)),
};

const items = field(listOf(checkOf(ITEM_FIELDS)), "items")("Items");

export const CHECKLIST_TEMPLATE: Described<"checklistTemplate"> = {
  name: "checklist",
  fields: { title: text("Title"), items },
  onToday: "all",
};

export const SHOOT_CHECKLIST: Described<"shootChecklist"> = {
  name: "shoot checklist",
  fields: { shootId: owningShoot, templateId: bookkeeping, title: text("Title"), items },
  onToday: "none",
};

export const NOTE: Described<"note"> = {
  name: "note",
  fields: { title: text("Title"), body: longText("Body"), shootId: linkedShoot },
  onToday: "none",
};

export const REMINDER: Described<"reminder"> = {
  name: "reminder",
  fields: {
    title: text("Title"),
    dueAt: instant("Due"),
    shootId: linkedShoot,
    done: flag("Done"),
  },
  onToday: "none",
};

export const SNOOZE: Described<"snooze"> = {
  name: "put-off item",
  // Only mentioned, since putting something off is no reason to bring a deleted shoot back.
  fields: { shootId: pointer(null, "shoot", "mentioned"), about: text(null), until: day(null) },
  onToday: "none",
  internal: true,
};
