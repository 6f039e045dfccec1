import { createContext, type ReactElement, type ReactNode, useEffect, useRef } from "react";
import { View } from "react-native";
import { type AnimatedRef, useAnimatedRef } from "react-native-reanimated";

import { space } from "@/constants/theme";
import { useBottomClearance } from "@/hooks/useBottomClearance";
import { useDiscardGuard } from "@/hooks/useDiscardGuard";
import type { EditorStatus } from "@/hooks/useEditor";
import { useInitialValue } from "@/hooks/useInitialValue";

import { Callout } from "../Callout";
import { type ProblemView, ShownProblems } from "../form/FieldProblem";
import { FormScroller, type FormScrollerHandle } from "../keyboard";
import { LinkButton } from "../LinkButton";
import { columnStyle, PageFrame } from "./PageFrame";
import { TopBar } from "./TopBar";

/** Enough to show the label and the box above a problem. */
const FIELD_HEIGHT = 160;

/** For a field that scrolls the page, as dragging a checklist item does. */
export const PageScroller = createContext<AnimatedRef<FormScrollerHandle> | undefined>(undefined);

interface FormPageProps {
  title: string;
  editor: EditorStatus;
  children: ReactNode;
}

function topWithin(view: ProblemView, content: ProblemView): Promise<number> {
  return new Promise((resolve) => view.measureLayout(content, (_left, top) => resolve(top)));
}

export function FormPage({ title, editor, children }: FormPageProps): ReactElement {
  const paddingBottom = useBottomClearance();
  const scroller = useAnimatedRef<FormScrollerHandle>();
  const content = useRef<ProblemView>(null);
  const problems = useInitialValue(() => new Set<ProblemView>());

  useDiscardGuard(editor);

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
          <PageScroller value={scroller}>
            <ShownProblems value={problems}>{children}</ShownProblems>
          </PageScroller>
        </View>
      </FormScroller>
    </PageFrame>
  );
}
