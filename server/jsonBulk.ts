// What JSON would cost to parse, told from its text.

/** Whether these characters occur more often than that, in strings too. */
export function occurMoreThan(most: number, characters: string, text: string): boolean {
  let count = 0;
  for (const character of characters) {
    for (let at = text.indexOf(character); at >= 0; at = text.indexOf(character, at + 1)) {
      if (++count > most) return true;
    }
  }
  return false;
}

/** Each value but the outermost follows one of these. */
const BEFORE_A_VALUE = "[{,";

export function hasMoreValuesThan(most: number, json: string): boolean {
  // Nearly every text is cleared by this, which is far quicker than the walk.
  if (json.length <= most || !occurMoreThan(most, BEFORE_A_VALUE, json)) return false;
  let [count, isInString] = [0, false];
  for (let at = 0; at < json.length && count <= most; at++) {
    const character = json.charAt(at);
    if (character === '"') isInString = !isInString;
    else if (!isInString) count += Number(BEFORE_A_VALUE.includes(character));
    else if (character === "\\") at++;
  }
  return count > most;
}
