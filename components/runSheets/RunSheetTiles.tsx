import { type ReactElement, useState } from "react";

import { delayInWords, stillToCome } from "@/domain/runSheets/delays";
import type { RunSheet } from "@/domain/runSheets/rows";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useNow } from "@/hooks/useClock";

import { ActionTiles } from "../ActionTiles";
import { HandoutSheet } from "./HandoutSheet";
import { LateSheet, USUAL_DELAY } from "./LateSheet";

export function RunSheetTiles({ list, shoot }: RunSheet): ReactElement {
  const navigation = useAppNavigation();
  const [sheet, setSheet] = useState<"late" | "share">();
  const close = (): void => setSheet(undefined);
  const now = useNow();
  const canMove = stillToCome(list, shoot, now, USUAL_DELAY).length > 0;
  return (
    <>
      <ActionTiles
        tiles={[
          {
            label: "People",
            icon: "people",
            onPress: () => navigation.navigate("People", { id: shoot.id }),
          },
          {
            label: delayInWords(shoot, now).action,
            icon: "time",
            onPress: canMove && (() => setSheet("late")),
          },
          { label: "Share", icon: "share", onPress: () => setSheet("share") },
        ]}
      />
      {sheet === "late" && <LateSheet list={list} shoot={shoot} onClose={close} />}
      {sheet === "share" && <HandoutSheet list={list} shoot={shoot} onClose={close} />}
    </>
  );
}
