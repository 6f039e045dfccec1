import type { ReactElement } from "react";

import type { EditorStatus } from "@/hooks/useEditor";

import { EarlierVersionsLink } from "../sync/EarlierVersionsLink";
import { DeleteButton } from "./DeleteButton";

interface RecordFooterProps {
  /** Undefined while a new one is being written. */
  record: { id: string } | undefined;
  thing: string;
  editor: EditorStatus;
}

/** The end of an editor whose record has no page of its own. */
export function RecordFooter({ record, thing, editor }: RecordFooterProps): ReactElement | null {
  if (!record) return null;
  return (
    <>
      <EarlierVersionsLink id={record.id} inEditor />
      <DeleteButton record={record} thing={thing} onDeleted={editor.abandon} />
    </>
  );
}
