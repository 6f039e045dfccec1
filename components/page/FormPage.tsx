import { createContext, type ReactElement, type ReactNode, useEffect, useRef } from "react";
import type { FieldValues } from "react-hook-form";
import { View } from "react-native";
import { type AnimatedRef, useAnimatedRef } from "react-native-reanimated";

import { space } from "@/constants/theme";
import { useBottomClearance } from "@/hooks/useBottomClearance";
import { useDiscardGuard } from "@/hooks/useDiscardGuard";
import { useDraft } from "@/hooks/useDraft";
import { useInitialValue } from "@/hooks/useInitialValue";
import type { PageEditor } from "@/hooks/usePageEditor";

import { Callout } from "../Callout";
import { DraftNotices } from "../drafts/DraftNotices";
import { type ProblemView, ShownProblems } from "../form/FieldProblem";
import { FormScroller, type FormScrollerHandle } from "../keyboard";
import { LinkButton } from "../LinkButton";
import { columnStyle, PageFrame } from "./PageFrame";
import { TopBar } from "./TopBar";
import { WaitingPage } from "./WaitingPage";

/** Enough to show the label and the box above a problem. */
const FIELD_HEIGHT = 160;

/** For a field that scrolls the page, as dragging a checklist item does. */
export const PageScroller = createContext<AnimatedRef<FormScrollerHandle> | undefined>(undefined);

interface FormPageProps<Form extends FieldValues> {
  title: string;
  editor: PageEditor<Form>;
  children: ReactNode;
}

function topWithin(view: ProblemView, content: ProblemView): Promise<number> {
  return new Promise((resolve) => view.measureLayout(content, (_left, top) => resolve(top)));
}

export function FormPage<Form extends FieldValues>({
  title,
  editor,
  children,
}: FormPageProps<Form>): ReactElement {
  const paddingBottom = useBottomClearance();
  const scroller = useAnimatedRef<FormScrollerHandle>();
  const content = useRef<ProblemView>(null);
  const problems = useInitialValue(() => new Set<ProblemView>());

  const { loading, continued } = useDraft(editor);
  useDiscardGuard(editor, editor.draft.discard);

  useEffect(() => {
    // A frame later, when the problems have been laid out.
    const frame = requestAnimationFrame(async () => {
      const page = content.current;
      if (!page || problems.size === 0) return;
      const tops = await Promise.all([...problems].map((view) => topWithin(view, page)));
      scroller.current?.scrollTo({ y: Math.max(Math.min(...tops) - FIELD_HEIGHT, 0) });
    });
    return () => cancelAnimationFrame(frame);
  }, [editor.rejections, problems, scroller]);

  if (loading) return <WaitingPage />;
  return (
    <PageFrame
      header={
        <>
          <TopBar title={title} closes>
            <LinkButton tight label="Save" onPress={editor.save} />
          </TopBar>
          {editor.failure ? <Callout tone="bad">{editor.failure}</Callout> : null}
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
