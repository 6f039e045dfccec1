import type { ReactElement } from "react";

import { checklistsOf, reattach } from "@/domain/checklists/attachments";
import { progressInWords, progressOf } from "@/domain/checklists/items";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useStudio } from "@/hooks/usePlanner";
import { perform } from "@/store/perform";

import { RowCard } from "../FlatCard";
import { IconRow } from "../IconRow";
import { Section } from "../Section";
import { AttachButton } from "./AttachButton";

export function ChecklistSection({ shootId }: { shootId: string }): ReactElement {
  const navigation = useAppNavigation();
  const lists = checklistsOf(useStudio(), shootId);
  return (
    <Section title="Checklists">
      <RowCard>
        {lists.map((list) => (
          <IconRow
            key={list.id}
            icon="checkbox"
            title={list.title}
            detail={progressInWords(progressOf([list]))}
            onPress={() => navigation.navigate("ShootChecklist", { id: list.id })}
          />
        ))}
      </RowCard>
      <AttachButton
        attached={lists}
        onAttach={(copies) => perform((studio) => reattach(studio, shootId, [], copies))}
      />
    </Section>
  );
}
