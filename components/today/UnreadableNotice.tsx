import type { ReactElement } from "react";

import { usePlanner } from "@/hooks/usePlanner";
import { counted } from "@/utils/text";

import { Callout } from "../Callout";

export function UnreadableNotice(): ReactElement | null {
  const count = usePlanner(({ studio, garbledRows }) => garbledRows + studio.damaged.rows().length);
  if (count === 0) return null;
  return (
    <Callout tone="caution">
      {`${counted(count, "saved entry", "saved entries")} can't be read, so lists and totals may be incomplete. Nothing has been removed.`}
    </Callout>
  );
}
