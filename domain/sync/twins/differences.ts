import { groupBy } from "@/utils/collections";
import { canonicalJson, fieldOf, isObject, sameJson } from "@/utils/json";

import { OTHER_TYPE } from "../../builtIns";
import { spokenNameKey } from "../../clients/clientList";
import { phoneKey } from "../../clients/phones";
import { fieldsOf, groupOf, isLongText } from "../../kinds/kinds";
import type { Client, MiniDay, Shoot } from "../../records";
import { typeOf } from "../../shoots/shootTypes";
import type { Studio } from "../../studio";
import { fieldNames } from "../history";
import { editedAt, madeAt } from "./handEdits";
import { importedPayments, paymentsEditedAt } from "./importedPayments";

export type Twin = Client | MiniDay | Shoot;

/** Two copies of one thing. Every device keeps the same one. */
export interface TwinPair<T extends Twin = Twin> {
  kept: T;
  other: T;
}

export type Side = keyof TwinPair;

/** Stands among the fields' names for the payments that came with a shoot. */
export const PAYMENTS = "payments";

export interface TwinDifference {
  /** The first of the fields that change together, or `PAYMENTS`. */
  about: string;
  /** Whose value stands unless the user says otherwise. */
  likelier: Side;
  /** Whether that takes nobody's say, as when only one of the files had a value. */
  isPlain: boolean;
}

/** A value without what two imports write differently. Undefined where it says nothing. */
function essenceOf(studio: Studio, record: Twin, name: string): unknown {
  const value = fieldOf(record, name);
  if (Array.isArray(value))
    return value.map((part) => (isObject(part) ? { ...part, id: undefined } : part));
  if (!value || typeof value !== "string") return value || undefined;
  if (name === "name") return spokenNameKey(value);
  if (name === "phone") return phoneKey(value) || value;
  if (name === "email") return value.toLowerCase();
  if (name === "typeId")
    return [typeOf(studio, { typeId: value }).id].find((id) => id !== OTHER_TYPE.id);
  const target = fieldsOf(record.kind)[name]?.pointsTo?.kind;
  if (target !== "client" && target !== "miniDay") return value;
  return studio[target].get(value)?.twinOf ?? studio[target].get(value)?.id;
}

const isContent = ({ kind }: Twin, name: string): boolean => fieldsOf(kind)[name]?.label !== null;

const amountsOf = (studio: Studio, record: Twin): number[] =>
  importedPayments(studio, record)
    .map(({ amount }) => amount)
    .sort();

/** The same text for two copies that are alike, whichever copies they point to. */
export function lookOf(studio: Studio, record: Twin): string {
  const fields = Object.entries(fieldsOf(record.kind)).filter(
    ([, { label, pointsTo }]) => label && !pointsTo,
  );
  const client = record.kind === "shoot" && studio.client.get(record.clientId);
  return canonicalJson([
    fields.map(([name]) => essenceOf(studio, record, name)),
    essenceOf(studio, record, "typeId"),
    amountsOf(studio, record),
    client && lookOf(studio, client),
  ]);
}

/** The side that leads by the first measure in which they differ. */
function leader({ kept, other }: TwinPair, ...measures: ((record: Twin) => number)[]): Side {
  const lead = measures.map((measure) => measure(other) - measure(kept)).find(Boolean) ?? 0;
  return lead > 0 ? "other" : "kept";
}

/** An import takes a shoot for completed or planned by the day on which it runs. */
const isByDate = (record: Twin): boolean =>
  record.kind === "shoot" && ["planned", "completed"].includes(record.status);

function fieldDifferences(studio: Studio, pair: TwinPair): TwinDifference[] {
  const { kept, other } = pair;
  const differing = fieldNames(kept, other).filter(
    (name) =>
      fieldOf(kept, name) !== fieldOf(other, name) &&
      isContent(kept, name) &&
      !sameJson(essenceOf(studio, kept, name), essenceOf(studio, other, name)),
  );
  const groups = groupBy(differing, (name) => groupOf(kept.kind, name)[0]);
  return Array.from(groups, ([about, names]) => {
    const edited = (record: Twin): number => editedAt(record, names);
    const told = (record: Twin): number =>
      Number(names.some((name) => essenceOf(studio, record, name) !== undefined));
    const agree =
      told(kept) !== told(other) ||
      isLongText(kept.kind, about) ||
      (about === "status" && [kept, other].every(isByDate));
    return {
      about,
      likelier: leader(pair, edited, told, madeAt),
      isPlain: agree && !edited(kept) && !edited(other),
    };
  });
}

/** Their dates don't count, since a payment that had none got the day of its import. */
function paymentDifferences(studio: Studio, pair: TwinPair): TwinDifference[] {
  const { kept, other } = pair;
  const edited = (record: Twin): number => paymentsEditedAt(studio, record);
  if (!edited(other) && sameJson(amountsOf(studio, kept), amountsOf(studio, other))) return [];
  const told = (record: Twin): number =>
    Number(Boolean(fieldOf(record, "price")) || amountsOf(studio, record).length > 0);
  const isPlain = told(kept) !== told(other) && !edited(kept) && !edited(other);
  // A file that says nothing of a payment is no reason to drop it.
  const isPaid = (record: Twin): number => Number(amountsOf(studio, record).length > 0);
  return [{ about: PAYMENTS, likelier: leader(pair, edited, isPaid, madeAt), isPlain }];
}

export const differencesOf = (studio: Studio, pair: TwinPair): TwinDifference[] => [
  ...fieldDifferences(studio, pair),
  ...paymentDifferences(studio, pair),
];
