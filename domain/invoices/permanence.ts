import type { Envelope, Invoice } from "../records";
import { isDamaged } from "../recordShapes";

export const isPermanent = (kind: string): boolean => kind === "invoice";

/**
 * What an edit may make of a record. An issued invoice takes no change but two: its number becomes
 * final, and it follows a shoot that is merged into another.
 */
export function asPermitted(stored: Envelope, edited: Envelope): Envelope {
  if (stored.deleted || !isPermanent(stored.kind)) return edited;
  const issued = stored as Invoice;
  const { shootId, mark, pending } = edited as Invoice;
  const permitted: Invoice = {
    ...issued,
    shootId,
    ...(issued.pending && { mark, pending }),
  };
  return permitted;
}

function firmnessOf(version: Envelope): number {
  if (version.deleted || isDamaged(version)) return 0;
  return (version as Invoice).pending ? 1 : 2;
}

/**
 * The version of an invoice that holds whatever the stamps say: a whole one over a deleted or damaged
 * one, and a final number over one to come. Undefined if they are alike in that, or no invoices.
 */
export function firmerOf(a: Envelope, b: Envelope): Envelope | undefined {
  if (!isPermanent(a.kind) || a.kind !== b.kind) return undefined;
  const lead = firmnessOf(a) - firmnessOf(b);
  if (lead === 0) return undefined;
  return lead > 0 ? a : b;
}
