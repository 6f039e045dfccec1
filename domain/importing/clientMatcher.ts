import { oncePer } from "@/utils/collections";
import { grouping } from "@/utils/indexes";
import { mapInSlices } from "@/utils/slices";
import { counted, dotted, searchWords } from "@/utils/text";

import type { ClientForm } from "../clients/clientForm";
import { clientsNamed, DELETED_CLIENT, spokenNameKey } from "../clients/clientList";
import { phoneKey } from "../clients/phones";
import type { Client } from "../records";
import { shootsOfClient } from "../shoots/shootList";
import type { Studio } from "../studio";
import { clientWithKey, idInKey, inheritedKey } from "../transfer/rowKeys";
import type { GivenAnswers, Identity, ImportQuestion, Mention } from "./parsedFile";

const SOMEONE_NEW = "new";
/** A row whose details find nobody is compared with this many of its name. */
const MOST_NAMESAKES = 50;

type Contact = Pick<Client, "phone" | "email">;
type Person = Contact & Pick<Client, "name">;

interface Newcomer extends Mention {
  mentions: Mention[];
}

const marksOf = oncePer(({ phone, email }: Contact) => [
  phoneKey(phone),
  email?.toLowerCase() ?? "",
]);

/** A name's words, whatever their order and punctuation. */
const wordsKey = (name: string): string =>
  searchWords(name.replace(/[,.;-]/g, " "))
    .sort()
    .join(" ");

/** The name with the phone, and with the e-mail address, for looking a person up. */
export function personKeys(person: Person): string[] {
  const words = wordsKey(person.name);
  return marksOf(person).flatMap((mark) => (mark ? `${words}\n${mark}` : []));
}

/** Above 0 if the details agree, below if they differ, and 0 if they say nothing. */
function agreement(a: Contact, b: Contact): number {
  const theirs = marksOf(b);
  return marksOf(a).reduce(
    (score, mark, at) => score + (!mark || !theirs[at] ? 0 : mark === theirs[at] ? 2 : -1),
    0,
  );
}

/** Whether the phones agree or, where one is missing, the e-mail addresses. */
export function haveSameDetails(a: Contact, b: Contact): boolean {
  const [[ours], [theirs]] = [marksOf(a), marksOf(b)];
  return ours && theirs ? ours === theirs : agreement(a, b) > 0;
}

const withWords = grouping<Client>(({ name }) => wordsKey(name));

/** The clients of this name. Its words in another order count only along with the same details. */
export function clientsLike(studio: Studio, person: Person): Client[] {
  const reworded = withWords(studio.client, wordsKey(person.name)).filter((other) =>
    haveSameDetails(other, person),
  );
  return [...new Set([...clientsNamed(studio, person.name), ...reworded])];
}

/** False where keys show that this client is someone else. */
export function mayBe(client: Client, identity: Identity | undefined, studio: Studio): boolean {
  if (!identity) return true;
  const holder = clientWithKey(studio, identity.key) ?? studio.trash.get(idInKey(identity.key));
  if (holder) return holder === client;
  return !inheritedKey(client) && !identity.keysOfName.some((key) => idInKey(key) === client.id);
}

/** Whom a row means, or what to ask and whom to offer. Neither for someone new. */
function whoIs(
  { client, identity }: Mention,
  studio: Studio,
): { id?: string; asked?: Omit<ImportQuestion, "answers">; offered?: readonly Client[] } {
  const holder = identity && clientWithKey(studio, identity.key);
  if (holder) return { id: holder.id };
  const offered = clientsLike(studio, client).filter((other) => mayBe(other, identity, studio));
  if (offered.length === 0) return {};
  const name = spokenNameKey(client.name);
  if (offered.every((other) => agreement(other, client) < 0)) {
    const details = client.phone || client.email;
    const question = `The file's ${offered[0]?.name} (${details}) has other details than your client. Whose shoots are these?`;
    return { asked: { id: `otherDetails:${name}:${details}`, question }, offered };
  }
  const confirmed =
    offered.length > 1 ? offered.filter((other) => agreement(other, client) > 0) : [];
  const [likeliest, rival] = confirmed.length > 0 ? confirmed : offered;
  const hasNamesake = identity?.keysOfName.some(
    (key) => key !== identity.key && !clientWithKey(studio, key),
  );
  if (!rival && !hasNamesake) return { id: likeliest?.id };
  const question = hasNamesake
    ? `The file has several clients called ${client.name}. Who is the one in ${identity?.firstPlace.toLowerCase()}?`
    : `You have several clients called ${offered[0]?.name}. Whose shoots are these?`;
  const id = hasNamesake ? `namesakeInFile:${name}:${identity?.key}` : `namesakesHere:${name}`;
  return { asked: { id, question }, offered };
}

