// The one way from an opened file to its preview and the edit that stores it.
import { groupBy, mapValues, sortedBy } from "@/utils/collections";
import { differences } from "@/utils/json";

import type { Surroundings } from "../describe";
import type { LongEdit } from "../edits";
import type { Formats } from "../formats";
import { fieldsOf } from "../kinds/kinds";
import type { Shoot } from "../records";
import { pinCurrency } from "../settings";
import { type Day, noonOf } from "../time";
import { guessLayout, type Layout } from "./layout";
import type { GivenAnswers, ImportQuestion, ParsedFile } from "./parsedFile";
import { planPart } from "./plan";
import { OUTCOMES, type PreviewRow, type Tick, type Ticks } from "./previewRows";
import type { Part } from "./source";
import { readSpreadsheet } from "./spreadsheet";
import { createStaging, type Revised, type Staging } from "./staging";
import { tally } from "./tally";

export interface PartChoices {
  part: Part;
  taken: boolean;
  /** A table's. */
  layout?: Layout;
  answers: GivenAnswers;
}

/** All that the user has decided about a file. */
export interface ImportChoices {
  parts: PartChoices[];
  ticks: Ticks;
}

export interface PartQuestion extends ImportQuestion {
  part: Part;
  chosen: string | undefined;
}

interface Findings {
  rows: PreviewRow[];
  /** Each needs an answer before the import can be stored. */
  questions: PartQuestion[];
  remarks: string[];
  warnings: string[];
}

export interface ImportPreview extends Findings {
  /** What would be added, in words. Empty for nothing. */
  additions: string;
  /** The same for what would be filled in or changed. */
  updates: string;
  changedShoots: Revised<Shoot>[];
  edit: LongEdit;
}

export const firstChoices = (parts: Part[]): ImportChoices => ({
  parts: parts.map((part) => ({
    part,
    taken: part.suggested || parts.length === 1,
    layout: part.format === "spreadsheet" ? guessLayout(part.table) : undefined,
    answers: {},
  })),
  ticks: new Map(),
});

export const withPart = (
  choices: ImportChoices,
  part: Part,
  patch: Partial<PartChoices>,
): ImportChoices => ({
  ...choices,
  parts: choices.parts.map((each) => (each.part === part ? { ...each, ...patch } : each)),
});

export const answersFor = ({ parts }: ImportChoices, part: Part): GivenAnswers =>
  parts.find((each) => each.part === part)?.answers ?? {};

export const withAnswer = (
  choices: ImportChoices,
  { part, id }: PartQuestion,
  answer: string,
): ImportChoices =>
  withPart(choices, part, { answers: { ...answersFor(choices, part), [id]: answer } });

export const withTicks = (
  choices: ImportChoices,
  ticks: Tick[],
  ticked: boolean,
): ImportChoices => ({
  ...choices,
  ticks: new Map([...choices.ticks, ...ticks.map(({ id }) => [id, ticked] as const)]),
});

// A table can have 100,000 rows, and a tick is no reason to read them again.
const readings = new WeakMap<PartChoices, { formats: Formats; parsed: Promise<ParsedFile> }>();

async function read(choices: PartChoices, formats: Formats, today: Day): Promise<ParsedFile> {
  const { part, answers } = choices;
  if (part.format !== "spreadsheet") return part.parsed;
  const last = readings.get(choices);
  if (last?.formats === formats) return last.parsed;
  const { layout = guessLayout(part.table) } = choices;
  const parsed = readSpreadsheet(part.table, layout, answers, formats, today);
  readings.set(choices, { formats, parsed });
  return parsed;
}

/** Each part is taken as a file of its own, into the studio that the ones before it leave. */
async function stage(
  { parts, ticks }: ImportChoices,
  formats: Formats,
  staging: Staging,
  realIds?: ReadonlyMap<string, string>,
): Promise<Findings> {
  const taken = parts.filter((each) => each.taken);
  const found: Findings[] = [];
  // Calendars come first: their titles were read before the other parts' people were known.
  for (const choices of sortedBy(taken, ({ part }) => Number(part.format !== "calendar"))) {
    const { part } = choices;
    const parsed = await read(choices, formats, staging.today);
    const answers = mapValues(choices.answers, (answer) => realIds?.get(answer) ?? answer);
    const { rows, questions } = await planPart(
      part,
      parsed.entries,
      { answers, ticks },
      formats,
      staging,
    );
    const placed = (sentence: string): string =>
      taken.length > 1 ? `${part.name}: ${sentence}` : sentence;
    found.push({
      rows,
      questions: [...parsed.questions, ...questions].map((asked) => ({
        ...asked,
        part,
        question: placed(asked.question),
        chosen: Object.keys(asked.answers).find((answer) => answer === answers[asked.id]),
      })),
      remarks: parsed.remarks.map(placed),
      warnings: (parsed.warnings ?? []).map(placed),
    });
  }
  const byOutcome = groupBy(
    found.flatMap(({ rows }) => rows),
    ({ outcome }) => outcome,
  );
  return {
    rows: OUTCOMES.flatMap((outcome) => byOutcome.get(outcome) ?? []),
    questions: found.flatMap(({ questions }) => questions),
    remarks: found.flatMap(({ remarks }) => remarks),
    warnings: found.flatMap(({ warnings }) => warnings),
  };
}

function previewIds(): () => string {
  let count = 0;
  return () => `unsaved-${++count}`;
}

function importEdit(choices: ImportChoices, formats: Formats): LongEdit {
  return async (studio, context) => {
    // An answer may name a client whom an earlier part adds, by the id that the preview gave them.
    const [realIds, previewId] = [new Map<string, string>(), previewIds()];
    function newId(): string {
      const id = context.newId();
      realIds.set(previewId(), id);
      return id;
    }
    const staging = createStaging(studio, { ...context, newId });
    await stage(choices, formats, staging, realIds);
    const records = [...staging.added(), ...staging.revised().map(({ after }) => after)];
    const hasPrices = records.some((record) => "price" in record && record.price);
    return [
      ...(hasPrices ? pinCurrency(studio, formats.currency) : []),
      ...(await staging.changes()),
    ];
  };
}

/** False for a client whose name the file only bears out. */
const shows = ({ before, after }: Revised): boolean =>
  after.kind !== "client" ||
  Object.keys(differences(before, after)).some(
    (name) => fieldsOf(after.kind)[name]?.label !== null,
  );

export async function previewImport(
  choices: ImportChoices,
  { studio, formats, today }: Surroundings,
): Promise<ImportPreview> {
  const staging = createStaging(studio, {
    today,
    now: noonOf(today).toISOString(),
    newId: previewIds(),
  });
  const findings = await stage(choices, formats, staging);
  const revised = staging.revised().filter(shows);
  return {
    ...findings,
    additions: tally(staging.added().map(({ kind }) => kind)),
    updates: tally(revised.map(({ after }) => after.kind)),
    changedShoots: revised.filter((each): each is Revised<Shoot> => each.after.kind === "shoot"),
    edit: importEdit(choices, formats),
  };
}
