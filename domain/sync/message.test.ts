import assert from "node:assert/strict";
import { test } from "node:test";

import { array, assert as holds, constantFrom, jsonValue, nat, property } from "fast-check";

import { parseJson } from "@/utils/json";

import { messageText, readMessage } from "./message";

const someBodies = array(jsonValue().map((value) => JSON.stringify(value)));

test("a message is plain JSON, and gives each record's text back as it was", () => {
  holds(
    property(someBodies, (bodies) => {
      const text = messageText({ since: null }, bodies);
      assert.deepEqual(readMessage(text), { content: JSON.parse(text), bodies });
    }),
  );
});

test("a message that was tampered with reads just as JSON.parse would read it", () => {
  const scraps = constantFrom("\n", ",\n", ",", "\n]}", ',"changes":[\n', '"', "[", '],"more":[');
  holds(
    property(
      array(constantFrom("1", "[1,2]", '{"id":"a"}')),
      nat(),
      scraps,
      (bodies, at, scrap) => {
        const whole = messageText({ since: null }, bodies);
        const cut = at % (whole.length + 1);
        const text = whole.slice(0, cut) + scrap + whole.slice(cut);
        const read = readMessage(text);
        assert.deepEqual(read.content, parseJson(text));
        assert.ok(!read.bodies?.some((body) => body.includes("\n")));
      },
    ),
    { numRuns: 3000 },
  );
});

test("any other layout, and a list over the limit, is read whole", () => {
  const content = { since: null, changes: Array(1005).fill({ id: "a" }) };
  for (const text of [
    JSON.stringify(content),
    JSON.stringify(content, null, 2),
    messageText({ since: null }, Array(1005).fill('{"id":"a"}')),
  ])
    assert.deepEqual(readMessage(text), { content });
});
