import type { ReactElement } from "react";

import { type LightQuery, useLight } from "@/hooks/useLight";
import { dotted } from "@/utils/text";

import { Icon } from "../Icon";
import { Row, Stack } from "../Stack";
import { Caption } from "../Txt";

export function LightLine(query: LightQuery): ReactElement | null {
  const words = useLight(query);
  if (!words) return null;
  return (
    <Row role="group" aria-label="Light">
      <Icon name="sunny" size={19} color="link" />
      <Stack fill>
        <Caption>{dotted(words.sunInBrief, words.where)}</Caption>
        {words.golden ? <Caption>{words.golden}</Caption> : null}
      </Stack>
    </Row>
  );
}
