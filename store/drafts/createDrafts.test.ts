import assert from "node:assert/strict";
import { beforeEach, test } from "node:test";

import { deviceWith } from "@/dev/testing/device";
import { saveNote } from "@/domain/workspace/notes";
import { createLocalLocks } from "@/utils/locks";

import { createDrafts } from "./createDrafts";

const BLANK = { title: "", body: "", shootId: "" };
const noteOf = (body) => ({ ...BLANK, body });
const typing = (body) => () => ({
  screen: "NewNote",
  params: {},
  thing: "note",
  subject: "",
  before: BLANK,
  after: noteOf(body),
});

const launch = (device) => createDrafts(device, { ...device.services, locks: createLocalLocks() });

async function offeredBy(drafts) {
  await drafts.refresh();
  return drafts.state.getState().lost.map(({ after }) => after.body);
}

async function editorWith(body) {
  const device = await deviceWith();
  const drafts = launch(device);
  const writer = drafts.newWriter();
  writer.noteChange(typing(body));
  await writer.flush();
  return { device, drafts, writer, afterKill: () => offeredBy(launch(device)) };
}

beforeEach((t) => t.mock.timers.enable({ apis: ["setTimeout"] }));

test("many keystrokes make one write, a moment later, and a long note fits", async (t) => {
  const { writer, afterKill } = await editorWith("a");
  const read = t.mock.fn(typing("é".repeat(100_000)));
  for (let key = 0; key < 50; key++) writer.noteChange(read);
  assert.deepEqual(await afterKill(), ["a"]);
  t.mock.timers.tick(1000);
  assert.deepEqual(await afterKill(), ["é".repeat(100_000)]);
  assert.equal(read.mock.callCount(), 1);
});

test("a draft is offered only once its editor is gone, with the last keystroke", async () => {
  const { drafts, writer } = await editorWith("Vei");
  assert.deepEqual(await offeredBy(drafts), []);
  writer.noteChange(typing("Veil"));
  await writer.close();
  assert.deepEqual(await offeredBy(drafts), ["Veil"]);
});

test("each editor has a draft of its own", async () => {
  const { drafts, afterKill } = await editorWith("Veil");
  const second = drafts.newWriter();
  second.noteChange(typing("Rings"));
  await second.flush();
  assert.deepEqual((await afterKill()).sort(), ["Rings", "Veil"]);
  await second.discard();
  second.noteChange(typing("Too late"));
  await second.close();
  assert.deepEqual(await afterKill(), ["Veil"]);
});

test("a form that is as it was leaves no draft", async () => {
  const { writer, afterKill } = await editorWith("Veil");
  writer.noteChange(typing(""));
  await writer.close();
  assert.deepEqual(await afterKill(), []);
});

test("a kill just after Save leaves nothing to save again", async () => {
  const { device, writer, afterKill } = await editorWith("Veil");
  await writer.save(saveNote(undefined, noteOf("Veil")));
  assert.equal(device.studio().note.rows().length, 1);
  assert.deepEqual(await afterKill(), []);
});

test("a kill in the middle of Save keeps the draft", async (t) => {
  const { device, writer, afterKill } = await editorWith("Veil");
  t.mock.method(device, "apply", (edit) => edit(device.studio(), device.services));
  await writer.save(saveNote(undefined, noteOf("Veil")));
  assert.deepEqual(await afterKill(), ["Veil"]);
});

test("a write that fails is made up for at the next chance", async (t) => {
  const { device, writer, afterKill } = await editorWith("Vei");
  const fail = () => Promise.reject(new Error("Full"));
  t.mock.method(device.services.storage, "transact", fail, { times: 1 });
  writer.noteChange(typing("Veil"));
  await writer.flush();
  await writer.close();
  assert.deepEqual(await afterKill(), ["Veil"]);
});

test("a draft that one editor continues can't be continued or discarded elsewhere", async () => {
  const { drafts, writer, afterKill } = await editorWith("Veil");
  await writer.close();
  await drafts.refresh();
  const [{ id }] = drafts.state.getState().lost;
  const [first, second] = [drafts.newWriter(), drafts.newWriter()];
  assert.equal((await first.adopt(id)).after.body, "Veil");
  assert.equal(await second.adopt(id), undefined);
  await second.discard();
  await drafts.discard(id);
  assert.deepEqual(await afterKill(), ["Veil"]);

  first.noteChange(typing("Veil and rings"));
  await first.close();
  assert.deepEqual(await afterKill(), ["Veil and rings"]);
  await drafts.discard(id);
  assert.deepEqual(await afterKill(), []);
});

test("garbled drafts hide no others", async () => {
  const { device, afterKill } = await editorWith("Veil");
  const misfiled = { ...typing("x")(), id: "other", writtenAt: 0, creates: [] };
  await device.services.storage.transact(({ writeMetadata }) =>
    writeMetadata({ "draft x": "{", "draft y": { id: "y", after: null }, "draft z": misfiled }),
  );
  assert.deepEqual(await afterKill(), ["Veil"]);
});

test("emptying the device takes drafts along", async () => {
  const { device, writer, afterKill } = await editorWith("Veil");
  await device.write((writing) => writing.clear());
  await writer.close();
  assert.deepEqual(await afterKill(), []);
});
