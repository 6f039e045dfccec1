import type { KnownRecord } from "../../records";
import { AUTOMATIC, historyOf } from "../history";

/** All that one import made has the same. */
export function madeAt(record: KnownRecord): number {
  return ("createdAt" in record && Date.parse(record.createdAt ?? "")) || historyOf(record).rest;
}

/** When the user last changed one of these fields, or any. It is 0 if only sync and imports have. */
export function editedAt(record: KnownRecord, names?: string[]): number {
  const { rest, fields } = historyOf(record);
  const times = (names ?? [...fields.keys()]).map((name) => {
    const [time = 0, device] = fields.get(name) ?? [];
    return device === AUTOMATIC[1] || time === fields.get("importEdits")?.[0] ? 0 : time;
  });
  return Math.max(rest > madeAt(record) ? rest : 0, ...times);
}
