import type { ReactElement, ReactNode } from "react";

import type { StatusTone } from "@/constants/theme";
import type { ShownStatus } from "@/domain/enquiries/postponed";
import type { PaymentStatus } from "@/domain/payments/balance";
import { capitalised } from "@/utils/text";

import { Row } from "../Stack";
import { Tag } from "../Tag";

const TONES: Record<ShownStatus | PaymentStatus, StatusTone> = {
  planned: "neutral",
  confirmed: "info",
  completed: "good",
  cancelled: "neutral",
  postponed: "caution",
  unpaid: "bad",
  "partly paid": "caution",
  "deposit paid": "gold",
  paid: "good",
  "price?": "caution",
};

interface StatusTagsProps {
  status: ShownStatus;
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
        tone={status === "cancelled" || status === "postponed" ? "neutral" : TONES[payment]}
      />
      {children}
    </Row>
  );
}
