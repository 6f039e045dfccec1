import { mapInSlices } from "@/utils/slices";
import { counted } from "@/utils/text";

import { clientsNamed } from "../clients/clientList";
import type { Formats } from "../formats";
import { type Hundredths, NO_MONEY, toHundredths } from "../money";
import { paymentsOf } from "../payments/balance";
import { shootsOn } from "../shoots/shootList";
import { alikeCounter } from "../sync/twins/pairs";
import { shootIdInUid } from "../transfer/eventIds";
import { alreadyHere, type Importable, importKeyOf, type Readable } from "./alreadyHere";
import { clientQuestions, matchClients } from "./clientMatcher";
import { likelyHere } from "./likelyHere";
import { createMerger } from "./merger";
import { matchMiniDays } from "./miniDayMatcher";
import { addClient, addMiniDay, addShoot } from "./newRecords";
import type { GivenAnswers, ImportQuestion, ParsedEntry, ParsedShoot } from "./parsedFile";
import { isTicked, type PreviewRow, type Tick, type Ticks } from "./previewRows";
import type { Part } from "./source";
import type { Staging } from "./staging";
import { nameTitledClients } from "./titledClients";

const WERE_THEY_PAID = "pastShootsPaid";

const isShoot = (entry: ParsedEntry): entry is ParsedShoot => entry.kind === "shoot";

const wereTheyPaid = (count: number): ImportQuestion => ({
  id: WERE_THEY_PAID,
  question: "The file doesn't say what was paid. Were its past shoots paid in full?",
  answers: { yes: `Yes, mark ${counted(count, "shoot")} paid`, no: "No, leave unpaid" },
});

/** Stages what one part of a file adds and changes, and says what becomes of each entry. */
export async function planPart(
  part: Part,
  all: ParsedEntry[],
  { answers, ticks }: { answers: GivenAnswers; ticks: Ticks },
  formats: Formats,
  staging: Staging,
): Promise<{ rows: PreviewRow[]; questions: ImportQuestion[] }> {
  const isCalendar = part.format === "calendar";
  const entries = all.filter((entry) => entry.kind !== "nothing");
  const people = entries.flatMap((entry) =>
    isCalendar || entry.kind === "miniDay" ? [] : entry.client.name,
  );
  const formerNames = await nameTitledClients(people, staging);
  const studio = await staging.studio();
  const around = { studio, formats, today: staging.today };

  const sure = await alreadyHere(entries, studio);
  const others = entries.filter((entry) => !sure.has(entry));
  const likely = await likelyHere(others, sure.values(), answers, around, staging.original);
  const recordOf = (entry: Readable): Importable | undefined =>
    sure.get(entry) ?? likely.get(entry)?.record;
  const matched = new Set(entries.map(recordOf));

  /** Such an event is most likely a shoot that is here, under another title. */
  const isOnBookedDay = (entry: Readable): boolean =>
    isCalendar &&
    isShoot(entry) &&
    clientsNamed(studio, entry.client.name).length === 0 &&
    shootsOn(staging.original, entry.date).some(({ id }) => !matched.has(studio.shoot.get(id)));

  const tickOf = (entry: Readable): Tick | undefined =>
    part.format === "spreadsheet" || recordOf(entry)
      ? undefined
      : {
          id: `${part.name}\n${entry.place}`,
          usually: !(isShoot(entry) && entry.laterDay) && !isOnBookedDay(entry),
        };
  const entryTicks = new Map(
    await mapInSlices(entries, (entry) => [entry, tickOf(entry)] as const),
  );
  const isWanted = (entry: Readable): boolean => isTicked(entryTicks.get(entry), ticks);
  const wanted = others.filter(isWanted);
  const needingClient = wanted.filter(isShoot).filter((entry) => !likely.get(entry)?.keepsClient);

  function paymentIsUnknown(entry: ParsedShoot): boolean {
    const { paid, date, fields } = entry;
    if (
      paid !== undefined ||
      date >= staging.today ||
      !fields.price ||
      fields.status === "cancelled"
    )
      return false;
    const known = recordOf(entry);
    return (
      known?.kind !== "shoot" || (known.price === 0 && paymentsOf(studio, known.id).length === 0)
    );
  }

  const paidFor = (entry: ParsedShoot): Hundredths =>
    answers[WERE_THEY_PAID] === "yes" && paymentIsUnknown(entry)
      ? toHundredths(entry.fields.price ?? 0)
      : (entry.paid ?? entry.depositPaid ?? NO_MONEY);

  // The app's own events carry a client's true name.
  const namesByTitle =
    isCalendar && !entries.some((entry) => isShoot(entry) && shootIdInUid(entry.uid));
  const clientIds = await matchClients(needingClient, studio, answers, (mention) =>
    addClient(
      mention,
      {
        importKey: mention.identity?.key,
        assumedName: namesByTitle ? mention.client.name : undefined,
      },
      staging,
    ),
  );
  const miniDayLinks = await matchMiniDays(
    wanted.filter((entry) => !recordOf(entry)),
    studio,
    (day) => addMiniDay(day, staging),
  );

  const countAlike = alikeCounter(studio);

  function add(entry: Readable): void {
    if (entry.kind === "client") addClient(entry, { importKey: importKeyOf(entry) }, staging);
    if (entry.kind !== "shoot") return;
    const links = { clientId: clientIds.get(entry) as string, ...miniDayLinks.get(entry) };
    addShoot(
      entry,
      { ...links, alikeBefore: countAlike(entry.client.name, entry) || undefined },
      paidFor(entry),
      studio,
      staging,
    );
  }

  function cautionAbout(entry: Readable): string | undefined {
    if (isOnBookedDay(entry)) return "You already have a shoot on this day.";
    return entry.kind === "client" && clientsNamed(studio, entry.client.name).length > 0
      ? "You already have a client of this name. This adds another."
      : undefined;
  }

  const merge = createMerger(part, ticks, formerNames, around, staging);

  function rowsFor(entry: ParsedEntry): PreviewRow[] {
    if (entry.kind === "nothing") return [{ part, entry, outcome: "leftOut" }];
    const record = recordOf(entry);
    if (!record && isWanted(entry)) add(entry);
    const { filled, offers = [] } =
      entry.kind === "miniDay" || !isWanted(entry)
        ? {}
        : merge(entry, {
            record,
            clientId: clientIds.get(entry),
            paid: isShoot(entry) ? paidFor(entry) : NO_MONEY,
            moves: likely.get(entry)?.moves,
          });
    if (!record) {
      const outcome = isShoot(entry) && entry.unread?.length ? "rough" : "new";
      return [
        { part, entry, outcome, tick: entryTicks.get(entry), note: cautionAbout(entry) ?? filled },
        ...offers,
      ];
    }
    if (filled !== undefined) return [{ part, entry, outcome: "fills", note: filled }, ...offers];
    return offers.length > 0 ? offers : [{ part, entry, outcome: "here" }];
  }

  const unknown = entries.filter(
    (entry) => isShoot(entry) && isWanted(entry) && paymentIsUnknown(entry),
  ).length;
  return {
    rows: (await mapInSlices(all, rowsFor)).flat(),
    questions: [
      ...(unknown > 0 ? [wereTheyPaid(unknown)] : []),
      ...(await clientQuestions(needingClient, studio)),
      ...wanted.flatMap((entry) => likely.get(entry)?.asked ?? []),
    ],
  };
}
