// What a file says of a record that the studio has, and that the record does not.
import { fieldOf, sameJson } from "@/utils/json";
import { excerpt, searchWords } from "@/utils/text";

import { type ClientForm, clientFromForm } from "../clients/clientForm";
import { type Surroundings, valueInWords } from "../describe";
import { TEXT_LIMITS } from "../inputRules";
import { fieldsOf, groupOf } from "../kinds/kinds";
import type { Client, Shoot } from "../records";
import { historyOf } from "../sync/history";
import { haveSameDetails } from "./clientMatcher";
import type { Staging } from "./staging";

export interface Difference {
  /** Such as "price". No two differences of a record share it. */
  about: string;
  /** Whether the record lacks this, so that it is filled in unasked. Otherwise it is offered. */
  isGap: boolean;
  /** Why the editor would refuse it. Then it is only pointed out. */
  obstacle?: string | false;
  /** What taking it does, as a sentence. */
  offer(): string;
  take(staging: Staging): void;
}

/** What the user has emptied is not lacking. An import's own edits, and their Undo, don't count. */
export function wasSetByHand(record: Client | Shoot, name: string): boolean {
  const { fields } = historyOf(record);
  return (fields.get(name)?.[0] ?? 0) > (fields.get("importEdits")?.[0] ?? 0);
}

export const changeInWords = (about: string, ours: string, theirs: string): string =>
  ours
    ? `Change the ${about} from ${excerpt(ours)} to ${excerpt(theirs)}`
    : `Set the ${about} to ${excerpt(theirs)}`;

const essence = (text: string): string => searchWords(text).join(" ");

function areAlike(name: string, ours: unknown, theirs: unknown): boolean {
  if (sameJson(ours, theirs)) return true;
  if (typeof ours !== "string" || typeof theirs !== "string") return false;
  return name === "phone"
    ? haveSameDetails({ phone: ours }, { phone: theirs })
    : essence(ours) === essence(theirs);
}

/** For fields that stand by themselves. One that the file leaves empty says nothing. */
export function fieldDifferences(
  record: Client | Shoot,
  said: object,
  around: Surroundings,
): Difference[] {
  const fields = fieldsOf(record.kind);
  return Object.entries(said).flatMap(([name, theirs]) => {
    const [field, ours] = [fields[name], fieldOf(record, name)];
    if (!field?.label || !theirs || areAlike(name, ours, theirs)) return [];
    const about = field.label.toLowerCase();
    const inWords = (source: object): string => valueInWords(source, [name, field], around);
    const withBookkeeping = groupOf(record.kind, name).filter(
      (each) => each === name || !fields[each]?.label,
    );
    return {
      about,
      isGap: !ours && !wasSetByHand(record, name),
      offer: () => changeInWords(about, inWords(record), inWords(said)),
      take: (staging) =>
        staging.change(record, () =>
          Object.fromEntries(withBookkeeping.map((each) => [each, fieldOf(said, each)])),
        ),
    };
  });
}

/** Notes only grow, by the lines that they don't have. */
export function notesDifference(record: Client | Shoot, notes = ""): Difference[] {
  if (!notes || notes === record.notes) return [];
  const ours = new Set(["", ...(record.notes ?? "").split("\n").map(essence)]);
  const more = notes
    .split("\n")
    .filter((line) => !ours.has(essence(line)))
    .join("\n");
  const all = record.notes ? `${record.notes}\n${more}` : notes;
  if (!more || all.length > TEXT_LIMITS.notes) return [];
  return [
    {
      about: "notes",
      isGap: !wasSetByHand(record, "notes"),
      offer: () => `Add to the notes: ${excerpt(more)}`,
      take: (staging) => staging.change(record, () => ({ notes: all })),
    },
  ];
}

/** A client keeps their name, however a file writes it. */
export function clientDifferences(
  client: Client,
  form: ClientForm,
  around: Surroundings,
): Difference[] {
  const { name: _name, notes, ...details } = clientFromForm(form);
  return [...fieldDifferences(client, details, around), ...notesDifference(client, notes)];
}
