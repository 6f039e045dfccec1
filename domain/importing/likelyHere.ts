// Entries that no key or exact time finds, but that may be something the studio has.
import { groupBy } from "@/utils/collections";
import { mapInSlices } from "@/utils/slices";

import { OTHER_TYPE } from "../builtIns";
import type { Surroundings } from "../describe";
import type { Client, Shoot } from "../records";
import { firstStart, shootsOfClient } from "../shoots/shootList";
import { typeKey, typeOf } from "../shoots/shootTypes";
import type { Studio } from "../studio";
import type { Importable, Readable } from "./alreadyHere";
import { hasStart, timingIn, timingOf } from "./assumed";
import { matchClients } from "./clientMatcher";
import { editedRows } from "./editedRows";
import type { GivenAnswers, ImportQuestion, ParsedClient, ParsedShoot } from "./parsedFile";

export interface Likely {
  /** None until the question is answered, or if the answer is that the entry is new. */
  record?: Client | Shoot;
  asked?: ImportQuestion;
  /** Where that was asked: whether the shoot takes the file's time. */
  moves?: boolean;
  /** Set if the file calls the shoot's client something else. */
  keepsClient?: boolean;
}

/** Shoots join a client by name, so whoever came in with their shoots is found by name in turn. */
const isKnownByName = (client: Client, studio: Studio): boolean =>
  !(client.phone || client.email) ||
  (!client.importKey && shootsOfClient(studio, client.id).some(({ importKey }) => importKey));

function likelyClient(
  entry: ParsedClient,
  client: Client,
  hasRival: boolean,
  answers: GivenAnswers,
): Likely {
  if (!hasRival) return { record: client };
  const { phone, email } = entry.client;
  const asked = {
    id: `sameClient:${entry.place}`,
    question: `The file has several people called ${client.name}. Is ${phone || email ? `the one with ${phone || email}` : entry.place.toLowerCase()} your client?`,
    answers: { no: "Someone new", yes: "My client" },
  };
  return { asked, record: answers[asked.id] === "yes" ? client : undefined };
}

function haveOtherTypes({ typeName }: ParsedShoot, shoot: Shoot, studio: Studio): boolean {
  const names = [typeName || OTHER_TYPE.name, typeOf(studio, shoot).name].map(typeKey);
  return names[0] !== names[1] && !names.includes(typeKey(OTHER_TYPE.name));
}

/** `sameDay` are the client's shoots on the entry's day, of which there is at least one. */
function likelyShoot(
  entry: ParsedShoot,
  sameDay: Shoot[],
  answers: GivenAnswers,
  { studio, formats }: Surroundings,
): Likely {
  const start = firstStart(entry);
  const ofItsType = sameDay.filter((shoot) => !haveOtherTypes(entry, shoot, studio));
  const record =
    sameDay.find((shoot) => firstStart(shoot) === start) ??
    ofItsType.find((shoot) => !hasStart(timingIn(entry)) || !hasStart(timingOf(shoot)));
  if (record) return { record };

  const shoot = (ofItsType[0] ?? sameDay[0]) as Shoot;
  const [ours, theirs] = [formats.time(firstStart(shoot)), formats.time(start)];
  const isTimed = hasStart(timingIn(entry));
  const asked = {
    id: `sameShoot:${entry.place}`,
    question: `${entry.client.name} already has a shoot on ${formats.shortDay(shoot.date)} at ${ours}. The file has ${isTimed ? `one at ${theirs}` : `“${entry.typeName}” that day`}. Is that another shoot?`,
    answers: {
      another: "Another shoot",
      ...(isTimed && { move: `The same: move to ${theirs}` }),
      keep: `The same: keep ${ours}`,
    },
  };
  const answer = answers[asked.id];
  return answer === "move" || answer === "keep"
    ? { asked, record: shoot, moves: answer === "move" }
    : { asked };
}

/** No record is given twice, nor one that is `taken`. `original` is the studio before this file. */
export async function likelyHere(
  entries: Readable[],
  taken: Iterable<Importable>,
  answers: GivenAnswers,
  around: Surroundings,
  original: Studio,
): Promise<Map<Readable, Likely>> {
  const { studio } = around;
  const mentions = entries.filter((entry) => entry.kind !== "miniDay");
  const clientIds = await matchClients(mentions, studio, answers, () => "");
  const mentionsOf = groupBy(mentions, (mention) => clientIds.get(mention));
  const shootsOn = groupBy(studio.shoot.rows(), ({ clientId, date }) => clientId + date);
  const claimed = new Set(taken);

  function find(entry: ParsedClient | ParsedShoot, clientId: string): Likely | undefined {
    if (entry.kind === "shoot") {
      const sameDay = shootsOn.get(clientId + entry.date)?.filter((shoot) => !claimed.has(shoot));
      return sameDay?.length ? likelyShoot(entry, sameDay, answers, around) : undefined;
    }
    const client = studio.client.get(clientId);
    return client && !claimed.has(client) && isKnownByName(client, studio)
      ? likelyClient(entry, client, mentionsOf.get(clientId)?.length !== 1, answers)
      : undefined;
  }

  const found = new Map<Readable, Likely>();
  await mapInSlices(mentions, (entry) => {
    const likely = find(entry, clientIds.get(entry) ?? "");
    if (likely) found.set(entry, likely);
    if (likely?.record) claimed.add(likely.record);
  });
  const rest = mentions.flatMap((entry) =>
    entry.kind === "shoot" && !entry.key && !found.has(entry)
      ? { entry, clientId: clientIds.get(entry) }
      : [],
  );
  const unmatched = studio.shoot
    .rows()
    .filter((shoot) => !claimed.has(shoot) && original.shoot.get(shoot.id));
  return new Map([...found, ...(await editedRows(rest, unmatched, answers, around))]);
}
