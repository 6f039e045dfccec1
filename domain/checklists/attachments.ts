import { sortedBy } from "@/utils/collections";
import { derivedId } from "@/utils/derivedId";
import { sortKey } from "@/utils/text";

import { type Change, create, type Edit, remove, update } from "../edits";
import { pointingBy } from "../kinds/pointers";
import { type Checklist, DAWN_OF_TIME, type ShootChecklist } from "../records";
import type { Studio } from "../studio";
import type { Day } from "../time";
import { contentOf, type ItemContent, liveItems } from "./items";

/** A checklist that a shoot has, or is about to get. */
export interface Attachment {
  id: string;
  templateId?: string;
  title: string;
  items: ItemContent[];
}

export const checklistsFor = pointingBy("shootChecklist", "shootId");

export function checklistsOf(studio: Studio, shootId: string): ShootChecklist[] {
  return sortedBy(checklistsFor(studio, shootId), ({ title, id }) => `${sortKey(title)}\0${id}`);
}

export function copyOf(list: Checklist, id: string): Attachment {
  const templateId = list.kind === "checklistTemplate" ? list.id : list.templateId;
  return { id, templateId, title: list.title, items: liveItems(list).map(contentOf) };
}

/**
 * Two devices that attach the same list make the same record, with the same items. Those are as old
 * as can be, so that the later copy takes back no tick.
 */
function attach(shootId: string, id: string, list: Attachment, today: Day): Change {
  const { templateId, title } = list;
  const items = list.items.map(({ text, ...details }, order, all) => ({
    ...details,
    ...(details.dueDays !== undefined && { datedOn: today }),
    id: derivedId(text, all.slice(0, order).filter((earlier) => earlier.text === text).length),
    text,
    done: false,
    order,
    updatedAt: DAWN_OF_TIME,
  }));
  return create("shootChecklist", id, { shootId, templateId, title, items });
}

/** Gives a shoot its own unticked copy of each list that was added, and removes those taken off. */
export function reattach(
  studio: Studio,
  shootId: string,
  before: Attachment[],
  after: Attachment[],
  today: Day,
): Change[] {
  const given = new Set<string>();
  function freeId(list: Attachment, copy = 0): string {
    const id = derivedId(shootId, list.templateId ?? list.id, copy);
    if (given.has(id) || studio.shootChecklist.get(id) || studio.trash.get(id))
      return freeId(list, copy + 1);
    given.add(id);
    return id;
  }
  const missingFrom = (lists: Attachment[]) => (list: Attachment) =>
    !lists.some(({ id }) => id === list.id);
  return [
    ...after.filter(missingFrom(before)).map((list) => attach(shootId, freeId(list), list, today)),
    ...before.filter(missingFrom(after)).map(remove),
  ];
}

/** A list of the shoot's own, from no template. */
export const startChecklist =
  (id: string, shootId: string, title: string): Edit =>
  () => [create("shootChecklist", id, { shootId, title: title.trim(), items: [] })];

export const renameChecklist =
  (list: ShootChecklist, title: string): Edit =>
  () => [update(list, { title: title.trim() })];
