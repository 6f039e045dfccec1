import type { ReactElement, ReactNode } from "react";

import { useDiscardGuard } from "@/hooks/useDiscardGuard";
import type { EditorStatus } from "@/hooks/useEditor";
import { confirmDiscard } from "@/store/questions";

import { Callout } from "../Callout";
import { PillButton } from "../PillButton";
import { Sheet } from "../Sheet";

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
  useDiscardGuard(editor);
  async function close(): Promise<void> {
    if (!editor.dirty || (await confirmDiscard())) onClose();
  }
  return (
    <Sheet
      title={title}
      subtitle={subtitle}
      onClose={close}
      pinned={
        <>
          {editor.failure ? <Callout tone="bad">{editor.failure}</Callout> : null}
          <PillButton main label={saveLabel} onPress={editor.save} />
        </>
      }
    >
      {children}
      {footer}
    </Sheet>
  );
}
