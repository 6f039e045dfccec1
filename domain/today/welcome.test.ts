import assert from "node:assert/strict";
import { test } from "node:test";

import { record, shoot, studioOf } from "@/dev/testing/records";

import { welcomeOffers } from "./welcome";

const mara = record("client", { name: "Mara Lind" });
const shoots = (count, fields = {}) => Array.from({ length: count }, () => shoot(mara, fields));
const offers = (stage, ...records) => welcomeOffers(studioOf(mara, ...records), stage, true);

test("each offer goes when it is done", () => {
  const mini = record("package", { typeId: "type-portrait", name: "Mini", price: 150, deposit: 0 });
  assert.deepEqual(welcomeOffers(studioOf(), "new", true), ["import", "prices", "signIn"]);
  assert.deepEqual(welcomeOffers(studioOf(), "new", false), ["import", "prices"]);
  assert.deepEqual(offers("new", mini), ["import", "signIn"]);
  assert.deepEqual(offers("begun", ...shoots(200, { importKey: "row" })), ["prices", "signIn"]);
});

test("a studio that was full already is offered nothing, even if all of it was imported", () => {
  assert.deepEqual(offers("new", ...shoots(200, { importKey: "row" })), []);
});

test("the welcome ends when it is dismissed or outgrown, and no delete brings it back", () => {
  assert.deepEqual(offers("dismissed"), []);
  for (const stage of ["new", "begun"]) {
    assert.equal(offers(stage, ...shoots(8)).length, 3);
    assert.deepEqual(offers(stage, ...shoots(9)), []);
    assert.deepEqual(offers(stage, ...shoots(8), ...shoots(1, { deleted: true })), []);
  }
});
