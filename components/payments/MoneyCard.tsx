import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { space } from "@/constants/theme";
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
import { Row, Stack } from "../Stack";
import { Caption, Txt } from "../Txt";
import { LikelyDouble } from "./LikelyDouble";
import { RecordPaymentButton } from "./RecordPaymentButton";

export function MoneyCard({ shoot }: { shoot: Shoot }): ReactElement {
  const navigation = useAppNavigation();
  const { studio, formats } = useSurroundings();
  const { money } = formats;
  const balance = balanceOf(studio, shoot);
  const waived = balance.remaining > 0 && !isActive(shoot);
  const standing = standingOf(studio, shoot, useNow());
  const isLate = standing.overdue > 0 || standing.lateDeposit > 0;
  const due = standingInWords(standing, balance.remaining, formats);

  return (
    <FlatCard role="group" aria-label="Money" style={styles.card}>
      <Stack gap="sm">
        <Row wrap apart style={styles.top}>
          <View role="group" aria-label="Remaining balance" style={styles.figure}>
            <Caption>Remaining balance</Caption>
            <Txt variant="hero" struck={waived}>
              {money(balance.remaining)}
            </Txt>
            {due ? <Caption color={isLate ? "error" : "quiet"}>{due}</Caption> : null}
            {waived && <Caption>Not owed, as it is cancelled</Caption>}
            {balance.overpaid > 0 && (
              <Txt variant="control" color="link">{`Overpaid by ${money(balance.overpaid)}`}</Txt>
            )}
          </View>
          <View style={styles.links}>
            <LinkButton
              leadsOn
              label="Details"
              spokenAs="Details, money"
              onPress={() => navigation.navigate("Money", { id: shoot.id })}
            />
            {isLate && <NudgeButton shoot={shoot} />}
          </View>
        </Row>
        <Meter part={balance.received} whole={balance.total} />
        <Row wrap apart>
          <Caption>{`Paid ${money(balance.paidAmount)}`}</Caption>
          <Caption>{`Deposit ${money(balance.deposit)}`}</Caption>
          <Caption>{`${nameOfTotal(shoot, balance.total)} ${money(balance.total)}`}</Caption>
        </Row>
      </Stack>
      {sumOfAmounts(paymentsOf(studio, shoot.id)) < 0 && (
        <Callout tone="caution">{OVER_REFUNDED}</Callout>
      )}
      <LikelyDouble shootId={shoot.id} />
      <RecordPaymentButton shoot={shoot} />
    </FlatCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.snug },
  top: { alignItems: "flex-start" },
  figure: { flexGrow: 1, flexBasis: "60%" },
  // Lines the link's words up with the caption, though its target is taller.
  links: { alignItems: "flex-end", marginTop: -space.snug },
});
