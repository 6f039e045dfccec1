const PLAIN_ASCII = /^[\n -~]*$/;

/** Letters and marks that Unicode does not split into a base and an accent. */
const PLAIN_SPELLINGS: Record<string, string> = {
  ø: "o",
  æ: "ae",
  œ: "oe",
  ß: "ss",
  ł: "l",
  đ: "d",
  ð: "d",
  þ: "th",
  ı: "i",
  ς: "σ",
  "’": "'",
  "‘": "'",
};
const ODD_LETTERS = new RegExp(`[${Object.keys(PLAIN_SPELLINGS).join("")}]`, "g");

/** Text without case or accents, for searching and sorting. */
export function fold(text: string): string {
  if (PLAIN_ASCII.test(text)) return text.toLowerCase();
  return text
    .normalize("NFKD")
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, "")
    .replace(ODD_LETTERS, (letter) => PLAIN_SPELLINGS[letter] ?? letter);
}

/** Sorts as a person would, "Studio 2" before "Studio 10". `localeCompare` is too slow on phones. */
export function sortKey(text: string): string {
  return fold(text.trim()).replace(/\d+/g, (digits) => digits.padStart(12, "0"));
}

/** Arabic, Persian and Japanese keypads have digits of their own. Each set starts at a multiple of 16. */
export function withPlainDigits(text: string): string {
  return text
    .replace(/[٠-٩۰-۹０-９]/g, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(/(?<=\d)[٫．](?=\d)/g, ".");
}

export function searchWords(query: string): string[] {
  return fold(query).split(/\s+/).filter(Boolean);
}

export function initials(name: string): string {
  const letters = name.split(/\s+/).flatMap((word) => /[\p{L}\p{N}]/u.exec(word)?.[0] ?? []);
  return (letters.length > 1 ? `${letters[0]}${letters.at(-1)}` : (letters[0] ?? "")).toUpperCase();
}

/** `1 shoot`, `1,200 shoots`. */
export function counted(count: number, one: string, many = `${one}s`): string {
  return `${withCommas(count)} ${count === 1 ? one : many}`;
}

export function withCommas(whole: number): string {
  return String(whole).replace(/\B(?=(\d{3})+$)/g, ",");
}

type Part = string | false | null | undefined;

/** Joins the parts that are present: `Portrait · Old Harbour`. */
export const dotted = (...parts: Part[]): string => parts.filter(Boolean).join(" · ");

/** The same for a screen reader, which pauses at commas. */
export const spoken = (...parts: Part[]): string => parts.filter(Boolean).join(", ");

/** The same with a line each. */
export const onLines = (...parts: Part[]): string => parts.filter(Boolean).join("\n");

/** `a, b and c`. */
export function listed(parts: string[]): string {
  const last = parts.at(-1) ?? "";
  return parts.length > 1 ? `${parts.slice(0, -1).join(", ")} and ${last}` : last;
}

export function capitalised(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** An optional field is left out of a record, not stored empty. */
export function unlessBlank(text: string): string | undefined {
  return text.trim() || undefined;
}

/** The start of a long text, on one line. */
export function excerpt(text: string, length = 80): string {
  const letters = [
    ...text
      .slice(0, length * 4)
      .trim()
      .replace(/\s+/g, " "),
  ];
  return letters.slice(0, length).join("") + (letters.length > length ? "…" : "");
}
