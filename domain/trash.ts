import { grouping, ordering } from "@/utils/indexes";

import { type Change, type Edit, update } from "./edits";
import { toHundredths } from "./money";
import { keepRefundsCovered } from "./payments/paymentEdits";
import type { KnownRecord } from "./records";
import type { Studio } from "./studio";
import { owningShoot } from "./sync/deletes";

const byAge = ordering<KnownRecord>((record) => record.updatedAt);
const withClient = grouping<KnownRecord>((record) =>
  record.kind === "shoot" && record.deletedWithClient ? record.clientId : undefined,
);

export const shootsDeletedWith = (studio: Studio, clientId: string): readonly KnownRecord[] =>
  withClient(studio.trash, clientId);

function standsAlone(studio: Studio, record: KnownRecord): boolean {
  if (record.kind === "shoot")
    return !(record.deletedWithClient && studio.trash.get(record.clientId));
  const shootId = owningShoot({ ...record, deleted: false });
  return (
    record.kind !== "settings" && (shootId === undefined || studio.shoot.get(shootId) !== undefined)
  );
}

/** Last deleted first, without what returns along with something else or would not show if it did. */
export function recentlyDeleted(studio: Studio): KnownRecord[] {
  return byAge(studio.trash)
    .reverse()
    .filter((record) => standsAlone(studio, record));
}

function revive(studio: Studio, record: KnownRecord | undefined): Change[] {
  if (record?.kind === "payment")
    keepRefundsCovered(studio, record.shootId, toHundredths(record.amount));
  if (record?.kind !== "shoot") return record ? [update(record, { deleted: false })] : [];
  // Its type may have been removed as unused since.
  return [
    update(record, { deleted: false, deletedWithClient: undefined }),
    ...revive(studio, studio.trash.get(record.typeId)),
  ];
}

export function restoreDeleted(record: KnownRecord): Edit {
  return (studio) =>
    [record, ...shootsDeletedWith(studio, record.id)].flatMap((each) => revive(studio, each));
}