export async function clientQuestions(
  mentions: Mention[],
  studio: Studio,
): Promise<ImportQuestion[]> {
  const questions = new Map<string, ImportQuestion>();
  await mapInSlices(mentions, (mention) => {
    const { asked, offered = [] } = whoIs(mention, studio);
    if (!asked || questions.has(asked.id)) return;
    const labels = offered.map(({ id, phone, email }) => [
      id,
      dotted(phone || email || "No details", counted(shootsOfClient(studio, id).length, "shoot")),
    ]);
    questions.set(asked.id, {
      ...asked,
      answers: { ...Object.fromEntries(labels), [SOMEONE_NEW]: "Someone new" },
    });
  });
  return [...questions.values()];
}

function existingId(mention: Mention, studio: Studio, answers: GivenAnswers): string | undefined {
  const { id, asked } = whoIs(mention, studio);
  const chosen = asked ? answers[asked.id] : id;
  if (chosen && chosen !== SOMEONE_NEW) return chosen;
  return mention.client.name === DELETED_CLIENT && !mention.identity ? "deleted-client" : undefined;
}

/** A client's details are often typed on only one of their rows. */
const withGapsFilled = (client: ClientForm, other: ClientForm): ClientForm => ({
  ...client,
  phone: client.phone || other.phone,
  email: client.email || other.email,
  social: client.social || other.social,
  birthday: client.birthday || other.birthday,
  address: client.address || other.address,
  taxNumber: client.taxNumber || other.taxNumber,
  notes: client.notes || other.notes,
});

/** The id of each shoot's client. `add` is called once for each who is not here yet. */
export async function matchClients(
  mentions: Mention[],
  studio: Studio,
  answers: GivenAnswers,
  add: (newcomer: Mention) => string,
): Promise<Map<Mention, string>> {
  const ids = new Map<Mention, string>();
  const byName = new Map<string, Newcomer[]>();
  const byKey = new Map<Identity | undefined, Newcomer>();
  const byDetails = new Map<string, Newcomer>();
  const likeliest = (person: Person, namesakes: Newcomer[]): Newcomer | undefined =>
    personKeys(person)
      .map((key) => byDetails.get(key))
      .find(Boolean) ??
    namesakes.slice(0, MOST_NAMESAKES).find(({ client }) => agreement(client, person) === 0);
  // Those with keys come first, so that a row that was added by hand can join one of them.
  const inOrder = [
    ...mentions.filter(({ identity }) => identity),
    ...mentions.filter(({ identity }) => !identity),
  ];
  await mapInSlices(inOrder, (mention) => {
    const id = existingId(mention, studio, answers);
    if (id) {
      ids.set(mention, id);
      return;
    }
    const { client, identity } = mention;
    const name = spokenNameKey(client.name);
    const namesakes = byName.get(name) ?? [];
    const same = identity ? byKey.get(identity) : likeliest(client, namesakes);
    const newcomer = same ?? { client, identity, mentions: [] };
    newcomer.mentions.push(mention);
    if (same) same.client = withGapsFilled(same.client, client);
    else {
      namesakes.push(newcomer);
      byName.set(name, namesakes);
      byKey.set(identity, newcomer);
    }
    for (const key of personKeys(newcomer.client))
      if (!byDetails.has(key)) byDetails.set(key, newcomer);
  });
  await mapInSlices([...byName.values()].flat(), (newcomer) => {
    const id = add(newcomer);
    for (const mention of newcomer.mentions) ids.set(mention, id);
  });
  return ids;
}
