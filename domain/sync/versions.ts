import { fieldOf, sameJson } from "@/utils/json";

import type { Change } from "../edits";
import { fieldsOf } from "../kinds/kinds";
import { DAWN_OF_TIME, type Envelope } from "../records";
import { isDamaged, isReadable } from "../recordShapes";
import { asIfMadeAt } from "./stamps";

export const sameContent = (a: Envelope, b: Envelope): boolean =>
  sameJson(a, b) || sameJson(asIfMadeAt(a, DAWN_OF_TIME), asIfMadeAt(b, DAWN_OF_TIME));

/** Makes an old version the newest, as an edit like any other. */
export const bringBack = (version: Envelope): Change => ({ id: version.id, apply: () => version });

/** A stored record, with whatever makes no sense in it taken from a healthy copy. */
export function mended(stored: Envelope, copy: Envelope): Envelope {
  if (!isDamaged(stored) || !isReadable(copy)) return stored;
  const mends = Object.entries(fieldsOf(stored.kind))
    .filter(([name, { check }]) => !check(fieldOf(stored, name)))
    .map(([name]) => [name, fieldOf(copy, name)]);
  return { ...stored, ...Object.fromEntries(mends) };
}
