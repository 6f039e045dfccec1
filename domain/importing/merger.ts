import { dotted, excerpt, spoken } from "@/utils/text";

import { spokenNameKey } from "../clients/clientList";
import type { Surroundings } from "../describe";
import type { Hundredths } from "../money";
import type { Client, Shoot } from "../records";
import { wholeSpan } from "../shoots/slots";
import { type Importable, importKeyOf } from "./alreadyHere";
import { clientDifferences, type Difference } from "./differences";
import type { ParsedClient, ParsedShoot } from "./parsedFile";
import { isTicked, type PreviewRow, type Ticks } from "./previewRows";
import { shootDifferences, TIME } from "./shootDifferences";
import type { Part } from "./source";
import type { Staging } from "./staging";

/** What has been found out about an entry. */
interface Match {
  /** The client or shoot that it is, if that is here. */
  record?: Importable;
  /** A shoot's client, where that had to be looked for. */
  clientId?: string;
  paid: Hundredths;
  /** Where that was asked: whether the shoot takes the file's time. */
  moves?: boolean;
}

interface Merged {
  /** What was filled in, in words. Undefined for nothing. */
  filled?: string;
  offers?: PreviewRow[];
}

/** Fills in what an entry's shoot and client lack, and offers what differs. */
export function createMerger(
  part: Part,
  ticks: Ticks,
  formerNames: ReadonlyMap<string, string[]>,
  around: Surroundings,
  staging: Staging,
): (entry: ParsedClient | ParsedShoot, match: Match) => Merged {
  const { studio, formats } = around;
  // A client's details come again on each of their rows.
  const said = new Set<string>();
  const isNews = (words: string): boolean => !said.has(words) && Boolean(said.add(words));

  /** A shoot that has since been given to someone else says nothing about them. */
  function clientOf(
    { client }: ParsedClient | ParsedShoot,
    { record, clientId }: Match,
  ): Client | undefined {
    if (record?.kind === "client") return record;
    if (clientId || record?.kind !== "shoot") return studio.client.get(clientId);
    const owner = studio.client.get(record.clientId);
    return owner && spokenNameKey(owner.name) === spokenNameKey(client.name) ? owner : undefined;
  }

  const whenOf = ({ date, slots }: Shoot): string =>
    dotted(formats.shortDay(date), formats.timeSpan(wholeSpan(slots)));

  return (entry, match) => {
    const filled: string[] = [];
    const offers: PreviewRow[] = [];

    /** Whether any was taken. */
    function settle(record: Client | Shoot, differences: Difference[]): boolean {
      const taken = differences.filter(({ about, isGap, obstacle, offer }) => {
        if (obstacle) {
          offers.push({ part, entry, outcome: "differs", note: `${offer()}\n${obstacle}` });
          return false;
        }
        const agreed = (about === TIME ? match.moves : undefined) ?? (isGap || undefined);
        if (agreed) filled.push(about);
        if (agreed !== undefined) return agreed;
        const note = record.kind === "shoot" ? `${whenOf(record)}\n${offer()}` : offer();
        if (!isNews(record.id + note)) return false;
        const tick = {
          id: [part.name, entry.place, record.kind, about].join("\n"),
          usually: false,
        };
        offers.push({ part, entry, outcome: "differs", note, tick });
        return isTicked(tick, ticks);
      });
      for (const { take } of taken) take(staging);
      return taken.length > 0;
    }

    const { record, paid } = match;
    if (record?.kind === "shoot" && entry.kind === "shoot")
      settle(record, shootDifferences({ ...around, shoot: record, entry, paid }));

    const client = clientOf(entry, match);
    if (client) {
      const isChanged = settle(
        client,
        clientDifferences(staging.current(client), entry.client, around),
      );
      if (isChanged && entry.kind === "client" && !client.importKey)
        staging.change(client, () => ({ importKey: importKeyOf(entry) }));
      const titles = formerNames.get(spokenNameKey(client.name));
      if (titles && isNews(client.id))
        filled.push(`name, in place of ${excerpt(titles.map((title) => `“${title}”`).join(", "))}`);
    }
    const names = spoken(...new Set(filled));
    return { offers, filled: filled.length > 0 ? names && `Fills in: ${names}` : undefined };
  };
}
