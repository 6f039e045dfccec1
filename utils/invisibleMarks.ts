const INVISIBLE = /\p{Default_Ignorable_Code_Point}+/gu;
const DIRECTION_MARK = /[\u061c\u200e\u200f\u202a-\u202e\u2066-\u2069]/;
const RIGHT_TO_LEFT_LETTER = /(?=\p{L})[\u0590-\u08ff]/u;
/** An emoji, or a letter of any script that Unicode puts after Latin, Greek and Cyrillic. */
const SHAPED_BY_MARKS =
  /(?:\p{Extended_Pictographic}|\p{Emoji_Modifier}|(?![ -\u052f\u1e00-\u1fff])[\p{L}\p{M}])$/u;
const KEYCAP = "\u20e3";

/** For what is read as a value, such as an amount, where no such mark means anything. */
export const withoutInvisibleMarks = (text: string): string => text.replace(INVISIBLE, "");

/**
 * Drops the invisible marks that come along with a paste. Those stay that can change how the text
 * is drawn: the joiners in Persian, Hindi or a family emoji, and direction marks in Hebrew or Arabic.
 */
export function withoutStrayMarks(text: string): string {
  let rightToLeft: boolean | undefined;
  return text.replace(INVISIBLE, (marks: string, at: number) => {
    rightToLeft ??= RIGHT_TO_LEFT_LETTER.test(text);
    const shapes =
      SHAPED_BY_MARKS.test(text.slice(Math.max(at - 2, 0), at)) ||
      text[at + marks.length] === KEYCAP;
    return [...marks].filter((mark) => (DIRECTION_MARK.test(mark) ? rightToLeft : shapes)).join("");
  });
}
