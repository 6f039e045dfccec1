// One rule: a sentence is left out unless every placeholder in it can be filled.
import { capitalised } from "@/utils/text";

export const DETAILS = [
  "name",
  "shoot",
  "date",
  "time",
  "place",
  "package",
  "total",
  "what is due",
  "when due",
  "how to pay",
  "gallery link",
  "studio name",
] as const;

export type Detail = (typeof DETAILS)[number];
export type Details = Record<Detail, string | undefined>;

/** The app words these itself, so it may give them a capital. */
const PHRASES: Detail[] = ["shoot", "what is due", "when due"];

/** Also one that has lost a bracket. */
const PLACEHOLDER = /\{+[^{}\n]*\}+|\{+\p{L}*|\}+/gu;
const WITH_ITS_STOP = new RegExp(`(${PLACEHOLDER.source})(\\.?)`, "gu");

const FULL_STOP = /[.!?…。！？]["'”’)]*$/;
const ABBREVIATION = /(^|[(.])(\p{L}|mrs?|ms|dr|st|approx|incl|excl|ca|no|tel|ref)\.$/iu;
/** "How to pay:" belongs to what follows it. "Dear {name}:" does not. */
const LEAD_IN = /[^}]:$/;

export const placeholdersIn = (text: string): string[] => text.match(PLACEHOLDER) ?? [];

/** Undefined for one that is mistyped. Capitals and spaces don't count. */
export function detailIn(placeholder: string): Detail | undefined {
  const typed = /^\{+(.*?)\}+$/.exec(placeholder.toLowerCase().replace(/\s/g, ""))?.[1];
  return DETAILS.find((detail) => detail.replace(/ /g, "") === typed);
}

export const usesDetail = (body: string, detail: Detail): boolean =>
  placeholdersIn(body).map(detailIn).includes(detail);

interface Sentence {
  text: string;
  /** The spaces or line breaks after it. */
  gap: string;
}

function endsSentence(word: string, gap: string, nextWord: string): boolean {
  if (gap.includes("\n")) return !LEAD_IN.test(word);
  return FULL_STOP.test(word) && !ABBREVIATION.test(word) && !/^\p{Ll}/u.test(nextWord);
}

function sentencesIn(body: string): Sentence[] {
  const pieces = body.trim().split(/(\s+)/);
  const sentences: Sentence[] = [];
  let start = 0;
  for (let position = 0; position < pieces.length; position += 2) {
    const [word = "", gap = "", nextWord] = pieces.slice(position, position + 3);
    if (nextWord !== undefined && !endsSentence(word, gap, nextWord)) continue;
    sentences.push({ text: pieces.slice(start, position + 1).join(""), gap });
    start = position + 2;
  }
  return sentences;
}

/** In one pass, so that a value which looks like a placeholder stays as it is. */
function filledSentence(text: string, details: Details): string | undefined {
  let isWhole = true;
  const filled = text.replace(WITH_ITS_STOP, (_, placeholder: string, stop: string, at: number) => {
    const detail = detailIn(placeholder);
    const value = (detail && details[detail]?.trim()) ?? "";
    isWhole &&= value !== "";
    const worded = at === 0 && detail && PHRASES.includes(detail) ? capitalised(value) : value;
    return value.endsWith(".") ? worded : worded + stop;
  });
  return isWhole ? filled : undefined;
}

const lineBreaksIn = (gap: string): number => gap.split("\n").length - 1;

export function fillIn(body: string, details: Details): string {
  let [message, pendingGap] = ["", ""];
  for (const { text, gap } of sentencesIn(body)) {
    const filled = filledSentence(text, details);
    if (filled) message += (message && pendingGap) + filled;
    // Of the gaps around what is left out, the widest stays, so paragraphs keep apart.
    if (filled || lineBreaksIn(gap) > lineBreaksIn(pendingGap)) pendingGap = gap;
  }
  return message;
}

export interface Selection {
  start: number;
  end: number;
}

/** Puts a placeholder in place of the selection, apart from any word that it would touch. */
export function withPlaceholder(
  body: string,
  { start, end }: Selection,
  detail: Detail,
): { body: string; caret: number } {
  const head = body.slice(0, start).replace(/[\p{L}\d},.!?:]$/u, "$& ") + `{${detail}}`;
  return { body: head + body.slice(end).replace(/^[\p{L}\d{]/u, " $&"), caret: head.length };
}

/** For a filled-in message that was changed by hand, and is not filled in again. */
export function rewordingProblem(reworded: string, filled: string): string | undefined {
  const typed = placeholdersIn(reworded).find((placeholder) => !filled.includes(placeholder));
  return typed && `Write “${typed}” out in words, or remove it.`;
}
