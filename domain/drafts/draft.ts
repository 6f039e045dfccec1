import { differences, isObject, type JsonObject, sameJson } from "@/utils/json";
import { isNumber, isText, listOf, shaped } from "@/utils/shape";
import { dotted, excerpt } from "@/utils/text";

import type { Studio } from "../studio";

/** A form as its editor opened it, and as the user left it. */
export interface FormChange {
  before: JsonObject;
  after: JsonObject;
}

export interface DraftContent extends FormChange {
  /** The editor's route. */
  screen: string;
  params: Record<string, string | undefined>;
  /** Such as "shoot". */
  thing: string;
  /** Such as "Mara Lind". */
  subject: string;
}

/** What an editor holds that has not been saved. It stays on the device. */
export interface Draft extends DraftContent {
  id: string;
  writtenAt: number;
  /** The records that a Save under way is making. Once they are there, the draft is spent. */
  creates: string[];
}

const hasDraftShape = shaped<Draft>({
  id: isText,
  writtenAt: isNumber,
  creates: listOf(isText),
  screen: isText,
  params: (params) => isObject(params) && Object.values(params).every((one) => isText(one ?? "")),
  thing: isText,
  subject: isText,
  before: isObject,
  after: isObject,
});

export const isDraft = (value: unknown): value is Draft => hasDraftShape(value);

const ID_FIELD = /^id$|Ids?$/;
const SUBJECT_LENGTH = 28;

function textOf(value: unknown, earlier?: unknown): string {
  if (isObject(value)) return dotted(...textsOf({ before: {}, after: value }));
  if (!Array.isArray(value)) return typeof value === "string" ? value.trim() : "";
  const known: unknown[] = Array.isArray(earlier) ? earlier : [];
  const entered = value.filter((entry) => !known.some((old) => sameJson(old, entry)));
  return entered.flatMap((entry) => textOf(entry) || []).join("\n");
}

function textsOf({ before, after }: FormChange): string[] {
  return Object.entries(differences(before, after))
    .filter(([name]) => !ID_FIELD.test(name))
    .flatMap(([name, value]) => textOf(value, before[name]) || []);
}

/** What the user entered, for when there is no form to put it back in. */
export const typedText = (change: FormChange): string => textsOf(change).join("\n\n");

/** A few words that tell a draft from others of its kind. */
export function subjectOf(change: FormChange, studio: Studio): string {
  const { title, name, newClientName, clientId } = change.after;
  const names = [title, name, newClientName, studio.client.get(textOf(clientId))?.name];
  return excerpt(names.map(textOf).find(Boolean) ?? dotted(...textsOf(change)), SUBJECT_LENGTH);
}
