import { Refusal } from "../edits";

export const cutOff = (): Refusal =>
  new Refusal("This file is cut off before its end. Export it again.");

/** Each BEGIN…END block of one kind, to be parsed alone, so that a bad one spoils no other. */
export function blocksIn(text: string, kind: "VCARD" | "VEVENT" | "VTIMEZONE"): string[] {
  const blocks: string[] = [];
  let start: number | undefined;
  for (const { 0: line, 1: word = "", index } of text.matchAll(
    new RegExp(`^(BEGIN|END):${kind}\\b`, "gim"),
  )) {
    const begins = word.toUpperCase() === "BEGIN";
    if (start !== undefined) blocks.push(text.slice(start, begins ? index : index + line.length));
    start = begins ? index : undefined;
  }
  if (start !== undefined) throw cutOff();
  return blocks;
}
