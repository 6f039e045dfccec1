import { excerpt, searchWords } from "@/utils/text";

import { clientsNamed } from "../clients/clientList";
import { TEXT_LIMITS } from "../inputRules";
import { listTypes, typeNamed } from "../shoots/shootTypes";
import type { Studio } from "../studio";

const MOST_WORDS_IN_NAME = 6;

/** A first name alone could be anyone's, so within a title only two words or more count. */
function knownNameIn(words: string[], studio: Studio): string | undefined {
  for (let length = Math.min(words.length, MOST_WORDS_IN_NAME); length >= 2; length--) {
    for (let start = 0; start + length <= words.length; start++) {
      const [client] = clientsNamed(studio, words.slice(start, start + length).join(" "));
      if (client) return client.name;
    }
  }
  return undefined;
}

/** Finds a known client and a type in an event's title. Otherwise the title is the client's name. */
export function readTitle(
  title: string,
  studio: Studio,
  isOwnExport: boolean,
): { clientName: string; typeName: string } {
  const [, lead = "", rest = ""] = /^(.*?)(?::| [-–—|]) (.+)$/s.exec(title) ?? [];
  const [statedType, name] = typeNamed(studio, lead)
    ? [lead, rest]
    : typeNamed(studio, rest)
      ? [rest, lead]
      : ["", title];
  // The app's own export has the client's whole name after the colon.
  if (isOwnExport && title === `${statedType}: ${name}`)
    return { clientName: name, typeName: statedType };

  const words = searchWords(excerpt(name, TEXT_LIMITS.line).replace(/['’]s\b|[,:;()/|!]/g, " "));
  const type = listTypes(studio).find(({ name }) =>
    ` ${words.join(" ")} `.includes(` ${searchWords(name).join(" ")} `),
  );
  const known = clientsNamed(studio, name)[0]?.name ?? knownNameIn(words, studio);
  // Beside a type stands a name, and perhaps a place. Any other title may be no name at all.
  const [withoutPlace = name] = statedType ? name.split(/ (?:at|@) /, 1) : [];
  return {
    clientName: known ?? excerpt(withoutPlace.trim() || name, TEXT_LIMITS.name - 1),
    typeName: statedType || (type?.name ?? ""),
  };
}
