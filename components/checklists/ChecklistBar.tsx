import { type ReactElement, useState } from "react";

import { renameChecklist } from "@/domain/checklists/attachments";
import { remove } from "@/domain/edits";
import type { ShootChecklist } from "@/domain/records";
import { dayAndClient } from "@/domain/shoots/shootList";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useFormats } from "@/hooks/useFormats";
import { useStudio } from "@/hooks/usePlanner";
import { commit, perform } from "@/store/perform";
import { capitalised } from "@/utils/text";

import { EditAndMore } from "../page/EditAndMore";
import { TopBar } from "../page/TopBar";
import { TitleSheet } from "./TitleSheet";

interface ChecklistBarProps {
  list: ShootChecklist;
  thing: "checklist" | "run sheet";
}

export function ChecklistBar({ list, thing }: ChecklistBarProps): ReactElement {
  const navigation = useAppNavigation();
  const [studio, formats] = [useStudio(), useFormats()];
  const shoot = studio.shoot.get(list.shootId);
  const [renaming, setRenaming] = useState(false);

  async function deleteList(): Promise<void> {
    if (await perform(() => [remove(list)], `${capitalised(thing)} deleted`)) navigation.goBack();
  }

  return (
    <>
      <TopBar title={list.title} subtitle={shoot && dayAndClient(studio, shoot, formats)}>
        <EditAndMore
          onEdit={() => navigation.navigate("EditShootChecklist", { id: list.id })}
          actions={[
            { label: "Rename", icon: "pencil", onPress: () => setRenaming(true) },
            { label: `Delete ${thing}`, icon: "trash", destroys: true, onPress: deleteList },
          ]}
        />
      </TopBar>
      {renaming && (
        <TitleSheet
          heading="Rename"
          title={list.title}
          store={(title) => commit(renameChecklist(list, title))}
          onClose={() => setRenaming(false)}
        />
      )}
    </>
  );
}
