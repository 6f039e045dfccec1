import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import { space } from "@/constants/theme";
import { shownStatusOf } from "@/domain/enquiries/postponed";
import { balanceOf, paymentsOf, sumOfAmounts } from "@/domain/payments/balance";
import { nameOfTotal } from "@/domain/payments/bill";
import { standingOf } from "@/domain/payments/due";
import { standingInWords } from "@/domain/payments/dueInWords";
import { OVER_REFUNDED } from "@/domain/payments/paymentEdits";
import type { Shoot } from "@/domain/records";
import { isActive } from "@/domain/shoots/status";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useNow } from "@/hooks/useClock";
import { useSurroundings } from "@/hooks/useSurroundings";

import { Callout } from "../Callout";
import { FlatCard } from "../FlatCard";
import { NudgeButton } from "../followUp/NudgeButton";
import { LinkButton } from "../LinkButton";
import { Meter } from "../Meter";
import { PillButton } from "../PillButton";
import { Row, Stack } from "../Stack";
import { Caption, Txt } from "../Txt";
import { ExtraSheet } from "./ExtraSheet";
import { LikelyDouble } from "./LikelyDouble";
import { RecordPaymentButton } from "./RecordPaymentButton";

export function MoneyCard({ shoot }: { shoot: Shoot }): ReactElement {
  const navigation = useAppNavigation();
  const around = useSurroundings();
  const { studio, formats } = around;
  const { money } = formats;
  const balance = balanceOf(studio, shoot);
  const waived = balance.remaining > 0 && !isActive(shoot);
  const standing = standingOf(studio, shoot, useNow());
  const isLate = standing.overdue > 0 || standing.lateDeposit > 0;
  const due = standingInWords(standing, balance.remaining, around);
  const hasMoney = balance.total > 0 || balance.paidAmount > 0;
  const [selling, setSelling] = useState(false);

  return (
    <FlatCard role="group" aria-label="Money" style={styles.card}>
      <Stack gap="sm">
        <View role="group" aria-label="Remaining balance">
          <Row>
            <Caption style={styles.words}>Remaining balance</Caption>
            <View style={styles.link}>
              <LinkButton
                leadsOn
                label="Details"
                spokenAs="Details, money"
                onPress={() => navigation.navigate("Money", { id: shoot.id })}
              />
            </View>
          </Row>
          <Txt variant="hero" struck={waived} style={styles.figure}>
            {money(balance.remaining)}
          </Txt>
          {due ? (
            <Row>
              <Caption color={isLate ? "error" : "quiet"} style={styles.words}>
                {due}
              </Caption>
              {isLate && (
                <View style={styles.link}>
                  <NudgeButton shoot={shoot} />
                </View>
              )}
            </Row>
          ) : null}
          {waived && <Caption>{`Not owed, as it is ${shownStatusOf(studio, shoot)}`}</Caption>}
          {balance.overpaid > 0 && (
            <Txt variant="control" color="link">{`Overpaid by ${money(balance.overpaid)}`}</Txt>
          )}
        </View>
        {balance.total > 0 && <Meter part={balance.received} whole={balance.total} />}
        <Row wrap apart>
          {hasMoney && <Caption>{`Paid ${money(balance.paidAmount)}`}</Caption>}
          {hasMoney && <Caption>{`Deposit ${money(balance.deposit)}`}</Caption>}
          <Caption>{`${nameOfTotal(shoot, balance.total)} ${money(balance.total)}`}</Caption>
        </Row>
      </Stack>
      {sumOfAmounts(paymentsOf(studio, shoot.id)) < 0 && (
        <Callout tone="caution">{OVER_REFUNDED}</Callout>
      )}
      <LikelyDouble shootId={shoot.id} />
      {balance.overpaid > 0 && isActive(shoot) && (
        <PillButton label="Record what was sold" onPress={() => setSelling(true)} />
      )}
      <RecordPaymentButton shoot={shoot} />
      {selling && <ExtraSheet task={{ shoot }} onClose={() => setSelling(false)} />}
    </FlatCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.snug },
  words: { flex: 1 },
  // No wider than its digits, so that it covers neither link's target.
  figure: { alignSelf: "flex-start" },
  // A link's target is taller than the caption beside it.
  link: { marginVertical: -space.snug },
});
