import { sameJson } from "@/utils/json";

import { isChecklist, liveItems, stampedItems } from "../checklists/items";
import type { Change } from "../edits";
import type { Envelope, KnownRecord, Stamp } from "../records";
import { isReadable } from "../recordShapes";

/** A version that was edited on this device, and that sync replaced. */
export interface EarlierVersion {
  record: KnownRecord;
  replacedAt: Stamp;
}

export const sameContent = (a: Envelope, b: Envelope): boolean =>
  a === b || sameJson(a, { ...b, updatedAt: a.updatedAt });

/** Whether the merge dropped something that the user might want back. */
export function losesContent(own: Envelope, merged: Envelope): own is KnownRecord {
  if (own === merged || own.deleted || !isReadable(own)) return false;
  if (!isChecklist(own) || !isChecklist(merged) || merged.deleted) {
    return !sameContent(own, merged);
  }
  const texts = new Set(liveItems(merged).map(({ text }) => text));
  return own.title !== merged.title || liveItems(own).some(({ text }) => !texts.has(text));
}

/** Makes an old version the newest, as an edit like any other. */
export function bringBack(version: Envelope): Change {
  return {
    id: version.id,
    apply(stored, updatedAt) {
      if (!isChecklist(version)) return version;
      const own = stampedItems(version);
      // An item added since has to be marked, or the next merge would put it back.
      const since = (stored && isChecklist(stored) ? stampedItems(stored) : [])
        .filter((item) => !own.some(({ id }) => id === item.id))
        .map((item) => ({ ...item, deleted: true }));
      return {
        ...version,
        items: [...own, ...since].map((item, order) => ({ ...item, order, updatedAt })),
      };
    },
  };
}
