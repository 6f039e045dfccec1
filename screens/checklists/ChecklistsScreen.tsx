import type { ReactElement } from "react";

import { IconRow } from "@/components/IconRow";
import { NothingHere } from "@/components/NothingHere";
import { ListPage } from "@/components/page/ListPage";
import { TopBar } from "@/components/page/TopBar";
import { AddButton } from "@/components/RoundButton";
import { liveItems } from "@/domain/checklists/items";
import { listTemplates } from "@/domain/checklists/templates";
import { useStudio } from "@/hooks/usePlanner";
import type { RouteProps } from "@/navigation/routes";
import { counted } from "@/utils/text";

export function ChecklistsScreen({ navigation }: RouteProps<"Checklists">): ReactElement {
  const templates = listTemplates(useStudio());
  const add = (): void => navigation.navigate("NewTemplate");
  return (
    <ListPage
      header={
        <TopBar title="Checklists">
          <AddButton label="New checklist" onPress={add} />
        </TopBar>
      }
      items={templates}
      renderRow={(template) => (
        <IconRow
          icon="checkbox"
          title={template.title}
          detail={counted(liveItems(template).length, "item")}
          onPress={() => navigation.navigate("EditTemplate", { id: template.id })}
        />
      )}
      empty={
        <NothingHere
          icon="checkbox"
          title="No checklists yet"
          sentence="Write a packing list once, and attach it to any shoot."
          action={{ label: "Add checklist", onPress: add }}
        />
      }
    />
  );
}
