import type { ReactElement, ReactNode } from "react";

import type { StatusTone } from "@/constants/theme";
import type { PaymentStatus } from "@/domain/payments/balance";
import type { ShootStatus } from "@/domain/records";
import { capitalised } from "@/utils/text";

import { Row } from "../Stack";
import { Tag } from "../Tag";

const TONES: Record<ShootStatus | PaymentStatus, StatusTone> = {
  planned: "neutral",
  confirmed: "info",
  completed: "good",
  cancelled: "neutral",
  unpaid: "bad",
  "partly paid": "caution",
  "deposit paid": "gold",
  paid: "good",
  "price?": "caution",
};

interface StatusTagsProps {
  status: ShootStatus;
  payment: PaymentStatus;
  /** Further tags. */
  children?: ReactNode;
}

export function StatusTags({ status, payment, children }: StatusTagsProps): ReactElement {
  return (
    <Row wrap gap="xs">
      <Tag label={capitalised(status)} tone={TONES[status]} />
      {/* Nothing is owed for a cancelled shoot, so its payment raises no alarm. */}
      <Tag
        label={capitalised(payment)}
        tone={status === "cancelled" ? "neutral" : TONES[payment]}
      />
      {children}
    </Row>
  );
}
