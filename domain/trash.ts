import { grouping, ordering } from "@/utils/indexes";

import { type Change, type Edit, update } from "./edits";
import { heirOf } from "./kinds/heirs";
import { isInternal } from "./kinds/kinds";
import { idIn, isDepending, ownerPointerOf, type Pointer, pointersFrom } from "./kinds/pointers";
import { keepRefundsCovered } from "./payments/paymentEdits";
import type { KnownRecord } from "./records";
import type { Studio } from "./studio";
import { AUTOMATIC, historyOf, stampsIn } from "./sync/history";
import { wasUnknown } from "./sync/revival";

const byAge = ordering<KnownRecord>((record) => record.updatedAt);
const withClient = grouping<KnownRecord>((record) =>
  record.kind === "shoot" && record.deletedWithClient ? record.clientId : undefined,
);

export const shootsDeletedWith = (studio: Studio, clientId: string): readonly KnownRecord[] =>
  withClient(studio.trash, clientId);

/** A copy that sync merged by itself. Nothing is gone with it, and it would only be merged again. */
const isFoldedTwin = (record: KnownRecord): boolean =>
  "mergedInto" in record && stampsIn(historyOf(record))("deleted")[1] === AUTOMATIC[1];

function standsAlone(studio: Studio, record: KnownRecord): boolean {
  if (record.undone || record.kind === "settings" || isInternal(record.kind)) return false;
  if (isFoldedTwin(record)) return false;
  if (record.kind === "shoot")
    return !(record.deletedWithClient && studio.trash.get(record.clientId));
  const owner = ownerPointerOf(record);
  if (!owner || studio[owner.to].get(idIn(record, owner))) return true;
  // Restoring hands it to the client that its own was merged into. A shoot's twin has its own copies.
  const deletedOwner = studio.trash.get(idIn(record, owner));
  return deletedOwner?.kind === "client" && heirOf(studio, deletedOwner) !== undefined;
}

/** Last deleted first, without what returns along with something else or would not show if it did. */
export function recentlyDeleted(studio: Studio): KnownRecord[] {
  return byAge(studio.trash)
    .reverse()
    .filter((record) => standsAlone(studio, record));
}

/** What it needs may have been merged, or deleted while it was out of sight, as an unused type is. */
function mendPointer(studio: Studio, record: KnownRecord, pointer: Pointer): Change[] {
  const needed = studio.trash.get(idIn(record, pointer));
  if (!needed) return [];
  const heir = heirOf(studio, needed);
  if (heir) return [update(record, { [pointer.name]: heir.id })];
  const wasMissed =
    needed.updatedAt > record.updatedAt || wasUnknown(studio, { record: needed }, record);
  return wasMissed ? revive(studio, needed) : [];
}

function revive(studio: Studio, record: KnownRecord): Change[] {
  if (record.kind === "payment") keepRefundsCovered(studio, record);
  return [
    update(record, { deleted: false }),
    ...pointersFrom(record.kind)
      .filter(isDepending)
      .flatMap((pointer) => mendPointer(studio, record, pointer)),
  ];
}

export function restoreDeleted(record: KnownRecord): Edit {
  return (studio) =>
    [record, ...shootsDeletedWith(studio, record.id)].flatMap((each) => revive(studio, each));
}
