import { type ReactElement, useState } from "react";

import { isInRound } from "@/domain/messages/fitting";
import type { Shoot } from "@/domain/records";
import { useInitialValue } from "@/hooks/useInitialValue";
import { useStudio } from "@/hooks/usePlanner";

import { ShootMessageSheet } from "./ShootMessageSheet";

interface MessageRoundProps {
  shoots: Shoot[];
  messageId?: string;
  itemIds?: string[];
  startAt?: number;
  onClose(): void;
}

/** Writes to each shoot's client in turn. Each gets the message that fits, until one is picked for all. */
export function MessageRound({
  shoots,
  messageId,
  itemIds,
  startAt = 0,
  onClose,
}: MessageRoundProps): ReactElement | null {
  const studio = useStudio();
  const queue = useInitialValue(() => shoots);
  const [{ position, chosenId }, setTurn] = useState({ position: startAt, chosenId: messageId });
  const shoot = queue[position];
  if (!shoot) return null;

  function onNext(pickedId: string | undefined): void {
    const id = pickedId ?? chosenId;
    const next = queue.findIndex((each, place) => place > position && isInRound(studio, each, id));
    if (next < 0) onClose();
    else setTurn({ position: next, chosenId: id });
  }

  return (
    <ShootMessageSheet
      key={shoot.id}
      shoot={studio.shoot.get(shoot.id) ?? shoot}
      messageId={chosenId}
      itemIds={itemIds}
      turn={
        queue.length > 1 ? { position: `${position + 1} of ${queue.length}`, onNext } : undefined
      }
      onClose={onClose}
    />
  );
}
