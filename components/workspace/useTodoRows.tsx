import { type ReactElement, type ReactNode, useState } from "react";

import { startKey } from "@/domain/shoots/shootList";
import { whoseSteps } from "@/domain/steps/stepsInWords";
import type { Now } from "@/domain/time";
import type { StepGroup, Todo } from "@/domain/workspace/todos";
import { useStudio } from "@/hooks/usePlanner";
import { sortedBy } from "@/utils/collections";

import { MessageRound } from "../messages/MessageRound";
import { ReminderRow } from "./ReminderRow";
import { RowsSheet } from "./RowsSheet";
import { StepRow } from "./StepRow";

interface TodoRows {
  rowOf(todo: Todo, look?: { oneLine: boolean; control: ReactNode }): ReactElement;
  /** What the rows open. It stands outside them, since a tick can take its row away. */
  sheets: ReactNode;
}

export function useTodoRows(todos: Todo[], now: Now): TodoRows {
  const studio = useStudio();
  const [openId, setOpenId] = useState<string>();
  const [writing, setWriting] = useState<StepGroup["steps"]>();
  const group = openId ? todos.find(({ id }) => id === openId) : undefined;
  if (openId && !group) setOpenId(undefined);

  return {
    rowOf: (todo, look) =>
      todo.kind === "reminder" ? (
        <ReminderRow {...look} reminder={todo} />
      ) : (
        <StepRow
          {...look}
          steps={todo.steps}
          now={now}
          onWrite={setWriting}
          onOpenGroup={() => setOpenId(todo.id)}
        />
      ),
    sheets: (
      <>
        {group?.kind === "steps" && (
          <RowsSheet
            title={group.steps[0].item.text}
            subtitle={whoseSteps(studio, group.steps)}
            items={sortedBy(group.steps, ({ shoot, list }) => startKey(shoot) + list.id)}
            keyOf={({ list, item }) => list.id + item.id}
            renderRow={(step) => <StepRow inGroup steps={[step]} now={now} onWrite={setWriting} />}
            onClose={() => setOpenId(undefined)}
          />
        )}
        {writing && (
          <MessageRound
            shoots={sortedBy(new Set(writing.map(({ shoot }) => shoot)), startKey)}
            messageId={writing[0].item.messageId}
            itemIds={writing.map(({ item }) => item.id)}
            onClose={() => setWriting(undefined)}
          />
        )}
      </>
    ),
  };
}
