import { type ReactElement, useState } from "react";

import { openTimesOf } from "@/domain/messages";
import { familiesToCome } from "@/domain/miniDays/lineUp";
import { openSlotsOf } from "@/domain/miniDays/miniDays";
import type { MiniDay } from "@/domain/records";
import { useSurroundings } from "@/hooks/useSurroundings";
import { askAndCompleteAll } from "@/store/miniDayActions";

import { ActionTiles, type Tile } from "../ActionTiles";
import { MessageSheet } from "../MessageSheet";
import { MiniDelaySheet } from "./MiniDelaySheet";

export function MiniDayTiles({ day }: { day: MiniDay }): ReactElement {
  const { studio, formats, today } = useSurroundings();
  const [openTimes, setOpenTimes] = useState<string>();
  const [isLate, setIsLate] = useState(false);
  const waiting = familiesToCome(studio, day);
  const tiles: Tile[] = [
    {
      label: "Running late",
      icon: "time",
      onPress: day.date === today && waiting.length > 0 && (() => setIsLate(true)),
    },
    {
      label: "Complete all",
      icon: "checkmark-done",
      onPress: day.date <= today && waiting.length > 0 && (() => askAndCompleteAll(waiting)),
    },
    {
      label: "Open times",
      icon: "share",
      onPress:
        day.date >= today &&
        openSlotsOf(studio, day).length > 0 &&
        (() => setOpenTimes(openTimesOf(studio, day, Date.now(), formats))),
    },
  ];
  return (
    <>
      {tiles.some(({ onPress }) => onPress) && <ActionTiles tiles={tiles} />}
      {isLate && <MiniDelaySheet day={day} onClose={() => setIsLate(false)} />}
      {openTimes && (
        <MessageSheet
          title="Open times"
          message={openTimes}
          onClose={() => setOpenTimes(undefined)}
        />
      )}
    </>
  );
}
