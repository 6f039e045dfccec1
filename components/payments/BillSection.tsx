import { type ReactElement, useState } from "react";

import { minus, negated, toHundredths } from "@/domain/money";
import { balanceOf } from "@/domain/payments/balance";
import { extrasOf, lineTotal, taxLabel } from "@/domain/payments/bill";
import type { Extra, Shoot } from "@/domain/records";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useSurroundings } from "@/hooks/useSurroundings";

import { RowCard } from "../FlatCard";
import { LinkButton } from "../LinkButton";
import { Stack } from "../Stack";
import { AmountRow } from "./AmountRow";
import { ExtraSheet } from "./ExtraSheet";
import { LinksUnderCard } from "./LinksUnderCard";

interface BillSectionProps {
  shoot: Shoot;
  onOpenTax(): void;
}

/** How a shoot's total comes about. */
export function BillSection({ shoot, onOpenTax }: BillSectionProps): ReactElement {
  const navigation = useAppNavigation();
  const { studio, formats } = useSurroundings();
  const { money, decimal } = formats;
  const [editing, setEditing] = useState<{ opened?: Extra }>();
  const [balance, extras] = [balanceOf(studio, shoot), extrasOf(studio, shoot.id)];
  const { tax } = shoot;
  const isRefunded = balance.takenOff > 0;
  // Added tax has a line of its own, which a refund makes untrue of the total.
  const taxInTotal =
    tax && (!tax.added || isRefunded) ? `Includes ${money(balance.tax)} ${tax.name}` : undefined;

  return (
    <Stack gap="sm" role="group" aria-label="Bill">
      <RowCard>
        <AmountRow
          title={shoot.package?.name ?? "Price"}
          figure={money(toHundredths(shoot.price))}
          onPress={() => navigation.navigate("EditShoot", { id: shoot.id })}
        />
        {extras.map((extra) => (
          <AmountRow
            key={extra.id}
            title={extra.title}
            detail={
              extra.quantity === undefined || extra.quantity === 1
                ? undefined
                : `${decimal(extra.quantity)} × ${money(toHundredths(extra.amount))}`
            }
            figure={money(lineTotal(extra))}
            onPress={() => setEditing({ opened: extra })}
          />
        ))}
        {tax?.added && (
          <AmountRow
            title={taxLabel(tax, formats)}
            figure={money(minus(balance.beforeRefunds, balance.sum))}
            onPress={onOpenTax}
          />
        )}
        {isRefunded && <AmountRow title="Refunded" figure={money(negated(balance.takenOff))} />}
        {(extras.length > 0 || tax || isRefunded) && (
          <AmountRow
            isSum
            title="Total"
            detail={taxInTotal}
            figure={money(balance.total)}
            onPress={taxInTotal ? onOpenTax : undefined}
          />
        )}
        {balance.overpaid > 0 && (
          <AmountRow
            title="Overpaid"
            detail="Record what was sold"
            figure={money(balance.overpaid)}
            tone="gold"
            onPress={() => setEditing({})}
          />
        )}
      </RowCard>
      <LinksUnderCard>
        <LinkButton
          icon="add-circle"
          label="Add extra or discount"
          onPress={() => setEditing({})}
        />
      </LinksUnderCard>
      {editing && <ExtraSheet task={{ shoot, ...editing }} onClose={() => setEditing(undefined)} />}
    </Stack>
  );
}
