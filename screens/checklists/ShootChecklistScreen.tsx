import type { ReactElement } from "react";

import { AddItemBox } from "@/components/checklists/AddItemBox";
import { TaskRow } from "@/components/checklists/TaskRow";
import { DeleteButton } from "@/components/form/DeleteButton";
import { Meter } from "@/components/Meter";
import { NothingHere } from "@/components/NothingHere";
import { GonePage } from "@/components/page/GonePage";
import { ListPage } from "@/components/page/ListPage";
import { TopBar } from "@/components/page/TopBar";
import { Row, Stack } from "@/components/Stack";
import { EarlierVersionsLink } from "@/components/sync/EarlierVersionsLink";
import { Caption } from "@/components/Txt";
import { liveItems, progressInWords, progressOf } from "@/domain/checklists/items";
import { useStudio } from "@/hooks/usePlanner";
import type { RouteProps } from "@/navigation/routes";

export function ShootChecklistScreen({
  navigation,
  route,
}: RouteProps<"ShootChecklist">): ReactElement {
  const list = useStudio().shootChecklist.get(route.params.id);
  if (!list) return <GonePage thing="checklist" />;
  const progress = progressOf([list]);

  return (
    <ListPage
      header={
        <>
          <TopBar title={list.title} />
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
      outro={
        <>
          <EarlierVersionsLink id={list.id} />
          <DeleteButton record={list} thing="checklist" onDeleted={navigation.goBack} />
        </>
      }
    />
  );
}
