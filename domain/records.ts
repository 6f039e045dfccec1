import type { Amount } from "./money";
import type { ClockTime, Day } from "./time";

/** An instant as `toISOString` writes it, so that stamps compare as text. */
export type Stamp = string;

export const DAWN_OF_TIME: Stamp = "1970-01-01T00:00:00.000Z";

/** What every record has, whatever its kind. Fields that this version does not know ride along. */
export interface Envelope {
  kind: string;
  id: string;
  updatedAt: Stamp;
  deleted: boolean;
}

export interface Client extends Envelope {
  kind: "client";
  name: string;
  phone?: string;
  phoneNormalized?: string;
  email?: string;
  social?: string;
  notes?: string;
  createdAt?: Stamp;
}

export interface ShootType extends Envelope {
  kind: "shootType";
  name: string;
  builtIn?: boolean;
}

export interface Slot {
  id: string;
  start: ClockTime;
  end: ClockTime;
  label?: string;
  order: number;
}

export const SHOOT_STATUSES = ["planned", "confirmed", "completed", "cancelled"] as const;
export type ShootStatus = (typeof SHOOT_STATUSES)[number];

export interface Shoot extends Envelope {
  kind: "shoot";
  clientId: string;
  typeId: string;
  date: Day;
  slots: Slot[];
  location?: string;
  travelMinutes: number;
  price: Amount;
  deposit: Amount;
  status: ShootStatus;
  notes?: string;
  createdAt?: Stamp;
  /** Set while the shoot is deleted because its client is, so that the two return together. */
  deletedWithClient?: boolean;
}

export interface Payment extends Envelope {
  kind: "payment";
  shootId: string;
  /** Negative for a refund. */
  amount: Amount;
  date: Day;
  method?: string;
  note?: string;
  createdAt?: Stamp;
}

export const APPEARANCES = ["system", "light", "dark"] as const;
export type Appearance = (typeof APPEARANCES)[number];

export interface Settings {
  appearance: Appearance;
  /** Unset while the app follows the device. */
  currency?: string;
  defaultTravelMinutes: number;
}

/** Carries one setting, so that devices which change different ones do not undo each other. */
export interface SettingRecord extends Envelope, Partial<Settings> {
  kind: "settings";
}

export type KnownRecord = Client | ShootType | Shoot | Payment | SettingRecord;
export type Kind = KnownRecord["kind"];
export type RecordOf<K extends Kind> = Extract<KnownRecord, { kind: K }>;

/** A record's own fields, without the envelope. */
export type Content<R extends Envelope> = Omit<R, keyof Envelope>;
