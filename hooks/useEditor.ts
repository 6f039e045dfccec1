import { yupResolver } from "@hookform/resolvers/yup";
import { useEffect, useRef, useState } from "react";
import {
  type DefaultValues,
  type FieldValues,
  type Resolver,
  useForm,
  type UseFormReturn,
  useFormState,
} from "react-hook-form";
import type { AnyObjectSchema, ObjectSchema } from "yup";

import { warnBeforeClosing } from "@/services/leaveWarning";
import { whyNotSaved, withdrawUndo } from "@/store/perform";

export interface EditorOptions<Form extends FieldValues> {
  schema: ObjectSchema<Form>;
  initial: Form;
  /** If it throws, the editor stays open with its text and says why. */
  store(form: Form): Promise<unknown>;
  onStored(): void;
}

/** What a page or a sheet needs to know of the form inside it. */
export interface EditorStatus {
  dirty: boolean;
  busy: boolean;
  failure: string | undefined;
  /** A new one for each save that is turned down for bad input. */
  rejection: { reason: string | undefined } | undefined;
  save(): void;
  /** Ends the editor with other work than saving, whose failure is shown in the same way. */
  finishWith(work: () => Promise<unknown>): Promise<void>;
  /** Whether leaving can no longer lose anything. */
  isSettled(): boolean;
  /** Leaves without the question about unsaved edits, as after a delete. */
  abandon(): void;
}

export interface Editor<Form extends FieldValues> extends EditorStatus {
  form: UseFormReturn<Form>;
}

/** A form's errors are nested as its values are. */
function messagesIn(errors: unknown): string[] {
  if (typeof errors !== "object" || errors === null) return [];
  if ("message" in errors && typeof errors.message === "string") return [errors.message];
  return Object.values(errors).flatMap(messagesIn);
}

export function useEditor<Form extends FieldValues>({
  schema,
  initial,
  store,
  onStored,
}: EditorOptions<Form>): Editor<Form> {
  const form = useForm<Form>({
    defaultValues: initial as DefaultValues<Form>,
    resolver: yupResolver(schema as AnyObjectSchema) as Resolver<Form>,
    shouldFocusError: false,
  });
  const { isDirty, isSubmitting } = useFormState({ control: form.control });
  const [failure, setFailure] = useState<string>();
  const [rejection, setRejection] = useState<EditorStatus["rejection"]>();
  // A ref, since a second tap can come before the next render.
  const progress = useRef<"editing" | "storing" | "settled">("editing");
  // An Undo tapped now would change what the form has already read.
  useEffect(withdrawUndo, []);
  useEffect(() => (isDirty ? warnBeforeClosing() : undefined), [isDirty]);

  // Mending one field can mend another, as a higher price does a deposit, so all are checked anew.
  useEffect(() => {
    if (!rejection) return undefined;
    return form.subscribe({ formState: { values: true }, callback: () => void form.trigger() });
  }, [form, rejection]);

  function leave(): void {
    progress.current = "settled";
    onStored();
  }

  async function finishWith(work: () => Promise<unknown>): Promise<void> {
    if (progress.current !== "editing") return;
    progress.current = "storing";
    setFailure(undefined);
    try {
      await work();
    } catch (error) {
      progress.current = "editing";
      setFailure(whyNotSaved(error));
      return;
    }
    leave();
  }

  return {
    form,
    dirty: isDirty,
    busy: isSubmitting,
    failure,
    rejection,
    save: () =>
      void form.handleSubmit(
        (values) => finishWith(() => store(values)),
        (errors) => {
          setFailure(undefined);
          setRejection({ reason: messagesIn(errors)[0] });
        },
      )(),
    isSettled: () => progress.current === "settled",
    finishWith,
    abandon: leave,
  };
}

/** For `setValue`, so that a value set by a tap counts as an unsaved edit. */
export const AS_EDIT = { shouldDirty: true };
