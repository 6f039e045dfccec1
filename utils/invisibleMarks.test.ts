import assert from "node:assert/strict";
import { test } from "node:test";

import { withoutStrayMarks } from "./invisibleMarks";

test("an amount, a phone, an address, a code and a name lose the marks pasted with them", () => {
  for (const text of ["£1,200.50", "+46 70 111", "zoë@example.com", "123456", "9:30", "Юлия"]) {
    for (const mark of "\u202d\u202c\ufe0d\u200b\u200c\u200d\u200e\u2060\u2066\ufeff\u00ad")
      assert.equal(withoutStrayMarks(["", ...text, ""].join(mark)), text);
  }
  assert.equal(withoutStrayMarks("\u202d1200円\u202c"), "1200円");
});

test("scripts and emoji keep the marks that they are drawn with", () => {
  for (const text of [
    "علی\u200cرضا",
    "می\u200c",
    "क्\u200dष",
    "สวัสดี\u200bครับ",
    "葛\u{e0100}城",
    "שלום Tom!\u200f",
    "👩🏽\u200d❤\ufe0f\u200d👨🏻",
    "1\ufe0f\u20e3",
    "🏴\u{e0067}\u{e0062}\u{e0077}\u{e006c}\u{e0073}\u{e007f}",
  ])
    assert.equal(withoutStrayMarks(text), text);
});
