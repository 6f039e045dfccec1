import assert from "node:assert/strict";
import { test } from "node:test";

import fc from "fast-check";

import { client, formats, SEEDED, shoot, studioOf, TODAY } from "@/dev/testing/records";

import { checklistFormSchema } from "../checklists/checklistForm";
import { shootFormSchema, shootToForm } from "../shoots/shootForm";
import { continueDraft } from "./continueDraft";
import { subjectOf, typedText } from "./draft";

const mara = client("Mara Lind");
const portrait = shoot(mara, { price: 800 });
const studio = studioOf(mara, portrait);
const form = shootToForm(studio, portrait, formats);

function continueShoot({ opened = {}, typed, since = {}, isNew = false }) {
  const before = { ...form, ...opened };
  const editor = { schema: shootFormSchema("£", TODAY), initial: { ...before, ...since }, isNew };
  return continueDraft({ before, after: { ...before, ...typed } }, editor, formats);
}

test("only what the user changed is laid over the record", () => {
  assert.deepEqual(continueShoot({ typed: { location: "Pier 4" }, since: { price: "950" } }), {
    form: { ...form, location: "Pier 4", price: "950" },
    changedSince: false,
    leftOver: "",
  });
});

test("a field that was changed in both has the user's value, with a warning", () => {
  const continued = continueShoot({ typed: { price: "900" }, since: { price: "950" } });
  assert.deepEqual([continued.form.price, continued.changedSince], ["900", true]);
});

test("a new shoot keeps the date that it proposed, also a day later", () => {
  const typed = { price: "12,,", clientId: "" };
  const continued = continueShoot({ typed, since: { date: "2027-06-13" }, isNew: true });
  assert.deepEqual(continued.form, { ...form, ...typed });
});

for (const [story, opened, typed, since, expected] of [
  ["a rise comes on top of a payment made since", "100", "300", "600", "800"],
  ["a payment that was recorded since is not doubled", "", "200.00", "200", "200"],
  ["a cut takes nothing off a payment made since", "300", "100", "800", "800"],
  ["a cut stands if nothing was paid since", "300", "100", "300", "100"],
  ["a payment that was deleted since does not return", "100", "300", "", "200"],
]) {
  test(`amount paid: ${story}`, () => {
    const continued = continueShoot({
      opened: { paidAmount: opened },
      typed: { paidAmount: typed },
      since: { paidAmount: since },
    });
    assert.equal(continued.form.paidAmount, expected);
  });
}

/** Each word is an item, whose first letter is its id. */
const kit = (words) => ({
  title: "Kit",
  items: words.split(" ").map((text) => ({ id: text[0], text })),
});

for (const [story, typed, since, expected] of [
  ["both additions are kept, in place", "a x b c", "a b c y", "a x b c y"],
  ["both rewordings are kept", "a2 b c", "a b2 c", "a2 b2 c"],
  ["both deletes hold", "b c", "a b", "b"],
  ["a rewording outlives a delete, either way", "a2 c", "b2 c", "a2 b2 c"],
  ["the user's order holds", "c a b", "a b y c", "c a b y"],
  ["an order that came since holds", "a b2 c", "c b a", "c b2 a"],
]) {
  test(`a checklist's items: ${story}`, () => {
    const editor = { schema: checklistFormSchema, initial: kit(since), isNew: false };
    const draft = { before: kit("a b c"), after: kit(typed) };
    assert.deepEqual(continueDraft(draft, editor, formats).form, kit(expected));
  });
}

test("a checklist that was attached since stays attached", () => {
  const [ours, theirs] = ["Gear", "Poses"].map((title) => ({ id: title, title, items: [] }));
  const continued = continueShoot({
    typed: { checklists: [ours] },
    since: { checklists: [theirs] },
  });
  assert.deepEqual(continued.form.checklists, [ours, theirs]);
});

test("what the form can't show is left out, and its text can still be had", () => {
  const typed = {
    notes: "Bring a veil",
    date: "soon",
    slots: [],
    price: 9,
    checklists: [{ id: "a" }],
    mood: "Airy",
  };
  const continued = continueShoot({ typed });
  assert.deepEqual(continued.form, { ...form, notes: "Bring a veil" });
  assert.equal(continued.leftOver, "soon\n\nAiry");
});

test("whatever a draft holds, the form keeps its fields and their types", () => {
  const fields = fc.dictionary(
    fc.constantFrom(...Object.keys(form), "constructor"),
    fc.jsonValue(),
  );
  const types = (values) =>
    Object.entries(values).map(([name, value]) => [name, value.constructor]);
  fc.assert(
    fc.property(fields, fields, fc.boolean(), (before, after, isNew) => {
      const editor = { schema: shootFormSchema("£", TODAY), initial: form, isNew };
      assert.deepEqual(types(continueDraft({ before, after }, editor, formats).form), types(form));
    }),
    SEEDED,
  );
});

test("a draft's text is what was entered, without ids", () => {
  const after = { ...kit("a b2 x"), title: "Bag", shootId: "shoot-1" };
  assert.equal(typedText({ before: kit("a b"), after }), "Bag\n\nb2\nx");
});

test("a draft goes by its title or client, or else by what was typed", () => {
  const subject = (typed) => subjectOf({ before: form, after: { ...form, ...typed } }, studio);
  assert.equal(subject({ location: "Pier 4" }), "Mara Lind");
  assert.equal(subject({ clientId: "new", newClientName: "Ines" }), "Ines");
  assert.equal(subject({ clientId: "", location: "Pier 4" }), "Pier 4");
  assert.equal(subjectOf({ before: kit("a"), after: kit("b") }, studio), "Kit");
});
