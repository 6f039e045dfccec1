import { type NavigationAction, StackActions } from "@react-navigation/native";
import { type ReactElement, useState } from "react";

import { type Draft, typedText } from "@/domain/drafts/draft";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useLostDrafts } from "@/hooks/useLostDrafts";
import { appNavigator } from "@/navigation/routes";
import { askAndDiscardDraft } from "@/store/drafts/drafts";
import { spoken } from "@/utils/text";

import { RowCard } from "../FlatCard";
import { IconRow } from "../IconRow";
import { LinkButton } from "../LinkButton";
import { RoundButton } from "../RoundButton";
import { Sheet } from "../Sheet";
import { Row } from "../Stack";
import { DraftText } from "./DraftText";

interface DraftOffersProps {
  drafts: Draft[];
  /** How the draft's editor is opened: over this screen, or in its place. */
  open(screen: string, params: object): NavigationAction;
}

export function DraftOffers({ drafts, open }: DraftOffersProps): ReactElement {
  const navigation = useAppNavigation();
  const [withoutEditor, setWithoutEditor] = useState<Draft>();

  function proceed(draft: Draft): void {
    // The second tap of a double tap would open the editor twice.
    if (!navigation.isFocused()) return;
    // Another version of the app may have had other screens.
    if (!appNavigator.getRootState()?.routeNames.includes(draft.screen)) setWithoutEditor(draft);
    else navigation.dispatch(open(draft.screen, { ...draft.params, draft: draft.id }));
  }

  return (
    <>
      <RowCard>
        {drafts.map((draft) => (
          <IconRow
            key={draft.id}
            icon="create"
            title={`Unsaved ${draft.thing}`}
            detail={draft.subject}
            control={
              <Row gap="xs">
                <LinkButton
                  label="Continue"
                  spokenAs={spoken(`Continue unsaved ${draft.thing}`, draft.subject)}
                  onPress={() => proceed(draft)}
                />
                <RoundButton
                  label={spoken(`Discard unsaved ${draft.thing}`, draft.subject)}
                  icon="trash"
                  color="quiet"
                  onPress={() => askAndDiscardDraft(draft)}
                />
              </Row>
            }
          />
        ))}
      </RowCard>
      {withoutEditor && (
        <Sheet title={`Unsaved ${withoutEditor.thing}`} onClose={() => setWithoutEditor(undefined)}>
          <DraftText text={typedText(withoutEditor)} />
        </Sheet>
      )}
    </>
  );
}

export function LostDrafts(): ReactElement {
  return <DraftOffers drafts={useLostDrafts()} open={StackActions.push} />;
}
