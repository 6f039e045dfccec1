import { sortedBy } from "@/utils/collections";
import { grouping } from "@/utils/indexes";
import { sortKey } from "@/utils/text";

import { type Change, create, type EditContext, remove } from "../edits";
import type { Checklist, ShootChecklist } from "../records";
import type { Studio } from "../studio";
import { liveItems } from "./items";

/** A checklist that a shoot has, or is about to get. */
export interface Attachment {
  id: string;
  templateId?: string;
  title: string;
  texts: string[];
}

const forShoot = grouping<ShootChecklist>((list) => list.shootId);

export function checklistsOf(studio: Studio, shootId: string): ShootChecklist[] {
  return sortedBy(
    forShoot(studio.shootChecklist, shootId),
    ({ title, id }) => `${sortKey(title)}\0${id}`,
  );
}

export function copyOf(list: Checklist, id: string): Attachment {
  const templateId = list.kind === "checklistTemplate" ? list.id : list.templateId;
  return { id, templateId, title: list.title, texts: liveItems(list).map(({ text }) => text) };
}

/** Gives a shoot its own unticked copy of each list that was added, and removes those taken off. */
export function reattach(
  shootId: string,
  before: Attachment[],
  after: Attachment[],
  { newId }: EditContext,
): Change[] {
  const missingFrom = (lists: Attachment[]) => (list: Attachment) =>
    !lists.some(({ id }) => id === list.id);
  const added = after.filter(missingFrom(before)).map(({ id, templateId, title, texts }) => {
    const items = texts.map((text, order) => ({ id: newId(), text, done: false, order }));
    return create("shootChecklist", id, { shootId, templateId, title, items });
  });
  return [...added, ...before.filter(missingFrom(after)).map(remove)];
}
