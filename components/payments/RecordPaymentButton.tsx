import { type ReactElement, useState } from "react";

import { balanceOf } from "@/domain/payments/balance";
import type { Shoot } from "@/domain/records";
import { isActive } from "@/domain/shoots/status";
import { useStudio } from "@/hooks/usePlanner";

import { PillButton } from "../PillButton";
import { PaymentSheet } from "./PaymentSheet";

export function RecordPaymentButton({ shoot }: { shoot: Shoot }): ReactElement {
  const [open, setOpen] = useState(false);
  const owed = balanceOf(useStudio(), shoot).remaining > 0 && isActive(shoot);
  return (
    <>
      <PillButton main={owed} label="Record payment" onPress={() => setOpen(true)} />
      {open && <PaymentSheet task={{ shoot, isRefund: false }} onClose={() => setOpen(false)} />}
    </>
  );
}
