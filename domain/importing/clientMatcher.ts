import { counted, dotted } from "@/utils/text";

import type { ClientForm } from "../clients/clientForm";
import { clientsNamed, DELETED_CLIENT, nameKey } from "../clients/clientList";
import { significantDigits } from "../clients/phones";
import type { Client } from "../records";
import { shootsOfClient } from "../shoots/shootList";
import type { Studio } from "../studio";
import type { Answers, OpenPoint } from "./reading";

const SOMEONE_NEW = "new";
const TELLING_DIGITS = 8;

type Contact = Pick<Client, "phone" | "email">;

const marksOf = ({ phone, email }: Contact): string[] => [
  significantDigits(phone ?? "").slice(-TELLING_DIGITS),
  email?.toLowerCase() ?? "",
];

/** Above 0 if the details agree, below if they differ, and 0 if they say nothing. */
function agreement(a: Contact, b: Contact): number {
  const theirs = marksOf(b);
  return marksOf(a).reduce(
    (score, mark, at) => score + (!mark || !theirs[at] ? 0 : mark === theirs[at] ? 2 : -1),
    0,
  );
}

/** The clients of this name, narrowed to those whose phone or address the row has too. */
function candidatesFor(client: ClientForm, studio: Studio): readonly Client[] {
  const named = clientsNamed(studio, client.name);
  const confirmed = named.length > 1 ? named.filter((other) => agreement(other, client) > 0) : [];
  return confirmed.length > 0 ? confirmed : named;
}

const whichOne = (name = ""): string =>
  `You have several clients called ${name}. Whose shoots are these?`;

export function clientPoints(clients: ClientForm[], studio: Studio): OpenPoint[] {
  const unclear = new Set(
    clients
      .filter((client) => candidatesFor(client, studio).length > 1)
      .map(({ name }) => nameKey(name)),
  );
  return [...unclear].map((name) => {
    const named = clientsNamed(studio, name);
    const labels = named.map(({ id, phone, email }) => [
      id,
      dotted(phone || email || "No details", counted(shootsOfClient(studio, id).length, "shoot")),
    ]);
    return {
      question: whichOne(named[0]?.name),
      answers: { ...Object.fromEntries(labels), [SOMEONE_NEW]: "Someone new" },
    };
  });
}

/** Gives the id of a shoot's client, calling `add` once for each who is not here yet. */
export function clientMatcher(
  studio: Studio,
  answers: Answers,
  add: (client: ClientForm) => string,
): (client: ClientForm) => string {
  const added = new Map<string, (Contact & { id: string })[]>();
  return (client) => {
    const [first, second] = candidatesFor(client, studio);
    const chosen = second
      ? answers[whichOne(clientsNamed(studio, client.name)[0]?.name)]
      : first?.id;
    if (chosen && chosen !== SOMEONE_NEW) return chosen;
    if (client.name === DELETED_CLIENT) return "deleted-client";

    const namesakes = added.get(nameKey(client.name)) ?? [];
    const known = namesakes.find((other) => agreement(other, client) >= 0);
    if (known) return known.id;
    const id = add(client);
    added.set(nameKey(client.name), [...namesakes, { ...client, id }]);
    return id;
  };
}
