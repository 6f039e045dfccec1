import { mapInSlices } from "@/utils/slices";

import { BUILT_INS } from "../builtIns";
import { asPermitted, isPermanent } from "../invoices/permanence";
import { isInternal } from "../kinds/kinds";
import type { Envelope } from "../records";
import { isDamaged } from "../recordShapes";
import { merge } from "../sync/merge";
import { envelopeProblem } from "../sync/protocol";
import { asIfMadeAt, isFromTheFuture } from "../sync/stamps";
import { mended, sameContent } from "../sync/versions";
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
  return isDamaged(value as Envelope) ? "Some of its details are damaged." : undefined;
}

/** What is here stays if the backup's stamp is from a fast clock, or if it alters an issued invoice. */
function trustedVersion(record: Envelope, here: Envelope | undefined, now: number): Envelope {
  if (isFromTheFuture(record, now)) return here ?? asIfMadeAt(record, new Date(now).toISOString());
  if (!here || !isPermanent(here.kind) || isDamaged(here)) return record;
  return sameContent(asPermitted(here, record), record) ? record : here;
}

export async function planRestore(
  records: unknown[],
  stored: Envelope[],
  now: number,
): Promise<RestorePlan> {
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

  const onDevice = new Map<string, Envelope>();
  await mapInSlices(stored, (record) => onDevice.set(record.id, record));
  await mapInSlices([...inBackup.values()], (record) => {
    const held = onDevice.get(record.id) ?? BUILT_INS.get(record.id);
    const trusted = trustedVersion(record, onDevice.get(record.id), now);
    const merged = merge(held && mended(held, trusted), trusted);
    const shown = held?.deleted === false ? held : undefined;
    if (merged !== held) plan.arriving.push(trusted);
    if (isInternal(record.kind)) return;

    const canReturn = !record.deleted && (merged.deleted || !isPermanent(record.kind));
    if (canReturn && !sameContent(record, merged)) plan.outdated.push(record);
    else if (merged.deleted) plan.removed.push(...(shown ? [shown] : []));
    else if (!shown) plan.added.push(record);
    else if (sameContent(shown, merged)) plan.same++;
    else plan.updated.push(record);
  });
  return plan;
}
