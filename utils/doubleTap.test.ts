import assert from "node:assert/strict";
import { test } from "node:test";

import { createDoubleTapRule } from "./doubleTap";

function control(label, action = () => {}) {
  const icon = { contains: (other) => other === icon };
  const view = { label, action, icon, contains: (other) => other === view || other === icon };
  return view;
}

function hand() {
  const rule = createDoubleTapRule();
  const pressed = [];
  let at = 0;
  const press = (view) =>
    rule.press(view, view.label, () => {
      pressed.push(view.label);
      return view.action();
    });
  function tap(view, { after = 120, y = 0, target = view, clickCount, slide = 0 } = {}) {
    const admitted = rule.admits({ x: 0, y, at: (at += after), target, clickCount });
    rule.lift({ x: slide, y, at: (at += 60) });
    if (admitted && !slide) press(view);
  }
  return { tap, press, pressed };
}

test("a second tap leaves what the first uncovered, and a later one presses it", () => {
  const { tap, pressed } = hand();
  const beneath = control("Wedding");
  tap(control("11:00"));
  tap(beneath, { y: 12 });
  assert.deepEqual(pressed, ["11:00"]);
  tap(beneath, { after: 200 });
  assert.deepEqual(pressed, ["11:00", "Wedding"]);
});

test("an arrow takes every quick tap, on its icon or beside it", () => {
  const { tap, pressed } = hand();
  const arrow = control("Next month");
  for (const target of [arrow.icon, arrow, arrow.icon, arrow]) tap(arrow, { target });
  assert.equal(pressed.length, 4);
});

test("a list is ticked down at any speed", () => {
  const { tap, pressed } = hand();
  const things = ["Body", "Lens", "Flash"];
  things.forEach((thing, row) => tap(control(thing), { after: 20, y: row * 44 }));
  assert.deepEqual(pressed, things);
});

test("a control that has come to stand for something else is not pressed again", () => {
  const { tap, pressed } = hand();
  const button = control("Mark confirmed");
  tap(button);
  button.label = "Mark completed";
  tap(button);
  assert.deepEqual(pressed, ["Mark confirmed"]);
});

test("what stores or asks runs once", () => {
  const { tap, pressed } = hand();
  const save = control("Save", async () => {});
  tap(save);
  tap(save);
  assert.deepEqual(pressed, ["Save"]);
});

test("a swipe is no first tap, so the Delete that it uncovers works at once", () => {
  const { tap, pressed } = hand();
  tap(control("Mara Lind"), { slide: -90 });
  tap(control("Delete"));
  assert.deepEqual(pressed, ["Delete"]);
});

test("a mouse is taken at its own count", () => {
  const { tap, pressed } = hand();
  tap(control("New shoot"), { clickCount: 1 });
  tap(control("Save"), { after: 5, clickCount: 1 });
  tap(control("Edit"), { after: 450, clickCount: 2 });
  assert.deepEqual(pressed, ["New shoot", "Save"]);
});

test("a keyboard or a screen reader is never held back", () => {
  const { tap, press, pressed } = hand();
  const save = control("Save", async () => {});
  tap(save);
  tap(save);
  for (const view of [save, save, control("Close")]) press(view);
  assert.deepEqual(pressed, ["Save", "Save", "Save", "Close"]);
});
