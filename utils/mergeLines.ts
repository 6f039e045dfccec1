import { diffArrays } from "diff";

interface Rewrite {
  removed: Set<number>;
  /** By the number of the original line that they stand before. */
  added: Map<number, string[]>;
}

/** Comparing takes quadratic time, so past this a text counts as written anew. */
const MOST_CHANGED_LINES = 500;

const linesOf = (text: string): string[] => (text ? text.split("\n") : []);

function rewriteOf(original: string[], text: string): Rewrite {
  const rewrite: Rewrite = { removed: new Set(), added: new Map() };
  let line = 0;
  const lines = linesOf(text);
  const changes = diffArrays(original, lines, { maxEditLength: MOST_CHANGED_LINES });
  if (!changes) return { removed: new Set(original.keys()), added: new Map([[0, lines]]) };
  for (const { added, removed, value } of changes) {
    if (added) rewrite.added.set(line, value);
    else if (removed) value.forEach(() => rewrite.removed.add(line++));
    else line += value.length;
  }
  return rewrite;
}

/** One text from two rewrites of it. Every line that either of them wrote is kept. */
export function mergeLines(original: string, first: string, second: string): string {
  const lines = linesOf(original);
  const [a, b] = [rewriteOf(lines, first), rewriteOf(lines, second)];
  return [...lines, undefined]
    .flatMap((text, line) => {
      const fromFirst = a.added.get(line) ?? [];
      const all = b.added.get(line) ?? [];
      const firstOwn = all.findIndex((each, position) => each !== fromFirst[position]);
      const fromSecond = firstOwn < 0 ? [] : all.slice(firstOwn);
      const stays = text !== undefined && !a.removed.has(line) && !b.removed.has(line);
      return [...fromFirst, ...fromSecond, ...(stays ? [text] : [])];
    })
    .join("\n");
}
