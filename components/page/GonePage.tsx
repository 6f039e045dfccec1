import type { ReactElement } from "react";

import { typedText } from "@/domain/drafts/draft";
import { useDraftsLostHere } from "@/hooks/useLostDrafts";
import { askAndDiscardDraft } from "@/store/drafts/drafts";
import { capitalised } from "@/utils/text";

import { DraftText } from "../drafts/DraftText";
import { NothingHere } from "../NothingHere";
import { PillButton } from "../PillButton";
import { Section } from "../Section";
import { ScrollPage } from "./ScrollPage";
import { TopBar } from "./TopBar";

/** What a link shows when its record is not there, with any unsaved text that was meant for it. */
export function GonePage({ thing }: { thing: string }): ReactElement {
  const lost = useDraftsLostHere();
  return (
    <ScrollPage header={<TopBar title={capitalised(thing)} />}>
      <NothingHere
        icon="help-circle"
        title={`This ${thing} isn't here`}
        sentence="It was deleted, or it has not reached this device."
      />
      {lost.map((draft) => (
        <Section key={draft.id} title="What you had not saved">
          <DraftText text={typedText(draft)}>
            <PillButton grow destroys label="Discard" onPress={() => askAndDiscardDraft(draft)} />
          </DraftText>
        </Section>
      ))}
    </ScrollPage>
  );
}
