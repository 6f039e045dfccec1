import { StackActions } from "@react-navigation/native";
import type { ReactElement } from "react";

import type { ContinuedDraft } from "@/domain/drafts/continueDraft";
import { useDraftsLostHere } from "@/hooks/useLostDrafts";

import { Callout } from "../Callout";
import { Section } from "../Section";
import { DraftOffers } from "./DraftOffers";
import { DraftText } from "./DraftText";

interface DraftNoticesProps {
  dirty: boolean;
  continued: ContinuedDraft<unknown> | undefined;
}

/** The top of an editor: earlier drafts of the same thing, and what to know of a continued one. */
export function DraftNotices({ dirty, continued }: DraftNoticesProps): ReactElement {
  const lost = useDraftsLostHere();
  return (
    <>
      <DraftOffers drafts={lost} open={dirty ? StackActions.push : StackActions.replace} />
      {continued?.changedSince && (
        <Callout tone="caution">
          Something that you were changing here has been changed since. Check it before you save.
        </Callout>
      )}
      {continued?.leftOver ? (
        <Section title="Could not be filled in">
          <DraftText text={continued.leftOver} />
        </Section>
      ) : null}
    </>
  );
}
