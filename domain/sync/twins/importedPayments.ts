import { grouping } from "@/utils/indexes";

import { paymentsOf } from "../../payments/balance";
import type { KnownRecord, Payment, Shoot } from "../../records";
import type { Studio } from "../../studio";
import { editedAt } from "./handEdits";

/** An import makes a shoot's payments a millisecond apart. */
const SAME_IMPORT_MS = 500;

const deletedFor = grouping<KnownRecord>((record) =>
  record.kind === "payment" ? record.shootId : undefined,
);

function cameFromFile({ imported, createdAt = "" }: Payment, shoot: Shoot): boolean {
  const delay = Math.abs(Date.parse(createdAt) - Date.parse(shoot.createdAt ?? ""));
  return imported ?? delay < SAME_IMPORT_MS;
}

/** Those that a twin of this record has a copy of. None for anything but a shoot. */
export function importedPayments(studio: Studio, record: KnownRecord): Payment[] {
  if (record.kind !== "shoot") return [];
  return paymentsOf(studio, record.id).filter((payment) => cameFromFile(payment, record));
}

/** When the user last changed or deleted one of them, or 0. */
export function paymentsEditedAt(studio: Studio, record: KnownRecord): number {
  if (record.kind !== "shoot") return 0;
  const all = [
    ...paymentsOf(studio, record.id),
    ...(deletedFor(studio.trash, record.id) as Payment[]),
  ];
  return Math.max(
    0,
    ...all.map((payment) => (cameFromFile(payment, record) ? editedAt(payment) : 0)),
  );
}
