import type { ReactElement } from "react";

import { billingOf } from "@/domain/invoices/billing";
import { mismatchInWords } from "@/domain/invoices/invoicesInWords";
import type { Shoot } from "@/domain/records";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useSurroundings } from "@/hooks/useSurroundings";
import { offerCredit } from "@/store/billingActions";

import { LinkButton } from "../LinkButton";
import { Row, Stack } from "../Stack";
import { Caption } from "../Txt";

/** On the money page: where the invoices and the shoot differ, and what would put that right. */
export function BillingLinks({ shoot }: { shoot: Shoot }): ReactElement | null {
  const navigation = useAppNavigation();
  const { studio, formats } = useSurroundings();
  const { unbilled, overbilled, moved, retaxed } = billingOf(studio, shoot);
  const mismatch = mismatchInWords(studio, shoot, formats);
  const outdated = retaxed[0] ?? moved[0];
  const keepsTax = retaxed.length === 0;
  if (!mismatch && unbilled === 0) return null;
  return (
    <Stack>
      {mismatch ? <Caption role="status">{mismatch}</Caption> : null}
      <Row wrap apart>
        {keepsTax && unbilled > 0 && (
          <LinkButton
            icon="document-text"
            label="Create invoice"
            onPress={() => navigation.navigate("NewInvoice", { id: shoot.id })}
          />
        )}
        {keepsTax && overbilled > 0 && (
          <LinkButton
            icon="remove-circle"
            label="Create credit note"
            onPress={() => offerCredit(shoot.id)}
          />
        )}
        {outdated && (
          <LinkButton
            icon="refresh-circle"
            label="Reissue"
            onPress={() =>
              navigation.navigate("NewInvoice", { id: shoot.id, replaces: outdated.id })
            }
          />
        )}
      </Row>
    </Stack>
  );
}
