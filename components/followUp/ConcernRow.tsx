import type { ReactElement } from "react";

import { clientNameOf } from "@/domain/clients/clientList";
import type { Surroundings } from "@/domain/describe";
import type { Concern } from "@/domain/followUp/attention";
import { deadlineInWords } from "@/domain/followUp/delivery";
import { dueDateOf } from "@/domain/followUp/terms";
import { typeOf } from "@/domain/shoots/shootTypes";
import { useSurroundings } from "@/hooks/useSurroundings";
import { dotted } from "@/utils/text";

import { IconRow } from "../IconRow";
import { NudgeButton } from "./NudgeButton";

const ICONS = {
  balance: "wallet",
  deposit: "cash",
  delivery: "images",
  completion: "checkmark-circle",
} as const;

function inWords(concern: Concern, { studio, formats, today }: Surroundings): string {
  const { shoot } = concern;
  switch (concern.about) {
    case "balance":
      return `${formats.money(concern.amount)} overdue since ${formats.shortDay(dueDateOf(shoot))}`;
    case "deposit":
      return `${formats.money(concern.amount)} of the deposit is missing`;
    case "delivery":
      return dotted(deadlineInWords(concern.deadline, today, formats), typeOf(studio, shoot).name);
    case "completion":
      return `${formats.shortDay(shoot.date)} is not marked completed`;
  }
}

export function ConcernRow({
  concern,
  onOpen,
}: {
  concern: Concern;
  onOpen(shootId: string): void;
}): ReactElement {
  const around = useSurroundings();
  const { shoot, about } = concern;
  return (
    <IconRow
      icon={ICONS[about]}
      title={clientNameOf(around.studio, shoot)}
      detail={inWords(concern, around)}
      onPress={() => onOpen(shoot.id)}
      control={about === "balance" && <NudgeButton key={shoot.id} shoot={shoot} />}
    />
  );
}
