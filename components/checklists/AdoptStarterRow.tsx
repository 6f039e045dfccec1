import type { ReactElement } from "react";

import { adoptStarter, type Starter } from "@/domain/checklists/starters";
import { perform } from "@/store/perform";

import { RowCard } from "../FlatCard";
import { IconRow } from "../IconRow";

/** Offered once one shoot has taken the suggested items. */
export function AdoptStarterRow({ starter }: { starter: Starter }): ReactElement {
  const { name } = starter.type;
  return (
    <RowCard>
      <IconRow
        icon="repeat"
        title="Add to new bookings"
        detail={`Every ${name} shoot gets a copy`}
        onPress={() => perform(adoptStarter(starter), `New ${name} bookings get this list`)}
      />
    </RowCard>
  );
}
