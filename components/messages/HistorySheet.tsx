import type { ReactElement } from "react";

import { sendingInWords, takeBack } from "@/domain/messages/sentMessages";
import type { SentMessage } from "@/domain/records";
import { useSurroundings } from "@/hooks/useSurroundings";
import { perform } from "@/store/perform";
import { onLines, spoken } from "@/utils/text";

import { RowCard } from "../FlatCard";
import { IconRow } from "../IconRow";
import { LinkButton } from "../LinkButton";
import { Sheet } from "../Sheet";

const ICONS = { text: "chatbubble", email: "mail", share: "share", copy: "copy" } as const;

interface HistorySheetProps {
  history: SentMessage[];
  onClose(): void;
}

export function HistorySheet({ history, onClose }: HistorySheetProps): ReactElement {
  const { formats, today } = useSurroundings();
  async function forget({ id }: SentMessage): Promise<void> {
    if ((await perform(takeBack(id), "Marked as not sent")) && history.length === 1) onClose();
  }
  return (
    <Sheet title="History" onClose={onClose}>
      <RowCard>
        {history.map((sent) => (
          <IconRow
            key={sent.id}
            icon={ICONS[sent.channel]}
            title={sent.title}
            detail={onLines(formats.moment(sent.sentAt, today), sendingInWords(sent))}
            control={
              !sent.confirmed && (
                <LinkButton
                  label="Take back"
                  spokenAs={spoken("Take back", sent.title, formats.moment(sent.sentAt, today))}
                  onPress={() => forget(sent)}
                />
              )
            }
          />
        ))}
      </RowCard>
    </Sheet>
  );
}
