import { filterInSlices, mapInSlices } from "@/utils/slices";
import { counted, dotted } from "@/utils/text";

import type { ClientForm } from "../clients/clientForm";
import { clientsNamed, DELETED_CLIENT, nameKey } from "../clients/clientList";
import { significantDigits } from "../clients/phones";
import type { Client } from "../records";
import { shootsOfClient } from "../shoots/shootList";
import type { Studio } from "../studio";
import type { GivenAnswers, OpenPoint } from "./reading";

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

export async function clientPoints(clients: ClientForm[], studio: Studio): Promise<OpenPoint[]> {
  const unclear = await filterInSlices(
    clients,
    (client) => candidatesFor(client, studio).length > 1,
  );
  return [...new Set(unclear.map(({ name }) => nameKey(name)))].map((name) => {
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

function existingId(client: ClientForm, studio: Studio, answers: GivenAnswers): string | undefined {
  const [first, second] = candidatesFor(client, studio);
  const chosen = second ? answers[whichOne(clientsNamed(studio, client.name)[0]?.name)] : first?.id;
  if (chosen && chosen !== SOMEONE_NEW) return chosen;
  return client.name === DELETED_CLIENT ? "deleted-client" : undefined;
}

/** A client's details are often typed on only one of their rows. */
const withGapsFilled = (client: ClientForm, other: ClientForm): ClientForm => ({
  ...client,
  phone: client.phone || other.phone,
  email: client.email || other.email,
  social: client.social || other.social,
  notes: client.notes || other.notes,
});

/** The id of each shoot's client. `add` is called once for each who is not here yet. */
export async function matchClients(
  clients: ClientForm[],
  studio: Studio,
  answers: GivenAnswers,
  add: (client: ClientForm) => string,
): Promise<Map<ClientForm, string>> {
  const ids = new Map<ClientForm, string>();
  const newcomers = new Map<string, { details: ClientForm; mentions: ClientForm[] }[]>();
  await mapInSlices(clients, (client) => {
    const id = existingId(client, studio, answers);
    if (id) {
      ids.set(client, id);
      return;
    }
    const key = nameKey(client.name);
    const namesakes = newcomers.get(key) ?? [];
    const same = namesakes.find(({ details }) => agreement(details, client) >= 0);
    if (same) {
      same.details = withGapsFilled(same.details, client);
      same.mentions.push(client);
    } else newcomers.set(key, [...namesakes, { details: client, mentions: [client] }]);
  });
  await mapInSlices([...newcomers.values()].flat(), ({ details, mentions }) => {
    const id = add(details);
    for (const client of mentions) ids.set(client, id);
  });
  return ids;
}
