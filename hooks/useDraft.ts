import { useRoute } from "@react-navigation/native";
import { useEffect, useEffectEvent, useState } from "react";
import type { FieldValues } from "react-hook-form";

import { type ContinuedDraft, continueDraft } from "@/domain/drafts/continueDraft";
import { type Draft, type DraftContent, subjectOf } from "@/domain/drafts/draft";
import { onLeavingApp } from "@/services/leaving";
import { orToast } from "@/store/errors";
import { currentFormats } from "@/store/formats";
import { currentStudio } from "@/store/planner";

import { useInitialValue } from "./useInitialValue";
import type { EditorRoute } from "./useLostDrafts";
import type { PageEditor } from "./usePageEditor";

interface DraftStatus<Form> {
  /** While the draft that the route names is being read. */
  loading: boolean;
  continued: ContinuedDraft<Form> | undefined;
}

/** Keeps an editor's draft up to date, after filling the form from the one that its route names. */
export function useDraft<Form extends FieldValues>(editor: PageEditor<Form>): DraftStatus<Form> {
  const { form, draft, thing, initial } = editor;
  const route = useRoute<EditorRoute>();
  const { draft: lostId, ...params } = useInitialValue(() => route.params ?? {});
  const [loading, setLoading] = useState(lostId !== undefined);
  const [continued, setContinued] = useState<ContinuedDraft<Form>>();

  function readContent(): DraftContent {
    const change = { before: initial, after: form.getValues() };
    const subject = subjectOf(change, currentStudio());
    return { ...change, screen: route.name, params, thing, subject };
  }
  const noteChange = useEffectEvent(() => draft.noteChange(readContent));

  const fillIn = useEffectEvent((lost: Draft) => {
    const outcome = continueDraft(lost, editor, currentFormats());
    form.reset(outcome.form, { keepDefaultValues: true });
    setContinued(outcome);
  });

  useEffect(() => {
    const stops = [
      form.subscribe({ formState: { values: true }, callback: () => noteChange() }),
      onLeavingApp(draft.flush),
      draft.close,
    ];
    return () => stops.forEach((stop) => stop());
  }, [form, draft]);

  useEffect(() => {
    if (lostId === undefined) return undefined;
    let wanted = true;
    void orToast("open", async () => {
      const lost = await draft.adopt(lostId);
      if (lost && wanted) fillIn(lost);
    }).then(() => setLoading(false));
    return () => void (wanted = false);
  }, [draft, lostId]);

  return { loading, continued };
}
