import { type ReactElement, useState } from "react";

import { AddItemBox } from "@/components/checklists/AddItemBox";
import { AdoptStarterRow } from "@/components/checklists/AdoptStarterRow";
import { ChecklistBar } from "@/components/checklists/ChecklistBar";
import { TaskRow } from "@/components/checklists/TaskRow";
import { useListSteps } from "@/components/checklists/useListSteps";
import { Meter } from "@/components/Meter";
import { NothingHere } from "@/components/NothingHere";
import { GonePage } from "@/components/page/GonePage";
import { ListPage } from "@/components/page/ListPage";
import { RunSheetPage } from "@/components/runSheets/RunSheetPage";
import { Row, Stack } from "@/components/Stack";
import { EarlierVersionsLink } from "@/components/sync/EarlierVersionsLink";
import { Caption } from "@/components/Txt";
import { liveItems, progressInWords, progressOf } from "@/domain/checklists/items";
import { fillWithSuggested, starterOf } from "@/domain/checklists/starters";
import { isRunSheet } from "@/domain/runSheets/rows";
import { useStudio } from "@/hooks/usePlanner";
import type { RouteProps } from "@/navigation/routes";
import { perform } from "@/store/perform";

export function ShootChecklistScreen({ route }: RouteProps<"ShootChecklist">): ReactElement {
  const studio = useStudio();
  const [tookSuggested, setTookSuggested] = useState(false);
  const list = studio.shootChecklist.get(route.params.id);
  const steps = useListSteps(list);
  if (!list) return <GonePage thing="checklist" />;
  const shoot = studio.shoot.get(list.shootId);
  if (shoot && isRunSheet(list)) return <RunSheetPage list={list} shoot={shoot} steps={steps} />;
  const progress = progressOf([list]);
  const starter = starterOf(studio, list.templateId);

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
          {steps.sheet}
        </>
      }
      items={liveItems(list)}
      cardOf={({ dueDays }) => (typeof dueDays === "number" ? "steps" : "things")}
      renderRow={(item) => (
        <TaskRow
          list={list}
          item={item}
          detail={steps.dayOf(item)}
          onWrite={() => steps.write(item)}
        />
      )}
      intro={
        tookSuggested &&
        progress.all > 0 &&
        starter?.isEmpty && <AdoptStarterRow starter={starter} />
      }
      empty={
        <NothingHere
          icon="checkbox"
          title="Nothing on this list"
          sentence="Items that you add here are for this shoot only."
          action={
            starter && {
              label: "Use suggested items",
              onPress: async () =>
                setTookSuggested(await perform(fillWithSuggested(list, starter), "Items added")),
            }
          }
        />
      }
      outro={<EarlierVersionsLink id={list.id} />}
    />
  );
}
