import type { ReactElement, ReactNode } from "react";

import { clientNameOf } from "@/domain/clients/clientList";
import {
  attentionInWords,
  type AttentionItem,
  isAboutMoney,
  recordOf,
} from "@/domain/followUp/attention";
import { ATTENTION_KINDS } from "@/domain/followUp/attentionKinds";
import { remindedInWords } from "@/domain/messages/sentMessages";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useSurroundings } from "@/hooks/useSurroundings";
import { dotted, onLines } from "@/utils/text";

import { IconRow } from "../IconRow";

const PAGES = { shoot: "Shoot", enquiry: "Enquiry" } as const;

interface AttentionRowProps {
  item: AttentionItem;
  secondLine?: string;
  /** Buttons at the right. */
  children?: ReactNode;
}

export function AttentionRow({ item, secondLine, children }: AttentionRowProps): ReactElement {
  const navigation = useAppNavigation();
  const around = useSurroundings();
  const [{ about, returnsOn }, record] = [item, recordOf(item)];
  const page = about === "billedTwice" ? "Money" : PAGES[record.kind];
  return (
    <IconRow
      icon={ATTENTION_KINDS[about].icon}
      title={clientNameOf(around.studio, record)}
      detail={onLines(
        dotted(
          returnsOn && `Until ${around.formats.shortDay(returnsOn)}`,
          attentionInWords(item, around),
          isAboutMoney(item) && remindedInWords(item.shoot, around),
        ),
        secondLine,
      )}
      onPress={() => navigation.navigate(page, { id: record.id })}
      wholeDetail={Boolean(secondLine)}
      control={children}
    />
  );
}
