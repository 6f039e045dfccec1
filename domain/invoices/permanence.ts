import type { Envelope, Invoice } from "../records";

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
