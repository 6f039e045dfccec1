import { createContext, type ReactElement, type ReactNode } from "react";
import type { FieldValues } from "react-hook-form";
import { View } from "react-native";
import { type AnimatedRef, useAnimatedRef } from "react-native-reanimated";

import { space } from "@/constants/theme";
import { useBottomClearance } from "@/hooks/useBottomClearance";
import { useDiscardGuard } from "@/hooks/useDiscardGuard";
import { useDraft } from "@/hooks/useDraft";
import type { PageEditor } from "@/hooks/usePageEditor";

import { Callout } from "../Callout";
import { DraftNotices } from "../drafts/DraftNotices";
import { ShownProblems } from "../form/FieldProblem";
import { useProblemsInView } from "../form/useProblemsInView";
import { FormScroller, type FormScrollerHandle } from "../FormScroller";
import { LinkButton } from "../LinkButton";
import { columnStyle, PageFrame } from "./PageFrame";
import { TopBar } from "./TopBar";
import { WaitingPage } from "./WaitingPage";

/** For a field that scrolls the page, as dragging a checklist item does. */
export const PageScroller = createContext<AnimatedRef<FormScrollerHandle> | undefined>(undefined);

interface FormPageProps<Form extends FieldValues> {
  title: string;
  editor: PageEditor<Form>;
  /** For a page that ends in a button of its own. */
  withoutSave?: boolean;
  children: ReactNode;
}

export function FormPage<Form extends FieldValues>({
  title,
  editor,
  withoutSave,
  children,
}: FormPageProps<Form>): ReactElement {
  const paddingBottom = useBottomClearance();
  const scroller = useAnimatedRef<FormScrollerHandle>();
  const { content, problems, failure } = useProblemsInView(editor, scroller);

  const { loading, continued } = useDraft(editor);
  useDiscardGuard(editor, editor.draft.discard);

  if (loading) return <WaitingPage />;
  return (
    <PageFrame
      header={
        <>
          <TopBar title={title} closes>
            {!withoutSave && <LinkButton tight label="Save" onPress={editor.save} />}
          </TopBar>
          {failure ? <Callout tone="bad">{failure}</Callout> : null}
        </>
      }
    >
      <FormScroller ref={scroller} keyboardShouldPersistTaps="handled">
        <View
          ref={content}
          collapsable={false}
          style={[columnStyle, { gap: space.md, paddingBottom }]}
        >
          <DraftNotices dirty={editor.dirty} continued={continued} />
          <PageScroller value={scroller}>
            <ShownProblems value={problems}>{children}</ShownProblems>
          </PageScroller>
        </View>
      </FormScroller>
    </PageFrame>
  );
}
