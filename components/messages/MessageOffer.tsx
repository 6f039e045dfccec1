import { type ReactElement, useState } from "react";

import { clientNameOf } from "@/domain/clients/clientList";
import { offeredMessageId } from "@/domain/messages/fitting";
import type { Shoot } from "@/domain/records";
import { useInitialValue } from "@/hooks/useInitialValue";
import { useSurroundings } from "@/hooks/useSurroundings";
import { groupBy } from "@/utils/collections";

import { RowCard } from "../FlatCard";
import { IconRow } from "../IconRow";
import { MessageRound } from "./MessageRound";

/** A row for the shoots that were just booked, moved or delivered. It leaves the toast to Undo. */
export function MessageOffer({ shoots }: { shoots: Shoot[] }): ReactElement {
  const { studio, today } = useSurroundings();
  const asOpened = useInitialValue(() => new Map(shoots.map((shoot) => [shoot.id, shoot])));
  const [round, setRound] = useState<{ messageId: string; shoots: Shoot[] }>();
  // A family that has just been moved to another day is no longer among the shoots.
  const ids = new Set([...shoots.map(({ id }) => id), ...asOpened.keys()]);
  const byMessage = groupBy(
    [...ids].flatMap((id) => studio.shoot.get(id) ?? []),
    (shoot) => offeredMessageId(studio, shoot, asOpened.get(shoot.id), today) ?? "",
  );
  return (
    <>
      <RowCard>
        {Array.from(byMessage, ([messageId, waiting]) => {
          const [message, first] = [studio.message.get(messageId), waiting[0]];
          if (!message || !first) return null;
          return (
            <IconRow
              key={messageId}
              icon="paper-plane"
              title={`Send “${message.title}”`}
              detail={`To ${waiting.length > 1 ? `${waiting.length} families` : clientNameOf(studio, first)}`}
              onPress={() => setRound({ messageId, shoots: waiting })}
            />
          );
        })}
      </RowCard>
      {round && <MessageRound {...round} onClose={() => setRound(undefined)} />}
    </>
  );
}
