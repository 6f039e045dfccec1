import { isObject } from "@/utils/json";
import { isText } from "@/utils/shape";

import { checkOf } from "./kinds/fields";
import { fieldsOf, isKnownKind, KINDS } from "./kinds/kinds";
import type { Envelope, KnownRecord, Settings } from "./records";

const checks = new Map<string, (value: unknown) => boolean>(
  KINDS.map((kind) => [kind, checkOf(fieldsOf(kind))]),
);

export function isEnvelope(value: unknown): value is Envelope {
  return isObject(value) && isText(value.kind) && isText(value.id) && isText(value.updatedAt);
}

/** Whether the screens can show this record. One that they can't is still kept. */
export function isReadable(record: Envelope): record is KnownRecord {
  return checks.get(record.kind)?.(record) === true;
}

/** Live and of a known kind, but with fields that make no sense. */
export const isDamaged = (record: Envelope): boolean =>
  !record.deleted && isKnownKind(record.kind) && !isReadable(record);

export function areSettings(value: unknown): value is Partial<Settings> {
  return checks.get("settings")?.(value) === true;
}
