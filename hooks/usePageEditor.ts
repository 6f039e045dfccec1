import type { FieldValues } from "react-hook-form";
import type { AnyObjectSchema } from "yup";

import type { Change, Edit } from "@/domain/edits";
import type { DraftWriter } from "@/store/drafts/createDraftWriter";
import { drafts } from "@/store/drafts/drafts";
import { offerUndo } from "@/store/perform";

import { type Editor, type EditorOptions, useEditor } from "./useEditor";
import { useInitialValue } from "./useInitialValue";
import { lastSave } from "./useJustSaved";

interface EditedThing {
  /** As in "Unsaved shoot". */
  thing: string;
  /** Whether Save makes a record, or changes one. */
  isNew: boolean;
}

interface SavesAnEdit<Form> {
  /** If it throws, the editor stays open with its text and says why. */
  toEdit(form: Form): Edit | Promise<Edit>;
  /** Shown with Undo after Save. */
  confirmation?: string | ((form: Form) => string | undefined);
}

/** `store` is for a form whose save is more than one edit. */
type PageEditorOptions<Form extends FieldValues> = EditedThing &
  (EditorOptions<Form> | (Omit<EditorOptions<Form>, "store"> & SavesAnEdit<Form>));

export interface PageEditor<Form extends FieldValues> extends Editor<Form>, EditedThing {
  schema: AnyObjectSchema;
  initial: Form;
  draft: DraftWriter;
}

/** The editor of a `FormPage`, which keeps a draft of what has not been saved. */
export function usePageEditor<Form extends FieldValues>(
  options: PageEditorOptions<Form>,
): PageEditor<Form> {
  const { thing, isNew, schema, onStored } = options;
  const draft = useInitialValue(drafts.newWriter);
  const initial = useInitialValue(() => options.initial);
  const editor = useEditor({
    schema,
    initial,
    async store(form) {
      if ("store" in options) return void (await options.store(form));
      const { toEdit, confirmation } = options;
      const edit = await toEdit(form);
      let changes: Change[] = [];
      const undo = await draft.save((studio, context) => (changes = edit(studio, context)));
      lastSave.setState({ ids: changes.map(({ id }) => id) });
      const message = typeof confirmation === "function" ? confirmation(form) : confirmation;
      if (message) offerUndo(message, undo);
    },
    onStored() {
      void draft.discard();
      onStored();
    },
  });
  return { ...editor, thing, isNew, schema: schema as AnyObjectSchema, initial, draft };
}
