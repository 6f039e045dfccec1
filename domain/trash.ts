import { grouping, ordering } from "@/utils/indexes";

import { type Change, type Edit, update } from "./edits";
import { isInternal } from "./kinds/kinds";
import { idIn, isDepending, ownerPointerOf, pointersFrom } from "./kinds/pointers";
import { toHundredths } from "./money";
import { keepRefundsCovered } from "./payments/paymentEdits";
import type { KnownRecord } from "./records";
import type { Studio } from "./studio";
import { unknownTo } from "./sync/revival";

const byAge = ordering<KnownRecord>((record) => record.updatedAt);
const withClient = grouping<KnownRecord>((record) =>
  record.kind === "shoot" && record.deletedWithClient ? record.clientId : undefined,
);

export const shootsDeletedWith = (studio: Studio, clientId: string): readonly KnownRecord[] =>
  withClient(studio.trash, clientId);

function standsAlone(studio: Studio, record: KnownRecord): boolean {
  if (record.undone || record.kind === "settings" || isInternal(record.kind)) return false;
  if (record.kind === "shoot")
    return !(record.deletedWithClient && studio.trash.get(record.clientId));
  const owner = ownerPointerOf(record.kind);
  return !owner || studio[owner.to].get(idIn(record, owner)) !== undefined;
}

/** Last deleted first, without what returns along with something else or would not show if it did. */
export function recentlyDeleted(studio: Studio): KnownRecord[] {
  return byAge(studio.trash)
    .reverse()
    .filter((record) => standsAlone(studio, record));
}

/** Deleted while this record was out of sight, as a type is once it seems unused. */
function deletedMeanwhile(studio: Studio, record: KnownRecord): KnownRecord[] {
  return pointersFrom(record.kind)
    .filter(isDepending)
    .flatMap((pointer) => studio.trash.get(idIn(record, pointer)) ?? [])
    .filter(
      (needed) =>
        needed.updatedAt > record.updatedAt || unknownTo(studio, { record: needed })(record),
    );
}

function revive(studio: Studio, record: KnownRecord): Change[] {
  if (record.kind === "payment")
    keepRefundsCovered(studio, record.shootId, toHundredths(record.amount));
  return [
    update(record, { deleted: false }),
    ...deletedMeanwhile(studio, record).flatMap((needed) => revive(studio, needed)),
  ];
}

export function restoreDeleted(record: KnownRecord): Edit {
  return (studio) =>
    [record, ...shootsDeletedWith(studio, record.id)].flatMap((each) => revive(studio, each));
}
