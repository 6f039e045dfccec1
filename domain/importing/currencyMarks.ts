import { sortedBy } from "@/utils/collections";

import { readMoney } from "../money";

/** Each currency's code, then its symbols and names. */
const SPELLINGS = [
  "eur € euro euros",
  "gbp £ pound pounds sterling british",
  "egp e£ pound pounds egyptian",
  "usd $ us$ us dollar dollars",
  "cad $ c$ ca$ canadian dollar dollars",
  "aud $ a$ au$ australian dollar dollars",
  "nzd $ nz$ zealand dollar dollars",
  "mxn $ mx$",
  "sgd $ s$ singapore dollar dollars",
  "hkd $ hk$ kong dollar dollars",
  "brl r$",
  "sek kr krona kronor",
  "nok kr norwegian krone kroner",
  "dkk kr danish krone kroner",
  "isk kr icelandic",
  "chf fr swiss franken",
  "jpy ¥ 円",
  "cny ¥ 元",
  "inr ₹ rs",
  "pln zł",
  "czk kč",
  "huf ft",
  "ron lei",
  "zar r",
  "rub ₽ руб",
  "uah ₴ грн",
  "aed د.إ",
].map((spellings) => spellings.split(" "));

/** The currencies that a symbol or a code can stand for. One that is unknown stands for itself. */
function codesOf(mark: string): string[] {
  const plain = mark.normalize("NFKC").toLowerCase().replace(/\.$/, "");
  const codes = SPELLINGS.flatMap((spellings) =>
    spellings.includes(plain) ? spellings.slice(0, 1) : [],
  );
  return codes.length > 0 ? codes : [plain];
}

export const canBeTheSame = (a: string, b: string): boolean =>
  codesOf(a).some((code) => codesOf(b).includes(code));

/** A group for each currency. `$` goes with USD, unless there is CAD too. */
export function byCurrency(marks: Iterable<string>): string[][] {
  const groups: string[][] = [];
  const byCode = new Map<string, string[]>();
  for (const mark of sortedBy(new Set(marks), (each) => codesOf(each).length)) {
    const codes = codesOf(mark);
    const [home, rival] = new Set(codes.map((code) => byCode.get(code)).filter(Boolean));
    const group = home && !rival ? home : [];
    group.push(mark);
    if (group === home) continue;
    groups.push(group);
    for (const code of codes) if (!byCode.has(code)) byCode.set(code, group);
  }
  return groups;
}

/** What stands before and after the digits of an amount. */
export function marksInAmount(cell: string, ownSymbol: string): string[] {
  if (!/[^\d\s.,]/.test(cell) || readMoney(cell, ownSymbol) === null) return [];
  return cell
    .split(/\d(?:.*\d)?/s)
    .map((side) => side.replace(/^[\s.,:–-]+|[\s.,:–-]+$/g, ""))
    .filter(Boolean);
}

/** What a Currency column says. In "US Dollar" or "$ (USD)", one word tells. */
export function marksInCurrencyCell(cell: string): string[] {
  if (/^([-–—?]*|n\/a)$/i.test(cell)) return [];
  const words = cell.toLowerCase().split(/[\s/,()–-]+/);
  if (words.length === 1) return [cell];
  const told = words
    .map((word) => SPELLINGS.filter((spellings) => spellings.includes(word)))
    .find(({ length }) => length === 1);
  return [told?.[0]?.[0]?.toUpperCase() ?? cell];
}

/** As in "Price (€)" and "Fee in SEK". */
export function marksInHeading(heading: string, ownSymbol = ""): string[] {
  return heading.split(/[\s_/,()[\]\d]+/).flatMap((word) => marksInAmount(`1 ${word}`, ownSymbol));
}
