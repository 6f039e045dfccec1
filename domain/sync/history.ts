import { sortedBy } from "@/utils/collections";
import { isObject } from "@/utils/json";
import { isNumber, isText, listOf, optional, shaped } from "@/utils/shape";

import type { EditStamp, FieldStamps, Version } from "../records";
import { DELETE_REASONS } from "./deletes";

/** What a version's stamps truly say. */
export interface History {
  rest: number;
  fields: Map<string, EditStamp>;
  /** Edits that went into it. Each stands for the earlier ones of its device too. */
  seen: EditStamp[];
}

/** For what every device does alike: just after the version before it, so that any real edit wins. */
export const AUTOMATIC: EditStamp = [0, "auto"];

const isEditStamp = (value: unknown): boolean =>
  Array.isArray(value) && isNumber(value[0]) && value[0] >= 0 && isText(value[1]);

const areFieldStamps = shaped<FieldStamps>({
  at: isNumber,
  rest: (time) => isEditStamp([time, ""]),
  fields: (value) => isObject(value) && Object.values(value).every(isEditStamp),
  seen: optional(listOf(isEditStamp)),
});

export const timeOf = ({ updatedAt }: Pick<Version, "updatedAt">): number =>
  Date.parse(updatedAt) || 0;

/** Positive if `a` is the newer. */
export const compareStamps = (a: EditStamp, b: EditStamp): number =>
  a[0] - b[0] || Number(a[1] > b[1]) - Number(a[1] < b[1]);

const newer = (a: EditStamp, b: EditStamp): EditStamp => (compareStamps(a, b) < 0 ? b : a);

/** A version that doesn't truly say which fields changed counts as a change to all of them. */
export function historyOf(version: Version): History {
  const [at, { stamps }] = [timeOf(version), version];
  if (!stamps || !areFieldStamps(stamps)) return { rest: at, fields: new Map(), seen: [] };
  const seen = [...Object.values(stamps.fields), ...(stamps.seen ?? [])];
  return stamps.at === at && stamps.rest <= at && seen.every(([time]) => time <= at)
    ? { rest: stamps.rest, fields: new Map(Object.entries(stamps.fields)), seen }
    : noLaterThan({ rest: at, fields: new Map(), seen }, at);
}

export function noLaterThan({ rest, fields, seen }: History, limit: number): History {
  const held = ([time, device]: EditStamp): EditStamp => [Math.min(time, limit), device];
  return {
    rest: Math.min(rest, limit),
    fields: new Map(Array.from(fields, ([name, stamp]) => [name, held(stamp)])),
    seen: seen.map(held),
  };
}

function lastOfEachDevice(stamps: Iterable<EditStamp>): Map<string, number> {
  const last = new Map<string, number>();
  for (const [time, device] of stamps) last.set(device, Math.max(time, last.get(device) ?? 0));
  return last;
}

export function withHistory<V extends Version>(version: V, history: History, at: number): V {
  const shown = lastOfEachDevice(history.fields.values());
  const seen = sortedBy(lastOfEachDevice(history.seen), ([device]) => device)
    .filter(([device, time]) => time > (shown.get(device) ?? -1))
    .map(([device, time]): EditStamp => [time, device]);
  const fields = Object.fromEntries(history.fields);
  return {
    ...version,
    updatedAt: at === timeOf(version) ? version.updatedAt : new Date(at).toISOString(),
    stamps: { at, rest: history.rest, fields, ...(seen.length > 0 && { seen }) },
  };
}

/** Looks up each field's stamp. Every edit says whether the record is deleted, so the last decides. */
export function stampsIn({ rest, fields }: History): (name: string) => EditStamp {
  const unlisted: EditStamp = [rest, ""];
  const last = [...fields.values()].reduce(newer, unlisted);
  return (name) =>
    name === "deleted" || DELETE_REASONS.includes(name) ? last : (fields.get(name) ?? unlisted);
}

/** Unlike `updatedAt`, no merge moves it. */
export const lastEditOf = (version: Version): number => stampsIn(historyOf(version))("deleted")[0];

/** Tells whether an edit went into this history. One of no known device is taken to, if it is older. */
export function knowsOf({ rest, seen }: History): (stamp: EditStamp) => boolean {
  const last = lastOfEachDevice([[rest, ""], ...seen]);
  return ([time, device]) => time <= (last.get(device) ?? -1);
}

export function afterEdit(history: History, names: string[], stamp: EditStamp): History {
  const fields = new Map(history.fields);
  for (const name of names) fields.set(name, stamp);
  return { ...history, fields };
}

export function joined(a: History, b: History): History {
  const rest = Math.max(a.rest, b.rest);
  const fields = new Map<string, EditStamp>();
  for (const [name, stamp] of [...a.fields, ...b.fields]) {
    if (stamp[0] >= rest) fields.set(name, newer(stamp, fields.get(name) ?? stamp));
  }
  return { rest, fields, seen: [...a.seen, ...b.seen] };
}

const NOT_CONTENT = ["kind", "id", "updatedAt", "stamps"];

/** The names of all that an edit can change in either version. */
export const fieldNames = (a: object, b: object): string[] =>
  Object.keys({ ...a, ...b }).filter((name) => !NOT_CONTENT.includes(name));

/** Whether more has been done to it than making and deleting it. */
export const wasEdited = (version: Version): boolean =>
  [...historyOf(version).fields.keys()].some((name) => name !== "deleted");
