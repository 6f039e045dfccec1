import type { Envelope } from "../records";

/** A record as it may arrive: other clients and servers need not name its kind. */
export type Arriving = Omit<Envelope, "kind"> & { kind?: string | null };

/** Stands in for a missing kind, since version 1.0 refuses a whole reply for a record with none. */
const UNKNOWN_KIND = "unknown";

export const namesItsKind = (record: Arriving): boolean =>
  (record.kind ?? UNKNOWN_KIND) !== UNKNOWN_KIND;

/** One that names no kind is an edit of the record with its id, so a bare delete can be undone. */
export function withKind(record: Arriving, held?: Envelope): Envelope {
  if (namesItsKind(record)) return record as Envelope;
  return held && namesItsKind(held)
    ? { ...held, ...record, kind: held.kind }
    : { ...record, kind: UNKNOWN_KIND };
}
