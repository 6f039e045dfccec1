import assert from "node:assert/strict";
import { test } from "node:test";

import { formats } from "@/dev/testing/records";

import { createFormats } from "../formats";
import { birthdayInWords, birthdayRule, readBirthday } from "./birthdays";
import { mergedDetails } from "./mergeClients";

for (const [birthday, ...texts] of [
  [
    "1990-12-20",
    "20 December 1990",
    "Dec 20th, 1990",
    "20.12.1990",
    "12/20/1990",
    "19901220",
    "1990-12-20T00:00:00Z",
  ],
  ["--12-20", "20 dec", "December 20", "20/12", "--1220", "--12-20", "1604-12-20", "0000-12-20"],
  ["--02-29", "29 February"],
  ["--03-04", "--03-04", "4 March"],
  [
    undefined,
    "",
    "3/4",
    "3/4/1990",
    "30 February",
    "29 Feb 1990",
    "20 Dec 05",
    "1990",
    "May 1990",
    "20129",
    "soon",
  ],
]) {
  test(`a birthday is read as ${birthday}`, () => {
    for (const text of texts) assert.equal(readBirthday(text), birthday, text);
  });
}

test("what its field starts with reads back the same, in either order of a date", () => {
  const american = createFormats({ languageTag: "en-US", currencySymbol: "$", firstWeekday: 0 });
  const birthdays = ["1990-03-04", "--03-04"];
  const words = [formats, american].flatMap((each) =>
    birthdays.map((day) => birthdayInWords(day, each)),
  );
  assert.deepEqual(words, ["4 March 1990", "4 March", "March 4, 1990", "March 4"]);
  assert.deepEqual(words.map(readBirthday), [...birthdays, ...birthdays]);
});

test("its field may be empty, and says what is wrong", () => {
  assert.ok(birthdayRule.isValidSync(" "));
  assert.throws(() => birthdayRule.validateSync("3/4"), /month as a word/);
  assert.throws(() => birthdayRule.validateSync("31 June"), /Enter a day/);
});

test("merging clients keeps a birthday, its year, and one that differs", () => {
  const merged = (ours, theirs) => {
    const { birthday, notes } = mergedDetails(
      { name: "Eva", birthday: ours },
      { name: "Eva", birthday: theirs },
    );
    return [birthday, notes];
  };
  assert.deepEqual(merged(undefined, "--03-04"), ["--03-04", undefined]);
  assert.deepEqual(merged("--03-04", "1990-03-04"), ["1990-03-04", undefined]);
  assert.deepEqual(merged("1990-03-04", "--03-04"), ["1990-03-04", undefined]);
  assert.deepEqual(merged("1990-03-04", "1991-03-04"), [
    "1990-03-04",
    "Other birthday: 1991-03-04",
  ]);
});
