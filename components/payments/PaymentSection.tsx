import { type ReactElement, useState } from "react";
import { View } from "react-native";

import type { Shoot } from "@/domain/records";
import { isActive } from "@/domain/shoots/status";
import { useFormats } from "@/hooks/useFormats";
import { useShootFacts } from "@/hooks/useShootFacts";

import { Card } from "../Card";
import { Meter } from "../Meter";
import { Pill } from "../Pill";
import { Section } from "../Section";
import { Inline, Stack } from "../Stack";
import { Caption, Txt } from "../Txt";
import { RecordPaymentSheet } from "./RecordPaymentSheet";

export function PaymentSection({ shoot }: { shoot: Shoot }): ReactElement {
  const { money } = useFormats();
  const { balance } = useShootFacts(shoot);
  const [recording, setRecording] = useState(false);
  const waived = !isActive(shoot) && balance.remaining > 0;
  return (
    <Section title="Payment">
      <Card>
        <Stack gap="md">
          <Stack gap="sm">
            <View role="group" aria-label="Remaining balance">
              <Caption>Remaining balance</Caption>
              <Txt variant="hero" maxFontSizeMultiplier={1.2} struck={waived}>
                {money(balance.remaining)}
              </Txt>
              {waived && <Caption>Cancelled, so this is not counted as owed.</Caption>}
              {balance.overpaid > 0 && (
                <Txt variant="control" color="link">{`Overpaid by ${money(balance.overpaid)}`}</Txt>
              )}
            </View>
            <Meter part={balance.received} whole={balance.price} />
            <Inline wrap apart>
              <Caption>{`Paid ${money(balance.paid)}`}</Caption>
              <Caption>{`Deposit ${money(balance.deposit)}`}</Caption>
              <Caption>{`Price ${money(balance.price)}`}</Caption>
            </Inline>
          </Stack>
          <Pill
            main={balance.remaining > 0 && !waived}
            label="Record payment"
            onPress={() => setRecording(true)}
          />
        </Stack>
      </Card>
      {recording && <RecordPaymentSheet shoot={shoot} onClose={() => setRecording(false)} />}
    </Section>
  );
}
