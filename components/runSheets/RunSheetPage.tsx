import { type ReactElement, use } from "react";

import { progressOn } from "@/domain/runSheets/progress";
import type { RunSheet } from "@/domain/runSheets/rows";
import { entriesOf, type SheetEntry } from "@/domain/runSheets/sunRows";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useNow } from "@/hooks/useClock";
import { useFormats } from "@/hooks/useFormats";
import { useInitialValue } from "@/hooks/useInitialValue";
import { useStudio } from "@/hooks/usePlanner";

import { ChecklistBar } from "../checklists/ChecklistBar";
import type { ListSteps } from "../checklists/useListSteps";
import { LargeText } from "../LargeText";
import { LinkButton } from "../LinkButton";
import { ListPage } from "../page/ListPage";
import { LinksUnderCard } from "../payments/LinksUnderCard";
import { EarlierVersionsLink } from "../sync/EarlierVersionsLink";
import { RunSheetTiles } from "./RunSheetTiles";
import { SunLine, TaskLine } from "./SheetLines";

export function RunSheetPage({
  list,
  shoot,
  steps,
}: RunSheet & { steps: ListSteps }): ReactElement {
  const navigation = useAppNavigation();
  const entries = entriesOf(useStudio(), list, shoot, useFormats());
  const current = progressOn(list, shoot, useNow())?.current;
  // Only on opening, so that the list never moves under a finger.
  const openedAt = useInitialValue(() => current);
  // With large text they scroll away, or few rows would be in sight.
  const tiles = <RunSheetTiles list={list} shoot={shoot} />;
  const large = use(LargeText);

  return (
    <ListPage<SheetEntry>
      header={
        <>
          <ChecklistBar list={list} thing="run sheet" />
          {!large && tiles}
          {steps.sheet}
        </>
      }
      intro={large && tiles}
      items={entries}
      scrollTo={openedAt}
      renderRow={(entry) =>
        "ofSun" in entry ? (
          <SunLine row={entry} />
        ) : (
          <TaskLine
            list={list}
            shoot={shoot}
            item={entry}
            isNow={entry === current}
            day={steps.dayOf(entry)}
            onWrite={() => steps.write(entry)}
          />
        )
      }
      outro={
        <>
          <LinksUnderCard>
            <LinkButton
              icon="add-circle"
              label="Add or paste"
              onPress={() => navigation.navigate("AddRows", { id: list.id })}
            />
          </LinksUnderCard>
          <EarlierVersionsLink id={list.id} />
        </>
      }
    />
  );
}
