import type { ReactElement } from "react";

import { AddItemBox } from "@/components/checklists/AddItemBox";
import { ChecklistBar } from "@/components/checklists/ChecklistBar";
import { TaskRow } from "@/components/checklists/TaskRow";
import { Meter } from "@/components/Meter";
import { NothingHere } from "@/components/NothingHere";
import { GonePage } from "@/components/page/GonePage";
import { ListPage } from "@/components/page/ListPage";
import { RunSheetPage } from "@/components/runSheets/RunSheetPage";
import { Row, Stack } from "@/components/Stack";
import { EarlierVersionsLink } from "@/components/sync/EarlierVersionsLink";
import { Caption } from "@/components/Txt";
import { liveItems, progressInWords, progressOf } from "@/domain/checklists/items";
import { isRunSheet } from "@/domain/runSheets/rows";
import { useStudio } from "@/hooks/usePlanner";
import type { RouteProps } from "@/navigation/routes";

export function ShootChecklistScreen({ route }: RouteProps<"ShootChecklist">): ReactElement {
  const studio = useStudio();
  const list = studio.shootChecklist.get(route.params.id);
  if (!list) return <GonePage thing="checklist" />;
  const shoot = studio.shoot.get(list.shootId);
  if (shoot && isRunSheet(list)) return <RunSheetPage list={list} shoot={shoot} />;
  const progress = progressOf([list]);

  return (
    <ListPage
      header={
        <>
          <ChecklistBar list={list} thing="checklist" />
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
