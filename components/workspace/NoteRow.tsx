import type { ReactElement } from "react";

import type { Note } from "@/domain/records";
import { shootInWords } from "@/domain/shoots/shootList";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useFormats } from "@/hooks/useFormats";
import { useStudio } from "@/hooks/usePlanner";
import { dotted, excerpt } from "@/utils/text";

import { IconRow } from "../IconRow";

export function NoteRow({ note, inShoot }: { note: Note; inShoot?: boolean }): ReactElement {
  const navigation = useAppNavigation();
  const link = shootInWords(useStudio(), note.shootId, useFormats());
  return (
    <IconRow
      icon="document-text"
      title={note.title}
      detail={dotted(!inShoot && link, excerpt(note.body))}
      onPress={() => navigation.navigate("EditNote", { id: note.id })}
    />
  );
}
