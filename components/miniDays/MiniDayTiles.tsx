import { type ReactElement, useState } from "react";

import { firstNotWrittenTo } from "@/domain/messages/fitting";
import { familiesToCome } from "@/domain/miniDays/lineUp";
import { openSlotsOf, shootsOfMiniDay } from "@/domain/miniDays/miniDays";
import { openTimesOf } from "@/domain/miniDays/openTimes";
import type { MiniDay } from "@/domain/records";
import { isActive } from "@/domain/shoots/status";
import { useSurroundings } from "@/hooks/useSurroundings";
import { askAndCompleteAll } from "@/store/miniDayActions";

import { ActionTiles, type Tile } from "../ActionTiles";
import { MessageOffer } from "../messages/MessageOffer";
import { MessageRound } from "../messages/MessageRound";
import { MessageSheet } from "../MessageSheet";
import { MiniDelaySheet } from "./MiniDelaySheet";

export function MiniDayTiles({ day }: { day: MiniDay }): ReactElement {
  const { studio, formats, today } = useSurroundings();
  const [openTimes, setOpenTimes] = useState<string>();
  const [isLate, setIsLate] = useState(false);
  const [isWriting, setIsWriting] = useState(false);
  const waiting = familiesToCome(studio, day);
  const families = shootsOfMiniDay(studio, day).filter(isActive);
  const tiles: Tile[] = [
    {
      label: "Message",
      icon: "chatbubbles",
      onPress: families.length > 0 && (() => setIsWriting(true)),
    },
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
      <MessageOffer key={day.id} shoots={families} />
      {isWriting && (
        <MessageRound
          shoots={families}
          startAt={firstNotWrittenTo(studio, families, today)}
          onClose={() => setIsWriting(false)}
        />
      )}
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
