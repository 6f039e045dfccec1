import { excerpt, fold, searchWords } from "./text";

// Spelled out, since a Unicode property is slow on phones. Invisible marks count as punctuation.
const PUNCTUATION =
  /[\ufe00-\ufe0f!-/:-@[-`{-~\u00a1-\u00bf\u02b9-\u02bf\u200b-\u206f\u3001-\u3011]+/g;
const UNSPACED_SCRIPT = /^[\u0e00-\u109f\u1780-\u17ff\u3040-\u9fff]/;
const SHORTEST_WORD_START = 3;

/** A record's text without case, accents or punctuation. Make it once, and keep it. */
export interface Searchable {
  /** Matches anywhere: `kirk` finds Newkirk. */
  names: string;
  /** Matches only where a word starts, so that `ann` does not find every note about planning. */
  words: string;
}

interface Term {
  typed: string;
  /** With the spaces that it needs around it among `words`. */
  bounded: string;
}

const withoutPunctuation = (text: string): string => text.replace(PUNCTUATION, "");

/** `anna van kirk` becomes `annavankirk vankirk kirk`. */
function runTogether(name: string): string {
  const pieces = name.replace(PUNCTUATION, " ").split(/\s+/);
  return pieces.map((_, first) => pieces.slice(first).join("")).join(" ");
}

/** `wi-fi` counts as `wi`, `fi` and `wifi`. */
function wordsIn(prose: string): string {
  const marked = prose.replace(/[\t\n\r]/g, " ").replace(PUNCTUATION, "-");
  const compounds = marked.split(" ").filter((word) => word.lastIndexOf("-", word.length - 2) > 0);
  return `${marked.replaceAll("-", " ")} ${compounds.join(" ").replaceAll("-", "")}`;
}

export function searchable(names: (string | undefined)[], notes?: string): Searchable {
  const folded = names.flatMap((name) => (name ? fold(name) : []));
  return {
    names: withoutPunctuation(folded.join(" ")),
    words: ["", ...folded.map(runTogether), notes ? wordsIn(fold(notes)) : "", ""].join(" "),
  };
}

/** None for a query without letters or digits, which then matches everything. */
export function termsOf(query: string): Term[] {
  const typed = searchWords(query).map(withoutPunctuation).filter(Boolean);
  // A letter or two start a word in nearly any note, so they have to be all of it, as `dj` is.
  const wordEnd = typed.join("").length < SHORTEST_WORD_START ? " " : "";
  return typed.map((word) => ({
    typed: word,
    bounded: UNSPACED_SCRIPT.test(word) ? word : ` ${word}${wordEnd}`,
  }));
}

function holds({ names, words }: Searchable, { typed, bounded }: Term): boolean {
  if (names.includes(typed)) return true;
  // Looking for the space first would stop at every word.
  const first = words.indexOf(typed);
  return first >= 0 && words.includes(bounded, first - 1);
}

/** Whether each term is in one of the texts. */
export function matches(terms: Term[], ...texts: Searchable[]): boolean {
  return terms.every((term) => texts.some((text) => holds(text, term)));
}

/** Quotes the part of some notes that a search found, unless the texts on show explain the match. */
export function passageFound(
  terms: Term[],
  notes: string | undefined,
  ...shown: Searchable[]
): string | undefined {
  const term = terms.find((each) => !matches([each], ...shown));
  if (!term || !notes) return undefined;
  const hasTerm = (text: string): boolean => holds(searchable([], text), term);
  const sentence = notes.split(/\n|\. /).find(hasTerm);
  if (!sentence) return undefined;
  const words = sentence.trim().split(/\s+/);
  const first = Math.max(words.findIndex(hasTerm) - 2, 0);
  return `“${first > 0 ? "…" : ""}${excerpt(words.slice(first).join(" "))}”`;
}
