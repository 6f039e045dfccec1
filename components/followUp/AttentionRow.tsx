import type { ReactElement, ReactNode } from "react";

import { clientNameOf } from "@/domain/clients/clientList";
import { attentionInWords, type AttentionItem, isAboutMoney } from "@/domain/followUp/attention";
import { ATTENTION_KINDS } from "@/domain/followUp/attentionKinds";
import { remindedInWords } from "@/domain/messages/sentMessages";
import { useSurroundings } from "@/hooks/useSurroundings";
import { dotted, onLines } from "@/utils/text";

import { IconRow } from "../IconRow";

interface AttentionRowProps {
  item: AttentionItem;
  secondLine?: string;
  onOpen(shootId: string): void;
  /** Buttons at the right. */
  children?: ReactNode;
}

export function AttentionRow({
  item,
  secondLine,
  onOpen,
  children,
}: AttentionRowProps): ReactElement {
  const around = useSurroundings();
  const { shoot, about, returnsOn } = item;
  return (
    <IconRow
      icon={ATTENTION_KINDS[about].icon}
      title={clientNameOf(around.studio, shoot)}
      detail={onLines(
        dotted(
          returnsOn && `Until ${around.formats.shortDay(returnsOn)}`,
          attentionInWords(item, around),
          isAboutMoney(item) && remindedInWords(shoot, around),
        ),
        secondLine,
      )}
      onPress={() => onOpen(shoot.id)}
      control={children}
    />
  );
}
