import { mapInSlices } from "@/utils/slices";
import { fold } from "@/utils/text";

import { clientsNamed, spokenNameKey } from "../clients/clientList";
import { pointersTo } from "../kinds/pointers";
import { type Client, DAWN_OF_TIME } from "../records";
import { shootsOfClient } from "../shoots/shootList";
import { NEW_STUDIO, type Studio, withRecordsInSlices } from "../studio";
import { readTitle } from "./eventTitle";
import type { Staging } from "./staging";

const isOnlyTitle = ({ name, assumedName, phone, email }: Client): boolean =>
  name === assumedName && !phone && !email;

const studioOfPeople = (names: string[]): Promise<Studio> =>
  withRecordsInSlices(
    NEW_STUDIO,
    [...new Set(names)].map((name, at): Client => ({
      kind: "client",
      id: String(at),
      updatedAt: DAWN_OF_TIME,
      deleted: false,
      name,
    })),
  );

/**
 * A calendar that came first has made a client of "Wedding with Mara Lind". Such titles are read
 * again when a file names people, as if it had come first. Gives the old titles by the name's key.
 */
export async function nameTitledClients(
  names: string[],
  staging: Staging,
): Promise<Map<string, string[]>> {
  const studio = await staging.studio();
  const titled = studio.client.rows().filter(isOnlyTitle);
  const titles = new Map<string, string[]>();
  if (titled.length === 0) return titles;
  const people = await studioOfPeople(names);
  const heirs = new Map<string, Client>();

  function keepTitleInNotes({ id, name }: Client): void {
    for (const shoot of shootsOfClient(studio, id)) {
      if (!fold(shoot.notes ?? "").includes(fold(name)))
        staging.change(shoot, ({ notes }) => ({ notes: notes ? `${name}\n${notes}` : name }));
    }
  }

  function merge(client: Client, heir: Client): void {
    for (const { name, sources } of pointersTo("client"))
      for (const source of sources(studio, client.id))
        staging.change(source, () => ({ [name]: heir.id }));
    staging.change(client, () => ({ deleted: true, mergedInto: heir.id }));
  }

  await mapInSlices(titled, (client) => {
    const name = clientsNamed(people, readTitle(client.name, people, false).clientName)[0]?.name;
    if (!name) return;
    const key = spokenNameKey(name);
    if (key !== spokenNameKey(client.name)) {
      const [heir = heirs.get(key), rival] = clientsNamed(studio, name);
      if (rival) return;
      titles.set(key, [...(titles.get(key) ?? []), client.name]);
      keepTitleInNotes(client);
      if (heir) return merge(client, heir);
      heirs.set(key, client);
    }
    staging.change(client, () => ({ name, assumedName: undefined }));
  });
  return titles;
}
