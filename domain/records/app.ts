import type { Tax } from "./billing";
import type { Envelope, Stamp } from "./envelope";
import type { Coordinates } from "./shoots";

export const APPEARANCES = ["system", "light", "dark"] as const;
export type Appearance = (typeof APPEARANCES)[number];

export interface Settings {
  appearance: Appearance;
  /** Unset while the app follows the device. */
  currency?: string;
  defaultTravelMinutes: number;
  /** These five stand on documents. */
  studioName: string;
  studioAddress: string;
  taxNumber: string;
  studioDetails: string;
  howToPay: string;
  /** What a new booking copies. */
  tax?: Tax;
  /** Where the light is worked out for a shoot that has no coordinates. */
  home?: Coordinates & { name?: string };
  /** Stands for the one device that keeps the shoots in its calendar. Empty if none does. */
  calendarKeeper: string;
}

/** Carries one setting, so that devices which change different ones do not undo each other. */
export interface SettingRecord extends Envelope, Partial<Settings> {
  kind: "settings";
}

/** A value that was overruled by someone who had not seen it. It is deleted once it has been shown. */
export interface Conflict extends Envelope {
  kind: "conflict";
  recordKind: string;
  recordId: string;
  itemId?: string;
  /** By field. Null for one that was empty. */
  values: Record<string, unknown>;
  enteredAt: Stamp;
  /** For an edit that met a delete: the whole record, in case it is purged before anyone looks. */
  version?: Envelope;
  /** Where a delete is in question: the kind of record that needs this one. */
  neededBy?: string;
}

/** Lists what depended on a record as it was deleted. It outlasts the purge, and holds no content. */
export interface DeleteReceipt extends Envelope {
  kind: "deleteReceipt";
  /** By id, the time of the last edit that the device knew of. */
  dependents: Record<string, unknown>;
}
