import { mapInSlices } from "@/utils/slices";

import { BUILT_INS } from "../builtIns";
import type { Envelope } from "../records";
import { isKnownKind, isReadable } from "../recordShapes";
import { merge } from "../sync/merge";
import { envelopeProblem } from "../sync/protocol";
import { sameContent } from "../sync/versions";
import type { LeftOut } from "./parsedFile";

/** What merging a backup into the device's records would do. */
export interface RestorePlan {
  /** The backup's records that change anything. */
  arriving: Envelope[];
  added: Envelope[];
  updated: Envelope[];
  /** On the device, and deleted later in the backup. */
  removed: Envelope[];
  same: number;
  /** The backup's versions of what has since been deleted or changed on the device. */
  outdated: Envelope[];
  leftOut: LeftOut[];
}

function problemWith(value: unknown): string | undefined {
  if (envelopeProblem(value)) return "It is damaged.";
  const record = value as Envelope;
  return isKnownKind(record.kind) && !record.deleted && !isReadable(record)
    ? "Some of its details are damaged."
    : undefined;
}

export async function planRestore(records: unknown[], stored: Envelope[]): Promise<RestorePlan> {
  const plan: RestorePlan = {
    arriving: [],
    added: [],
    updated: [],
    removed: [],
    same: 0,
    outdated: [],
    leftOut: [],
  };
  const inBackup = new Map<string, Envelope>();
  await mapInSlices(records, (value, position) => {
    const [remark, record] = [problemWith(value), value as Envelope];
    if (remark) plan.leftOut.push({ kind: "nothing", place: `Entry ${position + 1}`, remark });
    else inBackup.set(record.id, merge(inBackup.get(record.id), record));
  });

  const onDevice = new Map(stored.map((record) => [record.id, record]));
  await mapInSlices([...inBackup.values()], (record) => {
    const held = onDevice.get(record.id) ?? BUILT_INS.get(record.id);
    const merged = merge(held, record);
    const shown = held?.deleted === false ? held : undefined;
    if (merged !== held) plan.arriving.push(record);

    if (!record.deleted && !sameContent(record, merged)) plan.outdated.push(record);
    else if (merged.deleted) plan.removed.push(...(shown ? [shown] : []));
    else if (!shown) plan.added.push(record);
    else if (sameContent(shown, merged)) plan.same++;
    else plan.updated.push(record);
  });
  return plan;
}
