// A table has no ids, so a row whose day or name was changed looks new, and would double its money.
import { groupBy } from "@/utils/collections";
import { mapInSlices } from "@/utils/slices";
import { searchWords } from "@/utils/text";

import { clientNameOf } from "../clients/clientList";
import type { Surroundings } from "../describe";
import type { Shoot } from "../records";
import { firstStart } from "../shoots/shootList";
import type { Likely } from "./likelyHere";
import type { GivenAnswers, ParsedShoot } from "./parsedFile";

/** Comparing every name with every other would be slow. */
const MOST_AT_ONE_TIME = 50;

/** Asks about each new row that resembles an imported shoot for which the file has no row. */
export async function editedRows(
  rows: { entry: ParsedShoot; clientId: string | undefined }[],
  unmatched: Shoot[],
  answers: GivenAnswers,
  { studio, formats }: Surroundings,
): Promise<[ParsedShoot, Likely][]> {
  const free = new Set(unmatched.filter(({ importKey, price }) => importKey && price > 0));
  const byStart = groupBy(free, (shoot) => `${shoot.date}${firstStart(shoot)} ${shoot.price}`);
  const stillToCome = groupBy(free, ({ status, clientId, price }) =>
    status === "planned" || status === "confirmed" ? `${clientId} ${price}` : undefined,
  );

  function moved(entry: ParsedShoot, clientId: string | undefined): Likely | undefined {
    const record = stillToCome
      .get(`${clientId} ${entry.fields.price}`)
      ?.find((shoot) => free.has(shoot));
    if (!record) return undefined;
    const [ours, theirs] = [formats.shortDay(record.date), formats.shortDay(entry.date)];
    const asked = {
      id: `movedRow:${entry.place}`,
      question: `${entry.client.name} already has a shoot at this price on ${ours}. The file has one on ${theirs}. Is that another shoot?`,
      answers: {
        another: "Another shoot",
        move: `The same: move to ${theirs}`,
        keep: `The same: keep ${ours}`,
      },
    };
    const answer = answers[asked.id] ?? "another";
    return answer === "another" ? { asked } : { asked, record, moves: answer === "move" };
  }

  function renamed(entry: ParsedShoot): Likely | undefined {
    const wordsOf = (name: string): string[] =>
      searchWords(name).filter((word) => !/^(and|&)$/.test(word));
    const sharesName = (shoot: Shoot): boolean =>
      wordsOf(clientNameOf(studio, shoot)).some((word) =>
        wordsOf(entry.client.name).includes(word),
      );
    const record = byStart
      .get(`${entry.date}${firstStart(entry)} ${entry.fields.price}`)
      ?.slice(0, MOST_AT_ONE_TIME)
      .find((shoot) => free.has(shoot) && sharesName(shoot));
    if (!record) return undefined;
    const asked = {
      id: `renamedRow:${entry.place}`,
      question: `You have ${clientNameOf(studio, record)} on ${formats.shortDay(record.date)}, where the file has ${entry.client.name}. Is that another shoot?`,
      answers: { another: "Another shoot", keep: "The same" },
    };
    return answers[asked.id] === "keep" ? { asked, record, keepsClient: true } : { asked };
  }

  const found: [ParsedShoot, Likely][] = [];
  await mapInSlices(rows, ({ entry, clientId }) => {
    const likely = renamed(entry) ?? moved(entry, clientId);
    if (likely) found.push([entry, likely]);
    if (likely?.record?.kind === "shoot") free.delete(likely.record);
  });
  return found;
}
