import type { ReactElement } from "react";

import { doubleInWords, keepBoth, likelyDoubleOf } from "@/domain/payments/doubles";
import { removePayment } from "@/domain/payments/paymentEdits";
import { useSurroundings } from "@/hooks/useSurroundings";
import { perform } from "@/store/perform";

import { Callout } from "../Callout";
import { LinkButton } from "../LinkButton";
import { Row, Stack } from "../Stack";

export function LikelyDouble({ shootId }: { shootId: string }): ReactElement | null {
  const { studio, formats } = useSurroundings();
  const double = likelyDoubleOf(studio, shootId);
  if (!double) return null;
  return (
    <Stack>
      <Callout tone="caution">{`${doubleInWords(double, formats)}.`}</Callout>
      <Row wrap gap="xl">
        <LinkButton
          label="Delete one"
          onPress={() => perform(removePayment(double), "Payment deleted")}
        />
        <LinkButton label="Keep both" onPress={() => perform(keepBoth(double), "Both are kept")} />
      </Row>
    </Stack>
  );
}
