import { between } from "@/utils/shape";

import type { Content, Kind, RecordOf, TwinMarks } from "../records";
import type { Day } from "../time";
import { field, type FieldDescriptions, flag, maybe, pointer, text } from "./fields";

/** All that checks, comparisons, merging, deleting and the launch cache know of a kind. */
export interface KindDescription<R, Fields> {
  name: string;
  /** Where it is not the name with an s. */
  plural?: string;
  fields: FieldDescriptions<Fields>;
  /** Fields that must agree. An edit to one counts as an edit to all, so no merge mixes them. */
  together?: (keyof Fields)[][];
  /** Which ones Today needs, beside those that are linked to what it shows. */
  onToday: "all" | "none" | { days(record: R): { from: Day; to: Day } };
  /** Kept by the app for its own sake, so it is never counted or listed among the user's. */
  internal?: true;
}

export type Described<K extends Kind> = KindDescription<RecordOf<K>, Content<RecordOf<K>>>;

export const bookkeeping = maybe(text(null));
export const dueDays = field(between(-9999, 9999), "dueDays");
export const linkedShoot = maybe(pointer("Shoot", "shoot", "mentioned"));
export const owningShoot = pointer("Shoot", "shoot", "owner");

export const twinFields: FieldDescriptions<TwinMarks> = {
  twinOf: bookkeeping,
  keptApart: maybe(flag(null)),
  mergedInto: bookkeeping,
};
