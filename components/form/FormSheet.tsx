import { type ReactElement, type ReactNode, useRef } from "react";
import { View } from "react-native";

import { space } from "@/constants/theme";
import { useDiscardGuard } from "@/hooks/useDiscardGuard";
import type { EditorStatus } from "@/hooks/useEditor";
import { confirmDiscard } from "@/store/questions";

import { Callout } from "../Callout";
import { PillButton } from "../PillButton";
import { Sheet, type SheetScroller } from "../Sheet";
import { ShownProblems } from "./FieldProblem";
import { useProblemsInView } from "./useProblemsInView";

interface FormSheetProps {
  title: string;
  subtitle?: string;
  editor: EditorStatus;
  saveLabel?: string;
  /** Further buttons, after the fields. */
  footer?: ReactNode;
  onClose(): void;
  children: ReactNode;
}

/** A form of a few fields, in a sheet. */
export function FormSheet({
  title,
  subtitle,
  editor,
  saveLabel = "Save",
  footer,
  onClose,
  children,
}: FormSheetProps): ReactElement {
  const scroller = useRef<SheetScroller>(null);
  const { content, problems, failure } = useProblemsInView(editor, scroller);
  useDiscardGuard(editor);
  async function close(): Promise<void> {
    if (!editor.dirty || (await confirmDiscard())) onClose();
  }
  return (
    <Sheet
      title={title}
      subtitle={subtitle}
      scrollerRef={scroller}
      onClose={close}
      pinned={
        <>
          {failure ? <Callout tone="bad">{failure}</Callout> : null}
          <PillButton main label={saveLabel} onPress={editor.save} />
        </>
      }
    >
      <View ref={content} collapsable={false} style={{ gap: space.snug }}>
        <ShownProblems value={problems}>{children}</ShownProblems>
      </View>
      {footer}
    </Sheet>
  );
}
