import assert from "node:assert/strict";
import { test } from "node:test";

import { client, record, shoot, studioOf } from "@/dev/testing/records";

import { findClients } from "../clients/clientList";
import { foundInClient } from "../clients/clientSearch";
import { findNotes } from "../workspace/notes";
import { findReminders } from "../workspace/reminders";
import { foundInShoot, shootsMatching } from "./shootSearch";
import { placesLike } from "./suggestions";

for (const [query, name, found] of [
  ["obrien", "Siobhán O’Brien", true],
  ["o'brien", "Siobhán O’Brien", true],
  ["o brien", "Siobhán O’Brien", true],
  ["O’Brien", "Pat OBrien", true],
  ["vankirk", "Anna Van Kirk", true],
  ["van kirk", "Anna Vankirk", true],
  ["kirk anna", "Anna Van Kirk", true],
  ["st marys", "St. Mary’s Church", true],
  ["stmarys", "St. Mary’s Church", true],
  ["annemarie", "Anne-Marie Roy", true],
  ["anne-marie", "Anne Marie Roy", true],
  ["\u202Dmara\u202C", "Mara Lind", true],
  ["ali", "Mara Lind", false],
]) {
  test(`"${query}" ${found ? "finds" : "does not find"} ${name} in every search`, () => {
    const [named, other] = [client(name), client("X")];
    const shoots = [shoot(named), shoot(other, { location: name })];
    const studio = studioOf(
      named,
      other,
      ...shoots,
      record("note", { title: name, body: "" }),
      record("reminder", { title: name, dueAt: "2027-06-12T08:00:00Z", done: false }),
    );
    const counts = [
      shootsMatching(studio, shoots, query),
      findClients(studio, query),
      placesLike(studio, query),
      findNotes(studio, query),
      findReminders(studio, "open", query),
    ].map(({ length }) => length);
    assert.deepEqual(counts, found ? [2, 1, 1, 1, 1] : [0, 0, 0, 0, 0]);
  });
}

const notes = "Planning is done. Ask the DJ about the café’s wi-fi\n(drone/gimbal) 東京駅で集合";
const mara = client("Mara Lind", { notes });
const wedding = shoot(mara, { typeId: "type-wedding", notes });
const portrait = shoot(mara);
const studio = studioOf(mara, wedding, portrait);
const shootsFound = (query) => shootsMatching(studio, [wedding, portrait], query);

test("a shoot is found by its type, and by words from several fields", () => {
  assert.deepEqual(shootsFound("portr"), [portrait]);
  assert.deepEqual(shootsFound("lind wedding drone"), [wedding]);
  assert.deepEqual(shootsFound("portrait drone"), []);
});

test("a renamed type is found by its new name", () => {
  const type = record("shootType", { name: "Nweborn" });
  const shoots = [shoot(mara, { typeId: type.id })];
  assert.deepEqual(shootsMatching(studioOf(type), shoots, "newborn"), []);
  assert.deepEqual(
    shootsMatching(studioOf({ ...type, name: "Newborn" }), shoots, "newborn"),
    shoots,
  );
});

test("notes are found by the start of any word", () => {
  for (const query of [
    "plan",
    "dj",
    "cafes",
    "wifi",
    "wi-fi",
    "drone",
    "gimbal",
    "ask th",
    "集合",
  ]) {
    assert.deepEqual([shootsFound(query), findClients(studio, query)], [[wedding], [mara]], query);
  }
  for (const query of ["ann", "pl", "askthe"]) {
    assert.deepEqual([shootsFound(query), findClients(studio, query)], [[], []], query);
  }
});

test("a row quotes its notes only when nothing else on it explains the match", () => {
  assert.equal(foundInShoot(studio, wedding, "mara cafe"), "“…about the café’s wi-fi”");
  assert.equal(foundInClient(studio, mara, "done"), "“Planning is done”");
  assert.equal(foundInShoot(studio, wedding, "mara wedding"), undefined);
  assert.equal(foundInClient(studio, mara, ""), undefined);
});
