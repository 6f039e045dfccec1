import { grouping } from "@/utils/indexes";
import { differences, type JsonObject } from "@/utils/json";

import { isChecklist, stampedItems, withItems } from "./checklists/items";
import type { Change, Edit } from "./edits";
import { groupOf, isKnownKind } from "./kinds/kinds";
import { idIn, isOwning, sourcesOf, targetsOf } from "./kinds/pointers";
import type { Checklist, Envelope, KnownRecord } from "./records";
import type { Revision } from "./revise";
import type { Studio } from "./studio";
import { wasEdited } from "./sync/history";
import { sameContent } from "./sync/versions";

/** The edit that undoes another, and leaves alone whatever has been changed or built on since. */
export interface Undo extends Edit {
  /** The new records that it would leave. */
  leaves(studio: Studio): Envelope[];
}

function reverted<Part extends object>(
  kind: string,
  before: Part,
  after: Part,
  current: Part,
): Part {
  const changedSince: JsonObject = differences(after, current);
  const stillOurs = Object.entries(differences(after, before)).filter(
    ([name]) => !groupOf(kind, name).some((member) => member in changedSince),
  );
  return { ...current, ...Object.fromEntries(stillOurs) };
}

function revertedList(before: Checklist, after: Checklist, current: Checklist): Checklist {
  const [earlier, later] = [before, after].map(
    (list) => new Map(stampedItems(list).map((item) => [item.id, item])),
  );
  const list = reverted(current.kind, before, after, current);
  const items = stampedItems(current).map((item) => {
    const [was, became] = [earlier?.get(item.id), later?.get(item.id)];
    return became ? reverted("", was ?? { ...became, deleted: true }, became, item) : item;
  });
  return list.items === current.items ? withItems(list, items) : list;
}

function takeBack(before: Envelope, after: Envelope): Change {
  return {
    id: after.id,
    apply(stored) {
      if (!stored) return undefined;
      return isChecklist(before) && isChecklist(after) && isChecklist(stored)
        ? revertedList(before, after, stored)
        : reverted(after.kind, before, after, stored);
    },
  };
}

const unmake = ({ id }: Envelope): Change => ({
  id,
  apply: (stored) =>
    stored?.deleted === false ? { ...stored, deleted: true, undone: true } : undefined,
});

/** What another record was merged into is the only copy of both. */
const mergedInto = grouping<KnownRecord>((record) => idIn(record, { name: "mergedInto" }));

function sortOut(revisions: Revision[], studio: Studio): Record<"kept" | "unmade", Envelope[]> {
  const revised = new Set(revisions.map(({ after }) => after.id));
  const made = new Map<string, Envelope>();
  const kept = new Set<Envelope>();
  for (const { before, after } of revisions) {
    const current = !before && isKnownKind(after.kind) && studio[after.kind].get(after.id);
    if (!current) continue;
    made.set(current.id, current);
    const isBuiltOn = [...sourcesOf(studio, current), ...mergedInto(studio.trash, current.id)].some(
      ({ id }) => !revised.has(id),
    );
    if (isBuiltOn || wasEdited(current) || !sameContent(current, after)) kept.add(current);
  }
  // What stays must stay whole. The loop also visits what it adds.
  for (const record of kept) {
    for (const linked of [...targetsOf(studio, record), ...sourcesOf(studio, record, isOwning)])
      if (made.has(linked.id)) kept.add(linked);
  }
  // What is owned goes and returns with its owner, so it needs no delete of its own.
  const going = [...made.values()].filter((record) => !kept.has(record));
  const owned = new Set<Envelope>(going.flatMap((record) => sourcesOf(studio, record, isOwning)));
  return { kept: [...kept], unmade: going.filter((record) => !owned.has(record)) };
}

export function undoOf(all: Revision[]): Undo {
  const revisions = all.filter(({ lasts }) => !lasts);
  const edit: Edit = (studio) => [
    ...revisions.flatMap(({ before, after }) => (before ? takeBack(before, after) : [])),
    ...sortOut(revisions, studio).unmade.map(unmake),
  ];
  return Object.assign(edit, { leaves: (studio: Studio) => sortOut(revisions, studio).kept });
}
