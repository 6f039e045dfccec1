import { mergeLines } from "@/utils/mergeLines";
import { fold, unlessBlank } from "@/utils/text";

import { type Edit, Refusal, update } from "../edits";
import { handOver } from "../kinds/heirs";
import { fieldsOf } from "../kinds/kinds";
import { mergeSharedPeople } from "../people/personEdits";
import type { Client, Content } from "../records";
import type { Studio } from "../studio";
import { clientsNamed, findClients, spokenNameKey } from "./clientList";
import { normalizePhone, phoneWarning } from "./phones";

type Details = Omit<Content<Client>, "importEdits">;

const ESSENCES: Partial<Record<keyof Details, (text: string) => string>> = {
  name: spokenNameKey,
  phone: normalizePhone,
};

const addsYear = (name: keyof Details, bare: string, full: string): boolean =>
  name === "birthday" && bare === `-${full.slice(4)}`;

/** What `kept` lacks comes from `other`. Where both have a value, the other's goes into the notes. */
export function mergedDetails(kept: Details, other: Details): Details {
  const merged: Details = { name: kept.name, importKey: kept.importKey ?? other.importKey };
  const remarks: string[] = [];
  for (const [field, { label }] of Object.entries(fieldsOf("client"))) {
    const name = field as keyof Details;
    if (label === null || name === "notes") continue;
    const [ours = "", theirs = ""] = [kept[name], other[name]].map((each) => String(each ?? ""));
    const value = ours && !addsYear(name, ours, theirs) ? ours : theirs;
    const essence = ESSENCES[name] ?? fold;
    Object.assign(merged, { [name]: value || undefined });
    if (value && theirs && essence(value) !== essence(theirs) && !addsYear(name, theirs, value))
      remarks.push(`Other ${label.toLowerCase()}: ${theirs}`);
  }
  const notes = [other.notes ?? "", remarks.join("\n")].reduce(
    (all, more) => mergeLines("", all, more),
    kept.notes ?? "",
  );
  return {
    ...merged,
    phoneNormalized: unlessBlank(normalizePhone(merged.phone ?? "")),
    notes: unlessBlank(notes),
  };
}

/** Makes one client of two. `unsaved` is what an editor has for the other, who may not be stored yet. */
export function mergeClients(keptId: string, otherId: string, unsaved?: Partial<Details>): Edit {
  return (studio) => {
    const [kept, other] = [studio.client.get(keptId), studio.client.get(otherId)];
    if (!kept || kept === other || !(other ?? unsaved))
      throw new Refusal("One of these clients has just been deleted or merged.");
    const details = update(kept, (current) =>
      mergedDetails(current, { name: "", ...other, ...unsaved }),
    );
    if (!other) return [details];
    return [
      details,
      ...handOver(studio, other, kept),
      ...mergeSharedPeople(studio, kept.id, other.id),
      update(other, { deleted: true, mergedInto: kept.id }),
    ];
  };
}

/** The other clients that a search finds, those with the same name or number first. */
export function mergeCandidates(studio: Studio, client: Client, query: string): Client[] {
  const likely = new Set([
    ...clientsNamed(studio, client.name),
    phoneWarning(studio, client.phone ?? "", client.id)?.other,
  ]);
  const others = findClients(studio, query).filter(({ id }) => id !== client.id);
  return [
    ...others.filter((other) => likely.has(other)),
    ...others.filter((other) => !likely.has(other)),
  ];
}
