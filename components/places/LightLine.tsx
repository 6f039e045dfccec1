import type { ReactElement } from "react";

import { type LightQuery, useLight } from "@/hooks/useLight";
import { dotted } from "@/utils/text";

import { Icon } from "../Icon";
import { Inline, Stack } from "../Stack";
import { Caption } from "../Txt";

export function LightLine(query: LightQuery): ReactElement | null {
  const words = useLight(query);
  if (!words) return null;
  return (
    <Inline role="group" aria-label="Light">
      <Icon name="sunny" size={19} color="link" />
      <Stack fill>
        <Caption numberOfLines={2}>{dotted(words.sunInBrief, words.where)}</Caption>
        {words.golden ? <Caption>{words.golden}</Caption> : null}
      </Stack>
    </Inline>
  );
}
