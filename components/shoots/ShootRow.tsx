import type { ReactElement } from "react";

import type { Shoot } from "@/domain/records";
import { firstStart } from "@/domain/shoots/shootList";
import { isActive } from "@/domain/shoots/status";
import { useFormats } from "@/hooks/useFormats";
import { useShootFacts } from "@/hooks/useShootFacts";
import { capitalised, dotted, spoken } from "@/utils/text";

import { DatedRow } from "./DatedRow";
import { StatusTags } from "./StatusTags";

interface ShootRowProps {
  shoot: Shoot;
  onOpen(shootId: string): void;
  /** Which amount stands at the right. */
  figure?: "total" | "remaining";
  selected?: boolean;
  /** On a client's own page, where the name would only repeat. */
  titledByType?: boolean;
  /** Two lines, without chips or an amount of 0. */
  brief?: boolean;
  found?: string;
}

export function ShootRow({
  shoot,
  onOpen,
  figure = "total",
  selected,
  titledByType,
  brief,
  found,
}: ShootRowProps): ReactElement {
  const formats = useFormats();
  const { clientName, typeName, status, balance } = useShootFacts(shoot);
  const cancelled = !isActive(shoot);
  return (
    <DatedRow
      day={shoot.date}
      title={titledByType ? typeName : clientName}
      about={dotted(
        brief && cancelled && capitalised(status),
        titledByType ? formats.time(firstStart(shoot)) : typeName,
        shoot.location,
      )}
      found={found}
      amount={brief && balance[figure] === 0 ? undefined : formats.money(balance[figure])}
      struck={cancelled}
      selected={selected}
      onPress={() => onOpen(shoot.id)}
      spokenEnd={spoken(status, balance.status)}
    >
      {!brief && <StatusTags status={status} payment={balance.status} />}
    </DatedRow>
  );
}
