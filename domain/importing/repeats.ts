import { mapInSlices } from "@/utils/slices";
import { counted } from "@/utils/text";

import { type ClientForm, clientToForm } from "../clients/clientForm";
import { mergedDetails } from "../clients/mergeClients";
import { TEXT_LIMITS } from "../inputRules";
import { haveSameDetails, personKeys } from "./clientMatcher";
import type { Mention, ParsedEntry, ParsedFile } from "./parsedFile";

/** So many cards with one name and number are no longer one person's, and joining them is slow. */
const MOST_REPEATS = 20;

/** The name and the number are the same already, however they are written. */
const joined = (first: ClientForm, repeat: ClientForm): ClientForm =>
  clientToForm(
    mergedDetails(first, { ...repeat, name: first.name, phone: first.phone || repeat.phone }),
  );

/**
 * A phone with two accounts exports many people twice. The first mention gets the details of the
 * others. A name alone could be anyone's, so it takes a number or an address too.
 */
export async function withoutRepeats(parsed: ParsedFile): Promise<ParsedFile> {
  const people = new Map<string, { first: Mention; versions: Set<string> }>();
  const entries: ParsedEntry[] = [];
  await mapInSlices(parsed.entries, (entry) => {
    if (entry.kind !== "client") return void entries.push(entry);
    const { client, identity } = entry;
    const keys = personKeys(client).map((key) => `${key}\n${identity?.key}`);
    const version = JSON.stringify(client);
    let person = keys
      .flatMap((key) => people.get(key) ?? [])
      .find(
        ({ first, versions }) =>
          versions.has(version) ||
          (versions.size < MOST_REPEATS &&
            haveSameDetails(first.client, client) &&
            first.client.notes.length + version.length < TEXT_LIMITS.notes),
      );
    if (!person) {
      const first = { ...entry };
      entries.push(first);
      person = { first, versions: new Set() };
    } else if (!person.versions.has(version))
      person.first.client = joined(person.first.client, client);
    person.versions.add(version);
    for (const key of keys) people.set(key, person);
  });
  const copies = parsed.entries.length - entries.length;
  if (copies === 0) return parsed;
  const remark = `Joined: ${counted(copies, "repeat")} of someone in the file.`;
  return { ...parsed, entries, remarks: [...parsed.remarks, remark] };
}
