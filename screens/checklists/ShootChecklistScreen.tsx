import { type ReactElement, useState } from "react";

import { MoreActions } from "@/components/ActionsMenu";
import { AddItemBox } from "@/components/checklists/AddItemBox";
import { TaskRow } from "@/components/checklists/TaskRow";
import { TitleSheet } from "@/components/checklists/TitleSheet";
import { Meter } from "@/components/Meter";
import { NothingHere } from "@/components/NothingHere";
import { GonePage } from "@/components/page/GonePage";
import { ListPage } from "@/components/page/ListPage";
import { TopBar } from "@/components/page/TopBar";
import { Row, Stack } from "@/components/Stack";
import { EarlierVersionsLink } from "@/components/sync/EarlierVersionsLink";
import { Caption } from "@/components/Txt";
import { renameChecklist } from "@/domain/checklists/attachments";
import { liveItems, progressInWords, progressOf } from "@/domain/checklists/items";
import { remove } from "@/domain/edits";
import { useStudio } from "@/hooks/usePlanner";
import type { RouteProps } from "@/navigation/routes";
import { commit, perform } from "@/store/perform";

export function ShootChecklistScreen({
  navigation,
  route,
}: RouteProps<"ShootChecklist">): ReactElement {
  const list = useStudio().shootChecklist.get(route.params.id);
  const [renaming, setRenaming] = useState(false);
  if (!list) return <GonePage thing="checklist" />;
  const progress = progressOf([list]);

  return (
    <ListPage
      header={
        <>
          <TopBar title={list.title}>
            <MoreActions
              actions={[
                { label: "Rename", icon: "pencil", onPress: () => setRenaming(true) },
                {
                  label: "Delete checklist",
                  icon: "trash",
                  destroys: true,
                  onPress: async () =>
                    (await perform(() => [remove(list)], "Checklist deleted")) &&
                    navigation.goBack(),
                },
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
          <Row gap="snug">
            <Stack fill>
              <Meter part={progress.done} whole={progress.all} />
            </Stack>
            <Caption>{progressInWords(progress)}</Caption>
          </Row>
          <AddItemBox list={list} />
        </>
      }
      items={liveItems(list)}
      renderRow={(item) => <TaskRow list={list} item={item} />}
      empty={
        <NothingHere
          icon="checkbox"
          title="Nothing on this list"
          sentence="Items that you add here are for this shoot only."
        />
      }
      outro={<EarlierVersionsLink id={list.id} />}
    />
  );
}
