import type { ParsedEntry } from "./parsedFile";
import type { Part } from "./source";

/** What becomes of an entry, in the order in which the preview lists them. */
export const OUTCOMES = ["differs", "leftOut", "rough", "fills", "new", "here"] as const;
export type Outcome = (typeof OUTCOMES)[number];

export interface Tick {
  id: string;
  /** Whether it is ticked until the user says otherwise. */
  usually: boolean;
}

/** What the user has ticked and unticked, by the tick's id. */
export type Ticks = ReadonlyMap<string, boolean>;

export interface PreviewRow {
  part: Part;
  entry: ParsedEntry;
  outcome: Outcome;
  /** What it fills in, what it offers to change, or what to be wary of. */
  note?: string;
  /** Given where the user chooses whether to take it. */
  tick?: Tick;
}

/** What has no tick is always taken. */
export const isTicked = (tick: Tick | undefined, ticks: Ticks): boolean =>
  !tick || (ticks.get(tick.id) ?? tick.usually);
