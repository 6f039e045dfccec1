// A run sheet as it goes to a second shooter, a planner or the couple.
import { dotted, onLines } from "@/utils/text";

import { itemInWords } from "../checklists/items";
import type { ClientDocument } from "../documents/document";
import { aboutBooking, senderOf } from "../documents/parts";
import type { Formats } from "../formats";
import { peopleOf } from "../people/people";
import type { Person, Shoot } from "../records";
import type { Studio } from "../studio";
import type { RunSheet } from "./rows";
import { entriesOf, type SheetEntry } from "./sunRows";

export type Contact = Pick<Person, "id" | "name" | "role" | "phone">;

export interface Handout extends RunSheet {
  /** Those that the user ticked. No other number goes out. */
  contacts: Contact[];
}

export function contactsOf(studio: Studio, shoot: Shoot): Contact[] {
  const client = studio.client.get(shoot.clientId);
  return [...(client?.phone ? [client] : []), ...peopleOf(studio, shoot)];
}

/** Steps before and after the day are the photographer's own business. */
const isOfTheDay = ({ time, dueDays }: SheetEntry): boolean => Boolean(time) || !dueDays;

const contactsInWords = (contacts: Contact[]): string =>
  onLines(...contacts.map(({ name, role, phone }) => dotted(name, role, phone)));

export function handoutAsText(
  studio: Studio,
  { list, shoot, contacts }: Handout,
  formats: Formats,
): string {
  const rows = entriesOf(studio, list, shoot, formats)
    .filter(isOfTheDay)
    .map((entry) => (entry.time ? "" : "  • ") + itemInWords(entry, formats));
  const title = dotted(list.title, studio.client.get(shoot.clientId)?.name);
  return [onLines(title, formats.fullDay(shoot.date)), onLines(...rows), contactsInWords(contacts)]
    .filter(Boolean)
    .join("\n\n");
}

export function handoutAsDocument(
  studio: Studio,
  { list, shoot, contacts }: Handout,
  formats: Formats,
): ClientDocument {
  const client = studio.client.get(shoot.clientId);
  return {
    title: "Run sheet",
    references: [],
    sender: senderOf(studio),
    recipient: client && { heading: "For", lead: client.name },
    subject: aboutBooking(shoot, formats),
    timetable: entriesOf(studio, list, shoot, formats)
      .filter(isOfTheDay)
      .map((entry) => ({
        when: entry.time && formats.time(entry.time),
        what: entry.text,
        where: entry.place,
        isAside: "ofSun" in entry,
      })),
    lines: [],
    sums: [],
    ledgers: [],
    closing: [{ heading: "People", text: contactsInWords(contacts) }],
  };
}
