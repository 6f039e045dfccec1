import { object, type ObjectSchema, string } from "yup";

import { oncePer, sortedBy } from "@/utils/collections";
import { ordering } from "@/utils/indexes";
import { matches, searchable, termsOf } from "@/utils/search";
import { unlessBlank } from "@/utils/text";

import { create, type Edit, saveFields } from "../edits";
import { optionalText, requiredText, TEXT_LIMITS } from "../inputRules";
import { pointingBy } from "../kinds/pointers";
import type { Note, Saved } from "../records";
import { linkedClientText } from "../shoots/shootSearch";
import type { Studio } from "../studio";

export interface NoteForm {
  title: string;
  body: string;
  shootId: string;
}

const byAge = ordering<Note>((note) => note.updatedAt);
const forShoot = pointingBy("note", "shootId");
const searchText = oncePer((note: Note) => searchable([note.title], note.body));

export function notesMatching(studio: Studio, notes: Note[], query: string): Note[] {
  const terms = termsOf(query);
  if (terms.length === 0) return notes;
  return notes.filter((note) => matches(terms, linkedClientText(studio, note), searchText(note)));
}

/** Last changed first. */
export function findNotes(studio: Studio, query: string): Note[] {
  return notesMatching(studio, byAge(studio.note).reverse(), query);
}

export function notesOf(studio: Studio, shootId: string): Note[] {
  return sortedBy(forShoot(studio, shootId), (note) => note.updatedAt).reverse();
}

export const noteFormSchema: ObjectSchema<NoteForm> = object({
  title: requiredText(TEXT_LIMITS.line, "Give the note a title."),
  body: optionalText(TEXT_LIMITS.notes),
  shootId: string().defined(),
});

export function noteToForm(note: Partial<Note>): NoteForm {
  return { title: note.title ?? "", body: note.body ?? "", shootId: note.shootId ?? "" };
}

function noteFromForm({ title, body, shootId }: NoteForm): Saved<Note, NoteForm> {
  return { title: title.trim(), body, shootId: unlessBlank(shootId) };
}

export function saveNote(opened: Note | undefined, form: NoteForm): Edit {
  return (_studio, { newId }) => [
    opened
      ? saveFields(opened, noteFromForm(noteToForm(opened)), noteFromForm(form))
      : create("note", newId(), noteFromForm(form)),
  ];
}
