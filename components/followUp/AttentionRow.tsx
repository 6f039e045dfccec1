import type { ReactElement } from "react";

import { clientNameOf } from "@/domain/clients/clientList";
import type { Surroundings } from "@/domain/describe";
import type { AttentionItem } from "@/domain/followUp/attention";
import { deadlineInWords } from "@/domain/followUp/delivery";
import { dueDateOf } from "@/domain/followUp/terms";
import { doubleInWords } from "@/domain/payments/doubles";
import { typeOf } from "@/domain/shoots/shootTypes";
import { useSurroundings } from "@/hooks/useSurroundings";
import { dotted } from "@/utils/text";

import { IconRow } from "../IconRow";
import { NudgeButton } from "./NudgeButton";

const ICONS = {
  balance: "wallet",
  deposit: "cash",
  delivery: "images",
  double: "copy",
  completion: "checkmark-circle",
} as const;

function inWords(item: AttentionItem, { studio, formats, today }: Surroundings): string {
  const { shoot } = item;
  switch (item.about) {
    case "balance":
      return `${formats.money(item.amount)} overdue since ${formats.shortDay(dueDateOf(shoot))}`;
    case "deposit":
      return `${formats.money(item.amount)} of the deposit is missing`;
    case "delivery":
      return dotted(deadlineInWords(item.deadline, today, formats), typeOf(studio, shoot).name);
    case "double":
      return doubleInWords(item.payment, formats);
    case "completion":
      return `${formats.shortDay(shoot.date)} is not marked completed`;
  }
}

export function AttentionRow({
  item,
  onOpen,
}: {
  item: AttentionItem;
  onOpen(shootId: string): void;
}): ReactElement {
  const around = useSurroundings();
  const { shoot, about } = item;
  return (
    <IconRow
      icon={ICONS[about]}
      title={clientNameOf(around.studio, shoot)}
      detail={inWords(item, around)}
      onPress={() => onOpen(shoot.id)}
      control={about === "balance" && <NudgeButton key={shoot.id} shoot={shoot} />}
    />
  );
}
