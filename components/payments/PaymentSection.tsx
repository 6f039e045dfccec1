import { type ReactElement, useState } from "react";
import { View } from "react-native";

import { dueDateOf, isOverdue } from "@/domain/followUp/terms";
import { toHundredths } from "@/domain/money";
import { balanceOf, paymentsOf, sumOfAmounts } from "@/domain/payments/balance";
import { OVER_REFUNDED } from "@/domain/payments/paymentEdits";
import type { PaymentTask } from "@/domain/payments/paymentForm";
import type { Shoot } from "@/domain/records";
import { isActive } from "@/domain/shoots/status";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useSurroundings } from "@/hooks/useSurroundings";
import { dotted } from "@/utils/text";

import { Callout } from "../Callout";
import { FlatCard, RowCard } from "../FlatCard";
import { NudgeButton } from "../followUp/NudgeButton";
import { TermsSheet } from "../followUp/TermsSheet";
import { IconRow } from "../IconRow";
import { LinkButton } from "../LinkButton";
import { Meter } from "../Meter";
import { PillButton } from "../PillButton";
import { Section } from "../Section";
import { Row, Stack } from "../Stack";
import { Caption, Txt } from "../Txt";
import { LikelyDouble } from "./LikelyDouble";
import { PaymentSheet } from "./PaymentSheet";

export function PaymentSection({ shoot }: { shoot: Shoot }): ReactElement {
  const { studio, formats, today } = useSurroundings();
  const { money, shortDay } = formats;
  const [task, setTask] = useState<PaymentTask>();
  const [editsTerms, setEditsTerms] = useState(false);
  const navigation = useAppNavigation();
  const balance = balanceOf(studio, shoot);
  const owed = balance.remaining > 0 && isActive(shoot);
  const waived = balance.remaining > 0 && !owed;
  const overdue = isOverdue(shoot, balance, today);

  return (
    <Section title="Payment">
      <FlatCard>
        <Stack gap="md">
          <Stack gap="sm">
            <Row wrap apart>
              <View role="group" aria-label="Remaining balance">
                <Caption>Remaining balance</Caption>
                <Txt variant="hero" struck={waived}>
                  {money(balance.remaining)}
                </Txt>
                {owed && (
                  <Caption
                    color={overdue ? "error" : "quiet"}
                  >{`${overdue ? "Overdue since" : "Due"} ${shortDay(dueDateOf(shoot))}`}</Caption>
                )}
                {waived && <Caption>Not owed, as it is cancelled</Caption>}
                {balance.overpaid > 0 && (
                  <Txt
                    variant="control"
                    color="link"
                  >{`Overpaid by ${money(balance.overpaid)}`}</Txt>
                )}
              </View>
              {overdue && <NudgeButton shoot={shoot} />}
            </Row>
            <Meter part={balance.received} whole={balance.price} />
            <Row wrap apart>
              <Caption>{`Paid ${money(balance.paidAmount)}`}</Caption>
              <Caption>{`Deposit ${money(balance.deposit)}`}</Caption>
              <Caption>{`Price ${money(balance.price)}`}</Caption>
            </Row>
          </Stack>
          <PillButton
            main={owed}
            label="Record payment"
            onPress={() => setTask({ isRefund: false })}
          />
        </Stack>
      </FlatCard>
      {sumOfAmounts(paymentsOf(studio, shoot.id)) < 0 && (
        <Callout tone="caution">{OVER_REFUNDED}</Callout>
      )}
      <LikelyDouble shootId={shoot.id} />
      <RowCard>
        {paymentsOf(studio, shoot.id).map((payment) => (
          <IconRow
            key={payment.id}
            icon={payment.amount < 0 ? "arrow-undo" : "cash"}
            title={`${money(toHundredths(Math.abs(payment.amount)))} ${payment.amount < 0 ? "refunded" : "received"}`}
            detail={dotted(shortDay(payment.date), payment.method, payment.note)}
            onPress={() => setTask({ opened: payment, isRefund: payment.amount < 0 })}
          />
        ))}
      </RowCard>
      <Row wrap apart>
        <LinkButton label="Due dates" onPress={() => setEditsTerms(true)} />
        {balance.paidAmount > 0 && (
          <LinkButton label="Record refund" onPress={() => setTask({ isRefund: true })} />
        )}
        <LinkButton
          label="Add expense"
          onPress={() => navigation.navigate("NewExpense", { shootId: shoot.id })}
        />
      </Row>
      {editsTerms && <TermsSheet shoot={shoot} onClose={() => setEditsTerms(false)} />}
      {task && <PaymentSheet shoot={shoot} task={task} onClose={() => setTask(undefined)} />}
    </Section>
  );
}
