import type { ReactElement } from "react";

import { type LightQuery, useLight } from "@/hooks/useLight";
import { dotted } from "@/utils/text";

import { Icon } from "../Icon";
import { Inline } from "../Stack";
import { Caption } from "../Txt";

export function LightLine(query: LightQuery): ReactElement | null {
  const words = useLight(query);
  if (!words) return null;
  return (
    <Inline role="group" aria-label="Light">
      <Icon name="sunny" size={19} color="link" />
      <Caption fill>{dotted(words.sun, words.golden, words.where)}</Caption>
    </Inline>
  );
}
